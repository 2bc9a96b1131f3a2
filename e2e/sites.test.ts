import { readFile } from 'node:fs/promises';
import { parse } from 'papaparse';
import { t } from '@/i18n';
import { fleet, GROUND_FAULT } from '@testing/fleet';
import { deviceFromSnapshot, SNAPSHOT_ENDPOINT } from '@tools/preview/snapshot';
import { StandInDevice } from '@tools/stand-in/device';
import { gateway } from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { previewForEachTest } from './preview';
import { containing, type User } from './user';

const HOST = '192.0.2.150';
const METER_UNIT = 4;
const HOSTILE_NAME = '=1+1 <img src=x onerror=alert(1)>';
const [FIRST, SECOND] = [t.sites.numbered(1), t.sites.numbered(2)];

const preview = previewForEachTest();

/** Both sites have their gateway at one address, and a generic meter on one unit. */
function arriveAt(inverters) {
  const units = { ...inverters, [METER_UNIT]: new RegisterMap().set('holding', 0, [230]) };
  preview.site.network.add(HOST, 502, new StandInDevice(units, [gateway(0x0b)]));
}

async function findAllUnits(user: User, devices: number) {
  await user.tap(t.sweep.open);
  await user.see(t.scan.found(devices));
  await user.see(t.sweep.states.done);
  await user.tap(/^Save (all )?\d/);
}

async function save(user: User, kind: keyof typeof t.share.kinds): Promise<string> {
  await user.tap(t.share.kinds[kind], 'radio');
  const [download] = await Promise.all([
    user.page.waitForEvent('download'),
    user.tap(t.share.save),
  ]);
  return readFile(await download.path(), 'utf8');
}

async function deviceList(user: User) {
  await user.tap(t.share.site);
  const csv = await save(user, 'list');
  await user.back();
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

const whoIs = (row) => [row.Site, row['Unit ID'], row['Serial number']].join();

test('two sites at the same addresses stay whole, and one is handed over in three files', async () => {
  arriveAt(fleet(3, 'SN-A'));
  const user = await preview.open();
  await user.connect(HOST);
  await findAllUnits(user, 4);
  // Connect has saved unit 1 already.
  await user.see(t.scan.saved(3));
  await user.page.goto('/');

  const { 2: faulted, 3: working } = fleet(3, 'SN-B');
  faulted.write(103, GROUND_FAULT);
  arriveAt({ 2: faulted, 3: working });
  await user.connect(HOST);
  await findAllUnits(user, 3);
  await user.answer(t.sites.newSite);
  await user.see(/^Saved \d devices$/);

  await user.page.goto('/');
  await user.tap(t.sites.switchFrom(SECOND));
  await user.tap(FIRST, 'radio');
  await user.control(t.sites.switchFrom(FIRST)).waitFor();
  expect((await deviceList(user)).map(whoIs)).toEqual([
    `${FIRST},1,SN-A1`,
    `${FIRST},2,SN-A2`,
    `${FIRST},3,SN-A3`,
    `${FIRST},4,`,
  ]);
  await user.tap(t.sites.switchFrom(FIRST));
  await user.tap(SECOND, 'radio');

  await user.tap(containing('unit 3,'));
  await user.tap(t.device.rename);
  await user.fill(t.device.name, HOSTILE_NAME);
  await user.tap(t.common.save);
  await user.control(HOSTILE_NAME, 'heading').waitFor();
  await user.tap(t.share.device);
  const snapshot = await save(user, 'snapshot');
  expect(JSON.parse(snapshot)).toMatchObject({
    serial: 'SN-B3',
    unitId: 3,
    models: [{ id: 1 }, { id: 103, points: { W: '5300' } }],
  });
  await user.tap(t.share.anonymous, 'switch');
  expect(await save(user, 'snapshot')).not.toMatch(/SN-B|534e 2d42|192\.0\.2|onerror/i);

  await user.page.goto('/');
  await user.tap(t.share.site);
  const report = await save(user, 'report');
  await user.tap(t.share.pdf);
  expect(await user.page.frameLocator('iframe').locator('h1').textContent()).toBe(SECOND);
  await user.back();
  const list = await deviceList(user);
  expect(list.map(whoIs)).toEqual([`${SECOND},2,SN-B2`, `${SECOND},3,SN-B3`, `${SECOND},4,`]);
  expect(list).toMatchObject([
    { Alarms: 'Ground fault' },
    { Name: `'${HOSTILE_NAME}`, 'Power (W)': '5300' },
    {},
  ]);

  const page = await user.page.context().newPage();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.setContent(report);
  expect(await page.locator('h1, h2').allInnerTexts()).toEqual([
    SECOND,
    t.sites.devices(3),
    'Acme S5 unit 2',
    HOSTILE_NAME,
    `${t.device.unnamed(HOST)} unit ${METER_UNIT}`,
  ]);
  expect(await page.innerText('body')).toMatch(/SN-B2[^]*Ground fault[^]*SN-B3[^]*5\.30 kW/);
  expect(report).not.toMatch(/SN-A|<img/);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await page.close();

  const { device, unitId } = deviceFromSnapshot(snapshot);
  preview.site.network.add(SNAPSHOT_ENDPOINT.host, SNAPSHOT_ENDPOINT.port, device);
  const support = await preview.open();
  await support.fill(t.fields.unitId, String(unitId));
  await support.connect(SNAPSHOT_ENDPOINT.host);
  await support.tap(t.share.device);
  const { blocks, models } = JSON.parse(snapshot);
  expect(JSON.parse(await save(support, 'snapshot'))).toMatchObject({ blocks, models });
});
