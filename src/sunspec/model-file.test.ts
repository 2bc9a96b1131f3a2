import * as fc from 'fast-check';
import { range, SEEDED } from '@testing/protocol';
import { layOut } from './layout';
import { parseModelFile } from './model-file';

const parse = (file) =>
  parseModelFile(Buffer.from(typeof file === 'string' ? file : JSON.stringify(file)));
const W = { name: 'W', type: 'int16' };
const HEADER = ['ID', 'L'].map((name) => ({ name, type: 'uint16' }));
const fileOf = (points, groups?) => ({ id: 64900, group: { points, groups } });
const withGroup = (group) => fileOf([W], [{ name: 'g', points: [W], ...group }]);
const nested = (depth) => range(depth).reduce((groups) => [{ name: 'g', points: [W], groups }], []);

test.each([
  ['without', []],
  ['with', HEADER],
])('the minimum imports %s ID and L', (_, header) => {
  const file = fileOf([
    ...header,
    W,
    { name: 'Wh', type: 'acc32' },
    { name: 'S', type: 'string', size: 4 },
  ]);
  expect(parse(file).value).toMatchObject({
    id: 64900,
    points: [
      { name: 'W', size: 1, sf: null, access: 'R' },
      { name: 'Wh', size: 2 },
      { name: 'S', size: 4 },
    ],
  });
});

test('a byte order mark, and groups 8 deep, are accepted', () => {
  expect(parse(`\ufeff${JSON.stringify(fileOf([W], nested(8)))}`).ok).toBe(true);
});

const POINT = 'group.points[0] (W)';
const GROUP = 'group.groups[0]';

test.each([
  ['missing-id', { group: { points: [W] } }, '', ''],
  ['missing-id', [], '', ''],
  ['bad-id', { ...fileOf([W]), id: '7' }, 'id', '"7"'],
  ['bad-id', { ...fileOf([W]), id: 65535 }, 'id', '65535'],
  ['missing-group', { id: 7 }, '', ''],
  ['missing-points', fileOf([]), 'group', ''],
  ['wrong-shape', fileOf('W'), 'group.points', '"W"'],
  ['wrong-shape', fileOf([W, 5]), 'group.points[1]', '5'],
  ['missing-name', fileOf([{ type: 'int16' }]), 'group.points[0]', ''],
  ['missing-type', fileOf([{ name: 'W' }]), POINT, ''],
  ['unknown-key', fileOf([{ ...W, scale_factor: -1 }]), POINT, '"scale_factor"'],
  ['unknown-key', fileOf([{ ...W, unit: 'kW' }]), POINT, '"unit"'],
  ['unknown-key', withGroup({ repeat: 3 }), GROUP, '"repeat"'],
  ['unknown-key', { ...fileOf([W]), word_order: 'low' }, '', '"word_order"'],
  ['unknown-type', fileOf([{ ...W, type: 'int17' }]), POINT, '"int17"'],
  ['unknown-type', fileOf([{ ...W, type: 'constructor' }]), POINT, '"constructor"'],
  ['missing-size', fileOf([{ ...W, type: 'string' }]), POINT, ''],
  ['bad-size', fileOf([{ ...W, size: 2 }]), POINT, '2'],
  ['bad-access', fileOf([{ ...W, access: 'X' }]), POINT, '"X"'],
  ['bad-scale-factor', fileOf([{ ...W, sf: 11 }]), POINT, '11'],
  ['unknown-scale-factor', fileOf([{ ...W, sf: 'W_SF' }]), POINT, '"W_SF"'],
  ['unknown-scale-factor', fileOf([{ ...W, sf: 'W' }]), POINT, '"W"'],
  [
    'bad-symbol',
    fileOf([{ ...W, symbols: [{ name: 'ON', value: 'x' }] }]),
    `${POINT}.symbols[0]`,
    '"x"',
  ],
  ['duplicate-name', fileOf([W, W]), 'group.points[1] (W)', '"W"'],
  ['half-header', fileOf([HEADER[0], W]), 'group.points[0]', '"ID"'],
  ['unknown-count', withGroup({ count: 'N' }), GROUP, '"N"'],
  ['bad-count', withGroup({ count: -1 }), GROUP, '-1'],
  [
    'misplaced-repeat',
    withGroup({ groups: [{ name: 'h', count: 0, points: [W] }] }),
    `${GROUP}.groups[0]`,
    '',
  ],
  [
    'too-many-points',
    fileOf([
      { ...W, count: 65535 },
      { ...W, name: 'V' },
    ]),
    'group.points[1] (V)',
    '',
  ],
])('%s (case %#) names its place and value', (kind, file, place, value) => {
  expect(parse(file)).toEqual({ ok: false, problem: { kind, place, value } });
});

test.each([
  ['not-json', '{"id": 7,}'],
  ['not-json', ''],
  ['xml', '\n<sunSpecModels v="1"><model id="64900"/></sunSpecModels>'],
  ['too-large', ' '.repeat(2 * 1024 * 1024 + 1)],
  ['too-deep', fileOf([W], nested(9))],
])('a file can be %s', (kind, file) => {
  expect(parse(file).problem.kind).toBe(kind);
});

test('keys count in any letter case, and not twice', () => {
  const points = [
    { Name: 'W', TYPE: 'int16', SF: 'W_SF', Units: 'W' },
    { name: 'W_SF', type: 'sunssf' },
  ];
  const file = { ID: 64900, Group: { Points: points, Groups: [{ name: 'g', Count: 0, points }] } };
  expect(parse(file).value).toMatchObject({
    points: [{ name: 'W', sf: 'W_SF', units: 'W' }, {}],
    groups: [{ count: 0 }],
  });
  expect(parse(fileOf([{ ...W, sf: -1, SF: -2 }])).problem).toEqual({
    kind: 'duplicate-key',
    place: 'group.points[0]',
    value: '"SF"',
  });
});

test.each([
  ['latin1', ''],
  ['utf16le', ''],
  ['utf16le', '\ufeff'],
])('text in %s is refused, not garbled (case %#)', (encoding, mark) => {
  const text = mark + JSON.stringify(fileOf([{ ...W, units: encoding === 'latin1' ? '°C' : 'W' }]));
  expect(parseModelFile(Buffer.from(text, encoding)).problem.kind).toBe('not-utf8');
});

test('a counted point is stored once, and expanded as far as the model reaches', () => {
  const symbols = range(200).map((value) => ({ name: `STATE_${value}`, value }));
  const file = fileOf([{ name: 'St', type: 'enum16', count: 65535, symbols }]);
  const { value } = parse(file);
  expect(JSON.stringify(value).length).toBeLessThan(JSON.stringify(file).length);
  const { slots } = layOut(value, { id: 64900, address: 0, length: 3 }, () => undefined);
  expect(slots.map(({ path }) => path)).toEqual(['St[0]', 'St[1]', 'St[2]']);
});

test('any file is rejected with a problem, or lays out every register of a model once', () => {
  const mostly = (usual) =>
    fc.oneof(
      { arbitrary: usual, weight: 30 },
      { arbitrary: fc.jsonValue({ maxDepth: 1 }), weight: 1 }
    );
  const name = mostly(fc.constantFrom('A', 'B', 'C', 'D', 'N', '__proto__'));
  const type = mostly(fc.constantFrom('uint16', 'sunssf', 'acc64', 'pad', 'float32'));
  const point = fc.record({ name, type, sf: mostly(fc.constantFrom(null, null, null, -1, 'N')) });
  const { group } = fc.letrec((tie) => ({
    group: fc.record({
      name,
      count: mostly(fc.constantFrom(0, 1, 3, 65535, 'N')),
      points: mostly(fc.array(point, { minLength: 1, maxLength: 2 })),
      groups: fc.oneof({ maxDepth: 3 }, fc.constant([]), fc.array(tie('group'), { maxLength: 1 })),
    }),
  }));
  let accepted = 0;
  fc.assert(
    fc.property(
      mostly(fc.record({ id: mostly(fc.constant(7)), group })),
      fc.nat(0xffff),
      (file, count) => {
        const parsed = parse(JSON.stringify(file));
        if (!parsed.ok) return expect(parsed.problem.kind).toBeDefined();
        accepted++;
        const { slots } = layOut(parsed.value, { id: 7, address: 0, length: 60 }, () => count);
        expect(slots.flatMap(({ start, end }) => range(end - start, start))).toEqual(range(60, 2));
      }
    ),
    { ...SEEDED, numRuns: 1000 }
  );
  expect(accepted).toBeGreaterThan(100);
});
