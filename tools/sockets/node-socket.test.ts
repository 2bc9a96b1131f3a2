import { once } from 'node:events';
import { createServer } from 'node:net';
import { ModbusClient } from '@/modbus/client';
import { Cancelled } from '@/utils/async';
import { openNodeSocket } from './node-socket';

const HOST = '127.0.0.1';
let server;
let client;

/** `ending` tells how the first connection ends, as the device sees it. */
async function listen(onRequest = (_socket) => {}, options = {}) {
  server = createServer(options);
  const ending = new Promise((resolve) =>
    server.once('connection', (socket) => {
      socket.once('data', () => onRequest(socket));
      socket.on('end', () => resolve('FIN'));
      socket.on('error', ({ code }) => resolve(code));
      server.once('done', () => socket.destroy());
    })
  );
  await once(server.listen(0, HOST), 'listening');
  return { port: server.address().port, ending };
}

beforeEach(() => void (client = new ModbusClient(openNodeSocket)));
afterEach(async () => {
  await client.close();
  server.emit('done');
  await once(server.close(), 'close');
});

it('ends with FIN when a reply times out', async () => {
  const { port, ending } = await listen();
  await client.connect(HOST, port, 200);
  await expect(client.readHolding(1, 0, 1)).rejects.toMatchObject({ fault: { kind: 'timeout' } });
  expect(await ending).toBe('FIN');
});

it('ends with a reset when a write times out', async () => {
  const { port, ending } = await listen();
  await client.connect(HOST, port, 200);
  await expect(client.writeRegister(1, 0, 1)).rejects.toMatchObject({ fault: { kind: 'timeout' } });
  expect(await ending).toBe('ECONNRESET');
});

it('finishes closing when the device hangs up on a write', async () => {
  const { port } = await listen((socket) => socket.end());
  await client.connect(HOST, port, 1000);
  await expect(client.writeRegister(1, 0, 1)).rejects.toMatchObject({ fault: { kind: 'dropped' } });
  await expect(client.close()).resolves.toBeUndefined();
});

it('ends with FIN when a request is cancelled', async () => {
  const controller = new AbortController();
  const { port, ending } = await listen(() => controller.abort());
  await client.connect(HOST, port, 5000, { signal: controller.signal });
  await expect(client.readHolding(1, 0, 1)).rejects.toBeInstanceOf(Cancelled);
  expect(await ending).toBe('FIN');
});

it('ends with FIN when it is cancelled with bytes still unread', async () => {
  const controller = new AbortController();
  const { port, ending } = await listen((socket) => {
    socket.write(Buffer.alloc(1024));
    controller.abort();
  });
  await client.connect(HOST, port, 5000, { signal: controller.signal });
  await expect(client.readHolding(1, 0, 1)).rejects.toBeInstanceOf(Cancelled);
  expect(await ending).toBe('FIN');
});

it('ends with FIN a connection that opens just as it is given up', async () => {
  const { port, ending } = await listen();
  const onOpen = jest.fn();
  const socket = openNodeSocket({ host: HOST, port }, 1000, { onOpen });
  // Node starts a connect on the next tick, and hears of its success a turn later.
  await new Promise(process.nextTick);
  await socket.close();
  expect(onOpen).not.toHaveBeenCalled();
  expect(await ending).toBe('FIN');
});

it('finishes closing when the device never closes its own end', async () => {
  const { port, ending } = await listen(undefined, { allowHalfOpen: true });
  await client.connect(HOST, port, 1000);
  await client.close();
  expect(await ending).toBe('FIN');
});

it('reports a reset as the end of the connection', async () => {
  const { port } = await listen((socket) => socket.resetAndDestroy());
  await client.connect(HOST, port, 1000);
  await expect(client.writeRegister(1, 0, 1)).rejects.toMatchObject({ fault: { kind: 'dropped' } });
});
