import { describeFlow } from '@/i18n/describe-flow';
import { describeAlarms } from '@/i18n/describe-overview';
import { NO_IDENTITY } from '@/sunspec/identity';
import {
  acModel,
  beside,
  froniusGen24,
  inputsModel,
  meterModel,
  smaSmartEnergy,
  solarEdge,
  storageModel,
  sunSpecOf,
  victron,
} from '@testing/hybrids';
import { goodwe, huawei, namedValue, sungrowSg, sungrowSh } from '@testing/maps';
import { openOverview } from '@testing/overviews';
import { finish, pass, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import { hole, refuseWhen, silentUnit } from '@tools/stand-in/quirks';
import { RegisterMap } from '@tools/stand-in/registers';
import { flowOf } from './flow';
import { summaryOf } from './health';
import { totalsOf } from './site/totals';

withFakeTimers();

const numbers = (figures) =>
  Object.fromEntries(Object.entries(figures).map(([name, { exact }]) => [name, Number(exact)]));

async function watch(units, { quirks = [], unitId = 1, named = [] } = {}) {
  const site = siteWith(units, quirks);
  const readOverview = await finish(openOverview(site.pool, { ...TARGET, unitId }, named));
  const poll = async () => {
    site.device.requests.length = 0;
    const { parts, failures } = await finish(readOverview());
    return {
      parts,
      failures,
      roles: parts.map(({ role }) => role),
      state: parts[0]?.state,
      values: numbers(parts[0]?.values ?? {}),
      alarms: parts.flatMap(({ alarms }) => alarms.map(({ id }) => id)),
      flow: numbers(flowOf(parts)),
      requests: site.device.requests.map(({ address, count }) => `${address}+${count}`),
    };
  };
  return { ...site, poll };
}
const read = async (units, options?) => (await watch(units, options)).poll();
const refusing = (first, last = first) =>
  refuseWhen(({ request }) => request.address <= last && request.address + request.count > first);

describe('a SolarEdge', () => {
  test('at night is discharging, with no solar power', async () => {
    expect(await read(solarEdge())).toMatchObject({
      roles: ['inverter', 'meter', 'battery'],
      state: 'discharging',
      flow: { solar: 0, battery: 700, grid: 250, house: 930 },
    });
  });

  test.each([
    [1300, { solar: 2000, battery: -1300 }],
    [-760, { solar: 0, battery: 760 }],
  ])('adds a battery power of %i W to its DC power, down to 0', async (watts, flow) => {
    expect((await read(solarEdge({ 'Battery power': watts }))).flow).toMatchObject(flow);
  });

  test.each([0xff7f, 0x7f7f, 0xffff, 0x5000])(
    'makes no figure from the high word %i',
    async (high) => {
      const registers = solarEdge().set('holding', 57716, [0xffff, high]);
      expect((await read(registers)).flow).toEqual({ grid: 250, house: 930 });
    }
  );

  test('does not show its battery as a DC input', async () => {
    expect((await read(solarEdge())).values).not.toHaveProperty('dc1-watts');
  });

  test('shows no wild charge', async () => {
    const { parts } = await read(solarEdge({ 'Battery charge': -3e12 }));
    expect(summaryOf(parts, 1)).not.toHaveProperty('charge');
  });

  test('is not called producing while its battery cannot be read', async () => {
    const { state, flow } = await read(solarEdge(), { quirks: [refusing(57708, 57735)] });
    expect([state, flow]).toEqual([null, { grid: 250, house: 930 }]);
  });

  test('has no grid where its meter is elsewhere', async () => {
    expect((await read(solarEdge({}, 'Consumption'))).flow).toEqual({ solar: 0, battery: 700 });
  });

  test('adds up its batteries, and polls only those that are fitted', async () => {
    const { poll } = await watch(
      solarEdge({
        'Battery 3 rated energy': 5000,
        'Battery 3 charge': 20,
        'Battery 3 power': 900,
        'Battery 3 model': 'Home 5 B7003',
        'Battery 3 serial number': 'B7003',
      })
    );
    await poll();
    const { parts, flow, requests } = await poll();
    expect(parts.slice(2).map(({ title }) => title)).toEqual(['Cellco Home 10', 'Home 5']);
    expect([flow.battery, flow.solar, summaryOf(parts, 1).charge]).toEqual([-200, 900, 60]);
    expect(requests.slice(2)).toEqual(['57708+28', '58476+28']);
  });

  test('whose only battery is in the second place does not show its discharge as sun', async () => {
    const { poll } = await watch(
      solarEdge({
        'Rated energy': 0,
        'Battery 2 rated energy': 5000,
        'Battery 2 charge': 20,
        'Battery 2 power': -700,
      })
    );
    await poll();
    expect((await poll()).flow).toMatchObject({ battery: 700, solar: 0 });
  });

  test('notices a battery that is added while it is watched', async () => {
    const registers = solarEdge();
    const { poll } = await watch(registers);
    await poll();
    registers.put({ 'Battery 2 rated energy': 5000 });
    await pass(5 * 60000);
    expect((await poll()).roles).toEqual(['inverter', 'meter', 'battery', 'battery']);
  });

  test.each([
    [{ SoC: 0 }, ['inverter']],
    [{ SoC: 0, SoH: 98 }, ['inverter', 'battery']],
    [{ SoC: 31 }, ['inverter', 'battery']],
  ])('whose model 713 gives %j has the parts %j', async (values, roles) => {
    const storage = { id: 713, values: { Pct_SF: 0, ...values } };
    expect((await read(sunSpecOf('SolarEdge', 'SE5K', acModel({}), storage))).roles).toEqual(roles);
  });
});

test.each([
  ['SolarEdge', { 'l1-line-volts': 401.2, 'energy-exported': 4294960296 }],
  ['KOSTAL', { 'energy-exported': 7000 }],
  ['Acme', { 'energy-exported': 4294960296 }],
])('a meter of %s with overflowing numbers gives %j', async (make, values) => {
  const meter = meterModel({ PhVphAB: 40120, V_SF: -2, TotWhExp: -7000 });
  expect((await read(sunSpecOf(make, 'Meter', meter))).values).toEqual(values);
});

test('a Kostal meter’s 8000 0000 is no energy', async () => {
  const meter = meterModel({ W: 5, TotWhExp: 0x80000000, TotWhImp: 0x80000000 });
  expect((await read(sunSpecOf('KOSTAL', 'KSEM', meter))).values).toEqual({ power: 5 });
});

test.each([
  [7000, { grid: 300 }],
  [0, {}],
])('a Kostal meter that has exported %i Wh gives the flow %j', async (TotWhExp, flow) => {
  const meter = meterModel({ W: 300, TotWhImp: 9000, TotWhExp });
  expect((await read(sunSpecOf('KOSTAL', 'KSEM', meter))).flow).toEqual(flow);
});

test('a Kostal’s third input is its battery, and no idle string', async () => {
  const inputs = inputsModel(['1', 400, 2000], ['2', 400, 1000], ['3', 310, 0]);
  const battery = { id: 802, values: { SoC: 50, SoC_SF: 0, W: -900, W_SF: 0 } };
  const { flow, parts } = await read(
    sunSpecOf('KOSTAL', 'PLENTICORE', acModel({ DCW: 2100 }), inputs, battery)
  );
  expect([flow, parts[0].notes]).toEqual([{ solar: 3000, battery: -900 }, []]);
});

describe('a Fronius', () => {
  test('takes its battery from its inputs, and its grid from its meter’s unit', async () => {
    const { flow, parts, values } = await read(froniusGen24());
    expect(flow).toEqual({ solar: 5000, battery: -1800, grid: -2100, house: 1000 });
    expect([parts[0].notes, values['dc3-watts']]).toEqual([[], undefined]);
  });

  test('has no grid where its meter has only ever counted one way', async () => {
    expect((await read(froniusGen24({ TotWhExp: 0 }))).flow).toEqual({
      solar: 5000,
      battery: -1800,
    });
  });

  test('has no house where more is exported than it gives', async () => {
    expect((await read(froniusGen24({ W: -4000 }))).flow).not.toHaveProperty('house');
  });

  test('without a meter reports no failure and seldom looks for one, yet fails when it goes silent', async () => {
    const device = await watch({ 1: froniusGen24()[1] }, { quirks: [silentUnit()] });
    expect(await device.poll()).toMatchObject({ roles: ['inverter', 'battery'], failures: [] });
    await device.poll();
    expect((await device.poll()).requests).toHaveLength(3);
    device.setQuirks(refuseWhen(() => true, 'silence'));
    await expect(device.poll()).rejects.toThrow('timeout');
  });

  test.each([
    [['MPPT 3', 'StCha 4', 'StDisCha 5'], { solar: 1400, battery: 200 }],
    [['MPPT 3', 'MPPT 4', 'MPPT 5'], { solar: 1600 }],
  ])('goes by the names %j', async ([third, fourth, fifth], flow) => {
    const inputs = inputsModel(
      ['MPPT 1', 400, 500],
      ['MPPT 2', 400, 500],
      [third, 400, 400],
      [fourth, 0, 0],
      [fifth, 400, 200]
    );
    expect((await read(sunSpecOf('Fronius', 'Verto', acModel({}), inputs))).flow).toEqual(flow);
  });

  test.each([
    [
      { ChaState: 50, ChaSt: 3 },
      { solar: 900, battery: 400 },
    ],
    [
      { ChaState: 50, ChaSt: 4 },
      { solar: 900, battery: -400 },
    ],
    [{ ChaState: 50 }, { solar: 900 }],
    [{}, { solar: 1300 }],
  ])('Symo Hybrid whose storage model gives %j has the flow %j', async (storage, flow) => {
    const inputs = inputsModel(['String 1', 400, 900], ['String 2', 450, 400]);
    const registers = sunSpecOf(
      'Fronius',
      'Symo Hybrid 4.0',
      acModel({}),
      inputs,
      storageModel(storage)
    );
    expect((await read(registers)).flow).toEqual(flow);
  });

  test('Symo Hybrid may give a current below zero', async () => {
    const registers = sunSpecOf(
      'Fronius',
      'Symo Hybrid 4.0',
      acModel({}),
      inputsModel(['String 1', 90, 0])
    );
    registers.write(160, { 'module[0].DCA': -3 });
    expect((await read(registers)).values['dc1-amps']).toBe(-0.03);
  });

  test('has no solar or battery power where a battery input’s name is refused', async () => {
    const units = froniusGen24();
    const quirks = [hole(units[1].slot(160, 'module[2].IDStr').start)];
    expect((await read(units, { quirks })).flow).toEqual({ grid: -2100, house: 1000 });
  });

  test('gives an old solar power, not a smaller one, where an input is refused', async () => {
    const units = froniusGen24();
    const refused = hole(units[1].slot(160, 'module[1].DCW').start);
    expect((await read(units, { quirks: [refused] })).flow).not.toHaveProperty('solar');
    const device = await watch(units);
    await device.poll();
    device.setQuirks(refused);
    expect(flowOf((await device.poll()).parts).solar).toEqual({ exact: '5000', isOld: true });
  });
});

test('an SMA hybrid has its battery’s and the grid’s power on unit 3', async () => {
  const units = smaSmartEnergy();
  expect((await read(units, { unitId: 126 })).flow).toEqual({
    solar: 90,
    battery: 400,
    grid: 30,
    house: 500,
  });
  units[3].set('holding', 30865, [0x8000, 0, 0x8000, 0]);
  expect((await read(units, { unitId: 126 })).flow).toEqual({ solar: 90, battery: 400 });
});

test('an unknown make’s DC power is not solar beside a battery, and its meter is not the grid', async () => {
  const battery = { id: 802, values: { SoC: 50, SoC_SF: 0, W: -600, W_SF: 0, ChaSt: 3 } };
  const registers = sunSpecOf(
    'Acme',
    'H5',
    acModel({ W: 580, DCW: 600 }),
    meterModel({ W: 9 }),
    battery
  );
  expect((await read(registers)).flow).toEqual({ battery: 600 });
});

describe('a Sungrow', () => {
  const BATTERY = { 'Battery charge': 40, 'Battery voltage': 400 };

  test('that also serves SunSpec is one inverter with three phases, a meter and a battery', async () => {
    const own = sungrowSh({ ...BATTERY, 'Grid power': 70, 'Current L1': 7.4, State: 0x0100 });
    const models = sunSpecOf('SUNGROW', 'SH10RT', acModel({ W: 5082, A: 22, A_SF: 0 }, 101));
    expect(await read(beside(own, models))).toMatchObject({
      roles: ['inverter', 'meter', 'battery'],
      state: 'fault',
      values: { power: 5082, 'l1-amps': 7.4 },
    });
  });

  test('that is limited by its own map says so, though SunSpec calls it producing', async () => {
    const models = sunSpecOf('SUNGROW', 'SH10RT', acModel({ W: 5082, St: 4 }, 101));
    expect((await read(beside(sungrowSh({ State: 0x0080 }), models))).state).toBe('limited');
  });

  test.each([sungrowSh, sungrowSg])(
    'has a meter at 0 W only where it has counted energy',
    async (make) => {
      expect((await read(make())).roles).toEqual(['inverter']);
      expect((await read(make({ 'Energy imported': 0.1 }))).flow.grid).toBe(0);
    }
  );

  test.each([
    [500, 0b010, -500],
    [500, 0b100, 500],
    [-500, 0, -500],
    [500, 0, undefined],
    [0, 0, 0],
  ])(
    'with %i W in the older register and flow bits %i discharges at %s',
    async (older, bits, watts) => {
      const registers = sungrowSh({
        ...BATTERY,
        'Battery power on older firmware': older,
        'Flow bits': bits,
      });
      expect((await read(registers)).flow.battery).toBe(watts);
      expect((await read(registers, { quirks: [refusing(5213, 5214)] })).flow.battery).toBe(watts);
    }
  );

  test.each([
    ['standby', { 'AC power': 0 }],
    ['standby', { ...BATTERY, 'AC power': 0 }],
    ['discharging', { ...BATTERY, 'AC power': 829, 'Battery power': 928 }],
    ['charging', { ...BATTERY, 'AC power': -2100, 'Battery power': -2000 }],
    ['producing', { ...BATTERY, 'AC power': 0, 'Solar power': 900, 'Battery power': -860 }],
  ])('that says it is running is %s with %j', async (state, values) => {
    expect((await read(sungrowSh(values))).state).toBe(state);
  });

  test.each([sungrowSh, sungrowSg])(
    'that answers only zeros has no state and no figure',
    async (make) => {
      const { roles, state, values } = await read(make({ State: 0, 'AC power': 0 }));
      expect([roles, state, values]).toEqual([['inverter'], null, {}]);
    }
  );

  test('names each fault once, with its code', async () => {
    const faults = {
      'Alarm word': 0x00102000,
      'Grid faults': 1 << 8,
      'BMS alarms 2': 1 << 17,
      'Fault code': 10,
    };
    expect((await read(sungrowSh(faults))).alarms).toEqual([
      'Grid lost (code 10)',
      'Inverter warning (code 83)',
      'Inverter warning (code 504)',
      'Battery management warning (code 981)',
    ]);
  });

  test('that ignores a request for its fourth tracker gives the rest at once', async () => {
    const quirks = [refuseWhen(({ request }) => [5114, 5115].includes(request.address), 'silence')];
    expect(await read(sungrowSh(), { quirks })).toMatchObject({
      values: { power: 5082 },
      failures: [],
    });
  });

  test('shows every tracker up to its last, and none for a dongle’s zeros', async () => {
    expect((await read(sungrowSg())).values).not.toHaveProperty('dc4-volts');
    const { values } = await read(sungrowSg().set('input', 5135, [6100, 85]));
    expect(values).toMatchObject({ 'dc9-volts': 0, 'dc12-volts': 610, 'dc12-amps': 8.5 });
  });
});

describe('a GoodWe', () => {
  test('has no phase whose current is marked, whatever its voltage', async () => {
    const registers = goodwe({ 'Voltage L2': 170, 'Current L2': 6553.5, 'Power L2': 0x7fffffff });
    expect(Object.keys((await read(registers)).values).join()).not.toContain('l2');
  });

  test('has a meter only with a link to it', async () => {
    expect((await read(goodwe())).roles).toEqual(['inverter']);
    expect((await read(goodwe({ 'Meter link': 1 }))).flow).toEqual({ grid: 0, house: 831 });
  });

  test('raises the top bit of its fault word, which looks like a marker', async () => {
    expect((await read(goodwe({ 'Fault word': 2 ** 31 }))).alarms).toEqual([
      'Internal link fault (fault bit 31)',
    ]);
  });

  test('counts a marked tracker as 0 W', async () => {
    const registers = goodwe({ 'Tracker 1 power': 900, 'Tracker 3 power': 0xffffffff });
    expect((await read(registers)).flow.solar).toBe(900);
  });

  test('names its own and its battery’s faults and warnings', async () => {
    const registers = goodwe({ 'Battery state': 1, 'Fault word': 1 << 9 })
      .set('holding', 37006, [1 << 3])
      .set('holding', 37010, [1 << 8, 0, 1, 2]);
    expect((await read(registers)).alarms).toEqual([
      'Grid lost (fault bit 9)',
      'Cells too cold (battery fault bit 3)',
      'Battery fault (bit 16)',
      'Uneven cells (battery warning bit 8)',
      'Battery warning (bit 17)',
    ]);
  });
});

test('a Huawei is polled for as many strings as it has, in one request', async () => {
  const { poll } = await watch(huawei({ Strings: 24, 'String 24 voltage': 612.5 }));
  expect((await poll()).values['dc24-volts']).toBe(612.5);
  expect((await poll()).requests).toEqual([
    '32008+3',
    '32016+48',
    '32064+52',
    '37100+15',
    '37760+7',
  ]);
});

test('a Huawei with a battery gives its solar energy beside its yield', async () => {
  const registers = huawei({ 'Battery state': 2, 'Energy total': 12, 'Solar energy': 9 });
  expect((await read(registers)).values).toMatchObject({ energy: 12000, 'solar-energy': 9000 });
});

describe('a Victron GX', () => {
  test('is no inverter, and sums up its system', async () => {
    const { roles, flow, parts } = await read(victron());
    expect(roles).toEqual(['system', 'meter', 'battery']);
    expect(flow).toEqual({ solar: 2800, house: 750, battery: -1100, grid: -850 });
    expect(describeFlow(parts).map(({ text }) => text.replace(/\s/g, ' '))).toEqual([
      '2.80 kW',
      '750 W',
      '71% · Charging at 1.10 kW',
      '850 W · Exporting',
    ]);
  });

  test('has no grid or battery where they read 0 and are not connected', async () => {
    const registers = victron({
      'AC source': 240,
      'Grid power L1': 0,
      'Grid power L2': 0,
      'Battery voltage': 0,
    });
    expect((await read(registers)).roles).toEqual(['system']);
  });
});

test('a string combiner has the alarms of the inputs that it has, and without one is no part', async () => {
  const combiner = (values) =>
    sunSpecOf('Acme', 'C8', {
      id: 404,
      length: 25 + 14 * 3,
      values: { N: 2, Evt: 0, 'string[2].InEvt': 1 << 15, ...values },
    });
  expect((await read(combiner({}))).parts).toEqual([]);
  const { parts } = await read(combiner({ Evt: 1 << 12, 'string[1].InEvt': 1 << 8 }));
  expect(parts.flatMap(describeAlarms)).toEqual([
    { title: 'Ground fault', detail: 'The combiner reports GROUNDFAULT.' },
    { title: 'Fuse fault', detail: 'Input 2 reports FUSE_FAULT.' },
  ]);
});

describe('named values', () => {
  const readNamed = (words, ...named) =>
    read(new RegisterMap().set('holding', 10, words), { named });

  test('that give only a temperature or an energy make no inverter', async () => {
    const heat = namedValue('Tank', 10, { unit: '°C', role: 'temperature' });
    const used = namedValue('Used', 10, { unit: 'Wh', role: 'energy' });
    expect((await readNamed([55], heat, used)).parts).toEqual([]);
  });

  test.each([
    ['uint16', [0xffff], undefined],
    ['int16', [0x7fff], undefined],
    ['int16', [0x8000], undefined],
    ['uint32', [0xffff, 0xffff], undefined],
    ['int32', [0x7fff, 0xffff], undefined],
    ['int64', [0x8000, 0, 0, 0], undefined],
    ['float32', [0xff7f, 0xffff], undefined],
    ['int16', [0xffff], -1],
    ['uint16', [0x8000], 32768],
  ])(
    'of type %s with the words %j give the power %s, in the site’s total too',
    async (type, words, watts) => {
      const power = namedValue('Output', 10, { type, unit: 'W', role: 'power' });
      const { values, parts } = await readNamed(words, power);
      expect(values.power).toBe(watts);
      const other = await read(sunSpecOf('Acme', 'S5', acModel({ W: 900 })));
      const devices = [parts, other.parts].map((each, id) => ({
        id: String(id),
        identity: NO_IDENTITY,
        parts: each,
      }));
      expect(totalsOf(devices)).toMatchObject({
        power: String(900 + (watts ?? 0)),
        counted: watts ? 2 : 1,
      });
    }
  );

  test('do not make a second inverter of a SunSpec one', async () => {
    const registers = sunSpecOf('Acme', 'S5', acModel({ W: 900 })).set('holding', 10, [901]);
    const named = [namedValue('Output', 10, { unit: 'W', role: 'power' })];
    expect(await read(registers, { named })).toMatchObject({
      roles: ['inverter'],
      values: { power: 900 },
    });
  });
});
