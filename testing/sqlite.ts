import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlValue } from '@/platform/database';

const quoted = (value: SqlValue) =>
  typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value ?? 'NULL');

/** Real SQLite in memory, behind the interface that the app has to expo-sqlite. */
export class SqliteFile implements Database {
  /** Runs before each statement, to fail it as a full disk does or to hold it up. */
  beforeStatement: (sql: string) => unknown = () => {};

  private constructor(private readonly engine) {}

  static async create(script = ''): Promise<SqliteFile> {
    const engine = new (await initSqlJs()).Database();
    engine.exec(script);
    return new SqliteFile(engine);
  }

  /** A copy of the file, with noise in the place of each page that `isHit` picks by its bytes. */
  async withDamagedPages(isHit: (page: Buffer, number: number) => boolean): Promise<SqliteFile> {
    const [{ page_size: size }] = this.query('PRAGMA page_size');
    const bytes = Buffer.from(this.engine.export());
    for (let number = 2; number * size <= bytes.length; number++) {
      const page = bytes.subarray((number - 1) * size, number * size);
      if (isHit(page, number)) page.fill(0xa5);
    }
    return new SqliteFile(new (await initSqlJs()).Database(bytes));
  }

  /** A new connection starts with SQLite's own defaults. */
  open(): Database {
    this.engine.exec('PRAGMA foreign_keys = OFF');
    return this;
  }

  close(): void {
    this.engine.close();
  }

  async execAsync(sql: string): Promise<void> {
    await this.beforeStatement(sql);
    this.engine.exec(sql);
  }

  async runAsync(sql: string, params: SqlValue[]): Promise<void> {
    await this.beforeStatement(sql);
    this.engine.run(sql, params);
  }

  async getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    await this.beforeStatement(sql);
    return this.query(sql, params);
  }

  query(sql: string, params: SqlValue[] = []) {
    const [{ columns = [], values = [] } = {}] = this.engine.exec(sql, params);
    return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
  }

  /** In bytes. */
  size(): number {
    return this.query(
      'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size'
    )[0].size;
  }

  rows(table: string) {
    return this.query(`SELECT * FROM ${table} ORDER BY rowid`);
  }

  /** A script that makes this database again. */
  dump(): string {
    const schema = this.query('SELECT type, name, sql FROM sqlite_master WHERE sql IS NOT NULL');
    const inserts = schema
      .filter(({ type }) => type === 'table')
      .flatMap(({ name }) =>
        this.rows(name).map(
          (row) => `INSERT INTO ${name} VALUES (${Object.values(row).map(quoted).join(', ')})`
        )
      );
    const [{ user_version: version }] = this.query('PRAGMA user_version');
    return [...schema.map(({ sql }) => sql), ...inserts, `PRAGMA user_version = ${version}`]
      .map((statement) => `${statement};\n`)
      .join('');
  }
}
