import { eastron, goodwe, huawei, namedValue, sungrowSg, sungrowSh } from '@testing/maps';
import { readWith } from '@testing/points';
import { siteWith, valuesOf, withFakeTimers } from '@testing/protocol';
import { RegisterMap } from '@tools/stand-in/registers';
import { familyOf } from './families';
import { rolesOf } from './map-roles';
import { mapSource, meaningfulSource } from './map-source';

withFakeTimers();

async function read(map, registers, quirks = []) {
  const site = siteWith(registers, quirks);
  const readings = await readWith(site, mapSource(map).open(site.limit));
  const roles = rolesOf(map, readings);
  return {
    ...roles,
    values: Object.fromEntries(
      Object.entries(roles.values).map(([key, { exact }]) => [key, exact])
    ),
    points: valuesOf(readings),
    requests: site.device.requests.map(({ address, count }) => `${address}+${count}`),
  };
}
const readFamily = (id, ...rest) => read(familyOf(id), ...rest);

test.each([
  [
    'huawei-sun2000',
    huawei(),
    ['30071+2', '32008+3', '32016+4', '32064+52', '37100+15', '37760+7'],
  ],
  ['sungrow-sh', sungrowSh(), ['5001+35', '5213+29', '5452+1', '12999+80', '5114+2']],
  ['sungrow-sg', sungrowSg(), ['5001+37', '5044+56', '5114+2', '5116+21']],
  ['goodwe-et', goodwe(), ['35103+92', '36004+23', '37006+8']],
  ['eastron-sdm630', eastron(), ['0+18', '52+24']],
])(
  '%s takes one request for each block, and then asks for what it has found fitted',
  async (id, registers, requests) => {
    expect((await readFamily(id, registers)).requests).toEqual(requests);
  }
);

describe('a Huawei', () => {
  const roles = (values) => readFamily('huawei-sun2000', huawei(values));

  test('has a battery and a meter only where it says so', async () => {
    const figures = { 'Battery charge': 41.5, 'Battery power': 900, 'Grid power': -20 };
    const without = await roles(figures);
    expect(Object.keys(without.values).join()).not.toMatch(/charge|battery|grid/);
    expect(await roles({ ...figures, 'Battery state': 2, 'Meter link': 1 })).toMatchObject({
      values: { charge: '41.5', 'battery-power': '900', 'grid-power': '-20' },
      batteryState: 'charging',
      positiveGrid: 'export',
    });
  });

  test('with one phase gives the grid’s voltage, not that of L1', async () => {
    const volts = { 'Grid voltage': 229.7, 'Voltage L1': 235, 'Voltage L2': 199.7 };
    const { values } = await roles(volts);
    expect([values['l1-volts'], values['l2-volts']]).toEqual(['229.7', undefined]);
    expect((await roles({ ...volts, 'Voltage L3': 231 })).values['l1-volts']).toBe('235');
  });

  test('lists no value that is misleading on its model', async () => {
    const site = siteWith(huawei({ 'Grid voltage': 229.7, 'Voltage L1': 235, 'Grid power': 7 }));
    const reader = meaningfulSource(familyOf('huawei-sun2000')).open(site.limit);
    expect(valuesOf(await readWith(site, reader))).toMatchObject({
      'Grid voltage': '229.7',
      'Voltage L1': null,
      'Grid power': null,
      'Battery charge': null,
    });
  });

  test('at night has no frequency or temperature', async () => {
    const { state, values } = await roles({ State: 0xa000, Frequency: 0 });
    expect([state, values.frequency, values.temperature]).toEqual(['asleep', undefined, undefined]);
  });

  test('names its alarm bits, and leaves out markers and unknown states', async () => {
    const { alarms, values, state } = await roles({
      'Alarm word 1': 0xffff,
      'Alarm word 2': 0b1001,
      'AC power': 0x7fffffff,
      State: 0x0999,
    });
    expect(alarms).toEqual(['Leakage current too high (code 2051)', 'Too hot (code 2063)']);
    expect([values.power, state]).toEqual([undefined, null]);
  });
});

describe('a Sungrow', () => {
  test('gives its low word first, and its energy in Wh', async () => {
    const registers = sungrowSg({ 'Energy total': 70000 }).set('input', 5030, [5082, 0]);
    expect(await readFamily('sungrow-sg', registers)).toMatchObject({
      values: { power: '5082', energy: '70000000' },
      state: 'producing',
      positiveGrid: 'import',
    });
  });

  test.each([499, 4990])('gives 49.9 Hz as %i', async (raw) => {
    const string = await readFamily('sungrow-sg', sungrowSg().set('input', 5035, [raw]));
    const hybrid = await readFamily('sungrow-sh', sungrowSh().set('input', 5035, [raw]));
    expect([string.points.Frequency, hybrid.values.frequency]).toEqual(['49.9', '49.9']);
  });

  test('has a fault code only in a fault', async () => {
    const alarmsIn = async (State) =>
      (await readFamily('sungrow-sg', sungrowSg({ 'Fault code': 17, State }))).alarms;
    expect([await alarmsIn(0), await alarmsIn(0x5500)]).toEqual([
      [],
      ['Uneven grid voltages (code 17)'],
    ]);
  });

  test('without a neutral gives line voltages', async () => {
    const { values } = await readFamily('sungrow-sg', sungrowSg({ Wiring: 2, 'Voltage L1': 400 }));
    expect([values['l1-line-volts'], values['l1-volts']]).toEqual(['400', undefined]);
  });

  test('discharges above zero, and has no battery where all of it reads 0', async () => {
    const battery = { 'Battery power': 928, 'Battery charge': 97.8 };
    expect((await readFamily('sungrow-sh', sungrowSh(battery))).batteryState).toBe('discharging');
    expect((await readFamily('sungrow-sh', sungrowSh())).values.charge).toBeUndefined();
  });
});

test('a meter without a neutral has no phase voltages, and one that has lost a phase shows it', async () => {
  const voltsOf = async (values) =>
    (await readFamily('eastron-sdm630', eastron(values))).values['l2-volts'];
  expect([await voltsOf({}), await voltsOf({ 'Voltage L1': 230 })]).toEqual([undefined, '0']);
});

describe('named values', () => {
  const registers = new RegisterMap()
    .set('holding', 0, [65535, 0xc000, 0x45da, 0b100])
    .set('holding', 9, [25])
    .set('coil', 3, [1]);

  test('have no markers, and one that is refused hides no other', async () => {
    const rows = [
      namedValue('Count', 0),
      namedValue('Limit', 1, { type: 'float32', order: 'low-first' }),
      namedValue('Absent', 5),
      namedValue('Quarter', 9, { multiplier: '-0.25' }),
      namedValue('Relay', 3, { table: 'coil' }),
    ];
    expect((await read({ rows }, registers)).points).toEqual({
      Count: '65535',
      Limit: '7000',
      Absent: '(unreadable)',
      Quarter: '-6.25',
      Relay: '1',
    });
  });

  test('with a role give the overview’s units, and claim no sign or state', async () => {
    const rows = [
      namedValue('Output', 9, { multiplier: '0.1', unit: 'kW', role: 'power' }),
      namedValue('Store', 9, { unit: 'W', role: 'battery-power' }),
      namedValue('Mode', 9, { role: 'state' }),
      namedValue('Errors', 3, { role: 'alarm' }),
    ];
    expect(await read({ rows }, registers)).toMatchObject({
      kind: 'inverter',
      values: { power: '2500', 'battery-power': '25' },
      alarms: ['Errors, bit 2'],
      state: null,
      batteryState: null,
      positiveBattery: undefined,
    });
  });
});
