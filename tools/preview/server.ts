import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import type { OpenSocket } from '@/modbus/socket';
import { BRIDGE_PATH } from '@/platform/preview.web';
import { bridgePage } from './bridge';

const HOST = '127.0.0.1';
const MAX_MESSAGE_BYTES = 64 * 1024;

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Another site's name that resolves to loopback must not pass for the preview. */
function isOwnHost({ headers, socket }: IncomingMessage): boolean {
  return [HOST, 'localhost'].some(
    (name) => headers.host === new URL(`http://${name}:${socket.localPort}`).host
  );
}

/** Any page in the browser may ask for a WebSocket to loopback. */
function isOwnPage(request: IncomingMessage): boolean {
  return isOwnHost(request) && request.headers.origin === `http://${request.headers.host}`;
}

/** Serves the web build in `folder`, and the bridge, on loopback. Port 0 takes a free one. */
export async function servePreview(options: {
  folder: string;
  port: number;
  openSocket: OpenSocket;
}): Promise<PreviewServer> {
  // `dev` looks files up on each request, so that the folder can be built or rebuilt later.
  // Without `ignores: false`, a route that ends in an IP address would count as a missing file.
  const serveFile = sirv(options.folder, { dev: true, etag: true, single: true, ignores: false });
  const server = createServer((request, response) => {
    if (!isOwnHost(request)) return void response.writeHead(403).end();
    // expo-sqlite's web build needs a cross-origin isolated page.
    response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
    response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');
    serveFile(request, response);
  });
  await once(server.listen(options.port, HOST), 'listening');

  const bridge = new WebSocketServer({
    server,
    path: BRIDGE_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req }, decide) => decide(isOwnPage(req), 403),
  });
  bridge.on('connection', (page) => bridgePage(page, options.openSocket));

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      const closed = Promise.all([once(bridge, 'close'), once(server, 'close')]);
      bridge.close();
      bridge.clients.forEach((page) => page.terminate());
      server.close().closeAllConnections();
      await closed;
    },
  };
}
