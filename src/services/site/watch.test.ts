import { phone, resetPhone } from '@testing/phone';
import { useDevices } from '@/stores/devices.store';
import { useSites } from '@/stores/sites.store';
import { fleet } from '@testing/fleet';
import { finish, plainRegisters, range, TARGET } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import * as quirks from '@tools/stand-in/quirks';
import { loadStoredData } from '../app/lifecycle.service';
import { pool } from '../app/network.service';
import { connect } from '../device/connect.service';
import { deleteDevice, updateDevice } from '../device/devices.service';
import { liveStateOf } from '../device/monitors.service';
import { readOverview } from '../device/overview.service';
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
