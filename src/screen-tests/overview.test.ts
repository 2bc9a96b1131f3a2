import {
  control,
  controls,
  goBack,
  holding,
  launch,
  pass,
  pathname,
  phone,
  relaunch,
  screen,
  setAppState,
  shown,
  tap,
  waitToSee,
} from '@testing/app';
import {
  connect,
  goHome,
  HOST,
  install,
  launchConnected,
  openModel,
  openSaved,
  plainRegisters,
} from '@testing/journeys';
import { t } from '@/i18n';
import { mute, refuseWhen } from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const POLL_MS = 2000;
const plant = (values = {}, common = {}) =>
  new SunSpecImage([
    commonModel(common),
    {
      id: 103,
      values: {
        W: 7580,
        W_SF: 0,
        WH: 30388530,
        WH_SF: 0,
        PhVphA: 2319,
        V_SF: -1,
        St: 4,
        Evt1: 0,
        ...values,
      },
    },
    { id: 120, values: { WRtg: 10000, WRtg_SF: 0 } },
    { id: 203, values: { W: -1340, W_SF: 0 } },
  ]);

const text = () => shown().replaceAll('\u00a0', ' ');
const spoken = (name) =>
  controls(name).map(({ props }) => props.accessibilityLabel.replaceAll('\u00a0', ' '));
const trends = () =>
  screen
    .getAllByLabelText(/^Trend/)
    .map(({ props }) => props['aria-label'].replaceAll('\u00a0', ' '));
const modelsAsked = (device) =>
  device.requests.map(
    ({ address }) => device.units[1].models.findLast((model) => model.address <= address)?.id
  );

async function watching(image = plant()) {
  const device = await launchConnected(image);
  await pass(100);
  return { image, device };
}

describe('Device Detail', () => {
  test('leads with alarms, state and figures, and a figure leads to its point', async () => {
    await watching(plant({ St: 5, Evt1: 1 << 7 }));
    expect(text()).toMatch(
      holding(
        'Too hot',
        'The inverter reports OVER_TEMP.',
        'Limited',
        'Live',
        '7.58',
        'kW',
        'AC power · 76% of 10 kW',
        '30.39 MWh',
        'L1',
        '231.9',
        'Meter',
        '−1.34',
        'A1001',
        'SunSpec models'
      )
    );
    await tap(holding('Lifetime'));
    await pass(100);
    expect(pathname()).toMatch(/model$/);
    expect(shown()).toMatch(/30\D?388\D?530/);
  });

  test('an inverter at night has no power, which is not 0 W', async () => {
    await watching(new SunSpecImage([commonModel(), { id: 101, values: { WH: 5, WH_SF: 3 } }]));
    expect(text()).toMatch(holding('No power reading', '5.00 kWh'));
    expect(text()).not.toMatch(/\n0\n/);
  });

  test('a saved device gives its figure in two requests, and is walked afterwards', async () => {
    const { device } = await watching();
    await relaunch();
    device.requests.length = 0;
    await openSaved();
    await pass(100);
    expect(modelsAsked(device).slice(0, 5)).toEqual([1, 103, 120, 203, undefined]);
    await pass(POLL_MS);
    device.requests.length = 0;
    await pass(POLL_MS);
    expect(modelsAsked(device)).toEqual([103, 203]);
  });

  test('the trend survives another screen, and a poll is neither spoken nor stored', async () => {
    const { image } = await watching(plant({ Evt1: 1 }));
    const statements = [];
    phone.database.beforeStatement = (sql) => statements.push(sql);
    for (const W of [4410, 8520]) {
      image.write(103, { W });
      await pass(POLL_MS);
    }
    expect(statements).toEqual([]);
    expect(phone.spoken).toEqual(['Alarm: Ground fault']);
    await openModel(120);
    await goBack();
    expect(trends()[0]).toBe('Trend over 1 minute: 4.41 to 8.52 kW');
  });

  test('a pause is remembered, and paused values are old', async () => {
    const { device } = await watching();
    await tap(t.overview.pause);
    expect(spoken(/^AC power/)).toEqual([expect.stringContaining('old value')]);
    expect(phone.awakeLocks.size).toBe(0);
    await relaunch();
    await openSaved();
    await pass(200);
    device.requests.length = 0;
    await pass(2 * POLL_MS);
    expect([device.requests, text()]).toEqual([[], expect.stringContaining('Paused · 4 s ago')]);
    await tap(t.overview.resume);
    await pass(100);
    expect(spoken(/^AC power/)).toEqual(['AC power · 76% of 10 kW: 7.58 kW']);
  });

  test('the screen stays awake for ten minutes, and polling goes on after them', async () => {
    const { image } = await watching();
    expect(phone.awakeLocks.size).toBe(1);
    await setAppState('background');
    await pass(10 * 60000);
    image.write(103, { W: 1200 });
    await setAppState('active');
    await pass(POLL_MS);
    expect([phone.awakeLocks.size, text()]).toEqual([0, expect.stringContaining('1.20')]);
  });

  test('three failures stop it, with old values, and it can be started again', async () => {
    const { device } = await watching();
    device.quirks = [mute()];
    await waitToSee('No answer');
    expect(shown()).not.toContain('Polling stopped');
    await waitToSee('Polling stopped after 3 failed reads');
    expect(spoken(/^(AC power|Power|Lifetime)/)).toEqual(
      Array(3).fill(expect.stringContaining('old value'))
    );
    device.quirks = [];
    await tap(t.polling.restart);
    await pass(200);
    expect(spoken(/old value/)).toEqual([]);
  });

  test('a dead device is asked who it is once in a poll, and not once for each model', async () => {
    const { device } = await watching();
    await tap(t.overview.pause);
    await pass(10000);
    device.quirks = [mute()];
    device.requests.length = 0;
    await tap(t.overview.resume);
    await waitToSee('No answer');
    const common = device.units[1].model(1);
    expect(device.requests.filter(({ count }) => count > 2)).toMatchObject([
      { address: common.address },
    ]);
  });

  test('a saved device that is gone is explained after one attempt to connect', async () => {
    await watching();
    await relaunch();
    phone.network.remove(HOST);
    await openSaved();
    await pass(1100);
    expect(shown()).toContain('It has stopped answering');
  });

  test('a model that fails is named and hides no other part', async () => {
    const { image, device } = await watching();
    device.quirks = [refuseWhen(({ request }) => request.address >= image.model(203).address, 4)];
    image.write(103, { W: 6000 });
    await waitToSee('Model 203 could not be read');
    expect(spoken(/^(AC power|Power)/)).toEqual([
      'AC power · 60% of 10 kW: 6.00 kW',
      'Power: −1.34 kW, old value',
    ]);
  });

  test('nothing of a device that takes the address is shown, here or on Home', async () => {
    const { device } = await watching();
    install(plant({ W: 3333, St: 7 }, { SN: 'B2002' }));
    device.hangUpAll();
    await waitToSee(t.device.otherDevice);
    expect(trends()[0]).toBe('Trend over 1 minute: 7.58 kW');
    expect(text()).not.toMatch(/3\.33|Fault/);
    await goHome();
    expect(text()).toMatch(holding('1 needs attention', '7.58 kW', 'Another device'));
  });
});

describe('Home', () => {
  test('a row keeps its last figure and state over a restart, and shows their age', async () => {
    const { image } = await watching();
    image.write(103, { W: 6000 });
    await pass(POLL_MS);
    await relaunch();
    expect(spoken(holding(HOST))).toEqual([
      'Acme S5, 6.00 kW, Producing, 10.0.0.5:502 · unit 1, SunSpec, Seen just now',
    ]);
    jest.setSystemTime(Date.now() + 3 * 3600000);
    await relaunch();
    expect(control(holding('6.00', 'Producing', 'Seen 3 hours ago'))).toBeDefined();
  });

  test('rows stand by address and unit, below those that need attention', async () => {
    install({ 1: plant({ Evt1: 0b10000001 }, { SN: '1' }), 7: plant({}, { SN: '7' }) }, [], {
      host: '10.0.0.20',
    });
    install(plainRegisters(), [], { host: '10.0.0.3' });
    await launch();
    for (const [host, unitId] of [
      ['10.0.0.20', 7],
      ['10.0.0.3', 1],
      ['10.0.0.20', 1],
    ]) {
      await connect(host, { unitId });
      await pass(100);
      await goHome();
    }
    expect(text()).toMatch(
      holding(
        '1 needs attention',
        'Ground fault +1',
        '10.0.0.20:502 · unit 1',
        '2 others',
        '10.0.0.3:502',
        '10.0.0.20:502 · unit 7',
        'Producing'
      )
    );
  });

  test.each(['{', 'null', '{"role":"kettle"}'])(
    'a stored summary of %s counts as none',
    async (json) => {
      await watching();
      await goHome();
      phone.database.query('UPDATE summaries SET summary = ?', [json]);
      await relaunch();
      expect(spoken(holding(HOST))).toEqual([expect.stringMatching(/^Acme S5, 10.0.0.5/)]);
    }
  );
});
