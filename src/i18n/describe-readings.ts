import Big from 'big.js';
import type { PointReading } from '@/points/decode';
import { POINT_TYPES } from '@/points/point-types';
import { RAW_WORD, type Slot } from '@/points/slot';
import { unitOf } from '@/points/units';
import { symbolsOf } from '@/points/values';
import { t } from '.';
import { describeValue, describeWords } from './describe';
import { describePoint, describeSymbol } from './describe-points';

/** Words for people, and beside them what a manual or SunSpec calls the same thing. */
export interface Wording {
  plain: string;
  technical: string | null;
}

/** Shorter numbers stay whole, so that a register's 65535 reads as in a manual. */
const GROUPED_FROM_DIGITS = 6;
/** A line may break at this space, so that a 64-bit number wraps between its groups. */
const THIN_SPACE = '\u2009';
const [TINY, HUGE] = ['1e-4', '1e12'];

function readableNumber(shown: string, isFloat: boolean): string {
  const [, sign = '', whole = '', fraction = ''] = /^(-?)(\d+)(\.\d+)?$/.exec(shown) ?? [];
  if (whole === '') return shown;
  const size = new Big(whole + fraction);
  if (isFloat && size.gt(0) && (size.lt(TINY) || size.gte(HUGE))) {
    return sign + size.toExponential().replace('+', '');
  }
  if (whole.length < GROUPED_FROM_DIGITS) return shown;
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, THIN_SPACE) + fraction;
}

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

export const isAddressed = ({ point }: Slot): boolean => describePoint(point) === '';

/** A row's name. A raw register goes by its address, in decimal and hex. */
export function wordingOfSlot(slot: Slot): Wording {
  const { point, start } = slot;
  if (isAddressed(slot)) return { plain: String(start), technical: describeWords([start]) };
  const plain = describePoint(point);
  return { plain, technical: point.name === '' || point.name === plain ? null : point.name };
}

/** A row's value. No digit is lost: long numbers are grouped, and extreme floats take an exponent. */
export function wordingOfValue(reading: PointReading): Wording {
  const { point } = reading.slot;
  const { value } = reading;
  const { family } = POINT_TYPES[point.type];
  const asLogged = { plain: describeValue(reading), technical: null };
  if (value.kind !== 'present' || point === RAW_WORD) return asLogged;
  if (family === 'integer' || family === 'float') {
    const number = readableNumber(value.shown, family === 'float');
    return { plain: `${number} ${unitOf(point)}`.trimEnd(), technical: null };
  }
  const symbols = symbolsOf(point, value.exact);
  if (!symbols) return asLogged;
  const plain = symbols.map((each) => describeSymbol(point, each)).join(', ') || t.model.noFlags;
  const saysTheSame = lettersOf(plain) === lettersOf(asLogged.plain);
  return { plain, technical: saysTheSame ? null : asLogged.plain };
}
