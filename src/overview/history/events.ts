import type { State } from '@/points/roles';
import { healthOfState, type ReadFailure } from '../health';
import { freshPartsOf } from '../part';
import { figuresOf, type PlainFigures, type Reading } from './reading';

/** Anything but working normally. Going back to work ends a condition, and is none itself. */
export type Condition =
  | { kind: 'alarm'; name: string }
  | { kind: 'state'; name: State }
  | { kind: 'failure'; name: ReadFailure };

/** A condition that was seen to come or to go. */
export interface DeviceEvent {
  condition: Condition;
  startedAt: number;
  /** The reading that showed it gone, or without `isEndSeen`, the last one that showed it. */
  endedAt: number;
  isStartSeen: boolean;
  isEndSeen: boolean;
  /** The figures of the reading before it began. */
  before: PlainFigures;
}

/** What has to be remembered of a device from one reading to the next. */
export interface EventState {
  /** Null where the app was not looking just before. */
  last: Reading | null;
  /** Those that have not ended. One that was there from the first look has not changed yet. */
  open: { event: DeviceEvent; isChange: boolean }[];
  /** The conditions at the end of the look before, if there was one. */
  known: string[] | null;
}

export const NEVER_READ: EventState = { last: null, open: [], known: null };

export const keyOf = ({ kind, name }: Condition): string => `${kind} ${name}`;

export const isAlarming = ({ kind, name }: Condition): boolean =>
  kind === 'alarm' || name === 'fault';

export function conditionsOf({ parts, failure }: Reading): Condition[] {
  if (failure) return [{ kind: 'failure', name: failure }];
  const all = freshPartsOf(parts).flatMap(({ alarms, state }): Condition[] => [
    ...alarms.map(({ id }) => ({ kind: 'alarm' as const, name: id })),
    ...(state && healthOfState(state) !== 'good' ? [{ kind: 'state' as const, name: state }] : []),
  ]);
  return [...new Map(all.map((each) => [keyOf(each), each])).values()];
}

/** Whether a reading would have shown the condition. What could not be read has not cleared. */
function canTell({ parts, failure }: Reading, { kind, name }: Condition): boolean {
  if (kind === 'failure') return true;
  if (failure) return false;
  if (kind === 'state') return parts.every(({ isOld, state }) => !isOld || state !== name);
  return !parts.some(({ alarms }) => alarms.some(({ id, isOld }) => isOld && id === name));
}

export interface EventStep {
  state: EventState;
  begun: DeviceEvent[];
  ended: DeviceEvent[];
}

export function eventsAfter({ last, open, known }: EventState, reading: Reading): EventStep {
  const { at } = reading;
  const present = new Map(conditionsOf(reading).map((each) => [keyOf(each), each]));
  const step: EventStep = { state: { last: reading, open: [], known }, begun: [], ended: [] };

  for (const { event, isChange } of open) {
    if (present.delete(keyOf(event.condition))) {
      step.state.open.push({ event: { ...event, endedAt: at }, isChange });
    } else if (!canTell(reading, event.condition)) step.state.open.push({ event, isChange });
    else if (event.endedAt !== last?.at) step.ended.push(event);
    else step.ended.push({ ...event, endedAt: at, isEndSeen: true });
  }
  for (const [key, condition] of present) {
    const isStartSeen = last !== null && canTell(last, condition);
    const before = isStartSeen ? figuresOf(last) : {};
    const event = { condition, startedAt: at, endedAt: at, isStartSeen, isEndSeen: false, before };
    const isChange = last !== null || (known !== null && !known.includes(key));
    step.state.open.push({ event, isChange });
    if (isChange) step.begun.push(event);
  }
  return step;
}

export const ongoingIn = ({ open }: EventState): DeviceEvent[] =>
  open.flatMap(({ event, isChange }) => (isChange ? event : []));

/** No event reaches across time in which the app was not looking. */
export function afterLooking({ open }: EventState): EventState {
  return { last: null, open: [], known: open.map(({ event }) => keyOf(event.condition)) };
}
