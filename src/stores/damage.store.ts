import { create } from 'zustand';

/** A stored row that is not as the app wrote it. */
export interface DamagedRow {
  table: string;
  /** What the user knows it by, where that much can be read. */
  name: string;
  /** The ID of its device, or else its own. */
  ownerId: string;
  /** The row as it was found, as JSON. */
  cells: string;
}

interface Damage {
  /** Those met since the start, unless the user has dismissed them. */
  rows: DamagedRow[];
  add(row: DamagedRow): void;
  remove(rows: DamagedRow[]): void;
}

export const useDamage = create<Damage>((set, get) => ({
  rows: [],
  add(row) {
    const { rows } = get();
    if (!rows.some(({ cells }) => cells === row.cells)) set({ rows: [...rows, row] });
  },
  remove: (gone) => set({ rows: get().rows.filter((row) => !gone.includes(row)) }),
}));
