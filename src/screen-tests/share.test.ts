import {
  choose,
  controls,
  enter,
  goBack,
  holding,
  launch,
  OFFLINE,
  pass,
  phone,
  relaunch,
  setAppState,
  setNetwork,
  shown,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { act } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import { addValues } from '@/services/library/maps.service';
import { fleet, GROUND_FAULT } from '@testing/fleet';
import {
  addSite,
  confirmWrite,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  proposeWrite,
  rename,
  savedDevices,
} from '@testing/journeys';
import { namedValue } from '@testing/maps';
import { saveUnits } from '@testing/site-journeys';
import { openRegister } from '@testing/write-journeys';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const wordsOf = (page: string) =>
  page.replace(/<style>[^]*<\/style>|<[^>]*>/g, ' ').replace(/\s+/g, ' ');

async function save() {
  await tap(t.share.save);
  await waitToSee(`\n${t.share.saved}\n`);
  return phone.savedFiles.at(-1);
}

async function shareMillLane() {
  const units = fleet(3);
  const gateway = install(units, [quirks.gateway(0x0b)]);
  await launch();
  await addSite('Mill Lane');
  await saveUnits([1, 2, 3]);
  await tap(t.watch.start);
  await pass(100);
  await tap(t.watch.stop);
  await tap(t.share.site);
  return { units, gateway };
}

test('a site’s report is read afresh, and never has another device’s values', async () => {
  const { units } = await shareMillLane();
  units[1].write(1, { Vr: '2.0' });
  units[1].write(103, GROUND_FAULT);
  units[2].write(1, { SN: 'NEW' });
  units[2].write(103, { W: 4444 });
  delete units[3];
  install(units, [quirks.gateway(0x0b)]);

  const { name, text } = await save();
  expect(name).toMatch(/^Report \d{4}-\d\d-\d\d Mill Lane\.html$/);
  expect(wordsOf(text)).toMatch(
    holding(
      ...['Mill Lane', '0 W', 'AC power of 1 of 3 inverters', '3 need attention'],
      ...['Acme S5 · unit 2', `answers in its place, at ${HOST}:502 · unit 2`],
      ...['Acme S5 · unit 3', 'It did not answer'],
      ...['SN-A1 Firmware 2.0', 'Ground fault', '0 W'],
      ...['Another device', 'Last reading: 5.20 kW', 'SN-A2'],
      ...['No answer', 'Last reading: 5.30 kW', 'SN-A3']
    )
  );
  expect(text).not.toMatch(/NEW|4\.44|Gateway/);
  expect(shown()).toContain(t.share.silentDevices(2, 3));
});

test('a site’s report names the weak inverter first, has the note, and asks little of each', async () => {
  const units = fleet(5);
  units[4].write(103, { W: 3000 });
  const gateway = install(units, [quirks.gateway(0x0b)]);
  await launch();
  await saveUnits([1, 2, 3, 4, 5]);
  await tap(t.share.site);
  await enter(t.share.note, 'Fuse of string 2 changed.');
  await relaunch();
  await tap(t.share.site);
  gateway.requests.length = 0;
  expect(wordsOf((await save()).text)).toMatch(
    holding(
      '24.10 kW',
      '1 needs attention',
      'unit 4',
      'Low',
      '3.00 kW',
      '5.20 kW',
      'Fuse of string 2 changed.',
      '5 devices'
    )
  );
  expect(gateway.requests).toHaveLength(2 * 5);
});

test('what is left out because it is damaged is named, also after its notice was dismissed', async () => {
  await shareMillLane();
  phone.database.query(`UPDATE devices SET name = 'Barn', port = 'x' WHERE unitId = 2`);
  await relaunch();
  await tap(t.damage.dismiss);
  await relaunch();
  await tap(t.share.site);
  const missing = t.damage.missing([{ table: 'devices', name: 'Barn' }]);
  expect(wordsOf((await save()).text)).toContain(missing);
  expect(shown()).toContain(missing);
  await choose(t.share.kinds.list);
  await save();
  expect(shown()).toContain(missing);
});

test('a model that fails half-way leaves none of its old figures and alarms in the report', async () => {
  const inputs = { id: 160, length: 28, values: { N: 1, DCV_SF: 0, 'module[0].DCV': 613, Evt: 1 } };
  const image = new SunSpecImage([
    commonModel(),
    { id: 103, values: { W: 1234, W_SF: 0 } },
    inputs,
  ]);
  const device = await launchConnected(image);
  await waitToSee('613');
  expect(shown()).toContain('Ground fault');
  await tap(t.share.device);
  const { address } = image.model(160);
  device.quirks.push(quirks.refuseWhen(({ request }) => request.address >= address, 4));
  const words = wordsOf((await save()).text);
  expect(words).toMatch(holding(t.report.partlyRead, '1.23 kW', 'Model 160 could not be read'));
  expect(words).not.toMatch(/ 613 |Ground fault/);
});

test('a device’s report has its named values, and its writes as the log words them', async () => {
  const device = await openRegister();
  device.quirks.push(quirks.refuseWhen(({ request }) => Boolean(request.values), 3));
  await proposeWrite(0, 7);
  await confirmWrite();
  await goHome();
  await act(() =>
    addValues(savedDevices()[0].id, [namedValue('Flow', 5, { multiplier: '0.1', unit: '°C' })])
  );
  await tap(holding(HOST));
  await tap(t.share.device);
  expect(wordsOf((await save()).text)).toMatch(
    holding(
      'Flow 100.5 °C',
      t.write.change('1000', '7'),
      t.write.outcomes.refused,
      'Illegal value',
      t.write.results.error
    )
  );
});

test('the short text goes to the share sheet, and into a mail that has the page attached', async () => {
  await shareMillLane();
  await tap(t.share.text);
  await pass(100);
  expect(phone.sharedTexts).toEqual([
    expect.stringMatching(holding('Mill Lane', '5.10\u00a0kW · Producing', 'serial SN-A3')),
  ]);
  await tap(t.share.mail);
  await pass(100);
  expect(phone.mailDrafts).toMatchObject([
    {
      recipients: [],
      body: expect.stringContaining('serial SN-A3'),
      attachments: [{ text: expect.stringContaining('<h1>Mill Lane</h1>') }],
    },
  ]);
});

test('the device list has a row for each device of the site, and asks none of them', async () => {
  const { gateway } = await shareMillLane();
  gateway.requests.length = 0;
  await choose(t.share.kinds.list);
  const { data } = parse((await save()).text, { header: true, skipEmptyLines: true });
  expect(data).toMatchObject(
    [1, 2, 3].map((unit) => ({
      Site: 'Mill Lane',
      'Serial number': `SN-A${unit}`,
      'IP address': HOST,
      'Unit ID': `${unit}`,
      'Power (W)': `5${unit}00`,
    }))
  );
  expect(gateway.requests).toEqual([]);
});

test('the device list does not call a silent inverter producing', async () => {
  const { units } = await shareMillLane();
  delete units[2];
  await save();
  await choose(t.share.kinds.list);
  const { data } = parse((await save()).text, { header: true, skipEmptyLines: true });
  expect(data.map((row) => row.State)).toEqual(['Producing', 'No answer', 'Producing']);
});

test('one switch keeps the serial number, the address and the name out of a snapshot’s mail', async () => {
  await launchConnected(inverter());
  await rename('Smith');
  await tap(t.share.device);
  await choose(t.share.kinds.snapshot);
  const whole = await save();
  expect([whole.name, whole.text]).toEqual([
    expect.stringMatching(/Smith\.json$/),
    expect.stringContaining('A1001'),
  ]);

  await toggle(t.share.anonymous);
  await tap(t.share.mail);
  await pass(100);
  expect(JSON.parse(phone.mailDrafts[0].attachments[0].text).blocks).not.toEqual([]);
  expect(JSON.stringify(phone.mailDrafts)).not.toMatch(/A1001|Smith|10\.0\.0\.5/);
});

test('nothing leaves after Stop, after Back, or after a spell in the background', async () => {
  const { gateway } = await shareMillLane();
  gateway.quirks.push(quirks.slow(200));
  await tap(t.share.save);
  await waitToSee('1/3');
  await tap(t.reading.stop);

  await tap(t.share.save);
  await setAppState('background');
  await setAppState('active');
  expect(shown()).toMatch(holding(t.share.failed, t.reading.interrupted));

  await tap(t.share.save);
  await goBack();
  await pass(5000);
  expect(phone.savedFiles).toEqual([]);
});

test('offline, the report has what is known and blames no device', async () => {
  await shareMillLane();
  await setNetwork(OFFLINE);
  expect(shown()).toContain(t.share.offline);
  const words = wordsOf((await save()).text);
  expect(words).toMatch(holding(t.report.offline, 'Last reading: 5.10 kW'));
  expect(words).not.toContain(t.overview.failures['no-answer']);
});

test('backing out of the picker is no success, and a phone without mail gets another way', async () => {
  await shareMillLane();
  phone.picksFolder = false;
  await tap(t.share.save);
  await pass(100);
  expect(shown()).not.toContain(`\n${t.share.saved}\n`);

  phone.hasMailAccount = false;
  await tap(t.share.mail);
  await pass(1000);
  const hasSheet = Platform.OS === 'ios';
  expect(phone.sharedFiles).toHaveLength(hasSheet ? 1 : 0);
  expect(shown().includes(t.share.cannotAttach)).toBe(!hasSheet);
  expect(controls(t.share.save)).toHaveLength(1);
});
