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

export const WORD_ORDERS = ['high-first', 'low-first'] as const;
export type WordOrder = (typeof WORD_ORDERS)[number];

/** What a register list can ask for beyond a multiplier, in the order in which it is applied. */
export interface Adjustments {
  /** Each register has its low byte first, in text too. */
  swapsBytes?: boolean;
  /** Only this bit counts, from 0 for the lowest. */
  bit?: number;
  /** A plain decimal, as the limits are. It is added after multiplying. */
  offset?: string;
  /** A lower value becomes this. */
  atLeast?: string;
  /** A higher value becomes this. */
  atMost?: string;
  /** A value no further from 0 than this becomes 0. */
  zeroWithin?: string;
}

export function adjustmentsOf(from: Adjustments): Adjustments {
  const { swapsBytes, bit, offset, atLeast, atMost, zeroWithin } = from;
  return { swapsBytes, bit, offset, atLeast, atMost, zeroWithin };
}

/** One point at its address on one device. */
export interface Slot extends Span, Adjustments {
  /** Such as `W` or `Crv[1].MustTrip.Pt[2].V`. */
  path: string;
  table: Table;
  point: PointDefinition;
  section: Section | null;
  /** The address of its scale factor, where that is a point of the same source. */
  sfAddress: number | null;
  /** An exact decimal other than zero, such as `0.25` or `-1`. */
  multiplier: string;
  /** Of a number's words. Text always runs from the first word to the last. */
  wordOrder: WordOrder;
  /** What means "not available": SunSpec's marker for the type, or these unscaled values. */
  markers: 'sunspec' | readonly string[];
  isWritable: boolean;
}

export const RAW_WORD = plainPoint('', 'raw16', 1);

export const sizeOf = ({ start, end }: Span): number => end - start;

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** A plain, read-only point outside any group, named by its address. */
export function slotAt(table: Table, start: number, point: PointDefinition): Slot {
  return {
    path: String(start),
    table,
    start,
    end: start + point.size,
    point,
    section: null,
    sfAddress: null,
    multiplier: '1',
    wordOrder: 'high-first',
    markers: [],
    isWritable: false,
  };
}

/** The groups that hold a slot, outermost first. */
export function sectionsOf({ section }: Pick<Slot, 'section'>): Section[] {
  return section ? [...sectionsOf({ section: section.parent }), section] : [];
}
