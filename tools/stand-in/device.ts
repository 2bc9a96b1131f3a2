import type { RegisterMap } from './registers';
import {
  exceptionFrame,
  isModbusTcp,
  parseRequest,
  requestSize,
  textbookReply,
  type WireRequest,
} from './wire';

/** The device's end of one connection, in memory or over TCP. */
export interface Peer {
  send(bytes: Uint8Array): void;
  hangUp(): void;
}

export interface Link extends Peer {
  readonly openedAt: number;
  /** Runs `action` later, unless the connection has ended by then. */
  after(ms: number, action: () => void): void;
}

export interface Exchange {
  request: WireRequest;
  link: Link;
  device: StandInDevice;
}

export type Admission = 'accept' | 'refuse' | 'ignore' | 'accept-and-drop';

/** One way to stray from the textbook. Each hook may pass the work on with `next`. */
export interface Quirk {
  admit?(device: StandInDevice): Admission;
  connect?(link: Link, device: StandInDevice): void;
  /** Turns a packet in another framing into Modbus TCP. */
  unwrap?(packet: Buffer): Buffer;
  /** Lets a request wait for its turn. */
  receive?(exchange: Exchange, next: () => void): void;
  /** Makes the reply; null sends none. */
  answer?(exchange: Exchange, next: () => Buffer | null): Buffer | null;
  /** Puts the reply on the wire. */
  deliver?(exchange: Exchange, reply: Buffer, next: (bytes: Buffer) => void): void;
  /** Sends what was delivered, in place of the request's own connection. */
  send?(exchange: Exchange, bytes: Buffer): void;
}

/** What the transport tells the device about an accepted connection. */
export interface Session {
  receive(bytes: Uint8Array): void;
  /** `orderly` is false for a reset. */
  end(orderly: boolean): void;
}

/** A Modbus TCP device that answers bytes, and counts what it is put through. */
export class StandInDevice {
  readonly links = new Set<Link>();
  readonly requests: WireRequest[] = [];
  readonly counts = { connections: 0, mostAtOnce: 0, resets: 0 };
  lastClosedAt = -Infinity;
  /** Off for a device that runs for long, such as the preview's. */
  keepsRequests = true;

  /** An absent unit gets exception 0B. `quirks` may be changed at any time; the first is outermost. */
  constructor(
    readonly units: Record<number, RegisterMap>,
    public quirks: Quirk[] = []
  ) {}

  get writes(): WireRequest[] {
    return this.requests.filter(({ values }) => values);
  }

  admit(): Admission {
    for (const quirk of this.quirks) {
      const admission = quirk.admit?.(this) ?? 'accept';
      if (admission !== 'accept') return admission;
    }
    return 'accept';
  }

  accept(peer: Peer): Session {
    const timers = new Set<ReturnType<typeof setTimeout>>();
    const end = (orderly: boolean): void => {
      if (!this.links.delete(link)) return;
      timers.forEach(clearTimeout);
      this.lastClosedAt = Date.now();
      if (!orderly) this.counts.resets++;
    };
    const link: Link = {
      openedAt: Date.now(),
      send: (bytes) => void (this.links.has(link) && peer.send(bytes)),
      hangUp: () => {
        end(true);
        peer.hangUp();
      },
      after: (ms, action) => {
        if (!this.links.has(link)) return;
        const timer = setTimeout(() => {
          timers.delete(timer);
          action();
        }, ms);
        timers.add(timer);
      },
    };
    this.links.add(link);
    this.counts.connections++;
    this.counts.mostAtOnce = Math.max(this.counts.mostAtOnce, this.links.size);
    this.quirks.forEach((quirk) => quirk.connect?.(link, this));

    let pending = Buffer.alloc(0);
    const receive = (bytes: Uint8Array): void => {
      const packet = Buffer.from(bytes);
      pending = Buffer.concat([pending, this.quirkWith('unwrap')?.unwrap?.(packet) ?? packet]);
      for (
        let size = requestSize(pending);
        size && this.links.has(link);
        size = requestSize(pending)
      ) {
        const request = parseRequest(pending.subarray(0, size));
        pending = pending.subarray(size);
        if (isModbusTcp(request)) this.receive({ request, link, device: this });
      }
    };
    return { receive, end };
  }

  hangUpAll(): void {
    [...this.links].forEach((link) => link.hangUp());
  }

  private quirkWith(hook: keyof Quirk): Quirk | undefined {
    return this.quirks.find((quirk) => hook in quirk);
  }

  private receive(exchange: Exchange): void {
    if (this.keepsRequests) this.requests.push(exchange.request);
    const queue = this.quirkWith('receive');
    if (queue?.receive) queue.receive(exchange, () => this.handle(exchange));
    else this.handle(exchange);
  }

  private handle(exchange: Exchange): void {
    const { request, link } = exchange;
    const { quirks } = this;
    const send = this.quirkWith('send')?.send ?? ((_, bytes) => link.send(bytes));

    const answer = (index: number): Buffer | null => {
      const quirk = quirks[index];
      const next = (): Buffer | null => answer(index + 1);
      if (quirk) return quirk.answer ? quirk.answer(exchange, next) : next();
      const registers = this.units[request.unitId];
      return registers ? textbookReply(request, registers) : exceptionFrame(request, 0x0b);
    };
    const deliver = (index: number, bytes: Buffer): void => {
      const quirk = quirks[index];
      const next = (changed: Buffer): void => deliver(index + 1, changed);
      if (!quirk) send(exchange, bytes);
      else if (quirk.deliver) quirk.deliver(exchange, bytes, next);
      else next(bytes);
    };
    const reply = answer(0);
    if (reply) deliver(0, reply);
  }
}
