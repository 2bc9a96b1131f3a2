import { phone, resetPhone } from '@testing/phone';
import { useDevices } from '@/stores/devices.store';
import { isCutOff } from '@/stores/reach.store';
import { useSites } from '@/stores/sites.store';
import { fleet, GROUND_FAULT } from '@testing/fleet';
import { finish, plainRegisters, range, TARGET } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import * as quirks from '@tools/stand-in/quirks';
import { loadStoredData } from '../app/lifecycle.service';
import { pool } from '../app/network.service';
import { connect } from '../device/connect.service';
import { deleteDevice, updateDevice } from '../device/devices.service';
import { liveStateOf, monitorOf } from '../device/monitors.service';
import { pollOverview, readOverview } from '../device/overview.service';
import { siteHistory } from '../history/history.service';
import { loadEventLog } from '../history/look-back.service';
import { readReport } from '../share/report.service';
import { glanceAtSite } from './glance';
import { useLastRound } from './rounds';
import { leaveSite } from './runtime';
import { useWatch, watchSite } from './watch.service';

const ROUND_MS = 2000;
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const glance = () => glanceAtSite(useLastRound.current().getState(), Date.now());
const idOf = (unitId: number) =>
  useDevices.getState().devices.find(({ connection }) => connection.unitId === unitId).id;
const findings = () => {
  const { findings, devices } = glance();
  const unitOf = (id: string) => devices.find((each) => each.id === id).device.connection.unitId;
  return findings.map(({ id, deviceId }) => `${unitOf(deviceId)} ${id}`);
};

async function saved(units, host = TARGET.host) {
  const device = phone.network.add(host, 502, new StandInDevice(units, [quirks.silentUnit()]));
  for (const unitId of Object.keys(units).map(Number))
    await finish(connect({ ...TARGET, host, unitId }, {}));
  return device;
}

/** Ends half-way between two rounds. */
async function watch(rounds = 1) {
  void watchSite();
  await pass((rounds - 0.5) * ROUND_MS);
}

async function unitsAsked(device: StandInDevice, ms: number) {
  device.requests.length = 0;
  await pass(ms);
  return device.requests.map(({ unitId }) => unitId);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  await resetPhone();
  useSites.setState(useSites.getInitialState());
  await loadStoredData();
});
afterEach(async () => {
  leaveSite();
  await finish(pool.releaseAll());
  await pass(ROUND_MS);
});

test('14 units cost two requests each in the first round, and one in the next', async () => {
  const gateway = await saved(fleet(14));
  gateway.requests.length = 0;
  await watch();
  expect(gateway.requests).toHaveLength(28);
  expect(await unitsAsked(gateway, ROUND_MS)).toEqual(range(14, 1));
  expect(glance().totals).toMatchObject({ power: '80500', counted: 14 });
});

test('a cloud of two rounds is no finding, and three rounds bring or clear one', async () => {
  const { units } = await saved(fleet(4));
  await watch();
  const seen = [];
  for (const W of [2000, 2000, 5000, 2000, 2000, 2000, 5000, 5000, 5000]) {
    units[2].write(103, { W });
    await pass(ROUND_MS);
    seen.push(findings().length);
  }
  expect(seen).toEqual([0, 0, 0, 0, 0, 1, 1, 1, 0]);
});

test('after a watch a low inverter stays listed, as old, until it is read to have caught up', async () => {
  const { units } = await saved(fleet(4));
  units[2].write(103, { W: 2000 });
  await watch(3);
  useWatch.current().getState().stop();
  await pass(5 * 60000);
  expect(glance()).toMatchObject({ totals: { power: null }, findings: [{ isOld: true }] });

  const read = (unitId: number) => finish(readOverview(idOf(unitId), new AbortController().signal));
  units[3].write(103, { W: 1000 });
  await read(3);
  expect([findings(), glance().totals.power]).toEqual([['2 below-peers'], '1000']);
  units[2].write(103, { W: 5000 });
  await read(2);
  expect(findings()).toEqual([]);
});

test('dead units and a dead host leave the others their pace, and are picked up again', async () => {
  const units = fleet(8);
  const gateway = await saved({ ...units });
  const other = await saved({ 9: fleet(9, 'B')[9] }, '10.0.0.6');
  await watch();
  for (const unitId of range(5, 4)) delete gateway.units[unitId];
  other.quirks = [quirks.mute()];
  await pass(20000);
  expect(findings()).toEqual(range(6, 4).map((unitId) => `${unitId} no-answer`));
  const asked = await unitsAsked(gateway, 10 * ROUND_MS);
  expect(asked.filter((unitId) => unitId === 1).length).toBeGreaterThanOrEqual(10);

  Object.assign(gateway.units, units);
  other.quirks = [];
  await pass(10000);
  expect([findings(), glance().totals.counted]).toEqual([[], 9]);
});

test('a gateway that cannot be reached takes all its units out of the total at once', async () => {
  const gateway = await saved(fleet(14));
  await watch();
  phone.network.remove(TARGET.host);
  await pass(6000);
  expect([findings().length, glance().totals.power]).toEqual([14, null]);
  phone.network.add(TARGET.host, 502, gateway);
  await pass(10000);
  expect(glance().totals.counted).toBe(14);
});

async function reported(unitId?: number) {
  const devices = useDevices.getState().devices.filter(({ id }) => !unitId || id === idOf(unitId));
  const options = { signal: new AbortController().signal, onProgress() {} };
  const report = await finish(
    readReport({ scope: unitId ? 'device' : 'site', note: '' }, devices, options)
  );
  return {
    wasOffline: report.wasOffline,
    findings: report.devices.flatMap(({ finding }) => finding?.id ?? []),
  };
}

test('a report calls low what Home does: not a passing cloud, and also one device alone', async () => {
  const { units } = await saved(fleet(4));
  await watch();
  units[2].write(103, { W: 2000 });
  expect((await reported()).findings).toEqual([]);
  await pass(3 * ROUND_MS);
  expect((await reported()).findings).toEqual(['below-peers']);
  expect((await reported(2)).findings).toEqual(['below-peers']);
});

test('a report does not wait for each unit of a gateway that is off', async () => {
  await saved(fleet(14));
  phone.network.remove(TARGET.host);
  const startedAt = Date.now();
  expect((await reported()).findings).toEqual(Array(14).fill('no-answer'));
  expect(Date.now() - startedAt).toBeLessThan(10000);
});

const eventsNow = async () => {
  await finish(siteHistory().store());
  return finish(loadEventLog(useDevices.getState().devices.map(({ id }) => id)));
};

test.each([
  ['neighbours', [4, 5, 6, 7, 8], 4000],
  ['the end of the bus', [9, 10, 11, 12, 13, 14], 4000],
  ['scattered units', [2, 5, 8, 11], 7000],
])('when %s die, the living are left unread for a few seconds at most', async (_, dead, mostMs) => {
  const gateway = await saved(fleet(14));
  const askedAt = new Map<number, number>();
  let longestMs = 0;
  gateway.quirks.push(
    quirks.refuseWhen(({ request: { unitId } }) => {
      if (!dead.includes(unitId))
        longestMs = Math.max(longestMs, Date.now() - (askedAt.get(unitId) ?? Date.now()));
      askedAt.set(unitId, Date.now());
      return false;
    }, 'silence')
  );
  await watch();
  for (const unitId of dead) delete gateway.units[unitId];
  await pass(16000);
  expect(findings()).toEqual(dead.map((unitId) => `${unitId} no-answer`));
  expect(longestMs).toBeLessThanOrEqual(mostMs);

  const { connections } = gateway.counts;
  longestMs = 0;
  await pass(16000);
  expect([longestMs, gateway.counts.connections]).toEqual([ROUND_MS, connections]);
});

test('a trip of five seconds is kept, on a slow bus of 14 with dead units', async () => {
  const gateway = await saved(fleet(14));
  gateway.quirks = [quirks.slowGateway({ replyMs: 60, absentMs: 800 })];
  for (const unitId of [3, 4, 5]) delete gateway.units[unitId];
  await watch(8);
  for (let trip = 0; trip < 4; trip++) {
    gateway.units[11].write(103, GROUND_FAULT);
    await pass(5000);
    gateway.units[11].write(103, { W: 6100, St: 4, Evt1: 0 });
    await pass(5700);
  }
  const trip = {
    deviceId: idOf(11),
    isStartSeen: true,
    isEndSeen: true,
    before: { power: '6100' },
  };
  expect((await eventsNow()).events).toMatchObject(Array(4).fill(trip));
});

test('a silence that a long timeout rides out is a gap, not a calm spell', async () => {
  await saved(fleet(2));
  await updateDevice(idOf(1), ({ connection }) => ({
    connection: { ...connection, timeoutMs: 10000 },
  }));
  await watch(2);
  phone.network.outage(9000);
  await pass(20000);
  const { events, spells } = await eventsNow();
  expect([events, spells.length]).toEqual([[], 4]);
});

describe('on a site of several hosts', () => {
  beforeEach(async () => {
    await saved(fleet(3));
    await saved({ 8: fleet(8, 'B')[8] }, '10.0.0.6');
    await saved({ 9: fleet(9, 'C')[9] }, '10.0.0.7');
    await watch(2);
  });

  test.each([2500, 4500, 6500, 9000, 30000])(
    'Wi-Fi that drops everything for %i ms blames no device',
    async (ms) => {
      phone.network.outage(ms);
      for (let passed = 0; passed < ms + 10000; passed += 500) {
        await pass(500);
        expect(findings()).toEqual([]);
      }
      expect([isCutOff(), glance().totals.counted]).toEqual([false, 5]);
      expect((await eventsNow()).events).toEqual([]);
    }
  );

  test('that time has no total and is a gap, and a host that stays away is blamed after it', async () => {
    phone.network.outage(20000);
    phone.network.remove('10.0.0.7');
    await pass(15000);
    expect([isCutOff(), glance().totals.power]).toEqual([true, null]);
    await pass(20000);
    expect(findings()).toEqual(['9 no-answer']);
    const [before, after] = (await eventsNow()).spells.filter((each) => each.deviceId === idOf(1));
    expect(after.from - before.to).toBeGreaterThan(20000);
  });

  test('it does not clear a low inverter', async () => {
    const { units } = await saved({ 7: fleet(7, 'D')[7] }, '10.0.0.8');
    units[7].write(103, { W: 2000 });
    await pass(4 * ROUND_MS);
    phone.network.outage(90000);
    await pass(80000);
    expect(findings()).toEqual(['7 below-peers']);
  });

  test('a report blames none of them either', async () => {
    useWatch.current().getState().stop();
    phone.network.outage(60000);
    expect(await reported()).toEqual({ wasOffline: true, findings: [] });
    await pass(10000);
    expect([findings(), isCutOff()]).toEqual([[], false]);
  });

  test('hosts that go one after another, as at nightfall, are each named', async () => {
    for (const host of ['10.0.0.6', '10.0.0.7', TARGET.host]) {
      phone.network.remove(host);
      await pass(10000);
    }
    expect([isCutOff(), findings().length]).toEqual([false, 5]);
  });
});

test('on a device’s own screen, a silence is an event from its second poll', async () => {
  const device = await saved(fleet(1));
  const leave = monitorOf(idOf(1)).watch();
  const counts = [];
  for (const isSilent of [false, true, false, true, true, false]) {
    device.quirks = isSilent ? [quirks.mute()] : [];
    await finish(pollOverview(idOf(1), new AbortController().signal).catch(() => {}));
    counts.push((await eventsNow()).events.length);
    await pass(500);
  }
  leave();
  expect(counts).toEqual([0, 0, 0, 0, 1, 1]);
});

test('one lost reply is not "No answer"', async () => {
  const gateway = await saved(fleet(2));
  await watch();
  let lost = 0;
  gateway.quirks = [quirks.refuseWhen(() => lost++ === 0, 'silence')];
  for (let step = 0; step < 20; step++) {
    await pass(200);
    expect(findings()).toEqual([]);
  }
  expect(lost).toBeGreaterThan(1);
});

test('a device without figures is asked twice a minute, and missed when it is gone', async () => {
  const device = await saved({ 1: plainRegisters() });
  await watch(5);
  expect(await unitsAsked(device, 10000)).toEqual([]);
  device.quirks = [quirks.mute()];
  await pass(30000);
  expect(findings()).toEqual(['1 no-answer']);
  device.quirks = [];
  await pass(32000);
  expect(findings()).toEqual([]);
});

test('it follows devices that are saved, moved and deleted, and ends with the site', async () => {
  const { 3: third, ...units } = fleet(3);
  const gateway = await saved(units);
  await watch();
  const moved = idOf(2);
  Object.assign(gateway.units, { 3: third, 7: units[2] });
  await deleteDevice(idOf(1));
  await updateDevice(moved, ({ connection }) => ({ connection: { ...connection, unitId: 7 } }));
  expect(liveStateOf(moved)).toMatchObject({ summary: null, reading: null });
  void connect({ ...TARGET, unitId: 3 }, {});
  await pass(ROUND_MS);
  expect(await unitsAsked(gateway, ROUND_MS)).toEqual([3, 7]);
  leaveSite();
  expect(await unitsAsked(gateway, 2 * ROUND_MS)).toEqual([]);
});

test('a site of many hosts keeps no socket open between rounds', async () => {
  for (const host of range(40, 100)) await saved(fleet(1, `H${host}-`), `10.0.0.${host}`);
  await watch();
  expect([glance().totals.counted, phone.network.sockets.open]).toEqual([40, 0]);
});
