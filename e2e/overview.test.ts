import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { containing, startingWith } from './user';

const PHONE_HEIGHT = 844;
const { inverter, meter, battery, otherPort: troubled } = SITE_DEVICES;
const preview = previewForEachTest();

test('an inverter’s alarm and idle input show, and its power follows an enabled limit', async () => {
  const user = await preview.open();
  await user.connect(`${troubled.host}:${troubled.port}`);
  await user.see('Too hot');
  await user.tap(t.overview.idle(['West roof']));
  await user.see(t.overview.causes['input-idle']);

  preview.site.devices.otherPort.units[1].write(123, { WMaxLimPct: 250, WMaxLim_Ena: 1 });
  await user.tap(/^AC power · 25% of 8\skW: 2\.00\skW$/);
  await user
    .control(/^Power, W: 2\D?000/)
    .and(user.page.locator('[aria-expanded=true]'))
    .waitFor();
});

test('after a reload Home has the figures, and the alarm without scrolling', async () => {
  const user = await preview.open({ insets: { top: 47, bottom: 34 } });
  for (const { host, port } of [troubled, battery, meter, inverter]) {
    await user.connect(`${host}:${port}`);
    await user.control(startingWith('Trend'), 'img').waitFor();
    const serial = await user.control(t.device.copySerial).boundingBox();
    expect(serial.y + serial.height).toBeLessThan(2 * PHONE_HEIGHT);
    await user.back();
  }
  // The browser's history follows the screen a moment later, and would cut a reload short.
  await user.page.waitForURL('/');
  await user.page.reload();

  await user.see(t.findings.heading(1));
  await user.control(/Trio 10K, \d\.\d\d\skW, Producing/).waitFor();
  const last = await user.control(containing('Too hot, ')).boundingBox();
  const tabBar = await user.page.getByRole('tablist').boundingBox();
  expect(last.y + last.height).toBeLessThanOrEqual(tabBar.y);
});
