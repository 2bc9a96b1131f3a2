import {
  choose,
  goBack,
  holding,
  launch,
  OFFLINE,
  pass,
  pathname,
  phone,
  setAppState,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import {
  connect,
  HOST,
  install,
  inverter,
  launchConnected,
  MUST_ENABLE,
  savedDevices,
  startScan,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const words = t.explanation;
const use = (port: number, unitId: number) => t.guides.use(words.settings({ port, unitId }));
const attempts = () => phone.network.attempts.length;

async function openGuide(make: RegExp) {
  await tap(words.howToEnable);
  await choose(make);
}

/** Connect has failed on a device whose Modbus is off, and the checks have ended. */
async function switchedOffDevice(unitId = 1, port = 502) {
  const device = install({ [unitId]: inverter() }, [quirks.switchedOff()], { port });
  await launch();
  await connect();
  await waitToSee(words.checksState.done);
  return device;
}

test('each make has numbered steps, and its port and unit ID', async () => {
  await switchedOffDevice();
  await tap(words.howToEnable);
  for (const [make, port, unitId] of [
    [/^SMA/, 502, 126],
    [/GEN24/, 502, 1],
    [/Datamanager/, 502, 100],
    [/SolarEdge/, 1502, 1],
    [/Kostal/, 1502, 71],
    [/KACO/, 502, 3],
    [/FIMER/, 502, 247],
    [/Enphase/, 502, 1],
    [/Huawei/, 6607, 0],
    [/Sungrow/, 502, 1],
    [/Victron/, 502, 100],
    [/GoodWe/, 502, 247],
    [/RS-485/, 4196, 1],
  ]) {
    await choose(make);
    expect(shown()).toMatch(holding('\n1.\n', use(port, unitId)));
    await tap(t.guides.change);
  }
  await choose(/other/i);
  expect(shown()).toContain('\n1.\n');
});

test('one tap connects with a guide’s settings, its pause included', async () => {
  const device = await switchedOffDevice(0, 6607);
  await openGuide(/Huawei/);
  device.quirks = [quirks.deafAtFirst()];
  await tap(use(6607, 0));
  await waitToSee('A1001');
  expect(savedDevices()).toMatchObject([{ port: 6607, unitId: 0 }]);
  expect(savedDevices()[0].pauseMs).toBeGreaterThanOrEqual(2000);
});

test('a scan that finds nothing is explained, and a guide scans again with its settings', async () => {
  const device = install({ 71: inverter() }, [quirks.switchedOff()], { port: 1502 });
  await launch();
  await startScan('10.0.0.1', '10.0.0.9');
  expect(shown()).not.toContain(MUST_ENABLE);
  await waitToSee(t.scan.states.done);
  expect(shown()).toMatch(holding(t.scan.found(0), MUST_ENABLE, 'gave a Modbus answer'));
  await openGuide(/Kostal/);
  device.quirks = [];
  await tap(use(1502, 71));
  await waitToSee(t.scan.states.done);
  expect(shown()).toContain(t.scan.found(1));
  expect(shown()).not.toContain(MUST_ENABLE);
});

describe('Keep trying', () => {
  test('retries every few seconds with the open guide’s settings, and connects', async () => {
    const device = await switchedOffDevice(71, 1502);
    await openGuide(/Kostal/);
    phone.network.attempts.length = 0;
    await tap(words.keepTrying);
    await pass(30000);
    const tries = phone.network.attempts.filter(({ port }) => port === 1502).length;
    expect(tries).toBeGreaterThanOrEqual(6);
    expect(tries).toBeLessThanOrEqual(15);

    device.quirks = [];
    await waitToSee('A1001', 5000);
    expect(savedDevices()).toMatchObject([{ port: 1502, unitId: 71 }]);
    await goBack();
    expect(pathname()).toBe('/');
  });

  test('finds a device that comes on at port 1502, with no guide open', async () => {
    const device = await switchedOffDevice(1, 1502);
    await tap(words.keepTrying);
    await pass(4000);
    device.quirks = [];
    await waitToSee('A1001', 5000);
    expect(savedDevices()).toMatchObject([{ port: 1502, unitId: 1 }]);
  });

  test('keeps the user’s own settings beside a guide’s', async () => {
    const device = install({ 9: inverter() }, [quirks.switchedOff()], { port: 5020 });
    await launch();
    await connect(HOST, { port: 5020, unitId: 9 });
    await openGuide(/SolarEdge/);
    await tap(words.keepTrying);
    expect([
      shown().includes('port 5020, unit 9; port 1502, unit 1'),
      phone.awakeLocks.size,
    ]).toEqual([true, 1]);
    device.quirks = [];
    await waitToSee('A1001', 5000);
    expect(savedDevices()).toMatchObject([{ port: 5020, unitId: 9 }]);
    await goBack();
    expect(phone.awakeLocks.size).toBe(0);
  });

  test('checks again when a refusal turns into 0B, and ends with the offer', async () => {
    const device = await switchedOffDevice(3);
    await tap(words.keepTrying);
    device.quirks = [];
    await waitToSee('Answers on port 502, unit 3', 5000);
    expect(shown()).toMatch(holding('0B', words.keepTrying));
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('goes on, under the new text, when those checks find nothing', async () => {
    const device = await switchedOffDevice(40);
    await tap(words.keepTrying);
    device.quirks = [];
    await waitToSee('No device on unit 1', 5000);
    await pass(5000);
    device.units[1] = inverter({ SN: 'B2' });
    await waitToSee('B2', 5000);
  });

  test('follows a guide that is chosen while it runs', async () => {
    const device = await switchedOffDevice(126);
    await tap(words.keepTrying);
    await openGuide(/^SMA/);
    device.quirks = [];
    await waitToSee('A1001', 5000);
  });

  test('follows the preselected guide of a saved device whose address was typed', async () => {
    await launchConnected(inverter({ Mn: 'SolarEdge' }));
    await goBack();
    phone.network.remove(HOST);
    await connect();
    await waitToSee(words.lastAnswered(t.common.justNow));
    await tap(words.keepTrying);
    await tap(words.howToEnable);
    expect(shown()).toMatch(holding('\nSolarEdge\n', '2 minutes'));
    install(inverter({ Mn: 'SolarEdge' }), [], { port: 1502 });
    await waitToSee('A1001', 10000);
    expect(savedDevices()).toMatchObject([{ port: 1502 }]);
  });

  test.each([
    ['in the background', () => setAppState('background'), () => setAppState('active')],
    ['offline', () => setNetwork(OFFLINE), () => setNetwork(SITE_WIFI)],
  ])('pauses %s, however long, and resumes at once', async (_, leave, comeBack) => {
    const device = await switchedOffDevice();
    await tap(words.keepTrying);
    await leave();
    const before = attempts();
    await pass(6 * 60000);
    expect(attempts()).toBe(before);
    device.quirks = [];
    await comeBack();
    await waitToSee('A1001', 100);
  });

  test('ends after five minutes of trying, not counting a pause', async () => {
    await switchedOffDevice();
    await tap(words.keepTrying);
    await pass(2 * 60000);
    await setAppState('background');
    await pass(2 * 60000);
    await setAppState('active');
    await pass(3 * 60000 - 2000);
    expect(shown()).not.toContain(words.keepTryingEnded);
    await waitToSee(words.keepTryingEnded, 3000);
    const before = attempts();
    await pass(30000);
    expect(attempts()).toBe(before);
  });

  test.each([
    ['Cancel', () => tap(t.common.cancel)],
    ['Back', () => goBack()],
  ])('ends on %s', async (_, end) => {
    const device = await switchedOffDevice();
    await tap(words.keepTrying);
    await end();
    device.quirks = [];
    await pass(30000);
    expect([device.counts.connections, savedDevices()]).toEqual([0, []]);
  });
});
