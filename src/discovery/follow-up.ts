import { isDenial, isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { Checker, type Check, type CheckOptions, type CheckReport, type Offer } from './checks';
import { LIMITS } from './input';
import type { Inspection } from './inspect';
import {
  BROADCAST_UNIT,
  SUNSPEC_UNITS,
  USUAL_PAUSE_MS,
  USUAL_PORTS,
  USUAL_UNITS,
  WEB_PORTS,
} from './usual';

const KNOWN_COMBINATIONS: Partial<Target>[] = [
  { port: 1502, unitId: 1 },
  { port: 1502, unitId: 71 },
  { port: 502, unitId: 126 },
  { port: 6607, unitId: BROADCAST_UNIT, pauseMs: USUAL_PAUSE_MS },
];
const LONGER_TIMEOUT_MS = 5000;

type Step = [target: Target, purpose?: Check['purpose']];

function withLongerTimeout(target: Target): Target {
  const longer = Math.max(LONGER_TIMEOUT_MS, target.timeoutMs * 2);
  return { ...target, timeoutMs: Math.min(longer, LIMITS.timeoutMs.max) };
}

/** The next thing worth trying; each step sees what the steps before it found. */
function* stepsAfter(checker: Checker, target: Target, fault: Fault): Generator<Step> {
  const faultsOn = (port: number): Fault[] =>
    checker.outcomesOn(port).flatMap((each) => (each.kind === 'failed' ? [each.fault] : []));
  // Where the port did not open, or speaks something else, no unit ID will help.
  const mayAnswer = (port: number): boolean => {
    const [first] = faultsOn(port);
    return first?.kind !== 'connect' && first?.kind !== 'bad-reply';
  };
  const isMute = (port: number): boolean =>
    mayAnswer(port) &&
    !checker.isGateway(port) &&
    faultsOn(port).some(({ kind }) => kind === 'timeout');
  function* ifWorthIt(changes: Partial<Target>): Generator<Step> {
    // A gateway that took a pause or a longer timeout to answer needs it for every unit.
    const { timeoutMs, pauseMs } = checker.gatewayOn(changes.port ?? target.port) ?? target;
    const next = { ...target, timeoutMs, pauseMs, ...changes };
    const isBroadcast = next.unitId === BROADCAST_UNIT && checker.isGateway(next.port);
    if (mayAnswer(next.port) && !isBroadcast) yield [next];
  }

  const ports = isGatewayRefusal(fault)
    ? [target.port]
    : [...new Set([target.port, ...USUAL_PORTS])];
  if (!isGatewayRefusal(fault)) {
    // The user's own unit goes first, so that a wrong port alone is cured without changing it.
    for (const port of [502, 1502]) yield* ifWorthIt({ port });
    for (const combination of KNOWN_COMBINATIONS) yield* ifWorthIt(combination);
    for (const port of WEB_PORTS) if (!checker.hostIsThere) yield [{ ...target, port }, 'presence'];
  }
  for (const port of ports) {
    yield* ifWorthIt({ port });
    if (isMute(port)) yield [withLongerTimeout({ ...target, port }), 'longer-timeout'];
    if (isMute(port)) {
      yield [{ ...target, port, pauseMs: Math.max(target.pauseMs, USUAL_PAUSE_MS) }, 'pause'];
    }
    for (const unitId of USUAL_UNITS) yield* ifWorthIt({ port, unitId });
  }
  // On a poor link the first connect may simply have been lost or slow.
  if (fault.kind === 'connect' && fault.reason === 'timeout') {
    yield [withLongerTimeout(target), 'longer-timeout'];
  }
}

async function offerSunSpecUnit(checker: Checker, target: Target): Promise<void> {
  for (const unitId of SUNSPEC_UNITS) {
    const finding = await checker.ask({ ...target, unitId });
    if (finding?.kind === 'sunspec')
      return checker.offer({ target: { ...target, unitId }, finding });
  }
}

/** Looks for settings that get a better answer than `inspection`, and ends at the first cure. */
export function followUp(
  pool: ConnectionPool,
  target: Target,
  inspection: Inspection,
  options: CheckOptions = {}
): Promise<CheckReport> {
  return Checker.run(pool, target, inspection, options, async (checker) => {
    if (inspection.kind === 'modbus') return offerSunSpecUnit(checker, target);
    if (inspection.kind === 'sunspec' || isDenial(inspection.fault)) return;
    for (const [next, purpose] of stepsAfter(checker, target, inspection.fault)) {
      const finding = await checker.ask(next, purpose);
      if (!finding) continue;
      checker.offer({ target: next, finding });
      if (finding.kind === 'modbus') await offerSunSpecUnit(checker, next);
      return;
    }
  });
}

/** Hosts treat the broadcast address and the reserved IDs above 247 in ways of their own. */
const isOrdinaryUnit = (unitId: number): boolean => unitId !== BROADCAST_UNIT && unitId <= 247;

/** Tries the usual unit IDs beside a known device. One serial number is one device. */
export function findOtherUnits(
  pool: ConnectionPool,
  target: Target,
  ownSerial: string | null,
  options: CheckOptions = {}
): Promise<CheckReport> {
  return Checker.run(pool, target, { kind: 'port-open' }, options, async (checker) => {
    const serials = new Set([ownSerial]);
    const nameless: Offer[] = [];
    const units = USUAL_UNITS.filter((unitId) => unitId !== target.unitId);
    for (const unitId of units) {
      if (unitId === BROADCAST_UNIT && checker.isGateway(target.port)) continue;
      const finding = await checker.ask({ ...target, unitId });
      if (!finding) continue;
      const offer = { target: { ...target, unitId }, finding };
      const serial = finding.kind === 'sunspec' ? finding.identity?.serial : null;
      if (!serial) nameless.push(offer);
      else if (!serials.has(serial)) checker.offer(offer);
      serials.add(serial ?? null);
    }
    // A host that answers alike on every unit ignores the unit ID.
    const answered = new Set(nameless.map((offer) => offer.target.unitId));
    const ignoresUnit = units.every((unitId) => answered.has(unitId) || !isOrdinaryUnit(unitId));
    if (!ignoresUnit) nameless.forEach((offer) => checker.offer(offer));
  });
}
