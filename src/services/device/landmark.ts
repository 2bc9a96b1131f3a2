import { parseRange } from '@/discovery/input';
import { landmarkOfFamily, landmarkOfRows, type Landmark } from '@/discovery/units/landmarks';
import { familyOf } from '@/maps/families';
import { namedValuesOf } from '@/stores/maps.store';
import type { Device } from '@/types/device.types';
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
