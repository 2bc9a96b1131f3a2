import Big from 'big.js';
import { readingOf, type PointReading } from '@/points/decode';
import { plainPoint, type PointDefinition } from '@/points/point';
import { adjustmentsOf, slotAt, type Slot } from '@/points/slot';
import type { PointSource } from '@/points/source';
import type { Family, FamilyRow, RegisterMap, StateCode } from './family';
import { fittedSource } from './fitted-source';
import { rowRolesOf, valuesIn } from './map-roles';
import { isNumberType, sizeOfType } from './map-row';

function labelsOf(states: readonly StateCode[]): Record<string, string> {
  const labels: Record<string, string> = {};
  for (const { codes, label } of states) {
    const [first, last = first] = codes;
    for (let code = first; code <= last; code++) labels[code] = label;
  }
  return labels;
}

function pointOf({ name, type, unit, states }: FamilyRow): PointDefinition {
  // With no name of its own, a value that the user calls "A" is not taken for SunSpec's current.
  const point = plainPoint('', isNumberType(type) ? type : 'string', sizeOfType(type));
  if (states) return { ...point, label: name, type: 'enum16', symbols: labelsOf(states) };
  return { ...point, label: name, units: unit || null };
}

const plainDecimal = (number: number | string): string => new Big(number).toFixed();

export function slotOf(row: FamilyRow, usualMarkers?: RegisterMap['markers']): Slot {
  const markers = isNumberType(row.type)
    ? [...(row.markers ?? usualMarkers?.[row.type] ?? []).map(plainDecimal), 'NaN']
    : [''];
  return {
    ...slotAt(row.table, row.address, pointOf(row)),
    ...adjustmentsOf(row),
    path: row.name,
    multiplier: row.multiplier,
    wordOrder: row.order,
    markers,
  };
}

function rescaled(reading: PointReading, finer: FamilyRow['finer']): PointReading {
  const { slot, words } = reading;
  if (!finer || (words?.[0] ?? 0) <= finer.above) return reading;
  return readingOf({ ...slot, multiplier: finer.multiplier }, words);
}

function revised(
  source: PointSource,
  name: string,
  revise: (readings: PointReading[]) => PointReading[]
): PointSource {
  return {
    key: `${source.key} ${name}`,
    open(limit) {
      const reader = source.open(limit);
      return { read: async (read) => revise(await reader.read(read)) };
    },
  };
}

const sources = new WeakMap<RegisterMap['rows'], PointSource>();
let sourceCount = 0;

/** A map's rows, read in as few requests as the device allows. Readings come in the rows' order. */
export function mapSource(map: RegisterMap): PointSource {
  const { rows } = map;
  const known = sources.get(rows);
  if (known) return known;
  const slots = rows.map((row) => slotOf(row, map.markers));
  const plain = fittedSource(`map ${++sourceCount}`, slots, map);
  const source = revised(plain, 'rescaled', (readings) =>
    readings.map((reading, index) => rescaled(reading, rows[index]?.finer))
  );
  sources.set(rows, source);
  return source;
}

/** As `mapSource`, but only what is fitted, and no value where other rows say that it means nothing. */
export function meaningfulSource(map: RegisterMap): PointSource {
  return revised(mapSource(map), 'meaningful', (readings) => {
    const roles = rowRolesOf(map, readings);
    const valueOf = valuesIn(readings);
    return readings
      .map((reading, index): PointReading =>
        roles[index] === 'meaningless'
          ? { ...reading, value: { kind: 'not-implemented' } }
          : reading
      )
      .filter((_, index) => map.rows[index]?.isFitted?.(valueOf) ?? true);
  });
}

const wholeMaps = new Map<Family, RegisterMap>();

/** A built-in map with its nameplate. */
export function wholeMapOf(family: Family): RegisterMap {
  const map = wholeMaps.get(family) ?? { ...family, rows: [...family.rows, ...family.nameplate] };
  wholeMaps.set(family, map);
  return map;
}
