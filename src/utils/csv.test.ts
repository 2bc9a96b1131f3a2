import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { SEEDED } from '@testing/protocol';
import { unguarded, writeCsv } from './csv';

const cellsOf = (text) => parse(text, { delimiter: ',', newline: '\r\n' }).data[1];

test('a formula is written as text, and a negative number as a number', () => {
  const cells = ['=1+1', '@SUM(A1)', ' +2', '-A1', '=1\n+1', '-0.1', -5, null];
  expect(cellsOf(writeCsv(['a'], [cells]))).toEqual([
    "'=1+1",
    "'@SUM(A1)",
    "' +2",
    "'-A1",
    "'=1\n'+1",
    '-0.1',
    '-5',
    '',
  ]);
});

test.each([',', ';', '\t'])(
  'no text is a formula in a spreadsheet that splits at %j',
  (delimiter) => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[-='+@ a",;\t\r\n]{0,8}$/)), (cells) => {
        const pieces = writeCsv(['a'], [cells]).split(new RegExp(`[${delimiter}\r\n]`));
        const { data } = parse(writeCsv(['a'], [cells]), { delimiter });
        const seen = [...data.flat(), ...(delimiter === ',' ? [] : pieces)];
        expect(seen.filter((cell) => /^[\s"]*[=+\-@]/.test(cell))).toEqual([]);
      }),
      { ...SEEDED, examples: [[['Roof;=1+1', 'Barn\n@SUM(A1)']]] }
    );
  }
);

test('any text comes back as it was written', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-='+@ 1a",;\n]{0,6}$/));
  fc.assert(
    fc.property(fc.array(text, { minLength: 2 }), (cells) => {
      expect(cellsOf(writeCsv(['a'], [cells])).map(unguarded)).toEqual(cells);
    }),
    SEEDED
  );
});
