import { faultOf } from '@/modbus/errors';
import type { ReadWords, RegisterRange, Table } from '@/modbus/tables';
import type { WordOrder } from '@/points/slot';
import { POINT_TYPES } from '@/points/point-types';
import type { Role, RoleReading, State } from '@/points/roles';
import type { Identity } from '@/sunspec/identity';
import type { MapRow, NumberType, RowRole, RowType } from './map-row';

/** Another row's number in the same reading, by name. Null is "not available", and NaN could not be read. */
export type ValueOf = (name: string) => number | null;

export interface StateCode {
  /** The first and last code that mean this. */
  codes: readonly [number, number?];
  label: string;
  /** Left out where the code says nothing that the overview has a word for. */
  state?: State;
}

export type FamilyRole = RowRole | 'battery-state' | null;
/** For a row whose meaning depends on others. A missing battery's charge is `meaningless`. */
export type RoleRule = (valueOf: ValueOf) => FamilyRole | 'meaningless';

/** A row of a built-in map, which can say more than a file's. */
export interface FamilyRow extends Omit<MapRow, 'role'> {
  role: FamilyRole | RoleRule;
  states?: readonly StateCode[];
  /** The words for an alarm that is one number, and not a set of bits. */
  alarmOfCode?(code: number): string;
  alarmOfBit?(bit: number): string;
  /** It only repeats other rows, so nothing is unknown where it is refused. */
  isSpare?: boolean;
  /** It changes only when an installer changes the plant, so it is not read in every poll. */
  isFixed?: boolean;
  /** It is asked for only where other rows show that the device has it. */
  isFitted?(valueOf: ValueOf): boolean;
  /** Which of several like parts it describes, counted from 0. */
  group?: number;
  /** A raw number above `above` takes this multiplier. */
  finer?: { above: number; multiplier: string };
}

/** A register map: a list of rows, and what is known of the devices that serve it. */
export interface RegisterMap extends Pick<RoleReading, 'positiveGrid' | 'positiveBattery'> {
  rows: readonly FamilyRow[];
  kind?: RoleReading['kind'];
  /** The raw numbers that mean "not available". */
  markers?: Partial<Record<NumberType, MapRow['markers']>>;
  /** No request leaves the block that it starts in. */
  blocks?: readonly RegisterRange[];
  maxCount?: number;
  /** Figures that are worked out from several rows. A row with the same role comes first. */
  derive?(valueOf: ValueOf): Partial<Record<Role, number | null>>;
  /** Whether a reading is only a dongle's filler, with no device behind it. */
  isBlank?(valueOf: ValueOf): boolean;
  titleOfGroup?(textOf: (name: string) => string, group: number): string;
}

/** Where a family keeps its power limit. */
export interface MapLimit {
  /** The percentage, and then its switch if it has one, whose first state is off and second on. */
  rows: readonly FamilyRow[];
  /** The watts that 100% stands for. */
  fullPower: readonly FamilyRow[];
}

/** A built-in map. A new one is a file in `families`, and a line in that folder's index. */
export interface Family extends RegisterMap {
  id: string;
  title: string;
  /** It is also tried on a SunSpec device whose maker's name matches this. */
  besideSunSpec?: RegExp;
  /** The unit ID that it leaves the factory with, if not 1. */
  usualUnit?: number;
  /** The rest that the device needs after each request. */
  restMs?: number;
  /** Rows that never change, which the overview does not poll. A sweep asks for the first. */
  nameplate: readonly FamilyRow[];
  /** Only where writing it is well attested. */
  powerLimit?: MapLimit;
  /** Who the device is, or null unless it is surely of this family. Gateways limit reads, so its own are short. */
  recognise(read: ReadWords): Promise<Identity | null>;
  /** Whether inputs share a tracker, so that one with voltage and no current is normal. */
  pairsInputs?(identity: Identity, valueOf: ValueOf): boolean;
  /** For a row "Firmware" that is not text. */
  firmwareIn?(words: number[]): string | null;
  /** Who answers, in one request, for a family whose `recognise` takes several. */
  recheck?(read: ReadWords, saved: Identity): Promise<Identity | null>;
}

/** The highest number of each type, which many makers send for "not available". */
export const HIGHEST_IS_MARKER: RegisterMap['markers'] = {
  uint16: [0xffff],
  int16: [0x7fff],
  uint32: [0xffffffff],
  int32: [0x7fffffff],
};

type Extras = Omit<FamilyRow, Exclude<keyof MapRow, 'markers'>>;
type Entry = [
  address: number,
  name: string,
  type: RowType,
  multiplier?: number,
  unit?: string,
  role?: FamilyRow['role'],
  extras?: Extras,
];

export function rowsIn(table: Table, order: WordOrder, entries: Entry[]): FamilyRow[] {
  return entries.map(([address, name, type, multiplier = 1, unit = '', role = null, extras]) => ({
    name,
    table,
    address,
    type,
    order,
    multiplier: String(multiplier),
    unit,
    role,
    notes: '',
    ...extras,
  }));
}

export function when(holds: (valueOf: ValueOf) => boolean, role: FamilyRole = null): RoleRule {
  return (valueOf) => (holds(valueOf) ? role : 'meaningless');
}

/** A row that is not available counts as 0, unless all are. One that could not be read gives NaN. */
export function sumOf(names: readonly string[], valueOf: ValueOf): number | null {
  const values = names.flatMap((name) => valueOf(name) ?? []);
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value);
}

/** The maker's support asks for the code. */
export const alarmWithCode = (words: string, code: number): string => `${words} (code ${code})`;

export function blocksIn(
  table: Table,
  ...bounds: [first: number, last: number][]
): RegisterRange[] {
  return bounds.map(([first, last]) => ({ table, address: first, count: last - first + 1 }));
}

/** The printable text in `size` words from `offset`; null for anything else. */
export function textIn(words: readonly number[], offset: number, size: number): string | null {
  const text = POINT_TYPES.string.decode(words.slice(offset, offset + size));
  return /^[ -~]+$/.test(text) ? text : null;
}

/** Null where the device turns the request down in any way: an exception, silence or a hang-up. */
export async function unlessRefused<Value>(work: Promise<Value>): Promise<Value | null> {
  try {
    return await work;
  } catch (error) {
    if (faultOf(error).kind === 'connect') throw error;
    return null;
  }
}
