import { readingOf, type PointReading } from '@/points/decode';
import { sizeOf } from '@/points/slot';
import type { ReadPoints } from '@/sunspec/setpoints';
import type { LoggedStep } from '@/types/write.types';
import { DER_CONTROLS_ID, LIMIT_ROLES, type LimitControl, type LimitRole } from './controls';

export const NO_LIMIT = 100;
export const [OFF, ON] = [0, 1];
/** Under this percentage an inverter gives nothing, or goes to standby. */
const STOPS_BELOW = 1;

/** Percentages, seconds, and `OFF` or `ON`. What the device does not give is left out. */
export type LimitValues = Partial<Record<LimitRole, number>>;

/** One reading of a control's registers. */
export interface LimitState {
  control: LimitControl;
  readings: Partial<Record<LimitRole, PointReading>>;
  values: LimitValues;
  /** The start window and the ramp together, in seconds. */
  delay: number;
}

export const rolesIn = (byRole: Partial<Record<LimitRole, unknown>>): LimitRole[] =>
  (Object.keys(byRole) as LimitRole[]).filter((role) => byRole[role] !== undefined);

export const isSwitch = (role: LimitRole): boolean =>
  role === 'switch' || role === 'fallbackSwitch';

export const numberIn = (reading: PointReading | undefined): number | undefined =>
  reading?.value.kind === 'present' ? Number(reading.value.exact) : undefined;

/** The state that these readings show. */
export function stateOf(control: LimitControl, all: readonly PointReading[]): LimitState {
  const at = (path?: string): PointReading | undefined =>
    all.find(({ slot }) => slot.path === path);
  const delay = control.delays.reduce((sum, path) => sum + (numberIn(at(path)) ?? 0), 0);
  const state: LimitState = { control, readings: {}, values: {}, delay };
  for (const role of rolesIn(control.paths)) {
    const reading = at(control.paths[role]);
    const number = numberIn(reading);
    const value = isSwitch(role)
      ? [OFF, ON].find((position) => control.switchCodes[position] === number)
      : number;
    if (reading) state.readings[role] = reading;
    if (value !== undefined) state.values[role] = value;
  }
  return state;
}

/** The state once its registers hold the words of these readings, of whatever type they are. */
export function stateWith(before: LimitState, changes: readonly PointReading[]): LimitState {
  const { control, readings, delay } = before;
  const held = new Map<number, number | undefined>();
  for (const { slot, words } of [...Object.values(readings), ...changes]) {
    for (let at = slot.start; at < slot.end; at++) held.set(at, words?.[at - slot.start]);
  }
  const now = Object.values(readings).map(({ slot, sf }) => {
    const words = Array.from({ length: sizeOf(slot) }, (_, offset) =>
      held.get(slot.start + offset)
    );
    return readingOf(slot, words.every((word) => word !== undefined) ? words : null, sf);
  });
  return { ...stateOf(control, now), delay };
}

/** The state as the read-backs of these writes showed it. */
export const stateAfter = (before: LimitState, tried: readonly LoggedStep[]): LimitState =>
  stateWith(
    before,
    tried.flatMap(({ entry, seen }) => (entry.outcome !== 'not-sent' && seen) || [])
  );

/** The registers that differ between two readings of one control. */
export const changedRoles = (before: LimitState, now: LimitState): LimitRole[] =>
  LIMIT_ROLES.filter((role) => before.values[role] !== now.values[role]);

export const isSameState = (a: LimitState, b: LimitState): boolean =>
  a.control.key === b.control.key && changedRoles(a, b).length === 0;

/**
 * A SunSpec percentage may be write-only, but it needs its scale factor. A map's registers must all
 * make sense, which the zeros of a Sungrow's dongle without its inverter do not.
 */
function isUsable({ control, readings, values }: LimitState): boolean {
  if (control.model) return typeof readings.percent?.sf === 'number';
  return rolesIn(control.paths).every((role) => role in values);
}

/** Without the percentage, where that may be a write-only point's blank. */
export function trusted({ habits }: LimitControl, values: LimitValues): LimitValues {
  return values.percent === habits.blankPercent ? { ...values, percent: undefined } : values;
}

/** The percentage that these values hold the inverter to: `NO_LIMIT` for none, null if unknown. */
export function limitIn({ control, values }: LimitState): number | null {
  const { percent, switch: onOff } = trusted(control, values);
  if (onOff === OFF || (percent !== undefined && percent >= NO_LIMIT)) return NO_LIMIT;
  return percent !== undefined && (onOff === ON || !control.paths.switch) ? percent : null;
}

/** A switch that cannot be read counts as on. */
export function stopsProduction(
  { habits }: LimitControl,
  percent?: number,
  onOff?: number
): boolean {
  return percent !== undefined && percent < (habits.standbyBelow ?? STOPS_BELOW) && onOff !== OFF;
}

/**
 * Reads the controls and picks the one to write: model 704 if it is enabled, then the one that
 * holds the lowest limit, then the best attested. Null where the device implements none.
 */
export async function readLimitState(
  controls: readonly LimitControl[],
  read: ReadPoints
): Promise<LimitState | null> {
  const states: LimitState[] = [];
  for (const control of controls) states.push(stateOf(control, await read(control.source)));
  const isEnabledDer = ({ control, values }: LimitState): number =>
    Number(control.model?.id === DER_CONTROLS_ID && values.switch === ON);
  const limitOf = (state: LimitState): number => limitIn(state) ?? NO_LIMIT;
  const ranked = states
    .filter(isUsable)
    .sort((a, b) => isEnabledDer(b) - isEnabledDer(a) || limitOf(a) - limitOf(b));
  return ranked[0] ?? null;
}

/** Whether the device says that a power limit is in force. */
export async function readWitness({ witness }: LimitControl, read: ReadPoints): Promise<boolean> {
  if (!witness) return false;
  const flags = numberIn(
    (await read(witness.source)).find(({ slot }) => slot.path === witness.path)
  );
  return flags !== undefined && flags % 2 === 1;
}
