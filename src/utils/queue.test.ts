import { Cancelled, sleep } from './async';
import { JobQueue } from './queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a cancelled job leaves at once, and the one behind it still waits its turn', async () => {
  const queue = new JobQueue();
  const controller = new AbortController();
  const ran: string[] = [];
  void queue.run(() => sleep(100).then(() => ran.push('first')));
  const cancelled = queue.run(async () => ran.push('cancelled'), controller.signal);
  void queue.run(async () => ran.push('last'));

  controller.abort();
  await expect(cancelled).rejects.toThrow(Cancelled);
  await jest.advanceTimersByTimeAsync(99);
  expect(ran).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(ran).toEqual(['first', 'last']);
});
