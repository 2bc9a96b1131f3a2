import {
  control,
  goBack,
  holding,
  launch,
  OFFLINE,
  OTHER_SITE_WIFI,
  pass,
  pathname,
  phone,
  relaunch,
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
  install,
  inverter,
  launchConnected,
  listedModels,
  MUST_ENABLE,
  openSaved,
  startScan,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const DENIED = t.explanation.headlines.denied;

describe('the network', () => {
  test('offline, a banner shows and Connect and Scan are disabled', async () => {
    await launch();
    await setNetwork(OFFLINE);
    expect(shown()).toContain(t.network.offline);
    expect(control(t.home.connect)).toBeDisabled();
    expect(control(t.home.scan)).toBeDisabled();
    await startScan('10.0.0.1', '10.0.0.9');
    expect(shown()).toContain(t.network.offline);
    expect(control(t.scan.begin)).toBeDisabled();
    expect(phone.network.attempts).toEqual([]);
  });

  test('Wi-Fi without internet is not offline', async () => {
    install(inverter());
    await launch();
    await setNetwork({ ...OTHER_SITE_WIFI, hasInternet: false });
    expect(shown()).not.toContain(t.network.offline);
    await connect();
    expect(listedModels()).toEqual([1, 103]);
  });

  test('mobile data coming and going beside one Wi-Fi stops no scan', async () => {
    install(inverter());
    await launch();
    await startScan('10.0.0.1', '10.0.0.9');
    await setNetwork({ ...SITE_WIFI, route: 'cellular' });
    await setNetwork({ ...SITE_WIFI, route: 'none' });
    await waitToSee(t.scan.states.done);
    expect(shown()).toContain(t.scan.found(1));
  });

  test('going offline during Connect is not blamed on the device', async () => {
    await launch();
    await connect();
    await setNetwork(OFFLINE);
    await pass(10000);
    expect(pathname()).toBe('/');
    expect(shown()).toContain(t.network.offline);
  });

  test('a saved device opens offline, and a refresh there is not held against it later', async () => {
    const device = await launchConnected(inverter());
    await goBack();
    await setNetwork(OFFLINE);
    device.hangUpAll();
    device.quirks = [quirks.switchedOff('ignore')];
    await openSaved();
    await tap(t.device.refresh);
    await pass(10000);
    expect(shown()).toMatch(holding(t.network.offline, 'Old values', 'A1001'));

    device.quirks = [quirks.slow(500)];
    await setNetwork(SITE_WIFI);
    expect(shown()).not.toContain(MUST_ENABLE);
  });
});

describe('iOS’s prompt', () => {
  async function showPrompt({ allow }: { allow: boolean }) {
    await pass(200);
    await setAppState('inactive');
    await pass(20000);
    expect(shown()).not.toMatch(holding(MUST_ENABLE));
    expect(shown()).not.toContain(DENIED);
    phone.network.isDenied = !allow;
    await setAppState('active');
  }

  beforeEach(() => {
    phone.network.isDenied = true;
  });

  test('a Connect that failed under it is repeated once it is gone', async () => {
    await launchConnected(inverter());
    await showPrompt({ allow: true });
    await waitToSee('A1001', 1000);
  });

  test('a scan that failed under it is repeated too', async () => {
    install(inverter());
    await launch();
    await startScan();
    await showPrompt({ allow: true });
    await waitToSee(t.scan.states.done);
    expect(shown()).toMatch(holding(t.scan.found(1), '254/254'));
  });

  test('a refusal is explained, and Try again works after a visit to settings', async () => {
    await launchConnected(inverter());
    await showPrompt({ allow: false });
    await waitToSee(DENIED);
    expect(shown()).not.toContain(MUST_ENABLE);
    await tap(t.explanation.openSettings);
    await setAppState('background');
    phone.network.isDenied = false;
    await setAppState('active');
    await tap(t.common.tryAgain);
    expect([phone.settingsOpened, listedModels()]).toEqual([1, [1, 103]]);
  });

  test('a saved device says so, and stops trying', async () => {
    phone.network.isDenied = false;
    await launchConnected(inverter());
    await relaunch();
    phone.network.isDenied = true;
    await openSaved();
    await pass(5000);
    expect(shown()).toContain(t.network.denied);
    phone.network.attempts.length = 0;
    await pass(10000);
    expect(phone.network.attempts).toEqual([]);
  });

  test('a refused scan says so, and never that nothing was found', async () => {
    await launch();
    await startScan();
    await waitToSee(t.scan.interrupted.denied);
    expect(shown()).toContain(t.network.denied);
    expect(shown()).not.toContain(MUST_ENABLE);
    expect(shown()).toContain(' 0/254 ');
    expect(shown()).not.toContain(t.scan.found(0));
  });
});
