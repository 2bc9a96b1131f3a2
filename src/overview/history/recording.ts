import type { Role } from '@/points/roles';
import { isAlarming, type Condition, type DeviceEvent } from './events';
import type { PlainFigures } from './reading';

/** A device keeps this many minutes in which it was watched. */
export const KEPT_MINUTES = 180;
/** All watched devices together, so that a large plant does not fill the phone. */
const SAMPLES_PER_SECOND = 10;
const SHORTEST_STEP_MS = 900;
/** A longer break begins a new chart. */
const LONGEST_BREAK_MS = 3600000;
/** A shorter recording in which nothing happened proves nothing. */
const SHORTEST_CALM_CHART_MS = 60000;

/** The least time between two samples. The readings on both sides of an event are kept anyway. */
export const sampleStepMs = (watchedDevices: number): number =>
  Math.max(SHORTEST_STEP_MS, (1000 * watchedDevices) / SAMPLES_PER_SECOND);

export interface RecordedSample {
  at: number;
  conditions: Condition[];
  figures: PlainFigures;
}

/** The main figure over some of one spell of watching. Null is a read that gave none. */
export interface Curve {
  watchedFrom: number;
  role: Role;
  points: [at: number, value: number | null][];
}

/** A value that the power was to stay under. */
export interface Ceiling {
  from: number;
  to: number | null;
  value: number;
}

export interface RecordingBar {
  isWatched: boolean;
  /** Where the mean's bar begins and ends, from 0 to 1 of the chart's height. */
  span: [bottom: number, top: number] | null;
  ceiling: number | null;
  mark: 'alarm' | 'event' | null;
}

export interface RecordingChart {
  from: number;
  to: number;
  role: Role;
  lowest: number;
  highest: number;
  /** The values at the chart's lower and upper edge. */
  edges: [bottom: number, top: number];
  bars: RecordingBar[];
}

/** A value, which holds until the next reading of its spell. */
interface Stretch {
  from: number;
  to: number;
  value: number | null;
}

function recordingsIn(curves: readonly Curve[]): Stretch[][] {
  const points = curves.flatMap(({ watchedFrom, points }) =>
    points.map(([at, value]) => ({ watchedFrom, at, value }))
  );
  const recordings: Stretch[][] = [[]];
  points.forEach(({ watchedFrom, at, value }, index) => {
    const next = points[index + 1];
    recordings
      .at(-1)
      ?.push({ from: at, to: next?.watchedFrom === watchedFrom ? next.at : at, value });
    if (next && next.at - at > LONGEST_BREAK_MS) recordings.push([]);
  });
  return recordings;
}

interface ChartOptions {
  barCount: number;
  events: readonly DeviceEvent[];
  ceilings?: readonly Ceiling[];
}

function chartOf(
  stretches: Stretch[],
  role: Role,
  { barCount, events, ceilings = [] }: ChartOptions
): RecordingChart | null {
  const values = stretches.flatMap(({ value }) => value ?? []);
  const [from = 0, to = 0] = [stretches[0]?.from, stretches.at(-1)?.to];
  if (values.length === 0 || to <= from) return null;

  const barMs = (to - from) / barCount;
  const bars = Array.from({ length: barCount }, (_, index) => ({
    start: from + index * barMs,
    isWatched: false,
    sum: 0,
    heldMs: 0,
    ceiling: null as number | null,
    mark: null as RecordingBar['mark'],
  }));
  const barsOver = (start: number, end: number): typeof bars => {
    if (end < from || start > to) return [];
    const placeOf = (at: number): number => (barCount * Math.max(0, at - from)) / (to - from);
    const first = Math.min(barCount - 1, Math.floor(placeOf(start)));
    return bars.slice(first, Math.max(first + 1, Math.ceil(placeOf(end))));
  };
  for (const stretch of stretches) {
    for (const bar of barsOver(stretch.from, stretch.to)) {
      bar.isWatched = true;
      if (stretch.value === null) continue;
      const overlap = Math.min(stretch.to, bar.start + barMs) - Math.max(stretch.from, bar.start);
      // A spell's last reading has no length, and may be all that a bar has.
      const heldMs = Math.max(overlap, Number.EPSILON);
      bar.heldMs += heldMs;
      bar.sum += heldMs * stretch.value;
    }
  }
  for (const { condition, startedAt, endedAt } of events) {
    for (const bar of barsOver(startedAt, endedAt))
      bar.mark = isAlarming(condition) ? 'alarm' : (bar.mark ?? 'event');
  }
  for (const ceiling of ceilings) {
    for (const bar of barsOver(ceiling.from, ceiling.to ?? to)) bar.ceiling = ceiling.value;
  }

  const lowest = values.reduce((a, b) => Math.min(a, b));
  const highest = values.reduce((a, b) => Math.max(a, b));
  const bottom = Math.min(0, lowest);
  const top = Math.max(0, highest, ...bars.map(({ ceiling }) => ceiling ?? 0));
  const levelOf = (value: number): number => (value - bottom) / (top - bottom || 1);
  const spanOf = (mean: number): RecordingBar['span'] => [
    levelOf(Math.min(0, mean)),
    levelOf(Math.max(0, mean)),
  ];
  return {
    from,
    to,
    role,
    lowest,
    highest,
    edges: [bottom, top],
    bars: bars.map(({ isWatched, mark, sum, heldMs, ceiling }) => ({
      isWatched,
      mark,
      span: heldMs > 0 ? spanOf(sum / heldMs) : null,
      ceiling: ceiling === null ? null : levelOf(ceiling),
    })),
  };
}

const isTelling = ({ from, to, bars }: RecordingChart): boolean =>
  to - from >= SHORTEST_CALM_CHART_MS ||
  bars.some(({ mark, ceiling }) => mark || ceiling !== bars[0]?.ceiling);

/** A chart for each recording in curves that stand oldest first. The newest comes first. */
export function recordingChartsOf(
  curves: readonly Curve[],
  options: ChartOptions
): RecordingChart[] {
  // A device that never answered has no main figure, and another map can give it another one.
  const hasValue = ({ points }: Curve): boolean => points.some(([, value]) => value !== null);
  const role = curves.filter(hasValue).at(-1)?.role;
  if (!role) return [];
  return recordingsIn(curves.filter((curve) => curve.role === role || !hasValue(curve)))
    .flatMap((stretches) => chartOf(stretches, role, options) ?? [])
    .filter(isTelling)
    .reverse();
}
