import Big from 'big.js';
import { MAX_SCALE_FACTOR, type PointDefinition } from './point';
import { POINT_TYPES } from './point-types';

export type PointValue =
  /** `exact` has no trailing zeros; `shown` keeps the device's resolution. */
  | { kind: 'present'; exact: string; shown: string }
  | { kind: 'not-implemented' }
  /** The device would not give the point or its scale factor. */
  | { kind: 'unreadable' }
  /** Its scale factor, too far away to share a request, changed during every try. */
  | { kind: 'unsteady' };

/** Null for the marker and for anything outside the range that SunSpec allows. */
export function scaleFactorOf(word: number): number | null {
  const exponent = (word << 16) >> 16;
  return Math.abs(exponent) <= MAX_SCALE_FACTOR ? exponent : null;
}

/** `raw` × 10^`sf` in exact decimal arithmetic. */
export function scale(raw: string, sf: number): Big {
  return new Big(`${raw}e${sf}`);
}

/** `sf` is 0 for an unscaled point, and null where its scale factor is not implemented. */
export function decodeValue(
  point: PointDefinition,
  words: readonly number[],
  sf: number | null
): PointValue {
  const type = POINT_TYPES[point.type];
  if (sf === null || type.isMarker(words)) return { kind: 'not-implemented' };
  const raw = type.decode(words);
  if (sf === 0 || raw.endsWith('Infinity')) return { kind: 'present', exact: raw, shown: raw };
  const scaled = scale(raw, sf);
  const exact = scaled.toFixed();
  const hasResolution = sf < 0 && type.family !== 'float';
  return { kind: 'present', exact, shown: hasResolution ? scaled.toFixed(-sf) : exact };
}

/** An enum's symbol, or a bitfield's set flags with unnamed bits as numbers. Else null. */
export function symbolsOf(point: PointDefinition, exact: string): (string | number)[] | null {
  const { family } = POINT_TYPES[point.type];
  const { symbols } = point;
  if (!symbols) return null;
  if (family === 'enum') return symbols[exact] === undefined ? null : [symbols[exact]];
  if (family !== 'bitfield') return null;
  const bits = [...BigInt(exact).toString(2)].reverse();
  return bits.flatMap((digit, bit) => (digit === '1' ? [symbols[bit] ?? bit] : []));
}
