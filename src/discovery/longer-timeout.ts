import { LIMITS } from './input';

const LONGER_TIMEOUT_MS = 5000;

/** The timeout for a device that has proved too slow for `timeoutMs`. */
export const longerTimeout = (timeoutMs: number): number =>
  Math.min(Math.max(LONGER_TIMEOUT_MS, timeoutMs * 2), LIMITS.timeoutMs.max);
