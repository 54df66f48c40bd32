import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Kysely } from 'kysely';
import { ExpoDialect } from 'kysely-expo';
import { Database } from './database';
import { migrate } from './migrate';
import type { Schema } from './schema';

const FILE_NAME = 'library.db';

export async function openDatabase(): Promise<Database> {
  const sqlite = await openDatabaseAsync(FILE_NAME);
  await sqlite.execAsync('PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000;');
  await migrate(sqlite);
  const dialect = new ExpoDialect({ database: withoutSyncCalls(sqlite) });
  return new Database(new Kysely<Schema>({ dialect }));
}

/**
 * kysely-expo makes one synchronous call. On the web that needs cross-origin isolation, which
 * would block YouTube's embedded player.
 */
function withoutSyncCalls(sqlite: SQLiteDatabase): SQLiteDatabase {
  sqlite.execSync = (source: string): void => void sqlite.execAsync(source);
  return sqlite;
}
