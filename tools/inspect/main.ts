import { parseArgs } from 'node:util';
import { DEFAULTS, parseTarget } from '@/discovery/input';
import { parseScan } from '@/discovery/range';
import { ConnectionPool } from '@/modbus/pool';
import { openNodeSocket } from '../sockets/node-socket';
import { connectCommand } from './connect';
import { modelCommand } from './model';
import { InvalidInput, printer, valid } from './output';
import { scanCommand } from './scan';

const USAGE = `Usage: npm run -s inspect -- COMMAND
  connect HOST [--port N] [--unit N] [--timeout MS] [--pause MS] [--values] [--json]
  scan START END [--port N] [--unit N] [--timeout MS] [--concurrency N] [--json]
  model FILE [--json]`;

const OPTIONS = {
  port: { type: 'string', default: String(DEFAULTS.port) },
  unit: { type: 'string', default: String(DEFAULTS.unitId) },
  timeout: { type: 'string', default: String(DEFAULTS.timeoutMs) },
  pause: { type: 'string', default: '0' },
  concurrency: { type: 'string', default: String(DEFAULTS.concurrency) },
  values: { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

async function run(pool: ConnectionPool): Promise<void> {
  const { values: options, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command, first = '', second = ''] = positionals;
  const print = printer(options.json);
  const shared = { port: options.port, unitId: options.unit, timeoutMs: options.timeout };

  if (options.help) return console.log(USAGE);
  if (command === 'connect' && positionals.length === 2) {
    const target = valid(parseTarget({ ...shared, host: first, pauseMs: options.pause }));
    return connectCommand(pool, target, options.values, print);
  }
  if (command === 'scan' && positionals.length === 3) {
    const fields = { ...shared, start: first, end: second, concurrency: options.concurrency };
    return scanCommand(pool, valid(parseScan(fields)), print);
  }
  if (command === 'model' && positionals.length === 2) return modelCommand(first, print);
  throw new InvalidInput(USAGE);
}

const pool = new ConnectionPool(openNodeSocket);
void run(pool)
  .catch((error: NodeJS.ErrnoException) => {
    if (!(error instanceof InvalidInput) && !error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
    console.error(error.message);
    process.exitCode = 2;
  })
  .finally(() => pool.releaseAll());
