import type { Figure, Figures, Role, RoleReading, State } from '@/points/roles';

/** A system sums up a whole plant. A string combiner is a part only while it has an alarm. */
export const PART_ROLES = ['inverter', 'meter', 'battery', 'system', 'combiner'] as const;
export type PartRole = (typeof PART_ROLES)[number];

export interface Alarm {
  /** SunSpec's symbol, `BIT_n` for a flag that has none, or a register map's words. */
  id: string;
  /** The DC input that raised it, counted from 1. */
  input?: number;
  /** It was raised when last read, and the latest read could not tell: neither live nor cleared. */
  isOld?: boolean;
}

/** Something measured that deserves a look. It is never an alarm. */
export type Note = { id: 'phase-opposed'; phase: number } | { id: 'input-idle'; inputs: number[] };

/** An inverter, meter or battery in a device, as last read. */
export interface Part extends Pick<RoleReading, 'positiveGrid' | 'positiveBattery'> {
  /** The same in every reading of one device. */
  key: string;
  role: PartRole;
  /** The make and model of its own Common model, in a device that has several. */
  title: string | null;
  state: State | null;
  alarms: Alarm[];
  notes: Note[];
  values: Figures;
  /** The device's own names for its DC inputs, by number. */
  inputNames: Record<number, string>;
  isSinglePhase: boolean;
  /** The latest read failed to give its main figure. */
  isOld: boolean;
  /** The device refused registers that hold alarms, so there may be more than `alarms`. */
  hasUnreadAlarms?: boolean;
  /** A meter that is known to measure the site's link to the grid. */
  isAtGrid?: boolean;
  /** Its `dc-power` is solar power plus the battery's discharge. */
  hasBatteryOnDcSide?: boolean;
  /** It stays in its running state with nothing to convert. */
  runsAllNight?: boolean;
}

const MAIN_ROLES: Record<PartRole, Role> = {
  inverter: 'power',
  meter: 'power',
  battery: 'charge',
  system: 'solar-power',
  combiner: 'dc-amps',
};

/** The role of the figure that a part leads with. */
export function mainRoleOf({ role, values }: Pick<Part, 'role' | 'values'>): Role {
  return values['grid-power'] ? 'grid-power' : MAIN_ROLES[role];
}

export const mainFigureOf = (part: Part): Figure | undefined => part.values[mainRoleOf(part)];

export const numberOf = (figure: Figure | undefined): number | null =>
  figure ? Number(figure.exact) : null;

/** The DC inputs that give a value, each by its place among all of the device's inputs. */
export function inputNumbersOf(values: Figures): number[] {
  const numbers = Object.keys(values).flatMap((role) => /^dc(\d+)-/.exec(role)?.[1] ?? []);
  return [...new Set(numbers)].map(Number).sort((a, b) => a - b);
}

export function dated(values: Figures, isOld: boolean): Figures {
  if (!isOld) return values;
  return Object.fromEntries(
    Object.entries(values).map(([role, figure]) => [role, figure && { ...figure, isOld }])
  );
}

export const liveAlarmsOf = ({ alarms }: Part): Alarm[] => alarms.filter(({ isOld }) => !isOld);

/** Only what the latest read gave. The screen keeps the rest, in grey. */
export function freshPartsOf(parts: readonly Part[]): Part[] {
  return parts
    .map((part) => ({
      ...part,
      state: part.isOld ? null : part.state,
      alarms: liveAlarmsOf(part),
      values: Object.fromEntries(Object.entries(part.values).filter(([, each]) => !each?.isOld)),
    }))
    .filter(
      ({ isOld, alarms, values }) => !isOld || alarms.length + Object.keys(values).length > 0
    );
}

/** The charge of a device's batteries together, each counted by its capacity. */
export function chargeOf(parts: readonly Part[]): Figure | undefined {
  const batteries = parts.filter(({ role }) => role === 'battery').map(({ values }) => values);
  if (batteries.length <= 1) return batteries[0]?.charge;
  let [held, capacity] = [0, 0];
  for (const values of batteries) {
    const size = Number(values['battery-capacity']?.exact);
    held += size * Number(values.charge?.exact);
    capacity += size;
  }
  if (Number.isNaN(held)) return undefined;
  const isOld = batteries.some(({ charge }) => charge?.isOld);
  return { exact: String(Number((held / capacity).toFixed(1))), isOld };
}
