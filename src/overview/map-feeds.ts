import { familyOf } from '@/maps/families';
import type { RegisterMap } from '@/maps/family';
import { rolesOf } from '@/maps/map-roles';
import type { MapRow } from '@/maps/map-row';
import { mapSource } from '@/maps/map-source';
import type { Device } from '@/types/device.types';
import type { Feed } from './feed';
import { feedsOf } from './feeds';
import { mapFacts } from './map-facts';

/** Device Detail draws each with a trend, in no virtual list. A longer map has its own screen. */
export const SHOWN_VALUES = 48;

const leading = new WeakMap<readonly MapRow[], readonly MapRow[]>();

/** The named values that Device Detail polls: those that it shows, and then those with a role. */
export function leadingValuesOf(rows: readonly MapRow[]): readonly MapRow[] {
  if (rows.length <= SHOWN_VALUES) return rows;
  const kept = leading.get(rows) ?? rows.filter(({ role }, index) => index < SHOWN_VALUES || role);
  leading.set(rows, kept);
  return kept;
}

function feedOf(name: string, map: RegisterMap, hasPairedInputs = false): Feed {
  return {
    source: mapSource(map),
    model: null,
    isFixed: false,
    describe: (readings) => mapFacts(name, { ...rolesOf(map, readings), hasPairedInputs }),
  };
}

/** A device's SunSpec models or its built-in map, and then its named values. */
export function allFeedsOf(
  { identity, listing }: Pick<Device, 'identity' | 'listing'>,
  namedValues: readonly MapRow[]
): Feed[] {
  const family = familyOf(listing.map);
  const named = feedOf('named', { rows: leadingValuesOf(namedValues) });
  return [
    ...feedsOf({ listing }),
    ...(family ? [feedOf(family.id, family, family.pairsInputs?.(identity))] : []),
    ...(namedValues.length > 0 ? [{ ...named, hasTrends: true }] : []),
  ];
}
