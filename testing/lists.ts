import '@tools/text-decoder';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { t } from '@/i18n';
import { openQuestionsOf, rowsOf } from '@/maps/lists/list';
import { parseMapFile } from '@/maps/map-file';
import { slotOf } from '@/maps/map-source';
import { parseRow } from '@/maps/row-input';
import { TABLES } from '@/modbus/tables';
import { readingOf } from '@/points/decode';
import { NUMBER_FORMATS } from '@/points/range-source';
import { REFERENCE_DATA } from '@tools/stand-in/image-files';
import { RegisterMap } from '@tools/stand-in/registers';
import { valuesOf } from './protocol';

/** What a file comes to: an error in words, its open questions, or its rows. */
export function imported(content, answers = {}, fileName = 'list.csv') {
  const list = parseMapFile(Buffer.from(content), fileName);
  if (!list.ok) return { error: t.problems.mapFile(list.problem) };
  const open = openQuestionsOf(list.value, answers);
  if (open.length > 0)
    return { asks: Object.fromEntries(open.map(({ id, options }) => [id, options])) };
  const taken = rowsOf(list.value, answers);
  if (!taken.ok) return { error: t.problems.mapFile(taken.problem) };
  const { rows, skipped } = taken.value;
  return {
    rows,
    skipped: skipped.map((each) => `${each.name}: ${t.lists.skipReason(each.reason)}`),
  };
}

/** A row's exact value for these words, or null where it is not available. */
export function valueFor(row, words, markers?) {
  const slot = slotOf(row, markers);
  return valuesOf([readingOf(slot, words.slice(0, slot.point.size))])[row.name];
}

const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[-='+@a",;:#\t]{0,5}$/));
const rarely = (...texts) => fc.constantFrom('', '', '', '', '', '', ...texts);
const rowText = fc.record({
  name: fc.oneof(text, fc.constantFrom('070', 'null', 'yes', '<<', 'Total')),
  table: fc.constantFrom('holding', 'input', ...TABLES),
  address: fc.nat(65535).map(String),
  type: fc.constantFrom(...NUMBER_FORMATS, 'string:4', 'bit', 'bit:0', 'bit:9'),
  order: fc.constantFrom('', 'high-first', 'low-first', 'BADC', 'DCBA'),
  multiplier: fc.constantFrom('', '', '0.001', '-0.1', '1.125', '1000', '1e-9'),
  offset: rarely('-273.15', '1.125'),
  markers: rarely('0xFFFF', '0x8000', '0', '0xFFFFFFFFFFFFFFFF', '0x7F7FFFFF', '1 2'),
  atLeast: rarely('0'),
  atMost: rarely('100'),
  zeroWithin: rarely('0.5'),
  unit: fc.oneof(text, fc.constantFrom('kW', '0.1V', '1/min')),
  role: fc.constantFrom('', '', '', 'power', 'alarm'),
  notes: text,
});

/** Any map that the form or a file could make. */
export const anyRows = fc
  .array(rowText, { minLength: 8, maxLength: 20 })
  .map((texts) => {
    const rows = [];
    const isTaken = (name) => rows.some((row) => row.name === name);
    for (const each of texts) {
      const row = parseRow(each, { isTaken, decimalMark: '.' });
      if (row.ok) rows.push(row.value);
    }
    return rows;
  })
  .filter((rows) => rows.length > 0);

/** Lists from the reference data, each with a device's registers and the values that it should give. */
export function referenceLists() {
  const folder = join(REFERENCE_DATA, 'lists');
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return names
    .filter((name) => !name.endsWith('.json'))
    .map((name) => {
      const path = join(folder, name);
      const expected = JSON.parse(readFileSync(path.replace(/\w+$/, 'expected.json'), 'utf8'));
      const registers = new RegisterMap();
      for (const table of ['holding', 'input']) {
        for (const [address, word] of Object.entries(expected[table])) {
          registers.set(table, Number(address), [word]);
        }
      }
      return { name, path, registers, ...expected };
    });
}
