import { unitLink } from '@/discovery/identify/link';
import { ModbusClient } from '@/modbus/client';
import { builtInDefinition } from '@/sunspec/catalog';
import { encodeReading } from '@/points/encode';
import { rangeSource } from '@/points/range-source';
import { ModelReader } from '@/sunspec/model-reader';
import { ReadLimit } from '@/points/read-limit';
import { openNodeSocket } from '@tools/sockets/node-socket';
import { inspectCommand, jsonLines, runChecked } from '@tools/sockets/process';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { mbpollRead } from './mbpoll';
import { startPymodbus } from './pymodbus';

const UNIT = 7;
const series = (length, valueAt) => Array.from({ length }, (_, index) => valueAt(index));
const COILS = series(2000, (index) => Number(index % 3 === 0));
const DISCRETES = series(2000, (index) => Number(index % 5 < 2));
const HOLDING = series(125, (index) => 0xffff - index * 257);
const INPUT = series(125, (index) => index * 509);
const image = new SunSpecImage([
  commonModel(),
  { id: 103, values: { W: 1234, W_SF: -1 } },
  { id: 123, values: { WMaxLimPct: 10000, WMaxLimPct_SF: -2, OutPFSet: 1000, OutPFSet_SF: -3 } },
]);

let server;
const client = new ModbusClient(openNodeSocket);

beforeAll(async () => {
  const sunSpec = image.get('holding', 40000, image.end + 2 - 40000);
  const tables = {
    coil: { 0: COILS, 3000: [0, 0, 0] },
    discrete: { 0: DISCRETES },
    input: { 0: INPUT },
    holding: { 0: HOLDING, 1000: series(125, () => 0), 40000: sunSpec, 65535: [42] },
  };
  server = await startPymodbus(tables, UNIT);
  await client.connect(server.host, server.port, 5000);
});
afterAll(async () => {
  await client.close();
  await server?.stop();
});

describe('reads from pymodbus', () => {
  it.each([
    [1, 'readCoils', COILS.map(Boolean)],
    [2, 'readDiscrete', DISCRETES.map(Boolean)],
    [3, 'readHolding', HOLDING],
    [4, 'readInput', INPUT],
  ])('function %i, %s: one value, an odd run and the longest', async (_, call, values) => {
    expect(await client[call](UNIT, 0, 1)).toEqual(values.slice(0, 1));
    expect(await client[call](UNIT, 5, 11)).toEqual(values.slice(5, 16));
    expect(await client[call](UNIT, 0, values.length)).toEqual(values);
  });

  it('the last address', async () => {
    expect(await client.readHolding(UNIT, 65535, 1)).toEqual([42]);
  });

  it('an exception, after which the connection still works', async () => {
    await expect(client.readHolding(UNIT, 500, 1)).rejects.toMatchObject({
      fault: { kind: 'exception', code: 2 },
    });
    expect(client.isOpen).toBe(true);
    expect(await client.readInput(UNIT, 1, 1)).toEqual([509]);
  });

  it('a SunSpec device, through the inspect command', async () => {
    const address = `${server.host}:${server.port}`;
    const command = inspectCommand('connect', address, `--unit=${UNIT}`, '--values', '--json');
    expect(jsonLines(await runChecked(command))).toMatchObject([
      { serial: 'A1001', models: [{ id: 1 }, { id: 103, points: { W: '123.4' } }, { id: 123 }] },
    ]);
  });
});

describe('writes to pymodbus, read back by mbpoll', () => {
  it('function 5: a coil, on and off', async () => {
    await client.writeCoil(UNIT, 3001, true);
    expect(await mbpollRead(server, 'coil', 3000, 3)).toEqual([0, 1, 0]);
    await client.writeCoil(UNIT, 3001, false);
    expect(await mbpollRead(server, 'coil', 3000, 3)).toEqual([0, 0, 0]);
  });

  it('function 6: a register', async () => {
    await client.writeRegisters(UNIT, 1000, [0, 0, 0]);
    await client.writeRegister(UNIT, 1001, 0xbeef);
    expect(await mbpollRead(server, 'holding', 1000, 3)).toEqual([0, 0xbeef, 0]);
  });

  it('function 16: the longest run of registers', async () => {
    const words = series(123, (index) => index * 521 + 1);
    await client.writeRegisters(UNIT, 1001, words);
    expect(await mbpollRead(server, 'holding', 1001, 124)).toEqual([...words, 0]);
  });

  it.each([
    ['int32', '-123456789', -123456789],
    ['float32', '49,75', 49.75],
  ])('a value of type %s', async (type, typed, stored) => {
    const source = rangeSource({ table: 'holding', address: 1010, count: 2 }, type);
    const [reading] = await source.open(new ReadLimit()).read(unitLink(client, UNIT).read);
    await client.writeRegisters(UNIT, 1010, encodeReading(typed, reading).value.words);
    expect(await mbpollRead(server, type, 1010)).toEqual([stored]);
  });

  // The addresses are those of model 123 after models 1 and 103, counted from its definition.
  it.each([
    ['WMaxLimPct', '62.5', 40127, 6250],
    ['OutPFSet', '-0.95', 40132, 0x10000 - 950],
  ])('the scaled point %s', async (path, typed, address, word) => {
    const reader = new ModelReader(image.model(123), builtInDefinition(123), new ReadLimit());
    const readPoint = async () =>
      (await reader.read(unitLink(client, UNIT).read)).find(({ slot }) => slot.path === path);

    const { slot, words } = encodeReading(typed, await readPoint()).value;
    await client.writeRegister(UNIT, slot.start, words[0]);

    expect(await mbpollRead(server, 'holding', address)).toEqual([word]);
    expect((await readPoint()).value.exact).toBe(typed);
  });

  it('an exception for an address outside the map', async () => {
    await expect(client.writeRegister(UNIT, 500, 1)).rejects.toMatchObject({
      fault: { kind: 'exception', code: 2 },
    });
  });
});
