import type { Table } from '@/modbus/tables';
import type { WordOrder } from '@/points/slot';
import type { ColumnMeaning } from './list';

// What a sheet says of itself in a title, a heading or its file's name, in English or German.

/** A text that says both, or denies something, settles nothing. */
function onlyOne<Value extends string>(
  text: string,
  patterns: Partial<Record<Value, RegExp>>
): Value | undefined {
  if (/\b(not|nicht)\b/i.test(text)) return undefined;
  const said = (Object.keys(patterns) as Value[]).filter((value) => patterns[value]?.test(text));
  return said.length === 1 ? said[0] : undefined;
}

export const statedTable = (text: string): Table | undefined =>
  onlyOne<Table>(text, {
    holding: /holding.?reg|holding.{1,5}input|\b(fc|fun[ck]tions? ?(code)?):? ?(0x)?0?3\b/i,
    input: /input.?reg|input.{1,5}holding|\b(fc|fun[ck]tions? ?(code)?):? ?(0x)?0?4\b/i,
    discrete: /discrete.?input/i,
    coil: /^coils\b/i,
  });

export const statedBase = (text: string): '0' | '1' | undefined =>
  onlyOne<'0' | '1'>(text, {
    0: /\b(0|zero|null).?bas(ed|iert)|addresses (start at|count from) 0\b/i,
    1: /\b(1|one|eins).?bas(ed|iert)|addresses (start at|count from) 1\b/i,
  });

export const statedOrder = (text: string): WordOrder | undefined =>
  onlyOne<WordOrder>(text, {
    'high-first': /high.?word (first|zuerst)/i,
    'low-first': /low.?word (first|zuerst)/i,
  });

/** Whether a text speaks of the word order, and may mean another than this. */
export function doubtsOrder(text: string, order: WordOrder | undefined): boolean {
  const other =
    order === 'low-first'
      ? /high.?word|big.?endian|\b(ABCD|MSW)\b/i
      : /low.?(word|first)|little.?endian|swap|\b(CDAB|DCBA|LSW)\b/i;
  return other.test(text);
}

/** A factor among words, as in "Voltage (0.1V)", "x10" or "value / 100". */
export const statesFactor = (text: string): boolean =>
  /(?:\bx|[×*÷]|(?:^|\s)\/|\bby) ?(?:10+|0[.,]0*1)\b|(?:^|[\s([:])0[.,]0*1(?!\d)/i.test(text);

/** As in "value = raw × factor + offset". */
export function statedMeaning(text: string, heading: string): ColumnMeaning | undefined {
  if (heading === '') return undefined;
  return onlyOne<ColumnMeaning>(text.toLowerCase().replaceAll(heading.toLowerCase(), '§'), {
    multiply: /= ?(raw|rohwert)( value)? ?[×*x·] ?§/,
    divide: /= ?(raw|rohwert)( value)? ?[/÷] ?§/,
    add: /= ?(raw|rohwert)[^=+(\n]{0,40}\+ ?§/,
  });
}
