/** A value at a moment; null where a read failed or the device gave none. */
export interface Sample {
  at: number;
  value: number | null;
}

const MINUTE_MS = 60000;
export const TREND_MS = 10 * MINUTE_MS;
/** The window grows with the history, so that the first readings are not slivers. */
const WINDOW_MINUTES = [1, 2, 5, 10];
const MAX_BARS = 60;
/** A poll that comes late leaves no gap until this many intervals have passed. */
const LATE_INTERVALS = 3;

/** The history with one more sample, and without those older than the trend. */
export function withSample(history: readonly Sample[], sample: Sample): Sample[] {
  const kept = history.filter(({ at }) => at > sample.at - TREND_MS && at < sample.at);
  return [...kept, sample];
}

/** Each value's history, by its name. */
export type Trends = ReadonlyMap<string, readonly Sample[]>;

/** With one read's values added. A trend that is no longer fed is dropped. */
export function withSamples(
  trends: Trends,
  values: readonly (readonly [name: string, value: number | null])[],
  at: number
): Trends {
  const kept = new Map(
    [...trends].filter(([, history]) => (history.at(-1)?.at ?? 0) > at - TREND_MS)
  );
  for (const [name, value] of values) {
    const sample = { at, value: Number.isFinite(value) ? value : null };
    kept.set(name, withSample(kept.get(name) ?? [], sample));
  }
  return kept;
}

export interface TrendChart {
  minutes: number;
  /** Oldest first, each the mean of its stretch of time; null is a gap. */
  bars: (number | null)[];
  /** How many of them lie before the first reading. */
  unfilled: number;
  lowest: number;
  highest: number;
}

/** The usual time between samples, which a slow device makes longer than the poll interval. */
function usualStep(history: readonly Sample[], intervalMs: number): number {
  const steps = history.slice(1).map(({ at }, index) => at - (history[index]?.at ?? at));
  if (steps.length < 3) return intervalMs;
  return Math.max(intervalMs, steps.sort((a, b) => a - b)[(steps.length - 1) >> 1] ?? 0);
}

/** Null until there is a value to show. */
export function chartOf(history: readonly Sample[], intervalMs: number): TrendChart | null {
  const values = history.flatMap(({ value }) => value ?? []);
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last || values.length === 0) return null;

  const neededMs = Math.max(last.at - first.at + intervalMs, 10 * intervalMs);
  const minutes = WINDOW_MINUTES.find((each) => each * MINUTE_MS >= neededMs) ?? 10;
  const count = Math.min(MAX_BARS, Math.ceil((minutes * MINUTE_MS) / intervalMs));
  const barMs = (minutes * MINUTE_MS) / count;
  // Bars are tied to the clock, so that a finished one keeps its height as the chart moves on.
  const barOf = (at: number): number =>
    Math.max(0, count - 1 - (Math.floor(last.at / barMs) - Math.floor(at / barMs)));

  const lateMs = LATE_INTERVALS * usualStep(history, intervalMs);
  const groups = Array.from({ length: count }, (): number[] => []);
  history.forEach(({ at, value }, index) => {
    if (value === null) return;
    const next = history[index + 1];
    const holdsUntil = next && next.value !== null && next.at - at <= lateMs ? next.at : at;
    groups[barOf(at)]?.push(value);
    for (let bar = barOf(at) + 1; bar < barOf(holdsUntil); bar++) groups[bar]?.push(value);
  });

  return {
    minutes,
    bars: groups.map((group) =>
      group.length === 0 ? null : group.reduce((sum, value) => sum + value) / group.length
    ),
    unfilled: barOf(first.at),
    lowest: Math.min(...values),
    highest: Math.max(...values),
  };
}

const FLOWS = /^[kMG]?(W|VA|var|A)$|^%/;

/** What the chart's height spans, and the value from which its bars grow. */
export interface TrendScale {
  bottom: number;
  base: number;
  top: number;
}

/** Power is drawn from zero. A voltage or frequency would look flat that way. */
export function scaleOf({ lowest, highest }: TrendChart, unit: string): TrendScale {
  if (FLOWS.test(unit) || (lowest <= 0 && highest >= 0)) {
    const [bottom, top] = [Math.min(0, lowest), Math.max(unit === '%' ? 100 : 0, highest)];
    return { bottom, base: 0, top: top === bottom ? 1 : top };
  }
  const margin = (highest - lowest) / 2 || Math.abs(highest);
  const bottom = lowest - margin;
  return { bottom, base: bottom, top: highest === lowest ? highest + margin : highest };
}
