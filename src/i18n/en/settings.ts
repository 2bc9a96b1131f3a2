export const settings = {
  title: 'Settings',
  defaults: 'Defaults',
  fields: {
    port: 'Default port',
    unitId: 'Default unit ID',
    timeoutMs: 'Default timeout (ms)',
    concurrency: 'Scan concurrency',
    pollIntervalMs: 'Poll interval (ms)',
  },
  saved: 'Settings saved',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  plus: 'Plus',
  about: 'About',
  privacy: 'The app talks only to your devices. It sends no analytics.',
  version: (version: string): string => `Version ${version}`,
};

export const upgrade = {
  title: 'Upgrade',
  name: 'Modbus Inspector Plus',
  hint: 'Power limits, writes and imports',
  features: [
    { title: 'Limit an inverter’s power', hint: 'With proof, and a way back' },
    { title: 'Write registers and coils', hint: 'Confirmed, read back and logged' },
    { title: 'Write SunSpec points', hint: 'In their own units' },
    { title: 'Import custom models', hint: 'And makers’ register maps' },
  ],
  noPayment: 'This build takes no payment. Buy and Restore unlock Plus on this phone for free.',
  buy: 'Buy',
  restore: 'Restore purchase',
  active: 'Unlocked',
  proceed: 'Continue with Plus',
  unlocked: 'Plus is unlocked',
  cancelled: 'The purchase was cancelled. Nothing has changed.',
  offline: 'The phone is offline. Nothing has changed.',
  failed: (reason: string): string => `The purchase failed: ${reason}. Nothing has changed.`,
};
