import * as fc from 'fast-check';
import {
  clocked,
  faultFrom,
  finish,
  pass,
  SEEDED,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { undisturbed } from './shared-bridge';

withFakeTimers();

const POWER = [0x44bb, 0x8000];
const ENERGY = [0x473c, 0x5200];
const LOGGER = { unitId: 1, table: 'input', address: 72, count: 2, everyMs: 1000 };

describe.each([
  ['a simple bridge', quirks.simpleBridge, 'tcp'],
  ['a transparent bridge', quirks.rtuBridge, 'rtu'],
])('a logger on the same unit of %s', (_, bridge, framing) => {
  function meterWith(logger, timing = {}, others = []) {
    const registers = new RegisterMap()
      .set('holding', 0, [7, 7])
      .set('input', 52, POWER)
      .set('input', 72, ENERGY);
    const quirk = bridge({ replyMs: 60, logger: logger && { ...LOGGER, ...logger }, ...timing });
    const site = siteWith(registers, [...others, quirk]);
    const run = (job) => site.pool.run({ ...TARGET, framing }, {}, job);
    /** As a session does it: who is there, and then the value. */
    const poll = (address = 52) =>
      run((client) =>
        undisturbed(client, async () => {
          expect(await client.readHolding(1, 0, 2)).toEqual([7, 7]);
          return client.readInput(1, address, 2);
        })
      );
    return { ...site, registers, run, poll };
  }

  test('never lends its energy to our power, from the first read on', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 10, max: 100 }),
      fc.integer({ min: 500, max: 5000 }),
      fc.integer({ min: 0, max: 300 }),
      async (replyMs, everyMs, earlyMs) => {
        const { poll, network } = meterWith({ everyMs }, { replyMs });
        network.latencyMs = 4;
        await pass(everyMs - earlyMs);
        for (let round = 0; round < 6; round++) {
          expect(await finish(poll())).toEqual(POWER);
          jest.advanceTimersByTime(430);
        }
        jest.clearAllTimers();
      }
    );
    await fc.assert(property, { ...SEEDED, numRuns: 50 });
  });

  test('does not hide a value that moves at every read', async () => {
    let watts = 1500;
    const moves = {
      answer: (_, next) => (registers.set('input', 52, [0, ++watts]), next()),
    };
    const { poll, registers } = meterWith({ everyMs: 370 }, {}, [moves]);
    for (let round = 0; round < 40; round++) {
      const before = watts;
      const [high, low] = await finish(poll());
      expect([high, low > before && low <= watts]).toEqual([0, true]);
      await pass(500);
    }
  });

  test('does not answer for an address that the unit ignores', async () => {
    const { poll } = meterWith({ everyMs: 700 }, { silentAddress: true });
    await finish(poll());
    for (let round = 0; round < 10; round++) {
      await pass(1000 + 70 * round);
      expect(await faultFrom(poll(900))).toEqual({ kind: 'timeout' });
    }
  });

  test('does not fail a write, which is still sent once', async () => {
    const { run, device } = meterWith({ everyMs: 170 });
    for (let word = 0; word < 20; word++)
      await finish(run((each) => each.writeRegister(1, 0, word)));
    expect(device.writes).toHaveLength(20);
  });

  test('that leaves the bus no rest gives a fault that says so, and no value', async () => {
    const { poll } = meterWith({ everyMs: 70 });
    expect(await faultFrom(poll())).toEqual({ kind: 'bad-reply', reason: 'crowded' });
  });

  test('costs no request where there is none, and one turn of listening', async () => {
    const { poll, device } = meterWith(undefined);
    expect(await clocked(poll())).toEqual([POWER, 60 + 60 + 90]);
    expect(device.requests).toHaveLength(2);
  });
});
