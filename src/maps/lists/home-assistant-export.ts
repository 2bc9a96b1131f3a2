import { dump } from 'js-yaml';
import { holdsBits } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import { POINT_TYPES } from '@/points/point-types';
import { overlaps, type Span } from '@/points/slot';
import { decimalsOf } from '@/utils/quantity';
import { fail, ok, type Result } from '@/utils/result';
import { parseMarkers } from '../cell-numbers';
import type { FamilyRow, RegisterMap } from '../family';
import { isNumberType, sizeOfType, type NumberType } from '../map-row';
import { slotOf } from '../map-source';
import { parseOrder, textOfRow } from '../row-input';
import { INPUT_TYPES, markersOfNanValue, NUMBER_KEYS, SWAPS } from './home-assistant-sensor';

const USUAL_TIMEOUT_S = 3;
const FLOAT_DECIMALS = 3;

/** Why Home Assistant would show another value than the app does. */
export type Misfit = 'moving-scale' | 'markers' | 'bit' | 'no-value';

export interface ExportedDevice {
  name: string;
  connection: Target;
  /** The rest that it needs after each request. */
  restMs?: number;
  /** Holding registers whose SunSpec scale factor can move. */
  movingSpans?: readonly Span[];
  /** The rows that have no value now. A missing battery's charge would pass for 0%. */
  valueless?: readonly string[];
}

export interface HomeAssistantFile {
  /** Null where every row is left out. */
  text: string | null;
  leftOut: { name: string; misfit: Misfit }[];
}

type Keys = Record<string, string | number | undefined>;

/** Home Assistant reads a number in quotation marks too, which keeps every digit of a long one. */
const scalar = (decimal: string): number | string =>
  String(Number(decimal)) === decimal ? Number(decimal) : decimal;

/** There is one `nan_value`, and it hides its negative too: -1 would hide a true 1. */
function nanValueOf(markers: string[], typeName: NumberType): string | null {
  const [first = ''] = markers;
  if (first.includes('.')) return null;
  const type = POINT_TYPES[typeName];
  const nanValue = String(BigInt(typeName === 'float32' ? Math.fround(Number(first)) : first));
  const hidden = parseMarkers(markersOfNanValue(nanValue, typeName)?.join(', ') ?? '', typeName);
  const highest = type.family === 'float' ? Number.MAX_SAFE_INTEGER : Number(type.max);
  const isRight =
    markers.every((marker) => hidden?.includes(marker)) &&
    hidden?.every((raw) => markers.includes(raw) || Math.abs(Number(raw)) >= highest);
  return isRight ? nanValue : null;
}

function sensorKeysOf(row: FamilyRow, markers: string[]): Result<Keys, Misfit> {
  const text = textOfRow({ ...row, role: null });
  const order = parseOrder(text.order) ?? 'high-first';
  const swap = order === 'high-first' ? undefined : SWAPS[order];
  // Home Assistant takes a sensor with a unit for a number.
  if (!isNumberType(row.type))
    return ok({ data_type: 'string', count: sizeOfType(row.type), swap });

  const nanValue = markers.length > 0 ? nanValueOf(markers, row.type) : undefined;
  if (nanValue === null) return fail('markers');
  const keys: Keys = { data_type: row.type, swap };
  for (const field of Object.keys(NUMBER_KEYS) as (keyof typeof NUMBER_KEYS)[]) {
    const isUsual = text[field] === (field === 'multiplier' ? '1' : '');
    if (!isUsual) keys[NUMBER_KEYS[field]] = scalar(text[field]);
  }
  // Without a precision it rounds a scaled integer to a whole number.
  const decimals = Math.max(decimalsOf(text.multiplier), decimalsOf(text.offset));
  return ok({
    ...keys,
    precision: decimals + (row.type.startsWith('float') ? FLOAT_DECIMALS : 0) || undefined,
    nan_value: nanValue && scalar(nanValue),
    unit_of_measurement: row.unit || undefined,
  });
}

const isBinary = ({ table, bit }: FamilyRow): boolean => holdsBits(table) || bit !== undefined;

function keysOf(row: FamilyRow, map: RegisterMap, device: ExportedDevice): Result<Keys, Misfit> {
  const slot = slotOf(row, map.markers);
  const isMoving =
    row.table === 'holding' && device.movingSpans?.some((span) => overlaps(span, slot));
  if (isMoving || row.finer) return fail('moving-scale');
  if (device.valueless?.includes(row.name)) return fail('no-value');
  const markers = [...slot.markers].filter((marker) => /\d/.test(marker));
  if (!isBinary(row)) return sensorKeysOf(row, markers);
  const { bit, multiplier, offset, atLeast, atMost, zeroWithin } = row;
  const isPlain = multiplier === '1' && ![bit, offset, atLeast, atMost, zeroWithin].some(Boolean);
  return isPlain && !row.swapsBytes && markers.length === 0 ? ok({}) : fail('bit');
}

/** A map as Home Assistant's Modbus configuration, without the rows that it would get wrong. */
export function writeHomeAssistant(map: RegisterMap, device: ExportedDevice): HomeAssistantFile {
  const { host, port, unitId, framing, timeoutMs, pauseMs } = device.connection;
  const platforms: Record<string, Keys[]> = {};
  const leftOut: HomeAssistantFile['leftOut'] = [];
  for (const row of map.rows) {
    const keys = keysOf(row, map, device);
    if (!keys.ok) {
      leftOut.push({ name: row.name, misfit: keys.problem });
      continue;
    }
    (platforms[isBinary(row) ? 'binary_sensors' : 'sensors'] ??= []).push({
      name: row.name,
      unique_id: `${host}_${port}_${unitId}_${row.name}`,
      device_address: unitId,
      address: row.address,
      input_type: INPUT_TYPES[row.table],
      ...keys.value,
    });
  }
  const hub = {
    name: device.name,
    type: framing === 'rtu' ? 'rtuovertcp' : 'tcp',
    host,
    port,
    timeout: Math.max(USUAL_TIMEOUT_S, Math.ceil(timeoutMs / 1000)),
    delay: Math.ceil(pauseMs / 1000) || undefined,
    message_wait_milliseconds: device.restMs,
    ...platforms,
  };
  const isEmpty = leftOut.length === map.rows.length;
  return { text: isEmpty ? null : dump({ modbus: [hub] }, { lineWidth: -1 }), leftOut };
}
