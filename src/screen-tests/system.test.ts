import {
  announceAppState,
  answer,
  choose,
  enter,
  launch,
  openTab,
  pass,
  phone,
} from '@testing/app';
import { act } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';
import { t } from '@/i18n';
import {
  confirmWrite,
  connect,
  controllable,
  goHome,
  inverter,
  launchConnected,
  openModel,
  openSaved,
  proposeWrite,
  startScan,
  unlockPlus,
  writeLog,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

async function proposeLimit(deviceQuirks = []) {
  const device = await launchConnected(controllable());
  await goHome();
  await unlockPlus();
  await openSaved();
  await openModel(123);
  await proposeWrite('WMaxLimPct', 50);
  await pass(1000);
  device.quirks = deviceQuirks;
  return device;
}

describe('leaving the app, where Android stops the timers, frees the device', () => {
  async function socketsAfterLeaving() {
    expect(phone.network.sockets.open).toBeGreaterThan(0);
    await act(() => announceAppState('background'));
    await act(() => setImmediate());
    return phone.network.sockets.open;
  }

  test.each([
    ['waits for the reply to a write', [quirks.slow(200)], 500, 0],
    ['waits for a read-back', [quirks.slow(200)], 700, 1],
    ['pauses between two read-backs', [], 200, 1],
  ])('while it %s', async (_, deviceQuirks, afterMs, isAcknowledged) => {
    const device = await proposeLimit(deviceQuirks);
    await answer(t.write.write);
    await pass(afterMs);
    expect(await socketsAfterLeaving()).toBe(0);
    expect(device.writes).toHaveLength(1);
    expect(writeLog()).toMatchObject([{ outcome: 'unknown', isAcknowledged }]);
  });

  test('while it connects', async () => {
    await launchConnected(inverter(), [quirks.slow(800)]);
    expect(await socketsAfterLeaving()).toBe(0);
  });

  test('while it scans', async () => {
    await launch();
    await startScan();
    expect(await socketsAfterLeaving()).toBe(0);
  });
});

describe('a screen reader', () => {
  test('hears a field’s error once, however much more is typed', async () => {
    await launch();
    await connect('10.0.0');
    await enter(t.fields.host, '10.0.0.');
    expect(phone.spoken).toEqual([t.problems.input({ kind: 'not-an-address' })]);
  });

  test('hears a toast', async () => {
    await launch();
    await unlockPlus();
    expect(phone.spoken).toEqual([t.upgrade.unlocked]);
  });

  test('hears what became of a write', async () => {
    await proposeLimit();
    phone.spoken.length = 0;
    await confirmWrite();
    await pass(500);
    expect(phone.spoken).toContainEqual(expect.stringMatching(`^${t.write.results.ok}\\. `));
  });
});

test('the appearance reaches the navigation bar, which only Android has', async () => {
  await launch();
  await openTab('settings');
  const styles = [];
  for (const appearance of ['dark', 'light']) {
    await choose(t.settings.appearances[appearance]);
    styles.push(phone.navigationButtons);
  }
  expect(styles).toEqual(Platform.OS === 'android' ? ['light', 'dark'] : [null, null]);
});
