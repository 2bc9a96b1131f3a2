import type { ValueProblem } from '@/points/encode';
import { writeStep } from '@/points/write-step';
import type { WriteFunction } from '@/types/device.types';
import type { WriteStep } from '@/types/write.types';
import { ok, type Result } from '@/utils/result';
import type { LimitRole } from './controls';
import { isOurs, type PowerLimit } from './record';
import {
  isSwitch,
  limitIn,
  NO_LIMIT,
  OFF,
  ON,
  rolesIn,
  stopsProduction,
  trusted,
  type LimitState,
  type LimitValues,
} from './state';

const NO_FALLBACK: LimitValues = { fallbackPercent: NO_LIMIT, fallbackSwitch: OFF };

const fallbackStops = ({ control }: LimitState, values: LimitValues): boolean =>
  stopsProduction(control, values.fallbackPercent, values.fallbackSwitch);

/** Only what the device gives: a timer or a fallback that it does not implement is not written. */
const implemented = ({ values }: LimitState, target: LimitValues): LimitValues =>
  Object.fromEntries(
    rolesIn(values).flatMap((role) => (role in target ? [[role, target[role]]] : []))
  );

/** A timer returns the device to a limit that it had for good, and otherwise to none. */
function fallbackFor(state: LimitState, found: LimitValues): LimitValues {
  const earlier = limitIn({ ...state, values: found }) ?? NO_LIMIT;
  const isKept = earlier < NO_LIMIT && !found.timer && !stopsProduction(state.control, earlier);
  return isKept ? { fallbackPercent: earlier, fallbackSwitch: ON } : NO_FALLBACK;
}

/**
 * Whether a limit can be timed: the device gives its timer and all that decides what follows it.
 * Model 123 has no fallback, so its timer would lift a grid operator's lasting limit along with ours.
 */
export function canTime(state: LimitState, found = state.values): boolean {
  const { control, values } = state;
  if (!('timer' in values)) return false;
  if (!control.paths.fallbackSwitch) return fallbackFor(state, found) === NO_FALLBACK;
  return rolesIn(NO_FALLBACK).every((role) => role in values);
}

/**
 * What the registers must hold for a limit that lasts `seconds`, or for good at 0. 100% lifts any.
 * `found` is what they held before this phone's first limit.
 */
export function limitTarget(
  state: LimitState,
  { percent, seconds }: { percent: number; seconds: number },
  found = state.values
): LimitValues {
  const { control, values } = state;
  if (percent === NO_LIMIT) return liftTarget(state, found);
  // A timer that is running may outlast its reset, and Victron leaves one that falls back to 0%.
  const setsFallback = seconds > 0 || (Boolean(values.timer) && fallbackStops(state, values));
  return {
    ...implemented(state, { ...(setsFallback && fallbackFor(state, found)), timer: seconds }),
    percent,
    ...(control.paths.switch && { switch: ON }),
  };
}

/** What the registers must hold for no limit at all. */
function liftTarget({ control }: LimitState, found: LimitValues): LimitValues {
  const staysOn = control.habits.sparesSwitch && found.switch !== OFF;
  return { percent: NO_LIMIT, ...(control.paths.switch && !staysOn && { switch: OFF }) };
}

export interface Removal {
  target: LimitValues;
  /** The limit that the device is left with. */
  leaves: number | null;
  /** Why the device is not left just as it was found. */
  departures: ('was-unknown' | 'would-stop' | 'fallback-would-stop')[];
}

function reasonToLift(state: LimitState, found: LimitValues): 'was-unknown' | 'would-stop' | null {
  const { control, values } = state;
  const { percent } = trusted(control, found);
  if (percent === undefined || limitIn({ ...state, values: found }) === null) return 'was-unknown';
  const isUntouched = percent === values.percent && found.switch === values.switch;
  return stopsProduction(control, percent, found.switch) && !isUntouched ? 'would-stop' : null;
}

/** The way back to what was found, short of anything that would stop production. */
export function removalOf(state: LimitState, limit: PowerLimit): Removal {
  const { found, wanted } = limit;
  const target: LimitValues = {};
  for (const role of rolesIn(found)) {
    if (role in wanted && isOurs(limit, role, state.values)) target[role] = found[role];
  }
  const departures: Removal['departures'] = [];
  const reason = reasonToLift(state, found);
  if (reason) {
    departures.push(reason);
    delete target.switch;
    Object.assign(target, liftTarget(state, found));
  } else if (found.switch === undefined) {
    target.switch = liftTarget(state, found).switch;
  }
  if ('fallbackPercent' in target && fallbackStops(state, { ...state.values, ...target })) {
    delete target.fallbackPercent;
    delete target.fallbackSwitch;
    if (!fallbackStops(state, state.values)) departures.push('fallback-would-stop');
  }
  if (target.timer && fallbackStops(state, { ...state.values, ...target })) delete target.timer;
  return { target, departures, leaves: limitIn({ ...state, values: target }) };
}

/** The switch comes last, unless the device would pass through 0% and on before it. */
function writingOrder({ control }: LimitState, target: LimitValues): LimitRole[] {
  const goesFirst = (role: LimitRole): boolean => {
    const percent = role === 'switch' ? target.percent : target.fallbackPercent;
    return isSwitch(role) && target[role] === OFF && stopsProduction(control, percent);
  };
  const roles = rolesIn(control.paths);
  return [...roles.filter(goesFirst), ...roles.filter((role) => !goesFirst(role))];
}

/** The writes that take the registers to `target`. One that holds its value already is left alone. */
export function stepsTo(
  state: LimitState,
  target: LimitValues,
  writeFunction: WriteFunction
): Result<WriteStep[], ValueProblem> {
  const { source, model, habits, switchCodes, rewritesSwitch } = state.control;
  const held = trusted(state.control, state.values);
  const steps: WriteStep[] = [];
  for (const role of writingOrder(state, target)) {
    const [reading, value] = [state.readings[role], target[role]];
    const isRewritten = role === 'switch' && value === ON && rewritesSwitch;
    if (!reading || value === undefined || (value === held[role] && !isRewritten)) continue;
    const typed = String(isSwitch(role) ? switchCodes[value] : value);
    const blank = role === 'percent' ? habits.blankPercent : undefined;
    const step = writeStep(
      { source, model, reading, blank },
      typed,
      habits.writeFunction ?? writeFunction
    );
    if (!step.ok) return step;
    steps.push(step.value);
  }
  return ok(steps);
}
