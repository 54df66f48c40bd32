import type { Database } from '@/db/database';
import { openDatabase, setDatabaseAside } from '@/db/open';
import { Failure } from '@/domain/failure';
import { parseBackup, type Backup } from './format';
import { restoreBackup } from './restore';
import { listSnapshots, readOwner, readSnapshot, type Snapshot } from './snapshots';

/** A file that was emptied or removed opens without error, as a new library. */
export async function hasLostLibrary(database: Database): Promise<boolean> {
  const anyUser = await database.read((db) =>
    db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );
  return !anyUser && (await listSnapshots()).length > 0;
}

async function newestReadable(snapshots: Snapshot[]): Promise<Backup | null> {
  for (const snapshot of snapshots) {
    try {
      return parseBackup(await readSnapshot(snapshot));
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
    }
  }
  return null;
}

/** Leaves the old database as it is, and builds a new one from each user's newest snapshot. */
export async function recoverFromSnapshots(now: number): Promise<void> {
  const snapshots = await listSnapshots();
  const libraries = await Promise.all(
    [...new Set(snapshots.map(({ userId }) => userId))].map(async (userId) => ({
      owner: (await readOwner(userId)) ?? {
        id: userId,
        is_guest: 1 as const,
        is_active: 1 as const,
        created_at: now,
      },
      backup: await newestReadable(snapshots.filter((snapshot) => snapshot.userId === userId)),
    })),
  );
  setDatabaseAside();
  const database = await openDatabase();
  try {
    await database.write(async (db) => {
      const active = libraries.find(({ owner }) => owner.is_active)?.owner;
      for (const { owner, backup } of libraries) {
        await db
          .insertInto('users')
          .values({ ...owner, is_active: owner === active ? 1 : 0 })
          .execute();
        if (backup) await restoreBackup({ db, userId: owner.id, now }, backup, 'replace');
      }
    });
  } finally {
    await database.close();
  }
}
