/** Long enough to survey a site and save it, and short enough for the sun to stand still. */
const FRESH_MS = 2 * 60000;

/** Whether a reading may still pass for the present, in a row, a total or a comparison. */
export const isRecent = (readAt: number, now: number): boolean =>
  // A phone's clock can be set back.
  Math.abs(now - readAt) <= FRESH_MS;
