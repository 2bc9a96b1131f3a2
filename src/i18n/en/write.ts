import type { WriteLogEntry, WriteOutcome, WriteStop, WriteSubject } from '@/types/write.types';
import { count } from './plural';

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
