import type { Db } from './database';
import { newId } from './ids';

export async function activeUserId(db: Db): Promise<string | null> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('is_active', '=', 1)
    .executeTakeFirst();
  return user?.id ?? null;
}

export async function setActiveUser(db: Db, userId: string | null): Promise<void> {
  await db.updateTable('users').set({ is_active: 0 }).execute();
  if (userId)
    await db.updateTable('users').set({ is_active: 1 }).where('id', '=', userId).execute();
}

export async function createGuest(db: Db, now: number): Promise<string> {
  // Short, because every row and index repeats it. It need only be unique on this device.
  const id = newId().slice(0, 8);
  await db.insertInto('users').values({ id, is_guest: 1, is_active: 0, created_at: now }).execute();
  return id;
}
