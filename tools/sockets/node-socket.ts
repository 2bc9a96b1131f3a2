import { connect } from 'node:net';
import type { CloseMode, ConnectFailure, OpenSocket } from '@/modbus/socket';

/** How long a peer gets to answer our FIN with its own. */
const LINGER_MS = 200;

const FAILURES: Record<string, ConnectFailure> = {
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  EHOSTUNREACH: 'no-route',
  EHOSTDOWN: 'no-route',
  ENETUNREACH: 'no-route',
};

export const openNodeSocket: OpenSocket = ({ host, port }, _timeoutMs, events) => {
  const socket = connect({ host, port, noDelay: true });
  const closed = new Promise<void>((resolve) => socket.once('close', () => resolve()));
  let opened = false;
  let silenced = false;
  let closeMode: CloseMode = 'orderly';

  const report = (event: () => void, isLast = false): void => {
    if (silenced) return;
    silenced = isLast;
    event();
  };
  socket.on('connect', () => {
    opened = true;
    report(() => events.onOpen());
  });
  socket.on('data', (bytes: Buffer) => report(() => events.onData(bytes)));
  socket.on('end', () => report(() => events.onEnd(), true));
  socket.on('error', ({ code = '' }: NodeJS.ErrnoException) => {
    // A reset that overtakes the connect event still means that the port was open.
    if (!opened && code === 'ECONNRESET') {
      opened = true;
      report(() => events.onOpen());
    }
    report(() => (opened ? events.onEnd() : events.onFailure(FAILURES[code] ?? 'other')), true);
  });

  return {
    write: (bytes, mode = closeMode) => {
      closeMode = mode;
      socket.write(bytes);
    },
    close: async (mode = closeMode) => {
      silenced = true;
      if (mode === 'abortive' && opened && socket.writable) socket.resetAndDestroy();
      // Closing with unread bytes would send a reset, so an open socket drains first.
      else if (opened) socket.end();
      else socket.destroy();
      const linger = setTimeout(() => socket.destroy(), LINGER_MS);
      await closed;
      clearTimeout(linger);
    },
  };
};
