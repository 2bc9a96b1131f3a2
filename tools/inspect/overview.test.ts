import { solarEdge } from '@testing/hybrids';
import { StandInDevice } from '../stand-in/device';
import { loadImageFiles, REFERENCE_DATA, registersOf } from '../stand-in/image-files';
import { refuseWhen } from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { commonModel, SunSpecImage } from '../stand-in/sunspec-image';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const serving = (registers, unitId = 1, quirks = []) => ({
  [`${HOST}:502`]: new StandInDevice({ [unitId]: registers }, quirks),
});
const resultOf = async (ports, ...options) =>
  (await jsonOver(ports, 'connect', HOST, '--overview', ...options))[0];

const hotInverter = () =>
  new SunSpecImage([
    commonModel(),
    { id: 103, values: { W: 472, W_SF: 1, PhVphA: 2319, V_SF: -1, St: 5, Evt1: 1 << 7 } },
    { id: 203, values: { W: -1340, W_SF: 0 } },
  ]);

test('a SolarEdge that is silent about its battery gives no solar power', async () => {
  const silent = refuseWhen(({ request }) => request.address >= 57600, 'silence');
  const { flow } = await resultOf(serving(solarEdge(), 1, [silent]));
  expect(flow).toEqual({ grid: '250', house: '930' });
});

test('each part is given with its exact values', async () => {
  expect((await resultOf(serving(hotInverter()))).overview).toEqual([
    {
      role: 'inverter',
      state: 'limited',
      alarms: ['OVER_TEMP'],
      notes: [],
      values: { power: '4720', 'l1-volts': '231.9' },
    },
    { role: 'meter', state: null, alarms: [], notes: [], values: { power: '-1340' } },
  ]);
});

test('people get the words of Device Detail', async () => {
  const { stdout } = await inspectOver(serving(hotInverter()), 'connect', HOST, '--overview');
  expect(stdout.join('\n').replaceAll('\u00a0', ' ')).toContain(
    [
      'Inverter: Limited',
      '  Too hot. The inverter reports OVER_TEMP.',
      '  AC power: 4.72 kW',
      '  L1: 231.9 V',
      'Meter',
      '  Power: −1.34 kW',
    ].join('\n')
  );
});

test('a generic device has no part', async () => {
  const result = await resultOf(serving(new RegisterMap().set('holding', 0, [1, 2, 3])));
  expect(result).toMatchObject({ kind: 'modbus', overview: [] });
});

test('the values of a model that is refused are left out', async () => {
  const image = hotInverter();
  const { start } = image.slot(103, 'W');
  const holdsPower = ({ request }) =>
    request.address <= start && request.address + request.count > start;
  const { overview } = await resultOf(serving(image, 1, [refuseWhen(holdsPower)]));
  expect(overview.map(({ values }) => values)).toEqual([
    { 'l1-volts': '231.9' },
    { power: '-1340' },
  ]);
});

const producing = { role: 'inverter', state: 'producing', alarms: [], notes: [] };
/** Each part with some of its values, and how many DC inputs it has. */
const REAL = {
  'dersec-emulator': [
    [
      {
        ...producing,
        values: { power: '9800', rating: '10000', 'l3-watts': '3500', temperature: '55' },
      },
      2,
    ],
    [{ role: 'battery', state: null, values: { charge: '0' } }, 0],
  ],
  'eltek-theia-he-t': [[{ ...producing, values: { power: '1991', 'dc1-volts': '450' } }, 1]],
  'fimer-pvs': [
    [{ ...producing, values: { power: '141380', rating: '185000', 'dc10-amps': '12.9' } }, 12],
  ],
  'fronius-ig-plus-v3': [[{ ...producing, values: { power: '37', energy: '139' } }, 1]],
  'measurlogic-dts-dc': [],
  'mersen-hmmc6a-combiner': [
    [{ role: 'combiner', alarms: ['DISCONNECTED', 'FUSE_FAULT', 'TEMP'] }, 0],
  ],
  'outback-axs-port': [
    [{ ...producing, state: 'asleep', values: { power: '0', temperature: '24' } }, 1],
  ],
  'power-one-pvi-central-50': [[{ ...producing, state: null, values: { power: '24229' } }, 1]],
  'rainwise-pvmet-200': [],
  'sma-sunnyboy-3.6-day': [
    [{ ...producing, values: { power: '3680', energy: '30388530', 'dc2-volts': '242' } }, 2],
  ],
  'sma-sunnyboy-3.6-night': [[{ ...producing, state: null, values: { energy: '30847780' } }, 0]],
  'solaredge-2012-with-modules': [[{ ...producing, values: { power: '0', 'l2-volts': '226' } }, 1]],
  'veris-e51c2-meter': [
    [
      {
        role: 'meter',
        state: null,
        alarms: ['M_EVENT_Under_Voltage', 'M_EVENT_Low_PF'],
        values: { power: '0' },
      },
      0,
    ],
  ],
  'veris-ea10-combiner': [],
};

const images = loadImageFiles();
const inputsOf = ({ values }) =>
  new Set(Object.keys(values).flatMap((role) => role.match(/^dc\d+/) ?? [])).size;

if (images.length === 0) {
  console.warn(`Skipping the register images: there are none in ${REFERENCE_DATA}`);
  it.skip('the overview of each register image is right', () => {});
} else {
  const overviewOf = async (name) => {
    const image = images.find((each) => each.name === name);
    const ports = serving(registersOf(image), image.unitId);
    return (await resultOf(ports, `--unit=${image.unitId}`)).overview;
  };

  it.each(Object.entries(REAL))('the overview of %s is right', async (name, parts) => {
    const overview = await overviewOf(name);
    expect(overview).toMatchObject(parts.map(([part]) => part));
    expect(overview.map(inputsOf)).toEqual(parts.map(([, inputs]) => inputs));
  });

  it('what a device does not give is not there as 0', async () => {
    const [night] = await overviewOf('sma-sunnyboy-3.6-night');
    expect(night.values).toEqual({ energy: '30847780', rating: '3680' });
    const [meter] = await overviewOf('veris-e51c2-meter');
    expect(meter.values).not.toHaveProperty('energy');
  });

  it.each(images)('every figure of $name is a value of one of its points', async (image) => {
    const values = image.expected.models.flatMap(({ points }) => Object.values(points ?? {}));
    const figures = (await overviewOf(image.name)).flatMap((part) => Object.values(part.values));
    expect(figures.filter((figure) => !values.includes(figure))).toEqual([]);
  });
}
