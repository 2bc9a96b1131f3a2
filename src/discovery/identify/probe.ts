import { isGatewayRefusal, isWrongSize, type Fault } from '@/modbus/errors';

export const USUAL_BASE = 40000;
export const BASES = [USUAL_BASE, 0, 50000];
export const SUNS = [0x5375, 0x6e53];

export const isMarker = (words: readonly number[] = []): boolean =>
  SUNS.every((word, index) => word === words[index]);

/** Ways in which devices, and gateways on their behalf, turn down an address outside their map. */
export function mayBeTheAddress(fault: Fault): boolean {
  return fault.kind === 'timeout' || isGatewayRefusal(fault) || isWrongSize(fault);
}
