import {
  clocked,
  faultFrom,
  finish,
  HOST,
  pass,
  plainRegisters,
  range,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import * as quirks from '@tools/stand-in/quirks';
import { Cancelled, sleep } from '@/utils/async';
import { faultOf } from './errors';
import { ConnectionPool, IDLE_RELEASE_MS } from './pool';

withFakeTimers();

const reading =
  (address = 0, unitId = 1) =>
  (client) =>
    client.readHolding(unitId, address, 1);

function abortedAfter(ms: number): AbortSignal {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), ms);
  return controller.signal;
}

test.each(['refuse', 'ignore', 'accept-and-drop', 'drop-first'])(
  'one-client (%s): all jobs and units share one connection',
  async (second) => {
    const units = { 1: plainRegisters(), 2: plainRegisters() };
    const { pool, network } = siteWith(units, [quirks.oneClient(second), quirks.slow(10)]);
    const jobs = range(8).map((at) => pool.run(TARGET, {}, reading(at, 1 + (at % 2))));
    expect((await finish(Promise.all(jobs))).flat()).toEqual(range(8, 1000));
    expect(network.attempts).toHaveLength(1);
  }
);

test('one request is in flight, and no job comes between the calls of another', async () => {
  const sentAt = [];
  const { pool, device } = siteWith(plainRegisters(), [
    quirks.beforeEachRequest(() => sentAt.push(Date.now())),
    quirks.slow(10),
  ]);
  const inTurn = async (client) => [await reading(0)(client), await reading(1)(client)];
  const atOnce = (client) => Promise.all([reading(2)(client), reading(3)(client)]);
  await finish(Promise.all([pool.run(TARGET, {}, inTurn), pool.run(TARGET, {}, atOnce)]));
  expect(device.requests.map(({ address }) => address)).toEqual([0, 1, 2, 3]);
  expect(sentAt.map((at) => at - sentAt[0])).toEqual([0, 10, 20, 30]);
});

test('a silent port holds up no other', async () => {
  const { pool, network } = siteWith(plainRegisters(), [quirks.mute()]);
  network.add(HOST, 1502, new StandInDevice({ 1: plainRegisters() }));
  const stuck = pool.run(TARGET, {}, reading());
  expect(await clocked(pool.run({ ...TARGET, port: 1502 }, {}, reading()))).toEqual([[1000], 0]);
  expect(await faultFrom(stuck)).toEqual({ kind: 'timeout' });
});

test('each job has its own timeout on the shared connection', async () => {
  const { pool } = siteWith(plainRegisters(), [quirks.slow(1500)]);
  expect(await finish(pool.run({ ...TARGET, timeoutMs: 2000 }, {}, reading()))).toEqual([1000]);
  expect(await faultFrom(pool.run(TARGET, {}, reading()))).toEqual({ kind: 'timeout' });
});

describe('release', () => {
  test('comes after some idle seconds, counted from the last job', async () => {
    const { pool, network } = siteWith(plainRegisters());
    for (let job = 0; job < 3; job++) {
      await pool.run(TARGET, {}, reading());
      await pass(IDLE_RELEASE_MS - 1);
    }
    expect([network.attempts.length, network.sockets.open]).toEqual([1, 1]);
    await pass(1);
    expect([network.sockets.open, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('on request lets the running job end first', async () => {
    const { pool, network } = siteWith(plainRegisters(), [quirks.slow(100)]);
    const job = pool.run(TARGET, {}, reading());
    await pass(10);
    await pool.releaseAll();
    expect(await finish(job)).toEqual([1000]);
    expect([network.sockets.open, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('is remembered, so that the next job waits for a slow slot', async () => {
    const { pool } = siteWith(plainRegisters(), [quirks.slowSlot()]);
    await pool.run(TARGET, { closeAfter: true }, reading());
    expect(await finish(pool.run(TARGET, {}, reading()))).toEqual([1000]);
  });

  test('has ended before the next connection opens', async () => {
    const { network } = siteWith(plainRegisters());
    const pool = new ConnectionPool((...details) => {
      const { write, close } = network.openSocket(...details);
      return { write, close: () => new Promise((done) => setTimeout(done, 200)).then(close) };
    });
    await pool.run(TARGET, {}, reading());
    void pool.release(TARGET);
    expect(await finish(pool.run(TARGET, {}, reading()))).toEqual([1000]);
    expect(network.sockets.mostAtOnce).toBe(1);
    await finish(pool.releaseAll());
    expect(network.sockets.open).toBe(0);
  });
});

describe('cancel', () => {
  test.each([
    ['connecting', quirks.switchedOff('ignore'), 0],
    ['pausing', quirks.mute(), 2500],
    ['waiting for a reply', quirks.mute(), 0],
    ['waiting to repeat a read', quirks.busyEvery(1), 0],
  ])('while %s works at once and leaves nothing', async (_, quirk, pauseMs) => {
    const { pool, network } = siteWith(plainRegisters(), [quirk]);
    const job = pool.run({ ...TARGET, pauseMs }, { signal: abortedAfter(20) }, reading());
    expect(await clocked(job.catch((error) => error))).toEqual([expect.any(Cancelled), 20]);
    await pool.releaseAll();
    expect([network.sockets.open, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('of a waiting write sends nothing and disturbs no other job', async () => {
    const { pool, device } = siteWith(plainRegisters(), [quirks.slow(100)]);
    const first = pool.run(TARGET, {}, reading(0));
    const signal = abortedAfter(20);
    const write = pool.run(TARGET, { signal }, (client) => client.writeRegister(1, 0, 7));
    const last = pool.run(TARGET, {}, reading(1));
    expect(await clocked(write.catch((error) => error))).toEqual([expect.any(Cancelled), 20]);
    expect(await finish(Promise.all([first, last]))).toEqual([[1000], [1001]]);
    expect([device.writes.length, device.counts.connections]).toEqual([0, 1]);
  });

  test('beforehand opens no socket', async () => {
    const { pool, network } = siteWith(plainRegisters());
    const job = pool.run(TARGET, { signal: AbortSignal.abort() }, reading());
    await expect(job).rejects.toThrow(Cancelled);
    expect(network.attempts).toEqual([]);
  });
});

describe('background work', () => {
  const inBackground = (pool, address) =>
    pool.run(TARGET, { isBackground: true }, reading(address));

  test("waits for the user's, and is not ended by it", async () => {
    const { pool, device } = siteWith(plainRegisters(), [quirks.slow(10)]);
    const jobs = [inBackground(pool, 0), inBackground(pool, 1), pool.run(TARGET, {}, reading(2))];
    expect((await finish(Promise.all(jobs))).flat()).toEqual(range(3, 1000));
    expect(device.requests.map(({ address }) => address)).toEqual([0, 2, 1]);
  });

  test('gets its turn among polls that never pause', async () => {
    const { pool, device } = siteWith(plainRegisters(), [quirks.slow(10)]);
    const poll = async () => {
      for (let tick = 0; tick < 20; tick++) await pool.run(TARGET, {}, reading(0));
    };
    await finish(Promise.all([poll(), poll(), inBackground(pool, 1), inBackground(pool, 2)]));
    const addresses = device.requests.map(({ address }) => address);
    expect([addresses.indexOf(1), addresses.indexOf(2)]).toEqual([5, 9]);
  });
});

describe('closeAllNow', () => {
  test('ends the connection of a job that waits on a timer, which can then go on', async () => {
    const { pool, network } = siteWith(plainRegisters());
    const job = pool.run(TARGET, {}, (client) => sleep(500).then(() => reading()(client)));
    await pass(10);
    await pool.closeAllNow();
    expect(network.sockets.open).toBe(0);
    expect(await finish(job)).toEqual([1000]);
    expect(network.sockets.open).toBe(0);
  });

  test('resets a connection whose write has no reply yet', async () => {
    const { pool, device } = siteWith(plainRegisters(), [quirks.mute()]);
    const job = pool.run(TARGET, {}, (client) => client.writeRegister(1, 0, 7)).catch(faultOf);
    await pass(10);
    await pool.closeAllNow();
    expect([await job, device.counts.resets]).toEqual([{ kind: 'dropped' }, 1]);
  });
});

test('a job that throws does not block the next', async () => {
  const { pool } = siteWith(plainRegisters());
  const broken = pool.run(TARGET, {}, () => Promise.reject(new Error('broken')));
  const next = pool.run(TARGET, {}, reading());
  await expect(broken).rejects.toThrow('broken');
  expect(await next).toEqual([1000]);
});
