// Gateways and bridges with an RS-485 bus behind them, which carries one request at a time.
import type { Exchange, Link, Quirk, StandInDevice } from './device';
import { refuseWhen, type Refusal } from './refusals';
import { fromSerial, toSerial } from './serial';
import { isExceptionFrame, readRequest, textbookReply } from './wire';

export interface BusTiming {
  /** How long a unit takes to answer: all alike, or by unit ID. */
  replyMs?: number | ((unitId: number) => number);
  /** What each register of a reply adds to that. */
  registerMs?: number;
  /** How long an absent unit holds the bus. */
  absentMs?: number;
  /** Its units ignore a read outside their map, which then holds the bus as an absent unit does. */
  silentAddress?: boolean;
}

function staysUnanswered(exchange: Exchange, { silentAddress }: BusTiming): boolean {
  const { request, device } = exchange;
  const registers = device.units[request.unitId];
  if (!registers) return true;
  return !!silentAddress && !request.values && isExceptionFrame(textbookReply(request, registers));
}

/** Another client on the same bus, which reads the same registers again and again. */
export interface Logger {
  unitId: number;
  table?: 'holding' | 'input';
  address: number;
  count: number;
  everyMs: number;
}

/** A request keeps its turn though its connection has ended. */
class Bus {
  deepestQueue = 0;
  private queued = 0;
  private freeAt = -Infinity;

  constructor(private readonly timing: BusTiming) {}

  carry(exchange: Exchange, done: () => void): void {
    const { replyMs = 20, registerMs = 0, absentMs = 0 } = this.timing;
    const unitMs = typeof replyMs === 'number' ? replyMs : replyMs(exchange.request.unitId);
    const now = Date.now();
    const heldMs = staysUnanswered(exchange, this.timing)
      ? absentMs
      : unitMs + registerMs * exchange.request.count;
    this.freeAt = Math.max(now, this.freeAt) + heldMs;
    if (this.freeAt === now && this.queued === 0) return done();
    this.deepestQueue = Math.max(this.deepestQueue, ++this.queued);
    setTimeout(() => {
      this.queued--;
      done();
    }, this.freeAt - now);
  }
}

function sendToNewest(device: StandInDevice, bytes: Buffer): void {
  [...device.links].at(-1)?.send(bytes);
}

/** The logger keeps its own beat, and is heard for as long as a connection is open. */
function overheard(
  logger: Logger | undefined,
  bus: Bus,
  passOn: (device: StandInDevice, reply: Buffer) => void
): (link: Link, device: StandInDevice) => void {
  const startedAt = Date.now();
  return (link, device) => {
    if (!logger) return;
    const { unitId, address, count, table, everyMs } = logger;
    const request = readRequest(unitId, address, count, table);
    const poll = (): void => {
      bus.carry({ request, link, device }, () => {
        const registers = device.units[unitId];
        if (registers) passOn(device, textbookReply(request, registers));
      });
      link.after(everyMs, poll);
    };
    link.after(everyMs - ((Date.now() - startedAt) % everyMs), poll);
  };
}

/** Queues its requests, and answers for an absent unit once that unit's time is up. */
export function slowGateway({
  refusal = 0x0b,
  ...timing
}: BusTiming & { refusal?: Refusal }): Quirk & { readonly deepestQueue: number } {
  const bus = new Bus(timing);
  return {
    answer: refuseWhen((exchange) => staysUnanswered(exchange, timing), refusal).answer,
    receive: (exchange, next) => bus.carry(exchange, next),
    get deepestQueue() {
      return bus.deepestQueue;
    },
  };
}

/** Whatever comes off the bus goes to the newest connection, under the newest transaction ID. */
export function simpleBridge({ logger, ...timing }: BusTiming & { logger?: Logger } = {}): Quirk {
  const bus = new Bus(timing);
  let transactionId = 0;
  const passOn = (device: StandInDevice, reply: Buffer): void => {
    const stamped = Buffer.from(reply);
    if (stamped.length >= 2) stamped.writeUInt16BE(transactionId, 0);
    sendToNewest(device, stamped);
  };
  return {
    ...refuseWhen((exchange) => staysUnanswered(exchange, timing), 'silence'),
    connect: overheard(logger, bus, passOn),
    receive: (exchange, next) => {
      transactionId = exchange.request.transactionId;
      bus.carry(exchange, next);
    },
    send: ({ device }, reply) => passOn(device, reply),
  };
}

/** Passes serial frames through unchanged, so its units ignore a Modbus TCP request. */
export function rtuBridge({ logger, ...timing }: BusTiming & { logger?: Logger } = {}): Quirk {
  const bus = new Bus(timing);
  const passOn = (device: StandInDevice, reply: Buffer): void =>
    sendToNewest(device, toSerial(reply));
  return {
    ...refuseWhen((exchange) => staysUnanswered(exchange, timing), 'silence'),
    connect: overheard(logger, bus, passOn),
    unwrap: fromSerial,
    receive: (exchange, next) => bus.carry(exchange, next),
    send: ({ device }, reply) => passOn(device, reply),
  };
}
