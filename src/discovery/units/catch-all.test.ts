import { huawei } from '@testing/maps';
import {
  finish,
  inverter,
  plainRegisters,
  range,
  siteWith,
  withFakeTimers,
} from '@testing/protocol';
import { DOZEN, everywhere, on, sweepOf, swept } from '@testing/sweeps';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { markerAt } from './landmarks';

withFakeTimers();

describe.each([
  ['SunSpec', inverter()],
  ['SunSpec without a serial number', inverter({ SN: '' })],
  ['generic', plainRegisters()],
])('a host that ignores the unit ID, %s, is one device within 5 s', (_, registers) => {
  test.each([20, 100, 300, 500, 650, 800])('when it replies in %i ms', async (replyMs) => {
    const site = siteWith(everywhere(registers), [quirks.slow(replyMs)]);
    const { ids, elapsedMs, ignoresUnitId } = await swept(site);
    expect([ids, ignoresUnitId]).toEqual([[1], true]);
    expect(elapsedMs).toBeLessThan(5000);
  });
});

test.each([20, 300, 400, 650])('so is one with nothing at 40000, at %i ms', async (replyMs) => {
  for (const registers of [inverter({}, { base: 0 }), huawei()]) {
    const site = siteWith(everywhere(registers), [quirks.slow(replyMs)]);
    const { ids, elapsedMs, ignoresUnitId } = await swept(site);
    expect([ids, ignoresUnitId]).toEqual([[1], true]);
    expect(elapsedMs).toBeLessThan(5000);
  }
});

test.each([
  ['generic', plainRegisters()],
  ['SunSpec at base 0', inverter({}, { base: 0 })],
  ['SunSpec at base 50000', inverter({}, { base: 50000 })],
])('silent-address: so is one that is silent at 40000, %s', async (_, registers) => {
  const site = siteWith(everywhere(registers), [quirks.silentAddress(), quirks.slow(50)]);
  const { ids, elapsedMs, ignoresUnitId } = await swept(site);
  expect([ids, ignoresUnitId]).toEqual([[1], true]);
  expect(elapsedMs).toBeLessThan(5000);
});

test.each([50, 500])('one that answers only 04, in %i ms, is told within 7 s', async (replyMs) => {
  const site = siteWith(on([1]), [quirks.refuseWhen(() => true, 4), quirks.slow(replyMs)]);
  const { ids, recognisedAtMs, asked } = await swept(site);
  expect([ids, asked]).toEqual([[1], 247]);
  expect(recognisedAtMs).toBeLessThan(7000);
});

test.each([20, 200, 1500])(
  'a gateway that answers 02 for an absent unit after %i ms is no device, and hides none',
  async (absentMs) => {
    const gateway = quirks.slowGateway({ absentMs, refusal: 2 });
    const site = siteWith({ ...on([45]), 120: plainRegisters() }, [gateway]);
    const { ids, ignoresUnitId } = await swept(site, { units: range(125, 1) });
    expect([ids, ignoresUnitId]).toEqual([[45, 120], false]);
  }
);

test.each([1, 45])('a generic meter beside a generic host, from unit %i', async (unitId) => {
  const meter = plainRegisters().set('holding', 50000, [1, 2]);
  const { ids } = await swept(siteWith({ ...everywhere(plainRegisters()), 45: meter }), {
    unitId,
  });
  expect(ids).toEqual([45]);
});

test.each(range(8, 1))('one 04, at request %i, invents no unit', async (failing) => {
  for (const registers of [inverter(), plainRegisters()]) {
    const once = quirks.refuseWhen(({ device }) => device.requests.length === failing, 4);
    const { ids } = await swept(siteWith(everywhere(registers), [once]), { units: DOZEN });
    expect(ids).toEqual([1]);
  }
});

test.each(range(8, 1))('one late reply, at request %i, invents no unit', async (late) => {
  for (const registers of [inverter(), plainRegisters()]) {
    let requests = 0;
    const gateway = quirks.slowGateway({ replyMs: () => (++requests === late ? 1400 : 20) });
    const { ids } = await swept(siteWith(everywhere(registers), [gateway]), { units: DOZEN });
    expect(ids).toEqual([1]);
  }
});

test('a slow gateway that answers 04 for an absent unit is swept to the end', async () => {
  const site = siteWith(on([45]), [quirks.slowGateway({ absentMs: 200, refusal: 4 })]);
  expect((await swept(site, { units: range(50, 1) })).ids).toEqual([45]);
});

test('each unit that answers 04 like the unlikely ones costs one request', async () => {
  const site = siteWith(on([120]), [quirks.refuseWhen(quirks.isAbsentUnit, 4)]);
  expect((await swept(site)).ids).toEqual([120]);
  expect(site.device.requests.filter(({ unitId }) => unitId === 50)).toHaveLength(1);
});

test('a sweep that ended early can be continued to its last unit', async () => {
  const site = siteWith({ ...everywhere(inverter()), ...on([120]) }, [quirks.slow(100)]);
  const { sweep, ids } = sweepOf(site, { units: range(130, 1) });
  await finish(sweep.run());
  expect(ids()).toEqual([1]);
  await finish(sweep.run());
  expect([ids(), sweep.progress.asked]).toEqual([[1, 120], 130]);
});

test('a host that answers on any unit does not hide a meter beside it', async () => {
  const site = siteWith({ ...everywhere(inverter()), ...on([200, 45]) }, [quirks.slow(50)]);
  expect((await swept(site)).ids).toEqual([1, 45, 200]);
});

test('an exception on every other unit is no device, on the first unit either', async () => {
  const { ids, ignoresUnitId } = await swept(
    siteWith({ ...everywhere(new RegisterMap()), ...on([5]) })
  );
  expect([ids, ignoresUnitId]).toEqual([[5], false]);
});

test.each([
  ['one serial number', inverter()],
  ['generic units', plainRegisters()],
])('%s behind a gateway: all count, in a typed list too', async (_, registers) => {
  for (const refusal of [0x0b, 'silence']) {
    const gateway = quirks.slowGateway({ absentMs: 3000, refusal });
    const site = siteWith(
      on(DOZEN, () => registers),
      [gateway]
    );
    const { ids, found } = await swept(site, { units: DOZEN });
    expect(ids).toEqual(DOZEN);
    expect(found[11].atMs).toBeLessThan(5000);
  }
});

test('a device on an unlikely unit does not make the absent ones count', async () => {
  const site = siteWith({ ...on([1]), 59: plainRegisters() }, [
    quirks.slowGateway({ absentMs: 100, refusal: 4 }),
  ]);
  expect((await swept(site, { units: range(60, 1) })).ids).toEqual([1, 59]);
});

test('a gateway that answers 04 just as the timeout ends is swept to an end', async () => {
  const site = siteWith(on([15]), [quirks.slowGateway({ absentMs: 1000, refusal: 4 })]);
  expect((await swept(site, { units: range(20, 1) })).ids).toEqual([15]);
});

describe.each(['silence', 0x0b])('one request that meets %s invents no unit', (refusal) => {
  test.each(range(8, 2))('at request %i', async (lost) => {
    for (const registers of [inverter(), plainRegisters()]) {
      const once = quirks.refuseWhen(({ device }) => device.requests.length === lost, refusal);
      const { ids } = await swept(siteWith(everywhere(registers), [once]), { units: DOZEN });
      expect(ids).toEqual([1]);
    }
  });
});

test('a host with input registers only, which answers 01 to the rest, is one device', async () => {
  const site = siteWith(on([1]), [quirks.refuseWhen(() => true, 1), quirks.slow(50)]);
  const { ids, elapsedMs } = await swept(site);
  expect([ids, elapsedMs < 5000]).toEqual([[1], true]);
});

test.each([200, 500])(
  'one that is silent at 40000 is told in 8 s at %i ms too',
  async (replyMs) => {
    const site = siteWith(everywhere(plainRegisters()), [
      quirks.silentAddress(),
      quirks.slow(replyMs),
    ]);
    const { ids, recognisedAtMs } = await swept(site, {
      ownLandmark: replyMs > 200 ? markerAt(0) : undefined,
    });
    expect([ids, recognisedAtMs < 8000]).toEqual([[1], true]);
  }
);
