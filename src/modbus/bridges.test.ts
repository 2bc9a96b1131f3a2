import * as fc from 'fast-check';
import {
  clocked,
  faultFrom,
  finish,
  pass,
  range,
  SEEDED,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { ignoreCancelled } from '@/utils/async';
import { faultOf } from './errors';

withFakeTimers();

/** Each word tells whose it is: 1000 times the unit, plus the address. */
const wordsOf = (unitId: number, address: number, count = 2) =>
  range(count, unitId * 1000 + address);

function busWith(quirk, framing = 'tcp', others = []) {
  const units = Object.fromEntries(
    [1, 2].map((unitId) => [unitId, new RegisterMap().set('holding', 0, wordsOf(unitId, 0, 600))])
  );
  const site = siteWith(units, [...others, quirk]);
  const read = (unitId, address, { count = 2, signal, ...options } = {}) =>
    site.pool.run({ ...TARGET, framing }, { signal }, (client) =>
      client.read(unitId, { table: 'holding', address, count }, options)
    );
  return { ...site, read };
}

function abortedAfter(ms: number): AbortSignal {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), ms);
  return controller.signal;
}

test("simple-bridge: a logger's replies are never taken for a poll's", async () => {
  const logger = { unitId: 2, address: 0, count: 2, everyMs: 170 };
  const { read, device } = busWith(quirks.simpleBridge({ replyMs: 60, logger }));
  for (let poll = 0; poll < 60; poll++) {
    expect(await finish(read(1, 0))).toEqual(wordsOf(1, 0));
    await pass(500);
  }
  expect([device.requests.length, device.counts.connections]).toEqual([60, 1]);
  expect(await faultFrom(read(9, 0))).toEqual({ kind: 'timeout' });
});

describe.each([
  ['simple-bridge', quirks.simpleBridge, 'tcp'],
  ['a transparent bridge', quirks.rtuBridge, 'rtu'],
])('%s', (_, bridge, framing) => {
  test('the reply to a cancelled read is not taken for the next one', async () => {
    const { read } = busWith(bridge({ replyMs: 300 }), framing);
    await finish(read(1, 0, { signal: abortedAfter(50) }).catch(ignoreCancelled));
    for (const address of [500, 10, 20]) {
      expect(await finish(read(1, address))).toEqual(wordsOf(1, address));
    }
  });

  test('a unit that takes 1.5 s times out at every address, and is no other unit', async () => {
    const { read } = busWith(bridge({ replyMs: 1500 }), framing);
    for (const [unitId, address] of [
      [1, 0],
      [1, 100],
      [1, 200],
      [126, 0],
      [3, 0],
    ]) {
      expect(await faultFrom(read(unitId, address))).toEqual({ kind: 'timeout' });
    }
  });

  test('a late exception is not taken for the next reply', async () => {
    let replyMs = 1400;
    const { read } = busWith(bridge({ replyMs: () => replyMs }), framing);
    expect(await faultFrom(read(1, 9999))).toEqual({ kind: 'timeout' });
    replyMs = 20;
    expect(await finish(read(1, 0, { count: 7 }))).toEqual(wordsOf(1, 0, 7));
  });

  test('a late reply is not taken for that of a request which the unit missed', async () => {
    const delays = [2500];
    const misses = quirks.refuseWhen(
      ({ request }) => request.address > 0 && request.count === 2,
      'silence'
    );
    const { read } = busWith(bridge({ replyMs: () => delays.shift() ?? 20 }), framing, [misses]);
    for (const address of [0, 100, 200]) {
      expect(await faultFrom(read(1, address))).toEqual({ kind: 'timeout' });
    }
  });

  test('the slow reply to a read that was sent twice is not taken for the next one', async () => {
    const delays = [1150, 20, 700];
    const { read } = busWith(bridge({ replyMs: () => delays.shift() ?? 20 }), framing);
    expect(await faultFrom(read(1, 0))).toEqual({ kind: 'timeout' });
    for (const address of [100, 200, 300]) {
      expect(await finish(read(1, address))).toEqual(wordsOf(1, address));
    }
  });

  test('every value is its own while a slow bus works off its queue', async () => {
    const step = fc.record({
      address: fc.constantFrom(0, 100, 200),
      count: fc.constantFrom(2, 2, 2, 3),
      timeoutMs: fc.constantFrom(1000, 1000, 5000, 10000),
    });
    const steps = fc.array(step, { minLength: 4, maxLength: 10 });
    const property = fc.asyncProperty(
      fc.integer({ min: 1100, max: 3000 }),
      steps,
      async (replyMs, all) => {
        const { read } = busWith(bridge({ replyMs }), framing);
        for (const { address, ...options } of all) {
          const got = await finish(read(1, address, options).catch(faultOf));
          expect([{ kind: 'timeout' }, wordsOf(1, address, options.count)]).toContainEqual(got);
        }
        jest.clearAllTimers();
      }
    );
    await fc.assert(property, SEEDED);
  });

  test('every value is its own, whatever is delayed or cancelled', async () => {
    const step = fc.record({
      unitId: fc.constantFrom(1, 1, 1, 2, 9),
      address: fc.constantFrom(0, 100, 200, 9999),
      count: fc.constantFrom(2, 2, 3),
      replyMs: fc.constantFrom(30, 30, 30, 200, 1200, 1700),
      cancelMs: fc.constantFrom(5000, 5000, 5000, 15),
      waitMs: fc.constantFrom(0, 0, 400),
    });
    const property = fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      let nextMs = 0;
      const replyMs = () => [nextMs, (nextMs = 30)][0];
      const { read } = busWith(bridge({ replyMs }), framing);
      for (const { unitId, address, count, cancelMs, waitMs, ...each } of steps) {
        nextMs = each.replyMs;
        const reading = read(unitId, address, { count, signal: abortedAfter(cancelMs) });
        const got = await finish(reading.catch((error) => error.fault ?? { kind: 'timeout' }));
        const own =
          address > 600 ? { kind: 'exception', code: 2 } : wordsOf(unitId, address, count);
        expect([{ kind: 'timeout' }, own]).toContainEqual(got);
        await pass(waitMs);
      }
      jest.clearAllTimers();
    });
    await fc.assert(property, SEEDED);
  });
});

describe.each([
  ['simple-bridge', quirks.simpleBridge, 'tcp'],
  ['a transparent bridge', quirks.rtuBridge, 'rtu'],
  ['slow-gateway', (timing) => quirks.slowGateway({ ...timing, refusal: 'silence' }), 'tcp'],
])('a search of units behind %s', (_, bridge, framing) => {
  test.each([
    ['during a later request', 4],
    ['between requests', 0],
  ])('keeps its connection, and hears of a late reply %s', async (_, absentUnits) => {
    const { read, device } = busWith(bridge({ replyMs: 800 }), framing);
    const late = [];
    for (const unitId of [2, ...range(absentUnits, 3)]) {
      const onLateReply = (reply) => late.push([unitId, reply.value]);
      const asked = read(unitId, 0, { timeoutMs: 250, keepsConnection: true, onLateReply });
      expect(await faultFrom(asked)).toEqual({ kind: 'timeout' });
    }
    await pass(1000);
    expect([late, device.counts.connections]).toEqual([[[2, wordsOf(2, 0)]], 1]);
  });
});

test('slow-gateway: a request that was given up still takes its turn', async () => {
  const gateway = quirks.slowGateway({ absentMs: 1600, replyMs: 20 });
  const { read } = busWith(gateway);
  expect(await faultFrom(read(9, 0))).toEqual({ kind: 'timeout' });
  expect(await clocked(read(1, 0))).toEqual([wordsOf(1, 0), 620]);
  const refusal = read(9, 0, { timeoutMs: 2000 }).catch(faultOf);
  expect(await clocked(refusal)).toEqual([{ kind: 'exception', code: 0x0b }, 1600]);
  expect(gateway.deepestQueue).toBe(2);
});

describe('RTU over TCP', () => {
  test('each framing is ignored by a device of the other, and the same pool can change', async () => {
    const { read, pool, setQuirks } = busWith(quirks.rtuBridge(), 'rtu');
    const overTcp = () => pool.run(TARGET, {}, (client) => client.readHolding(1, 0, 2));
    expect(await faultFrom(overTcp())).toEqual({ kind: 'timeout' });
    expect(await finish(read(1, 0))).toEqual(wordsOf(1, 0));
    setQuirks();
    expect(await finish(overTcp())).toEqual(wordsOf(1, 0));
    expect(await faultFrom(read(1, 0))).toEqual({ kind: 'timeout' });
  });

  test('after a timeout, the next request waits until the line has been quiet', async () => {
    const { read, device } = busWith(quirks.rtuBridge({ replyMs: 0 }), 'rtu');
    await faultFrom(read(9, 0));
    for (const ms of [60, 120, 180]) {
      setTimeout(() => device.links.forEach((link) => link.send(Buffer.of(0x55))), ms);
    }
    expect(await clocked(read(1, 0))).toEqual([wordsOf(1, 0), 280]);
    expect(await clocked(read(1, 0))).toEqual([wordsOf(1, 0), 0]);
  });
});
