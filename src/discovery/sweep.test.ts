import {
  clocked,
  finish,
  HOST,
  inverter,
  pass,
  plainRegisters,
  range,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { faultOf } from '@/modbus/errors';
import { Cancelled } from '@/utils/async';
import { Sweep } from './sweep';
import { ALL_UNITS } from './unit-list';

withFakeTimers();

const DOZEN = range(12, 1);
const PARK = [...DOZEN, 31, 45];
const on = (ids, registersOf = (unitId) => inverter({ SN: `A${unitId}` })) =>
  Object.fromEntries(ids.map((unitId) => [unitId, registersOf(unitId)]));
const everywhere = (registers) => on(range(256), () => registers);

function sweepOf(site, { units = ALL_UNITS, base, ...changes } = {}) {
  const startedAt = Date.now();
  const found = [];
  const onFound = (device) => found.push({ ...device, atMs: Date.now() - startedAt });
  const sweep = new Sweep(site.pool, { ...TARGET, ...changes }, { units, base, onFound });
  const ids = () => found.map(({ target }) => target.unitId).sort((a, b) => a - b);
  return { sweep, found, ids };
}

async function swept(site, options) {
  const { sweep, found, ids } = sweepOf(site, options);
  const [, elapsedMs] = await clocked(sweep.run());
  expect(site.device.writes).toEqual([]);
  expect(site.device.counts.mostAtOnce).toBe(1);
  return { found, ids: ids(), elapsedMs, ...sweep.progress };
}

describe.each([0x0b, 'silence'])('slow-gateway, with %s for an absent unit', (refusal) => {
  test.each([100, 250, 1000, 3000])('after %i ms: all are found at its pace', async (absentMs) => {
    const gateway = quirks.slowGateway({ absentMs, refusal });
    const { found, ids, elapsedMs, asked } = await swept(siteWith(on(PARK), [gateway]));
    expect([ids, asked]).toEqual([PARK, 247]);
    expect(found[11].atMs).toBeLessThan(5000);
    const perUnitMs = refusal === 'silence' ? Math.max(300, 1.25 * absentMs) : 1.25 * absentMs;
    expect(elapsedMs).toBeLessThan(233 * perUnitMs);
    expect(gateway.deepestQueue).toBeLessThanOrEqual(2);
    expect(found.map(({ target }) => target.timeoutMs)).toEqual(PARK.map(() => 1000));
  });

  test('units are found though the first ones asked are absent', async () => {
    const site = siteWith(on([5, 6, 40]), [quirks.slowGateway({ absentMs: 3000, refusal })]);
    expect((await swept(site, { units: range(40, 1) })).ids).toEqual([5, 6, 40]);
  });
});

const slowUnit = (slowId, ms) => ({
  deliver: ({ link, request }, reply, next) =>
    request.unitId === slowId ? link.after(ms, () => next(reply)) : next(reply),
});
const replyMs = (unitId) => (unitId === 77 ? 800 : 20);

test.each([
  ['silent-unit', () => [quirks.silentUnit(), slowUnit(77, 800)], 'tcp'],
  ['slow-gateway', () => [quirks.slowGateway({ replyMs, refusal: 'silence' })], 'tcp'],
  ['simple-bridge', () => [quirks.simpleBridge({ replyMs })], 'tcp'],
  ['a transparent bridge', () => [quirks.rtuBridge({ replyMs })], 'rtu'],
])('%s: silence costs under 0.3 s, and a 0.8 s unit is found', async (_, oddities, framing) => {
  const site = siteWith(on([1, 77]), oddities());
  const { found, elapsedMs } = await swept(site, { framing });
  expect(found).toMatchObject([
    { target: { unitId: 1, timeoutMs: 1000, framing }, finding: { identity: { serial: 'A1' } } },
    { target: { unitId: 77, timeoutMs: 5000, framing }, finding: { identity: { serial: 'A77' } } },
  ]);
  expect(elapsedMs).toBeLessThan(245 * 300);
  expect(site.device.counts.connections).toBe(1);
});

/** Turns down whatever arrives while an absent unit holds the bus. */
function noQueue(refusal) {
  let freeAt = 0;
  const isHeld = (exchange) => {
    if (Date.now() < freeAt) return true;
    if (quirks.isAbsentUnit(exchange)) freeAt = Date.now() + 1200;
    return false;
  };
  return [quirks.refuseWhen(isHeld, refusal), quirks.silentUnit()];
}
const slowLast = () => [quirks.silentUnit(), slowUnit(20, 800)];
const logger = { unitId: 9, address: 40000, count: 2, everyMs: 330 };

test.each([
  ['a slow unit that is asked last', slowLast()],
  [
    'a slow unit on a host that closes after each reply',
    [...slowLast(), quirks.closesAfterReply()],
  ],
  ['a gateway that drops requests while its bus is held', noQueue('silence')],
  ['a gateway that answers busy while its bus is held', noQueue(6)],
  ['a host that hangs up on a wrong unit', [quirks.hangUpWhen(quirks.isAbsentUnit)]],
  ['a host that answers 04 for a wrong unit', [quirks.refuseWhen(quirks.isAbsentUnit, 4)]],
  ['gateway: 0A', [quirks.gateway(0x0a)]],
  ['a logger on a simple bridge', [quirks.simpleBridge({ logger })]],
  ['late-reply', [quirks.silentUnit(), quirks.lateReply()]],
  ['busy', [quirks.silentUnit(), quirks.busyEvery(3)]],
])('%s: no unit is missed or invented', async (_, oddities) => {
  const site = siteWith(on([1, 9, 20]), oddities);
  expect((await swept(site, { units: range(20, 1) })).ids).toEqual([1, 9, 20]);
});

describe('units that answer alike', () => {
  test.each([
    ['SunSpec', inverter()],
    ['SunSpec without a serial number', inverter({ SN: '' })],
    ['generic', plainRegisters()],
  ])('a %s host that ignores the unit ID is one device within 5 s', async (_, registers) => {
    const site = siteWith(everywhere(registers), [quirks.slow(100)]);
    const { ids, elapsedMs, ignoresUnitId } = await swept(site);
    expect([ids, ignoresUnitId]).toEqual([[1], true]);
    expect(elapsedMs).toBeLessThan(5000);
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
});

test('the neighbours of a hit go first, across a gap', async () => {
  const site = siteWith(on([100, 101, 103, 104]));
  await swept(site, { unitId: 101 });
  const asked = [...new Set(site.device.requests.map(({ unitId }) => unitId))];
  expect(asked.slice(0, 6)).toEqual([101, 100, 99, 102, 98, 103]);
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
  expect((await swept(site, { units: range(5, 1), base: 0 })).ids).toEqual([1, 4]);
});

test.each([
  ['beside a unit at the usual base', { 1: 40000, 2: 0, 3: 50000, 9: 0 }],
  ['with no unit at the usual base', { 2: 0, 9: 0 }],
])('silent-address: units at other bases are found %s', async (_, bases) => {
  const ids = Object.keys(bases).map(Number);
  const units = on(ids, (unitId) => inverter({ SN: `A${unitId}` }, { base: bases[unitId] }));
  const site = siteWith(units, [quirks.silentUnit(), quirks.silentAddress()]);
  expect((await swept(site, { units: range(12, 1) })).ids).toEqual(ids);
});

test.each([
  ['silent-unit', quirks.silentUnit],
  ['a gateway', () => quirks.gateway(0x0b)],
])('deaf-at-first, %s: the units that were asked first are found', async (_, absence) => {
  const site = siteWith(on([1, 2, 9]), [quirks.deafAtFirst(2000), absence()]);
  expect((await swept(site, { units: range(12, 1) })).ids).toEqual([1, 2, 9]);
});

test('silent-address: a unit that is typed alone is asked at every base', async () => {
  const units = { 1: inverter(), 80: inverter({ SN: 'B' }, { base: 50000 }) };
  const site = siteWith(units, [quirks.silentUnit(), quirks.silentAddress()]);
  expect((await swept(site, { units: [80] })).ids).toEqual([80]);
});

test('the only unit is found at the back of a silent gateway’s queue', async () => {
  const site = siteWith(on([12]), [quirks.slowGateway({ absentMs: 3000, refusal: 'silence' })]);
  expect((await swept(site, { units: range(15, 1) })).ids).toEqual([12]);
});

test('a poll neither ends a sweep nor waits long for it', async () => {
  const site = siteWith(on(PARK), [quirks.slowGateway({ absentMs: 500, refusal: 'silence' })]);
  const { sweep, ids } = sweepOf(site, { units: range(50, 1) });
  const done = sweep.run();
  for (let poll = 0; poll < 20; poll++) {
    const read = site.pool.run(TARGET, {}, (client) => client.readHolding(1, 40000, 2));
    const [words, waitedMs] = await clocked(read);
    expect([words, waitedMs < 600]).toEqual([[0x5375, 0x6e53], true]);
    await pass(500);
  }
  await finish(done);
  expect(ids()).toEqual(PARK);
});

test('a stopped sweep keeps what it found, and carries on from there', async () => {
  const site = siteWith(on(PARK), [quirks.silentUnit(), slowUnit(31, 800)]);
  const { sweep, ids } = sweepOf(site, { units: range(50, 1) });
  const controller = new AbortController();
  site.device.quirks.unshift(
    quirks.beforeEachRequest(() => {
      if (site.device.requests.at(-1).unitId === 32) setTimeout(() => controller.abort(), 10);
    })
  );
  await expect(finish(sweep.run(controller.signal))).rejects.toBeInstanceOf(Cancelled);
  expect([ids(), sweep.progress.asked]).toEqual([DOZEN, 31]);
  await pass(60000);
  await finish(sweep.run());
  expect([ids(), sweep.progress.asked]).toEqual([PARK, 50]);
});

describe('a sweep that cannot go on says why, and is not done', () => {
  const faultOfSweep = (sweep) => finish(sweep.run().catch(faultOf));

  test('the link dies half-way', async () => {
    const site = siteWith(on(PARK), [quirks.silentUnit()]);
    const { sweep, ids } = sweepOf(site);
    setTimeout(() => site.setQuirks(quirks.mute(), quirks.switchedOff('ignore')), 2000);
    expect(await faultOfSweep(sweep)).toEqual({ kind: 'connect', reason: 'timeout' });
    site.setQuirks(quirks.silentUnit());
    await finish(sweep.run());
    expect(ids()).toEqual(PARK);
  });

  test('the host has gone', async () => {
    const site = siteWith(on(PARK));
    site.network.remove(HOST);
    expect(await faultOfSweep(sweepOf(site).sweep)).toMatchObject({ kind: 'connect' });
  });

  test('the port speaks another protocol', async () => {
    const { sweep } = sweepOf(siteWith(on([1]), [quirks.echo()]));
    expect(await faultOfSweep(sweep)).toMatchObject({ kind: 'bad-reply' });
  });
});
