import { create } from 'zustand';

/** A stored row that is not as the app wrote it. */
export interface DamagedRow {
  table: string;
  /** What the user knows it by, where that much can be read. */
  name: string;
  /** The ID of its device, or else its own. */
  ownerId: string;
  /** Of a device's own row. */
  siteId?: unknown;
  /** The row as it was found, as JSON. */
  cells: string;
}

interface Damage {
  /** Those met since the start, unless the user has dismissed them. */
  rows: DamagedRow[];
  /** Those that could not be opened at all, dismissed or not. A report names them as missing. */
  leftOut: DamagedRow[];
  add(row: DamagedRow, fate: { isLeftOut: boolean; isDismissed?: boolean }): void;
  remove(rows: DamagedRow[]): void;
}

const withRow = (rows: DamagedRow[], row: DamagedRow): DamagedRow[] =>
  rows.some(({ cells }) => cells === row.cells) ? rows : [...rows, row];

export const useDamage = create<Damage>((set, get) => ({
  rows: [],
  leftOut: [],
  add(row, { isLeftOut, isDismissed }) {
    if (!isDismissed) set({ rows: withRow(get().rows, row) });
    if (isLeftOut) set({ leftOut: withRow(get().leftOut, row) });
  },
  remove: (gone) => set({ rows: get().rows.filter((row) => !gone.includes(row)) }),
}));
