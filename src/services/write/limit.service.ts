import { limitControlsOf, type LimitRole } from '@/limit/controls';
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
  ON,
  stateAfter,
  stateOf,
  stateWith,
  type LimitState,
  type LimitValues,
} from '@/limit/state';
import { numberOf } from '@/overview/part';
import type { PointReading } from '@/points/decode';
import { encodeReading } from '@/points/encode';
import { limitsOf, showLiveLimit } from '@/stores/limits.store';
import { readFullWatts } from '@/sunspec/setpoints';
import type { ConfirmPlan, WritePlan, WriteResult, WriteSubject } from '@/types/write.types';
import { requireDevice } from '../device/session.service';
import { liveInverterOf, readState, type LimitSetup } from './limit-reading.service';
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
  /** The writes cannot finish the change, though all be stored. */
  isPartial?: boolean;
}

async function conclude(id: string, before: Beginning, result: WriteResult): Promise<void> {
  const tried = result.kind === 'logged' ? result.tried : [];
  const state = stateAfter(before.state, tried);
  const isDone = result.kind === 'logged' && result.entry.result === 'ok';
  const isUntouched = tried.every(({ entry }) => ['refused', 'not-sent'].includes(entry.outcome));
  await noteLimits(id, (limits) => {
    if (isDone && !before.isPartial) return finish(limits, state.values, Date.now());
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
    before = { ...beginning, limits: limitsOf(id) };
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
  readForPlan(id, signal, (link) => readState(id, link));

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

const covers = ({ slot }: PointReading, address = -1): boolean =>
  slot.table === 'holding' && slot.start <= address && address < slot.end;

/** What one write into a limit's registers begins. Null where that cannot be told. */
function beginByHand(id: string, setup: LimitSetup, wanted: PointReading): Beginning | null {
  const { state } = setup;
  const [after, open] = [stateWith(state, [wanted]), openLimitIn(limitsOf(id))];
  const writes = (role: LimitRole): boolean => covers(wanted, state.readings[role]?.slot.start);
  if (open && open.control !== state.control.key) return null;
  if (limitIn(after) === null && !writes('percent')) return null;
  // A Fronius keeps to its old percentage until the switch is written.
  const awaitsSwitch =
    state.control.rewritesSwitch && after.values.switch === ON && !writes('switch');
  const isPartial = awaitsSwitch && limitIn(after) === NO_LIMIT;
  return { state, limits: beginChange(id, setup, after.values), isPartial };
}

/** Writes one value. A limit that this sets or lifts, from whichever screen, is recorded like any other. */
export async function writeNotingLimit(
  subject: WriteSubject,
  typed: string,
  options: WriteOptions
): Promise<WriteResult> {
  const { deviceId: id, reading } = subject;
  const control = limitControlsOf(requireDevice(id)).find(({ addresses }) =>
    addresses.some((address) => covers(reading, address))
  );
  if (!control || !encodeReading(typed, reading).ok) return writeValue(subject, typed, options);
  const blank =
    reading.slot.start === control.addresses[0] ? control.habits.blankPercent : undefined;
  try {
    const setup = await readForPlan(id, options.signal, async ({ readPoints }) => ({
      fullWatts: await readFullWatts(control.ratings, readPoints),
      state: stateOf(control, await readPoints(control.source)),
    }));
    return await recorded(
      id,
      options,
      ({ steps: [step] }) => (step ? beginByHand(id, setup, step.wanted) : null),
      (each) => writeValue({ ...subject, blank }, typed, each)
    );
  } catch (error) {
    return unsentAfter(error);
  }
}
