import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';

const { host } = SITE_DEVICES.generic;
const MODEL = {
  id: 64900,
  group: { name: 'pump', label: 'Heat pump', points: [{ name: 'Flow', type: 'uint16' }] },
};

const preview = previewForEachTest();

test('Plus, a write and an imported model are all there after a reload', async () => {
  const device = preview.site.devices.generic;
  device.units[1].set('holding', 40100, [5]);
  const user = await preview.open();
  await user.connect(host);
  await user.tap(t.device.registers);
  await user.fill(t.registers.address, '40100');
  await user.fill(t.registers.count, '1');
  await user.tap(t.registers.read);

  await user.tap(t.model.edit('40100'));
  await user.tap(t.upgrade.buy);
  expect(device.writes).toEqual([]);
  await user.askToWrite('7');
  await user.see(`Write 1 register to ${host} unit 1?`);
  await user.answer(t.write.write);
  await user.see(t.write.readBack('7'));
  expect(device.writes).toMatchObject([{ address: 40100, values: [7] }]);

  await user.tap(t.write.done);
  await user.control('40100: 7').waitFor();
  await user.back();
  await user.control(t.device.rename).waitFor();
  await user.back();
  await user.tap(t.tabs.settings, 'tab');
  await user.tap(t.models.title);
  await user.importModel(MODEL);
  await user.see('Heat pump');

  await user.page.goto('/');
  await user.tap(t.tabs.settings, 'tab');
  await user.see(t.upgrade.active);
  await user.tap(t.models.title);
  await user.see('Heat pump');
  await user.back();
  await user.tap(t.tabs.index, 'tab');
  await user.openSaved(host);
  await user.tap(t.write.log);
  await user.see(t.write.change('5', '7'));
  await user.see(t.write.results.ok);
  expect(device.writes).toHaveLength(1);
});

test('a second tab is told why it cannot start, and no data is lost', async () => {
  const first = await preview.open();
  await first.connect(host);
  await first.see('Generic Modbus');

  const second = await preview.open({ context: first.page.context() });
  await second.see(t.startUp.title);

  await first.page.bringToFront();
  await first.tap(t.device.rename);
  await first.fill(t.device.name, 'Boiler room');
  await first.tap(t.common.save);
  await first.control('Boiler room', 'heading').waitFor();
  await first.page.close();

  // The browser releases the closed tab's files a moment later.
  const saved = second.text('Boiler room');
  for (let tries = 0; tries < 10 && !(await saved.isVisible()); tries++) {
    await second.tap(t.common.tryAgain);
    await saved.waitFor({ timeout: 5000 }).catch(() => {});
  }
  expect(await saved.isVisible()).toBe(true);
});
