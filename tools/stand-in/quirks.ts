// Ways in which real equipment strays from the textbook, as its users have reported them.
import type { Admission, Exchange, Quirk } from './device';
import {
  acknowledgementFrame,
  dataFrame,
  exceptionFrame,
  isExceptionFrame,
  textbookReply,
} from './wire';
import type { WireRequest } from './wire';

/** An exception code, or no reply at all. */
export type Refusal = number | 'silence';
type Rejection = Exclude<Admission, 'accept'>;

export function refuseWhen(matches: (exchange: Exchange) => boolean, refusal: Refusal = 2): Quirk {
  return {
    answer: (exchange, next) => {
      if (!matches(exchange)) return next();
      return refusal === 'silence' ? null : exceptionFrame(exchange.request, refusal);
    },
  };
}

function everyNth(n: number): () => boolean {
  let calls = 0;
  return () => ++calls % n === 0;
}

function editReply(edit: (reply: Buffer) => void): Quirk {
  return {
    deliver: (_, reply, next) => {
      edit(reply);
      next(reply);
    },
  };
}

const endOf = ({ address, count }: WireRequest): number => address + count;
const isAbsentUnit = ({ request, device }: Exchange): boolean => !device.units[request.unitId];

// Finding the device

export const switchedOff = (how: Rejection = 'refuse'): Quirk => ({ admit: () => how });
export const mute = (): Quirk => refuseWhen(() => true, 'silence');
export const silentUnit = (): Quirk => refuseWhen(isAbsentUnit, 'silence');
export const gateway = (code: 0x0a | 0x0b): Quirk => refuseWhen(isAbsentUnit, code);
export const echo = (): Quirk => ({ answer: ({ request }) => Buffer.from(request.bytes) });
export const otherProtocol = (text: string): Quirk => ({ answer: () => Buffer.from(text) });

export const silentAddress = (): Quirk => ({
  answer: (_, next) => {
    const reply = next();
    return reply && isExceptionFrame(reply) && reply[8] === 2 ? null : reply;
  },
});

export const slow = (ms: number): Quirk => ({
  deliver: ({ link }, reply, next) => link.after(ms, () => next(reply)),
});

// Connections

export const oneClient = (second: Rejection | 'drop-first'): Quirk => ({
  admit: (device) => {
    if (second !== 'drop-first') return device.links.size > 0 ? second : 'accept';
    device.hangUpAll();
    return 'accept';
  },
});

/** A slot is freed only by an orderly close. */
export const fewSlots = (slots = 4): Quirk => ({
  admit: ({ links, counts }) => (links.size + counts.resets >= slots ? 'refuse' : 'accept'),
});

export const slowSlot = (how: Rejection = 'refuse', ms = 1000): Quirk => ({
  admit: ({ lastClosedAt }) => (Date.now() - lastClosedAt < ms ? how : 'accept'),
});

export function lostFirstPacket(): Quirk {
  let attempts = 0;
  return { admit: () => (attempts++ === 0 ? 'ignore' : 'accept') };
}

export const deafAtFirst = (ms = 1500): Quirk =>
  refuseWhen(({ link }) => Date.now() - link.openedAt < ms, 'silence');

export function hangUpWhen(matches: (exchange: Exchange) => boolean): Quirk {
  return {
    answer: (exchange, next) => {
      if (!matches(exchange)) return next();
      exchange.link.hangUp();
      return null;
    },
  };
}

export const hangUpEvery = (n: number): Quirk => hangUpWhen(everyNth(n));
export const busyEvery = (n: number): Quirk => refuseWhen(everyNth(n), 6);

export function idleClose(ms: number): Quirk {
  let latest: WireRequest | undefined;
  return {
    deliver: ({ request, link }, reply, next) => {
      latest = request;
      link.after(ms, () => latest === request && link.hangUp());
      next(reply);
    },
  };
}

/** Each reply comes again, joined to the front of the next one. */
export function lateReply(): Quirk {
  let previous: Buffer = Buffer.alloc(0);
  return {
    deliver: (_, reply, next) => {
      next(Buffer.concat([previous, reply]));
      previous = reply;
    },
  };
}

export const doubleReply = (): Quirk => ({
  deliver: (_, reply, next) => {
    next(reply);
    next(reply);
  },
});

// Frames

/** A negative `at` counts from the end. */
export const split = (at: number): Quirk => ({
  deliver: ({ link }, reply, next) => {
    next(reply.subarray(0, at));
    link.after(1, () => next(reply.subarray(at)));
  },
});

export const strayBytes = (junk: Uint8Array): Quirk => ({
  deliver: (_, reply, next) => next(Buffer.concat([reply, junk])),
});

/** The junk comes in a packet of its own, just before the next reply. */
export function lateStrayBytes(junk: Uint8Array): Quirk {
  let hasReplied = false;
  return {
    deliver: (_, reply, next) => {
      if (hasReplied) next(Buffer.from(junk));
      hasReplied = true;
      next(reply);
    },
  };
}

export const wrongLength = (length: number): Quirk =>
  editReply((reply) => reply.writeUInt16BE(length, 4));
export const wrongUnit = (unitId: number): Quirk =>
  editReply((reply) => reply.writeUInt8(unitId, 6));
export const zeroTransaction = (): Quirk => editReply((reply) => reply.writeUInt16BE(0, 0));

export const wrongCount = (extraWords: number): Quirk => ({
  answer: ({ request }) => dataFrame(request, Array<number>(request.count + extraWords).fill(1)),
});

export const flood = (): Quirk => ({
  answer: ({ link }) => {
    const pour = (): void => {
      link.send(Buffer.alloc(4096, 0x55));
      link.after(1, pour);
    };
    pour();
    return null;
  },
});

// The model list

/** `insides` are the addresses that lie within a point, after its first register. */
export const wholePoints = (insides: ReadonlySet<number>): Quirk =>
  refuseWhen(({ request }) => insides.has(request.address) || insides.has(endOf(request)));

export const shortReads = (maxCount: number, refusal: Refusal = 3): Quirk =>
  refuseWhen(({ request }) => request.count > maxCount, refusal);

/** `starts` are the addresses of the models' headers. */
export const oneModelPerRead = (starts: readonly number[], refusal: Refusal = 2): Quirk =>
  refuseWhen(
    ({ request }) => starts.some((at) => at > request.address && at < endOf(request)),
    refusal
  );

/** Fills whatever lies beyond the model that a read starts in with `word`. */
export const padsBeyondModel = (starts: readonly number[], word: number): Quirk => ({
  answer: ({ request, device }, next) => {
    const { address, count, unitId, functionCode } = request;
    const nextStart = starts.find((at) => at > address) ?? address + 2;
    const own = device.units[unitId]?.get('holding', address, Math.min(count, nextStart - address));
    if (functionCode !== 3 || !own) return next();
    return dataFrame(request, [...own, ...Array<number>(count - own.length).fill(word)]);
  },
});

export const hole = (address: number, refusal: Refusal = 2): Quirk =>
  refuseWhen(({ request }) => request.address <= address && address < endOf(request), refusal);

// Values and writes

/** Lets the registers change between any two requests, as a moving scale factor does. */
export const beforeEachRequest = (change: () => void): Quirk => ({
  answer: (_, next) => {
    change();
    return next();
  },
});

/** Acknowledges a write at once, and shows it after `ms`, which may be Infinity. */
export function lateWrite(ms: number): Quirk {
  const waiting: { request: WireRequest; dueAt: number }[] = [];
  return {
    answer: ({ request, device }, next) => {
      while (waiting[0] && waiting[0].dueAt <= Date.now()) {
        const registers = device.units[waiting[0].request.unitId];
        if (registers) textbookReply(waiting[0].request, registers);
        waiting.shift();
      }
      if (!request.values) return next();
      waiting.push({ request, dueAt: Date.now() + ms });
      return acknowledgementFrame(request);
    },
  };
}

export const silentWrite = (isStored: boolean): Quirk => ({
  answer: ({ request }, next) => {
    if (!request.values) return next();
    if (isStored) next();
    return null;
  },
});
