import { openDatabaseAsync } from 'expo-sqlite';

import { sleep } from '@/utils/async';
import { readDatabaseName, writeDatabaseName } from './databaseName';

const FIRST_NAME = 'modbus-inspector.db';
const HELD_BY_OTHER_PAGE = /access handle|NoModificationAllowed/i;
/** A browser page that is reloaded in mid-write holds its file for a few seconds more. */
const RELEASE_MS = 6000;
const RETRY_MS = 250;

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export async function openDatabase(): Promise<Database> {
  const name = (await readDatabaseName()) || FIRST_NAME;
  for (let waitedMs = 0; ; waitedMs += RETRY_MS) {
    try {
      return await openDatabaseAsync(name);
    } catch (error) {
      if (!HELD_BY_OTHER_PAGE.test(String(error)) || waitedMs >= RELEASE_MS) throw error;
      await sleep(RETRY_MS);
    }
  }
}

/** From now on `openDatabase` gives a new, empty file. The old one and its journal stay untouched. */
export async function setDatabaseAside(): Promise<void> {
  const name = `modbus-inspector-${Date.now()}.db`;
  // This fails in a second browser tab, which must not take the data from under the first.
  await openDatabaseAsync(name);
  await writeDatabaseName(name);
}
