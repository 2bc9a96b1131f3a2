import { unparse } from 'papaparse';

/** What a spreadsheet would run as a formula. A plain negative number is left alone. */
const FORMULA = /^(?!-\d+(\.\d+)?$)'*(\s*[=+\-@]|[\t\r])/;
/** Without it, Excel reads UTF-8 as the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

export type Cell = string | number | null;

/** A CSV file in which text from users and devices stays text in a spreadsheet. */
export function writeCsv(header: readonly string[], rows: readonly (readonly Cell[])[]): string {
  const text = unparse([header, ...rows], {
    escapeFormulae: FORMULA,
    // Excel splits at semicolons in the countries that write decimal commas.
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Takes off the apostrophe that `writeCsv` puts before a formula. */
export function unguarded(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell.slice(1)) ? cell.slice(1) : cell;
}
