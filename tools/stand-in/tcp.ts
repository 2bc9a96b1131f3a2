import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { StandInDevice } from './device';

export interface Served {
  port: number;
  close(): Promise<void>;
}

/** Serves a stand-in over TCP. A listener cannot refuse one client, so it resets that one. */
export async function serveOverTcp(
  device: StandInDevice,
  host = '127.0.0.1',
  port = 0
): Promise<Served> {
  const server = createServer({ noDelay: true }, (socket) => {
    if (device.admit() !== 'accept') return void socket.resetAndDestroy();
    const session = device.accept({
      send: (bytes) => void socket.write(bytes),
      hangUp: () => void socket.destroy(),
    });
    socket.on('data', session.receive);
    socket.on('end', () => session.end(true));
    socket.on('error', () => session.end(false));
  });
  await once(server.listen(port, host), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      device.hangUpAll();
      await once(server.close(), 'close');
    },
  };
}
