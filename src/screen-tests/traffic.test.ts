import { holding, pass, shown, tap, waitToSee } from '@testing/app';
import { HOST, inverter, launchConnected, savedDevices } from '@testing/journeys';
import { eastron, namedValue } from '@testing/maps';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import * as quirks from '@tools/stand-in/quirks';
import { t } from '@/i18n';
import { withDevice } from '@/services/device/session.service';
import { takeSnapshot } from '@/services/device/snapshot.service';
import { OtherDevice } from '@/session/errors';
import { addValues } from '@/services/library/maps.service';
import { act } from '@testing-library/react-native';

const openTraffic = () => tap(holding(t.traffic.title));

/** Runs a service beside the screens, and gives its result once `ms` have passed. */
async function within<T>(ms: number, work: (deviceId: string) => Promise<T>): Promise<T> {
  let result;
  await act(async () => void (result = work(savedDevices()[0].id).catch((error) => error)));
  await pass(ms);
  return result;
}

const readMarker = (id) => withDevice(id, {}, (link) => link.read(40000, 2));

test('a sound device has no failures, although the app has read ahead', async () => {
  await launchConnected(inverter());
  await openTraffic();
  expect(shown()).toContain(`\n${t.traffic.failed}\n0%\n`);
  expect(shown()).toContain(t.traffic.probe('02 Illegal address'));
  expect(shown()).toContain('Connect to port 502');
});

test('a lost reply is listed and counted as it happens, while an open line keeps its bytes', async () => {
  const device = await launchConnected(inverter());
  await openTraffic();
  await tap(holding('Read 2 registers at 40000'));
  expect(shown()).toMatch(/Sent\n.. .. 00 00 00 06 01 03 9C 40 00 02\n/);
  expect(shown()).toMatch(/Received\n.. .. 00 00 00 07 01 03 04 53 75 6E 53\n/);

  device.quirks = [quirks.mute()];
  await within(1100, readMarker);
  expect(shown()).toContain('53 75 6E 53');
  expect(shown()).toContain(t.traffic.culprits['silent-device']);
  expect(shown()).toContain('No reply · 1.0\u00a0s');
  expect(shown()).toMatch(/\n1 of \d+ requests\n/);
});

describe('a snapshot of a saved device', () => {
  const take = (ms = 0) => within(ms, (id) => takeSnapshot(id, { isAnonymous: false }));

  test('holds its models, its named values and its traffic', async () => {
    await launchConnected(inverter());
    await within(0, (id) => addValues(id, [namedValue('Unit', 40068)]));
    const { json, ...counts } = await take();
    const { host, models, namedValues, traffic } = JSON.parse(json);
    expect([host, models[1].points.W, namedValues.points]).toEqual([HOST, '123.4', { Unit: '1' }]);
    expect(traffic[0]).toMatchObject({ request: null, outcome: { kind: 'ok' } });
    expect(counts).toEqual({ unreadCount: 0, partCount: 3, unknownWords: 0 });
  });

  test('follows a model that a firmware update has moved', async () => {
    const device = await launchConnected(inverter());
    const specs = [commonModel(), { id: 120 }, { id: 103, values: { W: 7, W_SF: 0 } }];
    device.units[1] = new SunSpecImage(specs);
    const { models } = JSON.parse((await take()).json);
    expect(models.map(({ id, points }) => [id, points.W])).toEqual([
      [1, undefined],
      [120, undefined],
      [103, '7'],
    ]);
  });

  test('is not given when another device answers', async () => {
    const device = await launchConnected(inverter());
    device.units[1] = inverter({ SN: 'B2002' });
    device.hangUpAll();
    const attempt = (id) => takeSnapshot(id, { isAnonymous: false }).catch((error) => error);
    expect(await within(1000, attempt)).toBeInstanceOf(OtherDevice);
  });

  test('is still given when the device is silent, and says so', async () => {
    const device = await launchConnected(inverter());
    device.quirks = [quirks.switchedOff()];
    device.hangUpAll();
    const { json, unreadCount } = await take(3000);
    expect([unreadCount, JSON.parse(json).blocks]).toEqual([2, []]);
  });
});

// Last, since the pool remembers a shared bridge for minutes.
test('beside a logger on the same unit, a meter shows its own power and names the other client', async () => {
  const logger = { unitId: 1, table: 'input', address: 70, count: 2, everyMs: 730 };
  await launchConnected(eastron({ Power: 1500 }), [quirks.simpleBridge({ replyMs: 60, logger })]);
  await waitToSee('1.50');
  expect(shown()).toContain(t.traffic.otherClient);
});
