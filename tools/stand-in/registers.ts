export type Table = 'coil' | 'discrete' | 'input' | 'holding';

/** One unit's four tables. An address that was never set is outside the map. */
export class RegisterMap {
  private readonly tables: Record<Table, Map<number, number>> = {
    coil: new Map(),
    discrete: new Map(),
    input: new Map(),
    holding: new Map(),
  };

  set(table: Table, start: number, values: readonly number[]): this {
    values.forEach((value, offset) => this.tables[table].set(start + offset, value));
    return this;
  }

  /** Null when any address is outside the map. */
  get(table: Table, start: number, count = 1): number[] | null {
    const values = Array.from({ length: count }, (_, offset) =>
      this.tables[table].get(start + offset)
    );
    return values.every((value) => value !== undefined) ? values : null;
  }

  clear(): this {
    Object.values(this.tables).forEach((table) => table.clear());
    return this;
  }
}
