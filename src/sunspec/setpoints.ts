import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import { symbolsOf } from '@/points/values';
import { builtInDefinition } from './catalog';
import type { ModelRef } from './definition';
import { setsOf } from './model-sets';
import { modelSource } from './model-source';

type Ratings = readonly (readonly [modelId: number, path: string])[];

/** What else a setpoint needs before the device follows it. */
export interface SetpointRule {
  /** Points of the same model, each with the states or flags of which it must have one. */
  needs: Record<string, readonly string[]>;
  /** The point that holds the seconds after which the setting ends. */
  timer: string;
  /** The points whose values replace the setpoint and its switch when the timer runs out. */
  fallback?: readonly [value: string, onOff: string];
  /** Whether a new value may wait until its switch is written again, as on a Fronius. */
  waitsForSwitch?: boolean;
  /** For a power in percent: the models and points that say of what, the most exact first. */
  percentOf?: Ratings;
}

const ENABLED = ['ENABLED'];
const INVERTER_RATINGS: Ratings = [
  [121, 'WMax'],
  [120, 'WRtg'],
];
const DER_RATINGS: Ratings = [
  [702, 'WMax'],
  [702, 'WMaxRtg'],
];
// Each generation of models goes by its own ratings, and by the other's only for want of those.
const OF_INVERTER_POWER = [...INVERTER_RATINGS, ...DER_RATINGS];
const OF_DER_POWER = [...DER_RATINGS, ...INVERTER_RATINGS];
const OF_CHARGE_POWER: Ratings = [[124, 'WChaMax']];

const immediate = (onOff: string, timer: string, needs = {}): SetpointRule => ({
  needs: { [onOff]: ENABLED, ...needs },
  timer,
  waitsForSwitch: true,
});
const reactive = (mode: string): SetpointRule =>
  immediate('VArPct_Ena', 'VArPct_RvrtTms', { VArPct_Mod: [mode] });
/** Model 704 names a control's switch and timer after the control. */
const control = (name: string, fallback: string, needs = {}): SetpointRule => ({
  needs: { [`${name}Ena`]: ENABLED, ...needs },
  timer: `${name}RvrtTms`,
  fallback: [fallback, `${name}EnaRvrt`],
});

const RULES: Record<number, Record<string, SetpointRule>> = {
  123: {
    Conn: { needs: {}, timer: 'Conn_RvrtTms' },
    WMaxLimPct: { ...immediate('WMaxLim_Ena', 'WMaxLimPct_RvrtTms'), percentOf: OF_INVERTER_POWER },
    OutPFSet: immediate('OutPFSet_Ena', 'OutPFSet_RvrtTms'),
    VArWMaxPct: reactive('WMax'),
    VArMaxPct: reactive('VArMax'),
    VArAvalPct: reactive('VArAval'),
  },
  124: {
    InWRte: {
      needs: { StorCtl_Mod: ['CHARGE'] },
      timer: 'InOutWRte_RvrtTms',
      percentOf: OF_CHARGE_POWER,
    },
    // The official definition spells the flag this way.
    OutWRte: { needs: { StorCtl_Mod: ['DiSCHARGE'] }, timer: 'InOutWRte_RvrtTms', percentOf: [] },
  },
  704: {
    'PFWInj.PF': control('PFWInj', 'PFWInjRvrt.PF'),
    'PFWInj.Ext': control('PFWInj', 'PFWInjRvrt.Ext'),
    'PFWAbs.PF': control('PFWAbs', 'PFWAbsRvrt.PF'),
    'PFWAbs.Ext': control('PFWAbs', 'PFWAbsRvrt.Ext'),
    WMaxLimPct: { ...control('WMaxLimPct', 'WMaxLimPctRvrt'), percentOf: OF_DER_POWER },
    WSet: control('WSet', 'WSetRvrt', { WSetMod: ['WATTS'] }),
    WSetPct: {
      ...control('WSet', 'WSetPctRvrt', { WSetMod: ['W_MAX_PCT'] }),
      percentOf: OF_DER_POWER,
    },
    VarSet: control('VarSet', 'VarSetRvrt', { VarSetMod: ['VARS'] }),
    VarSetPct: control('VarSet', 'VarSetPctRvrt', {
      VarSetMod: ['W_MAX_PCT', 'VAR_MAX_PCT', 'VAR_AVAIL_PCT', 'VA_MAX_PCT'],
    }),
  },
};

export function setpointRule(model: ModelRef | null, path: string): SetpointRule | null {
  return (model && RULES[model.id]?.[path]) ?? null;
}

export interface Need {
  reading: PointReading;
  symbols: readonly string[];
  /** Null where the device does not give the point. */
  isMet: boolean | null;
}

export interface SetpointState {
  rule: SetpointRule;
  needs: Need[];
  timer: PointReading | null;
  fallback: PointReading[];
}

const readingAt = (readings: readonly PointReading[], path: string): PointReading | undefined =>
  readings.find(({ slot }) => slot.path === path);

function hasOneOf({ slot, value }: PointReading, symbols: readonly string[]): boolean | null {
  if (value.kind !== 'present') return null;
  return symbols.some((symbol) => symbolsOf(slot.point, value.exact)?.includes(symbol));
}

/** How the points that a setpoint depends on stand, in a reading of its model. */
export function setpointState(
  rule: SetpointRule,
  readings: readonly PointReading[]
): SetpointState {
  const needs = Object.entries(rule.needs).flatMap(([path, symbols]) => {
    const reading = readingAt(readings, path);
    return reading ? { reading, symbols, isMet: hasOneOf(reading, symbols) } : [];
  });
  const fallback = (rule.fallback ?? []).flatMap((path) => readingAt(readings, path) ?? []);
  return { rule, needs, timer: readingAt(readings, rule.timer) ?? null, fallback };
}

/** The stored setpoints that apply once a switch or mode holds `wanted`. */
export function switchedOnBy(
  wanted: PointReading,
  model: ModelRef | null,
  readings: readonly PointReading[]
): (SetpointState & { setpoint: PointReading })[] {
  return Object.entries((model && RULES[model.id]) ?? {}).flatMap(([path, rule]) => {
    const setpoint = readingAt(readings, path);
    if (!setpoint || !rule.needs[wanted.slot.path]) return [];
    const state = setpointState(rule, [wanted, ...readings]);
    return state.needs.every(({ isMet }) => isMet !== false) ? { ...state, setpoint } : [];
  });
}

/** A point, with a source that gives it. */
export interface SourcedPoint {
  source: PointSource;
  path: string;
}

export type ReadPoints = (source: PointSource) => Promise<PointReading[]>;

/** Where to read the watts that 100% stands for. */
export function ratingSources(
  { percentOf = [] }: SetpointRule,
  model: ModelRef,
  models: readonly ModelRef[]
): SourcedPoint[] {
  const set = setsOf(models).find((each) => each.some(({ address }) => address === model.address));
  return percentOf.flatMap(([modelId, path]) => {
    const rated = modelId === model.id ? model : set?.find(({ id }) => id === modelId);
    return rated ? { source: modelSource(rated, builtInDefinition(modelId), [path]), path } : [];
  });
}

/** The first of the ratings that the device gives, in watts. */
export async function readFullWatts(
  ratings: readonly SourcedPoint[],
  read: ReadPoints
): Promise<number | null> {
  for (const { source, path } of ratings) {
    const value = readingAt(await read(source), path)?.value;
    if (value?.kind === 'present' && Number(value.exact) > 0) return Number(value.exact);
  }
  return null;
}
