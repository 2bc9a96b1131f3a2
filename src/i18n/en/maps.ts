import type { RegisterMap } from '@/maps/family';
import type { RowRole } from '@/maps/map-row';
import { count } from './plural';

const ROLES: Partial<Record<RowRole, string>> = {
  power: 'Inverter power',
  'grid-power': 'Meter power',
  charge: 'Battery charge',
  'battery-power': 'Battery power',
  energy: 'Energy total',
  temperature: 'Temperature',
};

export const maps = {
  // A built-in map
  builtIn: 'All values',
  builtInHint: (title: string): string => `By the built-in ${title} map`,
  builtInTitle: (title: string): string => `${title} map`,
  signs: ({ positiveGrid, positiveBattery }: RegisterMap): string =>
    `Positive power means ${[positiveGrid && `${positiveGrid} at the meter`, positiveBattery && `${positiveBattery} at the battery`].filter(Boolean).join(', and ')}.`,
  isOff: 'This device has no built-in map any more.',
  takeOff: 'Take the map off',
  takeOffTitle: (title: string): string => `Take the ${title} map off?`,
  takeOffBody:
    'Do this if its values are wrong. The device becomes generic, without the make and serial number that the map read, and stays so until you look for a map again.',
  takeOffConfirm: 'Take it off',
  dropMap: 'Use it without its map',
  look: 'Look for a built-in map',
  looking: 'Looking…',
  noneFits: 'No built-in map fits this device',
  silent: 'The device left some requests unanswered, so a map may still fit. Try again',
  twin: {
    text: (name: string, address: string): string =>
      `${name} has the same serial number, and is saved at ${address}.`,
    body: 'It keeps its name, its named values and its write log, and takes this address. This second entry is deleted, with anything saved in it.',
  },

  // Named values
  title: 'Named values',
  summary: (amount: number): string =>
    amount === 0 ? 'Name a register, or use a map' : count(amount, 'value'),
  showMore: (amount: number): string => `Show ${amount} more`,
  showAll: (amount: number): string => `All ${amount} named values`,
  search: 'Search values',
  empty: 'No named values yet. Save a raw register as a value, or use a map.',
  tooMany: (max: number): string => `A device can have ${max} named values at most`,
  saveAs: 'Save as value',
  edit: 'Edit',
  editOne: (name: string): string => `Edit ${name}`,
  remove: 'Remove',
  removeTitle: (name: string): string => `Remove ${name}?`,
  removeBody: 'Only its name is forgotten. The device is not changed.',
  removeAll: 'Remove all',
  removeAllTitle: (amount: number): string => `Remove ${count(amount, 'named value')}?`,
  removeAllBody: 'Export them first to keep a copy. The device is not changed.',
  export: 'Export',
  form: {
    newTitle: 'Save as value',
    editTitle: 'Edit value',
    address: 'Address (0-based)',
    addressHint: 'One less than in a manual that counts from 1.',
    useManual: (meant: string): string => `Use ${meant}`,
    type: 'Type',
    length: 'Length in registers',
    name: 'Name',
    nameExample: 'e.g. Tank temperature',
    multiplier: 'Multiplier',
    multiplierHint: 'Value = raw × multiplier + offset. For a gain of 10 that divides, enter 0.1.',
    offset: 'Offset',
    markers: 'Not available at',
    markersExample: 'e.g. 0xFFFF',
    atLeast: 'At least',
    atMost: 'At most',
    zeroWithin: 'Zero within',
    unit: 'Unit',
    preview: 'Reads as',
    overview: 'Use in the overview',
    role: 'Show it as',
    noRole: 'Nothing',
    roleName: (role: RowRole): string => ROLES[role] ?? role,
    saved: (name: string): string => `${name} is saved`,
    discard: {
      title: 'Discard this value?',
      body: 'What you typed is not saved.',
      confirm: 'Discard',
    },
  },

  // Using a map
  use: 'Use a map',
  useHint: 'Its values are copied to this device, where you can edit them.',
  fromDevices: 'From another device',
  fromFiles: 'Imported',
  noMaps: 'No maps yet. Import Home Assistant’s Modbus YAML, or a register list as CSV.',
  replaceTitle: (amount: number): string => `Replace ${count(amount, 'value')}?`,
  replaceBody: (first: string): string =>
    `The map has names that this device uses already, such as “${first}”. Its own take their place.`,
  replace: 'Replace',
  added: (amount: number): string => `${count(amount, 'value')} added`,

  // Imported maps
  custom: 'Register maps',
  import: 'Import a map',
  imported: (name: string): string => `${name} imported. Use it from a device’s Named values`,
  facts: (amount: number, when: string): string => `${count(amount, 'value')} · imported ${when}`,
  replaceImported: {
    title: (name: string): string => `Replace the map ${name}?`,
    body: 'Your earlier import of that name will be deleted.',
  },
  deleteOne: (name: string): string => `Delete the map ${name}`,
  deleteTitle: (name: string): string => `Delete the map ${name}?`,
  deleteBody: 'Devices that use it keep their values.',
};
