import { t } from '@/i18n';
import {
  answer,
  choose,
  controls,
  enter,
  goBack,
  holding,
  pass,
  pathname,
  phone,
  relaunch,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import {
  connect,
  goHome,
  install,
  launchConnected,
  openCustomModels,
  openRow,
  openSaved,
  range,
  readRegisters,
  rename,
  typedIn,
  unlockPlus,
} from '@testing/journeys';
import { RegisterMap } from '@tools/stand-in/registers';

const { form } = t.maps;
const heater = (tenths = 615) =>
  new RegisterMap().set('holding', 10, [tenths, 0, 5082, 0]).set('holding', 100, range(500));
const stored = () => phone.database.rows('namedValues').flatMap(({ rows }) => JSON.parse(rows));
const valueRow = (name, text) => holding(name, text);

async function startSaving(address = 10) {
  await tap(t.device.registers);
  await readRegisters(address, 2);
  await openRow(address);
  await tap(t.maps.saveAs);
}

async function launchWithTank() {
  const device = await launchConnected(heater());
  await startSaving();
  await enter(form.name, 'Tank');
  await enter(form.multiplier, '0,1');
  await enter(form.unit, '°C');
  await tap(t.common.save);
  await goBack();
  await waitToSee('61.5 °C');
  return device;
}

async function importMap(text, name = 'heater.csv') {
  const bytes = Buffer.from(text);
  phone.file = { name, size: bytes.length, bytes: async () => bytes };
  await tap(t.maps.import);
}

async function launchWithMap(rows) {
  const device = await launchConnected(heater());
  await goHome();
  await unlockPlus();
  await openCustomModels();
  await importMap(['name,table,address,type,unit,role', ...rows].join('\n'));
  await goHome();
  await openSaved();
  await tap(t.maps.title);
  await tap(t.maps.use);
  await tap('heater');
  await pass(500);
  return device;
}

test('a saved row is live on Device Detail with a trend, pauses, and outlasts a restart', async () => {
  const device = await launchWithTank();
  device.units[1].set('holding', 10, [640]);
  await waitToSee('64.0 °C');
  expect(shown()).toContain('61.5 to 64.0');

  await tap(t.overview.pause);
  device.units[1].set('holding', 10, [700]);
  await pass(5000);
  expect(shown()).not.toContain('70.0');
  await relaunch();
  await openSaved();
  await waitToSee('70.0 °C');
  expect(device.writes).toEqual([]);
});

test('the form previews the value in either word order, and a role leads the screen', async () => {
  await launchConnected(heater());
  await tap(t.device.registers);
  await choose('int32');
  await readRegisters(12, 2);
  await openRow(12);
  await tap(t.maps.saveAs);
  await choose(t.registers.orders['low-first']);
  await tap(form.overview);
  await choose(form.roleName('power'));
  expect(shown()).toContain('\n5082 W\n');
  await enter(form.name, 'W');
  await tap(t.common.save);
  await goBack();
  await waitToSee('5.08');
  expect(controls(valueRow('W', '5082 W'))).toHaveLength(1);
});

test('the form names each error, and keeps what was typed until the user lets it go', async () => {
  await launchWithTank();
  await startSaving(11);
  await tap(t.common.save);
  expect(shown()).toContain('The name is missing');
  await enter(form.name, ' Tank ');
  expect(shown()).toContain('Another value is already named “Tank”');
  await enter(form.name, 'Flow');
  await enter(form.multiplier, '1.000');
  expect(shown()).toContain('can be read in two ways');

  await goBack();
  await answer(t.common.cancel);
  expect(typedIn(form.name, form.multiplier)).toEqual(['Flow', '1.000']);
  await goBack();
  await answer(form.discard.confirm);
  expect(pathname()).toMatch(/registers$/);
  expect(stored()).toHaveLength(1);
});

test('a value is edited and removed from its row', async () => {
  await launchWithTank();
  await tap(valueRow('Tank', '61.5'));
  await enter(form.name, 'Boiler');
  await enter(form.multiplier, '-0.01');
  await tap(t.common.save);
  await waitToSee('-6.15 °C');
  expect(stored()).toMatchObject([{ name: 'Boiler' }]);

  await tap(valueRow('Boiler', '-6.15'));
  await tap(t.maps.remove);
  await answer(t.maps.remove);
  expect(stored()).toEqual([]);
  expect(shown()).not.toContain('-6.15');
});

test('values are used on another device, exported, and deleted with their device', async () => {
  await launchWithTank();
  await rename('Cellar');
  await goHome();
  install(heater(200), [], { host: '10.0.0.6' });
  await connect('10.0.0.6');
  await tap(t.maps.title);
  await tap(t.maps.use);
  await tap('Cellar');
  await waitToSee('20.0 °C');

  await tap(t.maps.export);
  await answer(t.lists.export.csv);
  expect(phone.savedFiles[0].text.split('\r\n')[1]).toBe('Tank,holding,10,uint16,,0.1,°C,,');
  await goBack();
  await tap(t.device.deleteDevice);
  await answer(t.common.delete);
  expect(stored()).toHaveLength(1);
});

test('import needs Plus, and a bad file names its line and changes nothing', async () => {
  await launchConnected(heater());
  await tap(t.maps.title);
  await tap(t.maps.use);
  await tap(t.maps.import);
  expect(pathname()).toBe('/upgrade');

  await goHome();
  await unlockPlus();
  await openCustomModels();
  await importMap('name,table,address,type\nTank,holding,10,U16');
  const before = phone.database.rows('customMaps');
  await importMap('name,table,address,type\nTank,holding,10,U16\nFlow,holding,x,U16');
  expect(shown()).toContain('Line 3: The address must be');
  expect(phone.database.rows('customMaps')).toEqual(before);

  await importMap('Name,Register,Type\nTank,0,U16');
  await choose('Input registers');
  await tap(t.lists.importValues(1));
  await answer(t.models.replace);
  expect(phone.database.rows('customMaps')[0].rows).toContain('"table":"input"');

  await tap(t.maps.deleteOne('heater'));
  await answer(t.common.delete);
  expect(phone.database.rows('customMaps')).toEqual([]);
});

test('a refused value hides no other, and its gap is not read again', async () => {
  const rows = ['Tank,holding,10,U16', 'Absent,holding,50,U16', 'Count,holding,107,U16'];
  const device = await launchWithMap(rows);
  await goBack();
  await pass(100);
  expect(controls(valueRow('Absent', t.model.unreadable))).toHaveLength(1);
  expect(controls(valueRow('Count', '7'))).toHaveLength(1);

  const before = device.requests.length;
  await pass(2000);
  const requests = device.requests.slice(before).map(({ address, count }) => [address, count]);
  expect(requests).toEqual([
    [10, 1],
    [107, 1],
  ]);
});

test('of 500 values Device Detail polls its first, and the table reads all in four requests', async () => {
  const device = await launchWithMap(range(500).map((n) => `V${n},holding,${100 + n},U16`));
  const spans = () => device.requests.map(({ count }) => count);
  expect(spans().slice(-4)).toEqual([125, 125, 125, 125]);
  await enter(t.maps.search, 'V499');
  expect(controls('V499: 499')).toHaveLength(1);

  await goBack();
  await pass(2500);
  expect(spans().at(-1)).toBe(48);
  expect(controls(/^V47: /)).toHaveLength(0);
  await tap(t.maps.showMore(40));
  expect(controls(/^V47: 47/)).toHaveLength(1);
  expect(controls(t.maps.showAll(500))).toHaveLength(1);
});
