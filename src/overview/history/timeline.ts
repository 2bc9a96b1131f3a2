import type { DeviceEvent } from './events';

/** A time in which the app was looking at a device without a break. */
export interface Spell {
  deviceId: string;
  from: number;
  to: number;
}

export interface LoggedEvent extends DeviceEvent {
  id: string;
  deviceId: string;
  /** It is being watched now, and has not ended. */
  isOngoing?: boolean;
}

/** Time between two events in which anything may have happened. */
export interface Gap {
  id: string;
  unwatchedMs: number;
  /** Some of the devices were watched for most of it. */
  isPartial: boolean;
}

const SHORTEST_GAP_MS = 1000;

function gapBetween(from: number, to: number, deviceIds: string[], spells: Spell[]): Gap[] {
  const unwatched = new Map(deviceIds.map((id) => [id, to - from]));
  for (const spell of spells) {
    const overlap = Math.min(to, spell.to) - Math.max(from, spell.from);
    if (overlap > 0) unwatched.set(spell.deviceId, (unwatched.get(spell.deviceId) ?? 0) - overlap);
  }
  const [least, most] = [Math.min(...unwatched.values()), Math.max(...unwatched.values())];
  const gap = { id: `gap ${from}`, unwatchedMs: most, isPartial: least < most / 2 };
  return most < SHORTEST_GAP_MS ? [] : [gap];
}

export interface EventLog {
  deviceIds: string[];
  /** The newest first. */
  events: LoggedEvent[];
  spells: Spell[];
  /** There are more events than these. */
  isCut?: boolean;
}

/** A trip is an alarm and a state for the very same time, and the alarm says more. */
export function withoutEchoes(events: readonly LoggedEvent[]): LoggedEvent[] {
  const spanOf = ({ deviceId, startedAt, endedAt }: LoggedEvent): string =>
    `${deviceId} ${startedAt} ${endedAt}`;
  const alarms = new Set(events.filter(({ condition }) => condition.kind === 'alarm').map(spanOf));
  return events.filter((event) => event.condition.kind !== 'state' || !alarms.has(spanOf(event)));
}

/** The events from `now` backwards, with a gap wherever the calm between two is not known. */
export function timelineOf(
  { deviceIds, events, spells }: EventLog,
  now: number
): (LoggedEvent | Gap)[] {
  return events.flatMap((event, index) => [
    ...gapBetween(event.startedAt, events[index - 1]?.startedAt ?? now, deviceIds, spells),
    event,
  ]);
}
