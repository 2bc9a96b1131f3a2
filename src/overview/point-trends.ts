import type { PointReading } from '@/points/decode';
import { isNumeric } from '@/points/point-types';
import { RAW_WORD } from '@/points/slot';
import type { PointSource } from '@/points/source';

export const hasTrend = ({ slot: { point } }: PointReading): boolean =>
  isNumeric(point.type) && point !== RAW_WORD;

export const trendNameOf = (source: PointSource, { slot }: PointReading): string =>
  `${source.key} ${slot.path}`;

/** Each number of one read, under its trend's name. Null is a gap. */
export function samplesOf(
  source: PointSource,
  readings: readonly PointReading[]
): [name: string, value: number | null][] {
  return readings.filter(hasTrend).map((reading) => {
    const { value } = reading;
    return [trendNameOf(source, reading), value.kind === 'present' ? Number(value.exact) : null];
  });
}
