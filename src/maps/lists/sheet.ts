import { manualAddressOf } from '@/points/manual-address';
import { WORD_ORDERS, type WordOrder } from '@/points/slot';
import { fail, ok, type Result } from '@/utils/result';
import { decimalMarkOf, type DecimalMark } from '../cell-numbers';
import { MAX_MAP_ROWS, type MapRow } from '../map-row';
import { LIMIT_FIELDS, MAX_NAME_LENGTH, parseRow, parseTable } from '../row-input';
import type { Answers, Entry, ListProblem, Question, RegisterList, SkipReason } from './list';
import { addressColumnOf, type AddressColumn } from './sheet-addresses';
import { isBitsType, isBlank } from './sheet-cells';
import { cellOf, layoutOf, type Column, type Layout, type Topic } from './sheet-columns';
import { sortLines, type ValueLine } from './sheet-entries';
import { sheetLinesOf, type SheetLines } from './sheet-lines';
import { scalingColumnsOf, scalingOf, type ScalingColumn } from './sheet-scaling';
import { doubtsOrder, statedOrder, statesFactor } from './sheet-statements';

const EXAMPLE_LENGTH = 24;
const TEXT_TOPICS: (Topic | undefined)[] = ['name', 'description', 'notes', 'aside'];
const NUMBER_TOPICS: (Topic | undefined)[] = ['multiplier', 'divisor', 'factor', 'offset'];

type SheetEntry = Entry & ValueLine;

class Sheet implements RegisterList {
  readonly entries: SheetEntry[];
  private readonly mark: DecimalMark | null;
  private readonly addresses: AddressColumn;
  private readonly scaling: ScalingColumn[];
  private readonly order: WordOrder | undefined;
  /** What the length column gives for one register: it may count bytes or bits. */
  private readonly lengthStep: number;
  private readonly sharedPlaces = new Set<string>();
  private readonly misfits = new Map<SheetEntry, SkipReason>();

  constructor(
    lines: SheetLines,
    private readonly layout: Layout,
    fileName: string
  ) {
    const { columns, isOwn } = layout;
    const { title, delimiter } = lines;
    const { values, remarks } = sortLines(lines, layout, fileName);
    this.entries = values.map((value) => {
      const entry: SheetEntry = {
        ...value,
        name: value.cells.name ?? value.cells.description ?? '',
        line: value.source.number,
        unitId: value.cells.unitId,
        rowFor: (answers) => this.rowOf(entry, answers),
      };
      return entry;
    });
    const sources = this.entries.map(({ source }) => source);

    const numbers = columns.filter(({ topic }) => NUMBER_TOPICS.includes(topic));
    const marks = new Set(
      sources.flatMap((line) => numbers.flatMap((each) => decimalMarkOf(cellOf(line, each)) ?? []))
    );
    const [usedMark = delimiter === ',' ? '.' : null] = marks;
    this.mark = marks.size > 1 ? null : usedMark;

    const [first, ...others] = columns.filter(({ topic }) => topic === 'address') as [
      Column,
      ...Column[],
    ];
    const context = { lines: sources, remarks, mark: this.mark, isOwn };
    this.addresses = addressColumnOf(first, others, context);
    this.scaling = scalingColumnsOf(layout, sources, title);
    const order = statedOrder(title) ?? (isOwn ? 'high-first' : undefined);
    this.order = doubtsOrder(remarks, order) ? undefined : order;
    if (!isOwn) this.findMisfits();

    const steps = this.entries.map(
      ({ cells, type }) => parseInt(cells.length ?? '', 10) / (type?.size ?? NaN)
    );
    const [step = 1, ...otherSteps] = new Set(steps.filter(Boolean));
    this.lengthStep = otherSteps.length === 0 && [2, 16].includes(step) ? step : 1;

    const places = new Set<string>();
    for (const place of this.entries.map((entry) => this.placeKeyOf(entry))) {
      (places.has(place) ? this.sharedPlaces : places).add(place);
    }
  }

  private placeKeyOf({ table, source }: SheetEntry): string {
    return `${table} ${this.addresses.listed(source)}`;
  }

  private orderOf({ source, cells, type }: SheetEntry): string | undefined {
    const own = cells.order ?? type?.order;
    return own ?? (doubtsOrder(source.cells.join(), this.order) ? undefined : this.order);
  }

  /** A maker gives each half of a long number a row, or merges one type's cell over many rows. */
  private findMisfits(): void {
    const startOf = (entry?: SheetEntry): number =>
      Number(entry && this.addresses.listed(entry.source));
    let long: SheetEntry | undefined;
    for (const [index, entry] of this.entries.entries()) {
      const size =
        (long?.table === entry.table && long?.unitId === entry.unitId && long?.type?.size) || 1;
      const distance = startOf(entry) - startOf(long);
      const isOneWord = startOf(this.entries[index + 1]) === startOf(entry) + 1;
      if (long && distance > 0 && distance < size) {
        this.misfits.set(entry, {
          kind: 'inside-another',
          found: long.name.slice(0, MAX_NAME_LENGTH),
        });
      } else if (size > 1 && !entry.cells.type && !entry.cells.length && !isOneWord) {
        this.misfits.set(entry, { kind: 'missing', field: 'type', found: '' });
      } else long = entry;
    }
  }

  questionsFor(answers: Answers): Question[] {
    const { entries, addresses } = this;
    const typed = entries.filter(({ type }) => type);
    const hasTableDigits = addresses.numberingFor(answers) === '40001';
    const listed = ({ source }: SheetEntry): number => Number(addresses.listed(source, answers));
    const isManual = (entry: SheetEntry): unknown => manualAddressOf(String(listed(entry)));
    const example = entries.find(addresses.numberings.includes('40001') ? isManual : listed);
    const questions: Question[] = [
      {
        id: 'digits',
        kind: 'digits',
        options: ['hex', 'decimal'],
        concerns: addresses.mayBeHex ? entries : [],
      },
      {
        id: 'addresses',
        kind: 'addresses',
        options: addresses.numberings,
        example: example ? listed(example) : 0,
        concerns: example ? entries : [],
      },
      {
        id: 'table',
        kind: 'table',
        options: ['holding', 'input'],
        concerns: hasTableDigits ? [] : typed.filter(({ table }) => table === undefined),
      },
      ...this.scaling.map((column): Question => {
        const { id, heading, meanings: options } = column;
        const concerns = typed.filter(({ source }) => !isBlank(cellOf(source, column)));
        // Under most answers, a 0 or a 1 gives the same value.
        const isTelling = ({ source }: SheetEntry): boolean =>
          !/^[01]$/.test(cellOf(source, column));
        const telling = concerns.some(isTelling) ? concerns.filter(isTelling) : concerns;
        const example = telling[0]
          ? cellOf(telling[0].source, column).slice(0, EXAMPLE_LENGTH)
          : '';
        return { id, kind: 'column', heading, options, example, concerns: telling };
      }),
      {
        id: 'order',
        kind: 'order',
        options: WORD_ORDERS,
        concerns: typed.filter((entry) => (entry.type?.size ?? 1) > 1 && !this.orderOf(entry)),
      },
    ];
    const open = questions.filter(
      ({ options, concerns }) => options.length > 1 && concerns.length > 0
    );
    return open.filter((question) => question === open.find(({ id }) => id === question.id));
  }

  /** In the app's own columns a bad cell is a slip of the hand, which the user can mend. */
  isFatal(reason: SkipReason): boolean {
    const isSlip = 'field' in reason ? reason.field !== 'type' : reason.kind === 'extra-cells';
    return this.layout.isOwn && isSlip;
  }

  private rowOf(entry: SheetEntry, answers: Answers): Result<MapRow, SkipReason> {
    const { name, source, type, table = answers.table ?? '' } = entry;
    const { mark } = this;
    const cell = (topic: Topic): string => entry.cells[topic] ?? '';
    const optional = (topic: Topic): string =>
      !this.layout.isOwn && isBlank(cell(topic)) ? '' : cell(topic);
    if (entry.hasOtherHeadings) return fail({ kind: 'other-headings' });
    // An unquoted 0,1 between commas pushes its 1 into the unit, and the rest to the right.
    const extra = source.cells.slice(this.layout.columns.length);
    if (extra.some(Boolean) || (extra.length > 0 && /^\d+$/.test(cell('unit')))) {
      return fail({ kind: 'extra-cells' });
    }
    if (!isBlank(cell('formula'))) return fail({ kind: 'formula' });
    const isHalf = type?.isByte && this.sharedPlaces.has(this.placeKeyOf(entry));
    const isInRegister = ['holding', 'input'].includes(parseTable(table) ?? '');
    if (isHalf || !isBlank(cell('bit')) || (isInRegister && isBitsType(cell('type')))) {
      return fail({ kind: 'bit-field' });
    }

    const stated = { table: parseTable(table), lastCell: cell('lastAddress') };
    const hasTableDigits = this.addresses.numberingFor(answers) === '40001';
    if (hasTableDigits && entry.table === undefined) stated.table = undefined;
    const place = this.addresses.locate(source, stated, answers);
    if (!place.ok) return place;
    const length =
      place.value.length ?? (parseInt(cell('length'), 10) / this.lengthStep || undefined);
    if (type?.size && (length ?? type.size) !== type.size) {
      return fail({ kind: 'length-misfit', found: String(length) });
    }

    const misfit = this.misfits.get(entry);
    if (misfit) return fail(misfit);

    const unit = optional('unit');
    const scaling = scalingOf(source, this.scaling, answers, { mark, unit });
    if (!scaling.ok) return scaling;
    const description = cell('description') === name ? '' : cell('description');
    const row = parseRow(
      {
        name,
        table: place.value.table ?? table,
        address: String(place.value.address),
        type: type?.name === 'string' && length ? `string:${length}` : (type?.name ?? cell('type')),
        order: this.orderOf(entry) ?? answers.order,
        ...scaling.value,
        markers: optional('markers'),
        ...Object.fromEntries(LIMIT_FIELDS.map((field) => [field, optional(field)])),
        unit,
        role: cell('role'),
        notes: cell('notes') || description,
      },
      { decimalMark: mark }
    );
    const found = row.ok && this.unusedFactorOf(entry, row.value);
    return found ? fail({ kind: 'factor-in-text', found: found.slice(0, MAX_NAME_LENGTH) }) : row;
  }

  /** Some makers give a whole number's factor only in its name or its remark. */
  private unusedFactorOf({ source, cells }: SheetEntry, row: MapRow): string | undefined {
    const isScaled = row.multiplier !== '1' || (cells.multiplier ?? cells.divisor ?? cells.factor);
    if (this.layout.isOwn || isScaled || !row.type.includes('int')) return undefined;
    return this.layout.columns
      .filter(({ topic }) => TEXT_TOPICS.includes(topic))
      .map((column) => cellOf(source, column))
      .find(statesFactor);
  }
}

/** A register list from CSV, in the app's own columns or a maker's. */
export function parseSheet(text: string, fileName: string): Result<RegisterList, ListProblem> {
  const sheet = sheetLinesOf(text);
  if (!sheet.ok) return sheet;
  const { header, lines } = sheet.value;
  if (lines.length === 0) return fail({ kind: 'no-rows' });
  const layout = layoutOf(header, lines);
  if (!layout.ok) return layout;

  const list = new Sheet(sheet.value, layout.value, fileName);
  if (list.entries.length > MAX_MAP_ROWS) return fail({ kind: 'too-many-rows' });
  return list.entries.length > 0 ? ok(list) : fail({ kind: 'no-rows' });
}
