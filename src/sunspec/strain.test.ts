import { getEventListeners } from 'node:events';
import * as fc from 'fast-check';
import { unitLink } from '@/discovery/identify/link';
import { ModbusError } from '@/modbus/errors';
import { checkRequest } from '@/modbus/functions';
import { misbehaving } from '@testing/misbehaviour';
import { seededRandom } from '@tools/stand-in/random';
import {
  finish,
  pass,
  range,
  SEEDED,
  siteWith,
  TARGET,
  valuesOf,
  withFakeTimers,
} from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { SunSpecImage } from '@tools/stand-in/sunspec-image';
import { builtInDefinition } from './catalog';
import { PACKED_MODELS } from './catalog.generated';
import { ModelMoved } from './header';
import { ModelReader } from './model-reader';
import { ReadUnsettled } from '@/points/fetcher';
import { ReadLimit, RETEST_AFTER_MS } from '@/points/read-limit';
import { walkModels } from './walk';

withFakeTimers();

const isTyped = (error) =>
  [ModbusError, ModelMoved, ReadUnsettled].some((type) => error instanceof type);

test('no content, length, count or refusal makes the walk or a read throw, hang or overrun', async () => {
  const id = fc.oneof(
    fc.constantFrom(...Object.keys(PACKED_MODELS).map(Number)),
    fc.constantFrom(1, 705, 707, 714),
    fc.nat(0xffff)
  );
  const length = fc.oneof(
    { arbitrary: fc.nat(300), weight: 30 },
    { arbitrary: fc.nat(0xffff), weight: 1 }
  );
  const scene = fc.record({
    base: fc.constantFrom(50000, 65000, 65400, 65532, 65533),
    headers: fc.array(fc.tuple(id, length), { maxLength: 4 }),
    filling: fc.array(fc.oneof(fc.nat(12), fc.nat(0xffff), fc.constantFrom(0x8000, 0xffff)), {
      minLength: 1,
    }),
    refusalRate: fc.constantFrom(0, 0, 0.1, 0.6),
    isRestless: fc.boolean(),
    seed: fc.integer({ min: 1, max: 1e9 }),
  });

  const property = fc.asyncProperty(
    scene,
    async ({ base, headers, filling, refusalRate, isRestless, seed }) => {
      const random = seededRandom(seed);
      const fixed = new Map<number, number>();
      let next = base + 2;
      for (const [modelId, modelLength] of headers) {
        fixed.set(next, modelId).set(next + 1, modelLength);
        next += 2 + modelLength;
      }
      fixed.set(next, 0xffff);
      let requests = 0;
      const read = async (address, count) => {
        checkRequest({ call: 'readHolding', unitId: 1, address, count });
        if (++requests > 20000) throw new Error('It does not end.');
        if (random() < refusalRate)
          throw new ModbusError(
            random() < 0.8 ? { kind: 'exception', code: 2 } : { kind: 'timeout' }
          );
        const shift = isRestless ? requests : 0;
        return range(count, address).map(
          (at) => fixed.get(at) ?? filling[(at + shift) % filling.length]
        );
      };

      const limit = new ReadLimit();
      const { models } = await walkModels(read, base, { limit });
      expect(models.length).toBeLessThanOrEqual(headers.length);
      for (const model of models) {
        const reader = new ModelReader(model, builtInDefinition(model.id), limit);
        const readings = await reader
          .read(read)
          .catch((error) => (isTyped(error) ? [] : Promise.reject(error)));
        const end = Math.min(model.address + 2 + model.length, 0x10000);
        expect(readings.filter(({ slot }) => slot.end > end)).toEqual([]);
      }
    }
  );
  await fc.assert(property, SEEDED);
});

test.each([
  [10000, { id: 103 }, 'W', 'W_SF', 1],
  [1500, { id: 160, length: 8 + 20 * 7 }, 'module[6].DCW', 'DCW_SF', 3],
])(
  '%i polls of a misbehaving device give no wrong value and leave no trace',
  async (polls, spec, path, factor, healthyRequests) => {
    const random = seededRandom(SEEDED.seed);
    const transactionStart = jest.spyOn(Math, 'random').mockImplementation(random);
    const image = new SunSpecImage([spec]);
    // A factor that changed and changed back between two requests could not be noticed.
    let movesLeft = 0;
    let digits = 0;
    const rescale = () => {
      digits = (digits + 1) % 4;
      image.write(spec.id, { [path]: 7 * 10 ** digits, [factor]: 2 - digits });
    };
    const moving = quirks.beforeEachRequest(() => random() < 0.4 && movesLeft-- > 0 && rescale());
    rescale();

    const { pool, network, device, limit, setQuirks } = siteWith(image, [
      moving,
      misbehaving(random),
    ]);
    const reader = new ModelReader(image.models[0], builtInDefinition(spec.id), limit);
    const { signal } = new AbortController();
    const poll = () =>
      finish(pool.run(TARGET, { signal }, (client) => reader.read(unitLink(client, 1).read)));

    const seen = new Map<string | null, number>();
    let mostTimers = 0;
    for (let round = 0; round < polls; round++) {
      movesLeft = 3;
      const outcome = await poll().then(
        (readings) => valuesOf(readings.filter(({ slot }) => slot.path === path))[path],
        (error) => (isTyped(error) ? '(failed)' : Promise.reject(error))
      );
      seen.set(outcome, (seen.get(outcome) ?? 0) + 1);
      mostTimers = Math.max(mostTimers, jest.getTimerCount());
      jest.advanceTimersByTime(2000);
    }
    transactionStart.mockRestore();

    expect(['700', '(failed)', '(unreadable)', '(unsteady)']).toEqual(
      expect.arrayContaining([...seen.keys()])
    );
    expect(seen.get('700') / polls).toBeGreaterThan(0.6);
    expect(mostTimers).toBeLessThanOrEqual(2);
    expect([network.sockets.mostAtOnce, getEventListeners(signal, 'abort').length]).toEqual([1, 0]);

    setQuirks();
    for (let round = 0; round < 2; round++) await pass(RETEST_AFTER_MS).then(poll);
    device.requests.length = 0;
    expect(Object.values(valuesOf(await poll()))).not.toContain('(unreadable)');
    expect(device.requests).toHaveLength(healthyRequests);
    await pool.releaseAll();
    expect([network.sockets.open, jest.getTimerCount()]).toEqual([0, 0]);
  }
);
