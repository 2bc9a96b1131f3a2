import * as fc from 'fast-check';
import { t } from '@/i18n';
import { TABLES } from '@/modbus/tables';
import { NUMBER_FORMATS } from '@/points/range-source';
import { range, SEEDED } from '@testing/protocol';
import { MAX_MAP_FILE_BYTES, parseMapFile, writeMapFile } from './map-file';
import { parseRow } from './row-input';

const parse = (text) => parseMapFile(Buffer.from(text));
const errorOf = (text) => t.problems.mapFile(parse(text).problem);

const HEADER = 'name,table,address,type,order,multiplier,unit,role,notes';
const CLEAN = `${HEADER}
Output,input,5030,int32,low-first,1,W,power,
Heat,holding,31,uint16,,0.1,°C,,"Inside, at the top"
`;
const ROWS = [
  {
    name: 'Output',
    table: 'input',
    address: 5030,
    type: 'int32',
    order: 'low-first',
    multiplier: '1',
    unit: 'W',
    role: 'power',
    notes: '',
  },
  {
    name: 'Heat',
    table: 'holding',
    address: 31,
    type: 'uint16',
    order: 'high-first',
    multiplier: '0.1',
    unit: '°C',
    role: null,
    notes: 'Inside, at the top',
  },
];
const withDelimiter = (delimiter) => CLEAN.replace(/,(?! at)/g, delimiter);

test.each([
  ['a clean file', CLEAN],
  ['a byte order mark and CRLF', `\ufeff${CLEAN.replace(/\n/g, '\r\n')}`],
  ['semicolons and decimal commas', withDelimiter(';').replace('0.1', '0,1')],
  ['three decimals', withDelimiter(';').replace('0.1', '0,100').replace(';1;', ';1,000;')],
  ['tabs', withDelimiter('\t')],
  ['a title with commas', `Inverter, garage, 2nd try\n\n${withDelimiter(';')}`],
  ['a title with quotation marks', `"Garage" inverter\n${CLEAN}`],
  ['a title with two of the headings', `Name,Garage,Type,SH10RT\n${CLEAN}`],
  ['a heading of two lines', CLEAN.replace('order', '"Word\norder"')],
  ['a sheet’s worth of empty rows', CLEAN + ',,,,,,,,\n'.repeat(65536)],
  ['Excel’s separator line', `sep=;\n${withDelimiter(';')}`],
  ['empty rows', `${CLEAN.replace('\nHeat', '\n,,,,,,,,\n\nHeat')} ,,\n\n`],
  ['hex addresses', CLEAN.replace('5030', '0x13A6').replace(',31,', ',1Fh,')],
  ['formatted addresses', CLEAN.replace('5030', '"5,030"').replace(',31,', ',31.0,')],
  ['a maker’s type names', CLEAN.replace(',int32', ',S32').replace('uint16', 'U16')],
  ['an exponent', CLEAN.replace('0.1', '1E-01')],
  [
    'columns in another order and case, and one of the user’s own',
    ` TYPE ,Factory setting,Name,Address,Table,Role,Unit,Multiplier,Word order,Notes
int32,4,Output,5030,Input,Power,W,,Low-First,
uint16,5,Heat,31,HOLDING,,°C,.1,,"Inside, at the top"`,
  ],
])('%s gives the clean result', (_, text) => {
  expect(parse(text)).toEqual({ ok: true, value: ROWS });
});

test.each([
  [CLEAN.replace('multiplier', 'Gain'), 'Line 1: The column “Gain” multiplies at one maker'],
  ...['Gain factor', 'Register_gain', 'Scaling factor', 'ScaleFactor', 'Faktor'].map((heading) => [
    CLEAN.replace('multiplier', heading),
    `Line 1: The column “${heading}” multiplies at one maker`,
  ]),
  [CLEAN.replace('multiplier', 'Multiplier (x)'), 'Line 1: Name the column “Multiplier (x)” just'],
  [CLEAN.replace('order', 'Order (words)'), 'Line 1: The column “Order (words)” is not supported'],
  [CLEAN.replace('notes', 'Byte order'), 'Line 1: The column “Byte order” is not supported'],
  [`Title\n\n${CLEAN.replace('table', 'kind')}`, 'Line 3: The column “table” is missing'],
  [CLEAN.replace('notes', 'Unit'), 'Line 1: The column “Unit” is there twice'],
  [CLEAN.replace('Heat', 'Output'), 'Line 3: Another value is already named “Output”'],
  [CLEAN.replace('power,', 'power,"a\nb"').replace('31', 'x'), 'Line 4: The address must be'],
  [CLEAN.replace('5030', '65535'), 'Line 2: The value at 65535 runs past address 65535'],
  [CLEAN.replace('5030', '400001'), 'Line 2: The value at 400001 runs past address 65535'],
  [CLEAN.replace('5030', '50.3'), 'Line 2: The address must be a whole number'],
  [CLEAN.replace('5030', ''), 'Line 2: The address is missing'],
  [CLEAN.replace('uint16', 'string:126'), 'Line 3: The type must be'],
  [CLEAN.replace('uint16', 'string:4'), 'Line 3: A string cannot have the multiplier “0.1”'],
  [CLEAN.replace('input', 'coil'), 'Line 2: The type of a coil or discrete input is bit'],
  [CLEAN.replace('low-first', 'little'), 'Line 2: The order must be high-first or low-first'],
  [CLEAN.replace('0.1', '0'), 'Line 3: The multiplier must be a number other than 0'],
  [CLEAN.replace('0.1', '1e999'), 'Line 3: The multiplier must be'],
  [withDelimiter(';').replace('0.1', '1,250'), 'read in two ways. Write 1250 or 1,2500'],
  [CLEAN.replace(',W,', ',VA,'), 'Line 2: For this role the unit must be W or kW or MW, not “VA”'],
  [CLEAN.replace('power', 'watts'), 'Line 2: The role must be'],
  [CLEAN.replace(',1,W,power,', ',1,5,,,'), 'Line 2: The row has more cells than the header'],
  [CLEAN.replace('top"', 'top'), 'Line 3: A quotation mark is not closed'],
  [HEADER, 'There are no rows below the header'],
  ['', 'No line names the columns'],
  [Buffer.from(CLEAN, 'latin1'), 'The file is not UTF-8 text'],
  [Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), 'The file is not UTF-8 text'],
  ['PK\x03\x04', 'This is a workbook'],
])('error %# names its cause and line', (text, message) => {
  expect(errorOf(text)).toContain(message);
});

test('2000 rows are taken, and more rows or bytes are refused', () => {
  const file = (count) => [HEADER, ...range(count).map((n) => `V${n},input,${n},U16`)].join('\n');
  expect(parse(file(2000)).value).toHaveLength(2000);
  expect(errorOf(file(2001))).toBe('Too many rows (max 2000)');
  expect(errorOf(Buffer.alloc(MAX_MAP_FILE_BYTES + 1))).toBe('File too large (max 2 MB)');
});

const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.stringMatching(/^[-='+@a",;\t]{0,5}$/));
const rowText = fc.record({
  name: text,
  table: fc.constantFrom('holding', 'input', ...TABLES),
  address: fc.nat(65535).map(String),
  type: fc.constantFrom(...NUMBER_FORMATS, 'string:8', 'bit'),
  order: fc.constantFrom('', 'high-first', 'low-first'),
  multiplier: fc.constantFrom('', '', '0.001', '-0.1', '1.125', '1000', '1e-9'),
  unit: fc.oneof(text, fc.constant('kW')),
  role: fc.constantFrom('', '', '', 'power', 'alarm'),
  notes: text,
});

test('any map comes back from its export, in which no cell is a formula', () => {
  fc.assert(
    fc.property(fc.array(rowText, { minLength: 8, maxLength: 20 }), (texts) => {
      const rows = [];
      const isTaken = (name) => rows.some((row) => row.name === name);
      for (const each of texts) {
        const row = parseRow(each, { isTaken, decimalMark: '.' });
        if (row.ok) rows.push(row.value);
      }
      fc.pre(rows.length > 0);
      const file = writeMapFile(rows);
      expect(parse(file)).toEqual({ ok: true, value: rows });
      expect(file).not.toMatch(/^"?[=+@]/m);
    }),
    SEEDED
  );
});

test('a damaged file gives rows that can be read, or an error in words', () => {
  const damage = fc.tuple(
    fc.nat(CLEAN.length),
    fc.nat(6),
    fc.stringMatching(/^[",;\n\d.x-]{0,3}$/)
  );
  fc.assert(
    fc.property(fc.array(damage, { minLength: 1, maxLength: 3 }), (damages) => {
      const file = damages.reduce(
        (whole, [at, cut, put]) => whole.slice(0, at) + put + whole.slice(at + cut),
        CLEAN
      );
      const parsed = parse(file);
      if (parsed.ok) expect(parse(writeMapFile(parsed.value))).toEqual(parsed);
      else expect(errorOf(file)).not.toMatch(/undefined|NaN/);
    }),
    { ...SEEDED, numRuns: 1000 }
  );
});
