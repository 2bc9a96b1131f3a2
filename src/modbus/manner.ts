/** A `probe` asks for what may not be there, so it alone may fail without counting as a failure. */
export type Purpose = 'probe' | 'identify' | 'read' | 'write';

/** Why and how gently requests are sent. A job sets it, and one request may override it. */
export interface Manner {
  /** `read` unless named. A write's is always `write`. */
  purpose?: Purpose;
  /**
   * The silence kept before and after a request, also between jobs. Huawei's and Sungrow's dongles
   * lose a request that follows a reply too closely.
   */
  restMs?: number;
}

export const AS_PROBE: Manner = { purpose: 'probe' };
