import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { symbolsOf } from '@/points/values';
import { builtInDefinition } from './catalog';
import type { ModelRef } from './definition';
import { setsOf } from './model-sets';
import { modelSource } from './model-source';

/** What else a setpoint needs before the device follows it. */
export interface SetpointRule {
  /** Points of the same model, each with the state or flag that it must have. */
  needs: Record<string, string>;
  /** The point that holds the seconds after which the device undoes the setting. */
  timer: string;
  /** For a power in percent: the models and points that say of what, the most exact first. */
  percentOf?: readonly (readonly [modelId: number, path: string])[];
}

const ENABLED = 'ENABLED';
const OF_MAX_POWER = [
  [121, 'WMax'],
  [702, 'WMax'],
  [120, 'WRtg'],
  [702, 'WMaxRtg'],
] as const;
const OF_CHARGE_POWER = [[124, 'WChaMax']] as const;

const reactive = (mode: string): SetpointRule => ({
  needs: { VArPct_Ena: ENABLED, VArPct_Mod: mode },
  timer: 'VArPct_RvrtTms',
});
/** Model 704 names a control's switch and timer after the control. */
const control = (name: string, needs = {}): SetpointRule => ({
  needs: { [`${name}Ena`]: ENABLED, ...needs },
  timer: `${name}RvrtTms`,
});

const RULES: Record<number, Record<string, SetpointRule>> = {
  123: {
    Conn: { needs: {}, timer: 'Conn_RvrtTms' },
    WMaxLimPct: {
      needs: { WMaxLim_Ena: ENABLED },
      timer: 'WMaxLimPct_RvrtTms',
      percentOf: OF_MAX_POWER,
    },
    OutPFSet: { needs: { OutPFSet_Ena: ENABLED }, timer: 'OutPFSet_RvrtTms' },
    VArWMaxPct: reactive('WMax'),
    VArMaxPct: reactive('VArMax'),
    VArAvalPct: reactive('VArAval'),
  },
  124: {
    InWRte: {
      needs: { StorCtl_Mod: 'CHARGE' },
      timer: 'InOutWRte_RvrtTms',
      percentOf: OF_CHARGE_POWER,
    },
    // The official definition spells the flag this way.
    OutWRte: { needs: { StorCtl_Mod: 'DiSCHARGE' }, timer: 'InOutWRte_RvrtTms', percentOf: [] },
  },
  704: {
    'PFWInj.PF': control('PFWInj'),
    'PFWInj.Ext': control('PFWInj'),
    'PFWAbs.PF': control('PFWAbs'),
    'PFWAbs.Ext': control('PFWAbs'),
    WMaxLimPct: { ...control('WMaxLimPct'), percentOf: OF_MAX_POWER },
    WSet: control('WSet', { WSetMod: 'WATTS' }),
    WSetPct: { ...control('WSet', { WSetMod: 'W_MAX_PCT' }), percentOf: OF_MAX_POWER },
    VarSet: control('VarSet', { VarSetMod: 'VARS' }),
    VarSetPct: control('VarSet'),
  },
};

export function setpointRule(model: ModelRef | null, path: string): SetpointRule | null {
  return (model && RULES[model.id]?.[path]) ?? null;
}

export interface Need {
  reading: PointReading;
  symbol: string;
  /** Null where the device does not give the point. */
  isMet: boolean | null;
}

export interface SetpointState {
  needs: Need[];
  timer: PointReading | null;
}

/** How the points that a setpoint depends on stand, in a reading of its model. */
export function setpointState(
  rule: SetpointRule,
  readings: readonly PointReading[]
): SetpointState {
  const find = (path: string): PointReading | undefined =>
    readings.find(({ slot }) => slot.path === path);
  const needs = Object.entries(rule.needs).flatMap(([path, symbol]) => {
    const reading = find(path);
    if (!reading) return [];
    const { slot, value } = reading;
    const isMet =
      value.kind === 'present' ? (symbolsOf(slot.point, value.exact) ?? []).includes(symbol) : null;
    return { reading, symbol, isMet };
  });
  return { needs, timer: find(rule.timer) ?? null };
}

/** Where to read the watts that 100% stands for. Each source gives the one point named beside it. */
export function ratingSources(
  { percentOf = [] }: SetpointRule,
  model: ModelRef,
  models: readonly ModelRef[]
): { source: PointSource; path: string }[] {
  const set = setsOf(models).find((each) => each.some(({ address }) => address === model.address));
  return percentOf.flatMap(([modelId, path]) => {
    const rated = modelId === model.id ? model : set?.find(({ id }) => id === modelId);
    return rated ? { source: modelSource(rated, builtInDefinition(modelId), [path]), path } : [];
  });
}
