import { Cancelled, sleep } from './async';
import { Backoff } from './backoff';
import { forEachTarget, repeat } from './loops';

const { signal } = new AbortController();
beforeEach(() => jest.useFakeTimers({ now: 0 }));

test('a turn that comes while the work runs is skipped, and a value ends the loop', async () => {
  const startedAt: number[] = [];
  const work = async () => {
    if (startedAt.push(Date.now()) === 2) await sleep(1500);
    return startedAt.length === 4 ? 'found' : undefined;
  };
  const result = repeat(work, { everyMs: 1000, signal });
  await jest.runAllTimersAsync();
  expect([await result, startedAt]).toEqual(['found', [0, 1000, 3000, 4000]]);
});

test('hosts go side by side and their units in turn', async () => {
  const work = (unit: string) => sleep(100).then(() => `${unit} ${Date.now()}`);
  const results = forEachTarget(['a1', 'a2', 'b1'], work, { hostOf: ([host]) => host, signal });
  await jest.runAllTimersAsync();
  expect(await results).toEqual(['a1 100', 'a2 200', 'b1 100']);
});

test('the first rejection stops the other hosts', async () => {
  const work = jest.fn(async (unit: string) => {
    if (unit === 'a1') throw new Cancelled();
    await sleep(100);
  });
  const results = forEachTarget(['a1', 'b1', 'b2'], work, { hostOf: ([host]) => host, signal });
  await expect(results).rejects.toThrow(Cancelled);
  await jest.runAllTimersAsync();
  expect(work.mock.calls.map(([unit]) => unit)).toEqual(['a1', 'b1']);
});

test('a back-off waits longer after each failure, up to its last delay', () => {
  const backoff = new Backoff([0, 100, 300]);
  const waits = [1, 2, 3, 4].map(() => {
    const failedAt = Date.now();
    backoff.fail();
    while (!backoff.isDue) jest.advanceTimersByTime(50);
    return Date.now() - failedAt;
  });
  expect(waits).toEqual([0, 100, 300, 300]);
});
