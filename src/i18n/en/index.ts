export { explanation } from './explanation';
export { problems } from './problems';
export {
  common,
  device,
  fields,
  home,
  model,
  network,
  polling,
  scan,
  startUp,
  tabs,
} from './screens';
export const models = {
  unreadable: (reason: string): string => `The file could not be read: ${reason}`,
};
