import { inspect } from '@/discovery/identify/inspect';
import { ConnectionPool } from '@/modbus/pool';
import { Site, TRIPPING_UNIT, WEAK_UNIT } from './site';

let site;
let pool;

beforeEach(() => {
  jest.useFakeTimers();
  site = new Site();
  pool = new ConnectionPool(site.network.openSocket);
});
afterEach(() => jest.useRealTimers());

const at = (octet, changes = {}) => ({
  host: `192.0.2.${octet}`,
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  pauseMs: 0,
  framing: 'tcp',
  ...changes,
});

async function settled(promise) {
  await Promise.all([promise.catch(() => {}), jest.runAllTimersAsync()]);
  return promise;
}
const look = (target) => settled(inspect(pool, target));
const run = (octet, job) => settled(pool.run(at(octet), {}, job));
const addressOf = (model, path) => site.devices.inverter.units[1].slot(model, path).start;
const readInverter = (model, path, count = 1) =>
  run(10, async (client) => {
    const words = await client.readHolding(1, addressOf(model, path), count);
    return words.reduce((value, word) => value * 0x10000 + word);
  });
const writeInverter = (model, path, value) =>
  run(10, (client) => client.writeRegister(1, addressOf(model, path), value));

const INVERTER_MODELS = [1, 103, 120, 121, 123, 160];

test.each([
  [at(10), INVERTER_MODELS],
  [at(10, { unitId: 200 }), [1, 203]],
  [at(20), [1, 203]],
  [at(30), [1, 802, 124, 64900]],
  [at(50, { port: 1502 }), INVERTER_MODELS],
  [at(60, { unitId: 126 }), INVERTER_MODELS],
  [at(70, { timeoutMs: 2000 }), [1, 203]],
  [at(90, { unitId: 12 }), INVERTER_MODELS],
  [at(95, { framing: 'rtu' }), [1, 203]],
])('%j lists the models %j', async (target, ids) => {
  expect((await look(target)).models.map(({ id }) => id)).toEqual(ids);
});

test.each([
  [40, { kind: 'modbus' }],
  [60, { kind: 'modbus' }],
  [70, { fault: { kind: 'timeout' } }],
  [1, { fault: { reason: 'refused' } }],
  [50, { fault: { reason: 'refused' } }],
  [99, { fault: { reason: 'timeout' } }],
])('with the default settings, .%i gives %j', async (octet, expected) => {
  expect(await look(at(octet))).toMatchObject(expected);
});

test('Modbus can be switched on and off', async () => {
  const refused = { fault: { reason: 'refused' } };
  expect(await look(at(80))).toMatchObject(refused);
  site.switchModbus(true);
  expect(await look(at(80))).toMatchObject({ kind: 'sunspec' });
  site.switchModbus(false);
  expect(await look(at(80))).toMatchObject(refused);
});

test("the inverter's power moves and its energy grows", async () => {
  const [watts, energy] = [await readInverter(103, 'W'), await readInverter(103, 'WH', 2)];
  expect(await readInverter(103, 'W')).not.toBe(watts);
  expect(await readInverter(103, 'WH', 2)).toBeGreaterThan(energy);
});

test('the inverter obeys its power limit, and refuses a write to a measurement', async () => {
  await writeInverter(123, 'WMaxLimPct', 250);
  await writeInverter(123, 'WMaxLim_Ena', 1);
  expect(await readInverter(103, 'W')).toBe(2500);
  await expect(writeInverter(103, 'W', 1)).rejects.toMatchObject({ fault: { code: 2 } });
});

test('the inverter’s timer ends its limit', async () => {
  await writeInverter(123, 'WMaxLimPct', 250);
  await writeInverter(123, 'WMaxLimPct_RvrtTms', 60);
  await writeInverter(123, 'WMaxLim_Ena', 1);
  jest.advanceTimersByTime(50000);
  expect(await readInverter(103, 'W')).toBe(2500);
  jest.advanceTimersByTime(10000);
  expect(await readInverter(103, 'W')).toBeGreaterThan(5000);
});

test('the generic device has all four tables', async () => {
  const tables = await run(40, async (client) => [
    await client.readCoils(1, 0, 2000),
    await client.readDiscrete(1, 0, 2000),
    await client.readInput(1, 0, 125),
    await client.readHolding(1, 75, 125),
    await client.readHolding(1, 40100, 1),
  ]);
  expect(tables.map(({ length }) => length)).toEqual([2000, 2000, 125, 125, 1]);
});

test('still answers after a century, and has kept no history', async () => {
  jest.advanceTimersByTime(100 * 365 * 24 * 3600 * 1000);
  for (const octet of [10, 20, 30]) expect((await look(at(octet))).kind).toBe('sunspec');
  expect(site.network.attempts).toEqual([]);
  expect(Object.values(site.devices).flatMap(({ requests }) => requests)).toEqual([]);
});

const readPark = (unitId, model, path) =>
  run(90, async (client) => {
    const { start } = site.devices.gateway.units[unitId].slot(model, path);
    return (await client.readHolding(unitId, start, 1))[0];
  });

test('the park’s weak inverter has a dead string, and reports nothing', async () => {
  const share = (await readPark(WEAK_UNIT, 103, 'W')) / (await readPark(2, 103, 'W'));
  expect(share).toBeCloseTo(0.56, 1);
  expect(await readPark(WEAK_UNIT, 160, 'module[1].DCA')).toBe(0);
  expect([await readPark(WEAK_UNIT, 103, 'St'), await readPark(WEAK_UNIT, 103, 'Evt1')]).toEqual([
    4, 0,
  ]);
});

test('another trips for six seconds, after L2 has passed 253 V', async () => {
  const startedAt = Date.now();
  const image = site.devices.gateway.units[TRIPPING_UNIT];
  const seen = [];
  for (const second of [68, 70, 76]) {
    await jest.advanceTimersByTimeAsync(startedAt + 1000 * second - Date.now());
    void pool.run(at(90), { closeAfter: true }, (client) =>
      client.readHolding(TRIPPING_UNIT, 40000, 2)
    );
    await jest.advanceTimersByTimeAsync(500);
    const [volts, state, alarms] = ['PhVphB', 'St', 'Evt1'].map((path) => {
      const { start, point } = image.slot(103, path);
      return image.get('holding', start + point.size - 1)[0];
    });
    seen.push([volts > 2530, state, alarms]);
  }
  expect(seen).toEqual([
    [true, 4, 0],
    [false, 7, 1 << 10],
    [false, 4, 0],
  ]);
});
