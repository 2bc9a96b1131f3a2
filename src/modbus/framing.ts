import type { BadReply } from './errors';
import type { Request } from './requests';

/** A request as it went out. */
export interface Sent {
  request: Request;
  transactionId: number;
  bytes: Uint8Array;
}

/** One whole reply, to whichever request. */
export interface Frame {
  /** Null in a framing that has none. */
  transactionId: number | null;
  unitId: number;
  pdu: Uint8Array;
  /** Its bytes on the wire. */
  size: number;
}

/** How PDUs travel in a stream of bytes. It knows no socket and keeps no state. */
export interface Framing {
  /** The bytes before a PDU. */
  headerBytes: number;
  /** The unit IDs that a device may put in a reply in place of its own. */
  anonymousUnits: readonly number[];
  /** How long the line must be silent after a request went unanswered. */
  quietMs: number;
  encode(request: Request, transactionId: number): Uint8Array;
  /** What `bytes` start with: a frame, a byte to skip and what it points to, or null for too few. */
  split(bytes: Uint8Array, latest?: Sent): Frame | BadReply | null;
  /** Whether `bytes`, which are no whole frame, start as the reply to `sent` would. */
  startsReply(bytes: Uint8Array, sent: Sent): boolean;
}
