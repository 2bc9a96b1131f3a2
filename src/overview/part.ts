import type { Figure, Figures, Role, RoleReading, State } from '@/points/roles';

export type PartRole = 'inverter' | 'meter' | 'battery';

export interface Alarm {
  /** SunSpec's symbol, `BIT_n` for a flag that has none, or a register map's words. */
  id: string;
  /** The DC input that raised it, counted from 1. */
  input?: number;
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
}

/** The role of the figure that a part leads with. */
export function mainRoleOf({ role, values }: Pick<Part, 'role' | 'values'>): Role {
  if (role === 'battery') return 'charge';
  return values['grid-power'] ? 'grid-power' : 'power';
}

export const mainFigureOf = (part: Part): Figure | undefined => part.values[mainRoleOf(part)];

export const numberOf = (figure: Figure | undefined): number | null =>
  figure ? Number(figure.exact) : null;
