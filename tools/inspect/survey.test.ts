import { fleet } from '@testing/fleet';
import { StandInDevice } from '../stand-in/device';
import { standInFor } from '../stand-in/planned-device';
import * as quirks from '../stand-in/quirks';
import { inspectOver, jsonOver } from './test-host';

const POWERS = [5000, 5100, 2000, 5200];
const RANGE = ['127.0.8.9', '127.0.8.12'];
const ports = () => ({
  '127.0.8.10:502': standInFor({
    units: POWERS.map((power, index) => ({ unitId: index + 2, make: 'inverter', power })),
  }),
  '127.0.8.11:1502': standInFor({ units: [{ unitId: 1, make: 'eastron', power: 700 }] }),
  '127.0.8.12:502': new StandInDevice({}, [quirks.echo()]),
});

describe('with --json', () => {
  let lines;
  beforeAll(async () => {
    lines = await jsonOver(ports(), 'survey', ...RANGE);
  });
  const lastOf = (host, unitId?) =>
    lines.findLast((line) => line.host === host && line.unitId === unitId);

  it('gives each device its settings, its name and its overview', () => {
    expect(lastOf('127.0.8.10', 3)).toMatchObject({
      port: 502,
      framing: 'tcp',
      kind: 'sunspec',
      manufacturer: 'Acme',
      serial: '21005100',
      overview: [{ role: 'inverter', state: 'producing', values: { power: '5100' } }],
      atMs: expect.any(Number),
    });
    expect(lastOf('127.0.8.11', 1)).toMatchObject({
      port: 1502,
      kind: 'modbus',
      manufacturer: 'Eastron',
      map: { id: 'eastron-sdm630' },
      overview: [{ role: 'meter', values: { power: '700' } }],
    });
  });

  it('gives a cause to each host without a device, and to no other', () => {
    const causes = lines.flatMap(({ host, cause }) => (cause ? `${host} ${cause}` : []));
    expect(causes.sort()).toEqual(['127.0.8.12 not-modbus', '127.0.8.9 refused']);
  });

  it('closes with the inverters’ total and the findings', () => {
    expect(lines.at(-1)).toMatchObject({
      state: 'done',
      power: '17300',
      leftOut: 0,
      findings: [{ host: '127.0.8.10', unitId: 4, id: 'below-peers' }],
      unasked: [],
    });
  });
});

it('says that the total lacks an inverter that gives no power', async () => {
  const units = fleet(2);
  units[2].write(103, { W: -32768 });
  const ports = { '127.0.8.10:502': new StandInDevice(units, [quirks.gateway(0x0b)]) };
  const lines = await jsonOver(ports, 'survey', '127.0.8.10', '127.0.8.10');
  expect(lines.at(-1)).toMatchObject({ power: '5100', leftOut: 1 });
});

it('prints the same for people', async () => {
  const { stdout } = await inspectOver(ports(), 'survey', ...RANGE);
  expect(stdout).toContainEqual(
    expect.stringMatching(/^127\.0\.8\.10:502\/3 +Acme S103 +21005100 +5\.10\skW$/)
  );
  expect(stdout.slice(-3)).toEqual([
    expect.stringMatching(/^Done: 4\/4/),
    expect.stringMatching(/17\.3\d*\skW$/),
    '127.0.8.10:502/4: Low',
  ]);
});
