import { describeValue } from '@/i18n/describe';
import type { PointReading } from '@/points/decode';

export function readingLines(readings: readonly PointReading[]): string[] {
  return readings.map(
    (reading) => `        ${reading.slot.path.padEnd(28)} ${describeValue(reading)}`
  );
}
