import { getEventListeners, setMaxListeners } from 'node:events';
import { ConnectionPool } from '@/modbus/pool';
import { clocked, inverter, plainRegisters, range, withFakeTimers } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import { StandInNetwork } from '@tools/stand-in/network';
import * as quirks from '@tools/stand-in/quirks';
import { causeOf } from './causes';
import { listHosts } from './range';
import { scan, targetsOf } from './scan';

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

function subnet() {
  const network = new StandInNetwork();
  const pool = new ConnectionPool(network.openSocket);
  const add = (last, oddities = [], units = { 1: inverter() }) =>
    network.add(at(last), 502, new StandInDevice(units, oddities));

  async function run({ signal, ...changes } = {}) {
    const settings = { ...SETTINGS, ...changes };
    const startedAt = Date.now();
    const [updates, progress, closed] = [[], [], new Map()];
    const [, elapsedMs] = await clocked(
      scan(pool, targetsOf(settings), {
        concurrency: settings.concurrency,
        signal,
        onResult: (result) => updates.push({ ...result, atMs: Date.now() - startedAt }),
        onClosed: ({ host }, fault) =>
          closed.set(host, { cause: causeOf(fault), atMs: Date.now() - startedAt }),
        onProgress: (each) => progress.push(each),
      })
    );
    expect(network.sockets.open).toBe(0);
    expect(network.sockets.mostAtOnce).toBeLessThanOrEqual(settings.concurrency);
    const rows = new Map(updates.map((row) => [row.target.host, row]));
    return { updates, rows, progress, closed, elapsedMs };
  }
  return { network, add, run };
}

test('a /24 shows its devices in the quick pass, and ends within 1.2 times the floor', async () => {
  const { network, add, run } = subnet();
  const devices = FIVE.map((last) => add(last));
  const refusing = range(10, 50).map(at);
  refusing.forEach((host) => network.addHost(host));
  const { rows, closed, progress, elapsedMs } = await run();

  expect([...rows.keys()]).toEqual(FIVE.map(at));
  for (const { inspection, atMs } of rows.values()) {
    expect(inspection).toMatchObject({
      kind: 'sunspec',
      identity: { manufacturer: 'Acme', modelName: 'S5' },
    });
    expect(atMs).toBeLessThan(1000);
  }
  expect([...closed.keys()].filter((host) => closed.get(host).cause === 'refused')).toEqual(
    refusing
  );
  expect(
    [...closed.values()].filter(({ cause, atMs }) => cause !== 'refused' && atMs < 1000)
  ).toEqual([]);
  expect(elapsedMs).toBeLessThanOrEqual(1.2 * Math.ceil(239 / 32) * 1000);

  const probed = progress.map((each) => each.probed);
  expect(probed).toEqual([...probed].sort((a, b) => a - b));
  expect(progress.find(({ glanced }) => glanced === 254).probed).toBe(15);
  expect(progress.at(-1)).toEqual({ total: 254, glanced: 254, probed: 254 });
  for (const { counts, writes } of devices)
    expect([counts.connections, writes.length]).toEqual([1, 0]);
});

test('devices whose first packet is lost are all found', async () => {
  const { add, run } = subnet();
  FIVE.forEach((last) => add(last, [quirks.lostFirstPacket()]));
  expect([...(await run()).rows.keys()]).toEqual(FIVE.map(at));
});

test.each([
  [80, 1],
  [900, 2],
])('a host %i ms away is found at look %i', async (latencyMs, looks) => {
  const { network, add, run } = subnet();
  network.latencyMs = latencyMs;
  add(1);
  expect((await run({ end: at(1) })).rows.get(at(1))).toMatchObject({
    latencyMs,
    inspection: { kind: 'sunspec' },
  });
  expect(network.attempts).toHaveLength(looks);
});

test('slow-slot: a device whose slot the quick look took is still found', async () => {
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

test('a denied permission is reported as such for every host', async () => {
  const { network, run } = subnet();
  network.isDenied = true;
  const { closed } = await run({ end: at(3) });
  expect([...closed.values()].map(({ cause }) => cause)).toEqual(['denied', 'denied', 'denied']);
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
