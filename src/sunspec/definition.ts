import type { PointDefinition } from '@/points/point';

export interface ModelPoint extends PointDefinition {
  /** Set where the point stands several times in a row. It is expanded only on a device. */
  count?: number;
}

export interface GroupDefinition {
  name: string;
  label: string | null;
  /** A constant, the name of a top-level point, or 0 for as many as the model's length holds. */
  count: number | string;
  points: ModelPoint[];
  groups: GroupDefinition[];
}

/** The layout of a model's body: its own `ID` and `L` are not among the points. */
export interface ModelDefinition {
  id: number;
  name: string;
  label: string;
  points: ModelPoint[];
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

export const COMMON_MODEL_ID = 1;
export const HEADER_WORDS = 2;
