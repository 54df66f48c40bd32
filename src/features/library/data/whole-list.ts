import { sql } from 'kysely';
import { anyOf } from '@/db/playlists';
import type { Scope, UserStore } from '@/db/user-store';
import type { Video } from '@/domain/video';
import { selectVideos } from '@/playback/memory/video-json';
import type { PagedList } from '@/playback/paged-list';
import type { EntryKey, ListSource } from './sources';

async function readVideos(
  scope: Scope,
  source: ListSource,
  keys: readonly EntryKey[],
): Promise<(Video | undefined)[]> {
  const clauses = sql`from ${source.table} cross join videos using (user_id, video_id)
    where ${source.withKeys(scope.userId, anyOf(keys))}`;
  const found = new Map(await selectVideos<EntryKey>(scope, source.key, clauses));
  return keys.map((key) => found.get(key));
}

/** The keys fix the order, so a change to the list between pages can only leave gaps. */
export function pagedList(
  store: UserStore,
  source: ListSource,
  keys: readonly EntryKey[],
): PagedList {
  const keyAt = (index: number): EntryKey => keys[index] as EntryKey;
  return {
    length: keys.length,
    read: (indexes) => store.read(readVideos, source, indexes.map(keyAt)),
  };
}
