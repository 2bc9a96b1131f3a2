import type { Removal } from '@/limit/plans';
import {
  changedRoles,
  limitIn,
  NO_LIMIT,
  ON,
  rolesIn,
  stopsProduction,
  trusted,
  type LimitState,
  type LimitValues,
} from '@/limit/state';
import type { WritePlan, WriteStep } from '@/types/write.types';
import { t } from '.';
import { describePercent } from './describe-limit';
import { wordingOfValue } from './describe-readings';
import { describeChange, describeName } from './describe-writes';
import type { PointReading } from '@/points/decode';
import { unitOf } from '@/points/units';

const words = t.limit;
const { duration, row } = t.write.setpoint;

/** "70%" where a table shows "70.00 % WMax". */
function briefValue(reading: PointReading): string {
  const { slot, value } = reading;
  const isPercent = value.kind === 'present' && unitOf(slot.point).startsWith('%');
  return isPercent ? describePercent(Number(value.exact)) : wordingOfValue(reading).plain;
}

/** A line for each write: "Power limit: 100% → 70%". */
export function describeSteps({ steps }: WritePlan): string {
  const lines = steps.map(({ reading, wanted }) =>
    row(describeName(wanted.slot), t.write.change(briefValue(reading), briefValue(wanted)))
  );
  return lines.join('\n');
}

/** What the registers hold, with both values of a write that may or may not have arrived. */
export function describeHolding(state: LimitState, inDoubt?: WriteStep): string {
  const known = trusted(state.control, state.values);
  const lines = rolesIn(state.readings).flatMap((role) => {
    const reading = state.readings[role];
    const isKnown = known[role] !== undefined;
    if (!reading || (!isKnown && role !== 'percent' && role !== 'switch')) return [];
    const possible =
      inDoubt?.wanted.slot.start === reading.slot.start
        ? [inDoubt.reading, inDoubt.wanted]
        : [reading];
    const value = isKnown ? words.either([...new Set(possible.map(briefValue))]) : words.unreadable;
    return row(describeName(reading.slot), value);
  });
  return words.holds(lines);
}

/** "no limit now". */
export function describeLimitNow(state: LimitState): string {
  const percent = limitIn(state);
  if (percent === null) return words.now.unknown;
  return percent === NO_LIMIT ? words.now.none : words.now.at(describePercent(percent));
}

/** What changed in the registers while the form was open. */
export function describeStateChange(before: LimitState, after: LimitState): string {
  const lines = changedRoles(before, after).flatMap((role) => {
    const [confirmed, now] = [before.readings[role], after.readings[role]];
    return confirmed && now ? describeChange({ confirmed, now, isRestless: false }) : [];
  });
  return t.write.notSent(lines.join(' '));
}

function describeTimer({ control }: LimitState, target: LimitValues): string {
  const { timer, fallbackSwitch, fallbackPercent = NO_LIMIT } = target;
  if (!timer) return words.ending.stays;
  const ending =
    fallbackSwitch === ON
      ? words.ending.returns(duration(timer), describePercent(fallbackPercent))
      : words.ending.lifts(duration(timer));
  return control.habits.pollingProlongsTimer
    ? `${ending} ${t.write.setpoint.pollingProlongs}`
    : ending;
}

/** How a limit ends, and how long it may take to begin. */
export function describeEnding(state: LimitState, target: LimitValues): string {
  const isTimerHidden = state.readings.timer?.value.kind === 'unreadable';
  const ending = isTimerHidden ? words.ending.unknownTimer : describeTimer(state, target);
  return state.delay > 0 ? `${ending} ${words.ending.delay(duration(state.delay))}` : ending;
}

/**
 * What the user must know before setting `percent`. `others` is the state that another controller
 * may have left: the one now, or the one that this phone's own limit replaced.
 */
export function describeWarnings(others: LimitState, percent: number): string[] {
  const earlier = limitIn(others);
  const isLimited = earlier !== null && earlier < NO_LIMIT;
  return [
    earlier === null && words.warnings.mayReplace,
    isLimited &&
      words.warnings[percent > earlier ? 'raises' : 'replaces'](describePercent(earlier)),
    stopsProduction(others.control, percent) && words.warnings.stops,
  ].filter((line) => line !== false);
}

/** The paragraphs of a removal's confirmation. */
export function describeRemoval(plan: WritePlan, { departures, leaves }: Removal): string[] {
  return [
    describeSteps(plan),
    ...departures.map((departure) => words.departures[departure]),
    ...(leaves !== null && leaves < NO_LIMIT ? [words.restores(describePercent(leaves))] : []),
  ];
}
