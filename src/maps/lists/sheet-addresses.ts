import { ADDRESS_SPACE } from '@/modbus/requests';
import type { Table } from '@/modbus/tables';
import { manualAddressOf } from '@/points/manual-address';
import { fail, ok, type Result } from '@/utils/result';
import { parseAddress, type DecimalMark, type Misread } from '../cell-numbers';
import { MAX_NAME_LENGTH } from '../row-input';
import type { Answers, Numbering, SkipReason } from './list';
import { placeOf } from './sheet-cells';
import { cellOf, type Column } from './sheet-columns';
import type { Line } from './sheet-lines';
import { statedBase } from './sheet-statements';

export interface Located {
  /** 0-based, as on the wire. */
  address: number;
  table: Table | undefined;
  /** In registers, where the list gives a last address. */
  length?: number;
}

interface Context {
  lines: Line[];
  /** What the sheet says beside its values. */
  remarks: string;
  mark: DecimalMark | null;
  isOwn: boolean;
}

/** How one column writes its addresses. */
export class AddressColumn {
  /** Some have letters or are filled up to four digits, with no 0x, so 0010 may be sixteen. */
  readonly mayBeHex: boolean;
  private readonly isHex: boolean;
  /** Those that the sheet leaves possible. */
  numberings: Numbering[];

  constructor(
    readonly column: Column,
    private readonly context: Context
  ) {
    const firsts = context.lines.map((line) => placeOf(cellOf(line, column))?.first ?? '');
    this.isHex = /hex/i.test(column.heading) && !/de[cz]\b/i.test(column.heading);
    const looksHex = firsts.some((first) => /^(\d*[a-f][\da-f]*|0(?!00)\d{3})$/i.test(first));
    const isBare = firsts.some((first) => /^\d+$/.test(first));
    const saysHex = isBare && /\bhex/i.test(context.remarks);
    this.mayBeHex = !this.isHex && !context.isOwn && (looksHex || saysHex);
    this.numberings = this.possibleNumberings();
  }

  private numberOf(text: string, answers: Answers): number | Misread {
    const isHex = this.isHex || (this.mayBeHex && answers.digits !== 'decimal');
    // A spreadsheet takes the hex number 01E2 for 100, and saves it as 1.00E+02.
    if (isHex && text.includes('+')) return 'unknown';
    return parseAddress(isHex && /^[\da-f]+$/i.test(text) ? `0x${text}` : text, this.context.mark);
  }

  /** The address as the list counts it. */
  listed(line: Line, answers: Answers = {}): number | Misread {
    const cell = cellOf(line, this.column);
    return this.numberOf(placeOf(cell)?.first ?? cell, answers);
  }

  private possibleNumberings(): Numbering[] {
    const { lines, remarks, isOwn } = this.context;
    const stated = statedBase(this.column.heading) ?? statedBase(remarks);
    const numbers = lines
      .map((line) => this.listed(line, { digits: 'decimal' }))
      .filter((each) => typeof each === 'number');
    if (stated === '0' || (isOwn && !stated)) return ['0'];
    const manual = numbers.filter((each) => !this.isHex && manualAddressOf(String(each)));
    if (manual.length > 0 && numbers.every((each) => each > ADDRESS_SPACE)) return ['40001'];
    // Above the app's own columns, a title may speak of the manual that they were copied from.
    const base = numbers.includes(0) ? '0' : !isOwn && stated;
    const plain: Numbering[] = base ? [base] : ['0', '1'];
    return manual.length > numbers.length / 2 ? ['40001', ...plain] : plain;
  }

  locate(
    line: Line,
    { table, lastCell }: { table: Table | undefined; lastCell: string },
    answers: Answers
  ): Result<Located, SkipReason> {
    const found = cellOf(line, this.column).slice(0, MAX_NAME_LENGTH);
    const place = placeOf(found);
    if (place?.isBits) return fail({ kind: 'bit-field' });
    const listed = this.listed(line, answers);
    if (typeof listed === 'string') {
      return fail({ kind: found ? listed : 'missing', field: 'address', found });
    }
    const last = this.numberOf(place?.last ?? lastCell, answers);
    const length = typeof last === 'number' ? last - listed + 1 : undefined;

    const numbering = this.numberingFor(answers);
    const isPlain = numbering !== '40001' || table === 'coil';
    const meant = isPlain
      ? { table, address: numbering === '0' ? listed : listed - 1 }
      : manualAddressOf(String(listed));
    const fits = meant && meant.address >= 0 && (table ?? meant.table) === meant.table;
    return fits ? ok({ ...meant, length }) : fail({ kind: 'other-numbering', found });
  }

  numberingFor({ addresses }: Answers): Numbering {
    return this.numberings.find((each) => each === addresses) ?? this.numberings[0] ?? '0';
  }
}

/** Hitachi lists each register's number beside its address, which is one less and counts from 0. */
export function addressColumnOf(first: Column, others: Column[], context: Context): AddressColumn {
  const main = new AddressColumn(first, context);
  const all = [main, ...others.map((column) => new AddressColumn(column, context))];
  const isOneBelow = (lower: AddressColumn, higher: AddressColumn): boolean =>
    context.lines.every((line) => Number(lower.listed(line)) + 1 === higher.listed(line));
  const lower = all.find((each) => all.some((other) => isOneBelow(each, other)));
  if (lower) lower.numberings = ['0'];
  return lower ?? main;
}
