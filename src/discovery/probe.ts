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
import type { ReadWords } from '@/modbus/tables';

export const USUAL_BASE = 40000;
const BASES = [USUAL_BASE, 0, 50000];
const SUNS = [0x5375, 0x6e53];

export type Verdict =
  | { kind: 'sunspec'; base: number }
  /** `isCertain` is false while a base may yet turn out to be SunSpec, as on a busy device. */
  | { kind: 'modbus'; isCertain: boolean }
  | { kind: 'failed'; fault: Fault };

export function unitReader(client: ModbusClient, unitId: number): ReadWords {
  return (address, count, table = 'holding') => client.read(unitId, { table, address, count });
}

/** One request: any valid reply, or an exception from the device itself, proves Modbus. */
export async function askBase(read: ReadWords, base: number): Promise<Verdict> {
  try {
    const words = await read(base, SUNS.length);
    const isSunSpec = SUNS.every((word, index) => word === words[index]);
    return isSunSpec ? { kind: 'sunspec', base } : { kind: 'modbus', isCertain: true };
  } catch (error) {
    const fault = faultOf(error);
    if (fault.kind !== 'exception' || isGatewayRefusal(fault)) return { kind: 'failed', fault };
    return { kind: 'modbus', isCertain: !isException(fault, EXCEPTION.busy) };
  }
}

/** Ways in which devices, and gateways on their behalf, turn down an address outside their map. */
function mayBeTheAddress(fault: Fault): boolean {
  return fault.kind === 'timeout' || isGatewayRefusal(fault) || isWrongSize(fault);
}

/** Looks for SunSpec at each base. `onModbus` tells of the first proof of Modbus without it. */
export async function probe(read: ReadWords, onModbus?: () => void): Promise<Verdict> {
  const faults = new Map<number, Fault>();
  /** Bases that stay undecided unless they give a plain answer when asked again. */
  const doubtfulBases: number[] = [];
  let isModbus = false;
  let isCertain = true;

  for (const base of BASES) {
    const verdict = await askBase(read, base);
    if (verdict.kind === 'sunspec') return verdict;
    if (verdict.kind === 'modbus') {
      if (!isModbus) onModbus?.();
      isModbus = true;
      if (!verdict.isCertain) doubtfulBases.push(base);
      continue;
    }
    if (isDenial(verdict.fault)) return verdict;
    faults.set(base, verdict.fault);
    if (mayBeTheAddress(verdict.fault)) continue;
    // Some devices hang up on such an address, but so does one that another client has taken.
    if (verdict.fault.kind === 'dropped') {
      doubtfulBases.push(base);
      continue;
    }
    isCertain = false;
    break;
  }

  if (!isModbus) {
    const seen = [...faults.values()];
    const fault = seen.find(isGatewayRefusal) ?? seen[0];
    if (fault) return { kind: 'failed', fault };
  }
  // One lost reply or busy spell must not turn a SunSpec device into a generic one.
  const muteBases = [...faults].flatMap(([base, fault]) => (mayBeTheAddress(fault) ? [base] : []));
  for (const base of [...doubtfulBases, ...muteBases]) {
    const again = await askBase(read, base);
    if (again.kind === 'sunspec') return again;
    isCertain &&= again.kind === 'modbus' ? again.isCertain : muteBases.includes(base);
  }
  return { kind: 'modbus', isCertain };
}
