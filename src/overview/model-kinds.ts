import type { Role } from '@/points/roles';
import type { PartRole } from './part';

/** For each role, the points that may give it, best first. No model has all of them. */
export type RolePoints = Partial<Record<Role, string[]>>;

/** How a family of SunSpec models describes a part. */
export interface ModelKind {
  ids: number[];
  role: PartRole;
  /** A model that only adds to a part never starts one. */
  use: 'main' | 'inputs' | 'rating';
  roles: RolePoints;
}

const PHASES = [
  [1, 'A', 'AB', 'L1L2'],
  [2, 'B', 'BC', 'L2L3'],
  [3, 'C', 'CA', 'L3L1'],
] as const;

const AC: RolePoints = {
  power: ['W'],
  'dc-power': ['DCW'],
  energy: ['WH', 'TotWhInj', 'TotWhImp'],
  'energy-exported': ['TotWhExp'],
  frequency: ['Hz'],
  temperature: ['TmpCab', 'TmpSnk', 'TmpTrns', 'TmpSw', 'TmpOt', 'TmpAmb'],
};
for (const [phase, letter, letters, lines] of PHASES) {
  AC[`l${phase}-volts`] = [`PhVph${letter}`, `VL${phase}`];
  AC[`l${phase}-line-volts`] = [`PPVph${letters}`, `PhVph${letters}`, `V${lines}`];
  AC[`l${phase}-amps`] = [`Aph${letter}`, `AL${phase}`];
  AC[`l${phase}-watts`] = [`Wph${letter}`, `WL${phase}`];
}

/** A single-phase device may give its totals and nothing by phase. */
export const SINGLE_PHASE_TOTALS: RolePoints = { 'l1-volts': ['PhV', 'LNV'], 'l1-amps': ['A'] };
export const SINGLE_PHASE_IDS = [101, 111, 201, 211];

const STORAGE: RolePoints = {
  charge: ['SoC', 'ChaState'],
  'battery-power': ['W'],
  'battery-volts': ['V', 'InBatV'],
  'battery-health': ['SoH'],
};
/** Inverters list 124 and 713 whether or not a battery is fitted. This model is the battery's own. */
export const BATTERY_ID = 802;

/** Where two models give the same value, the earlier kind counts. Parts are shown in this order. */
export const MODEL_KINDS: ModelKind[] = [
  { ids: [101, 102, 103], role: 'inverter', use: 'main', roles: AC },
  { ids: [111, 112, 113], role: 'inverter', use: 'main', roles: AC },
  { ids: [701], role: 'inverter', use: 'main', roles: AC },
  { ids: [160], role: 'inverter', use: 'inputs', roles: {} },
  { ids: [714], role: 'inverter', use: 'inputs', roles: { 'dc-power': ['DCW'] } },
  { ids: [120, 702], role: 'inverter', use: 'rating', roles: { rating: ['WRtg', 'WMaxRtg'] } },
  { ids: [201, 202, 203, 204], role: 'meter', use: 'main', roles: AC },
  { ids: [211, 212, 213, 214], role: 'meter', use: 'main', roles: AC },
  { ids: [BATTERY_ID], role: 'battery', use: 'main', roles: STORAGE },
  { ids: [713], role: 'battery', use: 'main', roles: STORAGE },
  { ids: [124], role: 'battery', use: 'main', roles: STORAGE },
  { ids: [401, 402, 403, 404], role: 'combiner', use: 'main', roles: { 'dc-amps': ['DCA'] } },
];

/** 701 has `St` too, but only for on and off. 802's `State` counts only when it is a fault. */
const STATE_POINTS = ['InvSt', 'St', 'ChaSt', 'State'];
/** Vendor flags are left out: a Power-One sets several while it runs normally. */
export const ALARM_POINTS = ['Evt1', 'Evt', 'Alrm'];
/** What model 713 gives beside the charge. */
export const SIGNS_OF_BATTERY = ['WHRtg', 'WHAvail', 'SoH', 'Sta'];
const DC_POINTS = ['DCV', 'DCA', 'DCW'];
export const INPUT_ALARM_POINTS = ['DCEvt', 'DCAlrm', 'InEvt'];
const INPUT_POINTS = [...DC_POINTS, 'IDStr', 'PrtTyp', ...INPUT_ALARM_POINTS];

/** The points to read. With only these, 701 and most others fit one request. */
export function pointsOf({ role, use, roles }: ModelKind): string[] {
  const measured = Object.values(roles).flatMap((names) => names ?? []);
  if (use === 'rating') return measured;
  if (use === 'inputs') return [...ALARM_POINTS, ...INPUT_POINTS];
  if (role === 'combiner') return [...measured, 'N', ...ALARM_POINTS, ...INPUT_ALARM_POINTS];
  if (role === 'battery')
    return [...measured, ...STATE_POINTS, ...ALARM_POINTS, ...SIGNS_OF_BATTERY];
  const totals = Object.values(SINGLE_PHASE_TOTALS).flatMap((names) => names ?? []);
  return [...measured, ...totals, ...DC_POINTS, ...STATE_POINTS, ...ALARM_POINTS, 'ACType'];
}
