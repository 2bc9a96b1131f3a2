import type { LimitRole } from './controls';
import { isDue, proofAfter, type Proof, type Sighting } from './proof';
import {
  limitIn,
  NO_LIMIT,
  OFF,
  ON,
  rolesIn,
  trusted,
  type LimitState,
  type LimitValues,
} from './state';

/** A limit stays `setting` or `removing` if its writes stop half-way, or the app ends in them. */
export const LIMIT_STAGES = ['setting', 'set', 'removing'] as const;

/** `changed` gave way to another limit from this phone. `lifted` and `replaced` were not its doing. */
export const LIMIT_ENDS = ['removed', 'changed', 'expired', 'lifted', 'replaced'] as const;
export type LimitEnd = (typeof LIMIT_ENDS)[number];

/** A limit that was set from this phone. A device's are kept oldest first; only the last can be open. */
export interface PowerLimit {
  /** The key of the control that holds it. */
  control: string;
  percent: number;
  /** How long the device's timer lets it last; 0 is until it is removed. */
  seconds: number;
  fullWatts: number | null;
  wattsBefore: number | null;
  setAt: number;
  stage: (typeof LIMIT_STAGES)[number];
  /** The registers before the first of this phone's limits in a row. */
  found: LimitValues;
  /** What this phone has written, or tried to, since then. */
  wanted: LimitValues;
  /** The registers before the latest writes, and as last read back during them. */
  before: LimitValues;
  seen: LimitValues;
  proof: Proof;
  /** `at` is when the app learnt of it. */
  end: { kind: LimitEnd; at: number } | null;
}

export type PowerLimits = readonly PowerLimit[];

/** The limit that the device holds, as far as this phone knows. */
export function openLimitIn(limits: PowerLimits): PowerLimit | null {
  const last = limits.at(-1);
  return last && !last.end ? last : null;
}

function withOpen(limits: PowerLimits, changes: Partial<PowerLimit>): PowerLimits {
  const open = openLimitIn(limits);
  return open ? [...limits.slice(0, -1), { ...open, ...changes }] : limits;
}

/** Whether a register holds what this phone left in it. One that cannot be read is taken to. */
export function isOurs({ wanted, seen }: PowerLimit, role: LimitRole, now: LimitValues): boolean {
  return [undefined, wanted[role], seen[role]].includes(now[role]);
}

/** The limits as they must be stored before a new one's first write leaves. */
export function beginSetting(
  limits: PowerLimits,
  { control, values }: LimitState,
  target: LimitValues,
  moment: Pick<PowerLimit, 'fullWatts' | 'wattsBefore' | 'setAt'>
): PowerLimits {
  const earlier = limits.at(-1);
  // A limit that its timer has ended leaves its percentage and its timer behind.
  const isLeft = (role: LimitRole): boolean =>
    earlier?.control === control.key &&
    (!earlier.end || (earlier.end.kind === 'expired' && earlier.wanted[role] === values[role]));
  const inherited = (from: LimitValues = {}): LimitValues =>
    Object.fromEntries(
      rolesIn(earlier?.wanted ?? {})
        .filter(isLeft)
        .map((role) => [role, from[role]])
    );
  const limit: PowerLimit = {
    control: control.key,
    percent: target.percent ?? NO_LIMIT,
    seconds: target.timer ?? 0,
    ...moment,
    stage: 'setting',
    found: { ...values, ...inherited(earlier?.found) },
    wanted: { ...inherited(earlier?.wanted), ...target },
    before: values,
    seen: values,
    proof: { kind: 'unconfirmed', at: moment.setAt },
    end: null,
  };
  return [...withOpen(limits, { end: { kind: 'changed', at: moment.setAt } }), limit];
}

/** The limits as they must be stored before a removal's first write leaves. */
export function beginRemoving(
  limits: PowerLimits,
  { values }: LimitState,
  target: LimitValues
): PowerLimits {
  const wanted = { ...openLimitIn(limits)?.wanted, ...target };
  return withOpen(limits, { stage: 'removing', wanted, before: values, seen: values });
}

/** The limits once every write was stored. */
export function finish(limits: PowerLimits, seen: LimitValues, at: number): PowerLimits {
  const isRemoval = openLimitIn(limits)?.stage === 'removing';
  if (isRemoval) return withOpen(limits, { end: { kind: 'removed', at } });
  return withOpen(limits, { stage: 'set', seen, proof: { kind: 'stored', at } });
}

/** The limits after writes that stopped half-way. */
export const breakOff = (limits: PowerLimits, seen: LimitValues): PowerLimits =>
  withOpen(limits, { seen });

/** Settles writes that stopped half-way, where the registers show that all arrived, or none. */
function settle(
  limits: PowerLimits,
  limit: PowerLimit,
  state: LimitState,
  at: number
): PowerLimits {
  const { wanted, before, stage } = limit;
  const now = trusted(state.control, state.values);
  const holds = (values: LimitValues): boolean =>
    rolesIn(wanted).every((role) => now[role] !== undefined && now[role] === values[role]);
  if (stage === 'setting' && holds(before)) {
    const earlier = limits.at(-2);
    const isBack = earlier?.end?.kind === 'changed';
    return isBack ? [...limits.slice(0, -2), { ...earlier, end: null }] : limits.slice(0, -1);
  }
  // A switch that was on already does not show whether it was written again.
  const mayWait = state.control.rewritesSwitch && wanted.switch === ON && before.switch !== OFF;
  return holds(wanted) && !mayWait ? finish(limits, state.values, at) : limits;
}

/** Whether a limit whose writes had stopped half-way has since been found set, or removed. */
export function hasFinishedAfterAll({ stage, setAt }: PowerLimit, limits: PowerLimits): boolean {
  const now = limits.find((limit) => limit.setAt === setAt);
  return stage !== 'set' && (now?.stage === 'set' || now?.end?.kind === 'removed');
}

function endOf(limit: PowerLimit, state: LimitState, at: number): LimitEnd {
  const now = limitIn(state);
  if (isDue(limit, at) && (now === NO_LIMIT || now === limit.wanted.fallbackPercent))
    return 'expired';
  return now === NO_LIMIT ? 'lifted' : 'replaced';
}

/** The limits after a reading of the open one's registers. The same list if there is no news. */
export function follow(limits: PowerLimits, state: LimitState, at: number): PowerLimits {
  const limit = openLimitIn(limits);
  if (!limit || limit.control !== state.control.key) return limits;
  if (!isOurs(limit, 'percent', state.values) || !isOurs(limit, 'switch', state.values)) {
    return withOpen(limits, { end: { kind: endOf(limit, state, at), at } });
  }
  return limit.stage === 'set' ? limits : settle(limits, limit, state, at);
}

/** The limits after a look at the inverter's power. The same list if there is no news. */
export function prove(limits: PowerLimits, { delay }: LimitState, sighting: Sighting): PowerLimits {
  const limit = openLimitIn(limits);
  if (limit?.stage !== 'set') return limits;
  const proof = proofAfter(limit, sighting, delay);
  return proof === limit.proof ? limits : withOpen(limits, { proof });
}
