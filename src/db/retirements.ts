import { sql } from 'kysely';
import type { Db } from './database';
import type { Flag } from './schema';

/** A library on its way out. The row stays until the work is done, so a restart can finish it. */
export interface Retirement {
  retired_id: string;
  /** The user who gets a copy of it first. */
  merges_into: string | null;
  /** Its owner asked for it to be deleted. The others are merged, or were never used. */
  is_deletion: Flag;
}

declare module './schema' {
  interface Schema {
    retirements: Retirement;
  }
}

export function listRetirements(db: Db): Promise<Retirement[]> {
  return db.selectFrom('retirements').selectAll().execute();
}

/** From here on nobody can open the library by signing in. */
export async function retireUser(
  db: Db,
  userId: string,
  {
    mergesInto = null,
    isDeletion = false,
  }: { mergesInto?: string | null; isDeletion?: boolean } = {},
): Promise<void> {
  await db
    .updateTable('users')
    .set({ firebase_uid: null, email: null, is_guest: 1, is_active: 0 })
    .where('id', '=', userId)
    .execute();
  await db
    .replaceInto('retirements')
    .values({ retired_id: userId, merges_into: mergesInto, is_deletion: isDeletion ? 1 : 0 })
    .execute();
}

export async function endRetirement(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('retirements').where('retired_id', '=', userId).execute();
}

/** Every table cascades from this row, and refuses new rows for a user who is gone. */
export async function deleteUserRows(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Rewrites the file, whose free space still holds deleted rows. Not inside a transaction. */
export async function scrubFile(db: Db): Promise<void> {
  await sql`vacuum`.execute(db);
}
