import type { ReadWords, Table } from '@/modbus/tables';
import type { Block } from '@/points/decode';
import type { Slot } from '@/points/slot';

/** One word for each address that was read, in any table. */
export class RegisterImage {
  private readonly tables = new Map<Table, Map<number, number>>();

  wordAt(table: Table, address: number): number | undefined {
    return this.tables.get(table)?.get(address);
  }

  set(table: Table, start: number, words: readonly number[]): void {
    const known = this.tables.get(table) ?? new Map<number, number>();
    words.forEach((word, offset) => known.set(start + offset, word));
    this.tables.set(table, known);
  }

  remove({ table, start, end }: Slot): void {
    for (let address = start; address < end; address++) this.tables.get(table)?.delete(address);
  }

  /** Runs of neighbouring addresses, in order within each table. */
  blocks(): (Block & { table: Table })[] {
    return [...this.tables].flatMap(([table, known]) => {
      const runs: { table: Table; start: number; words: number[] }[] = [];
      for (const [address, word] of [...known].sort(([a], [b]) => a - b)) {
        const last = runs.at(-1);
        if (last && last.start + last.words.length === address) last.words.push(word);
        else runs.push({ table, start: address, words: [word] });
      }
      return runs;
    });
  }

  addAll(other: RegisterImage): void {
    for (const { table, start, words } of other.blocks()) this.set(table, start, words);
  }

  /** Gives the words that it holds in place of newer ones, since an address has room for one. */
  overlaying(read: ReadWords): ReadWords {
    return async (address, count, table = 'holding') => {
      const known = Array.from({ length: count }, (_, at) => this.wordAt(table, address + at));
      if (known.every((word) => word !== undefined)) return known;
      return (await read(address, count, table)).map((word, at) => known[at] ?? word);
    };
  }

  /** Keeps every word that `read` gives. */
  recording(read: ReadWords): ReadWords {
    return async (address, count, table = 'holding') => {
      const words = await read(address, count, table);
      this.set(table, address, words);
      return words;
    };
  }
}
