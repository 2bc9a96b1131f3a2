import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { goodwe, huawei, sungrowSh } from '@testing/maps';
import { finish, plainRegisters, withFakeTimers } from '@testing/protocol';
import { StandInDevice } from '../stand-in/device';
import { loadCaptures, REFERENCE_MAPS, registersOfCapture } from '../stand-in/map-image';
import { StandInNetwork } from '../stand-in/network';
import { identifies, silentAddress } from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { runInspect } from './run';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const folder = mkdtempSync(join(tmpdir(), 'inspect-map-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileWith(content) {
  const path = join(folder, 'heater.csv');
  writeFileSync(path, content);
  return path;
}
const HEATER = `name;table;address;type;multiplier;unit;role
Output;holding;0x10;U16;0,001;kW;power
Absent;holding;9000;U16;;;`;

async function connect(device, ...options) {
  const [line] = await jsonOver({ [`${HOST}:502`]: device }, 'connect', HOST, ...options);
  return line;
}
const serving = (registers, ...quirks) => new StandInDevice({ 1: registers }, quirks);

test('map prints a file as parsed', async () => {
  const [{ rows }] = await jsonOver({}, 'map', fileWith(HEATER));
  expect(rows).toMatchObject([
    { name: 'Output', address: 16, type: 'uint16', multiplier: '0.001', role: 'power' },
    { name: 'Absent', address: 9000, multiplier: '1', role: null },
  ]);
});

test.each([['map'], ['connect', HOST, '--map']])(
  '%s refuses a bad file by its line, and sends nothing',
  async (...command) => {
    const device = serving(plainRegisters());
    const file = fileWith(HEATER.replace('9000', 'x'));
    const outcome = await inspectOver({ [`${HOST}:502`]: device }, ...command, file);
    expect(outcome).toMatchObject({
      status: 2,
      stdout: [],
      stderr: [expect.stringMatching(/^Line 3: /)],
    });
    expect(device.counts.connections).toBe(0);
  }
);

test('a recognised device stays generic in kind, and gains its identity and map', async () => {
  expect(await connect(serving(huawei()))).toEqual({
    kind: 'modbus',
    manufacturer: 'Huawei',
    modelName: 'SUN2000-10KTL-M1',
    serial: 'HV2100000001',
    firmware: 'V100R001',
    map: { id: 'huawei-sun2000' },
    suggestions: [],
  });
});

test.each([
  ['scan', HOST, HOST],
  ['units', HOST, '--units', '1'],
])('%s lists a device as generic, and then with its make', async (...command) => {
  const lines = await jsonOver({ [`${HOST}:502`]: serving(goodwe()) }, ...command);
  expect(lines.map(({ manufacturer }) => manufacturer)).toEqual([undefined, 'GoodWe', undefined]);
  expect(lines.at(-1)).toMatchObject({ state: 'done' });
});

test('a hybrid’s overview has its inverter, meter and battery', async () => {
  const registers = sungrowSh({ 'Grid power': -40, 'Battery power': -900, 'Battery charge': 61.5 });
  expect((await connect(serving(registers), '--overview')).overview).toMatchObject([
    { role: 'inverter', state: 'producing', alarms: [], values: { power: '5082' } },
    { role: 'meter', values: { 'grid-power': '-40' } },
    { role: 'battery', state: 'charging', values: { charge: '61.5', 'battery-power': '-900' } },
  ]);
});

test.each([
  ['ETU', ['input-idle']],
  ['ETT', []],
])('a string without current on a GoodWe %s gives the notes %j', async (series, notes) => {
  const registers = goodwe({
    'Serial number': `98000${series}000W0001`,
    'String 1 voltage': 640,
    'String 1 current': 5,
    'String 2 voltage': 640,
  });
  expect((await connect(serving(registers), '--overview')).overview[0].notes).toEqual(notes);
});

test('a file is read in the place of a built-in map', async () => {
  const registers = goodwe().set('holding', 16, [1016]);
  const options = ['--map', fileWith(HEATER), '--values', '--overview'];
  const { map, overview, serial } = await connect(serving(registers), ...options);
  expect(map).toEqual({ id: 'heater', points: { Output: '1.016' }, unreadable: ['Absent'] });
  expect(overview).toMatchObject([{ role: 'inverter', values: { power: '1016' } }]);
  expect(serial).toBe('98000ETU000W0001');
});

describe('on the fake clock, since the checks wait out each silence', () => {
  withFakeTimers();

  test('--map reads a device that answers only at its own addresses', async () => {
    const args = ['connect', HOST, '--map', fileWith(HEATER), '--values', '--json'];
    const connectTo = async (registers) => {
      const [network, log] = [new StandInNetwork(), jest.fn()];
      network.add(HOST, 502, serving(registers, silentAddress()));
      await finish(runInspect(args, network.openSocket, { log, error: log }));
      return JSON.parse(log.mock.lastCall[0]);
    };
    const own = await connectTo(new RegisterMap().set('holding', 0x10, [1016]));
    expect(own).toMatchObject({ kind: 'modbus', map: { points: { Output: '1.016' } } });
    expect(await connectTo(new RegisterMap())).toMatchObject({ kind: 'error', cause: 'no-reply' });
  });
});

test('a device that no map fits is asked for its identification', async () => {
  const says = identifies({ vendor: 'Acme', product: 'Heater 3', revision: '1.2' });
  expect(await connect(serving(plainRegisters(), says), '--values')).toEqual({
    kind: 'modbus',
    manufacturer: 'Acme',
    modelName: 'Heater 3',
    serial: null,
    firmware: '1.2',
    suggestions: [],
  });
});

const captures = loadCaptures();
if (captures.length === 0) test.skip('captures of real devices (no reference data)', () => {});
else {
  describe.each(captures)('$name', (capture) => {
    const { family, unitId, expected } = capture;
    // The meter's capture lacks its holding registers, and so its wiring.
    const holding = { ...(family === 'eastron-sdm630' && { 10: '40400000' }), ...capture.holding };
    const read = (...options) => {
      const device = new StandInDevice({ [unitId]: registersOfCapture({ ...capture, holding }) });
      return connect(device, '--unit', String(unitId), '--values', ...options);
    };

    test('gives its values by the built-in map', async () => {
      const { map } = await read();
      expect(map).toMatchObject({ id: family, points: expected });
    });

    test('gives the same by the reference file', async () => {
      const { map } = await read('--map', join(REFERENCE_MAPS, `${family}.csv`));
      expect(map.points).toMatchObject(expected);
    });
  });
}
