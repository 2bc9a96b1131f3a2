import * as fc from 'fast-check';
import { range, SEEDED } from '@testing/protocol';
import { ALL_UNITS, formatUnitList, parseUnitList } from './unit-list';

test.each([
  ['1-12,31', [...range(12, 1), 31]],
  [' 31, 2 - 4 ;3 254,', [2, 3, 4, 31, 254]],
  ['1–3', [1, 2, 3]],
  ['００７', [7]],
  ['1-247', ALL_UNITS],
])('%j is read', (text, units) => {
  expect(parseUnitList(text)).toEqual({ ok: true, value: units });
});

test.each([
  [' , ', { kind: 'empty' }],
  ['1,two', { kind: 'not-a-unit', part: 'two' }],
  ['1-2-3', { kind: 'not-a-unit', part: '1-2-3' }],
  ['4-', { kind: 'not-a-unit', part: '4-' }],
  ['-4', { kind: 'not-a-unit', part: '-4' }],
  ['1.5', { kind: 'not-a-unit', part: '1.5' }],
  ['0-3', { kind: 'out-of-range', part: '0-3' }],
  ['1-99999999999', { kind: 'out-of-range', part: '1-99999999999' }],
  ['12-1', { kind: 'reversed', part: '12-1' }],
])('%j is refused, and the part is named', (text, problem) => {
  expect(parseUnitList(text)).toEqual({ ok: false, problem });
});

test('any set of units comes back from its own list', () => {
  fc.assert(
    fc.property(fc.subarray(range(255, 1), { minLength: 1 }), (units) => {
      expect(parseUnitList(formatUnitList(units))).toEqual({ ok: true, value: units });
    }),
    SEEDED
  );
});

test('any text is refused, or gives ascending units from 1 to 255', () => {
  const piece = fc.oneof(fc.nat(300).map(String), fc.constantFrom('-', ',', ' '), fc.string());
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 6 }), (pieces) => {
      const parsed = parseUnitList(pieces.join(''));
      const units = parsed.ok ? parsed.value : [];
      expect(units).toEqual(range(255, 1).filter((unitId) => units.includes(unitId)));
      expect(units.length > 0).toBe(parsed.ok);
    }),
    SEEDED
  );
});
