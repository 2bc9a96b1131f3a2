import type { PointReading } from '@/points/decode';
import { isNumeric } from '@/points/point-types';
import { adjustmentsOf, RAW_WORD } from '@/points/slot';

export const hasTrend = ({ slot: { point } }: PointReading): boolean =>
  isNumeric(point.type) && point !== RAW_WORD;

/** The same wherever the same registers are read in the same way, so a value has one past. */
export function trendNameOf({ slot }: PointReading): string {
  const { table, start, point, wordOrder, multiplier, path } = slot;
  const rules = [slot.markers, ...Object.values(adjustmentsOf(slot))];
  return [table, start, point.type, point.sf, wordOrder, multiplier, rules, path].join(' ');
}

/** Each number of one read, under its trend's name. Null is a gap. */
export function samplesOf(
  readings: readonly PointReading[]
): [name: string, value: number | null][] {
  return readings.filter(hasTrend).map((reading) => {
    const { value } = reading;
    return [trendNameOf(reading), value.kind === 'present' ? Number(value.exact) : null];
  });
}
