import {
  control,
  controls,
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
import { useSurvey } from '@/stores/survey.store';
import {
  connect,
  HOST,
  install,
  inverter,
  MUST_ENABLE,
  plainRegisters,
  range,
  savedDevices,
  startScan,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const at = (last: number) => `10.0.0.${last}`;
const typedRange = () => typedIn(t.scan.start, t.scan.end);
const listedHosts = () => shown().match(/^10\.[\d.:]+$/gm) ?? [];
const probed = () => Number(/(\d+)\/\d+ hosts/.exec(shown())[1]);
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

  test('is taken whole from either form, as a network with its prefix', async () => {
    install(inverter(), [], { host: '10.0.1.2' });
    await launch();
    await connect('10.0.0.0/16');
    expect(shown()).toContain('Range too large (max 1024)');
    await connect('10.0.1.0/29');
    await untilDone();
    expect([pathname(), probed(), listedHosts()]).toEqual(['/scan', 6, ['10.0.1.2']]);
    await tap(t.scan.range);
    expect(typedRange()).toEqual(['10.0.1.1', '10.0.1.6']);
    await enter(t.scan.start, '10.0.2.0/25');
    expect(typedRange()).toEqual(['10.0.2.0/25', '10.0.2.126']);
    expect(shown()).toContain(t.scan.hosts(126));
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
    expect(controls(holding('Acme S5', '123', at(9)))).toHaveLength(1);
    expect(devices.flatMap(({ writes }) => writes)).toEqual([]);
    expect(phone.network.sockets).toMatchObject({ open: 0 });
  });

  test('a row appears before its maker is known', async () => {
    install(inverter(), [quirks.slow(800)]);
    await launch();
    await startScan(HOST, HOST);
    await waitToSee(t.scan.soFar(1));
    expect(shown()).not.toContain('Acme');
    await waitToSee('Acme S5');
  });

  test('hosts without Modbus stand apart, many closed ones folded, and a tap explains', async () => {
    install(inverter(), [quirks.otherProtocol('HTTP/1.1 400')]);
    install(inverter(), [], { host: at(6), port: 1502 });
    [1, 2, 3, 4].forEach((last) => phone.network.addHost(at(last)));
    await launch();
    await startScan(at(1), at(6));
    await untilDone();
    const notModbus = t.explanation.headlines['not-modbus'];
    expect(shown()).toMatch(holding(`${at(6)}:1502`, t.scan.sections.silent, HOST, notModbus));
    expect(listedHosts()).toHaveLength(2);
    await tap(holding(t.scan.closed(4)));
    await tap(holding(at(2), MUST_ENABLE));
    expect([pathname(), shown()]).toEqual(['/explanation', expect.stringContaining(MUST_ENABLE)]);
    expect(savedDevices()).toEqual([]);
  });

  test('a host that has since been reached is no longer said to lack Modbus', async () => {
    const device = install(inverter(), [quirks.switchedOff()]);
    await launch();
    await startScan(HOST, HOST);
    await untilDone();
    await tap(holding(HOST, MUST_ENABLE));
    await tap(t.explanation.keepTrying);
    device.quirks = [];
    await waitToSee('A1001');
    await goBack();
    await untilDone();
    expect(shown()).toMatch(holding(t.scan.found(1), 'Acme S5', t.scan.isSaved));
    expect(shown()).not.toContain(MUST_ENABLE);
  });

  test('when no host answers at all, the network is named as a cause', async () => {
    await launch();
    await startScan(at(1), at(4), { timeoutMs: 100 });
    await untilDone();
    expect(shown()).toMatch(
      holding('No answer from the network', 'not even a router', MUST_ENABLE)
    );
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
    await waitToSee('9/9', 1500);
    await untilDone();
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
    await waitToSee(t.scan.states.cancelled);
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

  test('of many answering hosts updates the screen at most ten times a second', async () => {
    // Node warns of a leak when each host listens for the survey's Stop.
    const image = inverter();
    for (const last of range(200, 1)) install(image, [], { host: at(last) });
    phone.network.latencyMs = 13;
    await launch();
    await startScan();
    const updates: number[] = [];
    const unsubscribe = useSurvey.current().subscribe(() => updates.push(Date.now()));
    await waitToSee(t.scan.soFar(200));
    await pass(500);
    unsubscribe();
    expect(updates.length).toBeGreaterThan(5);
    expect(updates.filter((time, index) => time - updates[index - 1] < 100)).toEqual([]);
    expect(listedHosts().length).toBeLessThan(100);

    await tap(t.scan.stop);
    expect(shown()).toContain(t.scan.states.cancelled);
    expect(phone.network.sockets.open).toBe(0);
  });

  test('four scans in a row leave no socket or timer behind', async () => {
    install(inverter());
    await launch();
    const timersAfter = [];
    while (timersAfter.length < 4) {
      await startScan(at(1), at(40), { timeoutMs: 100 });
      await untilDone();
      await pass(3000);
      timersAfter.push(jest.getTimerCount());
      expect(phone.network.sockets.open).toBe(0);
    }
    // The app's own clocks tick now and then, so the lowest count is the one at rest.
    expect(Math.min(...timersAfter.slice(2))).toBe(Math.min(...timersAfter.slice(0, 2)));
  });
});
