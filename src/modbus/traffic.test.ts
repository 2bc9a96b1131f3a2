import {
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
import { inspect } from '@/discovery/identify/inspect';
import { AS_PROBE } from './manner';
import { ConnectionPool } from './pool';
import { hexBytes } from './requests';
import {
  hasOtherClient,
  MAX_EXCHANGES,
  MAX_HOSTS,
  rateExchanges,
  summarise,
  withExchange,
} from './traffic';

withFakeTimers();

function watched(registers, oddities = []) {
  const site = siteWith(registers, oddities);
  let traffic = new Map();
  const pool = new ConnectionPool(site.network.openSocket, (exchange) => {
    traffic = withExchange(traffic, exchange);
  });
  const run = (job, changes = {}, options = {}) =>
    finish(pool.run({ ...TARGET, ...changes }, options, job).catch(() => {}));
  const lines = () => rateExchanges(traffic.get(HOST));
  return {
    ...site,
    pool,
    run,
    lines,
    traffic: () => traffic,
    connect: () => finish(inspect(pool, TARGET)),
    read: (address = 0, unitId = 1) => run((client) => client.readHolding(unitId, address, 1)),
    ratings: () => lines().flatMap(({ request, rating }) => (request ? [rating] : [])),
    summary: () => summarise(lines()),
  };
}

test('a connect and a request are each one line, with their times and bytes', async () => {
  const { read, lines, network } = watched(plainRegisters(), [quirks.slow(30)]);
  network.latencyMs = 5;
  await read(7);
  const [connect, request] = lines();
  expect(connect).toMatchObject({ request: null, port: 502, durationMs: 5, rating: 'ok' });
  expect(request).toMatchObject({ at: connect.at + 5, durationMs: 35, request: { address: 7 } });
  expect(hexBytes(request.sent).slice(6)).toBe('00 00 00 06 01 03 00 07 00 01');
  expect(hexBytes(request.received).slice(6)).toBe('00 00 00 05 01 03 02 03 EF');
});

describe('what the app provokes is no failure', () => {
  test.each([
    ['reading ahead', inverter(), []],
    ['reading ahead into silence', inverter(), [quirks.silentAddress()]],
    ['a size limit', inverter(), [quirks.shortReads(30)]],
    ['probing a generic device', plainRegisters(), []],
    ['probing silent bases', inverter({}, { base: 50000 }), [quirks.silentAddress()]],
  ])('%s', async (_, registers, oddities) => {
    const { connect, ratings, summary } = watched(registers, oddities);
    await connect();
    expect(ratings()).toContain('expected');
    expect(summary().failed).toBe(0);
  });

  test('a job or a request that says it is a probe', async () => {
    const { read, run, summary } = watched(plainRegisters(), [quirks.slow(400)]);
    const options = { timeoutMs: 250, keepsConnection: true, ...AS_PROBE };
    await run((client) => client.read(1, { table: 'holding', address: 0, count: 1 }, options));
    await run((client) => client.readHolding(9, 0, 1), {}, AS_PROBE);
    await run(() => {}, { port: 1502 }, AS_PROBE);
    await read();
    expect(summary()).toMatchObject({ failed: 0, typicalReplyMs: 400 });
  });

  test('a cancelled request', async () => {
    const { run, ratings, summary } = watched(plainRegisters(), [quirks.mute()]);
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 10);
    await run((client) => client.readHolding(1, 0, 1), {}, { signal: controller.signal });
    expect([ratings(), summary().counted]).toEqual([['cancelled'], 0]);
  });
});

describe('a failure', () => {
  test.each([
    ['silence', quirks.mute()],
    ['a gateway’s refusal', quirks.refuseWhen(() => true, 0x0b)],
    ['a device failure', quirks.refuseWhen(() => true, 4)],
    ['an illegal address', quirks.refuseWhen(() => true, 2)],
  ])('is %s after a request that works at other times', async (_, quirk) => {
    const { read, setQuirks, summary } = watched(plainRegisters(), [quirks.slow(20)]);
    for (let poll = 0; poll < 3; poll++) await read();
    setQuirks(quirk);
    await read();
    expect(summary()).toMatchObject({ typicalReplyMs: 20, counted: 4, failed: 1 });
  });

  test.each([
    ['mute', quirks.mute()],
    ['switched off', quirks.switchedOff()],
  ])('is every read of a device that is %s, though none ever worked', async (_, quirk) => {
    const { read, summary } = watched(inverter(), [quirk]);
    await read();
    await read();
    expect(summary()).toMatchObject({ typicalReplyMs: null, counted: 2, failed: 2 });
  });

  test('is any write that is not acknowledged', async () => {
    const { read, run, ratings } = watched(plainRegisters());
    await read();
    await run((client) => client.writeRegister(1, 999, 1), {}, AS_PROBE);
    expect(ratings()).toEqual(['ok', 'failed']);
  });
});

test.each([
  ['a slow device behind a bridge', quirks.simpleBridge({ replyMs: 1500 }), 'late-replies'],
  ['a slow device', quirks.slow(1500), 'silent-device'],
  ['a device failure', quirks.refuseWhen(() => true, 4), 'device'],
  ['connects that are lost', { admit: () => 'ignore' }, 'link'],
  ['a sound device', quirks.slow(20), null],
])('the failures of %s point to their cause', async (_, quirk, culprit) => {
  const { read, summary } = watched(plainRegisters(), [quirk]);
  for (let poll = 0; poll < 3; poll++) await read();
  expect(summary().culprit).toBe(culprit);
});

test.each([
  [true, quirks.simpleBridge({ logger: { unitId: 1, address: 9, count: 1, everyMs: 300 } })],
  [false, quirks.simpleBridge({ replyMs: 1500 })],
  [false, { deliver: (_, reply, next) => [reply, reply].forEach((copy) => next(copy)) }],
])('another client shows as %s, where late and doubled replies do not', async (isThere, quirk) => {
  const { read, lines } = watched(plainRegisters(), [quirk]);
  for (let poll = 0; poll < 3; poll++) await read().then(() => pass(400));
  expect(hasOtherClient(lines(), 502)).toBe(isThere);
});

describe('a rest', () => {
  const gaps = (lines) => {
    const requests = lines.filter(({ request }) => request);
    return requests.slice(1).map(({ at }, n) => at - requests[n].at - requests[n].durationMs);
  };
  const first = { table: 'holding', address: 0, count: 1 };

  test('is kept between the requests of a job, and before the next job', async () => {
    const { pool, lines } = watched(plainRegisters(), [quirks.slow(20)]);
    const twice = (client) => client.read(1, first).then(() => client.read(1, first));
    await finish(
      Promise.all([pool.run(TARGET, { restMs: 50 }, twice), pool.run(TARGET, {}, twice)])
    );
    expect(gaps(lines())).toEqual([50, 50, 0]);
  });

  test('is kept around the one request that asks for it', async () => {
    const { run, lines } = watched(plainRegisters());
    await run(async (client) => {
      for (const restMs of [0, 0, 30, 0, 0]) await client.read(1, first, { restMs });
    });
    expect(gaps(lines())).toEqual([0, 30, 30, 0]);
  });
});

describe('memory is bounded', () => {
  test('for one host, and for one reply', async () => {
    const { run, read, lines, setQuirks } = watched(plainRegisters());
    await run((client) => Promise.all(range(MAX_EXCHANGES).map(() => client.readCoils(1, 0, 1))));
    setQuirks(quirks.flood());
    await read();
    expect([lines().length, lines().at(-1).received.length]).toEqual([MAX_EXCHANGES, 300]);
  });

  test("over a scan, whose empty addresses do not push a device's traffic out", async () => {
    const { run, read, traffic, ratings } = watched(plainRegisters());
    await read();
    for (const octet of range(2 * MAX_HOSTS)) await run(() => {}, { host: `10.0.1.${octet}` });
    expect([traffic().size, ratings()]).toEqual([MAX_HOSTS, ['ok']]);
  });
});
