import { setTimeout as sleep } from 'node:timers/promises';
import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { StandInDevice } from '@tools/stand-in/device';
import { slow } from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { previewForEachTest } from './preview';
import { containing } from './user';

const HOST = '192.0.2.5';
const SERIAL = 'SN-4711';
const EMPTY = 'No devices yet. Connect to an IP or scan your network.';

const preview = previewForEachTest();

function addInverter(...quirks) {
  const models = [commonModel({ SN: SERIAL }), { id: 103, values: { W: 1234, W_SF: -1 } }];
  const device = new StandInDevice({ 1: new SunSpecImage(models) }, quirks);
  return preview.site.network.add(HOST, 502, device);
}

async function seePower(user) {
  await user.see(SERIAL);
  await user.openModel(103);
  await user.fill(t.model.search, 'W');
  await user.control('Power, W: 123.4 W').waitFor();
}

test('Connect leads to a scaled value, and the device is there after a reload', async () => {
  const device = addInverter();
  const user = await preview.open();
  await user.see(EMPTY);
  await user.connect(HOST);
  await seePower(user);

  await user.page.reload();
  await user.back();
  await user.page.goto('/');
  await user.openSaved(HOST);
  await seePower(user);
  expect(device.writes).toEqual([]);
});

test.each([0, 150])('a double tap on Connect, %i ms apart, starts one attempt', async (gapMs) => {
  // Slow replies keep the first attempt running while the second tap lands.
  const device = addInverter(slow(1500));
  const user = await preview.open();
  await user.enterAddress(HOST);
  const { x, y } = await user.aim(t.home.connect);
  await user.page.touchscreen.tap(x, y);
  await sleep(gapMs);
  await user.page.touchscreen.tap(x, y);
  await user.see(SERIAL);

  const probes = device.requests.filter(({ address, count }) => address === 40000 && count === 2);
  expect(probes).toHaveLength(1);
  expect(preview.site.network.attempts).toEqual([{ host: HOST, port: 502 }]);
  await user.back();
  await user.control(containing(HOST)).waitFor();
  expect(await user.page.getByRole('button', { name: HOST }).count()).toBe(1);
});

test('Keep trying reaches a device once its Modbus is switched on', async () => {
  const user = await preview.open();
  await user.connect(SITE_DEVICES.switchedOff.host);
  await user.see('No response');
  await user.see('Modbus TCP must be enabled');

  await user.tap(t.explanation.howToEnable);
  await user.tap(/^Fronius GEN24/, 'radio');
  await user.control(/^Fronius GEN24/, 'heading').waitFor();
  await user.tap(t.explanation.keepTrying);
  await user.control(t.explanation.trying).waitFor();

  const { attempts } = preview.site.network;
  const triesOn502 = () => attempts.filter(({ port }) => port === 502).length;
  const before = triesOn502();
  while (triesOn502() === before) await sleep(50);
  expect(preview.site.devices.switchedOff.counts.connections).toBe(0);

  preview.site.switchModbus(true);
  await user.see('AT06-219530');
  await user.control(t.device.title, 'heading').waitFor();
});
