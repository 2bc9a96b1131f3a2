import { parseTable } from '../row-input';
import { sheetTypeOf, tableOfFunction, type SheetType } from './sheet-cells';
import { headerIn, type Layout, type Topic } from './sheet-columns';
import type { Line, SheetLines } from './sheet-lines';
import { statedTable } from './sheet-statements';

const TOTAL = /^((sub|grand )?totals?|sum|summe|gesamt):?$/i;

/** A line that stands for a value. */
export interface ValueLine {
  source: Line;
  /** The first that is filled, of a topic that has several columns. */
  cells: Partial<Record<Topic, string>>;
  /** Its own cell, or else what its section or the file says. Undefined where that is open. */
  table: string | undefined;
  type: SheetType | undefined;
  /** It stands under a later header, whose columns are not the first one's. */
  hasOtherHeadings: boolean;
}

function cellsByTopic({ cells }: Line, { columns }: Layout): ValueLine['cells'] {
  const byTopic: ValueLine['cells'] = {};
  for (const { topic, index } of columns) {
    if (topic && cells[index]) byTopic[topic] ??= cells[index];
  }
  return byTopic;
}

/** Tells a sheet's values from its remarks: the title, sections, totals and units. */
export function sortLines(
  { title, lines }: SheetLines,
  layout: Layout,
  fileName: string
): { values: ValueLine[]; remarks: string } {
  const hasTables = layout.columns.some(({ topic }) => topic === 'table' || topic === 'function');
  const values: ValueLine[] = [];
  const remarks = [title];
  let ofFile = statedTable(fileName);
  let ofSection = statedTable(title);
  let hasOtherHeadings = false;
  for (const source of lines) {
    const header = headerIn(source, layout);
    if (header) {
      // Straight below the first header, it is a translation.
      hasOtherHeadings = header === 'other' && values.length > 0;
      continue;
    }
    const cells = cellsByTopic(source, layout);
    const filled = source.cells.filter(Boolean);
    const ownTable = cells.table ?? tableOfFunction(cells.function ?? '') ?? cells.function ?? '';
    const type = sheetTypeOf(cells.type ?? '');
    const isTotal = filled.some((each) => TOTAL.test(each));
    const hasAddress = /^([^([\d]*\d|x?[a-f]{2,4}h?$)/i.test(cells.address ?? '') && !isTotal;
    if (filled.length === 1 || !(hasAddress || type || parseTable(ownTable))) {
      remarks.push(filled.join(' '));
      const stated = statedTable(filled.join(' '));
      // Once a section has named another table, the file's name no longer speaks for the next.
      if (ofSection && ofSection !== ofFile) ofFile = undefined;
      if (stated || filled.length === 1) ofSection = stated;
      continue;
    }
    values.push({
      source,
      cells,
      table: hasTables ? ownTable : (ofSection ?? ofFile),
      type: cells.type || layout.isOwn ? type : sheetTypeOf('uint16'),
      hasOtherHeadings,
    });
  }
  return { values, remarks: remarks.join('\n') };
}
