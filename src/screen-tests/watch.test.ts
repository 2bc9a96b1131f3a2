import {
  control,
  field,
  goBack,
  holding,
  launch,
  OFFLINE,
  OTHER_SITE_WIFI,
  pass,
  pathname,
  phone,
  relaunch,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  waitToSee,
} from '@testing/app';
import { act } from '@testing-library/react-native';
import { t } from '@/i18n';
import { exportDeviceList } from '@/services/share/exports.service';
import { readReport } from '@/services/share/report.service';
import { useDevices } from '@/stores/devices.store';
import { fleet, GROUND_FAULT, stringInverter } from '@testing/fleet';
import { goHome, HOST, install, launchConnected } from '@testing/journeys';
import { readSite, saveUnits } from '@testing/site-journeys';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const ROUND_MS = 2000;
const plain = (text: string) => text.replaceAll('\u00a0', ' ');
const text = () => plain(shown());
const row = (unitId: number) => holding(`${t.common.address({ host: HOST, port: 502, unitId })},`);
const rowOf = (unitId: number) => plain(control(row(unitId)).props.accessibilityLabel);

async function launchWith(units: Record<number, SunSpecImage>) {
  const gateway = install(units, [quirks.gateway(0x0b)]);
  await launch();
  await saveUnits(Object.keys(units).map(Number));
  return gateway;
}

async function reportedDevice() {
  const options = { signal: new AbortController().signal, onProgress() {} };
  let report;
  await act(() => void (report = readReport('site', useDevices.getState().devices, options)));
  await pass(500);
  return (await report).devices[0];
}

test('those in trouble come first, stay out of the total, and are remembered', async () => {
  const units = fleet(6);
  await launchWith(units);
  units[4].write(103, GROUND_FAULT);
  units[5].write(1, { SN: 'NEW' });
  units[5].write(103, { W: 4444 });
  delete units[3];
  const gateway = install(units, [quirks.gateway(0x0b)]);
  await pass(10000);
  expect(gateway.requests).toEqual([]);

  await readSite();
  const findings = ['3 need attention', 'Ground fault', 'unit 4', 'No answer', 'unit 3'];
  const list = [...findings, 'Another device', 'unit 5', '3 others', '5.10 kW', 'unit 1'];
  expect(text()).toMatch(holding('\n15.90\nkW\nAC power of 4 of 6 inverters', ...list));
  expect(text()).not.toContain('4.44');

  jest.setSystemTime(Date.now() + 3 * 60000);
  await waitToSee(t.watch.noTotal);
  await relaunch();
  expect(text()).toMatch(holding(t.watch.noTotal, ...list));
});

test('a dead inverter is not "Producing" after a restart, on Home or in the device list', async () => {
  await launchWith(fleet(1));
  await readSite();
  expect(rowOf(1)).toContain('5.10 kW, Producing');
  expect(text()).not.toContain('AC power');
  install({}, [quirks.gateway(0x0b)]);
  await readSite();
  await relaunch();
  for (const words of [rowOf(1), (await exportDeviceList()).file.text]) {
    expect(words).toContain('No answer');
    expect(words).not.toContain('Producing');
  }
});

test('a low inverter is found in three rounds, and opens its inputs beside a peer’s', async () => {
  const strong = (unitId: number) => stringInverter(unitId, [24000, 17000]);
  await launchWith({ 1: strong(1), 2: stringInverter(2, [24000, 0]), 3: strong(3), 4: strong(4) });
  await tap(t.watch.start);
  await pass(ROUND_MS + 1000);
  expect(text()).not.toContain('attention');
  await pass(ROUND_MS);
  expect(rowOf(2)).toContain(
    '24.00 kW, Low, 41% below the 3 like it · just now, No current on input 2'
  );

  await tap(row(2));
  expect(text()).toMatch(
    holding(
      `24.00\nkW\n${t.peers.own}\n41.00\nkW\n${t.peers.typical}`,
      'Input 1\n24.00 kW\n500 V · 48 A\n24.00 kW',
      'Input 2\nLow\n0.00 kW\n500 V · 0 A\n17.00 kW\n500 V · 34 A'
    )
  );
  await tap(/^Acme S5.*unit\s2$/);
  expect(pathname()).toMatch(/^\/device\/[^/]+$/);
});

test('a device’s screen and the watch share their reads, and after Stop nothing is sent', async () => {
  const gateway = await launchWith(fleet(3));
  await tap(t.watch.start);
  expect(phone.awakeLocks.size).toBe(1);
  await pass(700);
  await tap(row(2));
  await pass(ROUND_MS);
  gateway.requests.length = 0;
  await pass(2 * ROUND_MS);
  expect(gateway.requests.map(({ unitId }) => unitId).sort()).toEqual([1, 1, 2, 2, 3, 3]);

  await goBack();
  await tap(t.watch.stop);
  gateway.requests.length = 0;
  await pass(2 * ROUND_MS);
  expect([gateway.requests, phone.awakeLocks.size]).toEqual([[], 0]);
});

test('a device’s screen that has given up comes back to life when the watch finds the device', async () => {
  const { units } = await launchWith(fleet(2));
  const second = units[2];
  await tap(t.watch.start);
  await tap(row(2));
  delete units[2];
  await waitToSee(t.polling.halted);
  units[2] = second;
  await waitToSee('\nLive\n', 2 * ROUND_MS);
  expect(text()).not.toContain(t.polling.halted);
});

test('another network makes it wait, a missing permission ends it, and no device is blamed', async () => {
  const gateway = await launchWith(fleet(3));
  gateway.quirks.push(quirks.slow(200));
  await tap(t.watch.start);
  await setNetwork(OTHER_SITE_WIFI);
  await waitToSee(t.watch.waiting);
  gateway.requests.length = 0;
  await pass(2 * ROUND_MS);
  expect(gateway.requests).toEqual([]);
  await setNetwork(SITE_WIFI);
  await waitToSee(t.findings.total(3, 3));
  await tap(t.watch.stop);

  gateway.hangUpAll();
  phone.network.isDenied = true;
  await tap(t.watch.start);
  await waitToSee(t.network.denied);
  await pass(1000);
  expect(text()).not.toContain('attention');
  await setNetwork(OFFLINE);
  expect(control(t.watch.start)).toBeDisabled();
});

test('a site of meters has no total, and is watched all the same', async () => {
  const meter = (SN: string, W: number) =>
    new SunSpecImage([commonModel({ SN }), { id: 203, values: { W, W_SF: 0 } }]);
  await launchWith({ 1: meter('M1', 700), 2: meter('M2', 900) });
  await readSite();
  expect(text()).toMatch(holding('700 W', '900 W'));
  expect(text()).not.toMatch(/AC power|attention/);
});

test('with a site below it, Connect keeps port and unit behind one line', async () => {
  await launchWith(fleet(2));
  expect(shown()).not.toContain(t.fields.unitId);
  await tap(t.home.settings('502', '1'));
  expect(field(t.fields.unitId).props.value).toBe('1');
});

describe('an alarm that can no longer be read', () => {
  const faulty = { W: 2000, St: 4, Evt1: 1 };
  const refusing = (image: SunSpecImage, model: number, code: number) =>
    quirks.refuseWhen(({ request }) => request.address >= image.model(model).address, code);

  test('is not live on Home or in the report', async () => {
    const models = [
      { id: 103, values: { ...faulty, W_SF: 0 } },
      { id: 113, values: faulty },
    ];
    const image = new SunSpecImage([commonModel(), ...models]);
    const device = await launchConnected(image);
    await waitToSee('Ground fault');
    image.write(103, { Evt1: 0 });
    device.quirks = [refusing(image, 113, 4)];
    await pass(ROUND_MS);
    await goHome();
    expect(rowOf(1)).toContain(`2.00 kW, ${t.overview.alarmsUnknown}`);
    expect(text()).not.toMatch(/attention|Ground fault/);
    expect((await reportedDevice()).summary).toMatchObject({ figure: 2000, alarms: [] });
  });

  test.each([2, 4])('is neither cleared nor night when exception %i refuses it', async (code) => {
    const image = new SunSpecImage([commonModel(), { id: 103, values: { ...faulty, W_SF: 0 } }]);
    const device = await launchConnected(image);
    await waitToSee('Ground fault');
    device.quirks = [refusing(image, 103, code)];
    await pass(ROUND_MS + 500);
    expect(text()).toContain('Ground fault');
    expect(text()).not.toMatch(/\nLive\n|night/);
    await goHome();
    expect(text()).toMatch(holding('1 needs attention', 'Not readable'));
  });
});
