import type { Table } from '@/modbus/tables';
import { plainPoint, type PointDefinition } from './point';

/** Registers from `start` up to, and not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** One instance of a group of points. */
export interface Section {
  /** Such as `Crv[1].MustTrip`. */
  path: string;
  group: { name: string; label: string | null; count: number | string };
  /** Null for a group that does not repeat. */
  index: number | null;
  parent: Section | null;
}

/** One point at its address on one device. */
export interface Slot extends Span {
  /** Such as `W` or `Crv[1].MustTrip.Pt[2].V`. */
  path: string;
  table: Table;
  point: PointDefinition;
  section: Section | null;
  /** The address of its scale factor, where that is a point of the same source. */
  sfAddress: number | null;
}

export const RAW_WORD = plainPoint('', 'raw16', 1);

export const sizeOf = ({ start, end }: Span): number => end - start;

/** An unscaled point outside any group, named by its address. */
export function slotAt(table: Table, start: number, point: PointDefinition): Slot {
  const end = start + point.size;
  return { path: String(start), table, start, end, point, section: null, sfAddress: null };
}
