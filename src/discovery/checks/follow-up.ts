import { isDenial, isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { FramingName, Target } from '@/modbus/target';
import { Checker, type CheckOptions, type CheckReport, type FoundDevice } from './checks';
import type { Inspection } from '../identify/inspect';
import { searchUnits, tryFraming } from './unit-search';
import { longerTimeout } from '../longer-timeout';
import { otherFraming, SUNSPEC_UNITS, USUAL_COMBINATIONS, USUAL_PORTS, WEB_PORTS } from '../usual';

/** A transparent bridge ignores Modbus TCP or echoes it. A Modbus TCP server may hang up on RTU. */
const WRONG_FRAMING: Record<FramingName, Fault['kind'][]> = {
  tcp: ['timeout', 'bad-reply'],
  rtu: ['timeout', 'bad-reply', 'dropped'],
};

/** Tries one thing. A step is made only when its turn comes, so it sees what the others found. */
type Step = Promise<FoundDevice | null | void>;

function* stepsAfter(checker: Checker, target: Target, fault: Fault): Generator<Step> {
  if (isGatewayRefusal(fault)) {
    yield searchUnits(checker, target);
    return;
  }
  const faultOn = (port: number): Fault | undefined => {
    const result = checker.firstOn(port)?.result;
    return result?.kind === 'failed' ? result.fault : undefined;
  };
  const mayBeFraming = (port: number): boolean =>
    WRONG_FRAMING[target.framing].some((kind) => kind === faultOn(port)?.kind) &&
    !checker.isGateway(port);
  // Where the port did not open, or speaks something else, no unit ID will help.
  const mayBeUnit = (port: number): boolean =>
    faultOn(port)?.kind !== 'connect' && faultOn(port)?.kind !== 'bad-reply';
  function* once(changes: Partial<Target>): Generator<Step> {
    const next = { ...target, ...changes };
    if (!checker.hasTried(next)) yield checker.ask(next);
  }
  const framing = otherFraming(target);
  const ports = [...new Set([target.port, ...USUAL_PORTS])];

  if (mayBeFraming(target.port)) yield tryFraming(checker, { ...target, framing });
  // The user's own unit goes first, so that a wrong port alone is cured without changing it.
  for (const next of [{ port: 502 }, { port: 1502 }, ...USUAL_COMBINATIONS]) {
    const isNew = faultOn(next.port) === undefined;
    if (isNew || (next.port !== target.port && mayBeUnit(next.port))) yield* once(next);
  }
  for (const port of WEB_PORTS) if (!checker.hostIsThere) yield checker.knock({ ...target, port });
  for (const port of ports) {
    if (port !== target.port && mayBeFraming(port))
      yield tryFraming(checker, { ...target, port, framing });
    if (mayBeUnit(port)) yield searchUnits(checker, { ...target, port });
  }
  if (fault.kind === 'connect' && fault.reason === 'timeout') yield retrySlowly(checker, target);
}

/** On poor Wi-Fi the connect may simply have been lost, which is no reason for a long timeout. */
async function retrySlowly(checker: Checker, target: Target): Promise<FoundDevice | null> {
  const found = await checker.ask({ ...target, timeoutMs: longerTimeout(target.timeoutMs) });
  if (!found) return null;
  await checker.pool.release(target);
  return (await checker.ask(target)) ?? found;
}

async function offerSunSpecUnit(checker: Checker, target: Target): Promise<void> {
  for (const unitId of SUNSPEC_UNITS.filter((each) => each !== target.unitId)) {
    const found = await checker.ask({ ...target, unitId });
    if (found?.finding.kind === 'sunspec') return checker.offer(found);
  }
}

/** Looks for settings that get a better answer than `inspection`, and ends at the first cure. */
export function followUp(
  pool: ConnectionPool,
  target: Target,
  inspection: Inspection,
  options: CheckOptions = {}
): Promise<CheckReport> {
  return Checker.run(pool, { target, result: inspection }, options, async (checker) => {
    if (inspection.kind === 'modbus') return offerSunSpecUnit(checker, target);
    if (inspection.kind === 'sunspec' || isDenial(inspection.fault)) return;
    for (const step of stepsAfter(checker, target, inspection.fault)) {
      const found = await step;
      if (!found) continue;
      checker.offer(found);
      if (found.finding.kind === 'modbus') await offerSunSpecUnit(checker, found.target);
      return;
    }
  });
}
