// How equipment strays in being found, and in keeping a connection.
import type { Admission, Exchange, Link, Quirk } from './device';
import { isAbsentUnit, refuseWhen } from './refusals';
import { identificationFrame, isExceptionFrame, type WireRequest } from './wire';

type Rejection = Exclude<Admission, 'accept'>;

function everyNth(n: number): () => boolean {
  let calls = 0;
  return () => ++calls % n === 0;
}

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

/** Answers function 43/14, which a device without this quirk refuses with exception 01. */
export const identifies = (
  { vendor, product, revision }: Record<'vendor' | 'product' | 'revision', string>,
  objectsPerReply = 3
): Quirk => ({
  answer: (exchange, next) =>
    exchange.request.functionCode === 43 && !isAbsentUnit(exchange)
      ? identificationFrame(exchange.request, [vendor, product, revision], objectsPerReply)
      : next(),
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

/** As on a real socket, the FIN comes a moment after the reply, and a request in between is lost. */
export function closesAfterReply(): Quirk {
  const closing = new WeakSet<Link>();
  return {
    receive: ({ link }, next) => void (closing.has(link) || next()),
    deliver: ({ link }, reply, next) => {
      closing.add(link);
      next(reply);
      link.after(1, () => link.hangUp());
    },
  };
}
