import Big from 'big.js';
import { bytesToWords, wordsToBytes } from '@/modbus/requests';

type Words = readonly number[];

interface Common {
  /** In registers; null where the point gives its own. */
  size: number | null;
  /** The value as text: a plain decimal for numbers. */
  decode(words: Words): string;
  /** Whether the words are the "not implemented" marker. */
  isMarker(words: Words): boolean;
}

export interface IntegerType extends Common {
  family: 'integer' | 'enum' | 'bitfield';
  min: bigint;
  max: bigint;
  encode(raw: bigint): number[];
}

export interface FloatType extends Common {
  family: 'float';
  encode(value: number): number[];
}

export interface TextType extends Common {
  family: 'string' | 'address' | 'pad';
  /** Null when the text does not fit the type or size. */
  encode(text: string, size: number): number[] | null;
}

export type PointType = IntegerType | FloatType | TextType;

export const isText = (type: PointType): type is TextType =>
  !('min' in type) && type.family !== 'float';

export const hexWord = (word: number): string => word.toString(16).padStart(4, '0');

const toBytes = (words: Words): Uint8Array => Uint8Array.from(wordsToBytes(words));
const allAre = (words: Words, word: number): boolean => words.every((each) => each === word);

const MARKERS = {
  ones: (words: Words) => allAre(words, 0xffff),
  zero: (words: Words) => allAre(words, 0),
  lowest: (words: Words) => words.every((word, index) => word === (index === 0 ? 0x8000 : 0)),
  none: () => false,
};

function integer(
  size: number,
  marker: keyof typeof MARKERS,
  family: IntegerType['family'] = 'integer'
): IntegerType {
  const bits = size * 16;
  const isSigned = marker === 'lowest';
  const min = isSigned ? -(1n << BigInt(bits - 1)) : 0n;
  return {
    family,
    size,
    min,
    max: min + (1n << BigInt(bits)) - 1n,
    isMarker: MARKERS[marker],
    decode: (words) => {
      const raw = words.reduce((high, word) => (high << 16n) | BigInt(word), 0n);
      return String(isSigned ? BigInt.asIntN(bits, raw) : raw);
    },
    encode: (raw) =>
      Array.from({ length: size }, (_, index) =>
        Number(BigInt.asUintN(16, raw >> BigInt(16 * (size - 1 - index))))
      ),
  };
}

function float32Digits(value: number): number {
  for (let digits = 1; digits < 9; digits++) {
    const text = value.toPrecision(digits);
    if (Math.fround(Number(text)) === value) return digits;
  }
  return 9;
}

/** A tie goes to the even digit, as in other tools; `toPrecision` would round it up. */
function shortestFloat32(value: number): Big {
  const digits = float32Digits(value);
  const even = new Big(value).prec(digits, Big.roundHalfEven);
  return Math.fround(even.toNumber()) === value ? even : new Big(value.toPrecision(digits));
}

function float(size: 2 | 4): FloatType {
  const read = (words: Words): number => {
    const view = new DataView(toBytes(words).buffer);
    return size === 2 ? view.getFloat32(0) : view.getFloat64(0);
  };
  return {
    family: 'float',
    size,
    isMarker: (words) => Number.isNaN(read(words)),
    decode: (words) => {
      const value = read(words);
      if (!Number.isFinite(value) || value === 0) return String(value);
      return (size === 2 ? shortestFloat32(value) : new Big(value)).toFixed();
    },
    encode: (value) => {
      const view = new DataView(new ArrayBuffer(size * 2));
      if (size === 2) view.setFloat32(0, value);
      else view.setFloat64(0, value);
      return bytesToWords(new Uint8Array(view.buffer));
    },
  };
}

const SPACE = 0x20;

function decodeString(words: Words): string {
  const bytes = toBytes(words);
  let end = bytes.includes(0) ? bytes.indexOf(0) : bytes.length;
  // Erased flash pads with FF, which no UTF-8 text holds.
  while (bytes[end - 1] === 0xff || bytes[end - 1] === SPACE) end--;
  return new TextDecoder().decode(bytes.subarray(0, end)).trim();
}

const string: TextType = {
  family: 'string',
  size: null,
  decode: decodeString,
  isMarker: (words) => decodeString(words) === '',
  encode: (text, size) => {
    const bytes = new TextEncoder().encode(text);
    if (bytes.length > size * 2 || bytes.includes(0)) return null;
    const padded = new Uint8Array(size * 2);
    padded.set(bytes);
    return bytesToWords(padded);
  },
};

/** Registers read as text: what follows a NUL is kept, with a dot for each control byte. */
const text: TextType = {
  ...string,
  decode: (words) =>
    new TextDecoder()
      .decode(toBytes(words))
      .replace(/\0+$/, '')
      .replace(/[^ -~\u00a0-\uffff]/g, '·'),
};

function parseHex(text: string, size: number): number[] | null {
  const digits = text.replace(/[\s:-]/g, '');
  if (digits.length !== size * 4 || /[^\da-f]/i.test(digits)) return null;
  return (digits.match(/.{4}/g) ?? []).map((word) => parseInt(word, 16));
}

const ipaddr: TextType = {
  family: 'address',
  size: 2,
  isMarker: MARKERS.zero,
  decode: (words) => wordsToBytes(words).join('.'),
  encode: (text) => {
    const octets = /^\d{1,3}([.,]\d{1,3}){3}$/.test(text) ? text.split(/[.,]/).map(Number) : null;
    return octets?.every((octet) => octet <= 0xff) ? bytesToWords(Uint8Array.from(octets)) : null;
  },
};

const ipv6addr: TextType = {
  family: 'address',
  size: 8,
  isMarker: MARKERS.zero,
  decode: (words) => words.map(hexWord).join(''),
  encode: parseHex,
};

const eui48: TextType = {
  family: 'address',
  size: 4,
  isMarker: (words) => MARKERS.zero(words.slice(1)) || MARKERS.ones(words.slice(1)),
  decode: (words) => words.slice(1).map(hexWord).join('').replace(/..\B/g, '$&:'),
  encode: (text) => parseHex(`0000${text}`, 4),
};

/** Every type of the SunSpec model schema. All are big-endian, high register first. */
const SUNSPEC_TYPES = {
  int16: integer(1, 'lowest'),
  int32: integer(2, 'lowest'),
  int64: integer(4, 'lowest'),
  uint16: integer(1, 'ones'),
  uint32: integer(2, 'ones'),
  uint64: integer(4, 'ones'),
  acc16: integer(1, 'zero'),
  acc32: integer(2, 'zero'),
  acc64: integer(4, 'zero'),
  raw16: integer(1, 'none'),
  count: integer(1, 'ones'),
  sunssf: integer(1, 'lowest'),
  enum16: integer(1, 'ones', 'enum'),
  enum32: integer(2, 'ones', 'enum'),
  bitfield16: integer(1, 'ones', 'bitfield'),
  bitfield32: integer(2, 'ones', 'bitfield'),
  bitfield64: integer(4, 'ones', 'bitfield'),
  float32: float(2),
  float64: float(4),
  string,
  ipaddr,
  ipv6addr,
  eui48,
  pad: { ...string, family: 'pad' },
} satisfies Record<string, PointType>;

export const POINT_TYPES = { ...SUNSPEC_TYPES, text };

export type PointTypeName = keyof typeof POINT_TYPES;

export function isPointTypeName(name: string): name is PointTypeName {
  return Object.hasOwn(SUNSPEC_TYPES, name);
}

export function isNumeric(name: PointTypeName): boolean {
  const { family } = POINT_TYPES[name];
  return family === 'integer' || family === 'float';
}
