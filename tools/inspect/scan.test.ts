import { StandInDevice } from '../stand-in/device';
import * as quirks from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { commonModel, SunSpecImage } from '../stand-in/sunspec-image';
import { inspectOver, jsonOver } from './test-host';

const inverter = () => new SunSpecImage([commonModel()]);
const plain = () => new RegisterMap().set('holding', 40000, [1, 2]);
const rowsOf = (lines, host) => lines.filter((line) => line.host === host);

describe('a mixed range', () => {
  let lines;
  beforeAll(async () => {
    const ports = {
      '127.0.8.7:502': new StandInDevice({ 1: inverter() }),
      '127.0.8.8:502': 'silent',
      '127.0.8.11:502': new StandInDevice({ 1: plain() }),
      '127.0.8.12:502': new StandInDevice({ 1: plain(), 126: inverter() }),
      '127.0.8.13:502': new StandInDevice({}, [quirks.mute()]),
      '127.0.8.14:502': new StandInDevice({}, [quirks.gateway(0x0b)]),
    };
    lines = await jsonOver(ports, 'scan', '127.0.8.7', '127.0.8.14', '--timeout', '300');
  });

  it('lists a device at once, and again with its maker', () => {
    const row = {
      host: '127.0.8.7',
      port: 502,
      kind: 'sunspec',
      unitId: 1,
      latencyMs: expect.any(Number),
      atMs: expect.any(Number),
    };
    expect(rowsOf(lines, '127.0.8.7')).toEqual([
      row,
      expect.objectContaining({ ...row, manufacturer: 'Acme' }),
    ]);
  });

  it('does not repeat a row that has not changed', () => {
    expect(rowsOf(lines, '127.0.8.11')).toMatchObject([{ kind: 'modbus', unitId: 1 }]);
  });

  it('changes a row to the unit that has SunSpec', () => {
    const rows = rowsOf(lines, '127.0.8.12');
    expect(rows[0]).toMatchObject({ kind: 'modbus', unitId: 1 });
    expect(rows.at(-1)).toMatchObject({ kind: 'sunspec', unitId: 126, manufacturer: 'Acme' });
  });

  it('gives the cause for an open port without a device', () => {
    expect(rowsOf(lines, '127.0.8.13')).toMatchObject([{ kind: 'error', cause: 'no-reply' }]);
    expect(rowsOf(lines, '127.0.8.14')).toMatchObject([{ kind: 'modbus', cause: 'no-unit' }]);
  });

  it('gives no row to a host that is silent or refuses', () => {
    expect([...rowsOf(lines, '127.0.8.8'), ...rowsOf(lines, '127.0.8.9')]).toEqual([]);
  });

  it('closes with the totals and the hosts that refused, in address order', () => {
    expect(lines.at(-1)).toEqual({
      state: 'done',
      probed: 8,
      total: 8,
      refused: ['127.0.8.9', '127.0.8.10'],
      atMs: expect.any(Number),
    });
  });
});

it('takes --port and --unit', async () => {
  const ports = { '127.0.8.1:1502': new StandInDevice({ 3: inverter() }) };
  const lines = await jsonOver(ports, 'scan', '127.0.8.1', '127.0.8.1', '--port=1502', '--unit=3');
  expect(lines.at(-2)).toMatchObject({ kind: 'sunspec', unitId: 3 });
});

it('tries a host that refuses 502 on 1502 and 6607, and none that refuses another port', async () => {
  const ports = { '127.0.8.1:1502': new StandInDevice({ 1: inverter() }) };
  expect((await jsonOver(ports, 'scan', '127.0.8.1', '127.0.8.1')).slice(-2)).toMatchObject([
    { host: '127.0.8.1', port: 1502, manufacturer: 'Acme' },
    { state: 'done', probed: 1, total: 1, refused: ['127.0.8.1'] },
  ]);
  expect(await jsonOver(ports, 'scan', '127.0.8.1', '127.0.8.1', '--port=503')).toHaveLength(1);
});

it('finishes one host before the next with --concurrency 1', async () => {
  const ports = {
    '127.0.8.1:502': new StandInDevice({ 1: inverter() }, [quirks.slow(50)]),
    '127.0.8.2:502': new StandInDevice({ 1: inverter() }),
  };
  const lines = await jsonOver(ports, 'scan', '127.0.8.1', '127.0.8.2', '--concurrency', '1');
  expect(lines.flatMap(({ host }) => host?.at(-1) ?? [])).toEqual(['1', '1', '2', '2']);
});

it('prints for people without --json, and succeeds when it finds nothing', async () => {
  const ports = { '127.0.8.1:502': new StandInDevice({ 1: inverter() }) };
  const found = await inspectOver(ports, 'scan', '127.0.8.1', '127.0.8.2');
  expect(found.stdout).toContainEqual(expect.stringMatching(/^127\.0\.8\.1 .*SunSpec +Acme S5$/));

  const nothing = await inspectOver({}, 'scan', '127.0.8.1', '127.0.8.2');
  expect(nothing.status).toBe(0);
  expect(nothing.stdout[0]).toContain('2/2');
});
