import {
  controls,
  holding,
  pass,
  phone,
  pullToRefresh,
  relaunch,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import { t } from '@/i18n';
import { liveStateOf } from '@/services/device/monitors.service';
import {
  goHome,
  HOST,
  install,
  inverter,
  launchConnected,
  openModel,
  openSaved,
  rename,
  savedDevices,
} from '@testing/journeys';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const producing = (SN: string, values) =>
  new SunSpecImage([
    commonModel({ SN }),
    { id: 103, values: { W_SF: 0, WH_SF: 0, St: 4, Evt1: 0, ...values } },
  ]);
const NEWCOMER = { W: 7770, WH: 7770000 };
const ITS_FIGURES = /7\.77|\b7770(000)?\b|7,770|ground.fault/i;

async function launchPolling() {
  const gateway = await launchConnected(producing('A1001', { W: 2000, WH: 50000 }));
  await pass(4000);
  return gateway;
}

function allThatIsKept(): string {
  const { trends, ...live } = liveStateOf(savedDevices()[0].id);
  const stored = ['summaries', 'events', 'recordings', 'visits'].map((table) =>
    phone.database.rows(table).map((row) => ({ ...row, id: '', deviceId: '' }))
  );
  return shown() + JSON.stringify([live.reading, live.overview.parts, [...trends], stored]);
}

describe('after a swap behind an open connection', () => {
  test('the newcomer’s figures are taken back everywhere', async () => {
    const gateway = await launchPolling();
    gateway.units[1] = producing('B2002', NEWCOMER);
    await pass(14000);
    expect(phone.database.rows('visits')).toMatchObject([{ energy: '7770000' }]);
    await waitToSee(t.device.otherDevice, 16000);
    expect(allThatIsKept()).not.toMatch(ITS_FIGURES);
    expect(phone.database.rows('visits')).toMatchObject([{ energy: '50000' }]);
    expect(phone.database.rows('recordings')[0].points).toContain(',2000]');
    await relaunch();
    expect(liveStateOf(savedDevices()[0].id).summary.figure).toBe(2000);
  });

  test('its alarm never becomes an event', async () => {
    const gateway = await launchPolling();
    gateway.units[1] = producing('B2002', { ...NEWCOMER, Evt1: 1 });
    await waitToSee(t.device.otherDevice, 3000);
    expect(allThatIsKept()).not.toMatch(ITS_FIGURES);
  });

  test('Model View keeps none of its values', async () => {
    const gateway = await launchPolling();
    gateway.units[1] = producing('B2002', NEWCOMER);
    await openModel(103);
    expect(shown()).toMatch(ITS_FIGURES);
    await pass(6000);
    await pullToRefresh();
    await waitToSee(t.device.otherDevice);
    expect(allThatIsKept()).not.toMatch(ITS_FIGURES);
  });
});

test('a dead device’s neighbour is no cure, and the scan finds the device under its saved name', async () => {
  await launchConnected(inverter());
  await rename('Roof');
  await goHome();
  install({ 126: inverter({ SN: 'B2002' }) });
  install(inverter(), [], { host: '10.0.0.9' });
  await relaunch();
  await openSaved('Roof');
  await waitToSee(t.explanation.findCause);
  await tap(t.explanation.findCause);
  await waitToSee('That is not Roof');
  expect(shown()).toMatch(holding('B2002', 'unit 126', 'That is not Roof', 'A1001'));
  expect(controls(/126/)).toEqual([]);

  await tap(t.explanation.lookForIt);
  await waitToSee('10.0.0.9');
  expect(controls(holding('Roof', '10.0.0.9'))).toHaveLength(1);
  expect(savedDevices()).toMatchObject([{ name: 'Roof', host: HOST, serial: 'A1001' }]);
});
