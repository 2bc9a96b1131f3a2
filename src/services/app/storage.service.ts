import { openDatabase, type Database, type SqlValue } from '@/platform/database';
import { JobQueue } from '@/utils/queue';
import { mendingReadings, nameLostReadings } from './damaged-pages';
import { MIGRATIONS } from './migrations';

/** The data was saved by a later release, whose schema this one must not touch. */
export class NewerSchema extends Error {
  constructor() {
    super('newer schema');
  }
}

let opened: Database | undefined;

export async function openStorage(): Promise<void> {
  const database = await openDatabase();
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchema();
  if (version < MIGRATIONS.length) {
    // With foreign keys on, SQLite refuses to add a column that has a default and a reference.
    await database.execAsync('PRAGMA foreign_keys = OFF; BEGIN');
    try {
      const steps = MIGRATIONS.slice(version).join('\n');
      await database.execAsync(`${steps} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
    } catch (error) {
      // After a full disk SQLite has rolled back already, and the first error is the one to show.
      await database.execAsync('ROLLBACK').catch(() => {});
      throw error;
    }
  }
  await database.execAsync('PRAGMA foreign_keys = ON');
  opened = mendingReadings(database);
  await nameLostReadings(database);
}

export function storage(): Database {
  if (!opened) throw new Error('openStorage() comes first');
  return opened;
}

export type Table =
  | 'sites'
  | 'devices'
  | 'writeLog'
  | 'powerLimits'
  | 'customModels'
  | 'customMaps'
  | 'namedValues'
  | 'summaries'
  | 'events'
  | 'recordings'
  | 'visits'
  | 'visitNotes'
  | 'preferences';

/** Inserts or updates one row in one statement. Column names come from code, values are bound. */
export async function putRow<Row extends { [Column in keyof Row]: SqlValue }>(
  table: Table,
  row: Row
): Promise<void> {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  await storage().runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
    Object.values(row)
  );
}

/**
 * For what each device of a plant stores in one round, since every statement waits for the flash.
 * Rows that arrive while `sql` runs share its next run, which gets them as one JSON array.
 */
export function batched(sql: string): (row: SqlValue[]) => Promise<void> {
  const turns = new JobQueue();
  let next: { rows: SqlValue[][]; done: Promise<void> } | null = null;
  return (row) => {
    if (!next) {
      const rows: SqlValue[][] = [];
      const done = turns.run(async () => {
        next = null;
        await storage().runAsync(sql, [JSON.stringify(rows)]);
      });
      next = { rows, done };
    }
    next.rows.push(row);
    return next.done;
  };
}

export async function deleteRow(table: Table, id: string | number): Promise<void> {
  await storage().runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
