import type { Stage } from '@/discovery/inspect';
import { MAX_SCAN_HOSTS } from '@/discovery/input';
import type { Target } from '@/modbus/pool';

export const count = (amount: number, noun: string): string =>
  `${amount} ${noun}${amount === 1 ? '' : 's'}`;

export const common = {
  appName: 'Modbus Inspector',
  none: '—',
  back: 'Back',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  tryAgain: 'Try again',
  copied: 'Copied',
  notCopied: 'The phone did not allow copying',
  loading: 'Loading',
  home: 'Go to Home',
  notFound: 'There is nothing here any more.',
  address: ({ host, port, unitId }: Pick<Target, 'host' | 'port' | 'unitId'>): string =>
    `${host}:${port} · unit\u00a0${unitId}`,
  justNow: 'just now',
  secondsAgo: (seconds: number): string => `${seconds} s ago`,
};

export const tabs = { index: 'Home', scan: 'Scan', settings: 'Settings' };

export const fields = {
  host: 'IP address',
  hostExample: 'e.g. 192.168.1.40',
  port: 'Port',
  unitId: 'Unit ID',
  timeoutMs: 'Timeout (ms)',
};

export const startUp = {
  title: 'Your saved data could not be opened',
  body: 'Nothing has been deleted. Close the app everywhere else, free some storage if the phone is full, and try again.',
  newer: 'It was saved by a newer version of this app. Update the app to open it.',
  crashed: 'Something went wrong',
  crashedBody: 'Your saved data is not affected.',
};

export const network = {
  offlineTitle: 'Offline',
  offline: 'The phone is offline. Join the site’s Wi-Fi to connect or scan.',
  noWifi: 'No Wi-Fi, so the range cannot be filled in. You can still enter one.',
  denied:
    'This app may not use the local network, so it cannot reach your devices. Allow it in settings.',
};

const stages: Record<Stage, string> = {
  connecting: 'Connecting…',
  identifying: 'Identifying…',
  listing: 'Listing models…',
};

export const home = {
  connectTitle: 'Connect to a device',
  connect: 'Connect',
  stages,
  scan: 'Scan network',
  saved: 'Saved devices',
  showAddresses: 'Addresses to try',
  hideAddresses: 'Hide addresses',
  empty: 'No devices yet. Connect to an IP or scan your network.',
  conflict: {
    title: 'Another device answers here',
    body: (host: string, saved: string, found: string): string =>
      `${host} is saved as ${saved}. Now ${found} answers. Replacing deletes the saved device and its write log.`,
    withSerial: (name: string, serial: string | null): string =>
      serial ? `${name} (serial ${serial})` : name,
    keepBoth: 'Keep both',
    replace: 'Replace',
    same: 'It is the same device',
  },
};

export const scan = {
  title: 'Scan',
  start: 'Start IP',
  end: 'End IP',
  hosts: (hosts: number): string => count(hosts, 'host'),
  narrowed: `This network has over ${MAX_SCAN_HOSTS} hosts, so the range is the phone’s own /24.`,
  begin: 'Start',
  stop: 'Stop',
  readOnly:
    'A scan only reads, but a device that allows a single client may briefly drop its other one.',
  progress: 'Scan progress',
  states: { running: 'Scanning', done: 'Done', cancelled: 'Stopped' },
  interrupted: {
    denied: 'Incomplete: the phone blocked the scan.',
    background:
      'Incomplete: the scan stopped when the app left the screen. Start again to cover every host.',
    network:
      'Incomplete: the scan stopped when the network changed. Start again to cover every host.',
  },
  found: (devices: number): string => `Found ${count(devices, 'device')}`,
  mute: 'Port open, no Modbus answer',
  refused: (hosts: number, port: number): string => `${count(hosts, 'host')} refused port ${port}`,
  refusedBadge: 'Refused',
  tryPorts: (ports: number[]): string => `Try them on ${ports.join(' and ')}`,
  triedPorts: (ports: number[]): string =>
    `Tried on ${ports.join(' and ')} too. Any that answered are listed above.`,
  refusedPort: (port: number): string => `Port ${port} is closed`,
  sunspecOn: (unitId: number): string => `SunSpec, unit ${unitId}`,
  noUnit: (unitId: number): string => `Gateway, no device on unit ${unitId}`,
  note: (latencyMs: number, isSaved: boolean): string =>
    `${latencyMs} ms${isSaved ? ' · Saved' : ''}`,
};

export const device = {
  title: 'Device',
  kinds: { sunspec: 'SunSpec', modbus: 'Modbus' },
  generic: 'Generic Modbus',
  unnamed: (host: string): string => `Device at ${host}`,
  genericHint:
    'This unit speaks Modbus without SunSpec. Read it under Raw registers, with the maker’s register list.',
  undecided: 'The device was too busy to say whether it speaks SunSpec. Try again in a moment.',
  manufacturer: 'Manufacturer',
  modelName: 'Model',
  serial: 'Serial number',
  copySerial: 'Copy serial number',
  firmware: 'Firmware',
  seen: (when: string): string => `Seen ${when}`,
  timeout: 'Timeout',
  pause: 'Pause after connecting',
  milliseconds: (ms: number): string => `${ms} ms`,
  refresh: 'Refresh',
  models: 'SunSpec models',
  commonSection: (index: number, title?: string): string =>
    `Device ${index}${title ? ` · ${title}` : ''}`,
  unknownModel: 'Unknown model',
  modelFacts: (length: number, address: number): string => `Length ${length} · at ${address}`,
  modelRow: (id: number, label: string): string => `Model ${id}, ${label}`,
  partial: (reason: string): string => `This list may be incomplete. ${reason}`,
  otherDevice:
    'Another device answers at this address now, so nothing was read from it or written to it.',
  resolve: 'Review',
  tools: 'Tools',
  registers: 'Raw registers',
  registersHint: 'Coils, inputs and registers by address',
  otherUnits: 'Look for other units',
  otherUnitsHint: 'Such as a meter behind this device',
  otherUnitsState: {
    running: 'Trying the usual unit IDs…',
    done: 'No other device on the usual unit IDs',
    found: 'Found other units',
    stopped: 'Search stopped',
    'out-of-time': 'The search ran out of time',
  },
  rename: 'Rename',
  name: 'Name',
  deleteDevice: 'Delete device',
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteBody:
    'This removes the device and its write log from the app. The device itself is not changed.',
};

export const model = {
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

export const polling = {
  poll: 'Poll',
  every: (ms: number): string => `Every ${ms / 1000} s`,
  faster: 'Poll more often',
  slower: 'Poll less often',
  read: (when: string): string => `Read ${when}`,
  old: (when: string): string => `Old values, read ${when}`,
  stopped: (failures: number, reason: string): string =>
    `Polling stopped after ${failures} failed reads. ${reason}`,
  restart: 'Restart polling',
};
