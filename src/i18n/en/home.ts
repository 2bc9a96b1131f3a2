import type { Stage } from '@/discovery/identify/inspect';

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
};
