import type { Target } from '@/modbus/target';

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

export const network = {
  offlineTitle: 'Offline',
  offline: 'The phone is offline. Join the site’s Wi-Fi to connect or scan.',
  noWifi: 'No Wi-Fi, so the range cannot be filled in. You can still enter one.',
  denied:
    'This app may not use the local network, so it cannot reach your devices. Allow it in settings.',
};
