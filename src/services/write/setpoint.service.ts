import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import type { ModelRef } from '@/sunspec/definition';
import { ratingSources, type SetpointRule } from '@/sunspec/setpoints';
import { readPoints, requireDevice, sessionOf } from '../device/session.service';

/** The watts that 100% of a setpoint stands for, or null where the device does not say. */
export async function readRating(
  deviceId: string,
  model: ModelRef,
  rule: SetpointRule,
  signal: AbortSignal
): Promise<number | null> {
  const { models } = requireDevice(deviceId).listing;
  for (const { source, path } of ratingSources(rule, model, models)) {
    const readings = await readPoints(deviceId, source, signal);
    const value = readings.find(({ slot }) => slot.path === path)?.value;
    if (value?.kind === 'present' && Number(value.exact) > 0) return Number(value.exact);
  }
  return null;
}

/** The other points of the read that a write's confirmation rests on. */
export const lastReadingsOf = (deviceId: string, source: PointSource): PointReading[] =>
  sessionOf(deviceId).latest(source)?.readings ?? [];
