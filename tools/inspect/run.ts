import { parseTarget } from '@/discovery/input';
import { parseScan } from '@/discovery/scan/range';
import { t } from '@/i18n';
import { ConnectionPool } from '@/modbus/pool';
import type { OpenSocket } from '@/modbus/socket';
import type { Target } from '@/modbus/target';
import { hasOtherClient, NO_TRAFFIC, withExchange, type Traffic } from '@/modbus/traffic';
import { parseCommandLine, USAGE } from './arguments';
import { connectCommand } from './connect';
import { mapCommand } from './map';
import { modelCommand } from './model';
import {
  adding,
  harmless,
  InvalidInput,
  printer,
  valid,
  type Print,
  type Terminal,
} from './output';
import { scanCommand } from './scan';
import { snapshotCommand } from './snapshot';
import { surveyCommand } from './survey';
import { unitsCommand } from './units';

const INVALID_INPUT_STATUS = 2;

/** Adds to a result that a logger's replies were heard on the way to it. */
function notingOtherClient(print: Print, { host, port }: Target, traffic: () => Traffic): Print {
  const note = { data: { otherClient: true }, lines: [t.traffic.otherClient] };
  return (...result) =>
    adding(print, hasOtherClient(traffic().get(host) ?? NO_TRAFFIC, port) ? [note] : [])(...result);
}

async function dispatch(
  args: string[],
  pool: ConnectionPool,
  traffic: () => Traffic,
  terminal: Terminal
): Promise<void> {
  const { command, operands, options } = parseCommandLine(args);
  const [first = '', second = ''] = operands;
  const print = printer(terminal, options.json);
  const shared = { port: options.port, unitId: options.unit, timeoutMs: options.timeout };
  const link = { ...shared, host: first, pauseMs: options.pause, framing: options.framing };
  const target = (): Target => valid(parseTarget(link));

  switch (command) {
    case 'help':
      return terminal.log(USAGE);
    case 'connect':
      return connectCommand(pool, target(), options, notingOtherClient(print, target(), traffic));
    case 'units':
      return unitsCommand(pool, target(), options, print);
    case 'snapshot':
      return snapshotCommand(pool, target(), { isAnonymous: options.anonymous, traffic }, print);
    case 'scan':
    case 'survey': {
      const fields = { ...shared, start: first, end: second, concurrency: options.concurrency };
      return (command === 'scan' ? scanCommand : surveyCommand)(
        pool,
        valid(parseScan(fields)),
        print
      );
    }
    case 'model':
      return modelCommand(first, print);
    case 'map':
      return mapCommand(first, options.answer, print);
  }
}

/** Runs one command line and gives its exit status, with every socket closed. */
export async function runInspect(
  args: string[],
  openSocket: OpenSocket,
  terminal: Terminal
): Promise<number> {
  let traffic: Traffic = new Map();
  const pool = new ConnectionPool(openSocket, (each) => (traffic = withExchange(traffic, each)));
  try {
    await dispatch(args, pool, () => traffic, terminal);
    return 0;
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    terminal.error(harmless(error.message.split('\n')));
    return INVALID_INPUT_STATUS;
  } finally {
    await pool.releaseAll();
  }
}
