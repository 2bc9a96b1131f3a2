import { parse } from 'papaparse';
import { unguarded, writeCsv } from '@/utils/csv';
import { fail, ok, type Result } from '@/utils/result';
import { MAX_MAP_ROWS, type MapRow } from './map-row';
import {
  decimalMarkOf,
  folded,
  parseRow,
  textOfRow,
  type DecimalMark,
  type RowField,
  type RowProblem,
  type RowText,
} from './row-input';

export const MAX_MAP_FILE_BYTES = 2 * 1024 * 1024;
export const COLUMNS: readonly RowField[] = [
  'name',
  'table',
  'address',
  'type',
  'order',
  'multiplier',
  'unit',
  'role',
  'notes',
];
const REQUIRED_COLUMNS: readonly RowField[] = ['name', 'table', 'address', 'type'];
const OTHER_HEADINGS = new Map<string, RowField>([
  ['datatype', 'type'],
  ['wordorder', 'order'],
  ['units', 'unit'],
  ['note', 'notes'],
]);
/** Other columns are ignored, but without these every value would be silently wrong. */
const REFUSED_HEADINGS = [
  ['scale-column', /\b(gain|scal(e|ing)|sf\b|fa[ck]t(o|eu)r\b|divi(s|d)|resolution|ratio\b)/],
  ['multiplier-column', /\bmult(\b|ipl)/],
  ['swap-column', /endian|swap|(byte|word)s? ?order|^order\b/],
] as const;

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 50;
const MAX_HEADER_LENGTH = 4096;
/** Leaves room for empty rows, and for cells of several lines. */
const MAX_LINES = 20 * MAX_MAP_ROWS;

export type MapFileProblem =
  | { kind: 'too-large' | 'too-many-rows' | 'not-utf8' | 'workbook' | 'no-header' | 'no-rows' }
  | { kind: 'open-quote' | 'extra-cells'; line: number }
  | {
      kind: 'missing-column' | 'repeated-column' | (typeof REFUSED_HEADINGS)[number][0];
      line: number;
      column: string;
    }
  | { kind: 'bad-row'; line: number; problem: RowProblem };

type Parsed<Value> = Result<Value, MapFileProblem>;

interface Line {
  /** In the file, from 1. A quoted cell can span several. */
  number: number;
  cells: string[];
}

function fieldOf(heading: string): RowField | undefined {
  const name = folded(heading);
  return COLUMNS.find((column) => column === name) ?? OTHER_HEADINGS.get(name);
}

interface Header {
  /** Of its line, from 0. */
  index: number;
  delimiter: string;
}

/** Papa Parse guesses the delimiter from the first lines' widths, which a title misleads. */
function findHeader(texts: string[]): Header | undefined {
  const candidates = texts.slice(0, MAX_LINES_ABOVE_HEADER).flatMap((text, index) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parse<string[]>(text.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
      return { index, delimiter, known: cells.filter(fieldOf).length };
    })
  );
  // A title can hold two of the words, as in "Name, Garage, Type, SH10RT".
  return candidates.find(({ known }) => known > 2) ?? candidates.find(({ known }) => known === 2);
}

/** The header and every line below it that holds anything. */
function linesOf(texts: string[], { index, delimiter }: Header): Parsed<Line[]> {
  // A spreadsheet saves empty rows down to the last one that was ever formatted.
  const end = texts.findLastIndex((text) => /[^\s,;|]/.test(text)) + 1;
  if (end > MAX_LINES) return fail({ kind: 'too-many-rows' });
  const lines: Line[] = [];
  let number = index + 1;
  let problem: MapFileProblem | null = null;
  parse<string[]>(texts.slice(index, end).join('\n'), {
    delimiter,
    step: ({ data: cells, errors }, parser) => {
      const whole = cells.join('');
      if (errors.length > 0) problem = { kind: 'open-quote', line: number };
      else if (whole.trim()) lines.push({ number, cells });
      if (lines.length > MAX_MAP_ROWS + 1) problem = { kind: 'too-many-rows' };
      if (problem) parser.abort();
      number += whole.split('\n').length;
    },
  });
  return problem ? fail(problem) : ok(lines);
}

function columnsOf({ number: line, cells }: Line): Parsed<(RowField | undefined)[]> {
  const fields = cells.map(fieldOf);
  for (const [index, heading] of cells.entries()) {
    const column = heading.trim().slice(0, 40);
    const field = fields[index];
    const words = column.toLowerCase().replace(/[\s_-]+/g, ' ');
    const [kind] = REFUSED_HEADINGS.find(([, pattern]) => !field && pattern.test(words)) ?? [];
    if (kind) return fail({ kind, line, column });
    if (field && fields.indexOf(field) < index) {
      return fail({ kind: 'repeated-column', line, column });
    }
  }
  const column = REQUIRED_COLUMNS.find((each) => !fields.includes(each));
  return column ? fail({ kind: 'missing-column', line, column }) : ok(fields);
}

function rowsOf([header, ...lines]: Line[], delimiter: string): Parsed<MapRow[]> {
  if (!header) return fail({ kind: 'no-header' });
  const columns = columnsOf(header);
  if (!columns.ok) return columns;
  if (lines.length === 0) return fail({ kind: 'no-rows' });

  const places = COLUMNS.map((field) => [field, columns.value.indexOf(field)] as const);
  const textOf = ({ cells }: Line): RowText =>
    Object.fromEntries(
      places.map(([field, index]) => [field, unguarded(cells[index]?.trim() ?? '')])
    ) as RowText;
  const marks = new Set(lines.flatMap((line) => decimalMarkOf(textOf(line).multiplier) ?? []));
  const [usedMark = delimiter === ',' ? '.' : null] = marks;
  const decimalMark: DecimalMark | null = marks.size > 1 ? null : usedMark;

  const rows = new Map<string, MapRow>();
  for (const line of lines) {
    const text = textOf(line);
    // An unquoted 0,1 between commas pushes its 1 into the unit, and the rest to the right.
    const extra = line.cells.slice(header.cells.length);
    if (extra.join('').trim() !== '' || (extra.length > 0 && /^\d+$/.test(text.unit))) {
      return fail({ kind: 'extra-cells', line: line.number });
    }
    const row = parseRow(text, { isTaken: (name) => rows.has(name), decimalMark });
    if (!row.ok) return fail({ kind: 'bad-row', line: line.number, problem: row.problem });
    rows.set(row.value.name, row.value);
  }
  return ok([...rows.values()]);
}

function textLinesOf(bytes: Uint8Array): Parsed<string[]> {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;
  if (isZip) return fail({ kind: 'workbook' });
  try {
    return ok(new TextDecoder('utf-8', { fatal: true }).decode(bytes).split(/\r\n?|\n/));
  } catch {
    return fail({ kind: 'not-utf8' });
  }
}

export function checkMapFileSize(size: number): Parsed<null> {
  return size > MAX_MAP_FILE_BYTES ? fail({ kind: 'too-large' }) : ok(null);
}

/** Reads a register map from CSV as spreadsheets save it, and stops at its first error. */
export function parseMapFile(bytes: Uint8Array): Parsed<MapRow[]> {
  const size = checkMapFileSize(bytes.length);
  const texts = size.ok ? textLinesOf(bytes) : size;
  if (!texts.ok) return texts;
  const header = findHeader(texts.value);
  if (!header) return fail({ kind: 'no-header' });
  const lines = linesOf(texts.value, header);
  return lines.ok ? rowsOf(lines.value, header.delimiter) : lines;
}

export function writeMapFile(rows: readonly MapRow[]): string {
  return writeCsv(
    COLUMNS,
    rows.map(textOfRow).map((text) => COLUMNS.map((column) => text[column]))
  );
}

/** A map goes by the name of its file. */
export const mapNameOf = (fileName: string): string => fileName.replace(/\.(csv|tsv|txt)$/i, '');
