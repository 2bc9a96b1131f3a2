import type { Table } from '@/modbus/tables';
import type { WordOrder } from '@/points/slot';
import { fail, ok, type Result } from '@/utils/result';
import type { MapRow } from '../map-row';
import { MAX_NAME_LENGTH, oneLine, type RowProblem } from '../row-input';

export const LIST_LIMITS = {
  bytes: 2 * 1024 * 1024,
  columns: 64,
  depth: 32,
  aliases: 10000,
  /** That `<<` brings into one entry. */
  mergedKeys: 100,
};

/** Why one entry gives no value. */
export type SkipReason =
  | RowProblem
  | { kind: 'formula' | 'bit-field' | 'zero-factor' | 'two-factors' | 'extra-cells' }
  | { kind: 'other-headings' }
  | {
      kind:
        | 'length-misfit'
        | 'other-numbering'
        | 'other-unit'
        | 'changed-by-column'
        | 'factor-in-text'
        | 'inside-another'
        | 'not-a-sensor'
        | 'unknown-key'
        | 'unsupported'
        | 'elsewhere';
      found: string;
    };

/** Why a whole file gives none. */
export type ListProblem =
  | { kind: 'too-large' | 'too-many-rows' | 'too-many-columns' | 'too-deep' | 'too-many-aliases' }
  | { kind: 'workbook' | 'no-header' | 'no-rows' | 'no-sensors' }
  | { kind: 'open-quote'; line: number }
  | { kind: 'missing-column' | 'repeated-column'; line: number; column: string }
  | { kind: 'not-yaml'; line?: number; found: string }
  | ({ kind: 'bad-entry' } & Skipped);

export interface Skipped {
  name: string;
  line?: number;
  reason: SkipReason;
}

export type ColumnMeaning =
  'multiply' | 'divide' | 'exponent' | 'decimals' | 'add' | 'ignore' | 'skip-rows';
/** What the list calls the first holding register. */
export type Numbering = '0' | '1' | '40001';

/** Something that a list leaves open, and that changes its values. */
export type Question = { id: string; concerns: readonly Entry[] } & (
  | { kind: 'unit'; options: string[] }
  | { kind: 'digits'; options: ('hex' | 'decimal')[] }
  | { kind: 'addresses'; options: Numbering[]; example: number }
  | { kind: 'table'; options: Table[] }
  | { kind: 'order'; options: readonly WordOrder[] }
  | { kind: 'column'; options: ColumnMeaning[]; heading: string; example: string }
);

/** The chosen option, by the question's id. */
export type Answers = Readonly<Record<string, string | undefined>>;

export interface Entry {
  name: string;
  line?: number;
  /** The device that it is for, in a list that says so. */
  unitId?: string;
  rowFor(answers: Answers): Result<MapRow, SkipReason>;
}

/** A sheet or a YAML file, before its questions are answered. */
export interface RegisterList {
  entries: readonly Entry[];
  questionsFor?(answers: Answers): Question[];
  /** Whether this is a slip that refuses the file, and not an entry that the app cannot take. */
  isFatal?(reason: SkipReason): boolean;
}

export interface ListRows {
  rows: MapRow[];
  skipped: Skipped[];
}

export const unitIdsOf = ({ entries }: RegisterList): string[] => [
  ...new Set(entries.flatMap(({ unitId }) => unitId ?? [])),
];

/** Every question that applies, answered or not. */
export function questionsOf(list: RegisterList, answers: Answers): Question[] {
  const options = unitIdsOf(list);
  const unit: Question = { id: 'unit', kind: 'unit', options, concerns: list.entries };
  return [...(options.length > 1 ? [unit] : []), ...(list.questionsFor?.(answers) ?? [])];
}

export function openQuestionsOf(list: RegisterList, answers: Answers): Question[] {
  return questionsOf(list, answers).filter(
    ({ id, options }) => !options.some((option) => option === answers[id])
  );
}

function rowOf(entry: Entry, answers: Answers): Result<MapRow, SkipReason> {
  const { unitId } = entry;
  const isOthers = unitId !== undefined && (answers.unit ?? unitId) !== unitId;
  return isOthers ? fail({ kind: 'other-unit', found: unitId }) : entry.rowFor(answers);
}

/** The second "Reserved" becomes "Reserved (2)". */
function withOwnNames(rows: MapRow[]): MapRow[] {
  const taken = new Set(rows.map(({ name }) => name));
  const copies = new Map<string, number>();
  return rows.map((row) => {
    let copy = copies.get(row.name) ?? 0;
    let { name } = row;
    while (copy > 0 && taken.has(name)) {
      const suffix = ` (${++copy})`;
      name = row.name.slice(0, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
    }
    copies.set(row.name, Math.max(copy, 1));
    taken.add(name);
    return { ...row, name };
  });
}

/** The values of a list whose questions all have their answers. */
export function rowsOf(list: RegisterList, answers: Answers): Result<ListRows, ListProblem> {
  const rows: MapRow[] = [];
  const skipped: Skipped[] = [];
  for (const entry of list.entries) {
    const row = rowOf(entry, answers);
    if (row.ok) rows.push(row.value);
    else
      skipped.push({
        name: oneLine(entry.name.slice(0, MAX_NAME_LENGTH)),
        line: entry.line,
        reason: row.problem,
      });
  }
  const fatal = skipped.find(({ reason }) =>
    rows.length === 0 ? reason.kind !== 'other-unit' : list.isFatal?.(reason)
  );
  if (fatal) return fail({ kind: 'bad-entry', ...fatal });
  return ok({ rows: withOwnNames(rows), skipped });
}

const SAMPLES = 3;
const SAMPLE_CANDIDATES = 30;

/**
 * A few rows as one answer would make them, with the first option for what is still open. Those
 * with a unit come first, since a person can tell whether 231 V is right, and not whether 7 is.
 */
export function sampleRowsOf(
  questions: readonly Question[],
  answers: Answers,
  { id, concerns }: Question,
  option: string
): MapRow[] {
  const firstOptions = Object.fromEntries(questions.map((each) => [each.id, each.options[0]]));
  const assumed = { ...firstOptions, ...answers, [id]: option };
  const rows: MapRow[] = [];
  for (const entry of concerns) {
    const row = rowOf(entry, assumed);
    if (row.ok && rows.push(row.value) === SAMPLE_CANDIDATES) break;
  }
  return [...rows.filter(({ unit }) => unit), ...rows.filter(({ unit }) => !unit)].slice(
    0,
    SAMPLES
  );
}
