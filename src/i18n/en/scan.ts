import { MAX_SCAN_HOSTS } from '@/discovery/input';
import { count } from './plural';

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
