import { parseArgs } from 'node:util';
import { DEFAULTS } from '@/discovery/input';
import { USUAL_MARKER } from '@/discovery/units/landmarks';
import { ALL_UNITS, formatUnitList } from '@/discovery/units/unit-list';
import { InvalidInput } from './output';

export const USAGE = `Usage: npm run -s inspect -- COMMAND
  connect HOST [LINK] [--unit N] [--values] [--overview] [--map FILE [ANSWERS]] [--json]
  units HOST [LINK] [--units 1-12,31] [--table NAME] [--address N] [--count N] [--json]
  snapshot HOST [LINK] [--unit N] [--anonymous] [--json]
  scan START END [--port N] [--unit N] [--timeout MS] [--concurrency N] [--json]
  survey START END [--port N] [--unit N] [--timeout MS] [--concurrency N] [--json]
  model FILE [--json]
  map FILE [ANSWERS] [--json]
LINK is any of --port N, --timeout MS, --pause MS and --framing tcp|rtu
ANSWERS is an --answer QUESTION=OPTION for each question that the file leaves open`;

const OPTIONS = {
  port: { type: 'string', default: String(DEFAULTS.port) },
  unit: { type: 'string', default: String(DEFAULTS.unitId) },
  units: { type: 'string', default: formatUnitList(ALL_UNITS) },
  table: { type: 'string', default: USUAL_MARKER.table },
  address: { type: 'string', default: String(USUAL_MARKER.address) },
  count: { type: 'string', default: String(USUAL_MARKER.count) },
  timeout: { type: 'string', default: String(DEFAULTS.timeoutMs) },
  pause: { type: 'string', default: '0' },
  framing: { type: 'string', default: 'tcp' },
  concurrency: { type: 'string', default: String(DEFAULTS.concurrency) },
  values: { type: 'boolean', default: false },
  overview: { type: 'boolean', default: false },
  map: { type: 'string' },
  answer: { type: 'string', multiple: true },
  anonymous: { type: 'boolean', default: false },
  json: { type: 'boolean', default: false },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

const LINK = ['port', 'timeout', 'pause', 'framing'] as const;
const RANGE = ['port', 'unit', 'timeout', 'concurrency', 'json'] as const;

const COMMANDS = [
  {
    name: 'connect',
    operands: 1,
    takes: [...LINK, 'unit', 'values', 'overview', 'map', 'answer', 'json'],
  },
  { name: 'units', operands: 1, takes: [...LINK, 'units', 'table', 'address', 'count', 'json'] },
  { name: 'snapshot', operands: 1, takes: [...LINK, 'unit', 'anonymous', 'json'] },
  { name: 'scan', operands: 2, takes: RANGE },
  { name: 'survey', operands: 2, takes: RANGE },
  { name: 'model', operands: 1, takes: ['json'] },
  { name: 'map', operands: 1, takes: ['answer', 'json'] },
] as const;

export interface CommandLine {
  command: (typeof COMMANDS)[number]['name'] | 'help';
  operands: string[];
  options: Options;
}

export function parseCommandLine(args: string[]): CommandLine {
  // Not strict, so that a value such as -1 reaches the app's own validation and message.
  const parsed = parseArgs({ args, options: OPTIONS, strict: false, tokens: true });
  const [name, ...operands] = parsed.positionals;
  const options = parsed.values as Options;
  if (options.help) return { command: 'help', operands, options };

  const command = COMMANDS.find((each) => each.name === name);
  if (!command) throw new InvalidInput(USAGE);
  for (const token of parsed.tokens) {
    if (token.kind !== 'option') continue;
    const option = command.takes.find((each) => each === token.name);
    if (!option) throw new InvalidInput(`${name} has no option ${token.rawName}\n${USAGE}`);
    const needsValue = OPTIONS[option].type === 'string';
    if (needsValue !== (token.value !== undefined)) {
      throw new InvalidInput(`${token.rawName} takes ${needsValue ? 'a' : 'no'} value\n${USAGE}`);
    }
  }
  if (operands.length !== command.operands) throw new InvalidInput(USAGE);
  return { command: command.name, operands, options };
}
