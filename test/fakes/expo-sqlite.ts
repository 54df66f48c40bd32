import { copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterThisTest } from '../cleanup';

// expo-sqlite's API on real SQLite, with real files that last for one test.
const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

let folder: string | null = null;

export function databasePath(name: string) {
  if (!folder) {
    const made = (folder = mkdtempSync(path.join(tmpdir(), 'ad-free-music-')));
    afterThisTest(() => {
      folder = null;
      rmSync(made, { recursive: true });
    });
  }
  return path.join(folder, name);
}

/** Every statement run so far, for tests that count them. */
export const statements: string[] = [];

/** The native modules bind a whole number as an integer. */
const bindable = (params: unknown[]) =>
  params
    .flat()
    .map((value) => (Number.isInteger(value) ? BigInt(value as number) : value)) as never[];

class SQLiteDatabase {
  readonly native;

  constructor(readonly databasePath: string) {
    const isNew = !existsSync(databasePath);
    this.native = new DatabaseSync(databasePath, { enableForeignKeyConstraints: false });
    // Waiting for the disk only slows tests. Opening must not read, since the file may be damaged.
    if (isNew) this.native.exec('PRAGMA synchronous = OFF');
  }

  execSync(source: string) {
    this.native.exec(source);
  }

  async execAsync(source: string) {
    this.native.exec(source);
  }

  async getAllAsync(source: string, ...params: unknown[]) {
    statements.push(source);
    return this.native
      .prepare(source)
      .all(...bindable(params))
      .map((row) => ({ ...row }));
  }

  async getFirstAsync(source: string, ...params: unknown[]) {
    return (await this.getAllAsync(source, ...params))[0] ?? null;
  }

  async runAsync(source: string, ...params: unknown[]) {
    statements.push(source);
    const { changes, lastInsertRowid } = this.native.prepare(source).run(...bindable(params));
    return { changes: Number(changes), lastInsertRowId: Number(lastInsertRowid) };
  }

  async withTransactionAsync(task: () => Promise<void>) {
    try {
      await this.execAsync('BEGIN');
      await task();
      await this.execAsync('COMMIT');
    } catch (error) {
      await this.execAsync('ROLLBACK');
      throw error;
    }
  }

  async closeAsync() {
    this.native.close();
  }
}

export async function openDatabaseAsync(name: string) {
  return new SQLiteDatabase(name === ':memory:' ? name : databasePath(name));
}

export async function backupDatabaseAsync({
  sourceDatabase,
  destDatabase,
}: Record<string, SQLiteDatabase>) {
  copyFileSync(sourceDatabase.databasePath, destDatabase.databasePath);
}

export async function deleteDatabaseAsync(name: string) {
  if (!existsSync(databasePath(name))) throw new Error(`Database '${name}' not found`);
  rmSync(databasePath(name));
}
