import { cancellable } from '@/utils/async';
import { ModbusError, type Fault } from './errors';
import type { ReplyDecoder } from './replies';
import type { Endpoint, OpenSocket, Socket, SocketEvents } from './socket';

/** Room for a late reply and a kilobyte of junk several times over. */
const MAX_BYTES_PER_REQUEST = 8192;

type Waiter = Partial<SocketEvents>;

/** One socket, from its connect to its close. It carries one request at a time. */
export class Connection {
  private static count = 0;
  readonly id = ++Connection.count;
  /** Whether a valid reply, an exception included, has come on this socket. */
  hasAnswered = false;
  private state: 'connecting' | 'open' | 'closed' = 'connecting';
  private readonly socket: Socket;
  private waiter: Waiter = {};
  private bytesSinceReply = 0;
  private spokeUnasked = false;
  private closing?: Promise<void>;

  /** `onClosed` reports the end of a socket that had opened. */
  constructor(
    openSocket: OpenSocket,
    endpoint: Endpoint,
    private readonly connectTimeoutMs: number,
    private readonly onClosed: (byPeer: boolean) => void
  ) {
    this.socket = openSocket(endpoint, connectTimeoutMs, {
      onOpen: () => {
        this.state = 'open';
        this.waiter.onOpen?.();
      },
      onFailure: (reason) => this.waiter.onFailure?.(reason),
      onData: (bytes) => {
        this.bytesSinceReply += bytes.length;
        if (this.waiter.onData) this.waiter.onData(bytes.subarray(0, MAX_BYTES_PER_REQUEST + 1));
        else this.onUnaskedBytes();
      },
      onEnd: () => {
        void this.close(true);
        this.waiter.onEnd?.();
      },
    });
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  private get isFlooded(): boolean {
    return this.bytesSinceReply > MAX_BYTES_PER_REQUEST;
  }

  opened(signal?: AbortSignal): Promise<void> {
    return this.waitFor<void>(this.connectTimeoutMs, signal, (resolve, failWith) => ({
      onOpen: resolve,
      onFailure: (reason) => failWith({ kind: 'connect', reason }),
      onDeadline: () => failWith({ kind: 'connect', reason: 'timeout' }),
    }));
  }

  async exchange(
    frame: Uint8Array,
    decoder: ReplyDecoder,
    timeoutMs: number,
    signal?: AbortSignal
  ): Promise<number[]> {
    if (!this.isOpen) throw new ModbusError(this.blame({ kind: 'dropped' }, decoder));
    const reply = this.waitFor<number[]>(timeoutMs, signal, (resolve, failWith) => ({
      onData: (bytes) => {
        const result = decoder.push(bytes);
        if (!result) {
          if (this.isFlooded) failWith({ kind: 'bad-reply', reason: 'flood' });
          return;
        }
        if (result.ok || result.problem.kind === 'exception') {
          this.hasAnswered = true;
          this.bytesSinceReply = 0;
        }
        if (result.ok) resolve(result.value);
        else failWith(result.problem);
      },
      onEnd: () => failWith(this.blame({ kind: 'dropped' }, decoder)),
      onDeadline: () => failWith(this.blame({ kind: 'timeout' }, decoder)),
    }));
    if (!signal?.aborted) this.socket.write(frame);
    return reply;
  }

  close(byPeer = false): Promise<void> {
    const wasOpen = this.isOpen;
    this.state = 'closed';
    if (wasOpen) this.onClosed(byPeer);
    return (this.closing ??= this.socket.close());
  }

  private onUnaskedBytes(): void {
    this.spokeUnasked = true;
    if (this.isFlooded) void this.close();
  }

  /** Odd bytes are the cause only on a host that has not shown that it speaks Modbus. */
  private blame(fault: Fault, decoder: ReplyDecoder): Fault {
    const reason = decoder.suspicion() ?? (this.spokeUnasked ? 'foreign' : null);
    const counts = !this.hasAnswered || (fault.kind === 'timeout' && reason !== 'foreign');
    return reason && counts ? { kind: 'bad-reply', reason } : fault;
  }

  /** Any failure but an exception leaves the stream in an unknown state, so it closes the socket. */
  private async waitFor<T>(
    deadlineMs: number,
    signal: AbortSignal | undefined,
    listen: (
      resolve: (value: T) => void,
      failWith: (fault: Fault) => void
    ) => Waiter & { onDeadline(): void }
  ): Promise<T> {
    try {
      return await cancellable<T>(signal, ({ resolve, reject }) => {
        const waiter = listen(resolve, (fault) => reject(new ModbusError(fault)));
        const timer = setTimeout(waiter.onDeadline, deadlineMs);
        this.waiter = waiter;
        return () => {
          clearTimeout(timer);
          this.waiter = {};
        };
      });
    } catch (error) {
      if (!(error instanceof ModbusError && error.fault.kind === 'exception')) void this.close();
      throw error;
    }
  }
}
