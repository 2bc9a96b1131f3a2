import { sungrowSh } from '@testing/maps';
import { inverter, plainRegisters, range, siteWith, withFakeTimers } from '@testing/protocol';
import { DOZEN, on, PARK, swept } from '@testing/sweeps';
import * as quirks from '@tools/stand-in/quirks';
import { markerAt, MARKERS } from './landmarks';
import { ALL_UNITS } from './unit-list';

withFakeTimers();

test('the unit after a device goes first, and then the usual ones', async () => {
  const site = siteWith(on([100, 101, 103, 104]));
  await swept(site, { unitId: 101 });
  const asked = [...new Set(site.device.requests.map(({ unitId }) => unitId))];
  expect(asked.slice(0, 6)).toEqual([101, 102, 1, 2, 3, 126]);
});

test('a typed list is paced by the unit that is known, and lists only its own', async () => {
  const site = siteWith(on([1, 135]), [quirks.silentUnit()]);
  const { ids, asked, elapsedMs } = await swept(site, { units: range(40, 101) });
  expect([ids, asked]).toEqual([[135], 40]);
  expect(elapsedMs).toBeLessThan(40 * 300);
});

test('silent-address: units are asked at the base of a known one', async () => {
  const units = on([1, 4], (unitId) => inverter({ SN: `A${unitId}` }, { base: 0 }));
  const site = siteWith(units, [quirks.silentAddress()]);
  expect((await swept(site, { units: range(5, 1), landmark: markerAt(0) })).ids).toEqual([1, 4]);
});

test.each([
  ['beside a unit at the usual base', { 1: 40000, 2: 0, 3: 50000, 9: 0 }],
  ['with no unit at the usual base', { 2: 0, 9: 0 }],
])('silent-address: later passes find units at other bases %s', async (_, bases) => {
  const ids = Object.keys(bases).map(Number);
  const units = on(ids, (unitId) => inverter({ SN: `A${unitId}` }, { base: bases[unitId] }));
  const site = siteWith(units, [quirks.silentUnit(), quirks.silentAddress()]);
  expect((await swept(site, { units: range(12, 1), allPasses: true })).ids).toEqual(ids);
});

test('silent-address: a unit that is typed alone is asked at every base', async () => {
  const units = { 1: inverter(), 80: inverter({ SN: 'B' }, { base: 50000 }) };
  const site = siteWith(units, [quirks.silentUnit(), quirks.silentAddress()]);
  expect((await swept(site, { units: [80] })).ids).toEqual([80]);
});

describe.each([0x0b, 'silence'])('silent-address, reported as %s', (refusal) => {
  /** The gateway cannot tell a unit that ignores an address from one that is absent. */
  const siteOf = (units, absentMs = 100) =>
    siteWith(units, [quirks.slowGateway({ absentMs, refusal, silentAddress: true })]);
  const meters = (ids) => on(ids, plainRegisters);
  const SUNGROW = { table: 'input', address: 4989, count: 2 };

  test.each([
    ['alone', meters([...DOZEN, 31, 45])],
    ['beside an inverter', { ...meters([...DOZEN, 31, 45]), ...on([1]) }],
  ])('a park of generic units is found, %s', async (_, units) => {
    const { ids, found } = await swept(siteOf(units), { neighbourLandmarks: MARKERS });
    expect([ids, found.length]).toEqual([PARK, PARK.length]);
    if (refusal === 0x0b) expect(found[11].atMs).toBeLessThan(5000);
  });

  test.each([
    ['a likely unit', { ...on([126]), ...meters([2]) }, ALL_UNITS],
    ['a neighbour of a device', { ...on([1, 60]), ...meters([61]) }, ALL_UNITS],
    ['a unit that is typed alone', meters([80]), [80]],
  ])('%s is found by a later pass', async (_, units, list) => {
    const { ids } = await swept(siteOf(units), { units: list, allPasses: true });
    expect(ids).toEqual(Object.keys(units).map(Number));
  });

  test('any other is found at its own landmark, at the same pace', async () => {
    const site = siteOf({ ...on([1]), 80: sungrowSh() });
    const first = await swept(site);
    const second = await swept(site, { landmark: SUNGROW, units: range(246, 2) });
    expect([first.ids, second.ids, second.asked]).toEqual([[1], [80], 246]);
    expect(second.elapsedMs).toBeLessThan(245 * (refusal === 0x0b ? 1.25 * 100 + 20 : 300));
  });

  test('the landmark of the device that it starts from finds the others of its kind', async () => {
    const site = siteOf({ ...on([1, 80], () => sungrowSh()), ...on([45]) });
    expect((await swept(site, { ownLandmark: SUNGROW })).ids).toEqual([1, 45, 80]);
  });

  test('a park that is asked at its own landmark is listed before its bases are tried', async () => {
    const site = siteOf(
      on(DOZEN, () => sungrowSh()),
      1000
    );
    const { found } = await swept(site, { units: DOZEN, landmark: SUNGROW });
    expect(found[11]).toMatchObject({ target: { unitId: 12 } });
    expect(found[11].atMs).toBeLessThan(5000);
  });

  test('an inverter among such units is SunSpec by the end', async () => {
    const units = { ...meters([1, 2]), 3: inverter({ SN: 'B' }).set('holding', 0, [1, 2]) };
    const { found } = await swept(siteOf(units), { units: DOZEN, landmark: markerAt(0) });
    expect(found.at(-1)).toMatchObject({
      target: { unitId: 3 },
      finding: { identity: { serial: 'B' } },
    });
  });

  test('a unit whose silence holds the bus gets a timeout that outlasts it', async () => {
    const { found } = await swept(siteOf({ ...on([1]), ...meters([2]) }, 3000), {
      units: DOZEN,
      allPasses: true,
    });
    expect(found.map(({ target }) => target.timeoutMs)).toEqual([1000, 5000]);
  });
});

test.each([
  ['thirty scattered units', range(30).map((index) => 1 + 8 * index), ALL_UNITS],
  ['a short list', DOZEN, range(20, 1)],
  ['three units', [1], [1, 2, 3]],
  ['a list whose first units are absent', [5, 6], range(20, 1)],
])(
  'the first pass keeps to the pace of a gateway that answers 0B: %s',
  async (_, present, units) => {
    const site = siteWith(on(present), [quirks.slowGateway({ absentMs: 1000 })]);
    const { ids, elapsedMs } = await swept(site, { units });
    expect(ids).toEqual(present);
    expect(elapsedMs).toBeLessThan(1.25 * 1000 * (units.length - present.length));
  }
);

test.each([
  ['simple-bridge', quirks.simpleBridge, 'tcp'],
  ['a transparent bridge', quirks.rtuBridge, 'rtu'],
])('%s: a late reply in a later pass is not put down to the first', async (_, bridge, framing) => {
  const site = siteWith({ ...on([1]), 2: plainRegisters() }, [
    bridge({ replyMs: 450, silentAddress: true }),
  ]);
  expect((await swept(site, { units: DOZEN, framing, allPasses: true })).ids).toEqual([1, 2]);
});
