import type { WordOrder } from '@/points/slot';
import type { WriteFunction } from '@/types/device.types';
import type { WriteLogEntry, WriteOutcome, WriteStop } from '@/types/write.types';
import { count } from './plural';

const STOPS: Record<WriteStop, string> = {
  'other-device': 'Another device answers at this address now.',
  'not-ready': 'The device did not give its identity or a steady reading. Try again in a moment.',
  moved: 'The model is no longer where it was. Go back and read it again.',
  rescaled: 'The scale factor has changed since you confirmed. Try again.',
  interrupted: 'The network changed or the app left the screen.',
};

const OUTCOMES: Record<WriteOutcome, string> = {
  stored: 'The value was stored. That does not show that it has taken effect.',
  'stored-unacknowledged': 'The device did not acknowledge the write, but it holds the value now.',
  'write-only': 'The device acknowledged the write. This point cannot be read back.',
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
  current: 'Current value',
  newValue: (unit: string): string => (unit ? `New value (${unit})` : 'New value'),
  before: 'Value before',
  hexExample: '0x00FF',
  flagsHint: (flags: string[]): string => `Enter the sum of the flags to set: ${flags.join(', ')}.`,
  checking: 'Reading the current value…',
  writing: 'Writing and reading back…',
  done: 'Done',
  confirm: {
    title: (
      size: number,
      table: WriteLogEntry['table'],
      { host, unitId }: { host: string; unitId: number }
    ): string =>
      `Write ${count(size, table === 'coil' ? 'coil' : 'register')} to ${host} unit ${unitId}?`,
    change: (what: string, from: string, to: string): string => `${what}\n${from} → ${to}`,
    words: (words: string, order: WordOrder | null): string =>
      `Raw words${order ? `, ${order === 'high-first' ? 'high' : 'low'} word first` : ''}:\n${words}`,
    withFunction16: 'It is sent with function 16.',
    mayBeAnotherDevice:
      'This device has no serial number, and the network may have changed since you connected. The app cannot tell whether this is the same device.',
    broadcast: 'On unit 0, a gateway passes the write to every device behind it.',
  },
  notSent: (reason: string): string => `Nothing was sent. ${reason}`,
  stops: STOPS,
  outcomes: OUTCOMES,
  results: RESULTS,
  acknowledged: 'Acknowledged',
  notReadBack: 'The device acknowledged the write, but reading it back did not confirm it.',
  late: (device: string, point: string, result: string): string => `${device}, ${point}: ${result}`,
  otherFunction: {
    hint: (code: WriteFunction): string =>
      `Some devices take a single register only with function ${code}. If this one does, the app keeps to it.`,
    action: (code: WriteFunction): string => `Try function ${code}`,
  },
  setpoint: {
    unmet: (point: string, state: string): string =>
      `This value has no effect until “${point}” is set to “${state}”.`,
    unknown: (point: string): string =>
      `The device does not give “${point}”, so this value may have no effect.`,
    met: 'It is switched on, so the device should follow this value.',
    reverts: (after: string): string => `The device undoes the setting after ${after}.`,
    stays: 'No timer is set, so the setting stays.',
    old: 'These could not be read just now, and may have changed.',
    row: (point: string, value: string): string => `${point}: ${value}`,
    watts: (power: string, rating: string): string => `That is ${power} of ${rating}.`,
    aboveRating: 'This is above 100%. The device may refuse it, or take it as no limit.',
    duration: (seconds: number): string =>
      seconds % 60 === 0 ? count(seconds / 60, 'minute') : count(seconds, 'second'),
  },
  newUnit: {
    hint: (unitId: number): string => `The device may answer on unit ${unitId} from now on.`,
    action: (unitId: number): string => `Use unit ${unitId}`,
    taken: (unitId: number): string => `The device answers on unit ${unitId}, which is saved now`,
    notThere: (unitId: number): string =>
      `The device does not answer on unit ${unitId} yet. Some need a restart first.`,
  },
  sent: (words: string, functionCode: number): string =>
    `Words ${words} · function ${functionCode}`,
  readBack: (value: string): string => `Read back: ${value}`,
  change: (from: string, to: string): string => `${from} → ${to}`,
  logged: (table: string, address: number, point: string | null): string =>
    `${table} ${address}${point ? ` (${point})` : ''}`,
  log: 'Write log',
  logHint: 'Every write to this device from this phone',
  emptyLog: 'No writes yet. Each write to this device is listed here.',
};
