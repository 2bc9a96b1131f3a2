import { faultOf, type Fault } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';

/** TCP takes about four round trips to replace a lost packet, and as long again for a second. */
export const ROUND_TRIPS_TO_RECOVER = 16;
const REPEATS = 2;

export const isConnectTimeout = (fault: Fault): boolean =>
  fault.kind === 'connect' && fault.reason === 'timeout';

/**
 * On a slow link one lost packet outlasts the timeout, so there a read that times out is repeated.
 * On a fast link TCP resends in time: a timeout is the device's own silence, and `read` is kept.
 */
export function repeatingOnSlowLink(
  read: ReadWords,
  connectMs: number,
  timeoutMs: number
): ReadWords {
  if (connectMs * ROUND_TRIPS_TO_RECOVER < timeoutMs) return read;
  let hasAnswered = false;
  // A host that has never answered gets these once in all, so that a mute one is reported soon.
  let repeatsLeft = REPEATS;
  return async (...range) => {
    if (hasAnswered) repeatsLeft = REPEATS;
    for (;;) {
      try {
        const words = await read(...range);
        hasAnswered = true;
        return words;
      } catch (error) {
        const fault = faultOf(error);
        hasAnswered ||= fault.kind === 'exception';
        const mayBeLost = fault.kind === 'timeout' || isConnectTimeout(fault);
        if (!mayBeLost || repeatsLeft-- <= 0) throw error;
      }
    }
  };
}
