import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';

export type Cause =
  | 'refused'
  | 'filtered'
  | 'unreachable'
  | 'no-reply'
  | 'dropped'
  | 'not-modbus'
  | 'no-unit'
  /** The phone may not use the local network; the device was never reached. */
  | 'denied';

/** `hostIsThere` is what other ports have shown, which tells `filtered` from `unreachable`. */
export function causeOf(fault: Fault, hostIsThere = false): Cause {
  switch (fault.kind) {
    case 'connect':
      if (fault.reason === 'refused' || fault.reason === 'denied') return fault.reason;
      return hostIsThere ? 'filtered' : 'unreachable';
    case 'timeout':
      return 'no-reply';
    case 'dropped':
      return 'dropped';
    case 'bad-reply':
      return 'not-modbus';
    case 'exception':
      return 'no-unit';
  }
}

/** The spec's kind for a probe that found no device. */
export function kindOf(fault: Fault): 'none' | 'error' | 'modbus' {
  if (fault.kind === 'connect') return 'none';
  return isGatewayRefusal(fault) ? 'modbus' : 'error';
}

export interface FailedAttempt {
  target: Target;
  fault: Fault;
}

/** From the answer that leaves the least to guess, to the one that leaves the most. */
const NEAREST_FIRST: Cause[] = ['no-unit', 'no-reply', 'dropped', 'not-modbus', 'refused'];

/** The attempt that came nearest to a device; of equals, the first. */
export function nearestOf(attempts: FailedAttempt[]): FailedAttempt {
  const distance = ({ fault }: FailedAttempt): number =>
    [...NEAREST_FIRST, causeOf(fault)].indexOf(causeOf(fault));
  return attempts.reduce((best, each) => (distance(each) < distance(best) ? each : best));
}
