import Big from 'big.js';
import { POINT_TYPES } from '@/points/point-types';
import { sizeOfType, type NumberType } from './map-row';

const MAX_DECIMAL_LENGTH = 48;
const MAX_MARKERS = 8;

export type DecimalMark = '.' | ',';
export type Misread = 'ambiguous' | 'unknown';

/** "1,250" and "1.250" are one and a quarter to some, and over a thousand to others. */
const TWO_READINGS = /^[-−+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** The mark in a number that can only be a decimal one. */
export function decimalMarkOf(text: string): DecimalMark | null {
  if (TWO_READINGS.test(text)) return null;
  return (/^[-−+]?\d*([.,])\d+(e[-+]?\d+)?$/i.exec(text)?.[1] as DecimalMark | undefined) ?? null;
}

export function parseAddress(text: string, mark: DecimalMark | null): number | Misread {
  const [, prefixed, suffixed] = /^(?:0?x([\da-f]+)|([\da-f]+)h)$/i.exec(text) ?? [];
  const hex = prefixed ?? suffixed;
  if (hex) return parseInt(hex, 16);
  const scientific = /^\d([.,]\d+)?e\+0?\d$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
  if (Number.isInteger(scientific)) return scientific;
  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator && text.endsWith('000')) {
    if (!mark) return 'ambiguous';
    if (separator === mark) return parseInt(text, 10);
  }
  // A spreadsheet may group the digits, and add decimals that are all 0.
  const digits = /^([1-9]\d{0,2}[\s'’.,]\d{3}|\d+)(?:[.,]0+)?$/.exec(text)?.[1];
  return digits ? Number(digits.replace(/\D/, '')) : 'unknown';
}

export function parseDecimal(text: string, mark: DecimalMark | null): Big | Misread {
  const separator = TWO_READINGS.exec(text)?.[1];
  if (separator && separator !== mark) return 'ambiguous';
  const plain = text.replace(',', '.').replace('−', '-').replace(/^\+/, '');
  const isNumber =
    text.length <= MAX_DECIMAL_LENGTH && /^-?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,3})?$/i.test(plain);
  if (!isNumber) return 'unknown';
  const number = new Big(plain);
  return number.toFixed().length <= MAX_DECIMAL_LENGTH ? number : 'unknown';
}

/** Hex gives the bits, so FFFF marks an int16 of -1. So does 65535, which no int16 can be. */
function parseMarker(text: string, typeName: NumberType): string | null {
  const type = POINT_TYPES[typeName];
  const size = sizeOfType(typeName);
  const ofBits = (bits: bigint): string | null =>
    bits >> BigInt(16 * size) > 0n
      ? null
      : type.decode(POINT_TYPES.uint64.encode(bits).slice(-size));

  const number = parseDecimal(text, '.');
  if (typeof number === 'string') {
    const hex = /^(?:0x)?([\da-f]{1,16})h?$/i.exec(text)?.[1];
    return hex ? ofBits(BigInt(`0x${hex}`)) : null;
  }
  if (type.family === 'float') return type.decode(type.encode(number.toNumber()));
  const isRaw = number.round().eq(number) && number.gte(String(type.min));
  return isRaw ? ofBits(BigInt(number.toFixed())) : null;
}

/** A space parts two markers, but not the thousands of "65 535" or the registers of "8000 0000". */
function markerTextsIn(text: string, size: number): string[] {
  const groups = text.split(' ');
  if (/^-?\d{1,3}( \d{3})+$/.test(text)) return [groups.join('')];
  const words = groups.map((group) => /^(?:0x)?([\da-f]{4})h?$/i.exec(group)?.[1]);
  return size > 1 && words.length === size && words.every(Boolean)
    ? [`0x${words.join('')}`]
    : groups;
}

/** The raw numbers that mean "not available". Null if one is no number of the type. */
export function parseMarkers(text: string, type: NumberType): string[] | null {
  const texts = text.split(/[,;] /).flatMap((each) => markerTextsIn(each, sizeOfType(type)));
  if (texts.length > MAX_MARKERS) return null;
  const markers = texts.map((each) => parseMarker(each, type));
  if (!markers.every((marker) => marker !== null)) return null;
  if (markers.some((marker) => marker.length > MAX_DECIMAL_LENGTH)) return null;
  // A float's NaN is never a value, and needs no marker.
  return [...new Set(markers)].filter((marker) => /\d/.test(marker));
}
