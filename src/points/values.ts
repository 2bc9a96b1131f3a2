import Big from 'big.js';
import { decimalsOf } from '@/utils/quantity';
import { MAX_SCALE_FACTOR, type PointDefinition } from './point';
import { isText, POINT_TYPES } from './point-types';
import type { Adjustments, Slot } from './slot';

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

/** What one raw count is worth: the multiplier × 10^`sf`. */
export function stepOf({ multiplier }: Slot, sf: number): Big {
  return new Big(multiplier).times(`1e${sf}`);
}

/** Turns a slot's words from the device's order to high word and byte first, and back. */
export function reorder(
  { point, wordOrder, swapsBytes }: Slot,
  words: readonly number[]
): number[] {
  const isReversed = wordOrder === 'low-first' && !isText(POINT_TYPES[point.type]);
  const ordered = swapsBytes ? words.map((word) => ((word & 0xff) << 8) | (word >> 8)) : [...words];
  return isReversed ? ordered.reverse() : ordered;
}

/** Whether the words, high word first, mean "not available". */
export function isMarker({ point, markers }: Slot, words: readonly number[]): boolean {
  const type = POINT_TYPES[point.type];
  return markers === 'sunspec' ? type.isMarker(words) : markers.includes(type.decode(words));
}

function adjusted(scaled: Big, { offset, atLeast, atMost, zeroWithin }: Adjustments): Big {
  let value = offset ? scaled.plus(offset) : scaled;
  if (atLeast && value.lt(atLeast)) value = new Big(atLeast);
  if (atMost && value.gt(atMost)) value = new Big(atMost);
  return zeroWithin && value.abs().lte(zeroWithin) ? new Big(0) : value;
}

/** `sf` is 0 for an unscaled point, and null where its scale factor is not implemented. */
export function valueOf(slot: Slot, deviceWords: readonly number[], sf: number | null): PointValue {
  const type = POINT_TYPES[slot.point.type];
  const words = reorder(slot, deviceWords);
  if (sf === null || isMarker(slot, words)) return { kind: 'not-implemented' };
  const whole = type.decode(words);
  const raw = slot.bit === undefined ? whole : String((BigInt(whole) >> BigInt(slot.bit)) & 1n);
  const isAdjusted = slot.offset ?? slot.atLeast ?? slot.atMost ?? slot.zeroWithin;
  const isUnscaled = sf === 0 && slot.multiplier === '1' && !isAdjusted;
  if (isUnscaled || isText(type) || !/\d/.test(raw)) {
    return { kind: 'present', exact: raw, shown: raw };
  }
  const step = stepOf(slot, sf);
  const scaled = adjusted(step.times(raw), slot);
  const exact = scaled.toFixed();
  const decimals = Math.max(decimalsOf(step.toFixed()), decimalsOf(exact));
  const shown = type.family === 'float' ? exact : scaled.toFixed(decimals);
  return { kind: 'present', exact, shown };
}

/** An enum's symbol, or a bitfield's set flags with unnamed bits as numbers. Else null. */
export function symbolsOf(point: PointDefinition, exact: string): (string | number)[] | null {
  const { family } = POINT_TYPES[point.type];
  const { symbols } = point;
  if (!symbols) return null;
  // Model 122 types this as a bitfield, yet its symbols are values: a producing SMA sends 1.
  const isEnum = family === 'enum' || point.name === 'ECPConn';
  if (isEnum) return symbols[exact] === undefined ? null : [symbols[exact]];
  if (family !== 'bitfield') return null;
  const bits = [...BigInt(exact).toString(2)].reverse();
  return bits.flatMap((digit, bit) => (digit === '1' ? [symbols[bit] ?? bit] : []));
}
