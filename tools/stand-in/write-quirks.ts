// Ways in which real equipment strays from the textbook as it starts, and as it takes a write.
import type { Exchange, Quirk } from './device';
import { refuseWhen, type Refusal } from './refusals';
import { dataFrame, exceptionFrame } from './wire';

const touches = ({ request }: Exchange, start: number, end: number): boolean =>
  request.address < end && start < request.address + request.count;

/** Answers zeros, or an exception, for the registers from `start` up to `end`. */
export function wakingUp(how: 'zeros' | number, start = 0, end = 0x10000): Quirk {
  if (how !== 'zeros') return refuseWhen((exchange) => touches(exchange, start, end), how);
  return {
    answer: (exchange, next) => {
      const { address, count, unitId, values } = exchange.request;
      if (values || !touches(exchange, start, end)) return next();
      const registers = exchange.device.units[unitId];
      const words = Array.from({ length: count }, (_, offset) => address + offset).map((at) =>
        at >= start && at < end ? 0 : (registers?.get('holding', at)?.[0] ?? 0)
      );
      return dataFrame(exchange.request, words);
    },
  };
}

/** Stores and acknowledges a write, and cuts it down to `max` after `ms`. */
export function clampedWrite(max: number, ms = 800): Quirk {
  let clamp: { at: number; apply(): void } | null = null;
  return {
    answer: ({ request: { unitId, address, values }, device }, next) => {
      if (clamp && clamp.at <= Date.now()) {
        clamp.apply();
        clamp = null;
      }
      const clamped = values?.map((value) => Math.min(value, max));
      const apply = (): void => void device.units[unitId]?.set('holding', address, clamped ?? []);
      if (clamped) clamp = { at: Date.now() + ms, apply };
      return next();
    },
  };
}

export const writeOnly = (address: number): Quirk =>
  refuseWhen((exchange) => !exchange.request.values && touches(exchange, address, address + 1));

export const onlyFunction16 = (refusal: Refusal): Quirk =>
  refuseWhen(({ request }) => request.functionCode === 6, refusal);

/** Stores a write, and answers it with an exception all the same. */
export const storesButRefuses = (code: number): Quirk => ({
  answer: (exchange, next) => {
    const reply = next();
    return exchange.request.values ? exceptionFrame(exchange.request, code) : reply;
  },
});
