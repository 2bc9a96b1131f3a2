import { join } from 'node:path';
import { unitLink } from '@/discovery/identify/link';
import { ModbusClient } from '@/modbus/client';
import { encodeReading } from '@/points/encode';
import { rangeSource } from '@/points/range-source';
import { ReadLimit } from '@/points/read-limit';
import { WORD_ORDERS } from '@/points/slot';
import { openNodeSocket } from '@tools/sockets/node-socket';
import { jsonLines, runChecked } from '@tools/sockets/process';
import { startPymodbus } from './pymodbus';

const VALUES = {
  uint32: '5082',
  int32: '-123456789',
  float32: '7000.5',
  uint64: '18364758544493064720',
  int64: '-81985529216486896',
  float64: '-1234.56789',
};
const CASES = Object.entries(VALUES).flatMap(([format, value]) =>
  WORD_ORDERS.map((order) => [format, value, order])
);
const STRIDE = 10;

let server, payloads;
const client = new ModbusClient(openNodeSocket);

beforeAll(async () => {
  const script = join(__dirname, 'pymodbus_payloads.py');
  [payloads] = jsonLines(await runChecked(['/usr/bin/python3', script, JSON.stringify(CASES)]));
  const holding = Object.fromEntries(payloads.map((words, index) => [index * STRIDE, words]));
  server = await startPymodbus({ holding });
  await client.connect(server.host, server.port, 5000);
});
afterAll(async () => {
  await client.close();
  await server?.stop();
});

test.each(CASES.map((each, index) => [...each, index]))(
  'the %s %s, %s, is read and encoded as pymodbus lays it out',
  async (format, value, order, index) => {
    const range = { table: 'holding', address: index * STRIDE, count: payloads[index].length };
    const reader = rangeSource(range, format, order).open(new ReadLimit());
    const [reading] = await reader.read(unitLink(client, 1).read);
    expect(reading.value.exact).toBe(value);
    expect(encodeReading(value, reading).value.words).toEqual(payloads[index]);
  }
);
