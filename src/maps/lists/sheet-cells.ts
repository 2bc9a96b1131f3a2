import type { Table } from '@/modbus/tables';
import type { WordOrder } from '@/points/slot';
import { isNumberType, sizeOfType } from '../map-row';
import { folded, parseTable, parseType } from '../row-input';

export const isBlank = (cell: string): boolean => /^([-–—/]*|n\/?a)$/i.test(cell);

export const isNumeral = (cell: string): boolean => /^[-−+]?[\d.,]+(e[-+]?\d+)?$/i.test(cell);

export interface SheetType {
  /** As the app's own files write it, but `string` where the length is given elsewhere. */
  name: string;
  /** Of a number, in registers. */
  size?: number;
  order?: WordOrder;
  /** It fills its register, unless another shares that. */
  isByte?: boolean;
}

/** A type as makers write it. */
export function sheetTypeOf(cell: string): SheetType | undefined {
  const word = folded(cell);
  if (/^(u8|uint8|byte)$/.test(word)) return { name: 'uint16', size: 1, isByte: true };
  if (/^(s8|i8|s?int8)$/.test(word)) return { name: 'int16', size: 1, isByte: true };
  const [isText, length] = /^(?:str|string|ascii)(?:[:[(](\d+)[\])]?)?$/.exec(word) ?? [];
  if (isText) return { name: length ? `string:${length}` : 'string' };

  // ioBroker's endings: big-endian, and swapped words.
  const [, bare = word, ending] = /^(.+)(be|sw)$/.exec(word) ?? [];
  const type = parseType(bare)?.type;
  if (!type || !isNumberType(type)) return undefined;
  const order = ending === 'sw' ? 'low-first' : 'high-first';
  return { name: bare, size: sizeOfType(type), ...(ending && { order }) };
}

export const isBitsType = (cell: string): boolean => /^([1-9]|1[0-5])?bits?$/.test(folded(cell));

const TABLE_BY_FUNCTION: (Table | undefined)[] = [
  undefined,
  'coil',
  'discrete',
  'holding',
  'input',
];

/** Of "03/06/16", the first is the function that reads. */
export function tableOfFunction(cell: string): Table | undefined {
  const code = /^(?:fc ?|0x)?0?([1-4])h?\b/i.exec(cell)?.[1];
  return TABLE_BY_FUNCTION[Number(code)] ?? parseTable(cell);
}

export interface Place {
  first: string;
  /** The end of a range, as in `0x0035~0x0048`. */
  last?: string;
  /** As in `5.b8`. */
  isBits: boolean;
}

const ADDRESS = String.raw`(?:0?x)?[\da-f]{1,6}h?`;
const PLACE = new RegExp(
  String.raw`^(${ADDRESS})(?: ?(?:[-–~]|\.\.+) ?(${ADDRESS})|([.:]b(?:it)?\d+))?$`,
  'i'
);

export function placeOf(cell: string): Place | undefined {
  const [, first, last, bits] = PLACE.exec(cell) ?? [];
  return first ? { first, last, isBits: bits !== undefined } : undefined;
}
