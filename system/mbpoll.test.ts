import { StandInDevice } from '@tools/stand-in/device';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { serveOverTcp } from '@tools/stand-in/tcp';
import { mbpollRead, mbpollWrite } from './mbpoll';

const VALUES = {
  coil: [1, 0, 0, 1, 1, 0, 1, 0, 1, 1],
  discrete: [0, 1, 1, 0, 0, 0, 0, 1, 1],
  input: [1, 0x8000, 0xffff],
  holding: Array.from({ length: 125 }, (_, index) => index * 509),
};

let registers, device, served, unit;

beforeEach(async () => {
  registers = new SunSpecImage([commonModel(), { id: 113, values: { W: 123.5 } }]);
  for (const [table, values] of Object.entries(VALUES)) registers.set(table, 10, values);
  device = new StandInDevice({ 3: registers });
  served = await serveOverTcp(device);
  unit = { host: '127.0.0.1', port: served.port, unitId: 3 };
});
afterEach(() => served.close());

describe('mbpoll against the stand-in', () => {
  it.each(Object.entries(VALUES))('reads the %s table', async (table, values) => {
    expect(await mbpollRead(unit, table, 10, values.length)).toEqual(values);
  });

  it('reads the SunSpec marker, the first header and a float', async () => {
    expect(await mbpollRead(unit, 'holding', 40000, 4)).toEqual([0x5375, 0x6e53, 1, 66]);
    expect(await mbpollRead(unit, 'float32', registers.slot(113, 'W').start)).toEqual([123.5]);
  });

  it.each([
    [5, 'coil', [1]],
    [6, 'holding', [0xbeef]],
    [16, 'holding', [7, 8, 9]],
  ])('writes with function %i', async (functionCode, table, values) => {
    await mbpollWrite(unit, table, 11, values);
    expect(device.writes).toMatchObject([{ functionCode }]);
    expect(registers.get(table, 11, values.length)).toEqual(values);
  });

  it('understands its exceptions', async () => {
    await expect(mbpollRead(unit, 'holding', 500)).rejects.toThrow('Illegal data address');
    await expect(mbpollRead({ ...unit, unitId: 4 }, 'holding', 10)).rejects.toThrow(
      'Target device failed to respond'
    );
  });
});
