// The preview's server imports this file too, so it uses nothing of the browser's.
import { DEFAULTS } from '@/discovery/input';
import type { Subnet } from '@/discovery/subnet';

import type { PreviewNotice } from './preview';

export type { PreviewNotice };

export const BRIDGE_PATH = '/bridge';

/** The phone's place on the simulated site. RFC 5737 keeps this range off real networks. */
export const SITE_SUBNET: Subnet = { address: '192.0.2.100', netmask: '255.255.255.0' };
export const SITE_ROUTER = '192.0.2.1';
export const SITE_DEVICES = {
  inverter: { host: '192.0.2.10', port: 502, label: 'Inverter' },
  meter: { host: '192.0.2.20', port: 502, label: 'Meter' },
  battery: { host: '192.0.2.30', port: 502, label: 'Battery' },
  generic: { host: '192.0.2.40', port: 502, label: 'Generic Modbus' },
  hybrid: { host: '192.0.2.45', port: 502, label: 'Hybrid without SunSpec' },
  otherPort: { host: '192.0.2.50', port: 1502, label: 'Inverter with an alarm, on port 1502' },
  otherUnit: { host: '192.0.2.60', port: 502, label: 'SunSpec on unit 126' },
  slow: { host: '192.0.2.70', port: 502, label: 'Slow (1.5 s)' },
  switchedOff: { host: '192.0.2.80', port: 502, label: 'Modbus switched off' },
  gateway: { host: '192.0.2.90', port: 502, label: 'Gateway with a dozen units' },
  bridge: { host: '192.0.2.95', port: 502, label: 'Transparent RS-485 bridge' },
};

export const previewNotice: PreviewNotice = {
  title: 'Simulated network',
  summary: 'The devices in this browser preview are simulated. Try one of them, or run a scan.',
  hosts: Object.values(SITE_DEVICES).map(({ host, port, label }) => ({
    address: port === DEFAULTS.port ? host : `${host}:${port}`,
    label,
  })),
};
