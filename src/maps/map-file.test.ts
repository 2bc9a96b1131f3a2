import * as fc from 'fast-check';
import { anyRows, imported, valueFor } from '@testing/lists';
import { range, SEEDED } from '@testing/protocol';
import { LIST_LIMITS } from './lists/list';
import { writeMapFile } from './map-file';

const errorOf = (text) => imported(text).error;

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
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${withDelimiter('\t')}`, 'utf16le')],
  ['a section’s row', CLEAN.replace('\nHeat', '\n2. Temperatures,,,,,,,,\nHeat')],
  ['a row of totals', `${CLEAN}Total,,5061,,,1.1,,,`],
  ['a row of units', CLEAN.replace('\n', '\n,,(0-based),(type),,-,,,\n')],
  ['a header on every page', CLEAN.replace('\nHeat', `\n${HEADER}\nHeat`)],
  ['a factor in the unit', CLEAN.replace('0.1,°C', ',0.1 °C')],
  ['a factor that the unit repeats', CLEAN.replace('°C', '0.1°C')],
  ['addresses with an exponent', CLEAN.replace('5030', '5.03E+03')],
  ['an exponent', CLEAN.replace('0.1', '1E-01')],
  [
    'columns in another order and case, and one of the user’s own',
    ` TYPE ,Factory setting,Name,Address,Table,Role,Unit,Multiplier,Word order,Notes
int32,4,Output,5030,Input,Power,W,,Low-First,
uint16,5,Heat,31,HOLDING,,°C,.1,,"Inside, at the top"`,
  ],
])('%s gives the clean result', (_, text) => {
  expect(imported(text)).toEqual({ rows: ROWS, skipped: [] });
});

test.each([
  [`Title\n\n${CLEAN.replace('address', 'place')}`, 'Line 3: The column “address” is missing'],
  [CLEAN.replace('notes', 'Unit'), 'Line 1: The column “Unit” is there twice'],
  [CLEAN.replace('power,', 'power,"a\nb"').replace('31', 'x'), 'Line 4: The address must be'],
  [CLEAN.replace('5030', '65535'), 'Line 2: The value at 65535 runs past address 65535'],
  [CLEAN.replace('5030', '400001'), 'Line 2: The value at 400001 runs past address 65535'],
  [CLEAN.replace('5030', '50.3'), 'Line 2: The address must be a whole number'],
  [CLEAN.replace('5030', ''), 'Line 2: The address is missing'],
  [CLEAN.replace('uint16', 'string:4'), 'Line 3: A string cannot have the multiplier “0.1”'],
  [CLEAN.replace('low-first', 'little'), 'Line 2: The order must be high-first or low-first'],
  [CLEAN.replace('°C', '0.01°C'), 'Line 3: The unit “0.01°C” holds a factor of its own'],
  [CLEAN.replace('0.1,°C', ',°C x 10'), 'Line 3: The unit “°C x 10” holds a factor of its own'],
  [`${HEADER}\nHeat,holding,31,uint17`, 'Line 2: The type must be'],
  [CLEAN.replace('0.1', '1e999'), 'Line 3: The multiplier must be'],
  [withDelimiter(';').replace('0.1', '1,250'), 'read in two ways. Write 1250 or 1,2500'],
  [CLEAN.replace(',W,', ',VA,'), 'Line 2: For this role the unit must be W or kW or MW, not “VA”'],
  [CLEAN.replace('power', 'watts'), 'Line 2: The role must be'],
  [CLEAN.replace(',1,W,power,', ',1,5,,,'), 'Line 2: The row has more cells than the header'],
  [CLEAN.replace('top"', 'top'), 'Line 3: A quotation mark is not closed'],
  [HEADER, 'There are no rows below the header'],
  ['', 'No line names the columns'],
  [CLEAN.replace('notes', `notes${',x'.repeat(60)}`), 'Too many columns (max 64)'],
  ['PK\x03\x04', 'This is a workbook'],
])('error %# names its cause and line', (text, message) => {
  expect(errorOf(text)).toContain(message);
});

test('2000 rows are taken, and more rows or bytes are refused', () => {
  const file = (count) => [HEADER, ...range(count).map((n) => `V${n},input,${n},U16`)].join('\n');
  expect(imported(file(2000)).rows).toHaveLength(2000);
  expect(errorOf(file(2001))).toBe('Too many rows (max 2000)');
  expect(errorOf(Buffer.alloc(LIST_LIMITS.bytes + 1))).toBe('File too large (max 2 MB)');
});

test.each([
  [CLEAN.replace('uint16', 'string:126'), 'Heat: The type must be'],
  [CLEAN.replace('uint16', ''), 'Heat: The type is missing'],
  [CLEAN.replace('input', 'coil'), 'Output: The type of a coil or discrete input is bit'],
  [CLEAN.replace('0.1', '0'), 'Heat: Its factor is 0'],
])('row %# is left out by name, and the other is taken', (text, reason) => {
  expect(imported(text)).toEqual({
    rows: [expect.anything()],
    skipped: [expect.stringContaining(reason)],
  });
});

const ONE = 'name,table,address,type,unit,offset,not available\nHeat,input,0,';

test.each(['x0.1 V', '10⁻¹ V', '°C/2', '1/16 A', '2.5 W', 'W (10)', '230V', '0.1°C,-1000'])(
  'the number in the unit of %s is not passed over',
  (cells) => {
    expect(errorOf(`${ONE}U16,${cells}`)).toContain('holds a factor of its own');
  }
);

test('a factor is taken from a unit with an exponent, and from a spreadsheet’s 1.00%', () => {
  expect(imported(`${ONE}U16,1.00%`).rows).toMatchObject([{ multiplier: '1', unit: '%' }]);
  expect(imported(`${ONE}U16,0.1 m3/h`).rows).toMatchObject([{ multiplier: '0.1', unit: 'm3/h' }]);
});

test.each([
  ['S32', '0x8000 0000', ['-2147483648']],
  ['U32', 'FFFF FFFF', ['4294967295']],
  ['U16', '65 535', ['65535']],
  ['S16', '0x7FFF -1', ['32767', '-1']],
  ['U32', '9998; 9999', ['9998', '9999']],
])('a %s marked %s is not available at %j', (type, text, markers) => {
  expect(imported(`${ONE}${type},,,${text}`).rows).toMatchObject([{ markers }]);
});

test.each(['0-100%', '1/min', 'l/100km', 'm3', 'W/m²'])('the unit %s holds no factor', (unit) => {
  expect(imported(CLEAN.replace('°C', unit)).rows[1]).toEqual({ ...ROWS[1], unit });
});

test('a repeated name is numbered, and takes no name that the file uses', () => {
  const names = ['Reserved', 'Reserved', 'Reserved (2)', 'Reserved'];
  const { rows } = imported(
    [HEADER, ...names.map((name, n) => `${name},input,${n},U16`)].join('\n')
  );
  expect(rows.map(({ name }) => name)).toEqual([
    'Reserved',
    'Reserved (3)',
    'Reserved (2)',
    'Reserved (4)',
  ]);
});

test.each([
  ['uint16', 'FFFF', [0xffff], null],
  ['uint16', '65535', [1243], '24.3'],
  ['int16', '0x8000', [0x8000], null],
  ['int16', '32767; 65535', [0xffff], null],
  ['uint64', '0xFFFFFFFFFFFFFFFF', [0xffff, 0xffff, 0xffff, 0xffff], null],
  ['uint64', '0xFFFFFFFFFFFFFFFF', [0xffff, 0xffff, 0xffff, 0xfffe], '1844674407370955061.4'],
  ['float32', '0xFF7FFFFF', [0xff7f, 0xffff], null],
])('%s with an offset and the marker %s reads %j as %s', (type, marker, words, value) => {
  const header = 'name,table,address,type,multiplier,offset,not available';
  const { rows } = imported(`${header}\nHeat,input,0,${type},0.1,-100,${marker}`);
  expect(valueFor(rows[0], words)).toBe(value);
});

test('any map comes back from its export, in which no cell is a formula', () => {
  fc.assert(
    fc.property(anyRows, (rows) => {
      const file = writeMapFile(rows);
      expect(imported(file)).toEqual({ rows, skipped: [] });
      expect(file).not.toMatch(/^"?[=+@]/m);
    }),
    SEEDED
  );
});

test('a damaged file gives rows that can be read, a question, or an error in words', () => {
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
      const { rows, error = '' } = imported(file);
      if (rows) expect(imported(writeMapFile(rows)).rows).toEqual(rows);
      expect(error).not.toMatch(/undefined|NaN/);
    }),
    { ...SEEDED, numRuns: 1000 }
  );
});
