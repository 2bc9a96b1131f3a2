import type { PointTypeName } from './point-types';

export interface PointDefinition {
  name: string;
  label: string | null;
  type: PointTypeName;
  /** In registers. */
  size: number;
  /** A constant exponent, or the name of the point that holds it. */
  sf: string | number | null;
  units: string | null;
  access: 'R' | 'RW';
  /** Names by value for an enum, and by bit number for a bitfield. */
  symbols: Record<string, string> | null;
}

/** SunSpec Device Information Model Specification 1.2, section 6.4.8. */
export const MAX_SCALE_FACTOR = 10;

export function plainPoint(name: string, type: PointTypeName, size: number): PointDefinition {
  return { name, label: null, type, size, sf: null, units: null, access: 'R', symbols: null };
}
