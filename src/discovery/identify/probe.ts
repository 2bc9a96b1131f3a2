import type { ModbusClient } from '@/modbus/client';
import {
  EXCEPTION,
  faultOf,
  isDenial,
  isException,
  isGatewayRefusal,
  isWrongSize,
  type Fault,
} from '@/modbus/errors';
import { AS_PROBE } from '@/modbus/manner';
import type { ReadWords, RegisterRange } from '@/modbus/tables';

export const USUAL_BASE = 40000;
export const BASES = [USUAL_BASE, 0, 50000];
export const SUNS = [0x5375, 0x6e53];

export type Verdict =
  | { kind: 'sunspec'; base: number }
  /** `isCertain` is false while a base may yet turn out to be SunSpec, as on a busy or waking device. */
  | { kind: 'modbus'; isCertain: boolean }
  | { kind: 'failed'; fault: Fault };

const GENERIC: Verdict = { kind: 'modbus', isCertain: true };

export function unitReader(client: ModbusClient, unitId: number): ReadWords {
  return (address, count, table = 'holding', manner) =>
    client.read(unitId, { table, address, count }, manner);
}

export const isMarker = (words: readonly number[] = []): boolean =>
  SUNS.every((word, index) => word === words[index]);

/** An exception from the device itself proves Modbus, as any valid reply does. */
function verdictAfter(error: unknown): Verdict {
  const fault = faultOf(error);
  if (fault.kind !== 'exception' || isGatewayRefusal(fault)) return { kind: 'failed', fault };
  return {
    kind: 'modbus',
    isCertain: !isException(fault, EXCEPTION.busy, EXCEPTION.deviceFailure),
  };
}

export function askBase(read: ReadWords, base: number): Promise<Verdict> {
  return read(base, SUNS.length, 'holding', AS_PROBE).then(
    (words) => (isMarker(words) ? { kind: 'sunspec', base } : GENERIC),
    verdictAfter
  );
}

/** For a device that is silent at every base, and may answer its own registers. */
export function askRange(
  read: ReadWords,
  { table, address, count }: RegisterRange
): Promise<Verdict> {
  return read(address, count, table).then(() => GENERIC, verdictAfter);
}

/** Ways in which devices, and gateways on their behalf, turn down an address outside their map. */
export function mayBeTheAddress(fault: Fault): boolean {
  return fault.kind === 'timeout' || isGatewayRefusal(fault) || isWrongSize(fault);
}

/** How many times in all a base is asked. Silence costs a timeout, so it gets fewer. */
function triesFor(verdict: Verdict): number {
  if (verdict.kind !== 'failed') return verdict.kind === 'modbus' && !verdict.isCertain ? 3 : 1;
  return isGatewayRefusal(verdict.fault) ? 3 : 2;
}

const isSettled = (verdict: Verdict): boolean =>
  verdict.kind === 'failed' ? mayBeTheAddress(verdict.fault) : triesFor(verdict) === 1;

/** Looks for SunSpec at each base. `onModbus` tells of the first proof of Modbus without it. */
export async function probe(read: ReadWords, onModbus?: () => void): Promise<Verdict> {
  const answers = new Map<number, Verdict>();
  let isModbus = false;
  for (const base of BASES) {
    const verdict = await askBase(read, base);
    if (verdict.kind === 'sunspec') return verdict;
    answers.set(base, verdict);
    if (verdict.kind === 'modbus') {
      if (!isModbus) onModbus?.();
      isModbus = true;
    } else if (isDenial(verdict.fault)) {
      return verdict;
    } else if (!mayBeTheAddress(verdict.fault) && verdict.fault.kind !== 'dropped') {
      // A hang-up goes on to the next base, since some devices turn down an address that way.
      break;
    }
  }

  const faults = [...answers.values()].flatMap((each) =>
    each.kind === 'failed' ? each.fault : []
  );
  const fault = faults.find(isGatewayRefusal) ?? faults[0];
  if (!isModbus && fault) return { kind: 'failed', fault };

  // A lost reply, a busy spell or an inverter that is waking up must not make a device generic.
  let isCertain = answers.size === BASES.length;
  for (let [base, verdict] of answers) {
    for (let tries = 1; tries < triesFor(verdict); tries++) {
      verdict = await askBase(read, base);
      if (verdict.kind === 'sunspec') return verdict;
    }
    isCertain &&= isSettled(verdict);
  }
  return { kind: 'modbus', isCertain };
}

/** An inverter that is waking up can answer zeros or 02 for its marker, so Connect asks there twice. */
export async function probeThoroughly(read: ReadWords): Promise<Verdict> {
  let usualBaseReads = 0;
  const verdict = await probe((address, ...rest) => {
    if (address === USUAL_BASE) usualBaseReads++;
    return read(address, ...rest);
  });
  if (verdict.kind !== 'modbus' || usualBaseReads > 1) return verdict;
  const again = await askBase(read, USUAL_BASE);
  return again.kind === 'sunspec' ? again : verdict;
}
