import type { SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  constructor() {
    super('A newer version of the app wrote this library');
  }
}

/** Runs all pending migrations as one transaction. */
export async function migrate(sqlite: SQLiteDatabase, migrations = MIGRATIONS): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerSchemaError();
  if (version === migrations.length) return;
  await sqlite.withTransactionAsync(() =>
    sqlite.execAsync(
      `${migrations.slice(version).join('\n')}\nPRAGMA user_version = ${migrations.length};`,
    ),
  );
}
