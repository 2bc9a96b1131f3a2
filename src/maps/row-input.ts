import Big from 'big.js';
import { MAX_READ_REGISTERS } from '@/modbus/requests';
import { holdsBits, type Table } from '@/modbus/tables';
import type { Adjustments, WordOrder } from '@/points/slot';
import { fail, ok, type Result } from '@/utils/result';
import {
  exponentOf,
  isNumberType,
  isRowRole,
  sizeOfType,
  unitsOfRole,
  type MapRow,
  type RowType,
} from './map-row';

export const MAX_NAME_LENGTH = 120;
export const MAX_UNIT_LENGTH = 24;
const LAST_ADDRESS = 0xffff;
const MAX_MULTIPLIER_LENGTH = 48;
const MAX_MULTIPLIER_EXPONENT = 18;

export type RowField = Exclude<keyof MapRow, keyof Adjustments | 'markers'>;
/** A row as text, from a form or a file. */
export type RowText = Record<RowField, string>;
export type DecimalMark = '.' | ',';

export type RowProblem = { field: RowField; found: string } & (
  | { kind: 'missing' | 'too-long' | 'name-taken' | 'unknown' | 'ambiguous' | 'past-last-address' }
  | { kind: 'not-for-text' | 'not-for-bits' }
  | { kind: 'unit-misfit'; units: string[] }
);

const spellings = <Value extends string>(table: Record<Value, string>): Map<string, Value> =>
  new Map(
    (Object.entries(table) as [Value, string][]).flatMap(([value, words]) =>
      words.split(' ').map((word) => [word, value] as const)
    )
  );

/** Lower case, without spaces, hyphens and underscores. */
export const folded = (text: string): string => text.toLowerCase().replace(/[\s_-]/g, '');

const TABLE_NAMES = spellings<Table>({
  holding: 'holding holdingregister holdingregisters',
  input: 'input inputregister inputregisters',
  coil: 'coil coils',
  discrete: 'discrete discreteinput discreteinputs',
});
const ORDER_NAMES = spellings<WordOrder>({
  'high-first': 'highfirst highwordfirst abcd',
  'low-first': 'lowfirst lowwordfirst cdab',
});
const TYPE_NAMES = spellings({
  uint16: 'uint16 u16',
  int16: 'int16 s16 i16 sint16',
  uint32: 'uint32 u32',
  int32: 'int32 s32 i32 sint32',
  uint64: 'uint64 u64',
  int64: 'int64 s64 i64 sint64',
  float32: 'float32 f32 float',
  float64: 'float64 f64 double',
});
const BIT_NAMES = ['', 'bit', 'bool', 'boolean', 'uint16', 'u16'];

function parseType(text: string): RowType | undefined {
  const size = Number(/^str(?:ing)?:(\d{1,3})$/.exec(folded(text))?.[1]);
  return size >= 1 && size <= MAX_READ_REGISTERS ? `string:${size}` : TYPE_NAMES.get(folded(text));
}

/** "1,250" and "1.250" are one and a quarter to some, and over a thousand to others. */
const TWO_READINGS = /^[-−+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** The mark in a number that can only be a decimal one. */
export function decimalMarkOf(text: string): DecimalMark | null {
  if (TWO_READINGS.test(text)) return null;
  return (/^[-−+]?\d*([.,])\d+(e[-+]?\d+)?$/i.exec(text)?.[1] as DecimalMark | undefined) ?? null;
}

function parseAddress(text: string, mark: DecimalMark | null): number | 'ambiguous' | 'unknown' {
  const [, prefixed, suffixed] = /^(?:0x([\da-f]+)|([\da-f]+)h)$/i.exec(text) ?? [];
  const hex = prefixed ?? suffixed;
  if (hex) return parseInt(hex, 16);
  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator && text.endsWith('000')) {
    if (!mark) return 'ambiguous';
    if (separator === mark) return parseInt(text, 10);
  }
  // A spreadsheet may group the digits, and add decimals that are all 0.
  const digits = /^([1-9]\d{0,2}[\s'’.,]\d{3}|\d+)(?:[.,]0+)?$/.exec(text)?.[1];
  return digits ? Number(digits.replace(/\D/, '')) : 'unknown';
}

function parseMultiplier(text: string, mark: DecimalMark | null): Big | 'ambiguous' | 'unknown' {
  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator && separator !== mark) return 'ambiguous';
  const plain = text.replace(',', '.').replace('−', '-').replace(/^\+/, '');
  const isNumber =
    text.length <= MAX_MULTIPLIER_LENGTH && /^-?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,3})?$/i.test(plain);
  if (!isNumber) return 'unknown';
  const number = new Big(plain);
  const isUsable =
    !number.eq(0) &&
    Math.abs(number.e) <= MAX_MULTIPLIER_EXPONENT &&
    number.toFixed().length <= MAX_MULTIPLIER_LENGTH;
  return isUsable ? number : 'unknown';
}

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

export interface RowContext {
  isTaken(name: string): boolean;
  /** Null where the writer's custom is not known. */
  decimalMark: DecimalMark | null;
}

/** The rules for a named value, the same in the form and in a file. Gives the first problem. */
export function parseRow(
  given: RowText,
  { isTaken, decimalMark }: RowContext
): Result<MapRow, RowProblem> {
  const text = (field: RowField): string => oneLine(given[field]);
  const refuse = (
    field: RowField,
    kind: Exclude<RowProblem['kind'], 'unit-misfit'>
  ): Result<never, RowProblem> => {
    const found = text(field).slice(0, MAX_NAME_LENGTH);
    return fail({ field, found, kind: found === '' ? 'missing' : kind });
  };

  const name = text('name').normalize();
  if (name === '' || name.length > MAX_NAME_LENGTH) return refuse('name', 'too-long');
  if (isTaken(name)) return refuse('name', 'name-taken');

  const table = TABLE_NAMES.get(folded(text('table')));
  if (!table) return refuse('table', 'unknown');
  const isBit = holdsBits(table);
  if (isBit && !BIT_NAMES.includes(folded(text('type')))) return refuse('type', 'not-for-bits');
  const type = isBit ? 'uint16' : parseType(text('type'));
  if (!type) return refuse('type', 'unknown');

  const address = parseAddress(text('address'), decimalMark);
  if (typeof address === 'string') return refuse('address', address);
  if (address + sizeOfType(type) - 1 > LAST_ADDRESS) return refuse('address', 'past-last-address');

  const order = ORDER_NAMES.get(folded(text('order')) || 'highfirst');
  if (!order) return refuse('order', 'unknown');
  const multiplier = parseMultiplier(text('multiplier') || '1', decimalMark);
  if (typeof multiplier === 'string') return refuse('multiplier', multiplier);
  if (!isNumberType(type) && !multiplier.eq(1)) return refuse('multiplier', 'not-for-text');

  const unit = text('unit');
  if (unit.length > MAX_UNIT_LENGTH) return refuse('unit', 'too-long');
  const role = text('role').toLowerCase().replace(/[ _]/g, '-') || null;
  if (role !== null && !isRowRole(role)) return refuse('role', 'unknown');
  if (role !== null && !isNumberType(type)) return refuse('role', 'not-for-text');
  if (role !== null && role !== 'state' && role !== 'alarm' && exponentOf(unit, role) === null) {
    return fail({ field: 'unit', found: unit, kind: 'unit-misfit', units: unitsOfRole(role) });
  }

  const hasOrder = isNumberType(type) && sizeOfType(type) > 1;
  return ok({
    name,
    table,
    address,
    type,
    order: hasOrder ? order : 'high-first',
    multiplier: multiplier.toFixed(),
    unit,
    role,
    notes: text('notes'),
  });
}

export function textOfRow(row: MapRow): RowText {
  const isNumber = isNumberType(row.type);
  return {
    ...row,
    address: String(row.address),
    type: holdsBits(row.table) ? 'bit' : row.type,
    order: isNumber && sizeOfType(row.type) > 1 ? row.order : '',
    multiplier: isNumber ? row.multiplier : '',
    role: row.role ?? '',
  };
}
