import Big from 'big.js';
import { MAX_WRITE_REGISTERS } from '@/modbus/requests';
import { fail, ok, type Result } from '@/utils/result';
import { readingOf, type PointReading } from './decode';
import { MAX_SCALE_FACTOR } from './point';
import {
  isText,
  POINT_TYPES,
  type FloatType,
  type IntegerType,
  type TextType,
} from './point-types';
import { RAW_WORD, type Slot } from './slot';
import { unitOf } from './units';
import { isMarker, reorder, stepOf } from './values';

export type ValueProblem =
  | { kind: 'empty' | 'not-a-number' | 'not-hex' | 'not-a-symbol' | 'not-an-address' }
  | { kind: 'read-only' | 'unreadable' | 'unsteady' | 'no-scale-factor' }
  | { kind: 'too-wide' | 'too-large' }
  | { kind: 'too-long'; maxBytes: number }
  | { kind: 'ambiguous'; asDecimal: string; asThousands: string }
  | { kind: 'out-of-range'; min: string; max: string }
  | { kind: 'inexact' | 'marker'; nearest: string[] };

type Encoded = Result<number[], ValueProblem>;

/** The reading that a write is meant to bring about. */
export interface WantedReading extends PointReading {
  words: number[];
}

const MAX_NUMBER_CHARACTERS = 80;
const NUMBER = /^(?:\+|([-−–]))?\s*((?:\d+|\d{1,3}(?:\s\d{3})+)(?:[.,]\d*)?|[.,]\d+)$/;

export function parseNumber(text: string): Big | null {
  if (text.length > MAX_NUMBER_CHARACTERS) return null;
  if (/^0x[\da-f]+$/i.test(text)) return new Big(String(BigInt(text)));
  const [, minus, digits] = NUMBER.exec(text) ?? [];
  if (!digits) return null;
  return new Big((minus ? '-' : '') + digits.replace(/\s/g, '').replace(',', '.'));
}

/** A word that is shown in hex is typed in hex, with or without its 0x. */
function encodeHex(text: string): Encoded {
  const [, digits] = /^(?:0x)?([\da-f]+)$/i.exec(text) ?? [];
  if (!digits) return fail({ kind: 'not-hex' });
  const word = parseInt(digits, 16);
  return word > 0xffff ? fail({ kind: 'out-of-range', min: '0x0000', max: '0xFFFF' }) : ok([word]);
}

function encodeInteger(type: IntegerType, value: Big, step: Big, slot: Slot): Encoded {
  const limit = BigInt(MAX_SCALE_FACTOR);
  const [lowest, highest] = slot.point.type === 'sunssf' ? [-limit, limit] : [type.min, type.max];
  const holds = (raw: bigint): boolean =>
    raw >= lowest && raw <= highest && !isMarker(slot, type.encode(raw));
  const show = (raws: bigint[]): string[] =>
    raws
      .map((raw) => step.times(String(raw)))
      .sort((a, b) => a.cmp(b))
      .map((each) => each.toFixed());

  const remainder = value.mod(step);
  const raw = BigInt(value.minus(remainder).div(step).toFixed());
  const around = remainder.eq(0) ? [raw] : [raw, raw + BigInt(value.s * step.s)];
  if (around.some((each) => each < lowest || each > highest)) {
    const ends = [holds(lowest) ? lowest : lowest + 1n, holds(highest) ? highest : highest - 1n];
    const [min = '', max = ''] = show(ends);
    return fail({ kind: 'out-of-range', min, max });
  }
  if (around.length > 1) return fail({ kind: 'inexact', nearest: show(around.filter(holds)) });
  if (!holds(raw)) {
    return fail({ kind: 'marker', nearest: show([raw - 1n, raw + 1n].filter(holds)) });
  }
  const { symbols } = slot.point;
  if (type.family === 'enum' && symbols && symbols[String(raw)] === undefined) {
    return fail({ kind: 'not-a-symbol' });
  }
  return ok(type.encode(raw));
}

/** A float holds a decimal when it reads back as that same decimal. */
function encodeFloat(type: FloatType, value: Big, step: Big): Encoded {
  // Big divides to 20 places only, which would turn a tiny float into zero.
  const words = type.encode(value.times(new Big(1).div(step)).toNumber());
  const stored = type.decode(words);
  if (stored.endsWith('Infinity')) return fail({ kind: 'too-large' });
  const nearest = step.times(stored);
  return nearest.eq(value) ? ok(words) : fail({ kind: 'inexact', nearest: [nearest.toFixed()] });
}

function encodeText(type: TextType, text: string, slot: Slot): Encoded {
  const { size } = slot.point;
  const words = type.encode(text, size);
  if (words) return isMarker(slot, words) ? fail({ kind: 'marker', nearest: [] }) : ok(words);
  return fail(
    type.family === 'address'
      ? { kind: 'not-an-address' }
      : { kind: 'too-long', maxBytes: size * 2 }
  );
}

/** "5,000" and "5.000" are five to some and five thousand to others. */
function mayMeanThousands(text: string, type: IntegerType | FloatType, step: Big): boolean {
  const [, mark] = /^[-−–+]?\s*[1-9]\d{0,2}([.,])\d{3}$/.exec(text) ?? [];
  // Where the app itself shows three decimals, they are taken as such.
  const isAsShown = !step.round(2).eq(step) || (type.family === 'float' && mark === '.');
  return mark !== undefined && !isAsShown;
}

/** People type "70%" for a point in "% WMax". Another unit stays, and makes it no number. */
function withoutUnit(text: string, { point }: Slot): string {
  const unit = unitOf(point);
  // Case is free, except that mW is not MW.
  const fold = (each: string): string => (/^m/i.test(unit) ? each : each.toLowerCase());
  const typed = [unit, ...unit.split(' ', 1)].find((each) => fold(text).endsWith(fold(each)));
  return typed && !/^0x/i.test(text) ? text.slice(0, -typed.length).trimEnd() : text;
}

function encodeWords(typed: string, slot: Slot, step: Big): Encoded {
  const type = POINT_TYPES[slot.point.type];
  if (typed === '') return fail({ kind: 'empty' });
  if (slot.point === RAW_WORD) return encodeHex(typed);
  if (isText(type)) return encodeText(type, typed, slot);

  const text = withoutUnit(typed, slot);
  const value = parseNumber(text);
  if (!value) return fail({ kind: 'not-a-number' });
  const encoded =
    type.family === 'float'
      ? encodeFloat(type, value, step)
      : encodeInteger(type, value, step, slot);
  if (encoded.ok && mayMeanThousands(text, type, step)) {
    const asThousands = value.times(1000).toFixed();
    return fail({ kind: 'ambiguous', asDecimal: value.toFixed(), asThousands });
  }
  return encoded;
}

/** Why no value at all can be written to a point, if that is so. */
export function writeObstacle({ slot, sf, value }: PointReading): ValueProblem | null {
  if (!slot.isWritable) return { kind: 'read-only' };
  if (slot.point.size > MAX_WRITE_REGISTERS) return { kind: 'too-wide' };
  if (sf !== null) return null;
  const wasRead = value.kind === 'present' || value.kind === 'not-implemented';
  return { kind: wasRead ? 'no-scale-factor' : value.kind };
}

/** Turns a value typed in its displayed units into the device's words, and never rounds. */
export function encodeReading(
  typed: string,
  reading: PointReading
): Result<WantedReading, ValueProblem> {
  const { slot, sf } = reading;
  const obstacle = writeObstacle(reading);
  if (obstacle) return fail(obstacle);
  const encoded = encodeWords(typed.trim(), slot, stepOf(slot, sf ?? 0));
  if (!encoded.ok) return encoded;
  const words = reorder(slot, encoded.value);
  return ok({ ...readingOf(slot, words, sf), words });
}
