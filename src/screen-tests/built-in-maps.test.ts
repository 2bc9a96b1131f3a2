import { t } from '@/i18n';
import {
  answer,
  controls,
  goBack,
  holding,
  launch,
  pass,
  pullToRefresh,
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
  plainRegisters,
  rename,
  savedDevices,
  startScan,
} from '@testing/journeys';
import { eastron, goodwe, sungrowSh } from '@testing/maps';
import { hangUpWhen, identifies, silentAddress, slow, wakingUp } from '@tools/stand-in/quirks';

const hybrid = (values = {}) =>
  sungrowSh({ 'Battery charge': 61.5, 'Battery power': -900, 'Grid power': 2000, ...values });
const OTHER_SERIAL = { 'Serial number': 'B2300000002', 'AC power': 1111 };

async function launchRecognised() {
  const device = await launchConnected(hybrid());
  await waitToSee('5.08');
  return device;
}

/** Another device takes the address, and the connection ends as it would in a swap. */
function swap(device, registers) {
  device.units[1] = registers;
  device.hangUpAll();
}

test('Connect does not wait for recognition, after which the device has its name and overview', async () => {
  install(hybrid(), [slow(300)]);
  await launch();
  await connect();
  await waitToSee(t.device.generic);
  expect(savedDevices()).toMatchObject([{ serial: null, map: null }]);

  await waitToSee('5.08');
  for (const text of ['Sungrow SH10RT', 'A2200000001', 'Producing', 'Charging', '61.5']) {
    expect(shown()).toContain(text);
  }
  expect(savedDevices()).toMatchObject([{ kind: 'modbus', map: 'sungrow-sh' }]);

  await tap(t.maps.builtIn);
  await pass(3000);
  expect(controls('AC power: 5082 W')).toHaveLength(1);
  expect(controls('State: Running')).toHaveLength(1);
  await relaunch();
  expect(controls(holding('Sungrow SH10RT', '5.08'))).toHaveLength(1);
});

test('a scan lists a device before it is recognised, and then its row has a make', async () => {
  install(hybrid(), [slow(100)]);
  await launch();
  await startScan('10.0.0.5', '10.0.0.5');
  await waitToSee(t.scan.soFar(1));
  expect(shown()).toContain('Modbus device');
  await waitToSee('Sungrow SH10RT');
  expect(savedDevices()).toEqual([]);
});

test('Connect to a recognised device takes three requests, though it ignores other addresses', async () => {
  const device = await launchRecognised();
  await goHome();
  device.quirks = [silentAddress()];
  device.requests.length = 0;
  await connect();
  await waitToSee('A2200000001');
  expect(device.requests.slice(0, 3).map(({ address }) => address)).toEqual([4989, 4953, 40000]);
  expect(device.requests.map(({ address }) => address)).not.toContain(50000);
});

test('a scan’s row for a recognised device at a new address asks before saving it again', async () => {
  await launchRecognised();
  await goHome();
  install(hybrid({ 'AC power': 1111 }), [], { host: '10.0.0.6' });
  await startScan('10.0.0.6', '10.0.0.6');
  await waitToSee('Sungrow SH10RT');
  await pass(1000);
  await tap(holding('10.0.0.6'));
  await waitToSee(t.conflict.moved.move);
  expect(savedDevices()).toHaveLength(1);
  await answer(t.conflict.moved.move);
  await waitToSee('1.11');
  expect(savedDevices()).toMatchObject([{ host: '10.0.0.6' }]);
});

test('a finished sweep names the meters behind a gateway', async () => {
  await launchConnected({ 1: inverter(), 2: eastron() });
  await tap(t.sweep.open);
  await waitToSee('Eastron SDM630');
  expect(shown()).toContain('21000001');
});

test('a generic device that gains an identity is the same device', async () => {
  const device = await launchConnected(plainRegisters());
  await rename('Garage');
  device.units[1] = hybrid();
  await tap(t.maps.look);
  await waitToSee('A2200000001');
  await goHome();
  await connect();
  await waitToSee('5.08');
  expect(savedDevices()).toMatchObject([{ name: 'Garage', serial: 'A2200000001' }]);
});

test.each([
  ['one of its own kind', () => hybrid(OTHER_SERIAL)],
  ['one of another family', () => goodwe()],
  ['a SunSpec device', () => inverter()],
])('a recognised device that is swapped for %s shows none of its values', async (_, newcomer) => {
  const device = await launchRecognised();
  swap(device, newcomer());
  await waitToSee(t.device.otherDevice);
  expect(shown()).not.toContain('1.11');
  expect(savedDevices()).toMatchObject([{ serial: 'A2200000001' }]);
});

test('Connect asks about a swap, and both devices can be kept', async () => {
  const device = await launchRecognised();
  await goHome();
  swap(device, hybrid(OTHER_SERIAL));
  await connect();
  await waitToSee(t.conflict.title);
  await answer(t.conflict.keepBoth);
  await waitToSee('1.11');
  expect(savedDevices().map(({ serial }) => serial)).toEqual(['A2200000001', 'B2300000002']);
});

test('zeros from an inverter that is waking up are no other device, and cost it nothing', async () => {
  const device = await launchRecognised();
  const asleep = hybrid({ 'AC power': 1111 }).set('input', 4989, new Array(13).fill(0));
  swap(device, asleep);
  await pass(2500);
  await pullToRefresh();
  await pass(500);
  expect(shown()).toContain(t.device.notReady);
  expect(shown()).not.toContain('1.11');
  expect(savedDevices()).toMatchObject([{ map: 'sungrow-sh', serial: 'A2200000001' }]);
});

test('a map that is taken off stays off, until the user looks for one', async () => {
  await launchRecognised();
  await tap(t.maps.takeOff);
  await answer(t.maps.takeOffConfirm);
  expect(shown()).not.toMatch(/5\.08|A2200000001/);
  await goBack();
  expect(shown()).not.toMatch(/5\.08|Sungrow/);

  await relaunch();
  await connect();
  await pullToRefresh();
  await pass(1000);
  expect(savedDevices()).toMatchObject([{ map: null, serial: null, recognition: 'off' }]);
  await tap(t.maps.look);
  await waitToSee('5.08');
});

test('an inverter that was asleep at its new address can take over its earlier entry', async () => {
  await launchRecognised();
  await rename('Garage');
  await goHome();
  const moved = install(hybrid(), [wakingUp('zeros')], { host: '10.0.0.6' });
  await connect('10.0.0.6');
  await waitToSee(t.maps.look);
  moved.quirks = [];
  await tap(t.maps.look);
  await waitToSee('Garage has the same serial number');
  await tap(t.conflict.moved.move);
  await answer(t.conflict.moved.move);
  await waitToSee('5.08');
  expect(savedDevices()).toMatchObject([{ name: 'Garage', host: '10.0.0.6' }]);
});

describe('a device that no map fits', () => {
  const asked = ({ requests }) => requests.filter(({ functionCode }) => functionCode === 43);

  test('shows its identification, which a later Connect confirms', async () => {
    const says = identifies({ vendor: 'Acme', product: 'Heater 3', revision: 'r12' });
    const device = await launchConnected(plainRegisters(), [says]);
    await waitToSee('r12');
    await goHome();
    await connect();
    expect(shown()).toContain('Acme Heater 3');
    expect(shown()).toContain(t.device.generic);
    expect(asked(device)).toHaveLength(2);
  });

  test('is asked once, though the user looks for a map meanwhile', async () => {
    const device = install(plainRegisters(), [slow(300)]);
    await launch();
    await connect();
    await waitToSee(t.maps.look);
    await tap(t.maps.look);
    await waitToSee(t.maps.noneFits);
    expect(asked(device)).toHaveLength(1);
  });

  test('is not asked again after it hung up on the question', async () => {
    const hangsUp = hangUpWhen(({ request }) => request.functionCode === 43);
    const device = await launchConnected(plainRegisters(), [hangsUp]);
    await waitToSee(t.maps.look);
    await pass(1000);
    await relaunch();
    await openSaved();
    await tap(t.maps.look);
    await waitToSee(t.maps.noneFits);
    expect(asked(device)).toHaveLength(1);
  });
});
