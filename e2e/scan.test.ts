import { setTimeout as sleep } from 'node:timers/promises';
import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { containing, PATIENT_TIMEOUT, startingWith } from './user';

const SOCKET_CHECKS = 100;

const preview = previewForEachTest();
const resultFor = (name) => startingWith(`${SITE_DEVICES[name].host},`);

async function openSocketsOnceSettled() {
  const { sockets } = preview.site.network;
  for (let check = 0; check < SOCKET_CHECKS && sockets.open > 0; check++) await sleep(50);
  return sockets.open;
}

test('a scan can be stopped and started again, and its results outlast a visit to one', async () => {
  const user = await preview.open();
  await user.tap(t.tabs.scan, 'tab');
  await user.see(t.scan.hosts(254));

  // The long timeout keeps this scan running until Stop.
  await user.fill(t.fields.timeoutMs, PATIENT_TIMEOUT);
  await user.tap(t.scan.begin);
  await user.control(resultFor('inverter')).waitFor();
  await user.tap(t.scan.stop);
  await user.see(t.scan.states.cancelled);
  expect(await openSocketsOnceSettled()).toBe(0);
  expect(await user.control(resultFor('inverter')).count()).toBe(1);

  await user.fill(t.fields.timeoutMs, '2500');
  await user.tap(t.scan.begin);
  await user.text(t.scan.states.done).waitFor({ timeout: 90_000 });
  await user.see('254/254');
  await user.see(t.scan.found(9));

  await user.tap(resultFor('meter'));
  await user.see('EP3-0058213');
  await user.back();
  await user.see('254/254');
  await user.see(t.scan.found(9));
  await user.control(resultFor('meter')).waitFor();

  await user.tap(t.tabs.index, 'tab');
  await user.control(containing(`${SITE_DEVICES.meter.host}:502`)).waitFor();
  expect(Object.values(preview.site.devices).flatMap(({ writes }) => writes)).toEqual([]);
});
