// The native half of react-native-tcp-socket, as its Objective-C and its patched Java behave.
// Import this before the package, which looks for its native half as it loads.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const EVENT_NAMES = ['connect', 'data', 'end', 'error', 'close', 'written'];

/** One native socket, with the moves that the network and the device can make on it. */
export class NativeConnection {
  readonly written: number[][] = [];
  noDelay = false;
  discardsOnClose = false;
  /** For each write, whether the app's end would have dropped it. */
  readonly discardable: boolean[] = [];
  state: 'connecting' | 'open' | 'failed' | 'unstarted' | 'closed' = 'connecting';
  /** Whether the app closed it while it was open, which is what sends FIN. */
  closedWhileOpen = false;
  /** Calls that reached the native side after it had let the socket go. */
  readonly lateCalls: string[] = [];

  constructor(
    private readonly id: number,
    readonly options: { host: string; port: number; connectTimeout?: number; interface?: string }
  ) {}

  accept(): void {
    this.state = 'open';
    this.emit('connect', { connection: { remoteAddress: this.options.host } });
  }

  send(bytes: number[]): void {
    this.emit('data', { data: Buffer.from(bytes).toString('base64') });
  }

  /** A failed connect or a reset. iOS closes by itself; Android waits to be told. */
  fail(error: string | null): void {
    this.state = 'failed';
    this.emit('error', { error });
    if (Platform.OS === 'ios') this.close();
  }

  /** iOS reports a connect that it could not start, and never closes that socket. */
  failToStart(error: string): void {
    this.state = 'unstarted';
    this.emit('error', { error });
  }

  hangUp(): void {
    if (Platform.OS === 'ios') this.close();
    else this.emit('end');
  }

  emit(name: string, fields: object = {}): void {
    // Events cross from a native thread, so none arrives inside the call that caused it.
    setTimeout(() => DeviceEventEmitter.emit(name, { id: this.id, ...fields }), 0);
  }

  close(): void {
    if (this.state === 'unstarted') return;
    this.closedWhileOpen = this.state === 'open';
    this.state = 'closed';
    this.emit('close');
  }
}

const connections = new Map<number, NativeConnection>();

function callOn(id: number, name: string, call: (connection: NativeConnection) => void): void {
  const connection = connections.get(id)!;
  if (connection.state !== 'closed') return call(connection);
  connection.lateCalls.push(name);
  if (Platform.OS === 'ios') connection.emit('error', { error: `no client found with id ${id}` });
}

NativeModules.TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect(id: number, _host: string, _port: number, options: NativeConnection['options']) {
    connections.set(id, new NativeConnection(id, options));
  },
  setNoDelay(id: number, noDelay: boolean) {
    callOn(id, 'setNoDelay', (connection) => (connection.noDelay = noDelay));
  },
  discardOnClose(id: number, discards: boolean) {
    callOn(id, 'discardOnClose', (connection) => (connection.discardsOnClose = discards));
  },
  write(id: number, base64: string, msgId: number) {
    callOn(id, 'write', (connection) => {
      connection.written.push([...Buffer.from(base64, 'base64')]);
      connection.discardable.push(connection.discardsOnClose);
      connection.emit('written', { msgId });
    });
  },
  end: (id: number) => callOn(id, 'end', (connection) => connection.close()),
  destroy: (id: number) => callOn(id, 'destroy', (connection) => connection.close()),
};

export function newestConnection(): NativeConnection {
  return [...connections.values()].at(-1)!;
}

export function socketListenerCount(): number {
  return EVENT_NAMES.reduce((count, name) => count + DeviceEventEmitter.listenerCount(name), 0);
}
