import type { PointReading } from './decode';
import { RAW_WORD } from './slot';

export interface ExactValues {
  /** By path. Null means "not implemented", so a point that could not be read is left out. */
  points: Record<string, string | null>;
  unreadable?: string[];
  /** Words that no point describes, by address; null where the device would not give one. */
  raw?: Record<number, number | null>;
}

/** Readings in the form that files and the command line give them. */
export function exactValuesOf(readings: readonly PointReading[]): ExactValues {
  const points: [string, string | null][] = [];
  const raw: Record<number, number | null> = {};
  const unreadable: string[] = [];
  for (const { slot, value, words } of readings) {
    if (slot.point === RAW_WORD) raw[slot.start] = words?.[0] ?? null;
    else if (value.kind === 'present') points.push([slot.path, value.exact]);
    else if (value.kind === 'not-implemented') points.push([slot.path, null]);
    else unreadable.push(slot.path);
  }
  return {
    points: Object.fromEntries(points),
    ...(unreadable.length > 0 && { unreadable }),
    ...(Object.keys(raw).length > 0 && { raw }),
  };
}
