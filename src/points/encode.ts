import Big from 'big.js';
import { MAX_WRITE_REGISTERS } from '@/modbus/requests';
import { fail, ok, type Result } from '@/utils/result';
import { MAX_SCALE_FACTOR, type PointDefinition } from './point';
import { POINT_TYPES, type FloatType, type IntegerType, type TextType } from './point-types';
import { scale } from './values';

export type ValueProblem =
  | { kind: 'empty' | 'not-a-number' | 'not-a-symbol' | 'not-an-address' }
  | { kind: 'no-scale-factor' | 'too-wide' | 'too-large' }
  | { kind: 'too-long'; maxBytes: number }
  | { kind: 'ambiguous'; asDecimal: string; asThousands: string }
  | { kind: 'out-of-range'; min: string; max: string }
  | { kind: 'inexact' | 'marker'; nearest: string[] };

type Encoded = Result<number[], ValueProblem>;

/** How typed text becomes register words. */
export interface Encoding {
  point: PointDefinition;
  sf: number | null;
  /** Outside a SunSpec model, "not implemented" markers are ordinary values. */
  allowsMarker: boolean;
}

const MAX_NUMBER_CHARACTERS = 80;
const NUMBER = /^(?:\+|([-−–]))?\s*((?:\d+|\d{1,3}(?:\s\d{3})+)(?:[.,]\d*)?|[.,]\d+)$/;

function parseNumber(text: string): Big | null {
  if (text.length > MAX_NUMBER_CHARACTERS) return null;
  if (/^0x[\da-f]+$/i.test(text)) return new Big(String(BigInt(text)));
  const [, minus, digits] = NUMBER.exec(text) ?? [];
  if (!digits) return null;
  return new Big((minus ? '-' : '') + digits.replace(/\s/g, '').replace(',', '.'));
}

function integerRange(type: IntegerType, { point }: Encoding): [bigint, bigint] {
  const limit = BigInt(MAX_SCALE_FACTOR);
  return point.type === 'sunssf' ? [-limit, limit] : [type.min, type.max];
}

function encodeInteger(type: IntegerType, value: Big, sf: number, encoding: Encoding): Encoded {
  const [lowest, highest] = integerRange(type, encoding);
  const isMarker = (raw: bigint): boolean =>
    !encoding.allowsMarker && type.isMarker(type.encode(raw));
  const holds = (raw: bigint): boolean => raw >= lowest && raw <= highest && !isMarker(raw);
  const show = (raw: bigint): string => scale(String(raw), sf).toFixed();

  const unscaled = scale(value.toFixed(), -sf);
  if (unscaled.lt(String(lowest)) || unscaled.gt(String(highest))) {
    const min = show(holds(lowest) ? lowest : lowest + 1n);
    return fail({ kind: 'out-of-range', min, max: show(holds(highest) ? highest : highest - 1n) });
  }
  const raw = BigInt(unscaled.round(0, Big.roundDown).toFixed());
  if (!unscaled.eq(String(raw))) {
    const around = unscaled.lt(0) ? [raw - 1n, raw] : [raw, raw + 1n];
    return fail({ kind: 'inexact', nearest: around.filter(holds).map(show) });
  }
  if (isMarker(raw)) {
    return fail({ kind: 'marker', nearest: [raw - 1n, raw + 1n].filter(holds).map(show) });
  }
  const { symbols } = encoding.point;
  if (type.family === 'enum' && symbols && symbols[String(raw)] === undefined) {
    return fail({ kind: 'not-a-symbol' });
  }
  return ok(type.encode(raw));
}

/** A float holds a decimal when it reads back as that same decimal. */
function encodeFloat(type: FloatType, value: Big, sf: number): Encoded {
  const words = type.encode(scale(value.toFixed(), -sf).toNumber());
  const stored = type.decode(words);
  if (stored.endsWith('Infinity')) return fail({ kind: 'too-large' });
  const nearest = scale(stored, sf);
  return nearest.eq(value) ? ok(words) : fail({ kind: 'inexact', nearest: [nearest.toFixed()] });
}

function encodeText(type: TextType, text: string, { point, allowsMarker }: Encoding): Encoded {
  const words = type.encode(text, point.size);
  if (!words) {
    const maxBytes = point.size * 2;
    return fail(
      type.family === 'address' ? { kind: 'not-an-address' } : { kind: 'too-long', maxBytes }
    );
  }
  return !allowsMarker && type.isMarker(words) ? fail({ kind: 'marker', nearest: [] }) : ok(words);
}

/** "5,000" and "5.000" are five to some and five thousand to others. */
function mayMeanThousands(text: string, type: IntegerType | FloatType, sf: number): boolean {
  const [, mark] = /^[-−–+]?\s*[1-9]\d{0,2}([.,])\d{3}$/.exec(text) ?? [];
  // Where the app itself shows three decimals, they are taken as such.
  const isAsShown = sf <= -3 || (type.family === 'float' && mark === '.');
  return mark !== undefined && !isAsShown;
}

/** Turns a value typed in its displayed units into words, and never rounds. */
export function encodeValue(typed: string, encoding: Encoding): Encoded {
  const { point, sf } = encoding;
  const type = POINT_TYPES[point.type];
  const text = typed.trim();
  if (point.size > MAX_WRITE_REGISTERS) return fail({ kind: 'too-wide' });
  if (sf === null) return fail({ kind: 'no-scale-factor' });
  if (text === '') return fail({ kind: 'empty' });
  if (!('min' in type) && type.family !== 'float') return encodeText(type, text, encoding);

  const value = parseNumber(text);
  if (!value) return fail({ kind: 'not-a-number' });
  const encoded =
    type.family === 'float'
      ? encodeFloat(type, value, sf)
      : encodeInteger(type, value, sf, encoding);
  if (encoded.ok && mayMeanThousands(text, type, sf)) {
    const asThousands = value.times(1000).toFixed();
    return fail({ kind: 'ambiguous', asDecimal: value.toFixed(), asThousands });
  }
  return encoded;
}
