import Big from 'big.js';
import type { PointReading } from '@/points/decode';
import { POINT_TYPES } from '@/points/point-types';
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

/** Such as "Fault code 17" or "Alarm word 1, bit 3", which the maker's manual explains. */
function alarmsOf(row: FamilyRow, { slot, words }: PointReading, exact: string): string[] {
  if (exact === '0') return [];
  const isFloat = POINT_TYPES[slot.point.type].family === 'float';
  if (row.isCode || isFloat) return [`${row.name} ${exact}`];
  const bits = reorder(slot, words ?? []).flatMap((word) => [
    ...word.toString(2).padStart(16, '0'),
  ]);
  return bits.reverse().flatMap((digit, bit) => (digit === '1' ? `${row.name}, bit ${bit}` : []));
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

function numberIn(reading: PointReading | undefined): Present | null {
  const value = reading?.value;
  return value?.kind === 'present' && Number.isFinite(Number(value.exact)) ? value : null;
}

/** Each row's role in these readings, which come in the rows' order. */
export function rowRolesOf(
  { rows }: RegisterMap,
  readings: readonly PointReading[]
): ReturnType<RoleRule>[] {
  const valueOf: ValueOf = (name) => {
    const value = numberIn(readings.find(({ slot }) => slot.path === name));
    return value && Number(value.exact);
  };
  return rows.map(({ role }) => (typeof role === 'function' ? role(valueOf) : role));
}

/** What a map's readings mean to the overview. Of two rows with one role, the first that has a value. */
export function rolesOf(map: RegisterMap, readings: readonly PointReading[]): RoleReading {
  const values: Figures = {};
  const states: Partial<Record<'state' | 'battery-state', State | null>> = {};
  const alarms: string[] = [];
  const unread: RoleReading['unread'] = [];
  for (const [index, role] of rowRolesOf(map, readings).entries()) {
    const [row, reading] = [map.rows[index], readings[index]];
    const value = numberIn(reading);
    if (role === null || role === 'meaningless' || !row || !reading) continue;
    if (isUnread(reading) && role !== 'state' && role !== 'battery-state') unread.push(role);
    if (!value) continue;
    if (role === 'alarm') alarms.push(...alarmsOf(row, reading, value.exact));
    else if (role === 'state' || role === 'battery-state') {
      states[role] ??= stateOf(row, Number(value.exact));
    } else values[role] ??= figureOf(value, row.unit, role);
  }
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
