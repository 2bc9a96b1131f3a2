import type { Exchange, Quirk } from './device';
import { exceptionFrame } from './wire';

/** An exception code, or no reply at all. */
export type Refusal = number | 'silence';

export function refuseWhen(matches: (exchange: Exchange) => boolean, refusal: Refusal = 2): Quirk {
  return {
    answer: (exchange, next) => {
      if (!matches(exchange)) return next();
      return refusal === 'silence' ? null : exceptionFrame(exchange.request, refusal);
    },
  };
}

export const isAbsentUnit = ({ request, device }: Exchange): boolean =>
  !device.units[request.unitId];
