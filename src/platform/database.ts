import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export function openDatabase(): Promise<Database> {
  return openDatabaseAsync('modbus-inspector.db');
}
