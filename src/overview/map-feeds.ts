import { familyOf } from '@/maps/families';
import type { Family } from '@/maps/family';
import { rolesOf, valuesIn } from '@/maps/map-roles';
import type { MapRow } from '@/maps/map-row';
import { mapSource } from '@/maps/map-source';
import type { Device } from '@/types/device.types';
import type { Feed } from './feed';
import { feedsOf, partCountOf, partKeyOf } from './feeds';
import { makeOf } from './makes';
import { mapFacts } from './map-facts';
import { otherUnitFeed } from './other-unit-feed';
import type { PartRole } from './part';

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

type Subject = Pick<Device, 'identity' | 'listing'>;

/** A map describes the same inverter and batteries as the device's models. Its meter may be another. */
const keyOf = (role: PartRole, { listing }: Subject, mapName: string, nth = 0): string =>
  role === 'meter' ? `meter ${mapName}` : partKeyOf(role, listing.models, nth);

function familyFeed(family: Family, device: Subject): Feed {
  const groups = [...new Set(family.rows.map(({ group = 0 }) => group))];
  const describe: Feed['describe'] = (readings) => {
    const hasPairedInputs = family.pairsInputs?.(device.identity, valuesIn(readings));
    const textOf = (name: string): string => {
      const value = readings.find(({ slot }) => slot.path === name)?.value;
      return value?.kind === 'present' ? value.exact : '';
    };
    return groups.flatMap((group) =>
      mapFacts(rolesOf(family, readings, group), true).map((facts) => ({
        ...facts,
        key: keyOf(facts.role, device, family.id, group),
        title: family.titleOfGroup?.(textOf, group) || null,
        hasPairedInputs,
      }))
    );
  };
  return { source: mapSource(family), model: null, isFixed: false, describe };
}

function namedFeed(namedValues: readonly MapRow[], device: Subject): Feed {
  const map = { rows: leadingValuesOf(namedValues) };
  const describe: Feed['describe'] = (readings) =>
    mapFacts(rolesOf(map, readings), false).map((facts) => ({
      ...facts,
      key: keyOf(facts.role, device, 'named'),
      title: null,
    }));
  return { source: mapSource(map), model: null, isFixed: false, hasTrends: true, describe };
}

/** A device's SunSpec models, its built-in map, its named values, and then its other units. */
export function allFeedsOf(device: Subject, namedValues: readonly MapRow[]): Feed[] {
  const family = familyOf(device.listing.map);
  const make = makeOf(device.identity);
  const otherUnits = (partCountOf(device.listing.models, 'battery') > 0 && make.otherUnits) || [];
  return [
    ...feedsOf(device, make),
    ...(family ? [familyFeed(family, device)] : []),
    ...(namedValues.length > 0 ? [namedFeed(namedValues, device)] : []),
    ...otherUnits.map((unit) => otherUnitFeed(unit, (role) => keyOf(role, device, 'other unit'))),
  ];
}
