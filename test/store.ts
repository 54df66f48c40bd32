import { openDatabase } from '@/db/open';
import { UserStore } from '@/db/user-store';
import { createGuest } from '@/db/users';
import { afterThisTest } from './cleanup';

/** A new guest's store on real SQLite, without the rest of the app. */
export async function openStore(clock = () => Date.now()) {
  const database = await openDatabase();
  afterThisTest(() => database.close());
  return new UserStore(database, await database.write((db) => createGuest(db, clock())), clock);
}
