import { KEPT_MINUTES } from '@/overview/history/recording';
import { OF_DEVICES } from '../app/rows.service';
import { storage } from '../app/storage.service';
import type { HistoryRow, HistoryRows } from './device-recorder';

export const KEPT_EVENTS = 200;
const KEPT_VISITS = 60;

/** Each event's place among its device's events of the same kind, from the newest. */
export const PLACED_EVENTS = `(
  SELECT rowid AS rowid, deviceId, startedAt,
    row_number() OVER (PARTITION BY deviceId, kind ORDER BY startedAt DESC) AS place
  FROM events WHERE ${OF_DEVICES})`;

/** A device keeps its first rows in this order. So the events that go are those of the commonest kind. */
const BOUNDS = {
  events: { rows: PLACED_EVENTS, order: 'place, startedAt DESC', kept: KEPT_EVENTS },
  recordings: { rows: `recordings WHERE ${OF_DEVICES}`, order: 'endedAt DESC', kept: KEPT_MINUTES },
  visits: { rows: `visits WHERE ${OF_DEVICES}`, order: 'day DESC', kept: KEPT_VISITS },
};

/**
 * One statement for all the rows, since each costs the phone a write to its flash. A null never
 * replaces a value, and the rows of a device that has been deleted meanwhile are dropped.
 */
export async function putHistory(table: keyof HistoryRows, rows: HistoryRow[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await storage().runAsync(
    `INSERT INTO ${table} (${columns.join()})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)
     WHERE value ->> 'deviceId' IN (SELECT id FROM devices)
     ON CONFLICT (id) DO UPDATE SET
     ${columns.map((column) => `${column} = coalesce(excluded.${column}, ${column})`).join()}`,
    [JSON.stringify(rows)]
  );
  const bound = BOUNDS[table];
  await storage().runAsync(
    `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM (
       SELECT rowid AS rowid, row_number() OVER (PARTITION BY deviceId ORDER BY ${bound.order}) AS rank
       FROM ${bound.rows}
     ) WHERE rank > ?)`,
    [JSON.stringify(rows.map(({ deviceId }) => deviceId)), bound.kept]
  );
}
