import { isDenial, isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import type { FramingName, Target } from '@/modbus/target';
import type { FailedAttempt } from './causes';
import { Checker, type CheckOptions, type CheckReport, type FoundDevice } from './checks';
import { isUndecided } from '../identify/fingerprint';
import type { Inspection } from '../identify/inspect';
import { nameFound } from '../name-found';
import { searchUnits, SURVEY_QUESTIONS, tryFraming } from './unit-search';
import type { Question } from '../units/question';
import { longerTimeout } from '../longer-timeout';
import { BRIDGE, otherFraming, SUNSPEC_UNITS, USUAL_COMBINATIONS, WEB_PORTS } from '../usual';

/** A transparent bridge ignores Modbus TCP or echoes it. A Modbus TCP server may hang up on RTU. */
const WRONG_FRAMING: Record<FramingName, Fault['kind'][]> = {
  tcp: ['timeout', 'bad-reply'],
  rtu: ['timeout', 'bad-reply', 'dropped'],
};

type OtherPort = Partial<Target> & { port: number };
/** The user's own unit goes first, so that a wrong port alone is cured without changing it. */
const OTHER_PORTS: OtherPort[] = [{ port: 502 }, { port: 1502 }, ...USUAL_COMBINATIONS, BRIDGE];

/** Tries one thing. A step is made only when its turn comes, so it sees what the others found. */
type Step = Promise<FoundDevice | null | void>;

/** `others` are the settings to try on other ports, and `usual` what a port's units are asked. */
function* stepsAfter(
  checker: Checker,
  { target, fault }: FailedAttempt,
  others: OtherPort[],
  usual?: Question[]
): Generator<Step> {
  if (isGatewayRefusal(fault)) {
    yield searchUnits(checker, target, usual);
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
  const ports = [...new Set([target, ...others].map(({ port }) => port))];

  if (mayBeFraming(target.port)) yield tryFraming(checker, { ...target, framing });
  for (const next of others) {
    const isNew = faultOn(next.port) === undefined;
    if (isNew || (next.port !== target.port && mayBeUnit(next.port))) yield* once(next);
  }
  for (const port of WEB_PORTS) if (!checker.hostIsThere) yield checker.knock({ ...target, port });
  for (const port of ports) {
    if (port !== target.port && mayBeFraming(port))
      yield tryFraming(checker, { ...target, port, framing });
    if (mayBeUnit(port)) yield searchUnits(checker, { ...target, port }, usual);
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

async function firstCure(steps: Iterable<Step>): Promise<FoundDevice | null> {
  for (const step of steps) {
    const found = await step;
    if (found) return found;
  }
  return null;
}

/** Looks for settings that get a better answer than `inspection`, and ends at the first cure. */
export function followUp(
  pool: ConnectionPool,
  target: Target,
  inspection: Inspection,
  options: CheckOptions = {}
): Promise<CheckReport> {
  return Checker.run(pool, { target, result: inspection }, options, async (checker) => {
    if (inspection.kind === 'modbus') {
      // A SunSpec device can be slow with its data and quick with its refusals.
      const slow = isUndecided(inspection.fingerprint) && (await retrySlowly(checker, target));
      const isSunSpec = slow && slow.finding.kind === 'sunspec';
      return isSunSpec ? checker.offer(slow) : offerSunSpecUnit(checker, target);
    }
    if (inspection.kind === 'sunspec' || isDenial(inspection.fault)) return;
    const cure = await firstCure(
      stepsAfter(checker, { target, fault: inspection.fault }, OTHER_PORTS)
    );
    if (!cure) return;
    if (cure.finding.kind === 'sunspec') return checker.offer(cure);
    checker.extendBudget();
    // Naming takes a dozen requests, which nobody should wait for on a slow device.
    if (cure.target.timeoutMs > target.timeoutMs) checker.offer(cure);
    let named = cure;
    try {
      await offerSunSpecUnit(checker, cure.target);
      named = await nameFound(pool, cure, checker.signal);
    } finally {
      checker.offer(named);
    }
  });
}

/** The same checks on the attempt's port alone, after those of `likely`. The cure is not named. */
export function followUpPort(
  pool: ConnectionPool,
  attempt: FailedAttempt,
  likely: readonly Target[],
  signal?: AbortSignal
): Promise<CheckReport> {
  const first = {
    target: attempt.target,
    result: { kind: 'failed', fault: attempt.fault },
  } as const;
  function* steps(checker: Checker): Generator<Step> {
    for (const each of likely) if (!checker.hasTried(each)) yield checker.ask(each);
    yield* stepsAfter(checker, attempt, [], SURVEY_QUESTIONS);
    const { target, fault } = attempt;
    if (fault.kind !== 'timeout' || checker.isGateway(target.port)) return;
    yield tryFraming(checker, { ...target, framing: otherFraming(target) }, SURVEY_QUESTIONS);
  }
  return Checker.run(pool, first, { signal }, async (checker) => {
    checker.extendBudget();
    const cure = await firstCure(steps(checker));
    if (cure) checker.offer(cure);
  });
}
