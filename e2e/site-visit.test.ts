import { readFileSync } from 'node:fs';
import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { WEAK_UNIT } from '../tools/preview/site';
import { previewForEachTest } from './preview';
import { containing } from './user';

const preview = previewForEachTest();
const WEAK = `Sample Power Field 5 unit\\s${WEAK_UNIT}`;
const LOW_ROW = containing(`, ${t.findings.low}, `);
const SURVEY_MS = 120_000;

test('from an empty Home, at most six taps save a report that names the weak inverter', async () => {
  const user = await preview.open({ insets: { top: 47, bottom: 34 } });
  const { page } = user;
  await user.see(t.home.empty);
  await page.evaluate(() => {
    globalThis.taps = 0;
    document.addEventListener('touchend', () => globalThis.taps++, true);
  });

  await user.tap(t.home.scan);
  await user.tap(t.scan.begin);
  await user.text(t.scan.states.done).waitFor({ timeout: SURVEY_MS });
  await user.tap(/^Save all/);
  await user.control(LOW_ROW).waitFor();
  await user.tap(t.share.site);
  const [download] = await Promise.all([page.waitForEvent('download'), user.tap(t.share.save)]);
  expect(await page.evaluate(() => globalThis.taps)).toBe(5);

  const report = await page.context().newPage();
  await report.setContent(readFileSync(await download.path(), 'utf8'));
  const opening = (await report.innerText('body')).split(/needs? attention/i).pop();
  expect(opening).toMatch(new RegExp(`${WEAK}[^]{0,200}like it typically give`));
  await report.close();

  // A third finding, beside the hot inverter and the weak one.
  await user.back();
  preview.site.network.remove(SITE_DEVICES.meter.host);
  await user.tap(t.watch.start);
  await user.see(t.findings.heading(3));
  const rows = await page
    .getByRole('button', { name: /, SunSpec, Seen / })
    .evaluateAll((all) => all.map((row) => row.getBoundingClientRect().toJSON()));
  const third = rows.sort((a, b) => a.y - b.y)[2];
  const tabBar = await page.getByRole('tablist').boundingBox();
  expect((await user.control(t.home.connect).boundingBox()).y).toBeGreaterThan(0);
  expect(third.y + third.height).toBeLessThanOrEqual(tabBar.y);

  await user.tap(LOW_ROW);
  await user.see(t.peers.typical);
  await user.see(/V · 0\.00\sA$/);
});
