import { count } from './plural';

export const sites = {
  title: 'Sites',
  hint: 'Each site keeps its own devices and write logs, so two sites can use the same addresses.',
  switchFrom: (title: string): string => `${title}, switch site`,
  numbered: (number: number): string => `Site ${number}`,
  devices: (devices: number): string => (devices === 0 ? 'No devices' : count(devices, 'device')),
  add: 'Add a site',
  name: 'Site name',
  nameExample: 'e.g. Mill Lane',
  nameProblems: {
    empty: 'Enter a name for the site',
    taken: 'Another site has this name',
  },
  rename: (name: string): string => `Rename ${name}`,
  delete: (name: string): string => `Delete ${name}`,
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteBody: (devices: number, writes: number): string =>
    devices === 0
      ? 'This site has no devices.'
      : `This removes the site from the app, with its ${count(devices, 'device')} and ${count(writes, 'logged write')}. The devices themselves are not changed.`,
  newSite: 'This is a new site',
  started: (name: string): string => `Started ${name}. Tap Home’s title to rename it or switch.`,
  knownAt: (name: string): string => `I am at ${name}`,
  switched: (name: string): string => `Switched to ${name}`,
  move: {
    title: 'Move to another site',
    hint: (device: string): string => `Choose the site for ${device}. Its write log goes with it.`,
    done: (device: string, site: string): string => `Moved ${device} to ${site}`,
    takenTitle: 'That address is taken there',
    takenBody: (site: string, other: string, address: string): string =>
      `${site} already has ${other} at ${address}. Replacing deletes that device and its write log.`,
    alike: 'If you keep both, the app cannot tell which of the two answers.',
    keepBoth: 'Keep both',
    replace: 'Replace',
  },
};

export const reading = {
  stop: 'Stop',
  progress: 'Progress of the reading',
  running: 'Reading…',
  interrupted: 'Reading stopped, because the network changed or the app left the screen.',
};
