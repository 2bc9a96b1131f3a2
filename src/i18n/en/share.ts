import type { Cause } from '@/discovery/checks/causes';
import { count } from './plural';

export const share = {
  title: 'Share',
  site: 'Share this site',
  device: 'Share this device',
  choose: 'What to share',
  kinds: { report: 'Report', list: 'Device list', recording: 'Recording', snapshot: 'Snapshot' },
  hints: {
    report: 'Fresh readings, findings and events, for the customer',
    recording: 'Readings while watching (CSV)',
    list: 'A row for each device (CSV)',
    snapshot: 'Every register and the recent traffic, for support (JSON)',
  },
  anonymous: 'Leave out serial numbers and addresses',
  note: 'Note on the visit',
  noteExample: 'What you found and did',
  pdf: 'Save as PDF',
  save: 'Save as a file',
  mail: 'Attach to a mail',
  text: 'Share as short text',
  privacy: 'Nothing leaves the phone until you send it.',
  unnamedSite: 'The report carries the site’s name once it has one.',
  nameSite: 'Name this site',
  offline: 'The phone is offline, so nothing can be read. Only what is known will be shared.',
  cutOff: 'The whole site stopped answering. Check the Wi-Fi, then try again.',
  saved: 'Saved',
  failed: 'Nothing was shared',
  cannotAttach: 'No mail app here can take an attachment. Save the file, then attach it yourself.',
  silentDevices: (silent: number, devices: number): string =>
    devices === 1
      ? 'The device could not be read. The report says so.'
      : `${silent} of ${count(devices, 'device')} could not be read. The report says which.`,
  unreadParts: (unread: number, parts: number): string =>
    `${unread} of ${count(parts, 'part')} could not be read. The snapshot marks what is missing.`,
  withheld: (words: number): string =>
    `${count(words, 'register')} of unknown meaning ${words === 1 ? 'is' : 'are'} left out too, since they may hold anything.`,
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
    energy: 'Lifetime energy (Wh)',
  },
};

export const report = {
  site: 'Site report',
  device: 'Device report',
  answered: 'Answered',
  allWell: (devices: number): string =>
    devices === 1
      ? 'The device answered, and reports no trouble at present.'
      : `All ${devices} devices answered, and none needs attention at present.`,
  otherDevice: (address: string): string => `Another device answers in its place, at ${address}.`,
  someUnread: 'Some of its values could not be read.',
  alarmsUnread: 'Some alarms could not be read, so it is not known whether they are on.',
  incomplete: 'This report is not complete',
  notes: 'Worth a look',
  events: 'Events while watching',
  happened: (times: number, when: string, evidence: string | null): string =>
    `${times > 1 ? `${times} times. Latest: ` : ''}${when}${evidence ? `. ${evidence} just before` : ''}.`,
  moreEvents: 'The other events are listed with their devices.',
  yields: (since: string): string => `${since}: energy produced`,
  otherHosts: 'On the network, with no Modbus answer',
  otherHostsHint:
    'These may be routers or computers. An inverter or meter among them needs Modbus TCP enabled.',
  hostCauses: {
    refused: 'Refused the connection',
    dropped: 'Hung up',
    'not-modbus': 'Answered in another protocol',
  } as Partial<Record<Cause, string>>,
  silentHost: 'Gave no answer',
  flow: 'Where the power goes',
  limits: 'Power limits',
  writes: 'Writes',
  columns: { device: 'Device', reading: 'Reading', state: 'State' },
  writeColumns: { time: 'Time', point: 'Setting', change: 'Change', result: 'Result' },
  address: 'Address',
  unit: (unitId: number): string => `unit\u00a0${unitId}`,
  protocol: 'Protocol',
  framings: { tcp: 'Modbus TCP', rtu: 'RTU over TCP' },
  registers: 'Registers',
  readAt: (when: string): string => `Read ${when}`,
  namedValues: 'Named values',
  namedValuesFailed: (reason: string): string => `The named values could not be read: ${reason}`,
  notRead: 'Not read',
  partlyRead: 'Partly read',
  offline: 'The phone could not reach the site, so this report has only what was known before.',
  lastSeen: (when: string, age: string): string => `Last seen ${age} before this report (${when}).`,
  lastKnown: (reading: string, when: string, age: string): string =>
    `Last reading: ${reading}, ${age} before this report (${when}).`,
  seenBefore: (age: string): string => `last seen ${age} earlier`,
  serial: (serial: string): string => `serial ${serial}`,
  firmware: (firmware: string): string => `firmware ${firmware}`,
  madeWith: (app: string): string =>
    `Made with ${app}. Values are as each device reported them at the time given.`,
};
