import { sql } from 'kysely';
import type { Scope } from './user-store';

const SONGS_IN_USUAL_CACHE = 10_000;
/** What a song's rows and index entries take, with room to spare. */
const KIBIBYTES_PER_SONG = 0.5;

/**
 * Ids arrive in no order, so every batch touches the whole of each index. Once those outgrow
 * SQLite's cache, every batch writes them all again, and the time grows with the square.
 */
export async function withCacheFor(
  { db }: Scope,
  songs: number,
  store: () => Promise<void>,
): Promise<void> {
  if (songs <= SONGS_IN_USUAL_CACHE) return store();
  const { rows } = await sql<{ cache_size: number }>`select * from pragma_cache_size`.execute(db);
  // A negative size is in kibibytes.
  const usual = rows[0]?.cache_size ?? 0;
  const resize = (size: number): Promise<unknown> =>
    sql.raw(`pragma cache_size = ${size}`).execute(db);
  await resize(-Math.abs(usual) - Math.ceil(songs * KIBIBYTES_PER_SONG));
  await store().finally(() => resize(usual));
}
