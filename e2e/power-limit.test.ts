import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { startingWith } from './user';

const preview = previewForEachTest();

test('the inverter’s trend falls to a limit, and comes back once that is removed', async () => {
  const user = await preview.open();
  await user.connect(SITE_DEVICES.inverter.host);
  await user.seeWholeOverview();
  await user.tap(t.limit.title);
  await user.tap(t.upgrade.buy);
  await user.fill(t.limit.fields.kW, '4');
  await user.tap('Limit to 40%');
  await user.see(startingWith('In force: the power fell to it'));
  await user.control(/^AC power.*: 4\.00\skW$/).waitFor();
  await user.control(/^Trend.* 4\.00/, 'img').waitFor();

  await user.tap(t.limit.remove);
  await user.answer(t.limit.removeLimit);
  await user.control(t.limit.title).waitFor();
  await user.control(/^AC power.*: [5-8]\.\d\d\skW$/).waitFor();
  const written = preview.site.devices.inverter.writes.flatMap(({ values }) => values);
  expect(written).toEqual([400, 1, 1000, 0]);
});
