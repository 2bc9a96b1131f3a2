import { sleep, throwIfCancelled } from '@/utils/async';
import { JobQueue } from '@/utils/queue';
import { Connection } from './connection';
import { EXCEPTION, faultOf, isDenial, isException, type Fault } from './errors';
import { ReplyDecoder } from './replies';
import { checkRequest, COIL_ON, encodeRequest, isRead, type Request } from './requests';
import type { Endpoint, OpenSocket } from './socket';
import type { RegisterRange } from './tables';

/** The waits before each repeat of a read that met a closed connection or a busy device. */
const REPEAT_DELAYS_MS = [50, 200, 500];
/** Some devices turn away a connect for about a second after a close. */
export const SLOT_WAIT_MS = 1200;
const SLOT_MEMORY_MS = 2000;
const REMEMBERED_TRANSACTIONS = 8;
const READ_CALLS = {
  holding: 'readHolding',
  input: 'readInput',
  coil: 'readCoils',
  discrete: 'readDiscrete',
} as const;

export interface ConnectOptions {
  /** The wait between opening a connection and its first request. */
  pauseMs?: number;
  /** A deadline of its own for this connect. Replies and reconnects get the full timeout. */
  connectTimeoutMs?: number;
  /** Cancels this connect and the calls that follow it. */
  signal?: AbortSignal;
}

interface Session extends ConnectOptions {
  endpoint: Endpoint;
  timeoutMs: number;
}

/** A Modbus TCP client with one request in flight. It reopens its connection when it needs to. */
export class ModbusClient {
  private readonly requests = new JobQueue();
  private session?: Session;
  private connection?: Connection;
  private closedAt = -Infinity;
  // A random start, so that a gateway's late reply to an earlier client does not fit.
  private transactions = [Math.floor(Math.random() * 0xffff)];

  constructor(private readonly openSocket: OpenSocket) {}

  get isOpen(): boolean {
    return this.connection?.isOpen ?? false;
  }

  /** Names the latest TCP connection, open or not. No two connections have the same number. */
  get connectionId(): number {
    return this.connection?.id ?? 0;
  }

  /** Whether the device may still be freeing the slot of the last connection. */
  get closedJustNow(): boolean {
    return Date.now() - this.closedAt < SLOT_MEMORY_MS;
  }

  /** Keeps a connection that is already open to the same host and port. */
  async connect(
    host: string,
    port: number,
    timeoutMs: number,
    options: ConnectOptions = {}
  ): Promise<void> {
    const previous = this.session?.endpoint;
    if (previous?.host !== host || previous.port !== port) await this.close();
    const session = { ...options, endpoint: { host, port }, timeoutMs };
    this.session = session;
    await this.requests.run(
      () => this.connected(session, options.connectTimeoutMs),
      options.signal
    );
  }

  /** Registers of any table, or its bits as 0 and 1. */
  read(unitId: number, { table, address, count }: RegisterRange): Promise<number[]> {
    return this.call({ call: READ_CALLS[table], unitId, address, count });
  }

  readHolding(unitId: number, address: number, count: number): Promise<number[]> {
    return this.call({ call: 'readHolding', unitId, address, count });
  }

  readInput(unitId: number, address: number, count: number): Promise<number[]> {
    return this.call({ call: 'readInput', unitId, address, count });
  }

  async readCoils(unitId: number, address: number, count: number): Promise<boolean[]> {
    return (await this.call({ call: 'readCoils', unitId, address, count })).map(Boolean);
  }

  async readDiscrete(unitId: number, address: number, count: number): Promise<boolean[]> {
    return (await this.call({ call: 'readDiscrete', unitId, address, count })).map(Boolean);
  }

  async writeRegister(unitId: number, address: number, word: number): Promise<void> {
    await this.call({ call: 'writeRegister', unitId, address, words: [word] });
  }

  async writeRegisters(unitId: number, address: number, words: readonly number[]): Promise<void> {
    await this.call({ call: 'writeRegisters', unitId, address, words });
  }

  async writeCoil(unitId: number, address: number, on: boolean): Promise<void> {
    await this.call({ call: 'writeCoil', unitId, address, words: [on ? COIL_ON : 0] });
  }

  async close(): Promise<void> {
    await this.connection?.close();
  }

  private async call(request: Request): Promise<number[]> {
    const { session } = this;
    if (!session) throw new Error('connect() comes first');
    checkRequest(request);
    return this.requests.run(
      async () =>
        isRead(request)
          ? this.sendAndRepeat(request, session)
          : this.send(await this.connected(session), request, session),
      session.signal
    );
  }

  private async sendAndRepeat(request: Request, session: Session): Promise<number[]> {
    let connection = await this.connected(session);
    for (let repeat = 0; ; repeat++) {
      try {
        return await this.send(connection, request, session);
      } catch (error) {
        const fault = faultOf(error);
        const delayMs = REPEAT_DELAYS_MS[repeat];
        if (delayMs === undefined || !isPassing(fault)) throw error;
        const turnedAway = !connection.hasAnswered && this.closedJustNow;
        await (turnedAway ? this.waitForSlot(session) : sleep(delayMs, session.signal));
        connection = await this.connected(session).catch((reconnectError: unknown) => {
          throw isDenial(faultOf(reconnectError)) ? reconnectError : error;
        });
      }
    }
  }

  private send(connection: Connection, request: Request, session: Session): Promise<number[]> {
    const earlier = this.transactions;
    // Never 0, so that a device which always answers 0 is noticed.
    const transactionId = ((earlier[0] ?? 0) % 0xffff) + 1;
    this.transactions = [transactionId, ...earlier.slice(0, REMEMBERED_TRANSACTIONS)];
    const frame = encodeRequest(transactionId, request);
    const decoder = new ReplyDecoder(request, frame, earlier.filter(Boolean));
    return connection.exchange(frame, decoder, session.timeoutMs, session.signal);
  }

  private async connected(session: Session, timeoutMs = session.timeoutMs): Promise<Connection> {
    if (this.connection?.isOpen) return this.connection;
    const slotMayBeTaken = this.closedJustNow;
    try {
      return await this.open(session, timeoutMs);
    } catch (error) {
      if (!isTurnedAway(faultOf(error)) || !slotMayBeTaken) throw error;
      await this.waitForSlot(session);
      return this.open(session, session.timeoutMs);
    }
  }

  /** A cancelled wait is not used up: the next call may meet the same taken slot. */
  private async waitForSlot({ signal }: Session): Promise<void> {
    await sleep(SLOT_WAIT_MS, signal);
    this.closedAt = -Infinity;
  }

  private async open(
    { endpoint, pauseMs, signal }: Session,
    timeoutMs: number
  ): Promise<Connection> {
    await this.close();
    throwIfCancelled(signal);
    const connection = new Connection(this.openSocket, endpoint, timeoutMs, (byPeer) => {
      // A host that hangs up on every newcomer is not freeing a slot of ours.
      if (connection.hasAnswered || !byPeer) this.closedAt = Date.now();
    });
    this.connection = connection;
    await connection.opened(signal);
    if (pauseMs) {
      await sleep(pauseMs, signal).catch((error: unknown) => {
        void connection.close();
        throw error;
      });
    }
    return connection;
  }
}

function isTurnedAway(fault: Fault): boolean {
  return fault.kind === 'connect' && (fault.reason === 'refused' || fault.reason === 'timeout');
}

function isPassing(fault: Fault): boolean {
  return fault.kind === 'dropped' || isException(fault, EXCEPTION.busy);
}
