export const TABLES = ['holding', 'input', 'coil', 'discrete'] as const;
export type Table = (typeof TABLES)[number];

export const holdsBits = (table: Table): boolean => table === 'coil' || table === 'discrete';

export interface RegisterRange {
  table: Table;
  address: number;
  count: number;
}

/** Reads one unit's registers, or its bits as 0 and 1. The table is `holding` unless named. */
export type ReadWords = (address: number, count: number, table?: Table) => Promise<number[]>;
