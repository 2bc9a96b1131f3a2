import {
  afterLooking,
  conditionsOf,
  eventsAfter,
  keyOf,
  NEVER_READ,
  ongoingIn,
  type DeviceEvent,
  type EventStep,
} from '@/overview/history/events';
import { figuresOf, type Reading } from '@/overview/history/reading';
import type { RecordedSample } from '@/overview/history/recording';
import { mainRoleOf } from '@/overview/part';
import { hasBattery } from '@/overview/site/site-device';
import type { SqlValue } from '@/platform/database';
import type { Role } from '@/points/roles';
import { sortableDate } from '@/utils/time';
import { pack } from './history-rows';

const MINUTE_MS = 60000;

export type HistoryRow = Record<string, SqlValue> & { id: string; deviceId: string };
export type HistoryRows = Record<'events' | 'recordings' | 'visits', HistoryRow[]>;

/** Up to a minute of one spell of watching, which is one stored row. */
interface Minute {
  watchedFrom: number;
  startedAt: number;
  samples: RecordedSample[];
}

/** Turns one device's readings into rows. It holds no more than its last two minutes. */
export class DeviceRecorder {
  private state = NEVER_READ;
  private minute: Minute | null = null;
  private lastMinutes: Minute[] = [];
  private role: Role = 'power';
  private visit: HistoryRow | null = null;
  private unstored = { ended: [] as DeviceEvent[], minutes: new Set<Minute>(), hasVisit: false };
  /** Null while the app is not looking. */
  watchedFrom: number | null = null;

  constructor(private readonly deviceId: string) {}

  get ongoingIds(): string[] {
    return ongoingIn(this.state).map((event) => this.idOf(event));
  }

  note(reading: Reading, firmware: string | null, stepMs: number): EventStep {
    const { last } = this.state;
    const step = eventsAfter(this.state, reading);
    this.state = step.state;
    this.unstored.ended.push(...step.ended);
    this.watchedFrom ??= reading.at;
    if (!reading.failure) this.noteVisit(reading, firmware);
    if (reading.parts[0]) this.role = mainRoleOf(reading.parts[0]);

    // One reading alone, as a report takes, is no recording.
    if (!last) return step;
    const hasChanged = step.begun.length + step.ended.length > 0;
    if (hasChanged || !this.minute) this.record(last);
    if (hasChanged || reading.at - (this.sampledAt ?? 0) >= stepMs) this.record(reading);
    return step;
  }

  endLooking(): void {
    if (this.minute && this.state.last) this.record(this.state.last);
    this.unstored.ended.push(...ongoingIn(this.state));
    this.state = afterLooking(this.state);
    this.minute = null;
    this.watchedFrom = null;
  }

  /** Turns the figures after `vouched` into a gap. */
  retract(vouched: Reading, firmware: string | null): void {
    for (const minute of this.lastMinutes) {
      for (const sample of minute.samples) if (sample.at > vouched.at) sample.figures = {};
      this.unstored.minutes.add(minute);
    }
    const { last, open } = this.state;
    if (last && last.at > vouched.at) this.state = { ...this.state, last: { ...last, parts: [] } };
    for (const { event } of open)
      if (event.startedAt > vouched.at) event.before = figuresOf(vouched);
    this.noteVisit(vouched, firmware);
  }

  /** The rows that have changed since they were last taken. */
  takeRows(): HistoryRows {
    const { ended, minutes, hasVisit } = this.unstored;
    this.unstored = { ended: [], minutes: new Set(), hasVisit: false };
    return {
      events: [...ended, ...ongoingIn(this.state)].map((event) => ({
        id: this.idOf(event),
        deviceId: this.deviceId,
        kind: keyOf(event.condition),
        startedAt: event.startedAt,
        event: JSON.stringify(event),
      })),
      recordings: [...minutes].map((minute) => this.rowOf(minute)),
      visits: hasVisit && this.visit ? [this.visit] : [],
    };
  }

  private get sampledAt(): number | undefined {
    return this.minute?.samples.at(-1)?.at;
  }

  private idOf({ startedAt, condition }: DeviceEvent): string {
    return `${this.deviceId} ${startedAt} ${keyOf(condition)}`;
  }

  private record(reading: Reading): void {
    const { at } = reading;
    if (at === this.sampledAt) return;
    if (!this.minute || at - this.minute.startedAt >= MINUTE_MS) {
      this.minute = { watchedFrom: this.watchedFrom ?? at, startedAt: at, samples: [] };
      this.lastMinutes = [...this.lastMinutes.slice(-1), this.minute];
    }
    this.minute.samples.push({
      at,
      conditions: conditionsOf(reading),
      figures: figuresOf(reading),
    });
    this.unstored.minutes.add(this.minute);
  }

  private rowOf({ watchedFrom, startedAt, samples }: Minute): HistoryRow {
    const { deviceId, role } = this;
    const points = samples.map(({ at, figures }) => [
      at,
      figures[role] ? Number(figures[role]) : null,
    ]);
    return {
      id: `${deviceId} ${startedAt}`,
      deviceId,
      watchedFrom,
      endedAt: samples.at(-1)?.at ?? startedAt,
      role,
      points: JSON.stringify(points),
      samples: JSON.stringify(pack(samples)),
    };
  }

  private noteVisit(reading: Reading, firmware: string | null): void {
    const day = sortableDate(reading.at);
    const energy = reading.parts[0]?.role === 'inverter' ? figuresOf(reading).energy : undefined;
    // An inverter that has gone to sleep gives no energy, or zero.
    const earlier = this.visit?.day === day ? this.visit : null;
    const counter = Number(energy) > 0 ? { energy, energyAt: reading.at } : earlier;
    this.visit = {
      id: `${this.deviceId} ${day}`,
      deviceId: this.deviceId,
      day,
      energy: counter?.energy ?? null,
      energyAt: counter?.energyAt ?? null,
      firmware,
      hasBattery: Number(hasBattery(reading.parts)),
    };
    this.unstored.hasVisit = true;
  }
}
