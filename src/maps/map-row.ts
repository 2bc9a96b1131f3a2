import type { Table } from '@/modbus/tables';
import type { Adjustments, Slot, WordOrder } from '@/points/slot';
import { POINT_TYPES } from '@/points/point-types';
import { NUMBER_FORMATS } from '@/points/range-source';
import { unitOfRole, type Role } from '@/points/roles';

export const MAX_MAP_ROWS = 2000;

export type NumberType = (typeof NUMBER_FORMATS)[number];
/** A string's number is its length in registers. A bit is a `uint16` of 0 or 1. */
export type RowType = NumberType | `string:${number}`;

export type RowRole = Role | 'state' | 'alarm';

/** One named value. A register map is a list of these, with no name used twice. */
export interface MapRow extends Adjustments {
  name: string;
  table: Table;
  /** 0-based, as on the wire. */
  address: number;
  type: RowType;
  order: WordOrder;
  /** A plain decimal. The value is the raw number times this. */
  multiplier: string;
  /** The raw numbers that mean "not available". Text holds those of 64 bits exactly. */
  markers?: readonly (number | string)[];
  unit: string;
  /** What it means to the overview. */
  role: RowRole | null;
  notes: string;
}

export const isNumberType = (type: string): type is NumberType =>
  NUMBER_FORMATS.some((each) => each === type);

export function sizeOfType(type: RowType): number {
  return isNumberType(type) ? (POINT_TYPES[type].size ?? 1) : Number(type.split(':')[1]);
}

/** A row of the Register Browser as a value that has yet to be named. */
export function rowAt({ table, start, point, wordOrder }: Slot): MapRow {
  const isText = POINT_TYPES[point.type].family === 'string';
  const numberType = isNumberType(point.type) ? point.type : 'uint16';
  return {
    name: '',
    table,
    address: start,
    type: isText ? `string:${point.size}` : numberType,
    order: wordOrder,
    multiplier: '1',
    unit: '',
    role: null,
    notes: '',
  };
}

const PLAIN_ROLES: readonly RowRole[] = [
  'power',
  'energy',
  'energy-exported',
  'frequency',
  'temperature',
  'rating',
  'grid-power',
  'charge',
  'battery-power',
  'battery-volts',
  'battery-health',
  'state',
  'alarm',
];
const NUMBERED_ROLE = /^(l[1-3]-(volts|line-volts|amps|watts)|dc[1-9]\d?-(volts|amps|watts))$/;

export const isRowRole = (text: string): text is RowRole =>
  PLAIN_ROLES.some((role) => role === text) || NUMBERED_ROLE.test(text);

/** For each unit of the overview, the units that a row may have and their powers of ten. */
const EXPONENTS: Record<string, Record<string, number>> = {
  W: { W: 0, kW: 3, MW: 6 },
  Wh: { Wh: 0, kWh: 3, MWh: 6 },
  V: { V: 0, mV: -3, kV: 3 },
  A: { A: 0, mA: -3 },
  Hz: { Hz: 0 },
  '°C': { '°C': 0, C: 0, degC: 0, '℃': 0 },
  '%': { '%': 0 },
};

export const unitsOfRole = (role: Role): string[] => Object.keys(EXPONENTS[unitOfRole(role)] ?? {});

/** The power of ten that turns `unit` into the role's own; null where it measures something else. */
export function exponentOf(unit: string, role: Role): number | null {
  // Manuals write KW and kwh, but mW is not MW.
  const fold = (text: string): string => (/^m/i.test(text) ? text : text.toLowerCase());
  const exponents = Object.entries(EXPONENTS[unitOfRole(role)] ?? {});
  return exponents.find(([each]) => fold(each) === fold(unit))?.[1] ?? null;
}

/** `rows` with `added`, each of which replaces the row of its name. */
export function mergeRows(rows: readonly MapRow[], added: readonly MapRow[]): MapRow[] {
  return [...new Map([...rows, ...added].map((row) => [row.name, row])).values()];
}
