import { bytesToWords, wordsToBytes } from '@/modbus/requests';
import type { PointReading } from '@/points/decode';
import type { Span } from '@/points/slot';

/** An address of a private network, or a MAC address. Any four numbers would match firmware too. */
const ADDRESS = /(10|172|192)(\.\d{1,3}){3}|[\da-f]{2}([:-][\da-f]{2}){5}/gi;
/** Anything shorter would be found in unrelated values. */
const MIN_TEXT_LENGTH = 4;

const asText = (words: readonly number[]): string =>
  wordsToBytes(words).reduce((text, byte) => text + String.fromCharCode(byte), '');

const asWords = (bytes: number[]): number[] => bytesToWords(Uint8Array.from(bytes));

/** A serial number as a 32-bit number, as at SMA, or as hex or decimal digits packed two to a byte. */
function packedForms(serial: string): number[][] {
  const number = /^\d+$/.test(serial) ? Number(serial) : 0;
  const digits = /^[\da-f]{8,}$/i.test(serial) ? (serial.match(/..../g) ?? []) : [];
  return [
    number > 0xffff && number < 2 ** 32 ? [number >>> 16, number & 0xffff] : [],
    digits.map((word) => parseInt(word, 16)),
  ];
}

const textOf = ({ slot, value }: PointReading): string =>
  slot.point.type === 'string' && value.kind === 'present' ? value.exact : '';

function numberOf({ slot: { point }, value, words }: PointReading): readonly number[] {
  if (!words || point.type === 'string' || value.kind !== 'present') return [];
  // SunSpec pads a MAC address with a word in front.
  return point.type === 'eui48' ? words.slice(1) : words;
}

/** Zeros, ones and small numbers stand everywhere. */
const isTelling = (words: readonly number[]): boolean =>
  words.length > 1 && words.some((word) => word > 0xff && word < 0xff00);

const spanOfBytes = (at: number, length: number): Span => ({
  start: at >> 1,
  end: Math.ceil((at + length) / 2),
});

const matchesOf = (pattern: RegExp, text: string): Span[] =>
  [...text.matchAll(pattern)].map(({ 0: match, index }) => spanOfBytes(index, match.length));

/** A device's serial numbers and addresses, in the forms in which its other words may repeat them. */
export class Secrets {
  private readonly texts: string[];
  private readonly numbers: (readonly number[])[];

  /** `readings` are those of the points that are known to be private. */
  constructor(host: string, serial: string | null, readings: readonly PointReading[]) {
    const names = [serial ?? '', ...readings.map(textOf)];
    const address = asWords(host.split('.').map(Number));
    this.texts = [host, ...names].filter(({ length }) => length >= MIN_TEXT_LENGTH);
    this.numbers = [address, ...names.flatMap(packedForms), ...readings.map(numberOf)]
      .filter(isTelling)
      .flatMap((words) => [words, [...words].reverse()]);
  }

  areIn(text: string): boolean {
    return this.spansOfText(text).length > 0;
  }

  /** Where they stand in a run of words. */
  spansIn(words: readonly number[]): Span[] {
    const numbers = words.flatMap((_, start) =>
      this.numbers
        .filter((number) => number.every((word, offset) => words[start + offset] === word))
        .map(({ length }) => ({ start, end: start + length }))
    );
    return [...this.spansOfText(asText(words)), ...numbers];
  }

  private spansOfText(text: string): Span[] {
    const found = matchesOf(ADDRESS, text);
    for (const secret of this.texts) {
      for (let at = text.indexOf(secret); at >= 0; at = text.indexOf(secret, at + 1)) {
        found.push(spanOfBytes(at, secret.length));
      }
    }
    return found;
  }
}
