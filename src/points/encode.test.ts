import * as fc from 'fast-check';
import { bytesToWords } from '@/modbus/requests';
import { hex, SEEDED } from '@testing/protocol';
import { plainPoint } from './point';
import { readingOf } from './decode';
import { encodeReading } from './encode';
import { isNumeric, POINT_TYPES } from './point-types';
import { RAW_WORD, slotAt } from './slot';
import { valueOf } from './values';

const pointOf = (type) => plainPoint('P', type, POINT_TYPES[type].size ?? 2);
const slotOf = (point, more = {}) => ({
  ...slotAt('holding', 0, point),
  markers: 'sunspec',
  isWritable: true,
  ...more,
});
const decodeValue = (point, words, sf) => valueOf(slotOf(point), words, sf);

function encodeFor(slot, text, sf = 0) {
  const wanted = encodeReading(text, readingOf(slot, Array(slot.point.size).fill(1), sf));
  return wanted.ok ? { ok: true, value: wanted.value.words } : wanted;
}
const encode = (type, text, sf = 0, more = {}) =>
  encodeFor(slotOf({ ...pointOf(type), ...more }), text, sf);

test.each([
  ['int16', '123.4', -1, '04d2'],
  ['int16', ' -1,5 ', -1, 'fff1'],
  ['int16', '−1', 0, 'ffff'],
  ['int16', '-0', 0, '0000'],
  ['uint16', '+.5', -2, '0032'],
  ['uint16', '0.29', -2, '001d'],
  ['uint16', '5 000', 2, '0032'],
  ['uint16', '0x10', 0, '0010'],
  ['uint16', '1,000', -3, '03e8'],
  ['uint16', '1.000', -3, '03e8'],
  ['uint32', '65538', 0, '0001 0002'],
  ['uint64', '18446744073709551614', 0, 'ffff ffff ffff fffe'],
  ['float32', '123,4', 0, '42f6 cccd'],
  ['float32', '1.125', 0, '3f90 0000'],
  ['string', 'Kä', 0, '4bc3 a400'],
  ['ipaddr', '192,000,002,001', 0, 'c000 0201'],
  ['eui48', '0A-1B-2C-3D-4E-5F', 0, '0000 0a1b 2c3d 4e5f'],
])('%s "%s" at scale factor %i is %s', (type, text, sf, words) => {
  expect(encode(type, text, sf)).toEqual({ ok: true, value: bytesToWords(hex(words)) });
});

test.each([
  ['% WMax', '70%', [700]],
  ['% WMax', '70,5 % WMax', [705]],
  ['Secs', '60 S', [600]],
  ['W', '7 kW', undefined],
  ['mV', '7 MV', undefined],
  ['A', '0x1A', [260]],
])('a point in %s takes its own unit and no other: "%s"', (units, text, words) => {
  expect(encode('uint16', text, -1, { units }).value).toEqual(words);
});

const AMBIGUOUS = { kind: 'ambiguous', asDecimal: '5', asThousands: '5000' };

test.each([
  ['uint16', '12.34', -1, { kind: 'inexact', nearest: ['12.3', '12.4'] }],
  ['int16', '-0.5', 0, { kind: 'inexact', nearest: ['-1', '0'] }],
  ['uint16', '150', 2, { kind: 'inexact', nearest: ['100', '200'] }],
  ['float32', '16777217', 0, { kind: 'inexact', nearest: ['16777216'] }],
  ['uint16', '65535', 0, { kind: 'marker', nearest: ['65534'] }],
  ['int16', '-3276.8', -1, { kind: 'marker', nearest: ['-3276.7'] }],
  ['acc32', '0', 0, { kind: 'marker', nearest: ['1'] }],
  ['ipaddr', '0.0.0.0', 0, { kind: 'marker', nearest: [] }],
  ['uint16', '-1', -1, { kind: 'out-of-range', min: '0', max: '6553.4' }],
  ['int16', '32768', 0, { kind: 'out-of-range', min: '-32767', max: '32767' }],
  ['sunssf', '11', 0, { kind: 'out-of-range', min: '-10', max: '10' }],
  ['float32', '1' + '0'.repeat(40), 0, { kind: 'too-large' }],
  ['uint16', '5,000', 0, AMBIGUOUS],
  ['uint16', '5.000', -1, AMBIGUOUS],
  ['uint16', '+5,000', 0, AMBIGUOUS],
  ['float32', '5,000', 0, AMBIGUOUS],
  ['uint16', '1', null, { kind: 'no-scale-factor' }],
  ['uint16', ' ', 0, { kind: 'empty' }],
  ['string', 'Käse', 0, { kind: 'too-long', maxBytes: 4 }],
  ['ipaddr', '192.0.2.256', 0, { kind: 'not-an-address' }],
])('%s "%s" at scale factor %s is refused: %j', (type, text, sf, problem) => {
  expect(encode(type, text, sf)).toEqual({ ok: false, problem });
});

test.each([
  'abc',
  '1e3',
  '1 2',
  '1. 5',
  '1,000.5',
  '1.2.3',
  '--1',
  '+-1',
  '-',
  '.',
  'NaN',
  'Infinity',
  '12 W',
])('"%s" is not a number', (text) =>
  expect(encode('float32', text).problem).toEqual({ kind: 'not-a-number' })
);

test('an enum takes only its symbols, where it has any', () => {
  const symbols = { 0: 'OFF', 1: 'ON' };
  expect(encode('enum16', '1', 0, { symbols }).value).toEqual([1]);
  expect(encode('enum16', '2', 0, { symbols }).problem).toEqual({ kind: 'not-a-symbol' });
  expect(encode('enum16', '2').value).toEqual([2]);
});

test('a point longer than one write is refused', () => {
  expect(encode('string', 'a', 0, { size: 150 }).problem).toEqual({ kind: 'too-wide' });
});

test('outside a model, a marker is an ordinary value', () => {
  expect(encodeFor(slotOf(pointOf('uint16'), { markers: [] }), '65535').value).toEqual([0xffff]);
});

test('a low-first number is sent low word first, and text as it is', () => {
  const lowFirst = (type) => slotOf(pointOf(type), { wordOrder: 'low-first' });
  expect(encodeFor(lowFirst('float32'), '7000').value).toEqual([0xc000, 0x45da]);
  expect(encodeFor(lowFirst('uint64'), '65538').value).toEqual([2, 1, 0, 0]);
  expect(encodeFor(lowFirst('string'), 'ABCD').value).toEqual([0x4142, 0x4344]);
});

test.each([
  ['10', { value: [0x10] }],
  ['0xff', { value: [0xff] }],
  ['FFFF', { value: [0xffff] }],
  ['10000', { problem: { kind: 'out-of-range', min: '0x0000', max: '0xFFFF' } }],
  ['-1', { problem: { kind: 'not-hex' } }],
])('in the hex format, "%s" gives %j', (text, result) => {
  expect(encodeFor(slotOf(RAW_WORD), text)).toMatchObject(result);
});

test.each([
  ['0.25', '1.75', { value: [7] }],
  ['0.25', '1.8', { problem: { kind: 'inexact', nearest: ['1.75', '2'] } }],
  ['-0.5', '1', { value: [0xfffe] }],
  ['-0.5', '0.2', { problem: { kind: 'inexact', nearest: ['0', '0.5'] } }],
  ['-1', '40000', { problem: { kind: 'out-of-range', min: '-32767', max: '32767' } }],
])('with the multiplier %s, "%s" gives %j', (multiplier, text, result) => {
  expect(encodeFor(slotOf(pointOf('int16'), { multiplier }), text)).toMatchObject(result);
});

test('write-only: an unreadable point is written with its scale factor, and not without', () => {
  const slot = slotOf(pointOf('int16'));
  expect(encodeReading('0.95', readingOf(slot, null, -2)).value).toMatchObject({
    words: [95],
    value: { exact: '0.95' },
  });
  expect(encodeReading('1', readingOf(slot, null, null)).problem).toEqual({ kind: 'unreadable' });
});

test('a read-only point takes no value', () => {
  const slot = slotOf(pointOf('int16'), { isWritable: false });
  expect(encodeFor(slot, '1').problem).toEqual({ kind: 'read-only' });
});

const TYPES = Object.keys(POINT_TYPES).filter((type) => type !== 'pad' && type !== 'text');
const word = fc.oneof(fc.nat(0xffff), fc.constantFrom(0, 0x8000, 0xffff));
const factorFor = (type) => (isNumeric(type) ? fc.integer({ min: -10, max: 10 }) : fc.constant(0));

test.each(TYPES.filter((type) => !['string', 'sunssf', 'float64'].includes(type)))(
  'any %s that is shown can be typed back',
  (type) => {
    const point = pointOf(type);
    const anyWords = fc.array(word, { minLength: point.size, maxLength: point.size });
    fc.assert(
      fc.property(anyWords, factorFor(type), (words, sf) => {
        const value = decodeValue(point, words, sf);
        fc.pre(value.kind === 'present' && !value.exact.endsWith('Infinity'));
        expect(decodeValue(point, encode(type, value.shown, sf).value, sf)).toEqual(value);
      }),
      SEEDED
    );
  }
);

test('any text is refused, or gives words of the right size that are no marker', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-+0-9., x]{0,12}$/));
  fc.assert(
    fc.property(
      fc.constantFrom(...TYPES),
      text,
      fc.integer({ min: -10, max: 10 }),
      (type, typed, sf) => {
        const encoded = encode(type, typed, sf);
        if (!encoded.ok) return expect(encoded.problem.kind).toBeDefined();
        expect(encoded.value.filter((each) => each === (each & 0xffff))).toHaveLength(
          pointOf(type).size
        );
        expect(decodeValue(pointOf(type), encoded.value, 0).kind).toBe('present');
      }
    ),
    { ...SEEDED, numRuns: 1000 }
  );
});
