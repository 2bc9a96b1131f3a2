import { ModbusClient } from '@/modbus/client';
import { faultOf } from '@/modbus/errors';
import { FRAMINGS } from '@/modbus/target';
import { openNodeSocket } from '@tools/sockets/node-socket';
import { inspectCommand, jsonLines, runChecked } from '@tools/sockets/process';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { IDENTIFICATION, startPymodbus } from './pymodbus';

const UNIT = 7;
const WORDS = Array.from({ length: 125 }, (_, index) => 0xffff - index * 257);
const BITS = Array.from({ length: 2000 }, (_, index) => Number(index % 3 === 0));
const image = new SunSpecImage([commonModel(), { id: 103, values: { W: 1234, W_SF: -1 } }]);

describe.each(FRAMINGS)("pymodbus's %s framer", (framing) => {
  let server;
  const client = new ModbusClient(openNodeSocket);

  beforeAll(async () => {
    const sunSpec = image.get('holding', 40000, image.end + 2 - 40000);
    const tables = {
      coil: { 0: BITS, 3000: [0] },
      discrete: { 0: BITS },
      input: { 0: WORDS },
      holding: { 0: WORDS, 1000: WORDS, 40000: sunSpec },
    };
    server = await startPymodbus(tables, UNIT, framing);
    await client.connect(server.host, server.port, 5000, { framing });
  });
  afterAll(async () => {
    await client.close();
    await server?.stop();
  });

  it.each([
    ['coil', BITS],
    ['discrete', BITS],
    ['holding', WORDS],
    ['input', WORDS],
  ])('gives the shortest and the longest read of the %s table', async (table, values) => {
    for (const count of [1, values.length]) {
      expect(await client.read(UNIT, { table, address: 0, count })).toEqual(values.slice(0, count));
    }
  });

  it('takes each kind of write', async () => {
    await client.writeCoil(UNIT, 3000, true);
    await client.writeRegister(UNIT, 1000, 7);
    await client.writeRegisters(UNIT, 1001, WORDS.slice(2));
    expect(await client.readCoils(UNIT, 3000, 1)).toEqual([true]);
    expect(await client.readHolding(UNIT, 1000, 124)).toEqual([7, ...WORDS.slice(2)]);
  });

  it('refuses an address with exception 02', async () => {
    const fault = await client.readHolding(UNIT, 500, 1).catch(faultOf);
    expect(fault).toEqual({ kind: 'exception', code: 2 });
  });

  it('identifies itself through function 43/14', async () => {
    expect(await client.readIdentification(UNIT)).toEqual(IDENTIFICATION);
  });

  it('is read by inspect', async () => {
    const link = ['--port', String(server.port), '--framing', framing, '--unit', String(UNIT)];
    const command = inspectCommand('connect', server.host, ...link, '--values', '--json');
    const [{ models }] = jsonLines(await runChecked(command));
    expect(models[1]).toMatchObject({ id: 103, points: { W: '123.4' } });
  });
});
