import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';
import { inspect } from '@/discovery/identify/inspect';
import { targetsOf } from '@/discovery/scan/range';
import { scan } from '@/discovery/scan/scan';
import { ModbusClient } from '@/modbus/client';
import { faultOf } from '@/modbus/errors';
import { ConnectionPool } from '@/modbus/pool';
import { openNodeSocket } from '../sockets/node-socket';
import { mute } from '../stand-in/quirks';
import { serveOverTcp } from '../stand-in/tcp';
import { MAX_SOCKETS } from './bridge';
import { routeSockets } from './routing';
import { servePreview } from './server';
import { Site } from './site';

const SETTINGS = { port: 502, unitId: 1, timeoutMs: 1000, pauseMs: 0, framing: 'tcp' };
const OPEN_INVERTER = { id: 1, type: 'open', host: '192.0.2.10', port: 502, timeoutMs: 1000 };

let folder, site, tcp, server;

async function serve(port = 0) {
  const openSocket = routeSockets({ site: site.network.openSocket, tcp });
  server = await servePreview({ folder, port, openSocket });
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'preview-'));
  writeFileSync(join(folder, 'index.html'), 'the app');
  site = new Site({ keepsHistory: true });
  tcp = jest.fn();
  await serve();
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

async function until(isDone) {
  while (!isDone()) await sleep(5);
}

async function connectBridge(options = { origin: server.url }) {
  const page = new WebSocket(`${server.url}/bridge`, options);
  await once(page, 'open');
  return page;
}

const nextReport = async (page) => JSON.parse((await once(page, 'message'))[0]);

/** The browser's own half of the bridge, loaded as a fresh page would. */
function loadPageSockets() {
  globalThis.location = new URL(server.url);
  globalThis.WebSocket = class extends WebSocket {
    constructor(url) {
      super(url, { origin: server.url });
      this.on('error', () => {});
    }
  };
  jest.resetModules();
  return jest.requireActual('@/platform/socket.web').openSocket;
}

function recorder() {
  const log = [];
  const onData = () => log.push('data');
  const onFailure = (reason) => log.push(reason);
  return { log, onData, onFailure, onOpen: () => log.push('open'), onEnd: () => log.push('end') };
}

describe('the server', () => {
  const request = async (path, headers = {}) =>
    (await once(get(server.url + path, { headers }), 'response'))[0];

  test.each(['/', '/device/3', '/device/192.0.2.10'])('serves the app at %s', async (path) => {
    const response = await request(path);
    expect(String(await response.toArray())).toBe('the app');
    expect(response.headers).toMatchObject({
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-embedder-policy': 'require-corp',
    });
  });

  test('refuses a page request under another name', async () => {
    expect((await request('/', { host: 'other.example' })).statusCode).toBe(403);
  });

  test.each([
    ['no origin', {}],
    ['another site', { origin: 'http://other.example' }],
    ['another local port', { origin: 'http://127.0.0.1:1' }],
    ['another name', { origin: 'http://other.example', headers: { host: 'other.example' } }],
  ])('refuses the bridge to %s', async (_, options) => {
    await expect(connectBridge(options)).rejects.toThrow('403');
  });
});

describe('the bridge', () => {
  test('ignores malformed messages', async () => {
    const page = await connectBridge();
    const hosts = ['127.example', '0177.0.0.1', '127.0.0.256', '::1', 7, null];
    const commands = [
      ...hosts.map((host) => ({ ...OPEN_INVERTER, host })),
      ...[0, 65536, 1.5, '502'].map((port) => ({ ...OPEN_INVERTER, port })),
      { ...OPEN_INVERTER, id: 'one' },
      { id: 1, type: 'write', bytes: 'text' },
      { id: 9, type: 'write', bytes: [1] },
      { id: 9, type: 'close' },
      null,
      [],
    ];
    ['', '{', Buffer.from([0xff, 0])].forEach((message) => page.send(message));
    [...commands, OPEN_INVERTER, OPEN_INVERTER].forEach((each) => page.send(JSON.stringify(each)));

    expect(await nextReport(page)).toEqual({ id: 1, type: 'open' });
    expect(site.network.attempts).toEqual([{ host: '192.0.2.10', port: 502 }]);
    expect(tcp).not.toHaveBeenCalled();
  });

  test('drops a page that sends too much, and serves the next', async () => {
    const first = await connectBridge();
    first.send('x'.repeat(100_000));
    await once(first, 'close');
    const second = await connectBridge();
    second.send(JSON.stringify(OPEN_INVERTER));
    expect(await nextReport(second)).toEqual({ id: 1, type: 'open' });
  });

  test("limits a page's sockets, and closes them when it goes", async () => {
    const page = await connectBridge();
    for (let id = 0; id <= MAX_SOCKETS; id++) {
      page.send(JSON.stringify({ ...OPEN_INVERTER, id, host: '192.0.2.99' }));
    }
    expect(await nextReport(page)).toEqual({ id: MAX_SOCKETS, type: 'failure', reason: 'other' });
    expect(site.network.sockets.open).toBe(MAX_SOCKETS);
    page.terminate();
    await until(() => site.network.sockets.open === 0);
  });
});

describe("the page's sockets", () => {
  test('scan the site 64 wide', async () => {
    site.network.remove('192.0.2.70');
    const pool = new ConnectionPool(loadPageSockets());
    const range = { start: '192.0.2.1', end: '192.0.2.80' };
    const found = {};
    await scan(pool, targetsOf({ ...SETTINGS, ...range }), {
      concurrency: 64,
      onResult: ({ target, inspection }) => (found[target.host.split('.')[3]] = inspection.kind),
      onRefused: () => {},
      onProgress: () => {},
    });
    const sunspec = { 10: 'sunspec', 20: 'sunspec', 30: 'sunspec', 60: 'sunspec' };
    expect(found).toEqual({ ...sunspec, 40: 'modbus', 45: 'modbus' });
    expect(site.network.sockets.open).toBe(0);
  });

  test('reach real TCP on loopback, and end it with FIN', async () => {
    tcp.mockImplementation(openNodeSocket);
    const served = await serveOverTcp(site.devices.meter);
    const pool = new ConnectionPool(loadPageSockets());
    const found = await inspect(pool, { ...SETTINGS, host: '127.0.0.1', port: served.port });
    await pool.releaseAll();
    await served.close();
    expect(found.models.map(({ id }) => id)).toEqual([1, 203]);
    expect(site.devices.meter.counts).toMatchObject({ connections: 1, resets: 0 });
  });

  test('end with a reset when a write gets no reply', async () => {
    tcp.mockImplementation(openNodeSocket);
    const { meter } = site.devices;
    meter.quirks = [mute()];
    const served = await serveOverTcp(meter);
    const client = new ModbusClient(loadPageSockets());
    await client.connect('127.0.0.1', served.port, 5000);
    const write = client.writeRegister(1, 40068, 2).catch(faultOf);
    await until(() => meter.writes.length > 0);
    await client.close();
    await until(() => meter.links.size === 0);
    await served.close();
    expect([await write, meter.counts.resets]).toEqual([{ kind: 'dropped' }, 1]);
  });

  test('end with a reset when the page goes in mid-write, so that the write cannot land later', async () => {
    tcp.mockImplementation(openNodeSocket);
    const { meter } = site.devices;
    meter.quirks = [mute()];
    const served = await serveOverTcp(meter);
    const sending = jest.spyOn(WebSocket.prototype, 'send');
    const client = new ModbusClient(loadPageSockets());
    await client.connect('127.0.0.1', served.port, 5000);
    const write = client.writeRegister(1, 40068, 2).catch(faultOf);
    await until(() => meter.writes.length > 0);
    sending.mock.contexts[0].terminate();
    sending.mockRestore();
    await until(() => meter.links.size === 0);
    await served.close();
    expect([await write, meter.counts.resets]).toEqual([{ kind: 'dropped' }, 1]);
  });

  test('report nothing after close', async () => {
    const events = recorder();
    await loadPageSockets()(OPEN_INVERTER, 1000, events).close();
    await sleep(30);
    expect(events.log).toEqual([]);
    expect(site.network.sockets.open).toBe(0);
  });

  test('end when the server stops, and open again once it is back', async () => {
    const openSocket = loadPageSockets();
    const [open, pending, later] = [recorder(), recorder(), recorder()];
    openSocket(OPEN_INVERTER, 1000, open);
    openSocket({ host: '192.0.2.99', port: 502 }, 1000, pending);
    await until(() => open.log.length > 0);
    await server.close();
    await until(() => pending.log.length > 0);
    await serve(Number(new URL(server.url).port));
    openSocket(OPEN_INVERTER, 1000, later);
    await until(() => later.log.length > 0);
    expect([open.log, pending.log, later.log]).toEqual([['open', 'end'], ['other'], ['open']]);
  });
});
