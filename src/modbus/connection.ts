import { cancellable } from '@/utils/async';
import { ModbusError, type Fault } from './errors';
import type { Sent } from './framing';
import { functionOf } from './functions';
import type { Answer, ReplyDecoder } from './replies';
import type { CloseMode, Endpoint, OpenSocket, Socket } from './socket';

/** Room for a late reply and a kilobyte of junk several times over. */
const MAX_BYTES_PER_REQUEST = 8192;
/** A little more than the longest reply. */
const KEPT_BYTES = 300;

interface Waiter {
  onOpen?(): void;
  onAnswer?(answer: Answer): void;
  onFault?(fault: Fault): void;
  onEnd?(): void;
}

export interface ExchangeOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  keepsConnection?: boolean;
}

/** One socket, from its connect to its close. It carries one request at a time. */
export class Connection {
  private static count = 0;
  readonly id = ++Connection.count;
  /** Whether a valid reply, an exception included, has come on this socket. */
  hasAnswered = false;
  wasEndedByPeer = false;
  lastHeardAt = -Infinity;
  /** The first bytes that have come since the last request. */
  received: number[] = [];
  private state: 'connecting' | 'open' | 'closed' = 'connecting';
  private readonly socket: Socket;
  private waiter: Waiter = {};
  private bytesSinceRequest = 0;
  private closeMode: CloseMode = 'orderly';
  private closing?: Promise<void>;

  /** `onClosed` reports the end of a socket that had opened. */
  constructor(
    openSocket: OpenSocket,
    endpoint: Endpoint,
    private readonly connectTimeoutMs: number,
    private readonly decoder: ReplyDecoder,
    private readonly onClosed: () => void
  ) {
    this.socket = openSocket(endpoint, connectTimeoutMs, {
      onOpen: () => {
        this.state = 'open';
        this.waiter.onOpen?.();
      },
      onFailure: (reason) => this.waiter.onFault?.({ kind: 'connect', reason }),
      onData: (bytes) => this.receive(bytes),
      onEnd: () => {
        this.wasEndedByPeer = true;
        void this.close();
      },
    });
  }

  get isOpen(): boolean {
    return this.state === 'open';
  }

  async opened(signal?: AbortSignal): Promise<void> {
    try {
      await this.waitFor<void>(this.connectTimeoutMs, signal, (resolve, failWith) => ({
        onOpen: resolve,
        onEnd: () => failWith({ kind: 'connect', reason: 'closed' }),
        onDeadline: () => failWith({ kind: 'connect', reason: 'timeout' }),
      }));
    } catch (error) {
      void this.close();
      throw error;
    }
  }

  /** Gives a value or an exception. Any other end leaves the stream unknown, and closes the socket. */
  async exchange(
    sent: Sent,
    { timeoutMs, signal, keepsConnection }: ExchangeOptions
  ): Promise<Answer> {
    this.received = [];
    if (!this.isOpen) throw new ModbusError(this.blame({ kind: 'dropped' }));
    const answer = this.waitFor<Answer>(timeoutMs, signal, (resolve, failWith) => ({
      onAnswer: ({ reply, isAmbiguous }) => {
        if (!reply.ok && reply.problem.kind !== 'exception') return failWith(reply.problem);
        this.hasAnswered = true;
        this.closeMode = 'orderly';
        resolve({ reply, isAmbiguous });
      },
      onEnd: () => failWith(this.blame({ kind: 'dropped' })),
      onDeadline: () => failWith(this.blame({ kind: 'timeout' })),
    }));
    this.decoder.expect(sent);
    this.bytesSinceRequest = 0;
    // After an orderly close, a write that is stuck in an outage lands when the link returns.
    if (functionOf(sent.request).kind === 'write') this.closeMode = 'abortive';
    this.socket.write(sent.bytes, this.closeMode);
    try {
      return await answer;
    } catch (error) {
      this.decoder.giveUp();
      const isTimeout = error instanceof ModbusError && error.fault.kind === 'timeout';
      if (!(keepsConnection && isTimeout)) void this.close();
      throw error;
    }
  }

  /** Whatever waits on the socket fails at once. */
  close(): Promise<void> {
    const wasOpen = this.isOpen;
    this.state = 'closed';
    if (wasOpen) this.onClosed();
    this.closing ??= this.socket.close(this.closeMode);
    this.waiter.onEnd?.();
    return this.closing;
  }

  private receive(bytes: Uint8Array): void {
    this.lastHeardAt = Date.now();
    this.bytesSinceRequest += bytes.length;
    this.received.push(...bytes.subarray(0, KEPT_BYTES - this.received.length));
    const answer = this.decoder.push(bytes.subarray(0, MAX_BYTES_PER_REQUEST));
    if (answer) return this.waiter.onAnswer?.(answer);
    if (this.bytesSinceRequest <= MAX_BYTES_PER_REQUEST) return;
    this.waiter.onFault?.({ kind: 'bad-reply', reason: 'flood' });
    void this.close();
  }

  /** Odd bytes are the cause only on a host that has not shown that it speaks Modbus. */
  private blame(fault: Fault): Fault {
    const reason = this.decoder.suspicion();
    const counts = !this.hasAnswered || (fault.kind === 'timeout' && reason !== 'foreign');
    return reason && counts ? { kind: 'bad-reply', reason } : fault;
  }

  private waitFor<T>(
    deadlineMs: number,
    signal: AbortSignal | undefined,
    listen: (
      resolve: (value: T) => void,
      failWith: (fault: Fault) => void
    ) => Waiter & { onDeadline(): void }
  ): Promise<T> {
    return cancellable<T>(signal, ({ resolve, reject }) => {
      const failWith = (fault: Fault): void => reject(new ModbusError(fault));
      const waiter = listen(resolve, failWith);
      const timer = setTimeout(waiter.onDeadline, deadlineMs);
      this.waiter = { ...waiter, onFault: failWith };
      return () => {
        clearTimeout(timer);
        this.waiter = {};
      };
    });
  }
}
