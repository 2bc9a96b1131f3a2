export { explanation } from './explanation';
export { guides } from './guides';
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
export { feedback, models, registers, settings, upgrade, write } from './tools';
