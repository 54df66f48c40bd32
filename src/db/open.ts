import { deleteDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Kysely } from 'kysely';
import { ExpoDialect } from 'kysely-expo';
import { Database, storageFailure } from './database';
import { copyBeforeMigration, openFile, readGeneration, writeGeneration } from './file';
import { migrate } from './migrate';
import type { Schema } from './schema';

const fileName = (generation: number): string =>
  generation ? `library-${generation}.db` : 'library.db';
const COPY_NAME = 'library-before-migration.db';

export async function openDatabase(): Promise<Database> {
  const sqlite = await openFile(fileName(readGeneration()));
  try {
    // `secure_delete` keeps what the user deleted from staying readable in the file.
    // Large pages halve the time that an import takes to commit.
    await sqlite.execAsync(
      'PRAGMA page_size = 16384; PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000; PRAGMA temp_store = MEMORY; PRAGMA secure_delete = ON;',
    );
    await migrate(sqlite, { beforeUpgrade: () => copyBeforeMigration(sqlite, COPY_NAME) });
  } catch (error) {
    await sqlite.closeAsync();
    throw storageFailure(error);
  }
  const dialect = new ExpoDialect({ database: withoutSyncCalls(sqlite) });
  return new Database(new Kysely<Schema>({ dialect }));
}

/** From now on a new file is opened. The old one is not moved, changed or deleted. */
export function setDatabaseAside(): { undo(): void } {
  const generation = readGeneration();
  writeGeneration(generation + 1);
  return { undo: () => writeGeneration(generation) };
}

/** Deletes the files that were set aside, and the copy from before the last migration. */
export async function deleteOldDatabases(): Promise<void> {
  const names = [
    COPY_NAME,
    ...Array.from({ length: readGeneration() }, (_, generation) => fileName(generation)),
  ];
  for (const name of names) {
    await deleteDatabaseAsync(name).catch((error: unknown) => {
      if (!/not found/i.test(String(error))) throw error;
    });
  }
}

/**
 * kysely-expo makes one synchronous call. On the web that needs cross-origin isolation, which
 * would block YouTube's embedded player.
 */
function withoutSyncCalls(sqlite: SQLiteDatabase): SQLiteDatabase {
  sqlite.execSync = (source: string): void => void sqlite.execAsync(source);
  return sqlite;
}
