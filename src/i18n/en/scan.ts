import { MAX_SCAN_HOSTS } from '@/discovery/input';
import type { Endpoint } from '@/modbus/socket';
import { count } from './plural';

export const scan = {
  title: 'Scan',
  start: 'Start IP',
  end: 'End IP',
  hosts: (hosts: number): string => count(hosts, 'host'),
  narrowed: `This network has over ${MAX_SCAN_HOSTS} hosts, so the range is the phone’s own /24.`,
  begin: 'Start',
  stop: 'Stop',
  range: 'Range',
  readOnly: 'A scan only reads, but may briefly cut off a device’s other client, such as a logger.',
  progress: 'Scan progress',
  states: { done: 'Done', cancelled: 'Stopped' },
  scanning: 'Scanning',
  notFinished: 'Not finished',
  soFar: (devices: number): string => `${count(devices, 'device')} so far`,
  found: (devices: number): string =>
    devices === 0 ? 'No devices found' : `Found ${count(devices, 'device')}`,
  ofHosts: 'hosts',
  lookingCloserAt: (hosts: number): string => `looking closer at ${hosts}`,
  unfinished: (hosts: number): string => `${hosts} unfinished`,
  repeating: { 'poor-link': 'poor Wi-Fi, retrying', 'nothing-found': 'asking again' },
  interrupted: {
    'no-route':
      'Incomplete: the network stopped answering. Check the Wi-Fi, then start again to cover every host.',
    denied: 'Incomplete: the phone blocked the scan.',
    background:
      'Incomplete: the scan stopped when the app left the screen. Start again to cover every host.',
    network:
      'Incomplete: the scan stopped when the network changed. Start again to cover every host.',
  },
  sections: { found: 'Found', silent: 'There, but no Modbus' },
  unit: (unitId: number): string => `unit\u00a0${unitId}`,
  reading: { reading: 'Reading…', unread: 'Not read', read: null },
  isSaved: 'saved',
  movedFrom: (place: string): string => `Moved here from ${place}`,
  gateway: (devices: number): string => `Gateway, ${count(devices, 'device')}`,
  unitsToGo: (units: number): string => `${count(units, 'unit')} to go`,
  low: (devices: number): string => `${devices} ${devices === 1 ? 'is' : 'are'} low`,
  lookingCloser: 'Open, looking closer…',
  emptyGateway: {
    searching: 'Gateway, looking for its devices…',
    ended: 'Gateway, no device found',
  },
  notChecked: 'Not fully checked',
  how: 'How',
  why: 'Why',
  closed: (hosts: number): string => `${count(hosts, 'host')} with closed ports`,
  closedHint: 'An inverter may be among them',
  unitsLeft: (units: string): string => `Not asked: units ${units}`,
  manyUnitsLeft: (units: readonly number[]): string =>
    `Not asked: ${units.length} of units ${units[0]}–${units.at(-1)}`,
  cutShort: 'It stopped answering',
  keepSearching: 'Keep searching',
  address: ({ host, port }: Endpoint, scannedPort: number): string =>
    port === scannedPort ? host : `${host}:${port}`,
  refused: (hosts: number, port: number): string => `${count(hosts, 'host')} refused port ${port}`,
  sunspecOn: (unitId: number): string => `SunSpec, unit ${unitId}`,
  noUnit: (unitId: number): string => `Gateway, no device on unit ${unitId}`,
  saveAll: (devices: number): string => (devices === 1 ? 'Save' : `Save all ${devices}`),
  saveMore: (devices: number): string => `Save ${devices} more`,
  saved: (devices: number): string => `Saved ${count(devices, 'device')}`,
};
