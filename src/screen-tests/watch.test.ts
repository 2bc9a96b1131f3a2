import {
  control,
  controls,
  holding,
  launch,
  OFFLINE,
  OTHER_SITE_WIFI,
  pass,
  phone,
  setNetwork,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import * as summaries from '@/i18n/describe-summary';
import { HOST, install, plainRegisters, range } from '@testing/journeys';
import { fleet, GROUND_FAULT } from '@testing/fleet';
import { saveUnits } from '@testing/site-journeys';
import * as quirks from '@tools/stand-in/quirks';

const rowOf = (unitId: number) =>
  control(holding(`${t.common.address({ host: HOST, port: 502, unitId })},`)).props
    .accessibilityLabel;

async function launchWithFleet(size: number) {
  const units = fleet(size);
  const gateway = install(units, [quirks.gateway(0x0b)]);
  await launch();
  await saveUnits(range(size, 1));
  return { units, gateway };
}

test('a faulted, a silent and a swapped inverter stand out among twelve', async () => {
  const { units } = await launchWithFleet(12);
  units[7].write(103, GROUND_FAULT);
  units[9].write(1, { SN: 'NEW' });
  units[9].write(103, { W: 4444 });
  delete units[3];
  install(units, [quirks.gateway(0x0b)]);
  await tap(t.checkAll.start);
  await waitToSee(t.checkAll.done(12, 3));

  expect(shown()).toContain(t.overview.site(12, 3));
  expect(rowOf(7)).toMatch(holding('0\u00a0W', 'Ground fault'));
  expect(rowOf(3)).toContain(t.overview.failures['no-answer']);
  expect(rowOf(9)).toContain(t.overview.failures['other-device']);
  expect(shown()).not.toContain('4.44');
  expect(controls(holding('kW', t.overview.states.producing))).toHaveLength(9);
});

test('a generic device that has fallen silent says so', async () => {
  install(plainRegisters());
  await launch();
  await saveUnits([1]);
  phone.network.remove(HOST);
  await tap(t.checkAll.start);
  await waitToSee(t.checkAll.done(1, 1));
  expect(rowOf(1)).toContain(t.overview.failures['no-answer']);
});

test('it shows its progress, keeps the screen on, and asks nothing after Stop', async () => {
  const { gateway } = await launchWithFleet(5);
  gateway.quirks.push(quirks.slow(200));
  await tap(t.checkAll.start);
  await waitToSee('2/5');
  expect(phone.awakeLocks.size).toBe(1);
  await tap(t.checkAll.stop);
  const asked = gateway.requests.length;
  await pass(3000);
  expect([gateway.requests.length, phone.awakeLocks.size]).toEqual([asked, 0]);
  expect(controls(holding('kW'))).toHaveLength(2);
  expect(shown()).toContain(`\n${t.overview.site(5, 0)}\n`);
});

test('a change of network or a missing permission ends it, and no device is blamed', async () => {
  const { gateway } = await launchWithFleet(3);
  gateway.quirks.push(quirks.slow(200));
  await tap(t.checkAll.start);
  await setNetwork(OTHER_SITE_WIFI);
  await waitToSee(t.checkAll.interrupted);

  phone.network.isDenied = true;
  await tap(t.checkAll.start);
  await waitToSee(t.network.denied);
  expect(shown()).toContain(`\n${t.overview.site(3, 0)}\n`);

  await setNetwork(OFFLINE);
  expect(control(t.checkAll.start)).toBeDisabled();
});

test('each device costs the same requests, and redraws only its own row', async () => {
  const { gateway } = await launchWithFleet(20);
  gateway.quirks.push(quirks.slow(10));
  const drawRow = jest.spyOn(summaries, 'describeSummary');
  gateway.requests.length = 0;
  await tap(t.checkAll.start);
  await waitToSee(t.checkAll.done(20, 0));
  // Who it is, and its inverter model.
  expect(gateway.requests).toHaveLength(2 * 20);
  expect(drawRow).toHaveBeenCalledTimes(20);
});
