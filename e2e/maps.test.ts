import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { containing, PATIENT_TIMEOUT, startingWith } from './user';

const preview = previewForEachTest();
const { host } = SITE_DEVICES.hybrid;

test('a scan leads to a hybrid’s power and charge, and a raw row to a value that lasts', async () => {
  const user = await preview.open();
  const { page } = user;
  await user.tap(t.tabs.scan, 'tab');
  await user.fill(t.scan.start, host);
  await user.fill(t.scan.end, host);
  await user.fill(t.fields.timeoutMs, PATIENT_TIMEOUT);
  await user.tap(t.scan.begin);
  await user.tap(startingWith('Sungrow SH10RT,'));

  await user.control('Sungrow SH10RT', 'heading').waitFor();
  const power = page.getByLabel(/^[^:]+: [3-6]\.\d\d.kW$/).first();
  const first = await power.getAttribute('aria-label');
  await power.and(page.locator(`:not([aria-label="${first}"])`)).waitFor();
  await page.getByLabel(/^Charge.*6[4-6]\.\d.?%/).waitFor();

  await user.tap(t.device.registers);
  await user.tap(t.registers.tables.input, 'radio');
  await user.fill(t.registers.address, '13019');
  await user.fill(t.registers.count, '1');
  await user.tap(t.registers.read);
  await user.tap('13019: 4025');
  await user.tap(t.maps.saveAs);
  await user.fill(t.maps.form.name, 'Stack voltage');
  await user.fill(t.maps.form.multiplier, '0.1');
  await user.fill(t.maps.form.unit, 'V');
  await user.tap(t.common.save);
  await user.see(t.maps.form.saved('Stack voltage'));

  await page.goto('/');
  await user.openSaved(host);
  await user.control(/^Stack voltage.*402\.5 V/).waitFor();
  await user.see(containing('A2400000017'));
  expect(preview.site.devices.hybrid.writes).toEqual([]);
});
