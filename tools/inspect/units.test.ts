import { inverter, plainRegisters } from '@testing/protocol';
import { StandInDevice } from '../stand-in/device';
import { rtuBridge, slowGateway } from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const served = (quirks = []) => ({
  [`${HOST}:502`]: new StandInDevice({ 3: inverter({ SN: 'A3' }), 45: plainRegisters() }, quirks),
});

test('prints each device as it is found, then a closing line', async () => {
  const atMs = expect.any(Number);
  expect(await jsonOver(served(), 'units', HOST)).toMatchObject([
    { unitId: 3, kind: 'sunspec', manufacturer: 'Acme', serial: 'A3', atMs },
    { unitId: 45, kind: 'modbus', atMs },
    { state: 'done', asked: 247, atMs },
  ]);
});

test('takes a list and a framing, and prints for people', async () => {
  const args = ['units', HOST, '--units', '3', '--framing', 'rtu'];
  const { stdout } = await inspectOver(served([rtuBridge()]), ...args);
  expect(stdout).toEqual(['Unit 3    Acme S5  A3', expect.stringMatching(/^Done: 1\/1 in/)]);
});

test('asks for another register, where a device answers only its own', async () => {
  const counter = new RegisterMap().set('input', 3000, [7]);
  const gateway = new StandInDevice({ 80: counter }, [slowGateway({ silentAddress: true })]);
  const units = (...more) => jsonOver({ [`${HOST}:502`]: gateway }, 'units', HOST, ...more);
  expect(await units()).toMatchObject([{ state: 'done' }]);
  expect(await units('--table', 'Input', '--address', '0xBB8', '--count', '1')).toMatchObject([
    { unitId: 80, kind: 'modbus' },
    { state: 'done', asked: 247 },
  ]);
});

test.each([
  [['--table', 'inputs'], /one of holding, input/],
  [['--address', '65535'], /65535/],
])('%j is invalid input', async (options, message) => {
  const { status, stderr } = await inspectOver({}, 'units', HOST, ...options);
  expect([status, stderr]).toEqual([2, [expect.stringMatching(message)]]);
});

test('a host that refuses is not called done', async () => {
  expect(await jsonOver({}, 'units', HOST)).toMatchObject([
    { state: 'failed', asked: 0, cause: 'refused' },
  ]);
});

test('a bad list is invalid input', async () => {
  expect(await inspectOver({}, 'units', HOST, '--units', '1-300')).toEqual({
    status: 2,
    stdout: [],
    stderr: ['“1-300” is outside 1–255'],
  });
});
