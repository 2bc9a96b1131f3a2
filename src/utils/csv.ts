import { unparse } from 'papaparse';

/**
 * Where a spreadsheet may begin a cell. In the countries that write decimal commas, Excel splits at
 * semicolons and line breaks, and quotes that stand after a comma do not stop it.
 */
const CELL_START = String.raw`(?<=^|[;\t\r\n])`;
/** What it would run as a formula there. A plain negative number is left alone. */
const FORMULA = String.raw`(?!^-\d+(?:\.\d+)?$)(?=[\s'"]*[=+\-@])`;
const BEFORE_FORMULA = new RegExp(CELL_START + FORMULA, 'g');
const GUARD = new RegExp(`${CELL_START}'${FORMULA}`, 'g');
/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

export type Cell = string | number | null;

const guarded = (cell: Cell): Cell =>
  typeof cell === 'string' ? cell.replace(BEFORE_FORMULA, "'") : cell;

/** A CSV file in which text from users and devices stays text in a spreadsheet. */
export function writeCsv(header: readonly string[], rows: readonly (readonly Cell[])[]): string {
  const cells = [header, ...rows].map((row) => row.map(guarded));
  const text = unparse(cells, {
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Takes off the apostrophe that `writeCsv` puts before a formula. */
export function unguarded(cell: string): string {
  return cell.replace(GUARD, '');
}
