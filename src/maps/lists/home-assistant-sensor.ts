import { holdsBits, type Table } from '@/modbus/tables';
import { POINT_TYPES } from '@/points/point-types';
import { fail, ok, type Result } from '@/utils/result';
import { isNumberType, MAX_MAP_ROWS, sizeOfType, type NumberType, type RowType } from '../map-row';
import { MAX_NAME_LENGTH, parseRow, type OrderName, type RowText } from '../row-input';
import type { Entry, SkipReason } from './list';
import { Elsewhere, type Mapping } from './yaml';

export const INPUT_TYPES: Record<Table, string> = {
  holding: 'holding',
  input: 'input',
  coil: 'coil',
  discrete: 'discrete_input',
};
export const SWAPS: Record<OrderName, string> = {
  'high-first': 'none',
  'low-first': 'word',
  BADC: 'byte',
  DCBA: 'word_byte',
};
export const NUMBER_KEYS = {
  multiplier: 'scale',
  offset: 'offset',
  atLeast: 'min_value',
  atMost: 'max_value',
  zeroWithin: 'zero_suppress',
} as const;

const BINARY_KEYS = [
  ...['name', 'address', 'input_type', 'slave', 'device_address', 'virtual_count', 'slave_count'],
  // These change no value.
  ...['unique_id', 'scan_interval', 'device_class', 'lazy_error_count', 'icon'],
];
const SENSOR_KEYS = [
  ...BINARY_KEYS,
  ...Object.values(NUMBER_KEYS),
  ...['data_type', 'count', 'structure', 'swap', 'nan_value', 'unit_of_measurement'],
  // `precision` only rounds, and the app keeps every digit that the device gives.
  ...['state_class', 'precision'],
];
/** The classes that a binary sensor can have and a sensor cannot. */
const BINARY_CLASS =
  /^(battery_charging|cold|connectivity|(garage_)?door|heat|light|lock|motion|moving|occupancy|opening|plug|presence|problem|running|safety|smoke|sound|tamper|update|vibration|window)$/;

/** Python's struct codes. */
const STRUCT_TYPES: Record<string, NumberType> = {
  h: 'int16',
  H: 'uint16',
  i: 'int32',
  I: 'uint32',
  l: 'int32',
  L: 'uint32',
  q: 'int64',
  Q: 'uint64',
  f: 'float32',
  d: 'float64',
};

const keyOf = <Key extends string>(names: Record<Key, string>, name: string): Key | undefined =>
  (Object.keys(names) as Key[]).find((key) => names[key] === name);

/** Empty for a list, a mapping or nothing. It is cut where no field could take it. */
export function textOf(node: unknown): string {
  const value = node instanceof Elsewhere ? node.name : node;
  const isScalar = typeof value === 'string' || typeof value === 'number';
  return isScalar
    ? String(value)
        .slice(0, 2 * MAX_NAME_LENGTH)
        .trim()
    : '';
}

/** For an entry of a bare list, which no key above it names. */
export function isBinarySensor(node: Mapping): boolean {
  const table = keyOf(INPUT_TYPES, textOf(node.get('input_type')));
  return (table && holdsBits(table)) || BINARY_CLASS.test(textOf(node.get('device_class')));
}

const unsupported = (node: Mapping, key: string): Result<never, SkipReason> =>
  fail({ kind: 'unsupported', found: `${key}: ${textOf(node.get(key))}`.trim() });

function checkKeys(node: Mapping, known: string[]): Result<null, SkipReason> {
  for (const [name, value] of node) {
    const key = textOf(name);
    const isNeeded = !/^(slave|device_address|unique_id|scan_interval|precision|.*_class)$/.test(
      key
    );
    if (value instanceof Elsewhere && isNeeded) {
      return fail({ kind: 'elsewhere', found: textOf(value) });
    }
    if (!known.includes(key)) return fail({ kind: 'unknown-key', found: key });
    const isEmpty = textOf(value) === '' && key !== 'unit_of_measurement';
    if (isEmpty && isNeeded) return unsupported(node, key);
  }
  return ok(null);
}

function formatOf(node: Mapping): Result<{ type: RowType; order: OrderName }, SkipReason> {
  const count = node.has('count') ? Number(textOf(node.get('count'))) : undefined;
  let name = textOf(node.get('data_type')) || 'int16';
  let order = keyOf(SWAPS, textOf(node.get('swap')) || 'none');

  if (name === 'custom') {
    const structure = textOf(node.get('structure'));
    const [, endian, code = ''] = /^([<>!])1?(\w)$/.exec(structure) ?? [];
    const isText = count && structure.replace(/^[<>!]/, '') === `${2 * count}s`;
    name = isText ? 'string' : (STRUCT_TYPES[code] ?? '');
    if (name === '') return unsupported(node, 'structure');
    if (order !== 'high-first') return unsupported(node, 'swap');
    if (endian === '<') order = name.endsWith('16') ? 'BADC' : 'DCBA';
  } else if (node.has('structure')) {
    return unsupported(node, 'structure');
  } else if (/^(u?int|float)$/.test(name)) {
    // Older files give the width by `count`.
    name += 16 * (count ?? 1);
  }

  if (name !== 'string' && !isNumberType(name)) return unsupported(node, 'data_type');
  const type: RowType = isNumberType(name) ? name : `string:${count ?? 0}`;
  const size = sizeOfType(type);
  if (!size || (count ?? size) !== size) return unsupported(node, 'count');
  const hasWords = isNumberType(type) && size > 1;
  if (!order || (!hasWords && SWAPS[order].includes('word'))) return unsupported(node, 'swap');
  return ok({ type, order });
}

/** Home Assistant compares the decoded number with `nan_value` and with its negative. */
export function markersOfNanValue(text: string, typeName: NumberType): string[] | null {
  const [, decimal, hex] = /^[-+]?(?:(\d+)|(?:0x)?([\da-f]+))$/i.exec(text) ?? [];
  if (!decimal && !hex) return null;
  const magnitude = BigInt(decimal ?? `0x${hex}`);
  const type = POINT_TYPES[typeName];
  const canBe = (raw: bigint): boolean => {
    if (type.family !== 'float') return raw >= type.min && raw <= type.max;
    const nearest = typeName === 'float32' ? Math.fround(Number(raw)) : Number(raw);
    return Number.isFinite(nearest) && BigInt(nearest) === raw;
  };
  return [...new Set([magnitude, -magnitude])].filter(canBe).map(String);
}

type SensorText = Partial<RowText> & { address: string; type: RowType | 'bit' | 'bit:0' };

function sensorTextOf(node: Mapping, isBinary: boolean): Result<SensorText, SkipReason> {
  const keys = checkKeys(node, isBinary ? BINARY_KEYS : SENSOR_KEYS);
  if (!keys.ok) return keys;
  const text = (key: string): string => textOf(node.get(key));
  const address = text('address');
  if (!/^(\d+|0x[\da-f]+)$/i.test(address)) {
    return fail({ kind: address ? 'unknown' : 'missing', field: 'address', found: address });
  }
  const table = keyOf(INPUT_TYPES, text('input_type') || (isBinary ? 'coil' : 'holding'));
  if (!table || (holdsBits(table) && !isBinary)) return unsupported(node, 'input_type');
  if (isBinary) return ok({ table, address, type: holdsBits(table) ? 'bit' : 'bit:0' });

  const format = formatOf(node);
  if (!format.ok) return format;
  const { type } = format.value;
  const common = { table, address, unit: text('unit_of_measurement'), ...format.value };
  if (!isNumberType(type)) return ok(common);
  const markers = node.has('nan_value') ? markersOfNanValue(text('nan_value'), type) : [];
  if (!markers) return unsupported(node, 'nan_value');
  const numbers = Object.entries(NUMBER_KEYS).map(([field, key]) => [field, text(key)] as const);
  return ok({ ...Object.fromEntries(numbers), ...common, markers: markers.join(', ') });
}

/** A sensor's value, and those that `virtual_count` adds after it. */
export function entriesOfSensor(node: Mapping, isBinary: boolean): Entry[] {
  const name = textOf(node.get('name'));
  const countKey = node.has('slave_count') ? 'slave_count' : 'virtual_count';
  const more = Number(textOf(node.get(countKey)));
  const canRepeat = !/^(string|custom)$/.test(textOf(node.get('data_type')));
  const isCounted = Number.isInteger(more) && more >= 0 && more <= (canRepeat ? MAX_MAP_ROWS : 0);
  const text = isCounted ? sensorTextOf(node, isBinary) : unsupported(node, countKey);
  if (!text.ok) return [{ name, rowFor: () => text }];

  const { type, address } = text.value;
  const step = isNumberType(type) ? sizeOfType(type) : 1;
  return Array.from({ length: more + 1 }, (_, index) => {
    const own = {
      name: index === 0 ? name : `${name} ${index}`,
      address: String(Number(address) + index * step),
    };
    return {
      name: own.name,
      unitId: textOf(node.get('slave') ?? node.get('device_address')) || '1',
      rowFor: () => parseRow({ ...text.value, ...own }, { decimalMark: '.', isUnitLabel: true }),
    };
  });
}
