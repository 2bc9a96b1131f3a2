import type { Database } from '@/platform/database';
import { useDamage } from '@/stores/damage.store';

/** The tables that hold nothing but readings, each with the column that names its device. */
const READING_TABLES = {
  summaries: 'id',
  events: 'deviceId',
  recordings: 'deviceId',
  visits: 'deviceId',
};

async function isDamaged(database: Database, table: string): Promise<boolean> {
  // The check names a damaged page in its first row, and may itself fail on it after that.
  const [row] = await database.getAllAsync<{ quick_check: string }>(
    `SELECT quick_check FROM pragma_quick_check('${table}') LIMIT 1`,
    []
  );
  return row !== undefined && row.quick_check !== 'ok';
}

/** Copies all the rows where only an index is damaged, and else each device's that are whole. */
async function rescue(database: Database, table: string, owner: string): Promise<void> {
  await database.execAsync(`DROP TABLE IF EXISTS temp.rescued;
    CREATE TEMP TABLE rescued AS SELECT * FROM ${table} WHERE 0`);
  const copies = (clause: string, params: string[]): Promise<boolean> =>
    database.runAsync(`INSERT INTO rescued SELECT * FROM ${table} ${clause}`, params).then(
      () => true,
      () => false
    );
  if (await copies('NOT INDEXED', [])) return;
  for (const { id } of await database.getAllAsync<{ id: string }>('SELECT id FROM devices', [])) {
    if (await copies(`WHERE ${owner} = ?`, [id])) continue;
    const cells = JSON.stringify({ lostFrom: table, deviceId: id, at: Date.now() });
    await database.runAsync('INSERT OR IGNORE INTO damagedRows ("table", cells) VALUES (?, ?)', [
      table,
      cells,
    ]);
  }
}

/**
 * Makes a table anew, with the rows that can still be read. SQLite cannot drop a
 * table that has a damaged page, so it is taken out of the schema, and its pages stay in the file.
 */
async function rebuild(database: Database, table: string, owner: string): Promise<void> {
  const schema = await database.getAllAsync<{ sql: string }>(
    `SELECT sql FROM sqlite_master WHERE tbl_name = ? AND sql IS NOT NULL ORDER BY type DESC`,
    [table]
  );
  await rescue(database, table, owner);
  try {
    await database.execAsync(`BEGIN; PRAGMA writable_schema = ON;
      DELETE FROM sqlite_master WHERE tbl_name = '${table}';
      PRAGMA writable_schema = RESET;
      ${schema.map(({ sql }) => `${sql};`).join('')}
      INSERT OR IGNORE INTO ${table} SELECT * FROM rescued;
      DROP TABLE rescued; COMMIT`);
  } catch (error) {
    await database.execAsync('ROLLBACK; PRAGMA writable_schema = RESET');
    throw error;
  }
}

/** Names the devices whose readings went with a damaged page, until the user has dismissed that. */
export async function nameLostReadings(database: Database): Promise<void> {
  const rows = await database.getAllAsync<{ table: string; cells: string; ownerId: string }>(
    `SELECT "table", cells, cells ->> 'deviceId' AS ownerId FROM damagedRows
     WHERE NOT isDismissed AND cells LIKE '{"lostFrom"%'`,
    []
  );
  for (const row of rows) useDamage.getState().add({ ...row, name: '' }, { isLeftOut: true });
}

/** Whether any table had to be made anew. */
async function mendReadingTables(database: Database): Promise<boolean> {
  let hasMended = false;
  for (const [table, owner] of Object.entries(READING_TABLES)) {
    if (!(await isDamaged(database, table))) continue;
    await rebuild(database, table, owner);
    hasMended = true;
  }
  if (hasMended) await nameLostReadings(database);
  return hasMended;
}

/**
 * A damaged page among the readings fails any statement that meets it, even the deletion of a
 * device. So a statement that fails has those tables checked, and is tried again if one was mended.
 */
export function mendingReadings(database: Database): Database {
  let mending: Promise<boolean> | null = null;
  async function attempt<Value>(statement: () => Promise<Value>): Promise<Value> {
    if (mending) await mending;
    try {
      return await statement();
    } catch (error) {
      mending ??= mendReadingTables(database)
        .catch(() => false)
        .finally(() => (mending = null));
      if (await mending) return statement();
      throw error;
    }
  }
  return {
    execAsync: (sql) => database.execAsync(sql),
    runAsync: (sql, params) => attempt(() => database.runAsync(sql, params)),
    getAllAsync: (sql, params) => attempt(() => database.getAllAsync(sql, params)),
  };
}
