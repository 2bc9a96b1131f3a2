import { limitControlsOf } from '@/limit/controls';
import { removalOf, stepsTo, type Removal } from '@/limit/plans';
import {
  beginRemoving,
  beginSetting,
  breakOff,
  finish,
  follow,
  openLimitIn,
  type PowerLimits,
} from '@/limit/record';
import {
  isSameState,
  limitIn,
  NO_LIMIT,
  stateAfter,
  stateOf,
  type LimitState,
  type LimitValues,
} from '@/limit/state';
import { numberOf } from '@/overview/part';
import { limitsOf, showLiveLimit } from '@/stores/limits.store';
import type { ConfirmPlan, WritePlan, WriteResult, WriteSubject } from '@/types/write.types';
import { requireDevice } from '../device/session.service';
import {
  liveInverterOf,
  readLimitSetup,
  readState,
  type LimitSetup,
} from './limit-reading.service';
import { lastReadingsOf } from './setpoint.service';
import { noteLimits, saveLimits } from './stored-limits.service';
import {
  planOf,
  readForPlan,
  runPlan,
  unsentAfter,
  writeValue,
  type WriteOptions,
} from './write.service';

/** The registers before a change, and the device's limits as they must be stored before its first write. */
interface Beginning {
  state: LimitState;
  limits: PowerLimits;
}

async function conclude(id: string, before: Beginning, result: WriteResult): Promise<void> {
  const tried = result.kind === 'logged' ? result.tried : [];
  const state = stateAfter(before.state, tried);
  const isDone = result.kind === 'logged' && result.entry.result === 'ok';
  const isUntouched = tried.every(({ entry }) => ['refused', 'not-sent'].includes(entry.outcome));
  await noteLimits(id, (limits) => {
    if (isDone) return finish(limits, state.values, Date.now());
    return isUntouched ? before.limits : breakOff(limits, state.values);
  });
  const inDoubt = tried.find(({ entry }) => entry.outcome === 'unknown')?.step;
  showLiveLimit(id, { state, inDoubt, isWriting: false });
}

/** Runs writes that may change a limit. Its record is stored first, in case the app ends half-way. */
async function recorded(
  id: string,
  options: WriteOptions,
  begin: (plan: WritePlan) => Beginning | null,
  write: (options: WriteOptions) => Promise<WriteResult>
): Promise<WriteResult> {
  let before: Beginning | undefined;
  const confirm: ConfirmPlan = async (plan, change) => {
    if (!(await options.confirm(plan, change))) return false;
    const beginning = !change && begin(plan);
    if (!beginning) return true;
    before = { state: beginning.state, limits: limitsOf(id) };
    showLiveLimit(id, { isWriting: true, setback: undefined });
    await saveLimits(id, beginning.limits);
    return true;
  };
  const result = await write({ ...options, confirm });
  if (before) await conclude(id, before, result);
  return result;
}

async function writeTarget(
  id: string,
  state: LimitState,
  target: LimitValues,
  begin: () => PowerLimits,
  options: WriteOptions
): Promise<WriteResult> {
  const device = requireDevice(id);
  const steps = stepsTo(state, target, options.writeFunction ?? device.writeFunction);
  if (!steps.ok) return { kind: 'invalid', problem: steps.problem };
  if (steps.value.length === 0) {
    await noteLimits(id, () => finish(begin(), state.values, Date.now()));
    return { kind: 'cancelled' };
  }
  const plan = planOf(device, steps.value);
  return recorded(
    id,
    options,
    () => ({ state, limits: begin() }),
    (each) => runPlan(plan, each)
  );
}

/** The limits as a change to `target` begins, which sets a limit or else lifts one. */
function beginChange(
  id: string,
  { state, fullWatts }: LimitSetup,
  target: LimitValues
): PowerLimits {
  const setAt = Date.now();
  const limits = follow(limitsOf(id), state, setAt);
  if (limitIn({ ...state, values: target }) === NO_LIMIT)
    return beginRemoving(limits, state, target);
  const wattsBefore = numberOf(liveInverterOf(id)?.values.power);
  return beginSetting(limits, state, target, { fullWatts, wattsBefore, setAt });
}

const readAfresh = (id: string, signal?: AbortSignal): Promise<LimitState | null> =>
  readForPlan(id, signal, ({ readPoints }) => readState(id, readPoints));

/**
 * Writes the `target` that was planned from `shown`. If the registers have changed since, nothing is
 * written, and the result has them as they are now.
 */
export async function setLimit(
  id: string,
  shown: LimitSetup,
  target: LimitValues,
  options: WriteOptions
): Promise<WriteResult | { kind: 'changed'; state: LimitState | null }> {
  try {
    const state = await readAfresh(id, options.signal);
    if (!state || !isSameState(state, shown.state)) return { kind: 'changed', state };
    return await writeTarget(id, state, target, () => beginChange(id, shown, target), options);
  } catch (error) {
    return unsentAfter(error);
  }
}

interface RemovalOptions extends WriteOptions {
  /** The first question. `confirm` is left with those about a value that has changed since. */
  confirmRemoval(plan: WritePlan, removal: Removal): Promise<boolean>;
}

/** Puts back what this phone's limit replaced. `gone` if the registers no longer hold that limit. */
export async function removeLimit(
  id: string,
  { confirmRemoval, ...options }: RemovalOptions
): Promise<WriteResult | { kind: 'gone' } | { kind: 'unreadable' }> {
  try {
    const state = await readAfresh(id, options.signal);
    const limit = openLimitIn(limitsOf(id));
    if (!limit || !state) return { kind: limit ? 'unreadable' : 'gone' };
    const removal = removalOf(state, limit);
    const begin = (): PowerLimits => beginRemoving(limitsOf(id), state, removal.target);
    let isGone = false;
    const confirm: ConfirmPlan = async (plan, change) => {
      if (change) return options.confirm(plan, change);
      if (!(await confirmRemoval(plan, removal))) return false;
      // Another controller may have taken the registers over while the question was open.
      await readAfresh(id);
      isGone = !openLimitIn(limitsOf(id));
      return !isGone;
    };
    const result = await writeTarget(id, state, removal.target, begin, { ...options, confirm });
    return isGone ? { kind: 'gone' } : result;
  } catch (error) {
    return unsentAfter(error);
  }
}

/** Writes one point. A limit that this sets or lifts, as in Model View, is recorded like any other. */
export async function writeNotingLimit(
  subject: WriteSubject,
  typed: string,
  options: WriteOptions
): Promise<WriteResult> {
  const { deviceId: id, model, source, reading } = subject;
  const control = limitControlsOf(requireDevice(id)).find(
    (each) =>
      each.model?.address === model?.address &&
      [each.paths.percent, each.paths.switch].includes(reading.slot.path)
  );
  if (!control) return writeValue(subject, typed, options);

  const setup = await readLimitSetup(id, options.signal).catch(() => null);
  const begin = ({ steps }: WritePlan): Beginning | null => {
    const readings = lastReadingsOf(id, source);
    const state = stateOf(control, readings);
    const after = stateOf(control, [...steps.map(({ wanted }) => wanted), ...readings]);
    const open = openLimitIn(limitsOf(id));
    if (limitIn(after) === null || (open && open.control !== control.key)) return null;
    return {
      state,
      limits: beginChange(id, { state, fullWatts: setup?.fullWatts ?? null }, after.values),
    };
  };
  return recorded(id, options, begin, (each) => writeValue(subject, typed, each));
}
