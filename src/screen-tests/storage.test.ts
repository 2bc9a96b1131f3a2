import {
  answer,
  control,
  controls,
  goBack,
  holding,
  launch,
  openTab,
  phone,
  relaunch,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { readFileSync } from 'node:fs';
import { t } from '@/i18n';
import {
  controllable,
  goHome,
  importFile,
  install,
  inverter,
  launchConnected,
  listedModels,
  openCustomModels,
  openModel,
  openSaved,
  rename,
  savedDevices,
  shownValues,
  switchTo,
  typedIn,
  unlockPlus,
} from '@testing/journeys';
import { SqliteFile } from '@testing/sqlite';
import * as quirks from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';

async function useDatabase(script: string) {
  phone.database.close();
  phone.database = await SqliteFile.create(script);
}

/** Written by that release through its screens. It never changes; a new schema adds a file. */
const RELEASE_0_1 = readFileSync('testing/databases/0.1.0.sql', 'utf8');

test('a database written by release 0.1.0 opens whole', async () => {
  await useDatabase(RELEASE_0_1);
  const vendorBlock = { id: 64900, words: [215] };
  const device = install(controllable({}, [vendorBlock]), [quirks.switchedOff()]);
  await launch();
  await tap(t.home.settings('1502', '3'));
  expect(typedIn(t.fields.port, t.fields.unitId, t.fields.timeoutMs)).toEqual(['1502', '3', '800']);

  await openSaved('10.0.0.9:6607');
  expect(shown()).toMatch(holding('Generic Modbus', t.device.timeout, '2000'));
  expect(shown()).toMatch(holding(t.device.pause, '2500'));
  await goBack();

  await openSaved('O\'Brien’s "barn"');
  expect(shown()).toMatch(holding('\nAcme\n', '\nS5\n', '\n1.2\n', '\nA1001\n'));
  expect(listedModels()).toEqual([1, 64900, 103, 123]);
  await tap(t.write.log);
  expect(shown()).toMatch(
    holding(
      t.write.results.mismatch,
      t.write.change('50.00 % WMax', '25.00 % WMax'),
      t.write.results.ok,
      t.write.change('100.00 % WMax', '50.00 % WMax')
    )
  );

  device.quirks = [];
  await goBack();
  await openModel(64900);
  expect(shownValues()).toEqual({ Tmp: '21.5 °C' });

  await goHome();
  await openTab('settings');
  const { concurrency, pollIntervalMs } = t.settings.fields;
  expect(typedIn(concurrency, pollIntervalMs)).toEqual(['16', '5000']);
  expect(control(t.settings.appearances.dark, 'radio')).toBeChecked();
  expect(shown()).toContain(t.upgrade.active);
});

test('a database written by release 0.2.0 opens whole', async () => {
  await useDatabase(readFileSync('testing/databases/0.2.0.sql', 'utf8'));
  install(controllable({}, [{ id: 64900, words: [215] }]));
  install(new RegisterMap().set('holding', 12, [5082, 0]), [], { host: '10.0.0.9' });
  await launch();
  expect(shown()).toMatch(holding('Mill Lane', 'Sungrow SH10RT', '5.08', 'Producing'));
  expect(savedDevices()).toMatchObject([
    { writeFunction: 16 },
    {},
    { framing: 'rtu', map: 'sungrow-sh' },
  ]);

  await switchTo(t.sites.numbered(1));
  await openSaved('O\'Brien’s "barn"');
  expect(controls(t.overview.resume)).toHaveLength(1);
  await tap(t.write.log);
  expect(shown()).toMatch(
    holding(
      t.write.results.ok,
      t.write.sent('0x1388', 16),
      '01 Illegal function',
      t.write.sent('0x1388', 6)
    )
  );
  await goBack();
  await openModel(123);
  expect(typedIn(t.model.search)).toEqual(['limit']);
  expect(control(t.polling.poll, 'switch')).toBeChecked();
  await goBack();
  await openModel(64900);
  expect(shownValues()).toEqual({ Tmp: '21.5 °C' });

  await goHome();
  await openSaved('10.0.0.9:502');
  await waitToSee('508.2 W');
  await tap(t.device.registers);
  await tap(t.registers.read);
  expect(shownValues()).toEqual({ 12: '5082' });

  await goHome();
  await openCustomModels();
  expect(shown()).toMatch(holding('Cabinet', 'boiler'));
  await goBack();
  const { concurrency, pollIntervalMs } = t.settings.fields;
  expect(typedIn(concurrency, pollIntervalMs)).toEqual(['16', '5000']);
  expect(control(t.settings.appearances.dark, 'radio')).toBeChecked();
  expect(phone.database.rows('damagedRows')).toEqual([]);
});

test('a database that cannot be opened is reported, kept, and opened on another try', async () => {
  await useDatabase(RELEASE_0_1);
  const before = phone.database.dump();
  phone.database.beforeStatement = () => Promise.reject(new Error('database is locked'));
  await launch();
  expect(shown()).toMatch(holding(t.startUp.title, 'database is locked'));
  expect(controls(t.startUp.setAside)).toEqual([]);
  expect(phone.database.dump()).toBe(before);

  phone.database.beforeStatement = () => {};
  await tap(t.common.tryAgain);
  expect(shown()).toContain('O\'Brien’s "barn"');
});

test.each([
  ['is newer', `${RELEASE_0_1} PRAGMA user_version = 999;`, t.startUp.newer],
  ['cannot be migrated', 'CREATE TABLE preferences (other);', t.startUp.body],
])(
  'a database that %s is reported, left as it is, and can be set aside',
  async (_, script, message) => {
    await useDatabase(script);
    const before = phone.database.dump();
    await launch();
    await tap(t.common.tryAgain);
    expect(shown()).toContain(message);
    await tap(t.startUp.setAside);
    await answer(t.common.cancel);
    expect(phone.databasesAside).toEqual([]);

    await tap(t.startUp.setAside);
    await answer(t.startUp.setAsideQuestion.answer);
    await waitToSee(t.home.empty);
    expect(phone.databasesAside.map((file) => file.dump())).toEqual([before]);
  }
);

test('text with quotes stays text, whether a user, a device or a file gave it', async () => {
  const text = `'); DROP TABLE devices; --"?`;
  await launchConnected(inverter({ Mn: text, SN: text }));
  await rename(text);
  await goBack();
  await unlockPlus();
  await openCustomModels();
  await importFile({ id: 64900, group: { label: text, points: [{ name: text, type: 'int16' }] } });
  await relaunch();
  expect(savedDevices()).toMatchObject([{ name: text, manufacturer: text, serial: text }]);
  expect(phone.database.rows('customModels')).toMatchObject([{ label: text }]);
  expect(shown()).toContain(`\n${text}\n`);
});
