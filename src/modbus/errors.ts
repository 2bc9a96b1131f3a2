import type { ConnectFailure } from './socket';

export const BAD_REPLIES = [
  'foreign',
  'echo',
  'wrong-size',
  'wrong-transaction',
  'wrong-function',
  'wrong-acknowledgement',
  'wrong-checksum',
  'flood',
  'crowded',
] as const;
export type BadReply = (typeof BAD_REPLIES)[number];

export type Fault =
  /** No connection was open, so nothing was sent. `closed` is a write's, which opens none. */
  | { kind: 'connect'; reason: ConnectFailure | 'closed' }
  | { kind: 'timeout' }
  | { kind: 'dropped' }
  | { kind: 'bad-reply'; reason: BadReply }
  | { kind: 'exception'; code: number };

export class ModbusError extends Error {
  constructor(readonly fault: Fault) {
    super(fault.kind);
  }
}

/** The fault of a failed call. Anything else, a cancellation included, is thrown on. */
export function faultOf(error: unknown): Fault {
  if (error instanceof ModbusError) return error.fault;
  throw error;
}

// Modbus Application Protocol 1.1b3, section 7.
export const EXCEPTION = {
  illegalFunction: 0x01,
  illegalAddress: 0x02,
  illegalValue: 0x03,
  deviceFailure: 0x04,
  busy: 0x06,
  gatewayPath: 0x0a,
  gatewayTarget: 0x0b,
} as const;

export function isException(fault: Fault, ...codes: number[]): boolean {
  return fault.kind === 'exception' && codes.includes(fault.code);
}

export function isGatewayRefusal(fault: Fault): boolean {
  return isException(fault, EXCEPTION.gatewayPath, EXCEPTION.gatewayTarget);
}

/** An exception from the device itself, which shows that it is still there. */
export function isOwnException(error: unknown): boolean {
  if (!(error instanceof ModbusError)) return false;
  return error.fault.kind === 'exception' && !isGatewayRefusal(error.fault);
}

export const isConnectFailure = (error: unknown): boolean =>
  error instanceof ModbusError && error.fault.kind === 'connect';

export function isDenial(fault: Fault): boolean {
  return fault.kind === 'connect' && fault.reason === 'denied';
}

export function isPortRefusal(fault: Fault | undefined): boolean {
  return fault?.kind === 'connect' && fault.reason === 'refused';
}

export function isWrongSize(fault: Fault): boolean {
  return fault.kind === 'bad-reply' && fault.reason === 'wrong-size';
}
