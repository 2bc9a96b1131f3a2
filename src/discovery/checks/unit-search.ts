import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import type { Checker, FoundDevice } from './checks';
import { asFailure } from '../identify/inspect';
import { USUAL_MARKER } from '../units/landmarks';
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
const BRIDGE_UNITS = [1, 2, 3, 126, 247];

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

  async ask(unitId: number, waitMs?: number): Promise<FoundDevice | null> {
    const { bus, checker, target } = this;
    if (bus.isGateway || bus.nextRepeat) checker.extendBudget();
    const reply = await checker.record({ target: { ...target, unitId } }, () =>
      bus.ask({ unitId, landmark: USUAL_MARKER, waitMs }, checker.signal)
    );
    if (reply.kind === 'failed') {
      this.lastFault = reply.fault;
      this.hasMetSilence ||= reply.fault.kind === 'timeout';
      return null;
    }
    checker.extendBudget();
    return this.confirm(reply.target);
  }

  /** Then listens for `restMs`, and asks again any unit that has replied late. */
  async askEach(units: number[], restMs: number, waitMs?: number): Promise<FoundDevice | null> {
    const { bus, checker } = this;
    while (this.lastFault?.kind !== 'connect') {
      if (units.length === 0) await bus.listen(checker.signal, restMs).catch(asFailure);
      const unitId = bus.nextRepeat?.unitId ?? units.shift();
      if (unitId === undefined) return null;
      if (unitId === BROADCAST_UNIT && (bus.isGateway || this.target.framing === 'rtu')) continue;
      const found = await this.ask(unitId, waitMs);
      if (found) return found;
    }
    return null;
  }

  /** Settings that worked on a connection that had been open for a while may yet need a pause. */
  private async confirm(target: Target): Promise<FoundDevice | null> {
    const { checker } = this;
    await checker.pool.release(target);
    const paused = { ...target, pauseMs: Math.max(target.pauseMs, USUAL_PAUSE_MS) };
    return (await checker.ask(target)) ?? checker.ask(paused);
  }
}

/** Asks the usual units on a port that opened. */
export async function searchUnits(checker: Checker, target: Target): Promise<FoundDevice | null> {
  const search = new UnitSearch(checker, target);
  const ownUnit = target.unitId;
  const ofPort = USUAL_COMBINATIONS.filter(({ port }) => port === target.port);
  const likeliest = new Set([...ofPort.map(({ unitId }) => unitId), ...LIKELIEST_UNITS]);
  likeliest.delete(ownUnit);
  const others = USUAL_UNITS.filter((unitId) => unitId !== ownUnit && !likeliest.has(unitId));
  const isAbsent = checker.isGateway(target.port) && checker.hasTried(target);

  return (
    (isAbsent ? null : await search.ask(ownUnit, Math.max(USUAL_PAUSE_MS, target.timeoutMs))) ??
    // The user's unit is asked again, in case the device was deaf at first.
    (await search.askEach([...likeliest, ...(search.hasMetSilence ? [ownUnit] : [])], REST_MS)) ??
    search.askEach(others, LAST_WAIT_MS)
  );
}

/** Briefly asks the likeliest units in a framing that nothing has answered in so far. */
export async function tryFraming(
  checker: Checker,
  target: Target,
  likely = BRIDGE_UNITS
): Promise<FoundDevice | null> {
  const search = new UnitSearch(checker, target);
  const found = await search.ask(target.unitId, target.timeoutMs);
  // A host that hangs up on this framing, or sends junk, would do so for every unit.
  if (found || !search.hasMetSilence) return found;
  const units = likely.filter((each) => each !== target.unitId);
  return search.askEach(units, 0, BRIDGE_WAIT_MS);
}
