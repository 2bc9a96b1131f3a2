import { limitControlsOf } from '@/limit/controls';
import { removalOf, stepsTo, type Removal } from '@/limit/plans';
import { isInForce } from '@/limit/proof';
import {
  beginRemoving,
  beginSetting,
  breakOff,
  finish,
  follow,
  openLimitIn,
  prove,
  type PowerLimits,
} from '@/limit/record';
import {
  isSameState,
  NO_LIMIT,
  readLimitState,
  readWitness,
  stateAfter,
  type LimitState,
  type LimitValues,
} from '@/limit/state';
import { numberOf, type Part } from '@/overview/part';
import { limitsOf, useLiveLimits, type LiveLimit } from '@/stores/limits.store';
import { readFullWatts, type ReadPoints } from '@/sunspec/setpoints';
import type { ConfirmPlan, WritePlan, WriteResult } from '@/types/write.types';
import { requireDevice, withDevice } from '../device/session.service';
import { saveLimits } from './stored-limits.service';
import { planOf, readForPlan, runPlan, unsentAfter, type WriteOptions } from './write.service';

const liveLimitOf = (id: string): LiveLimit => useLiveLimits.current().getState()[id] ?? {};

function showLive(id: string, changes: LiveLimit): void {
  useLiveLimits.current().setState({ [id]: { ...liveLimitOf(id), ...changes } });
}

export const dismissSetback = (id: string): void => showLive(id, { setback: undefined });

/** A full disk must not spoil a reading, or hide what became of a write. */
const note = (id: string, change: (limits: PowerLimits) => PowerLimits): Promise<void> =>
  saveLimits(id, change(limitsOf(id))).catch(() => {});

/** Reads the registers that hold this phone's limit, or would, and notes what has become of it. */
async function readState(id: string, read: ReadPoints): Promise<LimitState | null> {
  const open = openLimitIn(limitsOf(id));
  const controls = limitControlsOf(requireDevice(id)).filter(
    ({ key }) => !open || key === open.control
  );
  const state = await readLimitState(controls, read);
  // A poll can come between two writes, when the registers are neither as they were nor as they will be.
  if (liveLimitOf(id).isWriting) return state;
  showLive(id, { state, inDoubt: undefined });
  if (state) await note(id, (limits) => follow(limits, state, Date.now()));
  return state;
}

const freshInverterIn = (parts: readonly Part[]): Part | undefined =>
  parts.filter(({ role }) => role === 'inverter').find(({ isOld }, index) => index === 0 && !isOld);

/** Looks at a device's limit, and at what the power in `parts`, just read, proves about it. */
export function lookAtLimit(
  id: string,
  parts: readonly Part[],
  signal: AbortSignal
): Promise<void> {
  return withDevice(id, { signal, isBackground: true }, async ({ readPoints }) => {
    const state = await readState(id, readPoints);
    const [open, inverter] = [openLimitIn(limitsOf(id)), freshInverterIn(parts)];
    if (!state || !open || !inverter) return;
    const sighting = {
      watts: numberOf(inverter.values.power),
      isThrottled: inverter.state === 'limited',
      namesLimit: !isInForce(open.proof) && (await readWitness(state.control, readPoints)),
      at: Date.now(),
    };
    await note(id, (limits) => prove(limits, state, sighting));
  });
}

/** Follows a limit from this phone after a poll. If it cannot be read, it stands as last known. */
export async function followLimit(
  id: string,
  parts: readonly Part[],
  signal: AbortSignal
): Promise<void> {
  if (openLimitIn(limitsOf(id))) await lookAtLimit(id, parts, signal).catch(() => {});
}

/** What a limit is planned from. */
export interface LimitSetup {
  state: LimitState;
  fullWatts: number | null;
}

/** Null where the device implements no limit. */
export function readLimitSetup(id: string, signal?: AbortSignal): Promise<LimitSetup | null> {
  return readForPlan(id, signal, async ({ readPoints }) => {
    const state = await readState(id, readPoints);
    return state && { state, fullWatts: await readFullWatts(state.control.ratings, readPoints) };
  });
}

/** Takes the registers to `target`. `begin`'s record is stored first, in case the app ends half-way. */
async function writeLimit(
  id: string,
  state: LimitState,
  target: LimitValues,
  begin: (limits: PowerLimits) => PowerLimits,
  options: WriteOptions
): Promise<WriteResult> {
  const device = requireDevice(id);
  const steps = stepsTo(state, target, options.writeFunction ?? device.writeFunction);
  if (!steps.ok) return { kind: 'invalid', problem: steps.problem };
  if (steps.value.length === 0) {
    await note(id, (limits) => finish(begin(limits), state.values, Date.now()));
    return { kind: 'cancelled' };
  }

  let earlier: PowerLimits | undefined;
  const confirm: ConfirmPlan = async (plan, change) => {
    if (!(await options.confirm(plan, change))) return false;
    if (earlier) return true;
    earlier = limitsOf(id);
    showLive(id, { isWriting: true, setback: undefined });
    await saveLimits(id, begin(earlier));
    return true;
  };
  const result = await runPlan(planOf(device, steps.value), { ...options, confirm });
  if (earlier) await conclude(id, state, earlier, result);
  return result;
}

async function conclude(
  id: string,
  before: LimitState,
  earlier: PowerLimits,
  result: WriteResult
): Promise<void> {
  const tried = result.kind === 'logged' ? result.tried : [];
  const state = stateAfter(before, tried);
  const isDone = result.kind === 'logged' && result.entry.result === 'ok';
  const isUntouched = tried.every(({ entry }) => ['refused', 'not-sent'].includes(entry.outcome));
  const isRemoval = openLimitIn(limitsOf(id))?.stage === 'removing';
  await note(id, (limits) => {
    if (isDone) return finish(limits, state.values, Date.now());
    return isUntouched ? earlier : breakOff(limits, state.values);
  });
  const hasStopped = !isDone && (result.kind === 'logged' || result.kind === 'failed');
  showLive(id, {
    state,
    isWriting: false,
    inDoubt: tried.find(({ entry }) => entry.outcome === 'unknown')?.step,
    setback: hasStopped ? { result, isRemoval } : undefined,
  });
}

/**
 * Sets the limit that was planned from `shown`, or at 100% lifts any. If the registers have changed
 * since, nothing is written, and the result has them as they are now.
 */
export async function setLimit(
  id: string,
  { state: shown, fullWatts }: LimitSetup,
  target: LimitValues,
  { parts, ...options }: WriteOptions & { parts: readonly Part[] }
): Promise<WriteResult | { kind: 'changed'; state: LimitState | null }> {
  try {
    const state = await readForPlan(id, options.signal, ({ readPoints }) =>
      readState(id, readPoints)
    );
    if (!state || !isSameState(state, shown)) return { kind: 'changed', state };
    const wattsBefore = numberOf(freshInverterIn(parts)?.values.power);
    const begin = (limits: PowerLimits): PowerLimits =>
      target.percent === NO_LIMIT
        ? beginRemoving(limits, state, target)
        : beginSetting(limits, state, target, { fullWatts, wattsBefore, setAt: Date.now() });
    return await writeLimit(id, state, target, begin, options);
  } catch (error) {
    return unsentAfter(error);
  }
}

interface RemovalOptions extends WriteOptions {
  /** The first question. `confirm` is left with those about a value that has changed since. */
  confirmRemoval(plan: WritePlan, removal: Removal, state: LimitState): Promise<boolean>;
}

/** Puts back what this phone's limit replaced. `gone` if the registers no longer hold that limit. */
export async function removeLimit(
  id: string,
  { confirmRemoval, ...options }: RemovalOptions
): Promise<WriteResult | { kind: 'gone' | 'unreadable' }> {
  try {
    const state = await readForPlan(id, options.signal, ({ readPoints }) =>
      readState(id, readPoints)
    );
    const limit = openLimitIn(limitsOf(id));
    if (!limit || !state) return { kind: limit ? 'unreadable' : 'gone' };
    const removal = removalOf(state, limit);
    const begin = (limits: PowerLimits): PowerLimits =>
      beginRemoving(limits, state, removal.target);
    const confirm: ConfirmPlan = (plan, change) =>
      change ? options.confirm(plan, change) : confirmRemoval(plan, removal, state);
    return await writeLimit(id, state, removal.target, begin, { ...options, confirm });
  } catch (error) {
    return unsentAfter(error);
  }
}
