import {
  goBack,
  holding,
  launch,
  openTab,
  pass,
  phone,
  quit,
  relaunch,
  scrollTo,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { loadStoredData } from '@/services/app/lifecycle.service';
import { saveModelView } from '@/services/app/settings.service';
import { noteReading, siteHistory } from '@/services/history/history.service';
import {
  loadCharts,
  loadEventLog,
  loadSamples,
  loadVisits,
} from '@/services/history/look-back.service';
import { loadVisitNote, saveVisitNote } from '@/services/history/visit-note.service';
import { loadWriteLog } from '@/services/write/write-log.service';
import { addValues, saveCustomMap } from '@/services/library/maps.service';
import { useDamage } from '@/stores/damage.store';
import { useDevices } from '@/stores/devices.store';
import { useSites } from '@/stores/sites.store';
import {
  controllable,
  goHome,
  install,
  listedModels,
  openSaved,
  saveDefaults,
  savedDevices,
  typedIn,
} from '@testing/journeys';
import { partWith } from '@testing/parts';
import { SqliteFile } from '@testing/sqlite';

const RELEASE_0_1 = readFileSync('testing/databases/0.1.0.sql', 'utf8');
const BARN = 'O\'Brien’s "barn"';
const OTHER = '10.0.0.9';
const VALUE = {
  name: 'Flow',
  table: 'holding',
  address: 7,
  type: 'int16',
  order: 'high-first',
  multiplier: '0.1',
  unit: 'W',
  role: 'power',
  notes: '',
} as const;

async function launchWith(damage = '') {
  phone.database.close();
  phone.database = await SqliteFile.create(RELEASE_0_1 + damage);
  install(controllable());
  await launch();
}

const copies = () => phone.database.rows('damagedRows').map(({ cells }) => JSON.parse(cells));

test('a damaged device is named and kept, and the rest opens', async () => {
  await launchWith(`UPDATE devices SET port = 'x' WHERE host = '${OTHER}';`);
  expect(shown()).toMatch(holding(t.damage.title, `device “${OTHER}”`, BARN));
  expect(shown()).not.toContain(`${OTHER}:`);
  expect(phone.spoken).toEqual([expect.stringContaining(OTHER)]);

  await tap(t.damage.save);
  expect(JSON.parse(phone.savedFiles[0].text)).toEqual([
    { table: 'devices', row: savedDevices()[1] },
  ]);
  await relaunch();
  await tap(t.damage.dismiss);
  await relaunch();
  expect(shown()).not.toContain(t.damage.title);
  expect(savedDevices()).toMatchObject([{ name: BARN }, { host: OTHER, port: 'x' }]);
});

test('where Android refuses the Download folder, the notice says so beside its copy', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  await launchWith(`UPDATE devices SET port = 'x' WHERE host = '${OTHER}';`);
  const text = shown();
  system.restore();
  version.mockRestore();
  expect(text).toMatch(holding(t.damage.save, t.lists.folderAdvice));
});

test('a device whose model list is damaged keeps its log, and is listed again', async () => {
  await launchWith(`UPDATE devices SET models = '[{"id":1,' WHERE name IS NOT NULL;`);
  expect(shown()).toContain(`device “${BARN}”`);
  await openSaved('10.0.0.5:');
  await pass(1000);
  expect(listedModels()).toEqual([1, 103, 123]);
  expect(copies()).toMatchObject([{ name: BARN, models: '[{"id":1,' }]);
  await tap(t.write.log);
  expect(shown()).toContain(t.write.change('100.00 % WMax', '50.00 % WMax'));
});

test.each(['{"port":', '{"timeoutMs":"long"}', '{"timeoutMs":1e9}', '[]'])(
  'settings of %s spoil no device, and saving new ones does not lose them',
  async (value) => {
    await launchWith(`UPDATE preferences SET value = '${value}' WHERE id = 'settings';`);
    expect(shown()).toContain(t.damage.body([{ table: 'preferences', name: 'settings' }]));
    expect(savedDevices()).toMatchObject([{ timeoutMs: 1000 }, { timeoutMs: 2000 }]);
    await saveDefaults({ port: 1502 });
    await relaunch();
    await openTab('settings');
    expect(typedIn(t.settings.fields.concurrency)).toEqual(['32']);
    expect(copies()).toEqual([{ id: 'settings', value }]);
  }
);

test('the write log says when an entry is missing, and goes on past it', async () => {
  await launchWith(`
    WITH RECURSIVE copy(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copy WHERE n < 100)
    INSERT INTO writeLog SELECT n, deviceId, "table", n, NULL, '0', '1', result,
      iif(n = 99, 'lost', outcome), NULL, at FROM copy, (SELECT * FROM writeLog LIMIT 1);`);
  await openSaved(BARN);
  await tap(t.write.log);
  expect(shown()).toContain(t.damage.body([{ table: 'writeLog', name: BARN }]));
  for (const y of [11000, 12000]) await scrollTo(y);
  expect(shown()).toContain(t.write.change('100.00 % WMax', '50.00 % WMax'));
});

test('a full disk, on which no copy can be kept, does not stop the rest either', async () => {
  await launchWith(`UPDATE devices SET models = '7' WHERE host = '${OTHER}';`);
  await quit();
  phone.database.beforeStatement = (sql) =>
    sql.startsWith('INSERT') && Promise.reject(new Error('database or disk is full'));
  await launch();
  expect(shown()).toMatch(holding(`device “${OTHER}”`, BARN));
});

test('a damaged page among the last readings blocks no saved device', async () => {
  await launchWith();
  await quit();
  phone.database.query(
    `INSERT INTO summaries (id, summary, isPaused) SELECT id, 'null', 0 FROM devices`
  );
  const [{ rootpage }] = phone.database.query(
    `SELECT * FROM sqlite_master WHERE name = 'summaries'`
  );
  phone.database = await phone.database.withDamagedPages((_, number) => number === rootpage);
  await launch();
  expect(shown()).toMatch(holding(`the last reading of “${BARN}”`, `${OTHER}:`));
});

describe('in every table', () => {
  /** Every column of the barn's row in each table, and of each preference. */
  async function fillEveryTable() {
    await launchWith();
    await openSaved(BARN);
    await pass(1000);
    await goHome();
    await quit();
    await loadStoredData();
    const [{ id }] = savedDevices();
    await addValues(id, [VALUE]);
    await saveCustomMap({ id: 'Pump', rows: [VALUE], importedAt: 1 });
    ['producing', 'fault'].forEach((state, index) => {
      const parts = [partWith({ power: 1, energy: 1 }, { state })];
      noteReading({ id, identity: {} }, { at: Date.now() + index, parts, failure: null });
    });
    await siteHistory().store();
    phone.database.query(`INSERT INTO powerLimits VALUES (?, '[]')`, [id]);
    await saveVisitNote('Fuse changed');
    await saveModelView({ searches: { 103: 'W' } });
    phone.database.query(`UPDATE writeLog SET fault = '{"kind":"connect","reason":"refused"}'`);
    phone.database.query(`UPDATE devices SET partial = ? WHERE id = ?`, [
      '{"kind":"read-failed","fault":{"kind":"bad-reply","reason":"echo"}}',
      id,
    ]);

    const tables = phone.database.query(
      `SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'damagedRows'`
    );
    return tables.flatMap(({ name: table }) => {
      const rows = phone.database.rows(table).slice(0, table === 'preferences' ? Infinity : 1);
      if (rows.length === 0) throw new Error(`Give this test a row of ${table}`);
      return rows.flatMap((row) =>
        Object.entries(row)
          .filter(([column]) => !['id', 'deviceId'].includes(column))
          .map(([column, value]) => ({ table, id: row.id, column, value }))
      );
    });
  }

  function put({ table, id, column }, value) {
    phone.database.open();
    phone.database.query(`UPDATE ${table} SET "${column}" = ? WHERE id = ?`, [value, id]);
  }

  /** Whether the app, once it has opened all the rest, names the row of this cell. */
  async function isNamed(cell, value) {
    put(cell, value);
    const before = phone.database.rows(cell.table);
    useDamage.getState().remove(useDamage.getState().rows);
    useSites.setState(useSites.getInitialState());
    await loadStoredData();
    const [{ id }] = savedDevices();
    await loadWriteLog(id, 10, 0);
    await Promise.all([
      loadEventLog([id]),
      loadCharts({ deviceIds: [id], events: [] }, 1),
      loadSamples(id),
      loadVisits([id]),
      loadVisitNote(),
    ]);
    expect(useDevices.getState().devices.map(({ connection }) => connection.host)).toContain(OTHER);
    expect(phone.database.rows(cell.table)).toEqual(before);
    put(cell, cell.value);
    return useDamage.getState().rows.some(({ table }) => table === cell.table);
  }

  /** `json` with each of its parts in turn replaced by one that no part may be. */
  function mutations(json) {
    const parts = typeof json === 'object' && json ? Object.entries(json) : [];
    const inner = parts.flatMap(([key, part]) =>
      mutations(part).map((wrong) => Object.assign(structuredClone(json), { [key]: wrong }))
    );
    return [[[]], ...inner];
  }

  test('bad JSON, and any part of the wrong shape, is named', async () => {
    const cells = (await fillEveryTable()).filter(({ value }) => /^[[{]/.test(value));
    expect(cells.length).toBeGreaterThanOrEqual(10);
    for (const cell of cells) {
      const wrong = mutations(JSON.parse(cell.value)).map((each) => JSON.stringify(each));
      const missed = [];
      for (const value of [cell.value, cell.value.slice(0, -1), ...wrong]) {
        if (!(await isNamed(cell, value))) missed.push(value);
      }
      expect(missed).toEqual([cell.value]);
    }
  });

  test('bytes in any cell are named', async () => {
    const missed = [];
    for (const cell of await fillEveryTable()) {
      if (!(await isNamed(cell, new Uint8Array([255, 0])))) missed.push(cell);
    }
    expect(missed).toEqual([]);
  });

  test.each(['constructor', -1])(
    '%s, in each cell that takes it, crashes no screen',
    async (value) => {
      const taken = [];
      for (const cell of await fillEveryTable())
        if (!(await isNamed(cell, value))) taken.push(cell);
      taken.forEach((cell) => put(cell, value));
      await launch();
      await openSaved('10.0.0.5:');
      // Its serial number is among those cells, and the device's fingerprint restores it.
      await waitToSee('A1001');
      for (const title of [t.device.registers, t.write.log]) {
        await tap(title);
        expect(shown()).toContain(title);
        await goBack();
      }
      expect(shown()).not.toContain(t.startUp.crashed);
    }
  );
});
