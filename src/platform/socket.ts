import { NativeModules, Platform } from 'react-native';
import TcpSockets from 'react-native-tcp-socket';

import { isOnSubnet } from '@/discovery/subnet';
import type { CloseMode, ConnectFailure, OpenSocket } from '@/modbus/socket';

import { confirmingDenials } from './confirmDenial';
import { classifyConnectFailure } from './connectFailure';
import { currentWifi } from './network';

const CLOSE_WITHIN_MS = 400;

const openOnce: OpenSocket = ({ host, port }, timeoutMs, events) => {
  const startedAt = performance.now();
  const socket = new TcpSockets.Socket();
  let stage: 'connecting' | 'open' | 'over' = 'connecting';
  let released = false;
  let closeMode: CloseMode = 'orderly';
  let closeTimer: ReturnType<typeof setTimeout> | undefined;
  let announceRelease: () => void;
  const whenReleased = new Promise<void>((resolve) => (announceRelease = resolve));

  function release(): void {
    released = true;
    clearTimeout(closeTimer);
    // The package does this only on `close`, which iOS omits when a connect cannot even start.
    socket._unregisterEvents();
    socket.removeAllListeners();
    announceRelease();
  }

  function shutDown(): void {
    stage = 'over';
    if (released || closeTimer !== undefined) return;
    closeTimer = setTimeout(release, CLOSE_WITHIN_MS);
    // Unlike `end`, this also stops a pending connect. Either ends a connection that is open, or
    // opened a moment ago, with FIN.
    socket.destroy();
  }

  function setCloseMode(mode = closeMode): void {
    if (stage !== 'open' || mode === closeMode) return;
    closeMode = mode;
    // A method of our patch, which the package's JavaScript does not know.
    NativeModules.TcpSockets.discardOnClose(socket._id, mode === 'abortive');
  }

  function reportLoss(cause: ConnectFailure = 'other'): void {
    const stageReached = stage;
    shutDown();
    if (stageReached === 'connecting') events.onFailure(cause);
    if (stageReached === 'open') events.onEnd();
  }

  socket.on('connect', () => {
    if (stage !== 'connecting') return;
    stage = 'open';
    socket.setNoDelay(true);
    events.onOpen();
  });
  socket.on('data', (data) => {
    // Copied out of the package's Buffer, whose `slice` shares memory.
    if (stage === 'open' && typeof data !== 'string') events.onData(new Uint8Array(data));
  });
  // Typed as an Error, but delivered as a string, or as null where Java had no message.
  socket.on('error', (error) => {
    reportLoss(classifyConnectFailure(String(error), performance.now() - startedAt));
  });
  socket.on('end', () => reportLoss());
  socket.on('close', () => {
    release();
    reportLoss();
  });

  socket.connect({
    host,
    port,
    // iOS drops the fraction of a second, and Android waits for ever on zero.
    connectTimeout: Math.max(1, Math.ceil(timeoutMs / 1000)) * 1000,
    ...(needsWifiRoute(host) && { interface: 'wifi' }),
  });

  return {
    write(bytes, mode) {
      setCloseMode(mode);
      if (stage === 'open') socket.write(bytes);
    },
    close(mode) {
      setCloseMode(mode);
      shutDown();
      return whenReleased;
    },
  };
};

export const openSocket = confirmingDenials(openOnce);

/** Android routes over mobile data while Wi-Fi has no internet, even to a host on that Wi-Fi. */
function needsWifiRoute(host: string): boolean {
  const wifi = currentWifi();
  return Platform.OS === 'android' && wifi !== null && isOnSubnet(host, wifi);
}
