import { answer, goBack, holding, launch, pass, phone, shown, tap, waitToSee } from '@testing/app';
import { readFileSync } from 'node:fs';
import { t } from '@/i18n';
import {
  controllable,
  goHome,
  install,
  inverter,
  listedModels,
  openSaved,
  plainRegisters,
  savedDevices,
  switchTo,
} from '@testing/journeys';
import { eastron, huawei, sungrowSh } from '@testing/maps';
import { SqliteFile } from '@testing/sqlite';
import { identifies } from '@tools/stand-in/quirks';

const TABLES = ['devices', 'writeLog', 'preferences', 'sites', 'namedValues'];
const naming = (product: string) => [identifies({ vendor: 'Acme', product, revision: 'r12' })];

test('a database written by release 0.2.1 opens whole, and each device is known again', async () => {
  phone.database.close();
  phone.database = await SqliteFile.create(readFileSync('testing/databases/0.2.1.sql', 'utf8'));
  const stored = () => TABLES.map((table) => phone.database.rows(table));
  const before = stored();
  install({ 1: controllable(), 2: eastron() });
  install(huawei(), [], { host: '10.0.0.6' });
  install(plainRegisters(), naming('Heater 3'), { host: '10.0.0.7' });
  install(sungrowSh(), [], { host: '10.0.0.9' });
  install(inverter({ SN: 'W4004' }), [], { host: '10.0.0.10' });
  await launch();
  expect(stored()).toMatchObject(before);
  for (const text of ['Ground fault', '1.82', '7.58', '10.0.0.8']) expect(shown()).toContain(text);

  async function open(name: string, text: string) {
    await goHome();
    await openSaved(name);
    await pass(1000);
    expect(shown()).toContain(text);
    expect(shown()).not.toMatch(/Another device|not as it did before/);
  }
  await open('Barn roof', 'A1001');
  expect(listedModels()).toEqual([1, 103, 123]);
  await tap(t.write.log);
  expect(shown()).toContain(t.write.change('100.00 % WMax', '50.00 % WMax'));
  await open('Grid meter', '21000001');
  await open('10.0.0.6', 'HV2100000001');
  await open('10.0.0.9', t.maps.look);
  await open('10.0.0.10', 'W4004');
  await open('Heater', '101.0 °C');

  await goBack();
  install(plainRegisters(), naming('Pump 9'), { host: '10.0.0.7' });
  await openSaved('Heater');
  await waitToSee(t.conflict.title);
  expect(shown()).toMatch(holding('Heater', 'Acme Pump 9'));
  await answer(t.common.cancel);
  await goHome();
  await switchTo('Mill Lane');
  install(inverter({ SN: 'B2002' }));
  await open('10.0.0.5', 'B2002');
  expect(savedDevices()).toMatchObject(before[0].map(({ id, name, map }) => ({ id, name, map })));
  expect(phone.database.rows('damagedRows')).toEqual([]);
});
