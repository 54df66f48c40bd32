import { File, Paths } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const counter = (): File => new File(Paths.document, 'library-generation');

export function readGeneration(): number {
  return counter().exists ? Number(counter().textSync()) : 0;
}

export function writeGeneration(generation: number): void {
  counter().create({ overwrite: true });
  counter().writeSync(String(generation));
}

export function openFile(name: string): Promise<SQLiteDatabase> {
  return openDatabaseAsync(name);
}

export async function copyBeforeMigration(source: SQLiteDatabase, name: string): Promise<void> {
  const copy = await openDatabaseAsync(name);
  try {
    await backupDatabaseAsync({ sourceDatabase: source, destDatabase: copy });
  } finally {
    await copy.closeAsync();
  }
}
