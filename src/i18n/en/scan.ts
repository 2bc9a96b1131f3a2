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
  readOnly:
    'A scan only reads, but a device that allows a single client may briefly drop its other one.',
  progress: 'Scan progress',
  states: { running: 'Scanning', done: 'Done', cancelled: 'Stopped' },
  repeating: {
    'poor-link': (left: number): string =>
      `The Wi-Fi is slow or loses packets, so silent hosts are tried again: ${left} left.`,
    'nothing-found': (left: number): string =>
      `No device has answered yet, so silent hosts are tried again: ${left} left.`,
  },
  interrupted: {
    'no-route':
      'Incomplete: there was no route to some hosts. Check the Wi-Fi, then start again to cover every host.',
    denied: 'Incomplete: the phone blocked the scan.',
    background:
      'Incomplete: the scan stopped when the app left the screen. Start again to cover every host.',
    network:
      'Incomplete: the scan stopped when the network changed. Start again to cover every host.',
  },
  found: (devices: number): string => `Found ${count(devices, 'device')}`,
  mute: 'No Modbus answer',
  address: ({ host, port }: Endpoint, scannedPort: number): string =>
    port === scannedPort ? host : `${host}:${port}`,
  refused: (hosts: number, port: number): string => `${count(hosts, 'host')} refused port ${port}`,
  refusedBadge: 'Refused',
  tryPorts: (ports: readonly number[]): string => `Scan again, with ${ports.join(' and ')} too`,
  triedPorts: (ports: readonly number[]): string =>
    `Also tried on ${ports.join(' and ')}, which some makers use.`,
  refusedPort: (port: number): string => `Port ${port} is closed`,
  sunspecOn: (unitId: number): string => `SunSpec, unit ${unitId}`,
  noUnit: (unitId: number): string => `Gateway, no device on unit ${unitId}`,
  latency: (latencyMs: number): string => `${latencyMs} ms`,
  saved: (name: string | null): string => (name ? `Saved as ${name}` : 'Saved'),
  savedBehind: (devices: number): string => `${devices} saved`,
};
