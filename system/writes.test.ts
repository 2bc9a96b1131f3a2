import { connect } from '@/services/device/connect.service';
import { pool } from '@/services/app/network.service';
import { rangeSource } from '@/points/range-source';
import { readPoints } from '@/services/device/session.service';
import { modelSource } from '@/sunspec/model-source';
import { saveEntitlement } from '@/services/app/settings.service';
import { openStorage } from '@/services/app/storage.service';
import { loadSite } from '@/services/site/sites.service';
import { loadWriteLog } from '@/services/write/write-log.service';
import { writeValue } from '@/services/write/write.service';
import { builtInDefinition } from '@/sunspec/catalog';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { mbpollRead } from './mbpoll';
import { startPymodbus } from './pymodbus';

jest.mock('react-native', () => ({}));
jest.mock('@/platform/socket', () => ({
  openSocket: jest.requireActual('@tools/sockets/node-socket').openNodeSocket,
}));
jest.mock('@/platform/database', () => ({
  openDatabase: () => jest.requireActual('@testing/sqlite').SqliteFile.create(),
}));
jest.mock('@/platform/files', () => ({}));
jest.mock('@/platform/permission', () => ({ requestLocalNetwork: async () => true }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const image = new SunSpecImage([
  commonModel(),
  { id: 123, values: { WMaxLimPct: 10000, WMaxLimPct_SF: -2 } },
]);

let server;
let device;

beforeAll(async () => {
  const sunSpec = image.get('holding', 40000, image.end + 2 - 40000);
  const holding = { 100: [5, 5, 5, 5], 40000: sunSpec };
  server = await startPymodbus({ coil: { 10: [0, 0, 0] }, holding }, 7);
  await openStorage();
  await loadSite();
  await saveEntitlement({ plus: true, purchaseId: 'test', unlockToken: 'test', verifiedAt: 0 });
  const { host, port, unitId } = server;
  ({ device } = await connect(
    { host, port, unitId, timeoutMs: 5000, pauseMs: 0, framing: 'tcp' },
    {}
  ));
});
afterAll(async () => {
  await pool.releaseAll();
  await server.stop();
});

async function write(source, typed: string, path?: string, model = null) {
  const readings = await readPoints(device.id, source);
  const reading = readings.find(({ slot }) => slot.path === path) ?? readings[0];
  const subject = { deviceId: device.id, source, reading, model };
  const { entry } = await writeValue(subject, typed, { confirm: async () => true });
  expect(entry).toMatchObject({ result: 'ok', outcome: 'stored' });
  expect(await loadWriteLog(device.id, 1, 0)).toEqual([entry]);
}

const writeRaw = (table, address: number, count: number, format, typed: string) =>
  write(rangeSource({ table, address, count }, format), typed);

describe('the app’s write reaches pymodbus, as mbpoll reads it there', () => {
  test('a coil', async () => {
    await writeRaw('coil', 11, 1, 'uint16', '1');
    expect(await mbpollRead(server, 'coil', 10, 3)).toEqual([0, 1, 0]);
  });

  test('a register', async () => {
    await writeRaw('holding', 101, 1, 'uint16', '7');
    expect(await mbpollRead(server, 'holding', 100, 2)).toEqual([5, 7]);
  });

  test.each([
    ['int32', '-123456789', -123456789],
    ['float32', '-49,75', -49.75],
  ] as const)('a 32-bit value as %s', async (format, typed, value) => {
    await writeRaw('holding', 102, 2, format, typed);
    expect(await mbpollRead(server, format, 102)).toEqual([value]);
  });

  test('a scaled point', async () => {
    const model = device.listing.models[1];
    await write(modelSource(model, builtInDefinition(123)), '62,5', 'WMaxLimPct', model);
    expect(await mbpollRead(server, 'holding', image.slot(123, 'WMaxLimPct').start)).toEqual([
      6250,
    ]);
  });
});
