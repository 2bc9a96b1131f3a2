import { inspectCommand, jsonLines } from '@tools/sockets/process';
import { withSite } from '@tools/sockets/site';
import { describeInNamespace } from './in-namespace';

const host = '127.0.8.10';
const DEFAULTS = { port: 502, unitId: 1, timeoutMs: 1000, pauseMs: 0 };
const device = (changes) => ({ devices: [{ host, port: 502, ...changes }] });
const silentPort = { silentPorts: [{ host, port: 502 }] };
const NOTHING = { devices: [] };

const REFUSED = { kind: 'none', cause: 'refused' };
const FILTERED = { kind: 'none', cause: 'filtered' };
const NO_REPLY = { kind: 'error', cause: 'no-reply' };
const DROPPED = { kind: 'error', cause: 'dropped' };
const NO_UNIT = { kind: 'modbus', cause: 'no-unit' };
const notModbus = (words) => ({
  kind: 'error',
  cause: 'not-modbus',
  message: expect.stringContaining(words),
});

// The slowest come first, since only a few run at once.
const WITHOUT_CURE = [
  ['a port that never replies', device({ quirks: [['mute']] }), NO_REPLY],
  ['a host that hangs up on each request', device({ quirks: [['hangUpEvery', 1]] }), DROPPED],
  [
    'a host that resets each connection',
    device({ quirks: [['switchedOff', 'accept-and-drop']] }),
    DROPPED,
  ],
  ['a silent host', { ...NOTHING, silentHosts: [host] }, { kind: 'none', cause: 'unreachable' }],
  ['a host with only a web port', { ...device({ port: 443 }), silentHosts: [host] }, FILTERED],
  ['a firewall on the port', { ...NOTHING, ...silentPort }, FILTERED],
  ['Modbus switched off', NOTHING, REFUSED],
  [
    'a web server',
    device({ quirks: [['otherProtocol', 'HTTP/1.1 400 Bad Request\r\n\r\n']] }),
    notModbus('another protocol'),
  ],
  ['a transparent bridge', device({ quirks: [['echo']] }), notModbus('echo')],
  ['a word too many', device({ quirks: [['wrongCount', 1]] }), notModbus('wrong size')],
  ['transaction 0', device({ quirks: [['zeroTransaction']] }), notModbus('transaction ID')],
  ['a gateway with an unusual unit', device({ unitId: 42 }), NO_UNIT],
];

const WITH_CURE = [
  ['a dongle deaf at first', device({ quirks: [['deafAtFirst']] }), NO_REPLY, { pauseMs: 2500 }],
  ['a slow device', device({ quirks: [['slow', 1500]] }), NO_REPLY, { timeoutMs: 5000 }],
  [
    'a device that ignores other units',
    device({ unitId: 126, quirks: [['silentUnit']] }),
    NO_REPLY,
    { unitId: 126 },
  ],
  [
    'a device on 6607, unit 0, deaf at first',
    device({ port: 6607, unitId: 0, quirks: [['silentUnit'], ['deafAtFirst']] }),
    REFUSED,
    { port: 6607, unitId: 0, pauseMs: 2500 },
  ],
  [
    'a host that hangs up on 502 and answers on 1502',
    { devices: [...device({ quirks: [['hangUpEvery', 1]] }).devices, { host, port: 1502 }] },
    DROPPED,
    { port: 1502 },
  ],
  ['a device on 1502', device({ port: 1502 }), REFUSED, { port: 1502 }],
  [
    'a device on 1502, unit 71',
    device({ port: 1502, unitId: 71 }),
    REFUSED,
    { port: 1502, unitId: 71 },
  ],
  [
    'a device on 1502 behind a firewall',
    { ...device({ port: 1502 }), silentHosts: [host] },
    FILTERED,
    { port: 1502 },
  ],
  ['exception 0A', device({ unitId: 100, quirks: [['gateway', 0x0a]] }), NO_UNIT, { unitId: 100 }],
  ['exception 0B', device({ unitId: 200, quirks: [['gateway', 0x0b]] }), NO_UNIT, { unitId: 200 }],
  [
    'SunSpec on unit 126 only',
    device({ unitId: 126, plainUnitIds: [1] }),
    { kind: 'modbus' },
    { unitId: 126 },
  ],
];

async function connect(site, ...options) {
  const lines = jsonLines(await site.run(inspectCommand('connect', host, '--json', ...options)));
  expect(lines).toHaveLength(1);
  return lines[0];
}

describeInNamespace('inspect connect over real sockets', () => {
  it.concurrent.each(WITHOUT_CURE)('gives the cause for %s', (_, plan, expected) =>
    withSite(plan, async (site) => {
      expect(await connect(site)).toMatchObject({ ...expected, suggestions: [] });
    })
  );

  it.concurrent.each(WITH_CURE)('suggests what connects for %s', (_, plan, expected, cure) =>
    withSite(plan, async (site) => {
      const result = await connect(site);
      expect(result).toMatchObject({ ...expected, suggestions: [{ ...DEFAULTS, ...cure }] });
      expect(result.cause).toBe(expected.cause);

      const [{ port, unitId, timeoutMs, pauseMs }] = result.suggestions;
      const where = [`--port=${port}`, `--unit=${unitId}`];
      const taken = await connect(site, ...where, `--timeout=${timeoutMs}`, `--pause=${pauseMs}`);
      expect(taken).toMatchObject({ kind: 'sunspec', serial: host, partial: false });
    })
  );
});
