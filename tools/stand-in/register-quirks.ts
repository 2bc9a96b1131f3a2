// How equipment strays in the registers that it serves and takes.
import type { Quirk } from './device';
import { refuseWhen, type Refusal } from './refusals';
import { acknowledgementFrame, dataFrame, textbookReply, type WireRequest } from './wire';

const endOf = ({ address, count }: WireRequest): number => address + count;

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
