import { combine, parseQuantity, type FormProblems } from '@/discovery/input';
import { t } from '@/i18n';
import { holdsBits, type RegisterRange, type Table } from '@/modbus/tables';
import { ADDRESS_SPACE } from '@/modbus/requests';
import type { PointReading } from '@/points/decode';
import { plainPoint, type PointDefinition } from '@/points/point';
import { RAW_WORD, slotAt } from '@/points/slot';
import { POINT_TYPES } from '@/points/point-types';
import { fail, ok, type Result } from '@/utils/result';
import { withDevice } from './access.service';
import type { Reader } from './poll.service';

export const FORMATS = ['uint16', 'int16', 'uint32', 'int32', 'float32', 'string', 'hex'] as const;
export type Format = (typeof FORMATS)[number];

export interface RegisterBlock extends RegisterRange {
  /** Registers, or bits as 0 and 1. */
  words: number[];
}

const BIT: PointDefinition = { ...plainPoint('', 'enum16', 1), symbols: t.registers.bits };

export function parseRange(
  table: Table,
  addressText: string,
  countText: string
): Result<RegisterRange, FormProblems<keyof RegisterRange>> {
  const range = combine<RegisterRange>({
    table: ok(table),
    address: parseQuantity('address', addressText),
    count: parseQuantity(holdsBits(table) ? 'bitCount' : 'registerCount', countText),
  });
  if (!range.ok) return range;
  const maxCount = ADDRESS_SPACE - range.value.address;
  return range.value.count > maxCount
    ? fail({ count: { kind: 'past-last-address', maxCount } })
    : range;
}

export function rangeReader(deviceId: string, range: RegisterRange): Reader<RegisterBlock> {
  return (signal) =>
    withDevice(deviceId, { signal }, async ({ client, device }) => ({
      ...range,
      words: await client.read(device.connection.unitId, range),
    }));
}

/** Outside a SunSpec model no value means "not implemented", so none is hidden. */
export function plainReading(
  table: Table,
  point: PointDefinition,
  start: number,
  words: readonly number[]
): PointReading {
  const exact = POINT_TYPES[point.type].decode(words);
  return {
    slot: slotAt(table, start, point),
    words,
    sf: 0,
    value: { kind: 'present', exact, shown: exact },
  };
}

function pointFor({ table, count }: RegisterRange, format: Format): PointDefinition {
  if (holdsBits(table)) return BIT;
  return format === 'hex' ? RAW_WORD : plainPoint('', format, POINT_TYPES[format].size ?? count);
}

/** One row for each value. A last word that does not fill a value stays raw. */
export function rowsOf(block: RegisterBlock, format: Format): PointReading[] {
  const point = pointFor(block, format);
  const rows: PointReading[] = [];
  for (let offset = 0; offset < block.words.length; offset += point.size) {
    const words = block.words.slice(offset, offset + point.size);
    rows.push(
      plainReading(
        block.table,
        words.length < point.size ? RAW_WORD : point,
        block.address + offset,
        words
      )
    );
  }
  return rows;
}
