import { JobQueue } from '@/utils/queue';
import { Channel, type ChannelSettings, type RequestOptions } from './channel';
import { checkRequest, functionOf } from './functions';
import { collectIdentification, type DeviceIdentification } from './identification';
import type { Manner } from './manner';
import { COIL_ON, type Request } from './requests';
import { sendRead, sendWrite } from './sending';
import { listenForRival, type Line, type Link } from './shared-bridge';
import type { OpenSocket } from './socket';
import type { RegisterRange } from './tables';
import type { TrafficObserver } from './traffic';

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

/** A Modbus client with one request in flight. A read reopens its connection; a write never does. */
export class ModbusClient implements Line {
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

  /** Whether a slot being freed, a reply still due or another client bears on the next call. */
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

  /** Ends the connection and opens a new one, for a write to a device that closes after every reply. */
  async reopen(): Promise<void> {
    await this.inTurn(async ({ channel, settings }) => {
      await channel.close();
      await channel.open(settings);
    });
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
  readIdentification(unitId: number, manner?: Manner): Promise<DeviceIdentification> {
    return collectIdentification((objectId) =>
      this.call({ call: 'readIdentification', unitId, objectId }, manner)
    );
  }

  isShared(): boolean {
    return this.link?.channel.otherClients.isShared ?? false;
  }

  listenForRival(): Promise<void> {
    return listenForRival(this.openLink);
  }

  /** A request that is in flight fails as if the device had hung up. */
  async close(): Promise<void> {
    await this.link?.channel.close();
  }

  private get openLink(): Link {
    if (!this.link) throw new Error('connect() comes first');
    return this.link;
  }

  private async inTurn<T>(work: (link: Link) => Promise<T>): Promise<T> {
    const link = this.openLink;
    return this.requests.run(() => work(link), link.settings.signal);
  }

  private async call(request: Request, options: RequestOptions = {}): Promise<number[]> {
    checkRequest(request);
    const send = functionOf(request).kind === 'write' ? sendWrite : sendRead;
    return this.inTurn((link) => send({ ...link, options }, request));
  }
}
