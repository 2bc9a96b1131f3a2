import * as fc from 'fast-check';
import { imported, valueFor } from '@testing/lists';
import { SEEDED } from '@testing/protocol';

const places = ({ rows }) => rows.map(({ table, address }) => `${table} ${address}`);
const withColumn = (heading, cell) =>
  `name,table,address,type,unit,${heading}\nMains,input,7,U16,V,${cell}`;
const mains = (text, answers = {}) => valueFor(imported(text, answers).rows[0], [2310]);

describe('a column that could change a value', () => {
  test.each([
    ['Gain', '10', 'divide', '231'],
    ['Gain', '10', 'multiply', '23100'],
    ['Scalefactor', '-10', 'divide', '-231'],
    ['Scale Factor', '1/10', 'divide', '231'],
    ['Scale Factor', '*10', 'divide', '231'],
    ['Scale Factor', '-1', 'exponent', '231'],
    ['decimals', '1', 'decimals', '231'],
    ['Coefficient', '0.1', 'multiply', '231'],
    ['Exponent', '-2', 'exponent', '23.1'],
    ['Skalierung', '100', 'divide', '23.1'],
    ['Mutliplier', '0.1', 'multiply', '231'],
    ['Multiplier (x)', '0.1', 'multiply', '231'],
    ['', '0.1', 'multiply', '231'],
    ['Bias', '-10', 'add', '2300'],
    ['Poll seconds', '30', 'ignore', '2310'],
    ['Byte order', 'little', 'ignore', '2310'],
  ])('“%s” with %s is asked about, and “%s” gives %s', (heading, cell, meaning, value) => {
    const text = withColumn(heading, cell);
    expect(imported(text)).toEqual({ asks: { 'column-6': expect.arrayContaining([meaning]) } });
    expect(mains(text, { 'column-6': meaning })).toBe(value);
  });

  test('is never passed over, whatever its heading', () => {
    const cell = fc.constantFrom('0.1', '10', '-2', 'x/10', 'signed', 'yes');
    fc.assert(
      fc.property(fc.stringMatching(/^q[a-z _]{0,12}$/), cell, (heading, text) => {
        expect(imported(withColumn(heading, text)).asks).toHaveProperty('column-6');
      }),
      SEEDED
    );
  });

  test('needs no question where the sheet says what it does', () => {
    expect(mains(withColumn('Division factor', 10))).toBe('231');
    expect(mains(`Value = raw / gain\n${withColumn('Gain', 10)}`)).toBe('231');
    expect(mains(withColumn('Gain', 1))).toBe('2310');
  });

  test('does not divide again beside a factor in the unit', () => {
    const text = withColumn('decimals', 1).replace(',V,', ',0.1V,');
    expect(mains(text, { 'column-6': 'decimals' })).toBe('231');
  });

  test('can leave out the rows that it touches', () => {
    const text = `${withColumn('Conversion', 'x*x')}\nPlain,input,8,U16,V,`;
    expect(imported(text, { 'column-6': 'skip-rows' })).toMatchObject({
      rows: [{ name: 'Plain' }],
      skipped: ['Mains: The column “Conversion” changes it'],
    });
  });

  test('a maker’s “Offset” may be no part of the value', () => {
    const text = 'Name,Register,Offset,Type\nA,0,0,U16\nB,1,1,U16';
    expect(imported(text, { table: 'input' }).asks).toEqual({ 'column-3': ['ignore', 'add'] });
  });
});

describe('a maker’s sheet', () => {
  const OPEN = 'Name;Register;Data type;Slave\nEnergy;100;U32;1\nHeat;7;S16;2';

  test('is asked all that it leaves open, and follows the answers', () => {
    expect(imported(OPEN).asks).toEqual({
      unit: ['1', '2'],
      addresses: ['0', '1'],
      table: ['holding', 'input'],
      order: ['high-first', 'low-first'],
    });
    const answers = { unit: '1', addresses: '1', table: 'input', order: 'low-first' };
    expect(imported(OPEN, answers)).toMatchObject({
      rows: [{ name: 'Energy', table: 'input', address: 99, order: 'low-first' }],
      skipped: ['Heat: It is for unit 2'],
    });
  });

  test('40001 is asked about, and can name the table', () => {
    const text = 'Name,Address,Type\nA,40001,U16\nB,30011,U16';
    expect(imported(text).asks).toEqual({ addresses: ['40001', '0', '1'] });
    expect(imported(`${text}\nC,0,U16`).asks).toEqual({ addresses: ['40001', '0'] });
    expect(places(imported(text, { addresses: '40001' }))).toEqual(['holding 0', 'input 10']);
    expect(places(imported(text, { addresses: '0', table: 'input' }))).toEqual([
      'input 40001',
      'input 30011',
    ]);
  });

  test.each([
    ['six digits', 'Name,Address,Type\nA,400002,U16', ['holding 1']],
    [
      'function codes',
      'Name,Address (1-based),Function Code,Type\nA,2,0x04,U16\nB,2,03/06,U16',
      ['input 1', 'holding 1'],
    ],
    ['both numberings', 'Name,Register,Address,Type,Format\nA,1001,1000,Input,U16', ['input 1000']],
    [
      'sections',
      'Name,Address,Type\nInput registers\nA,0,U16\nHolding registers\nB,0,U16',
      ['input 0', 'holding 0'],
    ],
    [
      'a heading that says hex',
      'Name,Address (hex),FC,Type\nA,0000,3,U16\nB,0010,3,U16',
      ['holding 0', 'holding 16'],
    ],
  ])('with %s settles its places', (_, text, expected) => {
    expect(places(imported(text))).toEqual(expected);
  });

  test('with letters in an address is asked whether all are hex', () => {
    const text = 'Name,Address,FC,Type\nA,0000,3,U16\nB,000A,3,U16\nC,0010,3,U16';
    expect(imported(text).asks).toEqual({ digits: ['hex', 'decimal'] });
    expect(places(imported(text, { digits: 'hex' }))).toEqual([
      'holding 0',
      'holding 10',
      'holding 16',
    ]);
  });

  test.each([
    ['digits', 'Name,Address,Type\nA,0000,U16\nB,0010,U16'],
    ['order', 'Word order: CDAB\nname,table,address,type\nA,input,0,U32'],
    ['order', 'name,table,address,type\nA,input,0,U32\nAll are low word first'],
    ['order', 'High word first\nName,Address,Type,Note\nA,0,U32,words swapped'],
    ['table', 'Name,Address,Type\nInput registers\nA,0,U16\nBattery\nB,1,U16'],
  ])('is asked about its %s where it gives cause for doubt (%#)', (id, text) => {
    expect(Object.keys(imported(text, {}, 'holding-registers.csv').asks)).toEqual([id]);
  });

  test.each([
    ['Name,Address,Type,Divisor,Note\nB,2,U16,10', 'Its table has other columns'],
    ['B,2,U16,,value / 10', '“value / 10” may be its factor'],
    ['B,2,U16,,x0.1', '“x0.1” may be its factor'],
    ['B (0.1V),2,U16', '“B (0.1V)” may be its factor'],
    ['B,1,U32', 'It starts inside “A”'],
    ['B,2,', 'The type is missing'],
  ])('leaves out %j, which it would get wrong', (lines, reason) => {
    const text = `High word first\nName,Address,Type,Multiplier,Note\nA,0,U32,0.1,\n${lines}`;
    expect(imported(text, { table: 'input' })).toMatchObject({
      rows: [{ name: 'A' }],
      skipped: [expect.stringContaining(reason)],
    });
  });

  test('goes on past a header that is translated or repeated', () => {
    const text = `Name,Address,Type\nBezeichnung,Adresse,Typ\nA,0,uint32be\nName,Address,Type\nB,2,\nC,3,`;
    expect(imported(text, { table: 'input' })).toMatchObject({
      rows: [{ name: 'A' }, { name: 'B', type: 'uint16' }, { name: 'C' }],
      skipped: [],
    });
  });

  test('leaves out a hex address that a spreadsheet took for a power of ten', () => {
    const text = 'Name,Address (hex),FC,Type\nA,0,3,U16\nB,1.00E+02,3,U16';
    expect(places(imported(text))).toEqual(['holding 0']);
  });

  test('lists what it cannot give, by name', () => {
    const text = `name,address,type,len,factor,formula
Swapped,0,uint32sw,2,1,
Label,2,string,3,,
Computed,5,uint16be,1,1,x*x
Flag,6.b3,,,,
Private,7,6,,,
Unused,8,U16,1,0,
Wide,9,,2,,
High,11,u8,,,
Low,11,u8,,,`;
    expect(imported(text, { 'column-5': 'multiply' }, 'holding-registers.csv')).toMatchObject({
      rows: [{ type: 'uint32', order: 'low-first', table: 'holding' }, { type: 'string:3' }],
      skipped: [
        'Computed: It needs a formula',
        'Flag: It is only part of a register',
        expect.stringMatching(/^Private: The type must be .* not “6”$/),
        'Unused: Its factor is 0',
        'Wide: Its length of 2 does not fit its type',
        'High: It is only part of a register',
        'Low: It is only part of a register',
      ],
    });
  });

  test('of any cells gives rows, questions or an error, all in words', () => {
    const heading = fc.constantFrom(
      ...'Name,Register,Type,Gain,Unit,len,FC,ID,Offset,Size,x,'.split(',')
    );
    const cell = fc.constantFrom(
      ...'A,0,1,40001,0x1F,1A,3~4,5.b1,U32,ASCII,0.1V,1/0,1e999,-,R,'.split(',')
    );
    const sheet = fc.tuple(
      fc.array(heading, { maxLength: 4 }),
      fc.array(fc.array(cell, { maxLength: 4 }))
    );
    fc.assert(
      fc.property(sheet, fc.nat(), ([headings, lines], choice) => {
        const text = [
          ['Title', 'Address', 'Data type', ...headings],
          ['B', 9, 'U16'],
          ...lines,
        ].join('\n');
        const answers = {};
        let outcome = imported(text);
        while (outcome.asks) {
          for (const [id, options] of Object.entries(outcome.asks)) {
            answers[id] = options[choice % options.length];
          }
          outcome = imported(text, answers);
        }
        expect(JSON.stringify(outcome)).not.toMatch(/undefined|NaN|"address":(null|-)/);
      }),
      { ...SEEDED, numRuns: 500 }
    );
  });
});
