import { finish, pass, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import { hole, refuseWhen } from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { feedsOf } from './feeds';
import { healthOf, summaryOf } from './health';
import { mapFacts } from './map-facts';
import { overviewOf } from './overview';
import { freshPartsOf } from './part';
import { OverviewReader } from './reader';

withFakeTimers();

const SCALES = { W_SF: 0, A_SF: -2, V_SF: -1 };
const inverter = (values = {}) => ({
  id: 103,
  values: { ...SCALES, W: 5000, St: 4, Evt1: 0, ...values },
});
const meter = (values = {}) => ({ id: 203, values: { ...SCALES, W: -900, ...values } });
const rating = { id: 120, values: { WRtg: 1000, WRtg_SF: 1 } };
const inputs = (...each) => ({
  id: 160,
  length: 8 + 20 * each.length,
  values: Object.assign(
    { DCA_SF: -2, DCV_SF: 0 },
    ...each.flatMap((input, index) =>
      Object.entries(input).map(([name, value]) => ({ [`module[${index}].${name}`]: value }))
    )
  ),
});

function deviceWith(...models) {
  const image = new SunSpecImage([commonModel(), ...models]);
  const site = siteWith(image);
  const reader = new OverviewReader();
  const feeds = feedsOf({ listing: { models: image.models } });
  const pointReaders = new Map();
  const readSource = (source) => {
    if (!pointReaders.has(source.key)) pointReaders.set(source.key, source.open(site.limit));
    return site.pool.run(TARGET, {}, (client) =>
      pointReaders
        .get(source.key)
        .read((address, count) => client.read(1, { table: 'holding', address, count }))
    );
  };
  const read = (options) => {
    site.device.requests.length = 0;
    return finish(reader.read(feeds, readSource, options));
  };
  const within = (id) => {
    const { address, length } = image.model(id);
    return ({ request }) => request.address >= address && request.address < address + 2 + length;
  };
  return { ...site, image, feeds, reader, read, within };
}

const partsOf = async (...models) => (await deviceWith(...models).read()).parts;
const exact = ({ values }) =>
  Object.fromEntries(Object.entries(values).map(([role, figure]) => [role, figure.exact]));

describe('parts', () => {
  test('each Common model starts a set, and a model that is there twice is two parts', async () => {
    const parts = await partsOf(
      inverter(),
      commonModel(),
      meter({ W: 1 }),
      meter({ W: 2 }),
      commonModel(),
      meter({ W: 3 })
    );
    expect(parts.map((part) => [part.role, exact(part).power])).toEqual([
      ['inverter', '5000'],
      ['meter', '1'],
      ['meter', '2'],
      ['meter', '3'],
    ]);
    expect(new Set(parts.map(({ key }) => key)).size).toBe(4);
  });

  test('of two models for one part, the first that gives a value counts', async () => {
    const parts = await partsOf(
      { id: 701, values: { W: 7, W_SF: 0, Hz: 50, Hz_SF: 0, InvSt: 4, Alrm: 1 } },
      inverter({ St: 0 })
    );
    expect(parts.map(exact)).toEqual([{ power: '5000', frequency: '50' }]);
    expect(parts[0]).toMatchObject({ state: 'limited', alarms: [{ id: 'GROUND_FAULT' }] });
    expect(parts[0].values.frequency.origin).toMatchObject({ modelId: 701, path: 'Hz' });
  });

  test('float models give their values, and leave out what is not a number', async () => {
    const parts = await partsOf(
      { id: 113, values: { W: 1234.5, Hz: Infinity, St: 2 } },
      { id: 213, values: { W: -0.25, TotWhImp: 12, TotWhExp: 34 } }
    );
    expect(parts.map(exact)).toEqual([
      { power: '1234.5' },
      { power: '-0.25', energy: '12', 'energy-exported': '34' },
    ]);
    expect(parts[0].state).toBe('asleep');
  });

  test('inputs and ratings alone are no part, and are not read', async () => {
    const device = deviceWith(rating, inputs({ DCV: 400 }));
    expect((await device.read()).parts).toEqual([]);
    expect(device.device.requests).toEqual([]);
  });

  test('the inverter’s own DC points stand in for inputs that give nothing', async () => {
    const own = inverter({ DCV: 380, DCV_SF: 0 });
    expect(exact((await partsOf(own, inputs({}, {})))[0])['dc1-volts']).toBe('380');
    expect(exact((await partsOf(own, inputs({}, { DCV: 410 })))[0])).toEqual({
      power: '5000',
      'dc2-volts': '410',
    });
  });

  test('a second input model on one inverter goes on counting its inputs', async () => {
    const [part] = await partsOf(
      inverter(),
      inputs({ DCV: 400, DCA: 500 }),
      inputs({ DCV: 300, DCA: 0, DCEvt: 1 })
    );
    expect(exact(part)).toMatchObject({ 'dc1-volts': '400', 'dc2-volts': '300' });
    expect(part.alarms).toEqual([{ id: 'GROUND_FAULT', input: 2 }]);
    expect(part.notes).toEqual([{ id: 'input-idle', inputs: [2] }]);
  });

  test('a 714 without ports gives its total', async () => {
    const total = { id: 714, length: 18, values: { NPrt: 0, DCW: 2000, DCW_SF: 0 } };
    expect(exact((await partsOf({ id: 701 }, total))[0])).toEqual({
      'dc-power': '2000',
      'dc1-watts': '2000',
    });
  });

  test('a single-phase meter’s totals are its phase', async () => {
    const [part] = await partsOf({ id: 201, values: { ...SCALES, PhV: 2301, A: 150 } });
    expect(exact(part)).toEqual({ 'l1-volts': '230.1', 'l1-amps': '1.5' });
  });

  test('a storage model is a battery only when it gives a charge', async () => {
    const storage = (values) => ({ id: 124, values: { ChaState_SF: 0, ChaSt: 4, ...values } });
    expect(await partsOf(inverter(), storage({}))).toHaveLength(1);
    const [, battery] = await partsOf(inverter(), storage({ ChaState: 0 }));
    expect([battery.role, battery.state, exact(battery)]).toEqual([
      'battery',
      'charging',
      { charge: '0' },
    ]);
  });

  test('a battery’s own model comes before the inverter’s view of it', async () => {
    const parts = await partsOf(
      { id: 124, values: { ChaState: 60, ChaState_SF: 0, ChaSt: 6 } },
      { id: 802, values: { SoC: 615, SoC_SF: -1, W: -800, W_SF: 0, ChaSt: 3 } }
    );
    expect(parts.map(exact)).toEqual([{ charge: '61.5', 'battery-power': '-800' }]);
    expect(parts[0].state).toBe('discharging');
  });

  test('a register map’s hybrid is an inverter, a meter and a battery', () => {
    const values = { power: { exact: '1' }, 'grid-power': { exact: '2' }, charge: { exact: '3' } };
    const reading = {
      kind: 'inverter',
      values,
      state: 'producing',
      batteryState: 'full',
      alarms: ['Fault code 7'],
      unread: [],
      positiveGrid: 'export',
    };
    const parts = overviewOf([
      {
        feed: {
          describe: () => mapFacts(reading, true).map((facts) => ({ ...facts, key: facts.role })),
        },
        readings: [],
      },
    ]);
    expect(parts.map(exact)).toEqual([{ power: '1' }, { 'grid-power': '2' }, { charge: '3' }]);
    expect(parts).toMatchObject([
      { role: 'inverter', state: 'producing', alarms: [{ id: 'Fault code 7' }] },
      { role: 'meter', state: null, alarms: [], positiveGrid: 'export' },
      { role: 'battery', state: 'full' },
    ]);
  });
});

describe('states and alarms', () => {
  const STATES = [
    'off',
    'asleep',
    'starting',
    'producing',
    'limited',
    'stopping',
    'fault',
    'standby',
  ];

  test.each(STATES.map((state, index) => [state, index]))(
    '%s counts from 1 in St and from 0 in InvSt',
    async (state, index) => {
      expect((await partsOf(inverter({ St: index + 1 })))[0].state).toBe(state);
      expect((await partsOf({ id: 701, values: { St: 1, InvSt: index } }))[0].state).toBe(state);
    }
  );

  test('a battery in its fault state says so, whatever its charge does', async () => {
    expect((await partsOf({ id: 802, values: { State: 99, ChaSt: 6 } }))[0].state).toBe('fault');
  });

  test('alarms come from the inverter and from each input, and not from vendor flags', async () => {
    const [part] = await partsOf(
      inverter({ Evt1: (1 << 7) | (1 << 20), EvtVnd1: 5 }),
      inputs({ DCEvt: 0 }, { DCEvt: 1 << 15 })
    );
    expect(part.alarms).toEqual([
      { id: 'OVER_TEMP' },
      { id: 'BIT_20' },
      { id: 'ARC_DETECTION', input: 2 },
    ]);
  });

  test('an alarm of any part shows in the device’s summary', async () => {
    const summary = summaryOf(await partsOf(inverter(), meter({ Evt: 1 << 7 })), 1);
    expect(summary).toEqual({
      role: 'inverter',
      figure: 5000,
      state: 'producing',
      alarms: ['M_EVENT_Missing_Sensor'],
      readAt: 1,
    });
    expect(healthOf(summary)).toBe('bad');
  });
});

describe('notes', () => {
  test.each([
    [[-1310, 1260, -1290], 2],
    [[500, 400, -101], 3],
    [[500, 400, -100], null],
    [[90, 400, -500], null],
    [[-500, -400, -300], null],
  ])('phases at %j W: the opposed one is %s', async ([WphA, WphB, WphC], phase) => {
    const [part] = await partsOf(meter({ WphA, WphB, WphC }));
    expect(part.notes).toEqual(phase ? [{ id: 'phase-opposed', phase }] : []);
    expect(part.alarms).toEqual([]);
  });

  test.each([
    ['voltage and no current', { DCV: 380, DCA: 0 }, 650, true],
    ['no voltage', { DCV: 0, DCA: 0 }, 650, false],
    ['a few stray volts', { DCV: 2, DCA: 0 }, 650, false],
    ['a little current', { DCV: 380, DCA: 20 }, 650, false],
    ['an unknown current', { DCV: 380 }, 650, false],
    ['no current at dusk', { DCV: 380, DCA: 0 }, 100, false],
  ])('an input with %s', async (_, input, otherAmps, isIdle) => {
    const [part] = await partsOf(inverter(), inputs({ DCV: 400, DCA: otherAmps }, input));
    expect(part.notes).toEqual(isIdle ? [{ id: 'input-idle', inputs: [2] }] : []);
  });
});

describe('reading', () => {
  test('the main figure comes first, each model takes one request, and ratings are read once', async () => {
    const device = deviceWith(rating, inputs({ DCV: 400 }), { id: 701 }, inverter(), meter());
    const asked = () =>
      device.device.requests.map(
        ({ address }) => device.image.models.find((model) => model.address === address).id
      );
    await device.read();
    expect(asked()).toEqual([103, 701, 160, 120, 203]);
    expect(exact((await device.read()).parts[0]).rating).toBe('10000');
    expect(asked()).toEqual([103, 701, 160, 203]);
  });

  test('a float meter takes one request, which still shows that it has moved', async () => {
    const device = deviceWith({ id: 213, values: { W: 5, Evt: 1 << 2 } });
    const [part] = (await device.read()).parts;
    expect([exact(part), part.alarms]).toEqual([{ power: '5' }, [{ id: 'M_EVENT_Power_Failure' }]]);
    expect(device.device.requests).toHaveLength(1);
    device.image.set('holding', device.image.model(213).address, [203, 105]);
    await expect(device.read()).rejects.toThrow('model moved');
  });

  test('an unreadable point is left out', async () => {
    const device = deviceWith(inverter({ AphA: 100, AphB: 200 }));
    device.setQuirks(hole(device.image.slot(103, 'AphB').start));
    expect(exact((await device.read()).parts[0])).toEqual({ power: '5000', 'l1-amps': '1' });
  });

  test.each([2, 4, 'silence'])('a model that answers %s hides no other part', async (refusal) => {
    const device = deviceWith(inverter(), meter());
    device.setQuirks(refuseWhen(device.within(103), refusal));
    const { parts, failures } = await device.read();
    expect(parts.map(({ role }) => role)).toEqual(['meter']);
    expect(failures.map(({ feed }) => feed.model.id)).toEqual([103]);
  });

  test('the values of a model that has begun to fail are old, until it answers again', async () => {
    const device = deviceWith(inverter(), inputs({ DCV: 400 }), meter());
    await device.read();
    device.setQuirks(refuseWhen(device.within(160), 4), refuseWhen(device.within(203), 4));
    const [first, second] = (await device.read()).parts;
    expect([first.isOld, first.values.power.isOld, first.values['dc1-volts'].isOld]).toEqual([
      false,
      undefined,
      true,
    ]);
    expect(second.isOld).toBe(true);
    device.setQuirks();
    expect(await device.read()).toMatchObject({
      parts: [{ isOld: false }, { isOld: false }],
      failures: [],
    });
  });

  test('an alarm of a model that has stopped answering is old, and in no summary', async () => {
    const device = deviceWith(inverter({ Evt1: 1 }), { id: 113, values: { W: 5000, Evt1: 1 } });
    await device.read();
    device.image.set('holding', device.image.slot(103, 'Evt1').start, [0, 0]);
    device.setQuirks(refuseWhen(device.within(113), 4));
    const { parts } = await device.read();
    expect(parts).toMatchObject([{ isOld: false, alarms: [{ id: 'GROUND_FAULT', isOld: true }] }]);
    expect(summaryOf(parts, 1)).toMatchObject({ figure: 5000, alarms: [], hasOldAlarms: true });
    expect(freshPartsOf(parts)[0].alarms).toEqual([]);
  });

  test('an alarm whose register is refused is not cleared until it is read again', async () => {
    const device = deviceWith(inverter({ Evt1: 1 }));
    const { start } = device.image.slot(103, 'Evt1');
    await device.read();
    device.image.set('holding', start, [0, 0]);
    device.setQuirks(hole(start));
    await device.read();
    expect((await device.read()).parts).toMatchObject([
      { isOld: false, hasUnreadAlarms: true, alarms: [{ id: 'GROUND_FAULT', isOld: true }] },
    ]);
    device.setQuirks();
    await pass(30000);
    expect((await device.read()).parts[0].alarms).toEqual([]);
  });

  test('refused power is old and not night, and hides no live alarm', async () => {
    const device = deviceWith(inverter({ Evt1: 1 }));
    await device.read();
    device.setQuirks(hole(device.image.slot(103, 'W').start));
    const { parts } = await device.read();
    expect(parts).toMatchObject([
      { isOld: true, values: { power: { exact: '5000', isOld: true } } },
    ]);
    expect(summaryOf(parts, 1)).toMatchObject({ figure: null, alarms: ['GROUND_FAULT'] });
  });

  test('the main figure is old as soon as its own model has failed', async () => {
    const device = deviceWith(inverter(), meter());
    await device.read();
    device.setQuirks(refuseWhen(device.within(103), 'silence'));
    const seen = [];
    const onProgress = () => {
      const [first] = device.reader.overview(device.feeds).parts;
      seen.push([device.device.requests.length, first.isOld]);
    };
    await device.read({ onProgress });
    expect(seen[0]).toEqual([1, true]);
  });

  test('a model that keeps failing is asked every half minute', async () => {
    const device = deviceWith(inverter(), meter());
    device.setQuirks(refuseWhen(device.within(203), 'silence'));
    for (let poll = 0; poll < 4; poll++) await device.read();
    expect(device.device.requests).toHaveLength(1);
    device.setQuirks();
    await pass(30000);
    expect((await device.read()).parts).toHaveLength(2);
  });

  test('a device that answers nothing fails the read, and is asked in full when it is back', async () => {
    const device = deviceWith(inverter(), meter());
    device.setQuirks(refuseWhen(() => true, 'silence'));
    for (let poll = 0; poll < 4; poll++) await expect(device.read()).rejects.toThrow('timeout');
    device.setQuirks();
    expect((await device.read()).parts).toHaveLength(2);
  });
});
