import { getEventListeners, setMaxListeners } from 'node:events';
import { ConnectionPool } from '@/modbus/pool';
import { clocked, inverter, plainRegisters, range, withFakeTimers } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import { StandInNetwork } from '@tools/stand-in/network';
import * as quirks from '@tools/stand-in/quirks';
import { LinkWatch } from './link-watch';
import { listHosts, targetsOf } from './range';
import { scan } from './scan';

withFakeTimers();

const at = (last: number) => `10.0.0.${last}`;
const SETTINGS = {
  start: at(1),
  end: at(254),
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  concurrency: 32,
};
const FIVE = [10, 20, 130, 200, 253];

/** Leaves a host's first `count` connects unanswered. */
function losesConnects(count: number) {
  let attempts = 0;
  return { admit: () => (attempts++ < count ? 'ignore' : 'accept') };
}

function subnet() {
  const network = new StandInNetwork();
  /** May give `[reason, afterMs]` to fail a connect as the phone itself would. */
  const phone = { failureOf: (_host) => null };
  const pool = new ConnectionPool((endpoint, timeoutMs, events) => {
    const [reason, afterMs] = phone.failureOf(endpoint.host) ?? [];
    if (!reason) return network.openSocket(endpoint, timeoutMs, events);
    const timer = setTimeout(() => events.onFailure(reason), afterMs);
    return { write() {}, close: async () => clearTimeout(timer) };
  });
  const add = (last, oddities = [], units = { 1: inverter() }, port = 502) =>
    network.add(at(last), port, new StandInDevice(units, oddities));

  async function run({ signal, otherPorts, adjust, ownHost, ...changes } = {}) {
    const settings = { ...SETTINGS, ...changes };
    const startedAt = Date.now();
    const [updates, progress, refused] = [[], [], []];
    const [end, elapsedMs] = await clocked(
      scan(pool, targetsOf(settings), {
        concurrency: settings.concurrency,
        signal,
        otherPorts,
        adjust,
        link: new LinkWatch(pool, ownHost),
        onResult: (result) => updates.push({ ...result, atMs: Date.now() - startedAt }),
        onRefused: ({ host }) => refused.push(host),
        onProgress: (each) => progress.push(each),
      })
    );
    expect(network.sockets.open).toBe(0);
    expect(network.sockets.mostAtOnce).toBeLessThanOrEqual(settings.concurrency);
    const rows = new Map(updates.map((row) => [row.target.host, row]));
    return { end, updates, rows, progress, probed: progress.at(-1).probed, refused, elapsedMs };
  }
  return { network, phone, add, run };
}

test('a /24 shows its devices in the quick pass, and ends within 1.2 times the floor', async () => {
  const { network, add, run } = subnet();
  const devices = FIVE.map((last) => add(last));
  const refusing = range(10, 50).map(at);
  refusing.forEach((host) => network.addHost(host));
  const { rows, refused, progress, elapsedMs } = await run({ otherPorts: [1502, 6607] });

  expect([...rows.keys()]).toEqual(FIVE.map(at));
  for (const { inspection, atMs } of rows.values()) {
    expect(inspection).toMatchObject({
      kind: 'sunspec',
      identity: { manufacturer: 'Acme', modelName: 'S5' },
    });
    expect(atMs).toBeLessThan(1000);
  }
  expect(refused).toEqual(refusing);
  expect(elapsedMs).toBeLessThanOrEqual(1.2 * Math.ceil(239 / 32) * 1000);

  const probed = progress.map((each) => each.probed);
  expect(probed).toEqual([...probed].sort((a, b) => a - b));
  expect(progress[127].reached).toBeGreaterThan(127);
  expect(progress[254 + refusing.length - 1].probed).toBe(15);
  expect(progress.at(-1)).toEqual({ total: 254, reached: 254, probed: 254, repeat: null });
  for (const { counts, writes } of devices)
    expect([counts.connections, writes.length]).toEqual([1, 0]);
});

test('devices whose first packet is lost are all found', async () => {
  const { add, run } = subnet();
  FIVE.forEach((last) => add(last, [quirks.lostFirstPacket()]));
  expect([...(await run()).rows.keys()]).toEqual(FIVE.map(at));
});

test('once a packet was lost, silent hosts get more chances', async () => {
  const { add, run } = subnet();
  [0, 1, 3].forEach((lost, index) => add(10 + index, [losesConnects(lost)]));
  const { rows, progress } = await run({ end: at(40) });
  expect(rows.size).toBe(3);
  expect(progress.find(({ repeat }) => repeat).repeat).toEqual({ reason: 'poor-link', left: 38 });
});

test('a scan that found nothing tries again, with the full timeout', async () => {
  const { network, add, run } = subnet();
  [1, 2].map(at).forEach((host) => network.addHost(host));
  add(9, [losesConnects(2)]);
  const { rows, progress } = await run({ end: at(40) });
  expect([...rows.keys()]).toEqual([at(9)]);
  expect(progress.find(({ repeat }) => repeat).repeat.reason).toBe('nothing-found');
});

test('a host that refuses is tried on the other ports, one socket at a time', async () => {
  const { network, add, run } = subnet();
  add(1, [quirks.slow(10), losesConnects(1)], undefined, 1502);
  add(1, [quirks.slow(10)], undefined, 6607);
  const { updates, refused, probed } = await run({ end: at(1), otherPorts: [1502, 6607] });
  const identified = updates.filter(({ inspection }) => inspection.identity);
  expect(identified.map(({ target }) => target.port).sort()).toEqual([1502, 6607]);
  expect([refused, probed, network.sockets.mostAtOnce]).toEqual([[at(1)], 1, 1]);
});

test('a device on another port is listed before the silent hosts get their long wait', async () => {
  const { add, run } = subnet();
  add(10);
  add(200, [], undefined, 1502);
  expect((await run({ otherPorts: [1502, 6607] })).rows.get(at(200)).atMs).toBeLessThan(1000);
});

test('an address is asked with the timeout and pause that it is known to need', async () => {
  const { add, run } = subnet();
  add(1, [quirks.deafAtFirst(), quirks.slow(1500)]);
  const adjust = (target) => ({ ...target, timeoutMs: 2000, pauseMs: 2500 });
  expect((await run({ end: at(1), adjust })).rows.get(at(1))).toMatchObject({
    target: { timeoutMs: 2000, pauseMs: 2500 },
    inspection: { identity: { manufacturer: 'Acme' } },
  });
});

describe('"no route"', () => {
  const AT_ONCE = ['no-route', 1];
  const between = (fromMs, untilMs) => {
    const startedAt = Date.now();
    return () =>
      Date.now() >= startedAt + fromMs && Date.now() < startedAt + untilMs ? AT_ONCE : null;
  };

  test.each([
    ['from the start', 0, 0, 0],
    ['half-way through the short connects', 300, 2, 2],
    ['during the long connects', 2000, 5, 5],
  ])('for good, %s, leaves the scan incomplete', async (_, lostAtMs, found, probed) => {
    const { phone, add, run } = subnet();
    [10, 20, 200, 220, 253].forEach((last) => add(last));
    phone.failureOf = between(lostAtMs, Infinity);
    const result = await run();
    expect([result.end, result.rows.size, result.probed]).toEqual(['no-route', found, probed]);
  });

  test('for a moment misses no device', async () => {
    const { phone, add, run } = subnet();
    FIVE.forEach((last) => add(last));
    phone.failureOf = between(300, 340);
    const { end, rows, probed } = await run();
    expect([end, rows.size, probed]).toEqual(['done', 5, 254]);
  });

  test('is not hidden by the phone’s own address, which answers without a network', async () => {
    const { network, phone, add, run } = subnet();
    network.addHost(at(2));
    add(10);
    const outage = between(300, Infinity);
    phone.failureOf = (host) => (host === at(2) ? null : outage());
    expect((await run()).end).toBe('no-route');
  });

  test.each([
    ['after ARP has failed', 3000, [10]],
    ['after ARP has failed, with no host there', 3000, []],
    ['at once, as on iOS', 1, [10]],
  ])('from absent hosts %s is an ordinary scan', async (_, afterMs, present) => {
    const { phone, add, run } = subnet();
    present.forEach((last) => add(last));
    phone.failureOf = (host) => (present.map(at).includes(host) ? null : ['no-route', afterMs]);
    const { end, rows, probed } = await run({ end: at(40), timeoutMs: 5000 });
    expect([end, rows.size, probed]).toEqual([
      present.length > 0 ? 'done' : 'unanswered',
      present.length,
      40,
    ]);
  });

  test('is no denial where iOS says it of hosts that it has already asked', async () => {
    const { network, phone, run } = subnet();
    const wasAsked = (host) => network.attempts.filter((each) => each.host === host).length >= 3;
    phone.failureOf = (host) => (wasAsked(host) ? ['denied', 1] : null);
    expect(await run({ end: at(40) })).toMatchObject({ end: 'unanswered', probed: 40 });
  });
});

describe('packets that stop with no error', () => {
  const EIGHT = [10, 20, 45, 100, 130, 150, 170, 190];
  const serialsOf = (rows) =>
    [...rows.values()].flatMap((row) => row.inspection.identity?.serial ?? []);

  describe.each([
    ['no host that refuses', [], undefined],
    ['the phone as the only host that refuses', [2], undefined],
    ['a router and the phone', [1, 2], at(2)],
  ])('with %s', (_, refusing, ownHost) => {
    const scanWithOutage = (fromMs, forMs) => {
      const { network, phone, add, run } = subnet();
      refusing.forEach((last) => network.addHost(at(last)));
      if (refusing.includes(2))
        phone.failureOf = (host) => (host === at(2) ? ['refused', 0] : null);
      EIGHT.forEach((last) => add(last, [quirks.slow(30)]));
      setTimeout(() => network.outage(forMs), fromMs);
      return run({ ownHost });
    };

    test.each([10, 200, 5000])('for good after %i ms: the scan is not done', async (fromMs) => {
      const { end, probed } = await scanWithOutage(fromMs, 3600000);
      expect([end, probed < 254]).toEqual(['no-route', true]);
    });

    test.each([
      [10, 6000],
      [50, 2000],
      [200, 6000],
      [200, 12000],
    ])('after %i ms, for %i ms: no device is missed', async (fromMs, forMs) => {
      const { end, probed, rows } = await scanWithOutage(fromMs, forMs);
      expect([end, probed, serialsOf(rows).length]).toEqual(['done', 254, 8]);
    });
  });

  test('a lone host whose first reply was swallowed is asked again', async () => {
    const { network, add, run } = subnet();
    add(10, [quirks.slow(300)]);
    setTimeout(() => network.outage(6000), 100);
    const { end, rows } = await run({ start: at(10), end: at(10) });
    expect([end, serialsOf(rows).length]).toEqual(['done', 1]);
  });

  test('a host that had only its long connect left gets another', async () => {
    const { network, add, run } = subnet();
    network.addHost(at(1));
    add(10);
    add(100, [losesConnects(1)]);
    setTimeout(() => network.outage(6000), 1000);
    expect((await run({ ownHost: at(2) })).rows.size).toBe(2);
  });

  test('a router that is switched off half-way is no lost network', async () => {
    const { network, add, run } = subnet();
    network.addHost(at(1));
    add(10);
    setTimeout(() => network.remove(at(1)), 1000);
    expect((await run({ end: at(100), ownHost: at(2) })).end).toBe('done');
  });

  test('where only the phone answers, the network may be the cause', async () => {
    const { network, run } = subnet();
    network.addHost(at(2));
    expect((await run({ end: at(40), ownHost: at(2) })).end).toBe('unanswered');
  });
});

test.each([
  [80, 1],
  [900, 2],
])('a host %i ms away is found at connect %i', async (latencyMs, connects) => {
  const { network, add, run } = subnet();
  network.latencyMs = latencyMs;
  add(1);
  expect((await run({ end: at(1) })).rows.get(at(1))).toMatchObject({
    latencyMs,
    inspection: { kind: 'sunspec' },
  });
  expect(network.attempts).toHaveLength(connects);
});

test('slow-slot: a device whose slot an abandoned connect took is still found', async () => {
  const { add, run } = subnet();
  const freeAt = Date.now() + 1100;
  add(1, [quirks.lostFirstPacket(), { admit: () => (Date.now() < freeAt ? 'refuse' : 'accept') }]);
  expect((await run({ end: at(1) })).rows.size).toBe(1);
});

test('a reply gets the full timeout, and its row comes before its maker', async () => {
  const { add, run } = subnet();
  add(1, [quirks.slow(900)]);
  expect((await run({ end: at(1) })).updates).toMatchObject([
    { atMs: 900, latencyMs: 900, inspection: { kind: 'sunspec', identity: null } },
    { latencyMs: 900, inspection: { identity: { manufacturer: 'Acme' } } },
  ]);
});

test.each([
  ['other-unit', { 1: plainRegisters(), 126: inverter() }, [], 'sunspec', 126, [1, 126]],
  [
    'other-unit',
    { 1: plainRegisters(), 71: inverter() },
    [quirks.silentUnit()],
    'sunspec',
    71,
    [1, 126, 71],
  ],
  ['a generic device', { 1: plainRegisters(), 2: inverter() }, [], 'modbus', 1, [1, 126, 71]],
  ['gateway', { 126: inverter() }, [], 'sunspec', 126, [1, 126]],
  ['gateway', { 2: inverter() }, [], 'failed', 1, [1, 126, 71]],
  [
    'silent-address',
    { 1: inverter({}, { base: 50000 }) },
    [quirks.silentAddress(), quirks.slowSlot()],
    'sunspec',
    1,
    [1],
  ],
  ['a mute port', { 1: inverter() }, [quirks.mute()], 'failed', 1, [1]],
  ['not-modbus', { 1: inverter() }, [quirks.echo()], 'failed', 1, [1]],
])(
  '%s (case %#) is listed after asking only the allowed units',
  async (_, units, oddities, kind, unitId, asked) => {
    const { add, run } = subnet();
    const device = add(1, oddities, units);
    expect((await run({ end: at(1) })).rows.get(at(1))).toMatchObject({
      target: { unitId },
      inspection: { kind },
    });
    expect([...new Set(device.requests.map((request) => request.unitId))]).toEqual(asked);
    expect(device.counts.mostAtOnce).toBe(1);
  }
);

test('Stop closes everything at once, and ten scans in a row leave nothing behind', async () => {
  const { add, run } = subnet();
  add(2, [quirks.slowSlot(), quirks.fewSlots()]);
  add(3, [quirks.mute(), quirks.fewSlots()]);
  for (const stopAtMs of range(10).map((round) => 1500 + round * 100)) {
    const controller = new AbortController();
    setMaxListeners(SETTINGS.concurrency, controller.signal);
    setTimeout(() => controller.abort(), stopAtMs);
    const { rows, elapsedMs, progress } = await run({ signal: controller.signal });
    expect([rows.has(at(2)), elapsedMs]).toEqual([true, stopAtMs]);
    expect(progress.at(-1).probed).toBeLessThan(254);
    expect([jest.getTimerCount(), getEventListeners(controller.signal, 'abort').length]).toEqual([
      0, 0,
    ]);
  }
});

test('a denied permission is reported as such, with no host probed', async () => {
  const { network, run } = subnet();
  network.isDenied = true;
  expect(await run({ end: at(3) })).toMatchObject({ end: 'denied', probed: 0 });
});

test.each([1, 64])(
  '1024 hosts that all answer take one connection each, %i at a time',
  async (concurrency) => {
    const { network, run } = subnet();
    const hosts = { start: '10.0.0.0', end: '10.0.3.255' };
    const device = new StandInDevice({ 1: plainRegisters() });
    listHosts(hosts).forEach((host) => network.add(host, 502, device));
    expect((await run({ ...hosts, concurrency })).rows.size).toBe(1024);
    expect([network.attempts.length, network.sockets.mostAtOnce]).toEqual([1024, concurrency]);
  }
);
