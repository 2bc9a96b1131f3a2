import { setTimeout as sleep } from 'node:timers/promises';
import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { PATIENT_TIMEOUT } from './user';

const SOCKET_CHECKS = 100;

const preview = previewForEachTest();
const resultFor = (name) => new RegExp(`, ${SITE_DEVICES[name].host}( · saved)?$`);

async function openSocketsOnceSettled() {
  const { sockets } = preview.site.network;
  for (let check = 0; check < SOCKET_CHECKS && sockets.open > 0; check++) await sleep(50);
  return sockets.open;
}

test('a survey can be stopped, and its results outlast a visit to one', async () => {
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

  await user.tap(resultFor('inverter'));
  await user.see('AT10-204817');
  await user.back();
  await user.see(t.scan.states.cancelled);
  await user.control(resultFor('inverter')).waitFor();
});

test('Scan, Start and Save all put every device of the site on Home, with its figure', async () => {
  const user = await preview.open({ viewport: { width: 390, height: 3200 } });
  const { switchedOff, ...answering } = preview.site.devices;
  const devices = Object.entries(answering).flatMap(([name, { units }]) =>
    Object.keys(units).map((unitId) => ({ ...SITE_DEVICES[name], name, unitId: Number(unitId) }))
  );
  await user.tap(t.tabs.scan, 'tab');
  await user.tap(t.scan.begin);
  await user.text(t.scan.states.done).waitFor({ timeout: 120_000 });
  await user.see('254/254');
  await user.control(`${SITE_DEVICES.switchedOff.host}, ${t.explanation.mustEnable}`).waitFor();
  await user.tap(t.scan.saveAll(devices.length));

  for (const device of devices) {
    const row = user.control(new RegExp(`${t.common.address(device).replace(/\s/g, '\\s')},`));
    // These two have plain registers, and so no figure.
    const isPlain = ['generic', 'otherUnit'].includes(device.name) && device.unitId === 1;
    const hasFigure = /, −?[\d.]+\s?(k?W|%),/.test(await row.getAttribute('aria-label'));
    expect({ device, hasFigure }).toEqual({ device, hasFigure: !isPlain });
  }
  expect([switchedOff, ...Object.values(answering)].flatMap(({ writes }) => writes)).toEqual([]);
});
