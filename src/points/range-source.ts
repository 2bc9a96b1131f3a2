import { faultOf, isOwnException } from '@/modbus/errors';
import { holdsBits, type ReadWords, type RegisterRange } from '@/modbus/tables';
import { readingOf, type PointReading } from './decode';
import { plainPoint, type PointDefinition } from './point';
import { POINT_TYPES } from './point-types';
import { refusalOf } from './refusal';
import { RAW_WORD, slotAt, type Slot, type WordOrder } from './slot';
import type { PointSource } from './source';

export const NUMBER_FORMATS = [
  'uint16',
  'int16',
  'uint32',
  'int32',
  'float32',
  'uint64',
  'int64',
  'float64',
] as const;
export const FORMATS = [...NUMBER_FORMATS, 'string', 'hex'] as const;
export type Format = (typeof FORMATS)[number];

const BIT: PointDefinition = {
  ...plainPoint('', 'enum16', 1),
  symbols: { 0: '0 (off)', 1: '1 (on)' },
};

/** The registers of one number. A string or a hex word can start at any register. */
export function sizeOfFormat(format: Format): number {
  return (format === 'hex' ? null : POINT_TYPES[format].size) ?? 1;
}

function pointFor({ table, count }: RegisterRange, format: Format): PointDefinition {
  if (holdsBits(table)) return BIT;
  if (format === 'hex') return RAW_WORD;
  if (format === 'string') return plainPoint('', 'text', count);
  return plainPoint('', format, sizeOfFormat(format));
}

/** One slot for each value. Last words that do not fill a value stay raw. */
function slotsOf(range: RegisterRange, format: Format, wordOrder: WordOrder): Slot[] {
  const { table, address, count } = range;
  const isWritable = table === 'holding' || table === 'coil';
  const whole = pointFor(range, format);
  const slots: Slot[] = [];
  for (let start = address; start < address + count;) {
    const point = start + whole.size <= address + count ? whole : RAW_WORD;
    slots.push({ ...slotAt(table, start, point), wordOrder, isWritable });
    start += point.size;
  }
  return slots;
}

/** The first of `words` as one number. */
export function readingAs(
  words: readonly number[],
  format: Format,
  wordOrder: WordOrder
): PointReading {
  const count = sizeOfFormat(format);
  const slot = slotAt('holding', 0, pointFor({ table: 'holding', address: 0, count }, format));
  return readingOf({ ...slot, wordOrder }, words.slice(0, count));
}

/** Raw registers or bits. It sends the one request that was asked for, and a refusal is an error. */
export function rangeSource(
  range: RegisterRange,
  format: Format,
  wordOrder: WordOrder = 'high-first'
): PointSource {
  const { table, address, count } = range;
  const slots = slotsOf(range, format, wordOrder);
  const decode = (words: number[]): PointReading[] =>
    slots.map((slot) => readingOf(slot, words.slice(slot.start - address, slot.end - address)));
  return {
    key: `range ${table} ${address} ${count} ${format} ${wordOrder}`,
    open: () => ({ read: async (read) => decode(await read(address, count, table)) }),
  };
}

/** Null where the device refuses the words, or ignores them while it answers one of `witnesses`. */
async function wordsUnlessWithheld(
  read: ReadWords,
  own: RegisterRange,
  witnesses: readonly RegisterRange[]
): Promise<number[] | null> {
  let silence: unknown;
  for (const range of [own, ...witnesses]) {
    try {
      const words = await read(range.address, range.count, range.table);
      return range === own ? words : null;
    } catch (error) {
      if (isOwnException(error)) return null;
      if (!refusalOf(faultOf(error))) throw error;
      silence ??= error;
    }
  }
  throw silence;
}

/** A range's first value as a point that the device may not give, as it does not a write-only one. */
export function unreadPoint(
  range: RegisterRange,
  format: Format,
  wordOrder: WordOrder,
  witnesses: readonly RegisterRange[]
): { source: PointSource; reading: PointReading } | null {
  const [slot] = slotsOf(range, format, wordOrder);
  if (!slot?.isWritable) return null;
  const own = { ...range, count: slot.point.size };
  const others = witnesses.filter(
    ({ table, address }) => table !== own.table || address !== own.address
  );
  const source: PointSource = {
    key: `unread ${slot.table} ${slot.start} ${slot.point.size} ${format} ${wordOrder}`,
    open: () => ({
      read: async (read) => [readingOf(slot, await wordsUnlessWithheld(read, own, others))],
    }),
  };
  return { source, reading: readingOf(slot, null) };
}
