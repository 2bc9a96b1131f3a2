import { join } from 'node:path';
import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { TRIPPING_UNIT } from '../tools/preview/site';
import { allowLargeText, setFontScale } from './large-text';
import { auditLayout, measureContent, scrollScreen, twoFrames } from './layout-audit';
import { previewForEachTest } from './preview';
import { containing, startingWith } from './user';

const SMALL_PHONE = { width: 320, height: 568 };
/** An iPhone's notch and home bar. */
const INSETS = { top: 47, bottom: 34 };
const TOUCH_SIZE = 44;
/** An iPhone's first accessibility size. */
const LARGE_TEXT = 1.65;
const DAY_MS = 86_400_000;
const LONG_NAME = 'Inverter-on-the-north-roof-of-the-second-barn-behind-the-old-dairy';

const preview = previewForEachTest();
let user, faults;

beforeEach(async () => {
  user = await preview.open({ path: 'about:blank', viewport: SMALL_PHONE, insets: INSETS });
  await allowLargeText(user.page);
  await user.page.goto('/');
  faults = new Set();
});

/** Looks at the whole screen, top to bottom, since a list draws only the rows that are near. */
async function lookDown(screen, isTab) {
  const { page } = user;
  await page.evaluate(scrollScreen, true);
  await page.evaluate(twoFrames);
  const { top } = await page.evaluate(measureContent);
  if (top < INSETS.top) faults.add(`${screen}: the notch covers the first content`);
  do {
    await page.evaluate(twoFrames);
    const audit = await page.evaluate(auditLayout, TOUCH_SIZE);
    if (audit.controls.length === 0) faults.add(`${screen}: no control was found`);
    audit.faults.forEach((fault) => faults.add(`${screen}: ${fault}`));
    if (process.env.LAYOUT_PICTURES) {
      const path = join(process.env.LAYOUT_PICTURES, `${Date.now()} ${screen}.png`);
      await page.screenshot({ path, scale: 'css' });
    }
  } while (await page.evaluate(scrollScreen, false));
  const { bottom, tabBar } = await page.evaluate(measureContent);
  if (isTab && bottom > tabBar.top) faults.add(`${screen}: the tab bar covers the last content`);
  if (Math.max(bottom, tabBar?.bottom ?? 0) > SMALL_PHONE.height - INSETS.bottom)
    faults.add(`${screen}: the home bar covers the last content`);
  await page.evaluate(scrollScreen, true);
}

/** As it is, then dark with large text. `LAYOUT_PICTURES` names a folder for pictures of both. */
async function sweep(screen, { isTab = false } = {}) {
  const { page } = user;
  await lookDown(screen, isTab);
  await page.emulateMedia({ colorScheme: 'dark' });
  await setFontScale(page, LARGE_TEXT);
  await lookDown(`${screen}, large text`, isTab);
  await page.emulateMedia({ colorScheme: 'light' });
  await setFontScale(page, 1);
  await page.evaluate(twoFrames);
}

const seeTitle = (title) => user.control(title, 'heading').waitFor();

test('the sweep notices each kind of fault', async () => {
  await user.see(t.home.empty);
  await user.page.evaluate(() =>
    document.body.insertAdjacentHTML(
      'beforeend',
      '<button style="position:fixed;left:300px;bottom:0;width:40px;height:44px" role="button">x</button>' +
        '<p style="position:fixed;top:0" dir="auto">y</p>'
    )
  );
  await sweep('Home', { isTab: true });
  expect([...faults]).toEqual(
    expect.arrayContaining([
      'Home: x: no label',
      'Home: x: only 40×44',
      'Home: x: spans 300 to 340 of 320',
      'Home: the tab bar covers the last content',
      'Home: the notch covers the first content',
      'Home: the home bar covers the last content',
    ])
  );
});

test('large text grows as on a phone, and the app knows of it', async () => {
  const sizeOf = (words) =>
    user.text(words).evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const topOf = async (...control) => (await user.control(...control).boundingBox()).y;
  const usual = [await sizeOf(t.home.empty), await sizeOf(t.tabs.scan)];
  await setFontScale(user.page, 2);
  await user.page.evaluate(twoFrames);
  expect(await sizeOf(t.home.empty)).toBeCloseTo(usual[0] * 2);
  expect(await sizeOf(t.tabs.scan)).toBeCloseTo(usual[1] * 1.3);
  expect(await topOf(t.fields.timeoutMs, 'textbox')).toBeGreaterThan(
    await topOf(t.fields.port, 'textbox')
  );
});

test('Home, a device, its models, registers and writes fit a small phone', async () => {
  await user.see(t.home.empty);
  await user.tap(t.home.showAddresses);
  await user.tap(t.home.connect);
  await sweep('Home, empty', { isTab: true });
  await user.tap(t.home.hideAddresses);

  await user.connect(SITE_DEVICES.inverter.host);
  await user.tap(t.device.rename);
  await user.fill(t.device.name, LONG_NAME);
  await sweep('Device, renaming');
  await user.tap(t.common.save);
  await seeTitle(LONG_NAME);
  await sweep('Device');

  await user.openModel(123);
  await user.tap(containing('Conn_WinTms:'));
  await sweep('Model');
  await user.tap(t.model.edit('Conn_WinTms'));
  await seeTitle(t.upgrade.title);
  await sweep('Upgrade');
  await user.tap(t.upgrade.buy);
  await seeTitle(t.write.title);
  await user.back();
  await user.tap(t.model.edit('Conn'));
  await seeTitle(t.write.title);
  await sweep('Write, an enum');
  await user.back();
  await user.tap(t.model.edit('Conn_WinTms'));
  await user.askToWrite('30');
  await sweep('Write, confirming');
  await user.answer(t.write.write);
  await user.control(t.write.done).waitFor();
  await sweep('Write, done');
  await user.tap(t.write.done);
  await user.control(t.model.search, 'textbox').waitFor();
  await user.back();

  await user.tap(t.device.registers);
  await sweep('Registers, the form');
  await user.tap(t.registers.read);
  await user.control(startingWith('40000:')).waitFor();
  await sweep('Registers');
  await user.tap(startingWith('40000:'));
  await sweep('Registers, a row opened');
  await user.back();
  await user.tap(t.write.log);
  await user.see(t.write.results.ok);
  await sweep('Write log');
  await user.back();
  await user.tap(t.traffic.title);
  await user.tap(startingWith('Read '));
  await user.see(t.traffic.received);
  await sweep('Traffic');
  await user.back();
  await user.tap(t.device.deleteDevice);
  await user.page.getByRole('alertdialog').waitFor();
  await sweep('Device, deleting');
  await user.answer(t.common.cancel);
  await user.back();
  await user.control(containing(LONG_NAME)).waitFor();
  await sweep('Home, with a device', { isTab: true });
  expect([...faults]).toEqual([]);
});

test('an overview with an alarm and a note, a battery’s and a hybrid’s fit a small phone', async () => {
  const { otherPort, battery, hybrid } = SITE_DEVICES;
  for (const { host, port, label } of [otherPort, battery, hybrid]) {
    await user.connect(`${host}:${port}`);
    await user.seeWholeOverview();
    await user.tap(t.overview.pause);
    await sweep(label);
    await user.back();
  }
  await sweep('Home, with figures', { isTab: true });
  expect([...faults]).toEqual([]);
});

test('the unit sweep and a device’s connection fit a small phone', async () => {
  await user.connect(SITE_DEVICES.gateway.host);
  await user.see(t.explanation.found);
  await user.tap(t.sweep.open);
  await user.see(t.scan.found(12));
  await user.tap(t.sweep.stop);
  await user.fill(t.sweep.list, '12-1');
  await user.tap(t.sweep.start);
  await sweep('Units');
  await user.tap(t.sweep.register.open);
  await sweep('Units, another register');
  await user.tap(containing(`${t.sweep.unit(2)} ·`));
  await user.seeWholeOverview();
  await user.tap(t.connection.edit);
  await user.fill(t.connection.pause, '99999');
  await user.tap(t.common.save);
  await sweep('Connection');
  expect([...faults]).toEqual([]);
});

test('Scan and the explanation fit a small phone', async () => {
  await user.connect(SITE_DEVICES.otherPort.host);
  await user.control(containing('1502')).waitFor();
  await user.tap(t.explanation.tried);
  await sweep('Explanation, with an offer');
  await user.back();
  await user.connect(SITE_DEVICES.switchedOff.host);
  await user.tap(t.explanation.howToEnable);
  await sweep('Explanation, choosing a make');
  await user.tap('SMA', 'radio');
  await seeTitle('SMA');
  await sweep('Explanation, with a guide');
  await user.back();

  await user.tap(t.tabs.scan, 'tab');
  await user.see(t.scan.hosts(254));
  await sweep('Scan, idle', { isTab: true });
  const start = await user.control(t.scan.begin).boundingBox();
  const tabBar = await user.page.getByRole('tablist').boundingBox();
  expect(start.y + start.height).toBeLessThan(tabBar.y);
  await user.fill(t.scan.end, SITE_DEVICES.gateway.host);
  await user.fill(t.fields.timeoutMs, '3000');
  await user.tap(t.scan.begin);
  await user.see(/^2\d devices so far$/);
  await sweep('Scan, running');
  await user.tap(t.scan.stop);
  await sweep('Scan, stopped', { isTab: true });
  await user.tap(t.scan.range);
  await user.fill(t.scan.end, '192.0.2.2');
  await user.tap(t.scan.begin);
  await user.see(t.scan.found(0));
  await sweep('Scan, nothing found', { isTab: true });
  expect([...faults]).toEqual([]);
});

test('a plant’s survey, Home, low inverter, events and next visit fit a small phone', async () => {
  await user.tap(t.home.scan);
  for (const end of [t.scan.start, t.scan.end]) await user.fill(end, SITE_DEVICES.gateway.host);
  await user.tap(t.scan.begin);
  await user.text(t.scan.states.done).waitFor({ timeout: 90_000 });
  await user.tap(startingWith(t.scan.gateway(12)));
  await sweep('Scan, a gateway opened', { isTab: true });
  await user.tap(/^Save all/);
  await user.control(t.watch.start).waitFor();
  await sweep('Home, a plant', { isTab: true });
  await user.tap(containing(`, ${t.findings.low}, `));
  await user.see(t.peers.typical);
  await sweep('A low inverter beside a peer');
  await user.back();

  await user.tap(t.watch.start);
  await user.tap(t.events.title);
  // Until Home is covered, its own row for that unit has a like name.
  await seeTitle(t.events.title);
  const trip = user.control(new RegExp(`unit\\s${TRIPPING_UNIT}, \\d`));
  await trip.tap({ timeout: 90_000 });
  await user.see(t.events.justBefore);
  await sweep('Events');

  preview.site.devices.gateway.units[2].write(1, { Vr: '2.5' });
  await user.page.clock.setSystemTime(Date.now() + DAY_MS);
  await user.page.goto('/');
  await user.tap(t.watch.start);
  await user.control(containing(t.visit.changes.firmware)).waitFor();
  await sweep('Home, the next visit', { isTab: true });
  await user.tap(t.visit.allLabel);
  await seeTitle(startingWith(t.visit.since('')));
  await sweep('Since the last visit');
  expect([...faults]).toEqual([]);
});

test('a limit’s sheet, proof and recording fit a small phone', async () => {
  await user.connect(SITE_DEVICES.inverter.host);
  await user.seeWholeOverview();
  await user.tap(t.limit.title);
  await user.tap(t.upgrade.buy);
  await user.fill(t.limit.fields['%'], '140');
  await user.see(startingWith(t.limit.problems['out-of-range'](null)));
  await sweep('Limit, too high');
  await user.fill(t.limit.fields['%'], '40');
  await user.tap(t.limit.span(900), 'radio');
  await sweep('Limit');
  await user.tap(t.limit.confirm('40%'));
  await user.see(startingWith('In force'));
  await sweep('Device, limited');
  await user.tap(t.limit.remove);
  await user.aim(t.limit.removeLimit);
  await sweep('Limit, removing');
  expect([...faults]).toEqual([]);
});

test('an import’s questions and the export fit a small phone', async () => {
  await user.connect(SITE_DEVICES.generic.host);
  await user.tap(t.maps.title);
  await user.tap(t.maps.use);
  await user.tap(t.maps.import);
  await user.tap(t.upgrade.buy);
  await user.tap(t.upgrade.proceed);
  const sheet = `Name;Register;Type;Gain;Unit
Flow temperature of the heating circuit;11;S16;10;°C
Energy;12;U32;1000;kWh
Pump;14.b2;;;`;
  const picker = await user.openPicker(t.maps.import);
  await picker.setFiles({ name: 'Pump.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) });
  await user.tap(startingWith('At 1'), 'radio');
  await user.tap(startingWith('Holding registers'), 'radio');
  await sweep('Import, questions');
  await user.tap(startingWith(t.registers.orders['high-first']), 'radio');
  await user.tap(startingWith('It divides'), 'radio');
  await sweep('Import, answered');
  await user.tap(t.lists.importValues(2));
  await user.tap(t.maps.export);
  await user.aim(t.lists.export.yaml);
  await sweep('Export');
  expect([...faults]).toEqual([]);
});

test('Sites, Watch and Share fit a small phone', async () => {
  const { host } = SITE_DEVICES.inverter;
  const siteName = LONG_NAME.slice(0, 60);
  await user.connect(host);
  await user.tap(t.share.device);
  await user.tap(t.share.kinds.snapshot, 'radio');
  await user.tap(t.share.mail);
  await user.see(t.share.cannotAttach);
  await sweep('Share, a device');

  await user.page.goto('/');
  preview.site.network.add(host, 502, preview.site.devices.generic);
  await user.connect(host);
  await user.page.getByRole('alertdialog').waitFor();
  await sweep('Another device');
  await user.answer(t.sites.newSite);
  await user.tap(t.sites.move.title);
  await user.tap(t.sites.add);
  await user.tap(t.common.save);
  await sweep('Move');

  await user.page.goto('/sites');
  await user.tap(t.sites.rename(t.sites.numbered(2)));
  await user.fill(t.sites.name, siteName);
  await sweep('Sites, renaming');
  await user.tap(t.common.save);
  await user.control(siteName, 'radio').waitFor();
  await sweep('Sites');
  await user.back();
  preview.site.network.remove(host);
  await user.tap(t.watch.start);
  await user.control(t.watch.stop).waitFor();
  await sweep('Home, watching', { isTab: true });
  await user.tap(t.share.site);
  await user.control(t.share.text).waitFor();
  await sweep('Share, a site');
  expect([...faults]).toEqual([]);
});

test('a built-in map and named values fit a small phone', async () => {
  await user.connect(SITE_DEVICES.hybrid.host);
  await user.tap(t.maps.builtIn);
  await user.tap(startingWith('AC power:'));
  await sweep('Built-in map');
  await user.back();
  await user.tap(t.maps.title);
  await user.see(t.maps.empty);
  await sweep('Named values, empty');
  await user.tap(t.maps.use);
  await user.see(t.maps.noMaps);
  await sweep('Use a map');
  await user.back();

  await user.tap(t.device.registers);
  await user.tap(t.registers.tables.input, 'radio');
  await user.fill(t.registers.address, '13022');
  await user.tap(t.registers.read);
  await user.tap(startingWith('13022:'));
  await user.tap(t.maps.saveAs);
  await user.tap(t.maps.form.overview);
  await user.fill(t.maps.form.name, LONG_NAME);
  await sweep('Save as value');
  await user.tap(t.common.save);
  await seeTitle(t.registers.title);
  await user.back();
  await user.tap(startingWith(LONG_NAME));
  await sweep('Named values');
  await user.back();
  await user.control(t.maps.builtIn).waitFor();
  await sweep('Device, with a map and a named value');
  expect([...faults]).toEqual([]);
});

test('Settings and the screens behind it fit a small phone', async () => {
  await user.tap(t.tabs.settings, 'tab');
  await seeTitle(t.settings.title);
  await sweep('Settings', { isTab: true });
  await user.tap(t.feedback.title);
  await user.tap(t.feedback.withDevices, 'switch');
  await sweep('Feedback');
  await user.back();

  await user.tap(t.upgrade.name);
  await user.tap(t.upgrade.buy);
  await user.tap(t.upgrade.proceed);
  await user.tap(t.models.title);
  const points = [{ name: 'W', type: 'int16' }];
  await user.importModel({ id: 64900, group: { name: 'long', label: LONG_NAME, points } });
  await user.see(LONG_NAME);
  await user.importModel({ group: { name: 'nameless', points } });
  await user.see(containing('Missing model id'));
  await sweep('Custom models');

  await user.page.goto('/nowhere');
  await user.see(t.common.notFound);
  await sweep('Not found');
  const first = user;
  user = await preview.open({
    viewport: SMALL_PHONE,
    insets: INSETS,
    context: first.page.context(),
  });
  await user.see(t.startUp.title);
  await sweep('Start-up failure');
  expect([...faults]).toEqual([]);
});
