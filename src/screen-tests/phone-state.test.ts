import {
  announceAppState,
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
  toggle,
  waitToSee,
} from '@testing/app';
import { PermissionsAndroid, Platform } from 'react-native';
import { t } from '@/i18n';
import {
  connect,
  install,
  inverter,
  launchConnected,
  listedModels,
  MUST_ENABLE,
  openModel,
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

describe('Android’s permission', () => {
  /** As on a phone, the prompt pauses the app, even where it closes again by itself. */
  function promptAnswers(result: 'granted' | 'denied', afterMs = 500) {
    let isGranted = false;
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(37);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isGranted);
    return jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
      announceAppState('background');
      await new Promise((resolve) => setTimeout(resolve, afterMs));
      isGranted = result === 'granted';
      announceAppState('active');
      return result;
    });
  }

  test('is asked for before the first connection', async () => {
    const prompt = promptAnswers('granted');
    await launchConnected(inverter());
    expect([prompt.mock.calls.length, phone.network.attempts]).toEqual([1, []]);
    await waitToSee('A1001');
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  test('when refused, is explained with the link to settings, and nothing is tried', async () => {
    promptAnswers('denied');
    await launchConnected(inverter());
    await waitToSee(DENIED);
    expect(shown()).not.toContain(MUST_ENABLE);
    await tap(t.explanation.openSettings);
    expect([phone.settingsOpened, phone.network.attempts]).toEqual([1, []]);
  });

  test('when refused, is not asked for again and again by a saved device', async () => {
    await launchConnected(inverter());
    await relaunch();
    const prompt = promptAnswers('denied');
    await openSaved();
    await pass(10000);
    expect(prompt).toHaveBeenCalledTimes(1);
    expect(shown()).toContain(t.network.denied);
  });

  test('does not hide a real departure while it is being checked', async () => {
    const device = await launchConnected(inverter());
    await openModel(103);
    await toggle(t.polling.poll);
    promptAnswers('granted');
    jest.mocked(PermissionsAndroid.check).mockImplementationOnce(async () => {
      announceAppState('background');
      return true;
    });
    await pass(2000);
    device.requests.length = 0;
    await pass(20000);
    expect([device.requests, device.links.size]).toEqual([[], 0]);
  });

  test('holds a scan back until it is granted', async () => {
    promptAnswers('granted', 20000);
    install(inverter());
    await launch();
    await startScan('10.0.0.1', '10.0.0.9');
    await pass(19000);
    expect(shown()).not.toContain(MUST_ENABLE);
    expect(phone.network.attempts).toEqual([]);
    await waitToSee(t.scan.states.done);
    expect(shown()).toContain(t.scan.found(1));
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
    expect(shown()).toMatch(holding('254/254', t.scan.found(1)));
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

  test('a refused scan says so, and never that nothing was found', async () => {
    await launch();
    await startScan();
    await waitToSee(t.scan.interrupted.denied);
    expect(shown()).toContain(t.network.denied);
    expect(shown()).not.toContain(MUST_ENABLE);
    expect(shown()).toContain('\n0/254\n');
  });
});
