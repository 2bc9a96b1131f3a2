import type { Target } from '@/modbus/target';
import type { Listing } from '@/types/device.types';
import { count } from './plural';

export const share = {
  title: 'Share',
  site: 'Share this site',
  device: 'Share this device',
  choose: 'What to share',
  kinds: { report: 'Report', list: 'Device list', snapshot: 'Snapshot' },
  hints: {
    report: 'A page to keep or print, with fresh readings, alarms and writes',
    list: 'A spreadsheet (CSV) with a row for each device',
    snapshot: 'Every register and the recent traffic, for support (JSON)',
  },
  anonymous: 'Leave out serial numbers and addresses',
  save: 'Save as a file',
  mail: 'Attach to a mail',
  text: 'Share as short text',
  privacy: 'Nothing leaves the phone until you send it.',
  unnamedSite: 'The report carries the site’s name once it has one.',
  nameSite: 'Name this site',
  offline: 'The phone is offline, so nothing can be read. Only what is known will be shared.',
  saved: 'Saved',
  failed: 'Nothing was shared',
  cannotAttach: 'No mail app here can take an attachment. Save the file, then attach it yourself.',
  silentDevices: (silent: number, devices: number): string =>
    devices === 1
      ? 'The device could not be read. The report says so.'
      : `${silent} of ${count(devices, 'device')} could not be read. The report says which.`,
  unreadParts: (unread: number, parts: number): string =>
    `${unread} of ${count(parts, 'part')} could not be read. The snapshot marks what is missing.`,
  columns: {
    site: 'Site',
    name: 'Name',
    manufacturer: 'Manufacturer',
    modelName: 'Model',
    serial: 'Serial number',
    firmware: 'Firmware',
    host: 'IP address',
    port: 'Port',
    unitId: 'Unit ID',
    framing: 'Framing',
    kind: 'Protocol',
    models: 'SunSpec models',
    watts: 'Power (W)',
    charge: 'Charge (%)',
    state: 'State',
    alarms: 'Alarms',
    readAt: 'Last read',
    lastSeen: 'Last seen',
  },
};

export const report = {
  site: 'Site report',
  device: 'Device report',
  devices: 'Devices',
  answered: 'Answered',
  attention: 'Need attention',
  writes: 'Writes',
  columns: { device: 'Device', reading: 'Reading', state: 'State' },
  writeColumns: { time: 'Time', point: 'Setting', change: 'Change', result: 'Result' },
  address: 'Address',
  protocol: 'Protocol',
  protocols: (kind: Listing['kind'], framing: Target['framing']): string =>
    `${kind === 'sunspec' ? 'SunSpec, ' : ''}${framing === 'rtu' ? 'RTU over TCP' : 'Modbus TCP'}`,
  readAt: 'Read',
  askedAt: 'Tried',
  namedValues: 'Named values',
  namedValuesFailed: (reason: string): string => `The named values could not be read: ${reason}`,
  noWrites: 'Nothing was written to this device from this phone.',
  notRead: 'Not read',
  partlyRead: 'Partly read',
  offline: 'The phone was offline.',
  lastSeen: (when: string, age: string): string =>
    `Last seen ${when} (${age}). The details below are from then.`,
  lastKnown: (reading: string, when: string, age: string): string =>
    `Last reading: ${reading}, on ${when} (${age}).`,
  seenAgo: (age: string): string => `last seen ${age}`,
  serial: (serial: string): string => `serial ${serial}`,
  firmware: (firmware: string): string => `firmware ${firmware}`,
  madeWith: (app: string): string =>
    `Made with ${app}. Values are as each device reported them at the time given.`,
};
