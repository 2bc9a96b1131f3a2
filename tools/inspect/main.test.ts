import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jsonLines, PROJECT_ROOT, runCommand } from '../sockets/process';
import { StandInDevice } from '../stand-in/device';
import { commonModel, SunSpecImage } from '../stand-in/sunspec-image';
import { serveOverTcp } from '../stand-in/tcp';
import { inspectOver } from './test-host';

describe('invalid input ends with status 2 and a message on standard error', () => {
  it.each([
    ['connect inverter.local', 'IP address, not its name'],
    ['connect 127.0.8.256', '256 is too large'],
    ['connect 127.0.8.1 --port 0', 'Port must be a whole number from 1 to 65535'],
    ['connect 127.0.8.1 --unit 256', 'Unit ID must be a whole number from 0 to 255'],
    ['connect 127.0.8.1 --unit -1', 'Unit ID must be a whole number from 0 to 255'],
    ['connect 127.0.8.1 --timeout 99', 'Timeout must be a whole number from 100 to 10000 ms'],
    ['connect 127.0.8.1 --pause soon', 'Pause must be a whole number'],
    ['scan 127.0.0.0 127.0.7.255', 'Range too large (max 1024)'],
    ['scan 127.0.8.9 127.0.8.1', 'The end address comes before the start address'],
    [
      'scan 127.0.8.1 127.0.8.9 --concurrency 65',
      'Concurrency must be a whole number from 1 to 64',
    ],
    ['scan 127.0.8.1 127.0.8.9 --pause 100', 'scan has no option --pause'],
    ['connect 127.0.8.1 --write', 'connect has no option --write'],
    ['connect 127.0.8.1 --port', '--port takes a value'],
    ['connect 127.0.8.1 --values=no', '--values takes no value'],
    ['connect', 'Usage:'],
    ['scan 127.0.8.1', 'Usage:'],
    ['model a.json b.json', 'Usage:'],
    ['write 127.0.8.1', 'Usage:'],
    ['--json', 'Usage:'],
  ])('%s', async (line, message) => {
    const { status, stdout, stderr } = await inspectOver({}, ...line.split(' '));
    expect({ status, stdout }).toEqual({ status: 2, stdout: [] });
    expect(stderr[0]).toContain(message);
  });
});

it('prints its usage on --help', async () => {
  const { status, stdout } = await inspectOver({}, '--help');
  expect(status).toBe(0);
  expect(stdout[0]).toContain('Usage:');
});

describe('npm run -s inspect', () => {
  const SCRIPT = ['run', '-s', 'inspect', '--'];
  const npmInspect = (...args) => runCommand(['npm', ...SCRIPT, ...args]);
  let served;
  beforeAll(async () => {
    const image = new SunSpecImage([commonModel(), { id: 103, values: { W: 1234, W_SF: -1 } }]);
    served = await serveOverTcp(new StandInDevice({ 1: image }));
  });
  afterAll(() => served.close());

  it.concurrent('connects and prints one line', async () => {
    const port = String(served.port);
    const finished = await npmInspect('connect', '127.0.0.1', '--port', port, '--values', '--json');
    expect(finished.status).toBe(0);
    expect(jsonLines(finished)).toMatchObject([
      { kind: 'sunspec', models: [{ id: 1 }, { id: 103, points: { W: '123.4' } }] },
    ]);
  });

  it.concurrent('scans', async () => {
    const port = String(served.port);
    const finished = await npmInspect('scan', '127.0.0.1', '127.0.0.1', '--port', port, '--json');
    expect(finished.status).toBe(0);
    expect(jsonLines(finished).slice(-2)).toMatchObject([
      { host: '127.0.0.1', manufacturer: 'Acme' },
      { state: 'done', probed: 1, total: 1 },
    ]);
  });

  it.concurrent('exits with status 2 on invalid input', async () => {
    expect(await npmInspect('scan', '127.0.0.0', '127.0.7.255', '--json')).toMatchObject({
      status: 2,
      lines: [],
      stderr: expect.stringContaining('Range too large (max 1024)'),
    });
  });

  it('finds a model file from the folder where it was typed', () => {
    const cwd = mkdtempSync(join(tmpdir(), 'inspect-'));
    try {
      const model = { id: 64900, group: { points: [{ name: 'W', type: 'int16' }] } };
      writeFileSync(join(cwd, 'meter.json'), JSON.stringify(model));
      const args = ['--prefix', PROJECT_ROOT, ...SCRIPT, 'model', 'meter.json', '--json'];
      expect(JSON.parse(execFileSync('npm', args, { cwd, encoding: 'utf8' })).id).toBe(64900);
    } finally {
      rmSync(cwd, { recursive: true });
    }
  });
});
