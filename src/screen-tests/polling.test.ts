import {
  choose,
  holding,
  OFFLINE,
  pass,
  phone,
  setAppState,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  toggle,
} from '@testing/app';
import { act } from '@testing-library/react-native';
import { t } from '@/i18n';
import { deleteDevice } from '@/services/device/devices.service';
import {
  goHome,
  inverter,
  launchConnected,
  openModel,
  readRegisters,
  savedDevices,
  shownValues,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

const OLD = holding(...t.polling.old('\0').split('\0'));
const STOPPED = t.polling.stopped(3, '').trim();
const W = inverter().slot(103, 'W').start;

describe.each([
  ['Model View', () => openModel(103), () => parseFloat(shownValues().W) * 10],
  [
    'the Register Browser',
    () => tap(t.device.registers).then(() => readRegisters(W, 1)),
    () => Number(shownValues()[W]),
  ],
])('polling in %s', (_, open, rawPower) => {
  let device;
  const setPower = (raw: number) => device.units[1].write(103, { W: raw });
  const requestsIn = async (ms: number) => {
    device.requests.length = 0;
    await pass(ms);
    return device.requests.length;
  };

  beforeEach(async () => {
    device = await launchConnected(inverter(), [], { timeoutMs: 4000 });
    await open();
    await toggle(t.polling.poll);
  });

  test('reads at its interval until it is switched off', async () => {
    setPower(500);
    expect(await requestsIn(6000)).toBe(3);
    expect(rawPower()).toBe(500);
    expect(phone.awakeLocks.size).toBe(1);
    await tap(t.polling.every(2000));
    await choose(t.polling.seconds(1000));
    expect(await requestsIn(3000)).toBe(3);
    await toggle(t.polling.poll);
    expect([await requestsIn(10000), phone.awakeLocks.size]).toEqual([0, 0]);
  });

  test('skips a tick while a read runs', async () => {
    device.quirks = [quirks.slow(3000)];
    expect(await requestsIn(12000)).toBe(3);
    device.quirks = [];
    expect(await requestsIn(4000)).toBe(2);
  });

  test('stops after three failures in a row, marks the values as old, and restarts', async () => {
    const failing = [quirks.refuseWhen(() => true, 0x0a)];
    for (const ways of [failing, failing, [], failing, failing]) {
      device.quirks = ways;
      await pass(2000);
      expect(OLD.test(shown())).toBe(ways === failing);
      expect(shown()).not.toContain(STOPPED);
    }
    await pass(2000);
    expect(shown()).toMatch(holding(t.polling.halted, STOPPED, '0A Gateway path unavailable'));
    expect([rawPower(), OLD.test(shown()), await requestsIn(10000)]).toEqual([1234, true, 0]);

    device.quirks = [];
    await tap(t.polling.restart);
    expect([OLD.test(shown()), await requestsIn(4000)]).toEqual([false, 2]);
  });

  test('pauses in the background and offline, and resumes', async () => {
    for (const [leave, comeBack, raw] of [
      [() => setAppState('background'), () => setAppState('active'), 500],
      [() => setNetwork(OFFLINE), () => setNetwork(SITE_WIFI), 600],
    ]) {
      await leave();
      setPower(raw);
      expect([await requestsIn(20000), device.links.size]).toEqual([0, 0]);
      await comeBack();
      expect([rawPower(), await requestsIn(4000)]).toEqual([raw, 2]);
    }
  });

  test.each([
    ['its screen', () => goHome()],
    ['its device', () => act(() => deleteDevice(savedDevices()[0].id))],
  ])('ends with %s, in mid-request too', async (_, end) => {
    device.quirks = [quirks.slow(1000)];
    await pass(2200);
    await end();
    expect([await requestsIn(20000), device.links.size]).toEqual([0, 0]);
    expect(shownValues()).toEqual({});
  });
});
