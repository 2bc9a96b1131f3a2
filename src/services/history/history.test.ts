import { readFileSync } from 'node:fs';
import { Vibration } from 'react-native';
import { keyOf } from '@/overview/history/events';
import { timelineOf } from '@/overview/history/timeline';
import { useDamage } from '@/stores/damage.store';
import { useHistory } from '@/stores/history.store';
import { partWith } from '@testing/parts';
import { range } from '@testing/protocol';
import { SqliteFile } from '@testing/sqlite';
import { deleteRow, openStorage, storage } from '../app/storage.service';
import { leaveSite } from '../site/runtime';
import { noteLookingEnded, noteReading, siteHistory } from './history.service';
import { loadCharts, loadEventLog, loadSamples, loadVisits } from './look-back.service';

let mockFile: SqliteFile;
jest.mock('@/platform/socket', () => ({}));
jest.mock('@/platform/database', () => ({ openDatabase: async () => mockFile.open() }));

const NOON = new Date(2027, 5, 21, 12).getTime();
const MINUTE = 60000;
const FIGURES = { power: 41000, energy: 30388530, 'l1-volts': '231.0', 'l2-volts': '253.4' };
const WELL = [partWith(FIGURES)];
const tripped = (id = 'AC_OVER_VOLT') => [partWith({ ...FIGURES, power: 0 }, { alarms: [{ id }] })];

let now: number;

async function start(ids = ['a'], script = '') {
  mockFile = await SqliteFile.create(script);
  await openStorage();
  for (const id of ids) {
    mockFile.query(
      `INSERT INTO devices (id, host, port, unitId, pauseMs, kind, models, partial, lastSeen, createdAt)
       VALUES (?, '', 502, 1, 0, 'sunspec', '[]', 'null', 0, 0)`,
      [id]
    );
  }
}

/** One poll of each device, two seconds after the last. */
function poll(parts, ids = ['a']) {
  jest.setSystemTime((now += 2000));
  for (const id of ids)
    noteReading({ id, identity: { firmware: '1.2' } }, { at: now, parts, failure: null });
}

async function restart() {
  await siteHistory().store();
  leaveSite();
  useDamage.setState(useDamage.getInitialState());
  await openStorage();
}

beforeEach(() => {
  jest.useFakeTimers({ now: (now = NOON), doNotFake: ['setImmediate', 'nextTick'] });
  jest.spyOn(Vibration, 'vibrate').mockReset().mockImplementation();
});
afterEach(async () => {
  await restart();
  mockFile.close();
});

test('a trip vibrates once, outlasts a restart with its evidence, and goes with its device', async () => {
  await start();
  [WELL, tripped(), tripped(), tripped(), WELL].forEach((parts) => poll(parts));
  await restart();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(timelineOf(await loadEventLog(['a']), now + MINUTE)).toMatchObject([
    { unwatchedMs: MINUTE },
    { startedAt: NOON + 4000, endedAt: NOON + 10000, before: { 'l2-volts': '253.4' } },
  ]);

  poll(WELL);
  await deleteRow('devices', 'a');
  await siteHistory().store();
  expect(['events', 'recordings', 'visits'].flatMap((table) => mockFile.rows(table))).toEqual([]);
});

test('an alarm that flaps pushes out only its own kind', async () => {
  await start();
  [WELL, tripped('GROUND_FAULT'), WELL].forEach((parts) => poll(parts));
  range(300).forEach(() => [tripped(), WELL].forEach((parts) => poll(parts)));
  await restart();
  const { events } = await loadEventLog(['a']);
  expect(events.map(({ condition }) => keyOf(condition))).toEqual([
    ...Array(199).fill('alarm AC_OVER_VOLT'),
    'alarm GROUND_FAULT',
  ]);
  expect(events[0].endedAt).toBe(now);
});

test('time in the background is a gap in the chart and in the events', async () => {
  await start();
  [WELL, tripped(), ...Array(29).fill(WELL)].forEach((parts) => poll(parts));
  noteLookingEnded('a');
  now += MINUTE - 2000;
  range(31).forEach(() => poll(WELL));
  await siteHistory().store();
  const log = await loadEventLog(['a']);
  expect(timelineOf(log, now)).toMatchObject([{ unwatchedMs: MINUTE }, { isEndSeen: true }]);
  expect((await loadCharts(log, 5)).get('a')[0].bars).toMatchObject([
    { isWatched: true, mark: 'alarm' },
    { isWatched: true, mark: null },
    { isWatched: false, mark: null, span: null },
    { isWatched: true, mark: null },
    { isWatched: true, mark: null, span: [0, 1] },
  ]);
});

test('a long watch keeps every reading of its last three hours', async () => {
  await start();
  range(4 * 1800).forEach(() => poll(WELL));
  await restart();
  const samples = await loadSamples('a');
  expect([samples.length, samples.at(-1).at]).toEqual([3 * 1800, now]);
});

test('a large plant is sampled less often, but for the readings around an event', async () => {
  const ids = range(250).map(String);
  await start(ids);
  range(30).forEach((round) => poll(round === 20 ? tripped() : WELL, ids));
  await restart();
  const seconds = (await loadSamples('0')).map(({ at }) => (at - NOON) / 1000);
  expect(seconds).toEqual([2, 28, 40, 42, 44]);
});

test('a day’s visit keeps its energy when the inverter has gone to sleep', async () => {
  await start();
  poll(WELL);
  await restart();
  poll([partWith({ energy: 0 }, { state: 'asleep' })]);
  await restart();
  expect((await loadVisits(['a'])).get('a')).toMatchObject([
    { day: '2027-06-21', energy: '30388530' },
  ]);
});

test('a full disk spoils no reading, and is made known', async () => {
  await start();
  mockFile.beforeStatement = (sql) => sql.startsWith('INSERT') && Promise.reject(new Error('full'));
  poll(WELL);
  await siteHistory().store();
  expect(useHistory.getState().hasLoss).toBe(true);
});

test.each(['0.1.0', '0.2.0'])(
  'a database of %s gives each device its last visit',
  async (release) => {
    await start([], readFileSync(`testing/databases/${release}.sql`, 'utf8'));
    const devices = mockFile.rows('devices');
    const visits = await loadVisits(devices.map(({ id }) => id));
    expect(devices.map(({ firmware }) => firmware)).toContain('1.2');
    expect([...visits.values()]).toMatchObject(devices.map(({ firmware }) => [{ firmware }]));
  }
);

describe('a damaged page', () => {
  async function fill() {
    await start(['a', 'b']);
    for (const id of ['a', 'b']) {
      mockFile.query(`INSERT INTO summaries (id, summary, isPaused) VALUES (?, 'null', 0)`, [id]);
      range(60).forEach((n) =>
        [WELL, tripped(`${id}-${n}!`)].forEach((parts) => poll(parts, [id]))
      );
      await restart();
    }
  }
  const named = () => useDamage.getState().rows.map(({ table, ownerId }) => `${table} ${ownerId}`);

  async function damageRootOf(tree: string) {
    await fill();
    const [{ rootpage }] = mockFile.query('SELECT * FROM sqlite_master WHERE name = ?', [tree]);
    mockFile = await mockFile.withDamagedPages((_, number) => number === rootpage);
    await restart();
  }

  test('in an index loses nothing', async () => {
    await damageRootOf('eventsByDevice');
    expect((await loadEventLog(['a', 'b'])).events).toHaveLength(120);
    expect(named()).toEqual([]);
  });

  test.each(['summaries', 'events', 'recordings', 'visits'])(
    'in %s blocks nothing else, and is named',
    async (table) => {
      await damageRootOf(table);
      await deleteRow('devices', 'b');
      expect(await storage().getAllAsync(`SELECT * FROM ${table}`, [])).toEqual([]);
      expect(mockFile.rows('devices')).toMatchObject([{ id: 'a' }]);

      [WELL, tripped()].forEach((parts) => poll(parts));
      await restart();
      expect((await loadEventLog(['a'])).events[0].startedAt).toBe(now);
      expect(named()).toContain(`${table} a`);
    }
  );

  test('among one device’s events leaves another’s whole', async () => {
    await fill();
    mockFile = await mockFile.withDamagedPages((page) => page.includes('a-20!"},"startedAt"'));
    await restart();
    const { events } = await loadEventLog(['a', 'b']);
    expect(events.map(({ deviceId }) => deviceId)).toEqual(Array(60).fill('b'));
    expect(named()).toEqual(['events a']);
  });
});
