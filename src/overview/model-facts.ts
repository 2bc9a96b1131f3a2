import type { PointReading } from '@/points/decode';
import { isUnread, type Figure, type Figures, type Role, type State } from '@/points/roles';
import { symbolsOf } from '@/points/values';
import type { ModelRef } from '@/sunspec/definition';
import type { DcInput, PartFacts } from './feed';
import type { PartRole } from './part';

/** For each role, the points that may give it, best first. No model has all of them. */
type RolePoints = Partial<Record<Role, string[]>>;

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
const SINGLE_PHASE_TOTALS: RolePoints = { 'l1-volts': ['PhV', 'LNV'], 'l1-amps': ['A'] };
const SINGLE_PHASE_IDS = [101, 111, 201, 211];

const STORAGE: RolePoints = {
  charge: ['SoC', 'ChaState'],
  'battery-power': ['W'],
  'battery-volts': ['V', 'InBatV'],
  'battery-health': ['SoH'],
};
/** Inverters list 124 and 713 whether or not a battery is fitted. This model is the battery's own. */
const BATTERY_ID = 802;

/** Where two models give the same value, the earlier kind counts. Parts are shown in this order. */
export const MODEL_KINDS: ModelKind[] = [
  { ids: [101, 102, 103], role: 'inverter', use: 'main', roles: AC },
  { ids: [111, 112, 113], role: 'inverter', use: 'main', roles: AC },
  { ids: [701], role: 'inverter', use: 'main', roles: AC },
  { ids: [160], role: 'inverter', use: 'inputs', roles: {} },
  { ids: [714], role: 'inverter', use: 'inputs', roles: {} },
  { ids: [120, 702], role: 'inverter', use: 'rating', roles: { rating: ['WRtg', 'WMaxRtg'] } },
  { ids: [201, 202, 203, 204], role: 'meter', use: 'main', roles: AC },
  { ids: [211, 212, 213, 214], role: 'meter', use: 'main', roles: AC },
  { ids: [BATTERY_ID], role: 'battery', use: 'main', roles: STORAGE },
  { ids: [713], role: 'battery', use: 'main', roles: STORAGE },
  { ids: [124], role: 'battery', use: 'main', roles: STORAGE },
];

/** 701 has `St` too, but only for on and off. 802's `State` counts only when it is a fault. */
const STATE_POINTS = ['InvSt', 'St', 'ChaSt', 'State'];
/** Vendor flags are left out: a Power-One sets several while it runs normally. */
const ALARM_POINTS = ['Evt1', 'Evt', 'Alrm'];
const DC_POINTS = ['DCV', 'DCA', 'DCW'];
const INPUT_ALARM_POINTS = ['DCEvt', 'DCAlrm'];
const INPUT_POINTS = [...DC_POINTS, 'IDStr', ...INPUT_ALARM_POINTS];

const STATES: Record<string, State> = {
  MPPT: 'producing',
  RUNNING: 'producing',
  THROTTLED: 'limited',
  STARTING: 'starting',
  SHUTTING_DOWN: 'stopping',
  STANDBY: 'standby',
  SLEEPING: 'asleep',
  OFF: 'off',
  FAULT: 'fault',
  CHARGING: 'charging',
  DISCHARGING: 'discharging',
  FULL: 'full',
  EMPTY: 'empty',
  HOLDING: 'holding',
};

/** The points to read. With only these, 701 and most others fit one request. */
export function pointsOf({ use, roles }: ModelKind): string[] {
  const measured = Object.values(roles).flatMap((names) => names ?? []);
  if (use === 'rating') return measured;
  if (use === 'inputs') return [...ALARM_POINTS, ...INPUT_POINTS];
  const totals = Object.values(SINGLE_PHASE_TOTALS).flatMap((names) => names ?? []);
  return [...measured, ...totals, ...DC_POINTS, ...STATE_POINTS, ...ALARM_POINTS, 'ACType'];
}

/** One model's readings, by path. */
class ModelValues {
  private readonly byPath: Map<string, PointReading>;

  constructor(
    private readonly model: ModelRef,
    readings: readonly PointReading[]
  ) {
    this.byPath = new Map(readings.map((reading) => [reading.slot.path, reading]));
  }

  text(path: string): string | undefined {
    const value = this.byPath.get(path)?.value;
    return value?.kind === 'present' ? value.exact : undefined;
  }

  figure(path: string): Figure | undefined {
    const { value, slot } = this.byPath.get(path) ?? {};
    if (value?.kind !== 'present' || !Number.isFinite(Number(value.exact))) return undefined;
    const origin = { modelId: this.model.id, address: this.model.address, path };
    const isFloat = slot?.point.type === 'float32';
    return { exact: value.exact, shown: isFloat ? undefined : value.shown, origin };
  }

  figures(roles: RolePoints): Figures {
    return Object.fromEntries(
      Object.entries(roles).flatMap(([role, paths = []]) => {
        const figure = paths.map((path) => this.figure(path)).find(Boolean);
        return figure ? [[role, figure]] : [];
      })
    );
  }

  unread(roles: RolePoints): PartFacts['unread'] {
    const names = [...this.byPath.values()].filter(isUnread).map(({ slot }) => slot.point.name);
    return Object.entries({ ...roles, alarm: [...ALARM_POINTS, ...INPUT_ALARM_POINTS] })
      .filter(([, points]) => points.some((name) => names.includes(name)))
      .map(([role]) => role as Role | 'alarm');
  }

  symbols(path: string): string[] {
    const [reading, exact] = [this.byPath.get(path), this.text(path)];
    if (!reading || exact === undefined) return [];
    const symbols = symbolsOf(reading.slot.point, exact) ?? [];
    return symbols.map((symbol) => (typeof symbol === 'number' ? `BIT_${symbol}` : symbol));
  }

  state(): State | null {
    if (this.symbols('State').includes('FAULT')) return 'fault';
    const [symbol] = ['InvSt', 'St', 'ChaSt'].flatMap((path) => this.symbols(path));
    return STATES[symbol ?? ''] ?? null;
  }

  input(prefix: string): DcInput {
    return {
      name: this.text(`${prefix}IDStr`),
      volts: this.figure(`${prefix}DCV`),
      amps: this.figure(`${prefix}DCA`),
      watts: this.figure(`${prefix}DCW`),
      alarms: INPUT_ALARM_POINTS.flatMap((name) => this.symbols(prefix + name)),
    };
  }

  inputs(): DcInput[] {
    const groups = [...this.byPath.values()].flatMap(({ slot }) => slot.section?.path ?? []);
    return [...new Set(groups)].map((path) => this.input(`${path}.`));
  }
}

/** What one reading of a model says about its part. */
export function modelFacts(
  kind: ModelKind,
  model: ModelRef,
  readings: readonly PointReading[]
): Omit<PartFacts, 'key' | 'role' | 'title'> {
  const points = new ModelValues(model, readings);
  const values = points.figures(kind.roles);
  const alarms = ALARM_POINTS.flatMap((path) => points.symbols(path));
  const unread = points.unread(kind.roles);
  const dcTotal = points.input('');
  if (kind.use !== 'main') {
    return { provesPart: false, values, alarms, unread, inputs: points.inputs(), dcTotal };
  }

  const state = points.state();
  if (kind.role === 'battery') {
    return {
      provesPart: model.id === BATTERY_ID || !!values.charge,
      state,
      values,
      alarms,
      unread,
    };
  }
  const isSinglePhase =
    SINGLE_PHASE_IDS.includes(model.id) || points.symbols('ACType').includes('SINGLE_PHASE');
  const isOnOtherPhase = PHASES.some(([phase]) => phase > 1 && values[`l${phase}-volts`]);
  const totals = isSinglePhase && !isOnOtherPhase ? points.figures(SINGLE_PHASE_TOTALS) : {};
  return {
    provesPart: true,
    state,
    values: { ...totals, ...values },
    alarms,
    unread,
    isSinglePhase,
    dcTotal,
  };
}
