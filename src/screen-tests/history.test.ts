import {
  choose,
  goBack,
  holding,
  launch,
  pass,
  phone,
  relaunch,
  setAppState,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { parse } from 'papaparse';
import { t } from '@/i18n';
import { fleet } from '@testing/fleet';
import { install } from '@testing/journeys';
import { saveUnits } from '@testing/site-journeys';
import * as quirks from '@tools/stand-in/quirks';

const AC_OVER_VOLT = 1 << 10;

async function launchAt(time: Date, units) {
  jest.setSystemTime(time);
  install(units, [quirks.gateway(0x0b)]);
  await launch();
  await saveUnits(Object.keys(units).map(Number));
}

async function saved(): Promise<string> {
  await tap(t.share.save);
  await waitToSee(`\n${t.share.saved}\n`);
  return phone.savedFiles.at(-1).text;
}

test('a trip of six seconds is kept for the site, the device, the report and a spreadsheet', async () => {
  const units = fleet(2);
  units[2].write(103, { PhVphA: 2310, PhVphB: 2534, V_SF: -1 });
  await launchAt(new Date(2027, 5, 21, 11, 38), units);
  await tap(t.watch.start);
  await pass(3000);
  units[2].write(103, { W: 0, Evt1: AC_OVER_VOLT, PhVphB: 2400 });
  await pass(6000);
  units[2].write(103, { W: 5200, Evt1: 0 });
  await pass(4000);
  await setAppState('background');
  jest.setSystemTime(Date.now() + 10 * 60000);
  await setAppState('active');
  await pass(3000);
  await relaunch();

  const trip = ['11:38:04, for 6\u00a0s', 'L2 was 253.4\u00a0V'];
  await tap(t.events.title);
  expect(shown()).toMatch(
    holding('Not watched for 10\u00a0min', 'AC voltage too high', 'unit\u00a02', ...trip)
  );
  await goBack();
  await tap(holding('unit\u00a02'));
  expect(shown()).toMatch(
    holding(...trip, 'Power, 21 Jun', '11:38:00', t.recording.key.alarm, t.recording.key.gap)
  );

  await tap(t.share.device);
  expect(await saved()).toMatch(
    holding(t.report.allWell(1), ...trip, 'Power, 21 Jun', 'class="alarm"')
  );
  await choose(t.share.kinds.recording);
  const { data } = parse(await saved(), { header: true });
  expect(data.slice(1, 3)).toMatchObject([
    { Time: '2027-06-21 11:38:02', Events: '', 'Power (W)': '5200', 'L2 voltage (V)': '253.4' },
    { Time: '2027-06-21 11:38:04', Events: 'AC voltage too high', 'Power (W)': '0' },
  ]);
});

test('the next visit shows the yields, and what is gone, new or updated', async () => {
  const readSite = async () => {
    await tap(t.watch.start);
    await pass(500);
    await tap(t.watch.stop);
  };
  const { 6: added, ...units } = fleet(6);
  Object.values(units).forEach((unit) => unit.write(103, { WH: 1000000, WH_SF: 0 }));
  await launchAt(new Date(2026, 11, 12, 12), units);
  await readSite();
  expect(shown()).not.toContain('Since');

  jest.setSystemTime(new Date(2027, 0, 6, 12));
  await relaunch();
  [1400000, 1400000, 1200000, 1400000].forEach((WH, index) => units[index + 1].write(103, { WH }));
  units[1].write(1, { Vr: '2.0' });
  delete units[5];
  units[6] = added;
  await saveUnits([6]);
  await readSite();
  expect(shown()).toMatch(
    holding(
      'Since 12 Dec',
      '1.40\u00a0MWh',
      'unit\u00a03',
      '200.0\u00a0kWh',
      '50% below the 3 like it'
    )
  );
  const news = ['Was 1.2, now 2.0', 'unit\u00a05', 'Gone', 'unit\u00a06', 'New'];
  await tap(t.visit.allLabel);
  expect(shown()).toMatch(holding(...news));

  await goBack();
  await tap(t.share.site);
  expect(await saved()).toMatch(holding('Since 12 Dec', '200.0\u00a0kWh', ...news, '6 devices'));
  await choose(t.share.kinds.list);
  expect(parse(await saved(), { header: true }).data[2]['Lifetime energy (Wh)']).toBe('1200000');
});
