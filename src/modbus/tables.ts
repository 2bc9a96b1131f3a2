import type { Manner } from './manner';

export const TABLES = ['holding', 'input', 'coil', 'discrete'] as const;
export type Table = (typeof TABLES)[number];

export const holdsBits = (table: Table): boolean => table === 'coil' || table === 'discrete';

export interface RegisterRange {
  table: Table;
  address: number;
  count: number;
}

/** Reads one unit's registers, or its bits as 0 and 1. The table is `holding` unless named. */
export type ReadWords = (
  address: number,
  count: number,
  table?: Table,
  manner?: Manner
) => Promise<number[]>;

/** `read`, with `manner` for whatever a request does not say itself. */
export function readAs(read: ReadWords, manner: Manner): ReadWords {
  return (address, count, table, own) => read(address, count, table, { ...manner, ...own });
}
