import { sql } from 'kysely';
import type { Database } from '@/db/database';
import { openDatabase, setDatabaseAside } from '@/db/open';
import type { Scope } from '@/db/user-store';
import { Failure } from '@/domain/failure';
import { parseBackup } from './format';
import { restoreBackup } from './restore';
import { listSnapshots, readOwner, readSnapshot, type Snapshot } from './snapshots';

/** A file that was emptied or removed opens without error, as a new library. */
export async function hasLostLibrary(database: Database): Promise<boolean> {
  const anyUser = await database.read((db) =>
    db.selectFrom('users').select('id').limit(1).executeTakeFirst(),
  );
  return !anyUser && (await listSnapshots()).length > 0;
}

/** A snapshot can parse and still hold a bad row, so each is tried and taken back if it fails. */
async function restoreNewestGood(scope: Scope, snapshots: Snapshot[]): Promise<void> {
  for (const snapshot of snapshots.filter(({ userId }) => userId === scope.userId)) {
    await sql`savepoint snapshot`.execute(scope.db);
    try {
      return await restoreBackup(scope, parseBackup(await readSnapshot(snapshot)), 'replace');
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      await sql`rollback to snapshot`.execute(scope.db);
    }
  }
}

async function rebuild(now: number): Promise<void> {
  const snapshots = await listSnapshots();
  const owners = await Promise.all(
    [...new Set(snapshots.map(({ userId }) => userId))].map(
      async (userId) =>
        (await readOwner(userId)) ?? {
          id: userId,
          is_guest: 1 as const,
          is_active: 1 as const,
          created_at: now,
        },
    ),
  );
  const database = await openDatabase();
  try {
    await database.write(async (db) => {
      const active = owners.find((owner) => owner.is_active);
      for (const owner of owners) {
        await db
          .insertInto('users')
          .values({ ...owner, is_active: owner === active ? 1 : 0 })
          .execute();
        await restoreNewestGood({ db, userId: owner.id, now }, snapshots);
      }
    });
  } finally {
    await database.close();
  }
}

/** Leaves the old database as it is, and builds a new one from each user's newest snapshot. */
export async function recoverFromSnapshots(now: number): Promise<void> {
  const { undo } = setDatabaseAside();
  try {
    await rebuild(now);
  } catch (error) {
    // What stopped this may be all that was wrong with the old file too.
    undo();
    throw error;
  }
}
