import Big from 'big.js';
import { MAX_SCALE_FACTOR } from '@/points/point';
import { fail, ok, type Result } from '@/utils/result';
import { parseDecimal, type DecimalMark, type Misread } from '../cell-numbers';
import { MAX_NAME_LENGTH, type RowText } from '../row-input';
import type { Answers, ColumnMeaning, SkipReason } from './list';
import { isBlank, isNumeral } from './sheet-cells';
import { cellOf, type Column, type Layout } from './sheet-columns';
import type { Line } from './sheet-lines';
import { statedMeaning } from './sheet-statements';

/** A divisor such as 60 gives no exact multiplier. */
const QUOTIENT_DIGITS = 12;
const MAX_HEADING_LENGTH = 40;

/** A column that changes values, or may. With several meanings, the user is asked. */
export interface ScalingColumn extends Column {
  id: string;
  meanings: ColumnMeaning[];
}

const OPERATOR = /^(?:(1? ?[/÷])|[*×x]) ?/i;
const numeralIn = (cell: string): string => cell.replace(OPERATOR, '');
const numberIn = (cell: string): number => Number(cell.replace(',', '.').replace('−', '-'));
const isExponent = (cell: string): boolean =>
  Number.isInteger(numberIn(cell)) && Math.abs(numberIn(cell)) < MAX_SCALE_FACTOR;

function meaningsOf({ topic }: Column, cells: string[], isOwn: boolean): ColumnMeaning[] {
  if (topic === 'multiplier') return ['multiply'];
  if (topic === 'divisor') return ['divide'];
  const numerals = cells.filter((cell) => isNumeral(numeralIn(cell)));
  const mayBeExponents = numerals.every(isExponent);
  if (topic === 'factor') {
    if (numerals.every((cell) => numberIn(cell) === 1)) return ['multiply'];
    return mayBeExponents ? ['multiply', 'divide', 'exponent'] : ['multiply', 'divide'];
  }
  if (cells.every((cell) => numberIn(cell) === 0)) return ['ignore'];
  // In a maker's list, "Offset" is as often the distance from the first address.
  if (topic === 'offset') return isOwn ? ['add'] : ['ignore', 'add'];
  if (numerals.length <= cells.length / 2) return ['ignore', 'skip-rows'];
  const powers: ColumnMeaning[] = mayBeExponents ? ['decimals', 'exponent'] : [];
  return ['ignore', 'multiply', 'divide', ...powers, 'add'];
}

const SCALING_TOPICS = [undefined, 'multiplier', 'divisor', 'factor', 'offset'];

/** No column is passed over for having a name that the app does not know. */
export function scalingColumnsOf(
  { columns, isOwn }: Layout,
  lines: Line[],
  title: string
): ScalingColumn[] {
  let overflow: Column | undefined;
  return columns
    .filter(({ topic }) => SCALING_TOPICS.includes(topic))
    .map((column) => {
      const cells = lines.map((line) => cellOf(line, column)).filter((cell) => !isBlank(cell));
      const stated = statedMeaning(title, column.heading);
      const meanings = stated ? [stated] : meaningsOf(column, cells, isOwn);
      // Notes from a PDF spill into many columns without a heading, which share one question.
      const isOverflow = column.heading === '' && meanings.includes('skip-rows');
      const asked = isOverflow ? (overflow ??= column) : column;
      return {
        ...column,
        id: `column-${asked.index + 1}`,
        heading: column.heading.slice(0, MAX_HEADING_LENGTH) || `#${column.index + 1}`,
        meanings,
      };
    });
}

function multiplierIn(
  cell: string,
  meaning: ColumnMeaning,
  mark: DecimalMark | null
): Big | Misread {
  if (meaning === 'exponent' || meaning === 'decimals') {
    const sign = meaning === 'exponent' ? 1 : -1;
    return isExponent(cell) ? new Big(`1e${sign * numberIn(cell)}`) : 'unknown';
  }
  const number = parseDecimal(numeralIn(cell), mark);
  if (typeof number === 'string' || number.eq(0)) return number;
  // Solarfocus writes both "1/10" and "*10" for tenths, so only a fraction speaks for itself.
  const divides = meaning === 'divide' || OPERATOR.exec(cell)?.[1];
  return divides ? new Big(1).div(number).prec(QUOTIENT_DIGITS) : number;
}

/** One line's multiplier and offset. */
export function scalingOf(
  line: Line,
  columns: ScalingColumn[],
  answers: Answers,
  { mark, unit }: { mark: DecimalMark | null; unit: string }
): Result<Partial<RowText>, SkipReason> {
  const multipliers = new Set<string>();
  const offsets = new Set<string>();
  for (const column of columns) {
    const cell = cellOf(line, column);
    const { meanings, id, topic } = column;
    const meaning = meanings.find((each) => each === answers[id]) ?? meanings[0] ?? 'ignore';
    // Beside a unit of 0.1V, one decimal says how the value is shown.
    const isSaidByUnit = meaning === 'decimals' && /^0[.,]/.test(unit);
    const isEmpty = topic === 'multiplier' ? /^[-–—]*$/.test(cell) : isBlank(cell);
    if (isEmpty || meaning === 'ignore' || isSaidByUnit) continue;
    if (meaning === 'skip-rows') return fail({ kind: 'changed-by-column', found: column.heading });
    if (meaning === 'add') {
      offsets.add(cell);
      continue;
    }
    const multiplier = multiplierIn(cell, meaning, mark);
    if (typeof multiplier === 'string') {
      return fail({ kind: multiplier, field: 'multiplier', found: cell.slice(0, MAX_NAME_LENGTH) });
    }
    if (multiplier.eq(0)) return fail({ kind: 'zero-factor' });
    // With a fourth decimal, 1.125 cannot be taken for a thousand.
    if (!multiplier.eq(1)) multipliers.add(multiplier.toFixed().replace(/\.\d{3}$/, '$&0'));
  }
  if (multipliers.size > 1 || offsets.size > 1) return fail({ kind: 'two-factors' });
  return ok({ multiplier: [...multipliers][0], offset: [...offsets][0] });
}
