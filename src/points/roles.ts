import Big from 'big.js';
import type { PointReading } from './decode';

/** What a value means to the overview, whether a SunSpec model or a register map gives it. */
export type Role =
  | 'power'
  | 'energy'
  | 'energy-exported'
  | 'frequency'
  | 'temperature'
  | 'rating'
  | 'grid-power'
  | 'solar-power'
  | 'solar-energy'
  | 'house-power'
  // All of the DC side, which may hold a battery.
  | 'dc-power'
  | 'dc-amps'
  | 'charge'
  | 'battery-capacity'
  | 'battery-power'
  | 'battery-volts'
  | 'battery-health'
  | `l${number}-${'volts' | 'line-volts' | 'amps' | 'watts'}`
  | `dc${number}-${'volts' | 'amps' | 'watts'}`;

export type InverterState =
  'producing' | 'limited' | 'starting' | 'stopping' | 'standby' | 'asleep' | 'off' | 'fault';
export type BatteryState = 'charging' | 'discharging' | 'full' | 'empty' | 'holding';
export type State = InverterState | BatteryState;

/** A number in its role's unit. */
export interface Figure {
  /** A plain decimal with no trailing zeros. */
  exact: string;
  /** The same with the device's resolution, such as `244.0`, where that is known. */
  shown?: string;
  /** The SunSpec point that gave it. */
  origin?: { modelId: number; address: number; path: string };
  /** The latest read failed to give it. */
  isOld?: boolean;
}

/** Exact, and as old as its oldest term. There is no sum of no terms, or with an unknown one. */
export function sumOfFigures(
  added: readonly (Figure | undefined)[],
  subtracted: readonly (Figure | undefined)[] = []
): Figure | undefined {
  const terms = [...added, ...subtracted];
  if (added.length <= 1 && subtracted.length === 0) return added[0];
  if (!terms.every((term) => term !== undefined)) return undefined;
  const sum = terms.reduce(
    (total, { exact }, index) => (index < added.length ? total.plus(exact) : total.minus(exact)),
    new Big(0)
  );
  return {
    exact: sum.toFixed(),
    ...(terms.length === 1 && { origin: terms[0]?.origin }),
    ...(terms.some(({ isOld }) => isOld) && { isOld: true }),
  };
}

/** A role that the device does not give is left out. */
export type Figures = Partial<Record<Role, Figure>>;

/** What one reading of a register map says. */
export interface RoleReading {
  /** What `power`, the phases and `energy` belong to. */
  kind: 'inverter' | 'system' | 'meter' | 'battery';
  values: Figures;
  state: State | null;
  batteryState: State | null;
  /** In words, such as "Grid lost (code 10)". */
  alarms: string[];
  /** What the device would not give. */
  unread: (Role | 'alarm')[];
  /** What a meter's `power` or an inverter's `grid-power` means above zero, where the map says. */
  positiveGrid?: 'import' | 'export';
  positiveBattery?: 'charging' | 'discharging';
}

/** Unlike a point that is not implemented, this one may well have a value. */
export const isUnread = ({ value }: PointReading): boolean =>
  value.kind === 'unreadable' || value.kind === 'unsteady';

const UNIT_BY_LAST_WORD: Record<string, string> = {
  energy: 'Wh',
  exported: 'Wh',
  capacity: 'Wh',
  frequency: 'Hz',
  temperature: '°C',
  charge: '%',
  health: '%',
  volts: 'V',
  amps: 'A',
};

export function unitOfRole(role: Role): string {
  return UNIT_BY_LAST_WORD[role.slice(role.lastIndexOf('-') + 1)] ?? 'W';
}
