import { sleep } from '@/utils/async';
import { JobQueue } from '@/utils/queue';
import { Channel, type ChannelSettings, type RequestOptions } from './channel';
import { EXCEPTION, faultOf, isDenial, isException, ModbusError, type Fault } from './errors';
import type { Sent } from './framing';
import { checkRequest, functionOf, type Reply } from './functions';
import { collectIdentification, type DeviceIdentification } from './identification';
import { COIL_ON, type Request } from './requests';
import type { OpenSocket } from './socket';
import type { RegisterRange } from './tables';
import type { TrafficObserver } from './traffic';
import { LATE_REPLY_MS } from './unanswered';

/** The waits before each repeat of a read that met a closed connection or a busy device. */
const REPEAT_DELAYS_MS = [50, 200, 500];
const READ_CALLS = {
  holding: 'readHolding',
  input: 'readInput',
  coil: 'readCoils',
  discrete: 'readDiscrete',
} as const;

export interface ConnectOptions extends Omit<ChannelSettings, 'timeoutMs'> {
  /** A deadline of its own for this connect. Replies and reconnects get the full timeout. */
  connectTimeoutMs?: number;
}

interface Link {
  channel: Channel;
  settings: ChannelSettings;
}

/** A Modbus client with one request in flight. A read reopens its connection; a write never does. */
export class ModbusClient {
  private readonly requests = new JobQueue();
  private link?: Link;

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly observe?: TrafficObserver
  ) {}

  get isOpen(): boolean {
    return this.link?.channel.connection?.isOpen ?? false;
  }

  /** Names the latest TCP connection, open or not. No two connections have the same number. */
  get connectionId(): number {
    return this.link?.channel.connection?.id ?? 0;
  }

  /** Whether a slot that is being freed, or a reply that is still due, bears on the next call. */
  get hasHistory(): boolean {
    return this.link?.channel.hasHistory ?? false;
  }

  /** Keeps a connection that is already open to the same host and port, in the same framing. */
  async connect(
    host: string,
    port: number,
    timeoutMs: number,
    options: ConnectOptions = {}
  ): Promise<void> {
    let channel = this.link?.channel;
    if (channel?.endpoint.host !== host || channel.endpoint.port !== port) {
      await this.close();
      channel = new Channel(this.openSocket, { host, port }, this.observe);
    }
    this.link = { channel, settings: { ...options, timeoutMs } };
    await this.inTurn((link) => link.channel.open(link.settings, options.connectTimeoutMs));
  }

  /** Opens a new connection if the last has ended, as some devices end it after every reply. */
  async reopen(): Promise<void> {
    await this.inTurn(({ channel, settings }) => channel.open(settings));
  }

  /** Registers of any table, or its bits as 0 and 1. */
  read(
    unitId: number,
    { table, address, count }: RegisterRange,
    options?: RequestOptions
  ): Promise<number[]> {
    return this.call({ call: READ_CALLS[table], unitId, address, count }, options);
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

  /** Function 43/14. Some devices hang up on it, so it is not repeated then. */
  readIdentification(unitId: number): Promise<DeviceIdentification> {
    return collectIdentification((objectId) =>
      this.call({ call: 'readIdentification', unitId, objectId })
    );
  }

  /** A request that is in flight fails as if the device had hung up. */
  async close(): Promise<void> {
    await this.link?.channel.close();
  }

  private async inTurn<T>(work: (link: Link) => Promise<T>): Promise<T> {
    const { link } = this;
    if (!link) throw new Error('connect() comes first');
    return this.requests.run(() => work(link), link.settings.signal);
  }

  private async call(request: Request, options: RequestOptions = {}): Promise<number[]> {
    checkRequest(request);
    const send = functionOf(request).kind === 'write' ? sendOnce : sendAndRepeat;
    return this.inTurn((link) => send(link, request, options));
  }
}

function valueOf(reply: Reply): number[] {
  if (!reply.ok) throw new ModbusError(reply.problem);
  return reply.value;
}

/** A new connection may lead to another device than the one that the caller has checked. */
async function sendOnce(
  { channel, settings }: Link,
  request: Request,
  options: RequestOptions
): Promise<number[]> {
  await channel.waitForQuiet(settings, options);
  const { connection } = channel;
  if (!connection?.isOpen) throw new ModbusError({ kind: 'connect', reason: 'closed' });
  return valueOf((await channel.exchange(connection, request, settings, options)).reply);
}

/**
 * A reply that may be an abandoned request's is not used, and the request is sent again. Each such
 * reply accounts for one abandoned request, so the first that is left over is this one's.
 */
async function sendAndRepeat(
  link: Link,
  request: Request,
  options: RequestOptions
): Promise<number[]> {
  const { channel, settings } = link;
  const startedAt = Date.now();
  const doubted: Sent[] = [];
  let watchMs = LATE_REPLY_MS;
  let connection = await channel.open(settings);
  try {
    for (let repeat = 0; ;) {
      try {
        await channel.waitForQuiet(settings, options);
        const answer = await channel.exchange(connection, request, settings, options);
        if (!answer.isAmbiguous) {
          // Replies to the other copies, if any are due, follow at the pace of these.
          watchMs = 2 * (Date.now() - startedAt);
          return valueOf(answer.reply);
        }
        doubted.push(answer.sent);
        repeat = 0;
        connection = await channel.open(settings);
      } catch (error) {
        const delayMs = REPEAT_DELAYS_MS[repeat++];
        if (delayMs === undefined || !isWorthRepeating(request, faultOf(error))) throw error;
        const turnedAway = !connection.hasAnswered && channel.closedJustNow;
        await (turnedAway ? channel.waitForSlot(settings.signal) : sleep(delayMs, settings.signal));
        connection = await channel.open(settings).catch((reconnectError: unknown) => {
          throw isDenial(faultOf(reconnectError)) ? reconnectError : error;
        });
      }
    }
  } finally {
    doubted.forEach((sent) => channel.watchFor(sent, watchMs));
  }
}

function isWorthRepeating(request: Request, fault: Fault): boolean {
  if (fault.kind === 'dropped') return functionOf(request).kind === 'read';
  return isException(fault, EXCEPTION.busy);
}
