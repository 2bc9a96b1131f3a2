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

export interface GroupDefinition {
  name: string;
  label: string | null;
  /** A constant, the name of a top-level point, or 0 for as many as the model's length holds. */
  count: number | string;
  points: PointDefinition[];
  groups: GroupDefinition[];
}

/** The layout of a model's body: its own `ID` and `L` are not among the points. */
export interface ModelDefinition {
  id: number;
  name: string;
  label: string;
  points: PointDefinition[];
  groups: GroupDefinition[];
}

/** A model's place on one device. */
export interface ModelRef {
  id: number;
  /** The 0-based address of the ID register. */
  address: number;
  /** The length that the device states, without the header. */
  length: number;
  /** For a Common model, the make and model that it names. */
  title?: string;
}

export type ReadWords = (address: number, count: number) => Promise<number[]>;

export const COMMON_MODEL_ID = 1;
export const HEADER_WORDS = 2;
/** SunSpec Device Information Model Specification 1.2, section 6.4.8. */
export const MAX_SCALE_FACTOR = 10;

export function plainPoint(name: string, type: PointTypeName, size: number): PointDefinition {
  return { name, label: null, type, size, sf: null, units: null, access: 'R', symbols: null };
}
