import { commonModels } from './point-names';
import { symbolName } from './symbol-names';

export const model = {
  common: commonModels,
  symbol: symbolName,
  title: (id: number, label: string): string => `${id} · ${label}`,
  empty: 'This model holds no values.',
  search: 'Search points',
  searchBriefly: 'Search',
  hideBriefly: 'Hide empty',
  hide: (points: number): string => `Hide empty points (${points} unimplemented)`,
  noMatch: 'No point matches. Change the search, or turn off Hide empty.',
  access: { R: 'R', RW: 'RW' },
  unreadable: 'Unreadable',
  unsteady: 'Scale changing',
  noFlags: 'None set',
  bit: (bit: number): string => `bit ${bit}`,
  rawWords: 'Raw words',
  scaleFactors: 'Scale factors',
  row: (name: string, sunspecName: string | null, value: string): string =>
    `${name}${sunspecName ? `, ${sunspecName}` : ''}: ${value}`,
  noTrend: 'A trend appears here as the value is polled.',
  lengths: {
    shorter: (length: number): string =>
      `With ${length} registers, this model is shorter than its definition. The points beyond its end are left out.`,
    longer: (length: number): string =>
      `With ${length} registers, this model is longer than its definition. The extra words are shown raw.`,
  },
  otherLayout: {
    title: 'Shown as raw words',
    text: (length: number): string =>
      `This model has ${length} registers, which does not fit its definition, so the device probably lays it out differently. The maker may have a model file to import.`,
    action: 'Show by the definition anyway',
  },
  forced: {
    title: 'Values may stand under the wrong names',
    text: (length: number): string =>
      `The definition does not fit this model’s ${length} registers. Nothing can be written here.`,
    action: 'Show raw words',
  },
  group: (name: string, index: number | null): string =>
    index === null ? name : `${name} ${index + 1}`,
  address: (address: number): string => `Address ${address}`,
  moved: 'The device has changed its model list, so this model is no longer where it was.',
  unsettled: 'The device kept changing this model while it was being read.',
  edit: (name: string): string => `Write ${name}`,
  details: {
    address: 'Address (0-based)',
    type: 'Type',
    words: 'Raw words',
    number: 'Number',
    multiplier: 'Multiplier',
    sf: 'Scale factor',
    sfOf: (sf: number | null, name: string | null): string =>
      `${sf ?? 'not available'}${name ? ` (${name})` : ''}`,
  },
};
