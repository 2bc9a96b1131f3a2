import Big from 'big.js';
import { ADDRESS_SPACE, MAX_READ_REGISTERS } from '@/modbus/requests';
import { holdsBits, type Table } from '@/modbus/tables';
import { fail, ok, type Result } from '@/utils/result';
import { parseAddress, parseDecimal, parseMarkers, type DecimalMark } from './cell-numbers';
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
const MAX_MULTIPLIER_EXPONENT = 18;

export const LIMIT_FIELDS = ['atLeast', 'atMost', 'zeroWithin'] as const;

/** The type names a row's bit, and the order says whether its bytes are swapped. */
export type RowField = Exclude<keyof MapRow, 'bit' | 'swapsBytes'>;
/** A row as text, from a form or a file. */
export type RowText = Record<RowField, string>;

export type RowProblem = { field: RowField; found: string } & (
  | { kind: 'missing' | 'too-long' | 'name-taken' | 'unknown' | 'ambiguous' | 'past-last-address' }
  | { kind: 'not-for-text' | 'not-for-bits' | 'unclear-factor' }
  | { kind: 'unit-misfit'; units: string[] }
);

export const spellings = <Value extends string>(table: Record<Value, string>): Map<string, Value> =>
  new Map(
    (Object.entries(table) as [Value, string][]).flatMap(([value, words]) =>
      words.split(/\s+/).map((word) => [word, value] as const)
    )
  );

/** Lower case, without spaces, hyphens and underscores. */
export const folded = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');

export const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

const TABLE_NAMES = spellings<Table>({
  holding: 'holding holdingregister holdingregisters 4x',
  input: 'input inputregister inputregisters 3x',
  coil: 'coil coils 0x',
  discrete: 'discrete discreteinput discreteinputs 1x',
});
const ORDERS = {
  'high-first': { order: 'high-first', swapsBytes: false },
  'low-first': { order: 'low-first', swapsBytes: false },
  BADC: { order: 'high-first', swapsBytes: true },
  DCBA: { order: 'low-first', swapsBytes: true },
} as const;
export type OrderName = keyof typeof ORDERS;
const ORDER_NAMES = spellings<OrderName>({
  'high-first': 'highfirst highwordfirst abcd ab bigendian',
  'low-first': 'lowfirst lowwordfirst cdab',
  BADC: 'badc ba',
  DCBA: 'dcba',
});
const TYPE_NAMES = spellings({
  uint16: 'uint16 u16 unsigned16 ushort word',
  int16: 'int16 s16 i16 sint16 signed16 short',
  uint32: 'uint32 u32 unsigned32 udint dword',
  int32: 'int32 s32 i32 sint32 signed32 dint',
  uint64: 'uint64 u64 unsigned64',
  int64: 'int64 s64 i64 sint64 signed64',
  float32: 'float32 f32 float real',
  float64: 'float64 f64 double',
});
const BIT_NAMES = ['', 'bit', 'bool', 'boolean', 'uint16', 'u16'];

export const parseTable = (text: string): Table | undefined =>
  TABLE_NAMES.get(folded(text).replace(/^modbus/, ''));

export const parseOrder = (text: string): OrderName | undefined => ORDER_NAMES.get(folded(text));

export function parseType(text: string): { type: RowType; bit?: number } | undefined {
  const name = folded(text);
  const bit = /^bit:(\d|1[0-5])$/.exec(name)?.[1];
  if (bit) return { type: 'uint16', bit: Number(bit) };
  const size = Number(/^str(?:ing)?:(\d{1,3})$/.exec(name)?.[1]);
  if (size >= 1 && size <= MAX_READ_REGISTERS) return { type: `string:${size}` };
  const type = TYPE_NAMES.get(name);
  return type && { type };
}

/** A fraction or a power of ten. Any other number, as in "230V", may be a rating. */
const FACTOR_THEN_UNIT = /^(0?[.,]\d+|1e-?\d+|1[.,]00|10*) ?((?!x)[\p{L}°%℃€$].*)?$/iu;
/** Numbers that are no factor: "0-100%", "1/min", "m3", "l/100km" and "min-1". */
const PART_OF_UNIT = /^0(?![.,]\d).*|^1(?=$|\/\p{L})|[a-w][23²³](?!\d)|\/100 ?km|min(\^?-1|⁻¹)/giu;

/** "V/10" and "°C x 2" multiply at one maker, and divide at another. */
const holdsFactor = (unit: string): boolean => /\p{N}/u.test(unit.replace(PART_OF_UNIT, ''));

/** Manuals give "0.1V" as a unit. Beside the same multiplier, it says one thing twice. */
function scaleOf(
  multiplier: Big,
  unit: string,
  mark: DecimalMark | null
): { multiplier: Big; unit: string } | null {
  if (!holdsFactor(unit)) return { multiplier, unit };
  const [, number = '', rest = ''] = FACTOR_THEN_UNIT.exec(unit) ?? [];
  const factor = parseDecimal(number, mark);
  if (typeof factor === 'string' || !canMultiply(factor) || holdsFactor(rest)) return null;
  if (factor.eq(1)) return { multiplier, unit: rest };
  return multiplier.eq(1) || multiplier.eq(factor) ? { multiplier: factor, unit: rest } : null;
}

const canMultiply = (number: Big): boolean =>
  !number.eq(0) && Math.abs(number.e) <= MAX_MULTIPLIER_EXPONENT;

export interface RowContext {
  isTaken?(name: string): boolean;
  /** Null where the writer's custom is not known. */
  decimalMark: DecimalMark | null;
  /** The unit changes no value, whatever it says, as in Home Assistant. */
  isUnitLabel?: boolean;
}

/** The rules for a named value, the same in the form and in a file. Gives the first problem. */
export function parseRow(
  given: Partial<RowText>,
  { isTaken, decimalMark, isUnitLabel }: RowContext
): Result<MapRow, RowProblem> {
  const text = (field: RowField): string => (given[field] ? oneLine(given[field]) : '');
  const refuse = (
    field: RowField,
    kind: Exclude<RowProblem['kind'], 'unit-misfit'>
  ): Result<never, RowProblem> => {
    const found = text(field).slice(0, MAX_NAME_LENGTH);
    return fail({ field, found, kind: found === '' ? 'missing' : kind });
  };

  const name = text('name').normalize();
  if (name === '' || name.length > MAX_NAME_LENGTH) return refuse('name', 'too-long');
  if (isTaken?.(name)) return refuse('name', 'name-taken');

  const table = parseTable(text('table'));
  if (!table) return refuse('table', 'unknown');
  const isBit = holdsBits(table);
  if (isBit && !BIT_NAMES.includes(folded(text('type')))) return refuse('type', 'not-for-bits');
  const typed = parseType(isBit ? 'uint16' : text('type'));
  if (!typed) return refuse('type', 'unknown');
  const { type } = typed;

  const address = parseAddress(text('address'), decimalMark);
  if (typeof address === 'string') return refuse('address', address);
  if (address + sizeOfType(type) > ADDRESS_SPACE) return refuse('address', 'past-last-address');

  const orderName = parseOrder(text('order') || 'high-first');
  if (!orderName) return refuse('order', 'unknown');
  const { order, swapsBytes } = ORDERS[orderName];

  const stated = parseDecimal(text('multiplier') || '1', decimalMark);
  if (typeof stated === 'string') return refuse('multiplier', stated);
  if (!canMultiply(stated)) return refuse('multiplier', 'unknown');
  if (text('unit').length > MAX_UNIT_LENGTH) return refuse('unit', 'too-long');
  const scale = isUnitLabel
    ? { multiplier: stated, unit: text('unit') }
    : scaleOf(stated, text('unit'), decimalMark);
  if (!scale) return refuse('unit', 'unclear-factor');
  const { multiplier, unit } = scale;
  if (!isNumberType(type) && !multiplier.eq(1)) {
    return refuse(stated.eq(1) ? 'unit' : 'multiplier', 'not-for-text');
  }

  const role = text('role').toLowerCase().replace(/[ _]/g, '-') || null;
  if (role !== null && !isRowRole(role)) return refuse('role', 'unknown');
  if (role !== null && !isNumberType(type)) return refuse('role', 'not-for-text');
  if (role !== null && role !== 'state' && role !== 'alarm' && exponentOf(unit, role) === null) {
    return fail({ field: 'unit', found: unit, kind: 'unit-misfit', units: unitsOfRole(role) });
  }

  const hasOrder = isNumberType(type) && sizeOfType(type) > 1;
  const row: MapRow = {
    name,
    table,
    address,
    ...typed,
    order: hasOrder ? order : 'high-first',
    ...(swapsBytes && !isBit && { swapsBytes }),
    multiplier: multiplier.toFixed(),
    unit,
    role,
    notes: text('notes'),
  };
  for (const field of ['offset', ...LIMIT_FIELDS] as const) {
    if (text(field) === '') continue;
    const number = parseDecimal(text(field), decimalMark);
    if (typeof number === 'string') return refuse(field, number);
    if (field === 'offset' && number.eq(0)) continue;
    if (!isNumberType(type)) return refuse(field, 'not-for-text');
    row[field] = number.toFixed();
  }
  // Beside a unit of 0.1°C, an offset may count degrees or tenths.
  if (row.offset && !multiplier.eq(stated)) return refuse('unit', 'unclear-factor');
  if (text('markers') === '') return ok(row);
  if (!isNumberType(type)) return refuse('markers', 'not-for-text');
  const markers = parseMarkers(text('markers'), type);
  if (!markers) return refuse('markers', 'unknown');
  return ok(markers.length > 0 ? { ...row, markers } : row);
}

function orderNameOf({ type, order, swapsBytes }: MapRow): OrderName | '' {
  if (swapsBytes) return order === 'low-first' ? 'DCBA' : 'BADC';
  return isNumberType(type) && sizeOfType(type) > 1 ? order : '';
}

export function textOfRow(row: MapRow): RowText {
  const { name, table, unit, notes, offset = '', atLeast = '', atMost = '', zeroWithin = '' } = row;
  const type = row.bit === undefined ? row.type : `bit:${row.bit}`;
  return {
    name,
    table,
    address: String(row.address),
    type: holdsBits(table) ? 'bit' : type,
    order: orderNameOf(row),
    multiplier: isNumberType(row.type) ? row.multiplier : '',
    offset,
    markers: row.markers?.join(', ') ?? '',
    atLeast,
    atMost,
    zeroWithin,
    unit,
    role: row.role ?? '',
    notes,
  };
}
