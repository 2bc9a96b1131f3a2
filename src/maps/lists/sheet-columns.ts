import { fail, ok, type Result } from '@/utils/result';
import { folded, parseOrder, parseTable, spellings, type RowField } from '../row-input';
import type { ListProblem } from './list';
import { isBlank, isNumeral, placeOf, sheetTypeOf } from './sheet-cells';
import type { Line } from './sheet-lines';

/** What a column is about. An `aside` changes no value, and a `factor` may multiply or divide. */
export type Topic =
  | RowField
  | 'description'
  | 'id'
  | 'function'
  | 'length'
  | 'lastAddress'
  | 'unitId'
  | 'divisor'
  | 'factor'
  | 'formula'
  | 'bit'
  | 'aside';

const TOPICS = spellings<Topic>({
  name: `name title label variablename documentedname registername signalname parametername
    parameter signal variable objectdesignation designation bezeichnung titel`,
  description: 'description info beschreibung',
  table: 'table registertype registertyp objecttype',
  function: 'function functioncode fc funktionscode',
  address: `address addr register reg registeraddress modbusaddress startaddress registernumber
    modbusregister addrstart adresse registeradresse modbusadresse`,
  id: 'id',
  lastAddress: 'addrend endaddress',
  length: 'length len registercount registers numberofregisters count quantity words länge',
  type: 'type datatype format size sizeofvariable typ datentyp',
  order: 'order wordorder',
  multiplier: 'multiplier multiplikator',
  divisor: 'divisor divider divisionfactor teiler',
  factor: 'factor scale scalefactor scaling scalingfactor gain faktor',
  offset: 'offset',
  formula: 'formula formel',
  bit: 'bit',
  markers: 'notavailable marker nan nanvalue',
  atLeast: 'atleast',
  atMost: 'atmost',
  zeroWithin: 'zerowithin',
  unit: 'unit units uom unitofmeasurement einheit',
  unitId: 'unitid slave slaveid slaveaddress deviceid deviceaddress',
  role: 'role',
  notes: 'notes note bemerkung',
  aside: `access rw r/w read/write writable writeable zugriff min max minimum maximum minvalue
    maxvalue default defaultvalue initialvalue factorysetting range values no nr # group category
    comment comments remark remarks kommentar room poll readinterval wp cw isscale`,
});

/** Brackets may say more of an address, as in "Address (hex)". Elsewhere they may hold a factor. */
export function topicOf(heading: string): Topic | undefined {
  const name = folded(heading).replace(/[.:]/g, '');
  const isAddress = TOPICS.get(name.replace(/[([].*|hex|dec(imal)?|dez/g, '')) === 'address';
  return isAddress ? 'address' : TOPICS.get(name);
}

export interface Column {
  /** From 0. */
  index: number;
  heading: string;
  /** Undefined for a column that the app does not know. */
  topic?: Topic;
}

export interface Layout {
  columns: Column[];
  /** The app's own columns, whose addresses count from 0 and whose high word comes first. */
  isOwn: boolean;
}

export const cellOf = ({ cells }: Line, column: Column | undefined): string =>
  (column && cells[column.index]) ?? '';

/** Whether a line below the header is a header too, and has the same columns. */
export function headerIn({ cells }: Line, { columns }: Layout): 'same' | 'other' | null {
  if (!cells.some((cell) => /ad|reg/i.test(cell) && topicOf(cell) === 'address')) return null;
  const topics = cells.map(topicOf);
  if (new Set(topics.filter(Boolean)).size < 3 || cells.some(isNumeral)) return null;
  const isSame = columns.every(({ heading, index }) => {
    const topic = topicOf(heading);
    return topic ? topic === topics[index] : folded(heading) === folded(cells[index] ?? '');
  });
  return isSame ? 'same' : 'other';
}

/** "Type" and "Size" head a type in one list, and a table, R/W or a length in the next. */
function topicByCells(topic: Topic | undefined, cells: string[]): Topic | undefined {
  const mostly = (test: (cell: string) => unknown): boolean =>
    cells.filter(test).length > cells.length / 2;
  if (cells.length === 0 || topic === 'role') return 'aside';
  if (mostly((cell) => /^(r|w|ro|wo|rw|r\/w)$/i.test(cell)) && topic !== 'unit') return 'aside';
  if (topic === undefined || topic === 'type' || topic === 'table') {
    if (mostly(parseTable)) return 'table';
    if (mostly(sheetTypeOf)) return 'type';
    if (mostly(parseOrder)) return 'order';
  }
  const isMisnamed =
    topic === 'table' ||
    (topic === 'unit' && cells.every(isNumeral)) ||
    (topic === 'order' && !mostly(parseOrder));
  if (isMisnamed) return undefined;
  const holdsWords = mostly((cell) => /^\D+$/.test(cell) && !parseTable(cell) && !placeOf(cell));
  return holdsWords && ['address', 'function', 'length'].includes(topic ?? '') ? 'name' : topic;
}

const OWN_HEADINGS = [['name'], ['table'], ['address'], ['type', 'datatype']];
/** Of any other topic, a second column could contradict the first. */
const REPEATABLE: Topic[] = ['name', 'description', 'address', 'id', 'notes', 'aside', 'factor'];

export function layoutOf(header: Line, lines: Line[]): Result<Layout, ListProblem> {
  const names = header.cells.map(folded);
  const isOwn = OWN_HEADINGS.every((each) => each.some((name) => names.includes(name)));
  const columns = header.cells.map((heading, index): Column => {
    const topic = topicOf(heading);
    if (isOwn) {
      const isSecond = OWN_HEADINGS.some(
        (own) => own[0] === topic && !own.includes(folded(heading))
      );
      return { index, heading, topic: isSecond || topic === 'function' ? undefined : topic };
    }
    const cells = lines.map((line) => line.cells[index] ?? '').filter((cell) => !isBlank(cell));
    const isLength = folded(heading) === 'size' && cells.some(isNumeral);
    return { index, heading, topic: isLength ? 'length' : topicByCells(topic, cells) };
  });
  const first = (topic: Topic): Column | undefined => columns.find((each) => each.topic === topic);
  const id = first('id');
  if (id && !first('address')) id.topic = 'address';
  // A list of plain words may leave every type empty.
  const emptyType = columns.find(
    (column) => topicOf(column.heading) === 'type' && !lines.some((line) => cellOf(line, column))
  );
  if (emptyType && !first('type')) emptyType.topic = 'type';

  const line = header.number;
  const repeated = columns.find(({ topic, heading, index }) => {
    if (!topic || topic === 'aside') return false;
    return REPEATABLE.includes(topic)
      ? isOwn && names.indexOf(folded(heading)) < index
      : first(topic)?.index !== index;
  });
  if (repeated) return fail({ kind: 'repeated-column', line, column: repeated.heading });
  const missing = (['name', 'address', 'type'] as const).find(
    (topic) => !first(topic) && !(topic === 'name' && first('description'))
  );
  return missing ? fail({ kind: 'missing-column', line, column: missing }) : ok({ columns, isOwn });
}
