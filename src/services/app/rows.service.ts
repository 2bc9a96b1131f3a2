import type { ZodType } from 'zod';
import { t } from '@/i18n';
import type { SqlValue } from '@/platform/database';
import { saveFile } from '@/platform/files';
import { useDamage, type DamagedRow } from '@/stores/damage.store';
import { toast } from '@/stores/overlays.store';
import { storage, type Table } from './storage.service';

type Cells = Record<string, unknown>;

const NAMING_COLUMNS = ['name', 'label', 'point', 'modelName', 'host', 'id'];
const MAX_NAME_LENGTH = 60;

/** Takes the devices' IDs as one JSON array. */
export const OF_DEVICES = 'deviceId IN (SELECT value FROM json_each(?))';

interface Query {
  columns?: string;
  /** What follows the table's name, such as `WHERE siteId = ?`. */
  clause?: string;
  params?: SqlValue[];
  /** Replacements for the cells that a row can do without, so that it still opens. */
  spares?: Record<string, SqlValue>;
}

/**
 * The rows that fit `schema`. A damaged one is copied to `damagedRows`, where no later save can
 * overwrite it, and named to the user. It is then left out, unless a spare cell mends it.
 */
export async function readRows<Value>(
  table: Table,
  schema: ZodType<Value>,
  { columns = '*', clause = '', params = [], spares = {} }: Query = {}
): Promise<Value[]> {
  const values: Value[] = [];
  for (const row of await storage().getAllAsync<Cells>(
    `SELECT ${columns} FROM ${table} ${clause}`,
    params
  )) {
    let parsed = schema.safeParse(row);
    if (!parsed.success) {
      const copy = await keep(table, row);
      const damaged = parsed.error.issues.map(({ path }) => path[0]);
      const mended = Object.entries(spares).filter(([column]) => damaged.includes(column));
      if (copy) parsed = schema.safeParse({ ...row, ...Object.fromEntries(mended) });
      const [ownerId, cells] = [String(row.deviceId ?? row.id), JSON.stringify(row)];
      useDamage
        .getState()
        .add(
          { table, name: nameOf(row), ownerId, siteId: row.siteId, cells },
          { isLeftOut: !parsed.success, isDismissed: copy?.isDismissed === 1 }
        );
    }
    if (parsed.success) values.push(parsed.data);
  }
  return values;
}

function nameOf(row: Cells): string {
  const name = NAMING_COLUMNS.map((column) => row[column]).find((cell) => typeof cell === 'string');
  return (name ?? String(row.id)).slice(0, MAX_NAME_LENGTH);
}

/** Undefined when the copy could not be stored. A full disk must not stop the other rows. */
async function keep(table: Table, row: Cells): Promise<Cells | undefined> {
  const cells = JSON.stringify(row);
  const [copy] = await storage()
    .runAsync('INSERT OR IGNORE INTO damagedRows ("table", cells) VALUES (?, ?)', [table, cells])
    .then(() =>
      storage().getAllAsync<Cells>('SELECT isDismissed FROM damagedRows WHERE cells = ?', [cells])
    )
    .catch(() => []);
  return copy;
}

/** They stay stored, and are not named again. */
export async function dismissDamage(rows: DamagedRow[]): Promise<void> {
  for (const { cells } of rows) {
    await storage().runAsync('UPDATE damagedRows SET isDismissed = 1 WHERE cells = ?', [cells]);
  }
  useDamage.getState().remove(rows);
}

export async function saveDamage(rows: DamagedRow[]): Promise<void> {
  const content = rows.map(({ table, cells }) => ({ table, row: JSON.parse(cells) as unknown }));
  const text = JSON.stringify(content, null, 2);
  const outcome = await saveFile({ name: t.damage.fileName, mimeType: 'application/json', text });
  if (outcome === 'saved') toast('success', t.damage.saved);
}
