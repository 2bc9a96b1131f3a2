import { commonModels } from './point-names';
import { symbolName } from './symbol-names';

export const model = {
  common: commonModels,
  symbol: symbolName,
  title: (id: number, label: string): string => `${id} · ${label}`,
  empty: 'This model holds no values.',
  search: 'Search points',
  hide: (points: number): string => `Hide unimplemented (${points})`,
  noMatch: 'No point matches. Change the search, or show unimplemented points.',
  access: { R: 'R', RW: 'RW' },
  unreadable: 'Unreadable',
  unsteady: 'Scale changing',
  noFlags: 'None set',
  bit: (bit: number): string => `bit ${bit}`,
  rawWords: 'Raw words',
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
    sf: 'Scale factor',
    sfOf: (sf: number | null, name: string | null): string =>
      `${sf ?? 'not available'}${name ? ` (${name})` : ''}`,
  },
};
