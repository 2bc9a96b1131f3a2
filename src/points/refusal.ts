import { EXCEPTION, isException, isWrongSize, type Fault } from '@/modbus/errors';

/**
 * How a device turned down one read: `stated` with an exception, or `mute` in a way that a bad
 * link would show too. Null for a fault that says nothing about the registers.
 */
export function refusalOf(fault: Fault): 'stated' | 'mute' | null {
  if (isException(fault, EXCEPTION.busy, EXCEPTION.gatewayPath)) return null;
  if (isException(fault, EXCEPTION.gatewayTarget) || isWrongSize(fault)) return 'mute';
  if (fault.kind === 'timeout' || fault.kind === 'dropped') return 'mute';
  return fault.kind === 'exception' ? 'stated' : null;
}
