import { parseRange } from '@/discovery/input';
import {
  landmarkOfFamily,
  landmarkOfRows,
  markerAt,
  type Landmark,
} from '@/discovery/units/landmarks';
import { familyOf } from '@/maps/families';
import { sizeOf } from '@/points/slot';
import { namedValuesOf } from '@/stores/maps.store';
import type { Device } from '@/types/device.types';
import { findMonitor } from './monitors.service';
import { lastRequestOf } from './registers.service';

/** Enough for a 32-bit value. A long read takes a slow bus too long. */
const MOST_WORDS = 2;

/** The registers that a device without SunSpec is likeliest to answer. */
export function landmarkOf(device: Device): Landmark | undefined {
  if (device.listing.kind === 'sunspec') return undefined;
  const family = familyOf(device.listing.map);
  if (family) return landmarkOfFamily(family);
  const named = landmarkOfRows(namedValuesOf(device.id));
  if (named) return named;
  const range = parseRange(lastRequestOf(device));
  return range.ok ? { ...range.value, count: Math.min(range.value.count, MOST_WORDS) } : undefined;
}

/** Requests that can show that a device still answers, the likeliest first. */
export function witnessesOf(device: Device): Landmark[] {
  const slot = findMonitor(device.id)?.session.lastGiven?.slot;
  const given = slot && { table: slot.table, address: slot.start, count: sizeOf(slot) };
  return [given, landmarkOf(device), markerAt(device.listing.base ?? 0)].filter(
    (each) => each !== undefined
  );
}
