import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { containing, startingWith } from './user';

const { gateway, bridge } = SITE_DEVICES;
const preview = previewForEachTest();

test('from a scan to every device behind a gateway and a transparent bridge, saved', async () => {
  const user = await preview.open({ viewport: { width: 390, height: 2400 } });
  await user.tap(t.tabs.scan, 'tab');
  await user.fill(t.scan.start, gateway.host);
  await user.fill(t.scan.end, bridge.host);
  await user.tap(t.scan.begin);
  await user.see(t.scan.states.done);

  await user.tap(startingWith(`${gateway.host},`));
  await user.see(t.sweep.found(12));
  await user.tap(t.sweep.saveAll);
  await user.see(t.sweep.saved(12));
  await user.back();

  await user.tap(startingWith(`${bridge.host},`));
  await user.tap(containing('RTU over TCP. Connect'));
  await user.see('EL3-0007702');
  await user.seeWholeOverview();
  await user.tap(t.sweep.open);
  await user.see(t.sweep.found(2));
  await user.tap(t.sweep.saveAll);
  await user.control(new RegExp(`^${t.sweep.unit(2)}, .*${t.sweep.isSaved}$`)).waitFor();

  await user.page.goto('/');
  for (const name of ['gateway', 'bridge']) {
    const { units, writes } = preview.site.devices[name];
    for (const unitId of Object.keys(units)) {
      const address = t.common.address({ ...SITE_DEVICES[name], unitId });
      await user.control(new RegExp(`${address.replace(/\s/g, '\\s')}\\b`)).waitFor();
    }
    expect(writes).toEqual([]);
  }
});
