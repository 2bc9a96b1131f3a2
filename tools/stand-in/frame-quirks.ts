// How equipment strays in the bytes that it sends.
import type { Quirk } from './device';
import { dataFrame } from './wire';

function editReply(edit: (reply: Buffer) => void): Quirk {
  return {
    deliver: (_, reply, next) => {
      edit(reply);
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
