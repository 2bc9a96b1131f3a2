import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { isSameLandmark, type Landmark } from './landmarks';

export interface Question {
  unitId: number;
  landmark: Landmark;
  /** In place of the bus's own choice. A gateway that is known to be slow still gets longer. */
  waitMs?: number;
  /** A device is expected there, so on a slow link it is not hurried. */
  isLikely?: boolean;
}

export const isSameQuestion = (a: Question, b: Question): boolean =>
  a.unitId === b.unitId && isSameLandmark(a.landmark, b.landmark);

/** The words that came, or else why none did. */
export interface Outcome {
  words?: number[];
  fault?: Fault;
}

/** `target` has a timeout that leaves the unit room. */
export type UnitAnswer = Outcome & { kind: 'answered'; target: Target; latencyMs: number };
/** `heldBus` is whether a gateway was seen to keep its bus for the unit. */
export type UnitReply = UnitAnswer | { kind: 'failed'; fault: Fault; heldBus: boolean };

/** Any exception but a gateway's refusal comes from a device. */
export const isAnswer = (fault?: Fault): boolean =>
  !fault || (fault.kind === 'exception' && !isGatewayRefusal(fault));
