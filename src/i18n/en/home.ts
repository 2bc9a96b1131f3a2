import type { Stage } from '@/discovery/inspect';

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
