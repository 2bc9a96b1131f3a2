import type { WordOrder } from '@/points/slot';
import type { WriteFunction } from '@/types/device.types';
import type { WriteLogEntry, WriteOutcome, WriteStop } from '@/types/write.types';
import { count } from './plural';

const STOPS: Record<WriteStop, string> = {
  'other-device': 'Another device answers at this address now.',
  'not-ready': 'The device did not give its identity or a steady reading. Try again in a moment.',
  moved: 'The model is no longer where it was. Go back and read it again.',
  rescaled: 'The scale factor has changed since you confirmed. Try again.',
  changed: 'The value changed after you confirmed.',
  'not-logged': 'The write log could not be stored.',
  interrupted: 'The network changed or the app left the screen.',
};

const OUTCOMES: Record<WriteOutcome, string> = {
  stored: 'The value was stored.',
  'stored-unacknowledged': 'The value was stored, though not acknowledged.',
  'write-only': 'The device acknowledged the write. This point cannot be read back.',
  differs: 'The device acknowledged the write, but holds another value.',
  refused: 'The device refused the write.',
  unknown:
    'No acknowledgement was seen, so the write may or may not have arrived. It was not repeated.',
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
    changed: (point: string, confirmed: string, now: string): string =>
      `${point} was ${confirmed} when you confirmed, and is ${now} now.`,
    restless: 'It keeps changing, so it will be overwritten whatever it holds.',
    switchesOn: (setpoint: string): string => `This puts into effect: ${setpoint}.`,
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
  unconfirmed: 'Unconfirmed',
  notReadBack: 'The device acknowledged the write, but the read-back was cut short.',
  unread: (address: number): string => `Write to ${address} anyway`,
  late: (device: string, point: string, result: string): string => `${device}, ${point}: ${result}`,
  otherFunction: {
    hint: (code: WriteFunction): string =>
      `Some devices take a single register only with function ${code}. If this one does, the app keeps to it.`,
    action: (code: WriteFunction): string => `Try function ${code}`,
  },
  setpoint: {
    unmet: (point: string, ...states: string[]): string =>
      `This value has no effect until “${point}” is set to “${states.join('” or “')}”.`,
    unknown: (point: string): string =>
      `The device does not give “${point}”, so this value may have no effect.`,
    met: 'It is switched on, so the device should follow this value.',
    waitsForSwitch: (point: string): string =>
      `Some devices, such as a Fronius, follow a new value only once “${point}” is written again.`,
    reverts: (after: string): string => `The device ends the setting after ${after}.`,
    fallsBack: (after: string, values: string[]): string =>
      `After ${after} these take its place: ${values.join('; ')}.`,
    pollingProlongs: 'Every Modbus request restarts this timer, so polling prolongs it.',
    stays: 'No timer is set.',
    old: 'These could not be read just now, and may have changed.',
    row: (point: string, value: string): string => `${point}: ${value}`,
    watts: (power: string, rating: string): string => `That is ${power} of ${rating}.`,
    aboveRating: 'This is above 100%. The device may refuse it, or take it as no limit.',
    duration: (seconds: number): string => {
      if (seconds % 3600 === 0) return count(seconds / 3600, 'hour');
      return seconds % 60 === 0 ? count(seconds / 60, 'minute') : count(seconds, 'second');
    },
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
  lastRead: (value: string): string => `Last read: ${value}`,
  readBack: (value: string): string => `Read back: ${value}`,
  change: (from: string, to: string): string => `${from} → ${to}`,
  logged: (table: string, address: number, point: string | null): string =>
    `${table} ${address}${point ? ` (${point})` : ''}`,
  log: 'Write log',
  emptyLog: 'No writes yet. Each write to this device is listed here.',
};
