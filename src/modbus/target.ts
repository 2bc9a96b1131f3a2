import type { Endpoint } from './socket';

export const FRAMINGS = ['tcp', 'rtu'] as const;
/** `rtu` is for a transparent RS-485 bridge, which passes serial frames through unchanged. */
export type FramingName = (typeof FRAMINGS)[number];

/** Everything that it takes to talk to one device. */
export interface Target extends Endpoint {
  unitId: number;
  timeoutMs: number;
  /** The wait between opening a connection and its first request. */
  pauseMs: number;
  framing: FramingName;
}
