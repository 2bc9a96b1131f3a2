import type { Stage } from '@/discovery/identify/inspect';
import { count } from './plural';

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
  settings: (port: string, unitId: string): string => `Port ${port} · unit ${unitId}`,
  others: (devices: number): string => count(devices, 'other'),
  showAddresses: 'Addresses to try',
  hideAddresses: 'Hide addresses',
  empty: 'No devices yet. Connect to an IP or scan your network.',
};
