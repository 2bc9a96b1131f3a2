import { openDatabaseAsync } from 'expo-sqlite';

import { readDatabaseName, writeDatabaseName } from './databaseName';

const FIRST_NAME = 'modbus-inspector.db';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export async function openDatabase(): Promise<Database> {
  return openDatabaseAsync((await readDatabaseName()) || FIRST_NAME);
}

/** From now on `openDatabase` gives a new, empty file. The old one and its journal stay untouched. */
export async function setDatabaseAside(): Promise<void> {
  const name = `modbus-inspector-${Date.now()}.db`;
  // This fails in a second browser tab, which must not take the data from under the first.
  await openDatabaseAsync(name);
  await writeDatabaseName(name);
}
