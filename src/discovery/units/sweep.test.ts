import * as fc from 'fast-check';
import { huawei } from '@testing/maps';
import {
  clocked,
  finish,
  HOST,
  inverter,
  pass,
  plainRegisters,
  range,
  SEEDED,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { DOZEN, on, PARK, sweepOf, swept } from '@testing/sweeps';
import * as quirks from '@tools/stand-in/quirks';
import { faultOf } from '@/modbus/errors';
import { Cancelled, ignoreCancelled } from '@/utils/async';

withFakeTimers();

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

test('any mix of devices behind any gateway or bridge is listed as it is', async () => {
  const DEVICES = {
    sunspec: (unitId) => inverter({ SN: `A${unitId}` }),
    atZero: (unitId) => inverter({ SN: `A${unitId}` }, { base: 0 }),
    stamped: () => inverter(),
    generic: plainRegisters,
    mapped: () => huawei(),
  };
  const HOSTS = {
    refusing: quirks.slowGateway,
    silent: (timing) => quirks.slowGateway({ ...timing, refusal: 'silence' }),
    simple: quirks.simpleBridge,
    rtu: ({ replyMs }) => quirks.rtuBridge({ replyMs }),
  };
  const device = fc.tuple(
    fc.integer({ min: 1, max: 20 }),
    fc.constantFrom(...Object.keys(DEVICES))
  );
  const sites = fc.record({
    devices: fc.uniqueArray(device, { selector: ([unitId]) => unitId, minLength: 1, maxLength: 6 }),
    host: fc.constantFrom(...Object.keys(HOSTS)),
    absentMs: fc.constantFrom(0, 300, 1000, 3000),
    replyMs: fc.constantFrom(5, 100, 450, 800),
  });
  const isListedAsItIs = async ({ devices, host, ...timing }) => {
    const units = Object.fromEntries(devices.map(([id, kind]) => [id, DEVICES[kind](id)]));
    const framing = host === 'rtu' ? 'rtu' : 'tcp';
    const { found } = await swept(siteWith(units, [HOSTS[host](timing)]), {
      units: range(20, 1),
      framing,
    });
    const kindOf = (kind) => (['generic', 'mapped'].includes(kind) ? 'modbus' : 'sunspec');
    expect(found.map(({ target, finding }) => [target.unitId, finding.kind]).sort()).toEqual(
      devices.map(([id, kind]) => [id, kindOf(kind)]).sort()
    );
  };
  await fc.assert(fc.asyncProperty(sites, isListedAsItIs), { ...SEEDED, numRuns: 60 });
}, 60000);

test.each([
  ['silent-unit', quirks.silentUnit],
  ['a gateway', () => quirks.gateway(0x0b)],
])('deaf-at-first, %s: the units that were asked first are found', async (_, absence) => {
  const site = siteWith(on([1, 2, 9]), [quirks.deafAtFirst(2000), absence()]);
  expect((await swept(site, { units: range(12, 1) })).ids).toEqual([1, 2, 9]);
});

test('a dongle that loses a request just after a reply is given its rest', async () => {
  let repliedAt = -Infinity;
  const needsRest = {
    answer: (_, next) => {
      if (Date.now() - repliedAt < 50) return null;
      const reply = next();
      if (reply) repliedAt = Date.now();
      return reply;
    },
  };
  const site = siteWith(
    on([1, 2, 16], () => huawei()),
    [needsRest, quirks.gateway(0x0b)]
  );
  const ownLandmark = { table: 'holding', address: 30000, count: 2, restMs: 50 };
  expect((await swept(site, { units: range(20, 1), ownLandmark })).ids).toEqual([1, 2, 16]);
});

test('a unit that is quick to turn an address down and slow to serve one is SunSpec', async () => {
  const slowMarker = {
    deliver: ({ link, request }, reply, next) =>
      request.unitId === 2 && request.address === 0
        ? link.after(600, () => next(reply))
        : next(reply),
  };
  const site = siteWith({ ...on([1]), 2: inverter({ SN: 'B' }, { base: 0 }) }, [slowMarker]);
  const { found } = await swept(site, { units: [1, 2] });
  expect(found[1]).toMatchObject({ finding: { base: 0, identity: { serial: 'B' } } });
});

test.each([
  [12, 15],
  [200, 247],
])(
  'the only unit, %i of %i, is found at the back of a silent gateway’s queue',
  async (id, last) => {
    const site = siteWith(on([id]), [quirks.slowGateway({ absentMs: 3000, refusal: 'silence' })]);
    expect((await swept(site, { units: range(last, 1) })).ids).toEqual([id]);
  }
);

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

test.each([
  ['a silent gateway', (replyMs) => quirks.slowGateway({ replyMs, refusal: 'silence' }), 'tcp'],
  ['a gateway that answers 0B', (replyMs) => quirks.slowGateway({ replyMs }), 'tcp'],
  ['a transparent bridge', (replyMs) => quirks.rtuBridge({ replyMs }), 'rtu'],
])('%s: a Stop at any moment loses no slow unit', async (_, host, framing) => {
  for (let stopAtMs = 100; stopAtMs < 9000; stopAtMs += 400) {
    const units = { ...on([1, 2, 9]), 6: plainRegisters() };
    const site = siteWith(units, [host((unitId) => (unitId > 2 ? 800 : 20))]);
    const { sweep, ids } = sweepOf(site, { units: DOZEN, framing });
    const controller = new AbortController();
    setTimeout(() => controller.abort(), stopAtMs);
    await finish(sweep.run(controller.signal).catch(ignoreCancelled));
    await pass(2000);
    await finish(sweep.run());
    expect([stopAtMs, ids()]).toEqual([stopAtMs, [1, 2, 6, 9]]);
  }
});

test.each([
  ['silence', 800],
  [0x0b, 500],
])('one slow unit does not hold up the dozen, with %s for an absent unit', async (refusal, ms) => {
  const replyMs = (unitId) => (unitId === 3 ? ms : 20);
  const site = siteWith(on(DOZEN), [quirks.slowGateway({ replyMs, refusal, absentMs: 3000 })]);
  expect((await swept(site, { units: DOZEN })).found[11].atMs).toBeLessThan(5000);
});

test('on a slow link, each of a row of units is asked once', async () => {
  const site = siteWith(on(DOZEN), [quirks.silentUnit(), quirks.slow(250)]);
  await swept(site, { units: DOZEN });
  expect(site.device.requests).toHaveLength(2 * DOZEN.length);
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

  describe.each([
    ['hangs up', () => quirks.hangUpWhen(() => true)],
    ['hangs up and refuses', () => ({ ...quirks.hangUpWhen(() => true), ...quirks.switchedOff() })],
    ['goes mute', quirks.mute],
    ['answers 0B for everything', () => quirks.refuseWhen(() => true, 0x0b)],
  ])('a gateway that %s as a device is asked', (_, failure) => {
    /** The failure begins with the first request to unit 31. */
    function failingSite(refusal, forMs) {
      const site = siteWith(on(PARK), [quirks.slowGateway({ absentMs: 100, refusal })]);
      const healthy = site.device.quirks;
      const heal = () => void (site.device.quirks = healthy);
      const trap = {
        answer: (exchange, next) => {
          if (exchange.request.unitId !== 31) return next();
          site.device.quirks = [failure()];
          if (forMs) setTimeout(heal, forMs);
          return failure().answer(exchange, next);
        },
      };
      site.device.quirks = [trap, ...healthy];
      return { ...sweepOf(site, { units: range(50, 1) }), heal };
    }

    test.each([0x0b, 'silence'])('for good: Continue misses none (absent: %s)', async (refusal) => {
      const { sweep, ids, heal } = failingSite(refusal);
      expect(await faultOfSweep(sweep)).toBeDefined();
      expect(await faultOfSweep(sweep)).toBeDefined();
      expect(sweep.unitsLeft).toEqual(expect.arrayContaining(range(20, 31)));
      heal();
      await finish(sweep.run());
      expect([ids(), sweep.progress.asked]).toEqual([PARK, 50]);
    });

    test.each([0x0b, 'silence'])('for 3 s: none is missed (absent: %s)', async (refusal) => {
      const { sweep, ids } = failingSite(refusal, 3000);
      await finish(sweep.run());
      expect(ids()).toEqual(PARK);
    });
  });

  test('a gateway goes mute before any unit has answered', async () => {
    const site = siteWith(on([45]), [quirks.slowGateway({ absentMs: 100 })]);
    const { sweep, ids } = sweepOf(site);
    setTimeout(() => site.setQuirks(quirks.mute()), 5000);
    expect(await faultOfSweep(sweep)).toEqual({ kind: 'timeout' });
    site.setQuirks();
    await finish(sweep.run());
    expect(ids()).toEqual([45]);
  });

  test('but one device that is switched off half-way stops nothing', async () => {
    const site = siteWith(on(PARK), [quirks.slowGateway({ absentMs: 100 })]);
    setTimeout(() => delete site.device.units[1], 2000);
    expect((await swept(site)).ids).toEqual(PARK);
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
