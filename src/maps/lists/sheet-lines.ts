import { parse } from 'papaparse';
import { unguarded } from '@/utils/csv';
import { fail, ok, type Result } from '@/utils/result';
import { MAX_MAP_ROWS } from '../map-row';
import { oneLine } from '../row-input';
import { LIST_LIMITS, type ListProblem } from './list';
import { topicOf } from './sheet-columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_HEADER_LENGTH = 4096;
/** Leaves room for empty rows, and for cells of several lines. */
const MAX_LINES = 20 * MAX_MAP_ROWS;
/** Leaves room for a section's heading above every value. */
const MAX_FILLED_LINES = 2 * MAX_MAP_ROWS + 1;

export interface Line {
  /** In the file, from 1. A quoted cell can span several. */
  number: number;
  cells: string[];
}

export interface SheetLines {
  /** All that stands above the header. */
  title: string;
  delimiter: string;
  header: Line;
  /** Those below the header that hold anything. */
  lines: Line[];
}

/** Papa Parse guesses the delimiter from the first lines' widths, which a title misleads. */
function findHeader(texts: string[]): { index: number; delimiter: string } | undefined {
  const candidates = texts.flatMap((text, index) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parse<string[]>(text, { delimiter }).data;
      return { index, delimiter, topics: new Set(cells.flatMap((cell) => topicOf(cell) ?? [])) };
    })
  );
  // A title can hold some of the words, as in "Name, Garage, Type, SH10RT".
  return (
    candidates.find(({ topics }) => topics.size > 2 && topics.has('address')) ??
    candidates.find(({ topics }) => topics.size > 2) ??
    candidates.find(({ topics }) => topics.size === 2)
  );
}

/** Cuts CSV, as spreadsheets save it, into its title, its header and its lines. */
export function sheetLinesOf(text: string): Result<SheetLines, ListProblem> {
  const texts = text.split(/\r\n?|\n/);
  const top = texts
    .slice(0, MAX_LINES_ABOVE_HEADER)
    .map((each) => each.slice(0, MAX_HEADER_LENGTH));
  const found = findHeader(top);
  if (!found) return fail({ kind: 'no-header' });
  const { index, delimiter } = found;
  // A spreadsheet saves empty rows and columns up to the last one that was ever formatted.
  const end = texts.findLastIndex((each) => /[^\s,;|]/.test(each)) + 1;
  if (end > MAX_LINES) return fail({ kind: 'too-many-rows' });

  const filled: Line[] = [];
  let number = index + 1;
  let problem: ListProblem | null = null;
  parse<string[]>(texts.slice(index, end).join('\n'), {
    delimiter,
    step: ({ data, errors }, parser) => {
      const cells = data
        .slice(0, LIST_LIMITS.columns)
        .map((cell) => oneLine(unguarded(cell.trim())));
      if (cells.some(Boolean)) filled.push({ number, cells });
      if (data.slice(LIST_LIMITS.columns).join('').trim()) problem = { kind: 'too-many-columns' };
      if (filled.length > MAX_FILLED_LINES) problem = { kind: 'too-many-rows' };
      if (errors.length > 0) problem = { kind: 'open-quote', line: number };
      if (problem) parser.abort();
      number += data.join('').split('\n').length;
    },
  });
  const [header, ...lines] = filled;
  if (problem || !header) return fail(problem ?? { kind: 'no-header' });
  return ok({ title: top.slice(0, index).join('\n'), delimiter, header, lines });
}
