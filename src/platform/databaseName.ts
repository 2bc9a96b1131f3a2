import { File, Paths } from 'expo-file-system';

const note = (): File => new File(Paths.document, 'database-name.txt');

/** Null until a database has been set aside. */
export async function readDatabaseName(): Promise<string | null> {
  return note().exists ? note().text() : null;
}

export async function writeDatabaseName(name: string): Promise<void> {
  note().create({ overwrite: true });
  await note().write(name);
}
