const KEY = 'database-name';

/** Null until a database has been set aside. */
export async function readDatabaseName(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeDatabaseName(name: string): Promise<void> {
  localStorage.setItem(KEY, name);
}
