import { bytesToWords } from '@/modbus/requests';
import { hex, range } from '@testing/protocol';
import { builtInDefinition, builtInLabel } from '@/sunspec/catalog';
import { PACKED_MODELS } from '@/sunspec/catalog.generated';
import { plainPoint } from './point';
import { unitOf } from './units';
import { slotAt } from './slot';
import { scaleFactorOf, symbolsOf, valueOf } from './values';

function decode(type, text: string, sf: number | null = 0, more = {}) {
  const words = bytesToWords(hex(text));
  const slot = slotAt('holding', 0, plainPoint('P', type, words.length));
  return valueOf({ ...slot, markers: 'sunspec', ...more }, words, sf);
}

test.each([
  ['uint16', 'fffe', '65534'],
  ['uint16', '8000', '32768'],
  ['int16', 'ffff', '-1'],
  ['int16', '8001', '-32767'],
  ['uint32', '0001 0002', '65538'],
  ['uint32', 'ffff 0000', '4294901760'],
  ['int32', '8000 0001', '-2147483647'],
  ['uint64', 'ffff ffff ffff fffe', '18446744073709551614'],
  ['int64', '8000 0000 0000 0001', '-9223372036854775807'],
  ['acc16', 'ffff', '65535'],
  ['acc32', 'ffff ffff', '4294967295'],
  ['acc64', '0020 0000 0000 0001', '9007199254740993'],
  ['raw16', 'ffff', '65535'],
  ['count', '0003', '3'],
  ['sunssf', 'fffe', '-2'],
  ['enum16', '0000', '0'],
  ['enum32', '0001 0000', '65536'],
  ['bitfield16', '8001', '32769'],
  ['bitfield32', 'ffff 9ac8', '4294941384'],
  ['bitfield64', '0001 0000 0000 0000', '281474976710656'],
  ['float32', '42f6 cccd', '123.4'],
  ['float32', '8000 0000', '0'],
  ['float32', '4a00 0001', '2097152.2'],
  ['float32', '33d6 bf95', '0.0000001'],
  ['float32', '7f7f ffff', '340282350000000000000000000000000000000'],
  ['float32', 'ff80 0000', '-Infinity'],
  ['float64', '3fb9 9999 9999 999a', '0.1'],
  ['string', '4142 4344', 'ABCD'],
  ['string', '4bc3 a400', 'Kä'],
  ['ipaddr', 'c000 0201', '192.0.2.1'],
  ['ipv6addr', '2001 0db8 0000 0000 0000 0000 0000 0001', '20010db8000000000000000000000001'],
  ['eui48', '0000 0a1b 2c3d 4e5f', '0a:1b:2c:3d:4e:5f'],
])('%s %s is %s', (type, words, exact) => {
  expect(decode(type, words)).toEqual({ kind: 'present', exact, shown: exact });
});

test.each(
  Object.entries({
    ffff: ['uint16', 'enum16', 'bitfield16', 'count'],
    '8000': ['int16', 'sunssf'],
    '0000': ['acc16', 'string'],
    'ffff ffff': ['uint32', 'enum32', 'bitfield32', 'float32', 'string'],
    '8000 0000': ['int32'],
    '0000 0000': ['acc32', 'ipaddr'],
    '0080 0000': ['string'],
    '7fc0 0000': ['float32'],
    '7f80 0001': ['float32'],
    'ffff ffff ffff ffff': ['uint64', 'bitfield64', 'eui48', 'float64'],
    '8000 0000 0000 0000': ['int64'],
    '0000 0000 0000 0000': ['acc64', 'eui48'],
    '0000 ffff ffff ffff': ['eui48'],
    '7ff8 0000 0000 0000': ['float64'],
    ['0000'.repeat(8)]: ['ipv6addr'],
  }).flatMap(([words, types]) => types.map((type) => [type, words]))
)('odd-marker: %s %s is not implemented', (type, words) => {
  expect(decode(type, words)).toEqual({ kind: 'not-implemented' });
});

test.each([
  ['trailing spaces', '4142 2020', 'AB'],
  ['FF bytes', '4142 ffff', 'AB'],
  ['spaces and FF bytes', '4142 20ff ff20', 'AB'],
  ['junk after the NUL', '4142 00c3 5a5a', 'AB'],
  ['broken UTF-8', '41c3 2842', 'A\ufffd(B'],
])('dirty-string: %s', (_, words, exact) => {
  expect(decode('string', words)).toMatchObject({ exact });
});

test.each([
  ['int16', '04d2', -1, '123.4', '123.4'],
  ['uint16', '1388', -2, '50', '50.00'],
  ['int16', '0000', -2, '0', '0.00'],
  ['int16', 'ffff', -10, '-0.0000000001', '-0.0000000001'],
  ['uint16', '0003', 10, '30000000000', '30000000000'],
  ['uint64', 'ffff ffff ffff fffe', -3, '18446744073709551.614', '18446744073709551.614'],
  ['uint64', 'ffff ffff ffff fffe', 3, '18446744073709551614000', '18446744073709551614000'],
  ['float32', '3f8c cccd', -2, '0.011', '0.011'],
])('%s %s at scale factor %i is exactly %s, shown as %s', (type, words, sf, exact, shown) => {
  expect(decode(type, words, sf)).toEqual({ kind: 'present', exact, shown });
});

test.each([
  ['uint32', '13da 0000', { wordOrder: 'low-first' }, '5082', '5082'],
  ['uint16', '0006', { multiplier: '0.25' }, '1.5', '1.50'],
  ['int16', '0000', { multiplier: '-0.1' }, '0', '0.0'],
  ['int16', 'fff6', { multiplier: '-100' }, '1000', '1000'],
  ['int16', '8000', { markers: ['32767'] }, '-32768', '-32768'],
  ['float32', '7fc0 0000', { markers: [], multiplier: '10' }, 'NaN', 'NaN'],
  ['text', '4142 0000 0a43 0000', { markers: [] }, 'AB···C', 'AB···C'],
])('%s %s with %j is exactly %s, shown as %s', (type, words, more, exact, shown) => {
  expect(decode(type, words, 0, more)).toEqual({ kind: 'present', exact, shown });
});

test("a family's own marker is judged before scaling, in either word order", () => {
  const more = { markers: ['2147483647'], multiplier: '0.1', wordOrder: 'low-first' };
  expect(decode('int32', 'ffff 7fff', 0, more)).toEqual({ kind: 'not-implemented' });
});

test('moving-sf: a factor of 8000, or outside -10..10, gives no value', () => {
  expect([0x8000, 11, 0xfff5, 10, 0xfff6].map(scaleFactorOf)).toEqual([null, null, null, 10, -10]);
  expect(decode('int16', '0001', null)).toEqual({ kind: 'not-implemented' });
});

const pointOf = (id: number, name: string) =>
  builtInDefinition(id).points.find((each) => each.name === name);

test.each([
  ['St', '4', ['MPPT']],
  ['St', '0', null],
  ['StVnd', '4', null],
  ['Evt1', '0', []],
  ['Evt1', String(2 ** 31 + 2 + 1), ['GROUND_FAULT', 'DC_OVER_VOLT', 31]],
  ['W', '4', null],
])('the symbols of 103.%s = %s are %j', (name, exact, symbols) => {
  expect(symbolsOf(pointOf(103, name), exact)).toEqual(symbols);
});

test.each([
  [103, 'W', 'W'],
  [103, 'TmpCab', '°C'],
  [103, 'St', ''],
  [103, 'PF', ''],
  [203, 'PFphA', ''],
  [213, 'PF', ''],
  [123, 'OutPFSet', ''],
  [123, 'Conn_WinTms', 's'],
  [145, 'NomRmpUpRte', '%'],
  [701, 'Var', 'var'],
  [713, 'WHRtg', 'Wh'],
  [134, 'W_SF', ''],
])('the unit of %i.%s reads "%s"', (id, name, unit) => {
  expect(unitOf(pointOf(id, name))).toBe(unit);
});

test('all 112 official models are built in, and no others', () => {
  const official =
    '1-19 101-103 111-113 120-145 160 201-204 211-214 220 302-308 401-404 501 502 601 701-715 801-809 63001 63002 64001 64020 64101 64111 64112 64410-64415';
  const ids = official.split(' ').flatMap((run) => {
    const [first, last = first] = run.split('-').map(Number);
    return range(last - first + 1, first);
  });
  expect(ids).toHaveLength(112);
  expect(Object.keys(PACKED_MODELS).map(Number)).toEqual(ids);
  expect(ids.map((id) => builtInDefinition(id).id)).toEqual(ids);
  expect([builtInDefinition(64110), builtInLabel(64110)]).toEqual([null, null]);
});

test('model 122 gives its link to the grid as a value, though its type is a bitfield', () => {
  const point = pointOf(122, 'ECPConn');
  expect([symbolsOf(point, '0'), symbolsOf(point, '1')]).toEqual([['DISCONNECTED'], ['CONNECTED']]);
});
