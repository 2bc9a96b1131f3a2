import type { Target } from '@/modbus/target';
import type { Checker, FoundDevice } from './checks';
import { asFailure } from './inspect';
import { UnitBus } from './unit-bus';
import { BROADCAST_UNIT, USUAL_COMBINATIONS, USUAL_PAUSE_MS, USUAL_UNITS } from './usual';

/** Asked first, since each absent unit before them can hold a gateway's bus for seconds. */
const LIKELIEST_UNITS = [1, 2, 3, 126, 71];
/** Lets such a gateway reach those units before more requests join its queue. */
const REST_MS = 4500;
const LAST_WAIT_MS = 1000;

/** Settings that worked on a connection that had been open for a while may yet need a pause. */
async function confirmOnNewConnection(
  checker: Checker,
  target: Target
): Promise<FoundDevice | null> {
  await checker.pool.release(target);
  const paused = { ...target, pauseMs: Math.max(target.pauseMs, USUAL_PAUSE_MS) };
  return (await checker.ask(target)) ?? checker.ask(paused);
}

/**
 * Asks the usual units on a port that opened. All are asked on one connection, so a unit is
 * found though it is slow, deaf at first or far back in a gateway's queue.
 */
export async function searchUnits(checker: Checker, target: Target): Promise<FoundDevice | null> {
  const { signal } = checker;
  const bus = new UnitBus(checker.pool, target);
  let hasMetSilence = false;
  let isPortOpen = true;

  const ask = async (unitId: number, minWaitMs?: number): Promise<FoundDevice | null> => {
    if (bus.isGateway || bus.unitToRepeat !== undefined) checker.renewBudget();
    const reply = await checker.record({ target: { ...target, unitId } }, () =>
      bus.ask(unitId, signal, minWaitMs)
    );
    if (reply.kind === 'failed') {
      isPortOpen = reply.fault.kind !== 'connect';
      hasMetSilence ||= reply.fault.kind === 'timeout';
      return null;
    }
    checker.renewBudget();
    return confirmOnNewConnection(checker, reply.target);
  };

  const askEach = async (units: number[], restMs: number): Promise<FoundDevice | null> => {
    while (isPortOpen) {
      if (units.length === 0) await bus.listen(signal, restMs).catch(asFailure);
      const unitId = bus.unitToRepeat ?? units.shift();
      if (unitId === undefined) return null;
      if (unitId === BROADCAST_UNIT && bus.isGateway) continue;
      const found = await ask(unitId);
      if (found) return found;
    }
    return null;
  };

  const ownUnit = target.unitId;
  const ofPort = USUAL_COMBINATIONS.filter(({ port }) => port === target.port);
  const likeliest = new Set([...ofPort.map(({ unitId }) => unitId), ...LIKELIEST_UNITS]);
  likeliest.delete(ownUnit);
  const others = USUAL_UNITS.filter((unitId) => unitId !== ownUnit && !likeliest.has(unitId));
  const isAbsent = checker.isGateway(target.port) && checker.hasTried(target);

  return (
    (isAbsent ? null : await ask(ownUnit, USUAL_PAUSE_MS)) ??
    // The user's unit is asked again, in case the device was deaf at first.
    (await askEach([...likeliest, ...(hasMetSilence ? [ownUnit] : [])], REST_MS)) ??
    askEach(others, LAST_WAIT_MS)
  );
}
