import Big from 'big.js';
import type { PointReading } from '@/points/decode';
import { hexWord, POINT_TYPES } from '@/points/point-types';
import {
  isUnread,
  type Figure,
  type Figures,
  type Role,
  type RoleReading,
  type State,
} from '@/points/roles';
import { reorder } from '@/points/values';
import type { FamilyRow, RegisterMap, RoleRule, ValueOf } from './family';
import { exponentOf } from './map-row';

type Present = Extract<PointReading['value'], { kind: 'present' }>;

function figureOf({ exact, shown }: Present, unit: string, role: Role): Figure {
  const exponent = exponentOf(unit, role) ?? 0;
  if (exponent === 0) return { exact, shown };
  return { exact: new Big(exact).times(`1e${exponent}`).toFixed() };
}

function stateOf({ states = [] }: FamilyRow, code: number): State | null {
  const found = states.find(({ codes: [first, last = first] }) => code >= first && code <= last);
  return found?.state ?? null;
}

/** A built-in map has words for its alarms. A user's gives "Errors, bit 3", for the maker's manual. */
function alarmsOf(row: FamilyRow, { slot, words }: PointReading, exact: string): string[] {
  if (exact === '0') return [];
  if (row.alarmOfCode) return [row.alarmOfCode(Number(exact))];
  if (slot.bit !== undefined) return [`${row.name}, bit ${slot.bit}`];
  if (POINT_TYPES[slot.point.type].family === 'float') return [`${row.name} ${exact}`];
  const bits = reorder(slot, words ?? []).flatMap((word) => [
    ...word.toString(2).padStart(16, '0'),
  ]);
  return bits
    .reverse()
    .flatMap((digit, bit) =>
      digit === '1' ? (row.alarmOfBit?.(bit) ?? `${row.name}, bit ${bit}`) : []
    );
}

/** A file does not say what it describes. Only a meter has power for each phase and no inside. */
function kindOf({ rows }: RegisterMap): RoleReading['kind'] {
  const has = (pattern: RegExp): boolean => rows.some(({ role }) => pattern.test(String(role)));
  const hasInside = has(/^(dc|battery|charge|grid|state|temperature|rating)/);
  return has(/^l\d-watts|^energy-exported/) && !hasInside ? 'meter' : 'inverter';
}

function batteryStateOf({ positiveBattery }: RegisterMap, values: Figures): State | null {
  const power = values['battery-power'];
  if (!power || !positiveBattery) return null;
  const watts = Number(power.exact);
  if (watts === 0) return 'holding';
  return watts > 0 === (positiveBattery === 'charging') ? 'charging' : 'discharging';
}

/** High word first: all ones, or the highest or lowest signed number, or the largest float. */
const USUAL_MARKERS: [type: RegExp, words: RegExp][] = [
  [/^uint16$/, /^f+$/],
  [/^uint/, /^(f+|7f+|80+)$/],
  [/^int/, /^(7f+|80+)$/],
  [/^float/, /^[7f]f[7e]f+$/],
];

/** Whether makers send these words for "not available", though the map may not say so. */
function isUsualMarker({ slot, words }: PointReading): boolean {
  const [, marker] = USUAL_MARKERS.find(([type]) => type.test(slot.point.type)) ?? [];
  return !!marker?.test(
    reorder(slot, words ?? [])
      .map(hexWord)
      .join('')
  );
}

/** In an alarm word, the top bit alone is an alarm. */
const isAllOnes = ({ words }: PointReading): boolean => !!words?.every((word) => word === 0xffff);

function numberIn(reading: PointReading, isMarker = isUsualMarker): Present | null {
  const { value } = reading;
  const isNumber = value.kind === 'present' && Number.isFinite(Number(value.exact));
  return isNumber && !isMarker(reading) ? value : null;
}

export function valuesIn(readings: readonly PointReading[]): ValueOf {
  const byName = new Map(readings.map((reading) => [reading.slot.path, reading]));
  return (name) => {
    const reading = byName.get(name);
    if (!reading || isUnread(reading)) return NaN;
    const value = numberIn(reading);
    return value && Number(value.exact);
  };
}

/** Each row's role in these readings, which come in the rows' order. */
export function rowRolesOf(
  map: RegisterMap,
  readings: readonly PointReading[]
): ReturnType<RoleRule>[] {
  const valueOf = valuesIn(readings);
  if (map.isBlank?.(valueOf)) return map.rows.map(({ role }) => role && 'meaningless');
  return map.rows.map(({ role }) => (typeof role === 'function' ? role(valueOf) : role));
}

function derivedFigures(map: RegisterMap, readings: readonly PointReading[]): Figures {
  return Object.fromEntries(
    Object.entries(map.derive?.(valuesIn(readings)) ?? {})
      .filter(([, value]) => Number.isFinite(value))
      .map(([role, value]) => [role, { exact: String(value) }])
  );
}

/** What a map's readings mean to the overview. Of two rows with one role, the first that has a value. */
export function rolesOf(
  map: RegisterMap,
  readings: readonly PointReading[],
  group = 0
): RoleReading {
  const given: Figures = {};
  const states: Partial<Record<'state' | 'battery-state', State | null>> = {};
  const alarms: string[] = [];
  const unread: RoleReading['unread'] = [];
  for (const [index, role] of rowRolesOf(map, readings).entries()) {
    const [row, reading] = [map.rows[index], readings[index]];
    if (role === null || role === 'meaningless' || !row || !reading) continue;
    if ((row.group ?? 0) !== group) continue;
    const value = numberIn(reading, role === 'alarm' ? isAllOnes : isUsualMarker);
    if (role === 'state' || role === 'battery-state') {
      states[role] ??= value && stateOf(row, Number(value.exact));
    } else if (!value) {
      if (isUnread(reading) && !row.isSpare) unread.push(role);
    } else if (role === 'alarm') alarms.push(...alarmsOf(row, reading, value.exact));
    else given[role] ??= figureOf(value, row.unit, role);
  }
  const values = { ...derivedFigures(map, readings), ...given };
  return {
    kind: map.kind ?? kindOf(map),
    values,
    state: states.state ?? null,
    batteryState: states['battery-state'] ?? batteryStateOf(map, values),
    alarms,
    unread,
    positiveGrid: map.positiveGrid,
    positiveBattery: map.positiveBattery,
  };
}
