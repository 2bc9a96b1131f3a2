import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import type { ModelRef } from '@/sunspec/definition';
import { ratingSources, readFullWatts, type SetpointRule } from '@/sunspec/setpoints';
import { readPoints, requireDevice, sessionOf } from '../device/session.service';

/** The watts that 100% of a setpoint stands for, or null where the device does not say. */
export async function readRating(
  deviceId: string,
  model: ModelRef,
  rule: SetpointRule,
  signal: AbortSignal
): Promise<number | null> {
  const { models } = requireDevice(deviceId).listing;
  return readFullWatts(ratingSources(rule, model, models), (source) =>
    readPoints(deviceId, source, signal)
  );
}

/** The other points of the read that a write's confirmation rests on. */
export const lastReadingsOf = (deviceId: string, source: PointSource): PointReading[] =>
  sessionOf(deviceId).latest(source)?.readings ?? [];
