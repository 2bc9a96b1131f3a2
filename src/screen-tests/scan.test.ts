import {
  answer,
  control,
  controls,
  doubleTap,
  enter,
  goBack,
  holding,
  launch,
  MOBILE_DATA,
  OFFLINE,
  openTab,
  pass,
  pathname,
  phone,
  setAppState,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  waitToSee,
  wifiAt,
} from '@testing/app';
import { t } from '@/i18n';
import { useScanJob } from '@/stores/scan.store';
import {
  connect,
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  listedModels,
  MUST_ENABLE,
  plainRegisters,
  range,
  rename,
  savedDevices,
  startScan,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const at = (last: number) => `10.0.0.${last}`;
const typedRange = () => typedIn(t.scan.start, t.scan.end);
const listedHosts = () =>
  controls(/^10\.[\d.:]+, /).map(({ props }) => props.accessibilityLabel.split(',')[0]);
const probed = () => Number(/\n(\d+)\/\d+\n/.exec(shown())[1]);
const untilDone = () => waitToSee(t.scan.states.done);

describe('the range', () => {
  test('follows the Wi-Fi address and netmask until the user types', async () => {
    await launch();
    await tap(t.home.scan);
    expect(typedRange()).toEqual([at(1), at(254)]);
    await setNetwork(wifiAt('192.168.5.130', '255.255.255.192'));
    expect(typedRange()).toEqual(['192.168.5.129', '192.168.5.190']);
    await setNetwork(wifiAt('10.1.6.9', '255.255.252.0'));
    expect(shown()).toContain(t.scan.hosts(1022));
    await setNetwork(wifiAt('10.1.6.9', '255.255.0.0'));
    expect(typedRange()).toEqual(['10.1.6.1', '10.1.6.254']);
    expect(shown()).toContain(t.scan.narrowed);

    await enter(t.scan.end, '10.1.6.20');
    await setNetwork(SITE_WIFI);
    expect(typedRange()).toEqual(['10.1.6.1', '10.1.6.20']);
  });

  test.each([
    ['no Wi-Fi', MOBILE_DATA],
    ['an address of 0.0.0.0', wifiAt('0.0.0.0')],
  ])('with %s a banner shows, and a typed range is scanned', async (_, network) => {
    install(inverter(), [], { host: '10.0.1.2' });
    await launch();
    await setNetwork(network);
    await openTab('scan');
    expect(shown()).toContain(t.network.noWifi);
    expect(typedRange()).toEqual(['', '']);
    await startScan(' 10,0,0,250', '010.000.001.005');
    await untilDone();
    expect([probed(), listedHosts()]).toEqual([12, ['10.0.1.2']]);
  });

  test('shows a pasted port in the Port field, where typing replaces it', async () => {
    await launch();
    await openTab('scan');
    await enter(t.scan.start, `${HOST}:1502`);
    expect(typedIn(t.fields.port)).toEqual(['1502']);
    await enter(t.fields.port, '6607');
    expect(typedIn(t.scan.start, t.fields.port)).toEqual([HOST, '6607']);
  });

  test('is counted as it is typed, and disables Start when reversed or over 1024', async () => {
    await launch();
    await openTab('scan');
    await enter(t.scan.end, '10.0.4.0');
    expect(shown()).toMatch(holding(t.scan.hosts(1024), t.scan.readOnly));
    expect(control(t.scan.begin)).toBeEnabled();
    for (const [end, reason] of [
      ['10.0.4.1', 'Range too large (max 1024)'],
      ['10.0.0.0', t.problems.input({ kind: 'range-reversed' })],
    ]) {
      await enter(t.scan.end, end);
      expect(shown()).toContain(reason);
      expect(control(t.scan.begin)).toBeDisabled();
    }
  });
});

describe('the results', () => {
  test('come within a second, in address order, and a lost first packet misses no host', async () => {
    const devices = [253, 100, 9].map((last) => install(inverter(), [], { host: at(last) }));
    install(plainRegisters(), [quirks.lostFirstPacket()], { host: at(20) });
    await launch();
    await startScan();
    await pass(980);
    expect(listedHosts()).toEqual(expect.arrayContaining([at(9), at(100), at(253)]));
    await untilDone();
    expect(listedHosts()).toEqual([at(9), at(20), at(100), at(253)]);
    expect(controls(holding(at(9), 'Acme S5', 'SunSpec', t.scan.latency(0)))).toHaveLength(1);
    expect(devices.flatMap(({ writes }) => writes)).toEqual([]);
    expect(phone.network.sockets).toEqual({ open: 0, mostAtOnce: 32 });
  });

  test('a row appears before its maker is known', async () => {
    install(inverter(), [quirks.slow(800)]);
    await launch();
    await startScan(HOST, HOST);
    await waitToSee(t.scan.found(1));
    expect(shown()).not.toContain('Acme');
    await waitToSee('Acme S5');
  });

  test('an SMA is listed on unit 126, and only units 126 and 71 are asked besides', async () => {
    install({ 1: plainRegisters(), 126: inverter() });
    const generic = install(plainRegisters(), [], { host: at(6) });
    await launch();
    await startScan(at(5), at(6));
    await untilDone();
    expect(new Set(generic.requests.map(({ unitId }) => unitId))).toEqual(new Set([1, 126, 71]));
    await tap(holding(HOST, 'SunSpec, unit 126'));
    expect(listedModels()).toEqual([1, 103]);
    expect(savedDevices()).toMatchObject([{ unitId: 126 }]);
  });

  test('a mute host is listed apart with its cause, and a tap explains it', async () => {
    install(inverter(), [quirks.mute()]);
    install(inverter(), [], { host: at(6) });
    await launch();
    await startScan(at(5), at(6));
    await untilDone();
    const cause = t.problems.fault({ kind: 'timeout' });
    expect(shown()).toMatch(holding(t.scan.found(1), at(6), t.scan.mute, HOST, cause));
    await tap(holding(HOST, cause));
    expect(shown()).toMatch(holding('Timeout', MUST_ENABLE));
    expect(savedDevices()).toEqual([]);
  });

  test('hosts that refuse 502 are tried on 1502 and 6607 unasked, and the rest are explained', async () => {
    install(inverter(), [], { port: 1502 });
    install(plainRegisters(), [], { host: at(6), port: 6607 });
    phone.network.addHost(at(7));
    await launch();
    await startScan(at(1), at(9));
    await untilDone();
    expect([probed(), listedHosts()]).toEqual([9, [`${at(5)}:1502`, `${at(6)}:6607`]]);
    await tap(t.scan.refused(1, 502));
    await tap(holding(at(7), t.scan.refusedBadge));
    expect([pathname(), shown()]).toEqual(['/explanation', expect.stringContaining(MUST_ENABLE)]);
    await goBack();
    await tap(holding(`${HOST}:1502`));
    expect(savedDevices()).toMatchObject([{ port: 1502, serial: 'A1001' }]);
  });

  test('a port of the user’s own choice is scanned alone, until they ask for the usual ones', async () => {
    install(inverter());
    await launch();
    await startScan(HOST, HOST, { port: 1502 });
    await untilDone();
    expect(listedHosts()).toEqual([]);
    await tap(t.scan.tryPorts([502, 6607]));
    await waitToSee(`${HOST}:502`);
  });
});

describe('tapping a result', () => {
  const result = (isSaved: boolean) => new RegExp(`^${HOST}, .*ms${isSaved ? ' · Saved.*' : ''}$`);
  const scanHost = async () => {
    await goHome();
    await startScan(HOST, HOST);
    await untilDone();
  };

  test('saves it once and opens Device Detail, and the results are still there after it', async () => {
    install(inverter());
    await launch();
    await scanHost();
    await doubleTap(result(false));
    expect([listedModels(), savedDevices().length]).toEqual([[1, 103], 1]);
    await goBack();
    expect(controls(result(true))).toHaveLength(1);
  });

  test('updates a saved device, and keeps its name', async () => {
    await launchConnected(inverter());
    await rename('Barn roof');
    install(inverter({ Vr: '2.0' }));
    await scanHost();
    expect(shown()).toContain(t.scan.saved('Barn roof'));
    await tap(result(true));
    expect(savedDevices()).toMatchObject([{ name: 'Barn roof', firmware: '2.0' }]);
    expect(listedModels()).toEqual([1, 103]);
  });

  test('does not save a device that has gone, and its row says so', async () => {
    const device = install(inverter());
    await launch();
    await scanHost();
    device.quirks = [quirks.switchedOff()];
    await tap(result(false));
    expect(shown()).toContain(t.home.stages.connecting);
    await waitToSee(MUST_ENABLE);
    await goBack();
    expect(savedDevices()).toEqual([]);
    expect(shown()).toMatch(holding(t.scan.mute, HOST));
    expect(shown()).not.toContain(t.scan.found(1));
  });

  test.each([
    ['a mute host', [quirks.mute()]],
    ['a host that refused', [quirks.switchedOff()]],
  ])('%s becomes the device that has since been reached there', async (_, oddities) => {
    const device = install(inverter(), oddities);
    await launch();
    await scanHost();
    device.quirks = [];
    await goHome();
    await pass(3000);
    await connect();
    await goHome();
    await openTab('scan');
    expect(shown()).toMatch(holding(t.scan.found(1), HOST, 'Acme S5', t.scan.saved(null)));
    expect(shown()).not.toMatch(/No Modbus answer|refused/);
  });

  test('a saved device is scanned with the timeout that it needs', async () => {
    install(inverter(), [quirks.slow(1500)]);
    await launch();
    await connect(HOST, { timeoutMs: 2000 });
    await waitToSee('A1001');
    await scanHost();
    expect(shown()).toMatch(holding(t.scan.found(1), 'Acme S5', t.scan.latency(1500)));
  });

  test('a gateway leads to all its units, and then counts the saved ones', async () => {
    install({ 2: inverter({ SN: 'A2' }), 3: inverter({ SN: 'A3' }) });
    await launch();
    await scanHost();
    await tap(holding(HOST, t.scan.noUnit(1), t.sweep.open));
    await waitToSee(t.sweep.saveAll);
    await pass(1000);
    await tap(t.sweep.saveAll);
    await pass(1000);
    expect(savedDevices()).toMatchObject([{ unitId: 2 }, { unitId: 3 }]);
    await goHome();
    await openTab('scan');
    expect(shown()).toContain(t.scan.savedBehind(2));
  });

  test('asks when it is plainly another device', async () => {
    await launchConnected(inverter());
    await rename('Barn roof');
    install(inverter({ SN: 'B2002' }));
    await scanHost();
    await tap(result(false));
    await answer(t.conflict.keepBoth);
    expect(savedDevices()).toMatchObject([{ name: 'Barn roof' }, { name: null, serial: 'B2002' }]);
  });

  test('opens a generic device that is saved on another unit, and leaves its unit alone', async () => {
    await launchConnected({ 1: plainRegisters(), 100: plainRegisters() }, [], { unitId: 100 });
    await goHome();
    await startScan(HOST, HOST);
    await untilDone();
    await tap(holding(`${HOST}, `, 'Saved'));
    await pass(1000);
    expect(savedDevices()).toMatchObject([{ host: HOST, unitId: 100 }]);
    expect(pathname()).toBe(`/device/${savedDevices()[0].id}`);
  });

  test('does not save a twin of a device that is saved on its SunSpec unit', async () => {
    const device = install({ 1: plainRegisters(), 126: inverter() });
    await launch();
    await connect(HOST, { unitId: 126 });
    await scanHost();
    await tap(result(true));
    expect(savedDevices()).toMatchObject([{ unitId: 126 }]);

    // On a slow device the row stands as plain Modbus until unit 126 has been asked.
    device.quirks = [quirks.slow(800)];
    await goBack();
    await tap(t.scan.begin);
    await waitToSee(t.scan.found(1));
    await tap(new RegExp(`^${HOST}, `));
    await waitToSee('A1001');
    expect(savedDevices()).toMatchObject([{ unitId: 126 }]);
  });
});

describe('a running scan', () => {
  const start = async () => {
    install(inverter());
    await launch();
    await startScan();
    await pass(2000);
  };

  test('keeps the screen awake, and Stop closes every socket and keeps the results', async () => {
    await start();
    expect(phone.awakeLocks.size).toBe(1);
    await tap(t.scan.stop);
    expect([phone.network.sockets.open, phone.awakeLocks.size]).toEqual([0, 0]);
    const stopped = shown();
    await pass(10000);
    expect(shown()).toBe(stopped);
    expect(stopped).toMatch(holding(t.scan.states.cancelled, HOST));
  });

  test('Start after Stop begins afresh at once', async () => {
    await start();
    install(inverter(), [], { host: '10.0.1.2' });
    await tap(t.scan.stop);
    await startScan('10.0.1.1', '10.0.1.9');
    await waitToSee(t.scan.states.done, 1500);
    expect([probed(), listedHosts(), phone.awakeLocks.size]).toEqual([9, ['10.0.1.2'], 0]);
  });

  test.each([
    ['background', () => setAppState('background').then(() => setAppState('active'))],
    ['network', () => setNetwork(OFFLINE).then(() => setNetwork(SITE_WIFI))],
  ])('is stopped by the %s, marked incomplete, and keeps its results', async (reason, happen) => {
    await start();
    await happen();
    expect(phone.network.sockets.open).toBe(0);
    await pass(10000);
    expect(shown()).toMatch(holding(t.scan.interrupted[reason], HOST));
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('that loses its route is incomplete, though the phone reports nothing', async () => {
    const { openSocket } = phone.network;
    const withoutRouteLater = (endpoint, timeoutMs, events) => {
      if (phone.network.attempts.length < 64) return openSocket(endpoint, timeoutMs, events);
      void Promise.resolve().then(() => events.onFailure('no-route'));
      return { write() {}, close: async () => {} };
    };
    Object.assign(phone.network, { openSocket: withoutRouteLater });
    await start();
    expect(shown()).toMatch(holding('1/254', t.scan.interrupted['no-route'], HOST));
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('stays complete when the phone goes offline just after it', async () => {
    install(inverter());
    await launch();
    await startScan(HOST, HOST);
    await untilDone();
    await setNetwork(OFFLINE);
    expect(shown()).toContain(t.scan.states.done);
    expect(shown()).not.toContain('Incomplete');
  });

  test('its progress keeps moving forward, also past an address that the phone blocks', async () => {
    const { openSocket } = phone.network;
    const blockingNetworkAddress = (endpoint, timeoutMs, events) => {
      if (endpoint.host !== at(0)) return openSocket(endpoint, timeoutMs, events);
      void Promise.resolve().then(() => events.onFailure('denied'));
      return { write() {}, close: async () => {} };
    };
    Object.assign(phone.network, { openSocket: blockingNetworkAddress });
    install(inverter());
    await launch();
    await startScan(at(0), at(254));
    const steps = [];
    for (let second = 0; second < 4; second++) steps.push(await pass(2000).then(probed));
    expect(steps.filter((step, index) => step <= (steps[index - 1] ?? 0))).toEqual([]);
    await untilDone();
    expect(probed()).toBe(255);
  });

  test('of 1024 answering hosts updates the screen at most ten times a second', async () => {
    const image = inverter();
    for (const index of range(1024)) {
      install(image, [], { host: `10.0.${index >> 8}.${index & 255}` });
    }
    phone.network.latencyMs = 13;
    await launch();
    const updates: number[] = [];
    const unsubscribe = useScanJob.subscribe(() => updates.push(Date.now()));
    await startScan('10.0.0.0', '10.0.3.255');
    await untilDone();
    unsubscribe();
    expect(updates.length).toBeGreaterThan(10);
    expect(updates.filter((time, index) => time - updates[index - 1] < 100)).toEqual([]);
    expect(shown()).toMatch(holding('1024/1024', t.scan.found(1024)));
    expect(listedHosts().length).toBeLessThan(100);

    await tap(t.scan.begin);
    await pass(300);
    await tap(t.scan.stop);
    expect(shown()).toContain(t.scan.states.cancelled);
    expect(phone.network.sockets.open).toBe(0);
  });

  test('ten scans in a row leave no socket or timer behind', async () => {
    install(inverter());
    await launch();
    const timersAfter = [];
    while (timersAfter.length < 10) {
      await startScan(at(1), at(40), { timeoutMs: 100 });
      await untilDone();
      await pass(3000);
      timersAfter.push(jest.getTimerCount());
      expect(phone.network.sockets.open).toBe(0);
    }
    // The app's own clocks tick now and then, so the lowest count is the one at rest.
    expect(Math.min(...timersAfter.slice(5))).toBe(Math.min(...timersAfter.slice(0, 5)));
  });
});
