import type { State } from '@/points/roles';
import {
  chargeOf,
  liveAlarmsOf,
  mainFigureOf,
  numberOf,
  type Note,
  type Part,
  type PartRole,
} from './part';

/** `idle` is neither good nor bad, as an inverter at night. */
export type Health = 'good' | 'idle' | 'reduced' | 'bad';

const HEALTH_BY_STATE: Record<State, Health> = {
  producing: 'good',
  charging: 'good',
  discharging: 'good',
  full: 'good',
  holding: 'good',
  starting: 'idle',
  stopping: 'idle',
  standby: 'idle',
  asleep: 'idle',
  off: 'idle',
  limited: 'reduced',
  empty: 'reduced',
  fault: 'bad',
};

export const isState = (text: string): text is State => Object.hasOwn(HEALTH_BY_STATE, text);

export const healthOfState = (state: State | null): Health =>
  state ? HEALTH_BY_STATE[state] : 'idle';

/** A device in one line, as Home keeps it: its first part, and the alarms and faults of any part. */
export interface Summary {
  role: PartRole;
  /** In W, or in % for a battery. */
  figure: number | null;
  state: State | null;
  /** Each kind of live alarm once. */
  alarms: string[];
  /** An alarm was raised when last read, and could not be read again. */
  hasOldAlarms?: boolean;
  /** Of the battery that an inverter has, in %. */
  charge?: number;
  /** The first of any part. */
  note?: Note;
  readAt: number;
}

export const READ_FAILURES = ['no-answer', 'unreadable', 'other-device'] as const;
/** Why the latest read of a device gave no summary. */
export type ReadFailure = (typeof READ_FAILURES)[number];

/** Null where there is no part, or neither a fresh reading of the first one nor a live alarm. */
export function summaryOf(parts: readonly Part[], readAt: number): Summary | null {
  const [first] = parts;
  const alarms = [...new Set(parts.flatMap(liveAlarmsOf).map(({ id }) => id))];
  if (!first || (first.isOld && alarms.length === 0)) return null;
  const hasFault = parts.some(({ state, isOld }) => state === 'fault' && !isOld);
  const hasOldAlarms = parts.some((part) => part.alarms.some(({ isOld }) => isOld));
  const charge = first.role === 'battery' ? undefined : chargeOf(parts);
  const [note] = parts.flatMap(({ notes, isOld }) => (isOld ? [] : notes));
  const state = first.isOld ? null : first.state;
  return {
    role: first.role,
    figure: first.isOld || first.role === 'combiner' ? null : numberOf(mainFigureOf(first)),
    state: hasFault ? 'fault' : state,
    alarms,
    ...(hasOldAlarms && { hasOldAlarms }),
    ...(charge && !charge.isOld && { charge: Number(charge.exact) }),
    ...(note && { note }),
    readAt,
  };
}

export const healthOf = ({ state, alarms }: Pick<Summary | Part, 'state' | 'alarms'>): Health =>
  alarms.length > 0 ? 'bad' : healthOfState(state);
