import * as fc from 'fast-check';
import { eastron } from '@testing/maps';
import { finish, HOST, pass, SEEDED, siteWith, withFakeTimers } from '@testing/protocol';
import { rtuBridge, simpleBridge } from '../stand-in/quirks';
import { runInspect } from './run';

withFakeTimers();

async function inspectBehind(bridge, framing: string, afterMs = 0) {
  const { network } = siteWith(eastron({ Power: 1500 }).set('input', 18, [0, 0, 0, 0, 0, 0]), [
    bridge,
  ]);
  network.latencyMs = 3;
  await pass(afterMs);
  const lines = [];
  const args = ['connect', HOST, '--framing', framing, '--overview', '--json'];
  await finish(runInspect(args, network.openSocket, { log: (line) => lines.push(line) }));
  jest.clearAllTimers();
  return JSON.parse(lines[0]);
}

describe.each([
  ['a simple bridge', simpleBridge, 'tcp'],
  ['a transparent bridge', rtuBridge, 'rtu'],
])('a meter that a logger polls through %s', (_, bridge, framing) => {
  test('gives the name and the values that it gives alone, whenever the logger asks', async () => {
    const { serial, overview } = await inspectBehind(bridge(), framing);
    expect([serial, overview[0].values.power]).toEqual(['21000001', '1500']);
    const registers = fc.constantFrom(
      { table: 'input', address: 70 },
      { table: 'holding', address: 10 }
    );
    const property = fc.asyncProperty(
      registers,
      fc.integer({ min: 15, max: 80 }),
      fc.integer({ min: 500, max: 3000 }),
      fc.nat(3000),
      async (polled, replyMs, everyMs, afterMs) => {
        const logger = { ...polled, unitId: 1, count: 2, everyMs };
        const result = await inspectBehind(bridge({ replyMs, logger }), framing, afterMs);
        expect(result).toMatchObject({ serial, overview });
      }
    );
    await fc.assert(property, { ...SEEDED, numRuns: 25 });
  });

  test('takes no block of the logger’s for its own, though a long reply takes longer', async () => {
    const logger = { unitId: 1, table: 'input', address: 0, count: 24, everyMs: 1500 };
    const powers = new Set();
    for (let afterMs = 500; afterMs < 1500; afterMs += 25) {
      const result = await inspectBehind(
        bridge({ replyMs: 40, registerMs: 2, logger }),
        framing,
        afterMs
      );
      powers.add(result.overview[0].values.power);
    }
    expect([...powers]).toEqual(['1500']);
  });

  test('is said to have another client', async () => {
    const logger = { unitId: 1, table: 'input', address: 70, count: 2, everyMs: 250 };
    expect(await inspectBehind(bridge({ replyMs: 50, logger }), framing)).toMatchObject({
      otherClient: true,
      overview: [{ values: { power: '1500' } }],
    });
  });
});
