import { FAMILIES } from '@/maps/families';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import type { Checker, FoundDevice } from './checks';
import { asFailure } from '../identify/inspect';
import { longerTimeout } from '../longer-timeout';
import { landmarkOfFamily, USUAL_MARKER, type Landmark } from '../units/landmarks';
import { isSameQuestion, type Question } from '../units/question';
import { UnitBus } from '../units/unit-bus';
import {
  BROADCAST_UNIT,
  LIKELIEST_UNITS,
  USUAL_COMBINATIONS,
  USUAL_PAUSE_MS,
  USUAL_UNITS,
} from '../usual';

/** Lets a slow gateway reach the likeliest units before more requests join its queue. */
const REST_MS = 4500;
const LAST_WAIT_MS = 1000;
/** A transparent bridge has no queue, so a unit that is there answers at once. */
const BRIDGE_WAIT_MS = 250;

const markerOn = (unitId: number): Question => ({ unitId, landmark: USUAL_MARKER });

const without = (questions: Question[], units: number[]): Question[] =>
  questions.filter((each) => !units.some((unitId) => isSameQuestion(each, markerOn(unitId))));

const BRIDGE_QUESTIONS = [1, 2, 3, 126, 247].map(markerOn);

/** For a device of a built-in map that is silent outside it. A slow one is noticed by its late reply. */
const MAP_QUESTIONS = FAMILIES.flatMap((family): Question[] => {
  const landmark = landmarkOfFamily(family);
  return landmark ? [{ unitId: family.usualUnit ?? 1, landmark, waitMs: BRIDGE_WAIT_MS }] : [];
}).filter((each, at, all) => at === all.findIndex((other) => isSameQuestion(each, other)));

/** Huawei's unit 0 comes last, once no other question has shown a device or a gateway. */
export const SURVEY_QUESTIONS = [
  ...without(USUAL_UNITS.map(markerOn), [BROADCAST_UNIT]),
  ...MAP_QUESTIONS,
  markerOn(BROADCAST_UNIT),
];

/** Asks units on one connection, so that one is found though it is slow or far back in a queue. */
class UnitSearch {
  lastFault?: Fault;
  hasMetSilence = false;
  private readonly bus: UnitBus;

  constructor(
    private readonly checker: Checker,
    private readonly target: Target
  ) {
    this.bus = new UnitBus(checker.pool, target);
  }

  async ask(question: Question): Promise<FoundDevice | null> {
    const { bus, checker, target } = this;
    const { unitId, landmark } = question;
    if (bus.isGateway || bus.nextRepeat) checker.extendBudget();
    const reply = await checker.record({ target: { ...target, unitId } }, () =>
      bus.ask(question, checker.signal)
    );
    if (reply.kind === 'failed') {
      this.lastFault = reply.fault;
      this.hasMetSilence ||= reply.fault.kind === 'timeout';
      return null;
    }
    checker.extendBudget();
    return this.confirm(reply.target, landmark === USUAL_MARKER ? undefined : landmark);
  }

  /** Then listens for `restMs`, and asks again any unit that has replied late. */
  async askEach(questions: Question[], restMs: number): Promise<FoundDevice | null> {
    const { bus, checker } = this;
    while (this.lastFault?.kind !== 'connect') {
      if (questions.length === 0) await bus.listen(checker.signal, restMs).catch(asFailure);
      const question = bus.nextRepeat ?? questions.shift();
      if (!question) return null;
      if (question.unitId === BROADCAST_UNIT && this.isSerialBus) continue;
      const found = await this.ask(question);
      if (found) return found;
    }
    return null;
  }

  private get isSerialBus(): boolean {
    const { bus, checker, target } = this;
    return bus.isGateway || checker.isGateway(target.port) || target.framing === 'rtu';
  }

  /** Settings that worked on a connection that had been open for a while may yet need a pause. */
  private async confirm(target: Target, landmark?: Landmark): Promise<FoundDevice | null> {
    const { checker } = this;
    await checker.pool.release(target);
    const prompt = await checker.ask(target, landmark);
    if (prompt) return prompt;
    const paused = { ...target, pauseMs: Math.max(target.pauseMs, USUAL_PAUSE_MS) };
    // The unit has answered, so one packet that poor Wi-Fi loses must not rule it out.
    const patient = { ...paused, timeoutMs: longerTimeout(this.target.timeoutMs) };
    const found = (await checker.ask(paused, landmark)) ?? (await checker.ask(patient, landmark));
    if (!found || landmark || target.unitId === this.target.unitId) return found;
    // The first unit was asked while the host was deaf, and some hosts answer for any unit.
    const own = await checker.ask({ ...paused, unitId: this.target.unitId });
    return own && (own.finding.kind === 'sunspec' || found.finding.kind === 'modbus') ? own : found;
  }
}

/** Asks the usual units on a port that opened. */
export async function searchUnits(
  checker: Checker,
  target: Target,
  usual = USUAL_UNITS.map(markerOn)
): Promise<FoundDevice | null> {
  const search = new UnitSearch(checker, target);
  const ownUnit = target.unitId;
  const ofPort = USUAL_COMBINATIONS.filter(({ port }) => port === target.port);
  const likeliest = new Set([...ofPort.map(({ unitId }) => unitId), ...LIKELIEST_UNITS]);
  likeliest.delete(ownUnit);
  const others = without(usual, [ownUnit, ...likeliest]);
  const waitMs = Math.max(USUAL_PAUSE_MS, target.timeoutMs);
  const isAbsent = checker.isGateway(target.port) && checker.hasTried(target);

  return (
    (isAbsent ? null : await search.ask({ ...markerOn(ownUnit), waitMs })) ??
    // The user's unit is asked again, in case the device was deaf at first.
    (await search.askEach(
      [...likeliest, ...(search.hasMetSilence ? [ownUnit] : [])].map(markerOn),
      REST_MS
    )) ??
    search.askEach(others, LAST_WAIT_MS)
  );
}

/** Briefly asks the likeliest units in a framing that nothing has answered in so far. */
export async function tryFraming(
  checker: Checker,
  target: Target,
  likely = BRIDGE_QUESTIONS
): Promise<FoundDevice | null> {
  const search = new UnitSearch(checker, target);
  const found = await search.ask({ ...markerOn(target.unitId), waitMs: target.timeoutMs });
  // A host that hangs up on this framing, or sends junk, would do so for every unit.
  if (found || !search.hasMetSilence) return found;
  const others = without(likely, [target.unitId]);
  return search.askEach(
    others.map((each) => ({ ...each, waitMs: BRIDGE_WAIT_MS })),
    0
  );
}
