import { readFileSync } from 'node:fs';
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
  inverter,
  launchConnected,
  openSaved,
  unlockPlus,
} from '@testing/journeys';
import { imported, referenceLists } from '@testing/lists';
import { sungrowSg } from '@testing/maps';
import { refuseWhen } from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';

const { form } = t.maps;
const SHEET = 'Name;Register;Type;Gain;Unit\nMains;11;U16;10;V\nFlag;12.b1;;;';
const meter = () => new RegisterMap().set('input', 10, [2310, 7, 0xffff]);

async function pick(name, content) {
  const bytes = Buffer.from(content);
  phone.file = { name, size: bytes.length, bytes: async () => bytes };
  await tap(t.maps.title);
  await tap(t.maps.use);
  await tap(t.maps.import);
  await pass(500);
}

async function launchWithPlus(registers, quirks = []) {
  const device = await launchConnected(registers, quirks);
  await goHome();
  await unlockPlus();
  await goHome();
  return device;
}

test('a sheet’s questions show live values under each answer, and nothing is kept before the last', async () => {
  const device = await launchWithPlus(meter());
  await openSaved();
  await pick('meter.csv', SHEET);
  expect(shown()).toContain(t.lists.open(3));
  await choose('Input registers. Mains: 70 V');
  await pass(500);
  await choose('At 1. Mains: 23100 V');
  await choose('It divides. Mains: 231.0 V');
  expect(shown()).toMatch(holding('Flag', 'It is only part of a register'));
  expect(phone.database.rows('customMaps')).toEqual([]);

  await tap(t.lists.importValues(1));
  await waitToSee('231.0 V');
  expect(pathname()).toMatch(/values$/);
  await goBack();
  expect(pathname()).toMatch(/^\/device\/[^/]+$/);
  expect(device.writes).toEqual([]);
});

test('a value moves to a manual’s address, and keeps its type, offset and marker over a restart', async () => {
  const device = await launchWithPlus(meter());
  await openSaved();
  await pick('meter.csv', 'name,table,address,type\nMains,input,10,U16');
  await tap('Mains: 2310');
  await tap(t.maps.edit);
  await tap('Input register 10 · uint16');
  await enter(form.address, '30013');
  await tap(form.useManual('input register 12'));
  await choose('int16');
  await enter(form.offset, '-40');
  await waitToSee('\n-41\n');
  await enter(form.markers, '0x8000');
  await tap(t.common.save);

  await relaunch();
  await openSaved();
  await waitToSee('-41');
  device.units[1].set('input', 12, [0x8000]);
  await pass(2500);
  expect(controls(holding('Mains', t.common.none))).toHaveLength(1);
});

test('renaming a value whose unit holds a number does not change it', async () => {
  await launchWithPlus(meter());
  await openSaved();
  await pick(
    'a.yaml',
    '- { name: Delay, address: 11, input_type: input, unit_of_measurement: 10ms }'
  );
  await tap('Delay: 7 10ms');
  await tap(t.maps.edit);
  await enter(form.name, 'Wait');
  await tap(t.common.save);
  await pass(2500);
  expect(controls('Wait: 7 10ms')).toHaveLength(1);
});

test('a built-in map names each row’s table, and is exported without what could be wrong', async () => {
  await launchConnected(sungrowSg());
  await waitToSee(t.maps.builtIn);
  await tap(t.maps.builtIn);
  await waitToSee('5082 W');
  await tap('AC power: 5082 W');
  expect(shown()).toMatch(holding(t.registers.table, t.registers.tables.input));

  await tap(t.maps.export);
  await waitToSee(t.lists.export.title);
  expect(shown()).toMatch(/Left out.*Frequency/);
  await answer(t.lists.export.yaml);
  const [{ name, text }] = phone.savedFiles;
  expect(text).toContain('# Left out: Frequency (its scale can change)');
  expect(imported(text, {}, name).rows).toContainEqual(
    expect.objectContaining({ name: 'AC power', address: 5030, order: 'low-first' })
  );
});

test('a named value on a scaled SunSpec point is not exported with a fixed scale', async () => {
  await launchWithPlus(inverter());
  await openSaved();
  await pick(
    'own.csv',
    'name,table,address,type\nWatts,holding,40084,S16\nMake,holding,40004,string:16'
  );
  await tap(t.maps.export);
  await answer(t.lists.export.yaml);
  const [{ name, text }] = phone.savedFiles;
  expect(imported(text, {}, name).rows).toMatchObject([{ name: 'Make' }]);
});

test('a silent device is not told that no map fits, and gives a sheet’s answers no values', async () => {
  let isSilent = false;
  await launchWithPlus(meter(), [refuseWhen(() => isSilent, 'silence')]);
  await openSaved();
  await pass(1000);
  isSilent = true;
  await tap(t.maps.look);
  await waitToSee(t.maps.silent);
  expect(shown()).not.toContain(t.maps.noneFits);

  await pick('meter.csv', SHEET);
  await waitToSee(`Mains\n${t.lists.noAnswer}`);
});

const lists = referenceLists();
(lists.length > 0 ? test : test.skip)(
  'each list of the reference data shows its values',
  async () => {
    await launchWithPlus(meter());
    for (const [index, { name, path, registers, values, skipped }] of lists.entries()) {
      const host = `10.0.1.${index + 1}`;
      install(registers, [], { host });
      await connect(host);
      await pick(name, readFileSync(path));
      expect(shown()).toMatch(holding(...skipped));
      if (pathname() === '/import') await tap(t.lists.importValues(Object.keys(values).length));
      await pass(500);
      for (const [label, value] of Object.entries(values)) {
        const [, text] = shown().split(`\n${label}\n`);
        const [first] = text.replace(/(?<=\d)[^\S\n](?=\d{3})/g, '').split(/\s/);
        expect([label, typeof value === 'number' ? Number(first) : first]).toEqual([
          label,
          value ?? t.common.none,
        ]);
      }
      await goHome();
    }
  }
);
