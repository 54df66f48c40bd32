import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '@/db/playlists';
import type { Operation, Scope } from '@/db/user-store';
import { toVideo, VIDEO_COLUMNS, type StoredVideo } from '@/db/videos';
import { videoMatches } from './search';
import { FAVORITES_SOURCE, playlistSource, type EntryKey, type ListSource } from './sources';

export interface Entry {
  key: EntryKey;
  video: StoredVideo;
}

// `search_text` is the folded title, then the folded creator. Unknown details go last.
const SORTS = {
  title: `videos.title = '', substr(search_text, 1, length(videos.title)), search_text`,
  creator: `creator_name = '', iif(unicode(creator_name) < 0x530,
    substr(search_text, -length(creator_name)), creator_name), search_text`,
  newest: 'list.added_at desc',
  oldest: 'list.added_at',
  shortest: 'duration_sec nulls last',
  longest: 'duration_sec desc',
};

export type Sort = keyof typeof SORTS | 'own';

/** How a list is shown. It never changes what is stored. */
export interface Arrangement {
  sort: Sort;
  filter: string;
}

export const AS_STORED: Arrangement = { sort: 'own', filter: '' };

export function isAsStored({ sort, filter }: Arrangement): boolean {
  return sort === 'own' && filter === '';
}

const COLUMNS = sql.raw(VIDEO_COLUMNS.join(', '));

function withVideos({ table }: ListSource): RawBuilder<unknown> {
  return sql`${table} cross join videos using (user_id, video_id)`;
}

function arranged(
  { userId }: Scope,
  source: ListSource,
  { sort, filter }: Arrangement,
): RawBuilder<unknown> {
  const order = sort === 'own' ? source.order : sql`${sql.raw(SORTS[sort])}, ${source.order}`;
  return sql`where ${source.rowsOf(userId)} and ${videoMatches(filter)} order by ${order}`;
}

async function selectEntries(
  { db }: Scope,
  source: ListSource,
  clauses: RawBuilder<unknown>,
): Promise<Entry[]> {
  const { rows } = await sql<Parameters<typeof toVideo>[0] & { key: EntryKey }>`
    select ${source.key} as key, ${COLUMNS} from ${withVideos(source)} ${clauses}
  `.execute(db);
  return rows.map((row) => ({ key: row.key, video: toVideo(row) }));
}

export async function readKeys(
  scope: Scope,
  source: ListSource,
  arrangement: Arrangement,
): Promise<EntryKey[]> {
  const table = isAsStored(arrangement) ? source.table : withVideos(source);
  const { rows } = await sql<{ keys: string }>`
    select json_group_array(key) as keys from (
      select ${source.key} as key from ${table} ${arranged(scope, source, arrangement)}
    )
  `.execute(scope.db);
  return JSON.parse(rows[0]?.keys ?? '[]') as EntryKey[];
}

/** Some neighbouring entries of a list of `length`. */
interface Stretch {
  length: number;
  first: number;
  entries: Entry[];
}

/** `playlistId` is null for Favorites. */
export type StretchReader = Operation<
  [playlistId: string | null, first: number, end: number],
  Stretch
>;

function sourceOf(playlistId: string | null): ListSource {
  return playlistId === null ? FAVORITES_SOURCE : playlistSource(playlistId);
}

export async function lengthOf({ db, userId }: Scope, source: ListSource): Promise<number> {
  const { rows } = await sql<{ count: number }>`${source.countOf(userId)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Picks a stretch of a list in its own order. */
export function stretchClauses(
  { userId }: Scope,
  source: ListSource,
  first: number,
  end: number,
): RawBuilder<unknown> {
  // The inner query skips along the index alone, and only its rows are joined.
  const keys = sql`(
    select ${source.key} from ${source.table} where ${source.rowsOf(userId)}
    order by ${source.order} limit ${end - first} offset ${first}
  )`;
  return sql`where ${source.withKeys(userId, keys)} order by ${source.order}`;
}

const readAsStored: StretchReader = async (scope, playlistId, first, end) => {
  const source = sourceOf(playlistId);
  const entries = await selectEntries(scope, source, stretchClauses(scope, source, first, end));
  return { length: await lengthOf(scope, source), first, entries };
};

async function readByKeys(scope: Scope, source: ListSource, keys: EntryKey[]): Promise<Entry[]> {
  const clauses = sql`where ${source.withKeys(scope.userId, anyOf(keys))}`;
  const found = await selectEntries(scope, source, clauses);
  const byKey = new Map(found.map((entry) => [entry.key, entry]));
  return keys.flatMap((key) => byKey.get(key) ?? []);
}

/**
 * Reads a list a stretch at a time. In its own order that takes no pass over it. A sorted or
 * filtered list is arranged once, as keys, and again only after a change outside the stretch.
 */
export function stretchReader(arrangement: Arrangement): StretchReader {
  if (isAsStored(arrangement)) return readAsStored;
  let held: { playlistId: string | null; total: number; keys: EntryKey[] } | undefined;

  return async (scope, playlistId, first, end) => {
    const source = sourceOf(playlistId);
    const total = await lengthOf(scope, source);
    if (held?.playlistId === playlistId) {
      const wanted = held.keys.slice(first, end);
      const entries = await readByKeys(scope, source, wanted);
      if (held.total - (wanted.length - entries.length) === total) {
        held.keys.splice(first, wanted.length, ...entries.map(({ key }) => key));
        held.total = total;
        const refill = held.keys.slice(first + entries.length, end);
        if (refill.length > 0) entries.push(...(await readByKeys(scope, source, refill)));
        return { length: held.keys.length, first, entries };
      }
    }
    held = { playlistId, total, keys: await readKeys(scope, source, arrangement) };
    const entries = await readByKeys(scope, source, held.keys.slice(first, end));
    return { length: held.keys.length, first, entries };
  };
}
