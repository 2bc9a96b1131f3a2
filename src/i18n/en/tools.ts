import type { WriteLogEntry, WriteOutcome, WriteStop, WriteSubject } from '@/types/write.types';
import { count } from './screens';

export const registers = {
  title: 'Raw registers',
  table: 'Table',
  tables: {
    holding: 'Holding register',
    input: 'Input register',
    coil: 'Coil',
    discrete: 'Discrete input',
  },
  address: 'Start address (0-based)',
  count: 'Count',
  format: 'Format',
  read: 'Read',
  empty:
    'Choose a table and an address, then tap Read. Addresses are 0-based, so one less than in a manual that counts from 1.',
  caption: (table: string): string => `${table}s, 0-based`,
  bits: { 0: '0 (off)', 1: '1 (on)' },
};

const STOPS: Record<WriteStop, string> = {
  'other-device': 'Another device answers at this address now.',
  moved: 'The model is no longer where it was. Go back and read it again.',
  rescaled: 'The scale factor has changed since you saw the value. Go back and read it again.',
  interrupted: 'The network changed or the app left the screen. Go back and read the value again.',
};

const OUTCOMES: Record<WriteOutcome, string> = {
  stored: 'The value was stored. That does not show that it has taken effect.',
  'stored-unacknowledged': 'The device did not acknowledge the write, but it holds the value now.',
  differs: 'The device acknowledged the write, but holds another value.',
  refused: 'The device refused the write.',
  unknown:
    'Outcome unknown: the value may or may not be stored. It was sent once and not repeated.',
  'not-sent': 'Nothing was sent.',
};

const RESULTS: Record<WriteLogEntry['result'], string> = {
  ok: 'OK',
  mismatch: 'Mismatch',
  error: 'Error',
};

export const write = {
  title: 'Write',
  write: 'Write',
  device: 'Device',
  target: { coil: 'Coil', holding: 'Holding register' },
  point: 'Point',
  address: (address: number): string => `Address ${address}`,
  current: 'Current value',
  newValue: (unit: string): string => (unit ? `New value (${unit})` : 'New value'),
  before: 'Value before',
  hexExample: '0x00FF',
  flagsHint: (flags: string[]): string => `Enter the sum of the flags to set: ${flags.join(', ')}.`,
  writing: 'Writing and reading back…',
  done: 'Done',
  confirm: {
    title: (
      size: number,
      table: WriteSubject['table'],
      { host, unitId }: { host: string; unitId: number }
    ): string =>
      `Write ${count(size, table === 'coil' ? 'coil' : 'register')} to ${host} unit ${unitId}?`,
    change: (what: string, from: string, to: string): string => `${what}\n${from} → ${to}`,
    broadcast: 'On unit 0, a gateway passes the write to every device behind it.',
  },
  notSent: (reason: string): string => `Nothing was sent. ${reason}`,
  stops: STOPS,
  outcomes: OUTCOMES,
  results: RESULTS,
  readBack: (value: string): string => `Read back: ${value}`,
  change: (from: string, to: string): string => `${from} → ${to}`,
  logged: (table: string, address: number, point: string | null): string =>
    `${table} ${address}${point ? ` (${point})` : ''}`,
  log: 'Write log',
  logHint: 'Every write to this device from this phone',
  emptyLog: 'No writes yet. Each write to this device is listed here.',
};

export const models = {
  title: 'Custom models',
  hint: 'Definitions in the SunSpec JSON shape',
  import: 'Import a model',
  empty:
    'No custom models yet. Import a SunSpec model JSON file to read a maker’s own model by name.',
  imported: (id: number): string => `Model ${id} imported`,
  rejected: 'The file was not imported',
  unreadable: (reason: string): string => `The file could not be read: ${reason}`,
  facts: (id: number, when: string, isReplacement: boolean): string =>
    `Model ${id} · imported ${when}${isReplacement ? ' · replaces the built-in one' : ''}`,
  replace: 'Replace',
  replaceBuiltIn: {
    title: (id: number): string => `Replace built-in model ${id}?`,
    body: (label: string): string =>
      `Devices will be read with your file in place of “${label}”. Deleting it brings the built-in model back.`,
  },
  replaceImported: {
    title: (id: number): string => `Replace model ${id}?`,
    body: (label: string): string => `Your earlier import, “${label}”, will be deleted.`,
  },
  deleteOne: (id: number): string => `Delete model ${id}`,
  deleteTitle: (id: number): string => `Delete model ${id}?`,
  deleteBody: (isReplacement: boolean): string =>
    isReplacement
      ? 'The built-in model will be used again.'
      : 'Its registers will show as raw words.',
};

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
  hint: 'Writing and custom models',
  features: [
    { title: 'Write registers and coils', hint: 'Each write is confirmed, read back and logged' },
    { title: 'Write SunSpec points', hint: 'In their own units, checked against type and scale' },
    { title: 'Import custom models', hint: 'Read a maker’s own models by name' },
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

export const feedback = {
  title: 'Feedback',
  hint: 'Report a problem or ask for a feature',
  category: 'Category',
  categories: { bug: 'Bug', feature: 'Feature request', device: 'Device support' },
  message: 'Message',
  noMessage: 'Write a message first',
  withDevices: 'Attach device info (model IDs only)',
  withAddresses: 'Include IP addresses',
  modelIds: (ids: number[]): string => `SunSpec models ${ids.join(', ')}`,
  send: 'Send',
  sendHint: 'Send opens a draft in your mail app.',
  noRecipient: 'This build has no feedback address, so enter the recipient there.',
  noAccount: 'No mail account is set up on this phone. Add one and try again; your text is kept.',
};
