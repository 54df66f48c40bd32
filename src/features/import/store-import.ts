import { sql, type Generated } from 'kysely';
import { followCreators } from '@/db/follows';
import { appendToPlaylist, createPlaylist } from '@/db/playlists';
import type { Scope } from '@/db/user-store';
import type { Creator } from '@/domain/video';
import { stemOf, type FoundPlaylist, type PlaylistLink } from './readers/found';

declare module '@/db/schema' {
  interface Schema {
    /** Playlists that came from a file, with what the file held. */
    imported_playlists: { playlist_id: string; user_id: string; fingerprint: string };
    /** Tracks that are not in their playlist yet, in file order by id. */
    import_tracks: {
      id: Generated<number>;
      user_id: string;
      playlist_id: string;
      title: string;
      artist: string;
      duration_sec: number | null;
      state: 'waiting' | 'unmatched';
    };
    /** YouTube playlists that a file pointed to, until they are fetched or dismissed. */
    import_links: { user_id: string; remote_id: string; name: string };
  }
}

export interface ImportPlan {
  playlists: readonly FoundPlaylist[];
  creators: readonly Creator[];
  links: readonly PlaylistLink[];
}

/** Progress is reported after each batch. */
const BATCH_SIZE = 10_000;
/** What a song's rows and index entries take, with room to spare. */
const KIBIBYTES_PER_SONG = 0.5;

export function nameOf({ name, fileName }: FoundPlaylist): string {
  return name ?? stemOf(fileName);
}

export function sizeOf({ videos, tracks }: FoundPlaylist): number {
  return videos.length + tracks.length;
}

export function songsIn(playlists: readonly FoundPlaylist[]): number {
  return playlists.reduce((sum, playlist) => sum + sizeOf(playlist), 0);
}

/** The same for the same songs in the same order, however the file was saved or renamed. */
function fingerprintOf(playlist: FoundPlaylist): string {
  const { videos, tracks, name } = playlist;
  const parts = [...videos.map(({ videoId }) => videoId), ...tracks.map(({ title }) => title)];
  const text = parts.length > 0 ? parts.join() : (name ?? '');
  // FNV-1a
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return `${parts.length}:${hash >>> 0}`;
}

/** Those of the playlists that were imported before and are still in the library. */
export async function alreadyImported(
  { db, userId }: Scope,
  playlists: readonly FoundPlaylist[],
): Promise<FoundPlaylist[]> {
  const rows = await db
    .selectFrom('imported_playlists')
    .select('fingerprint')
    .where('user_id', '=', userId)
    .execute();
  const known = new Set(rows.map(({ fingerprint }) => fingerprint));
  return known.size === 0 ? [] : playlists.filter((playlist) => known.has(fingerprintOf(playlist)));
}

async function storePlaylist(
  scope: Scope,
  playlist: FoundPlaylist,
  onStored: (count: number) => void,
): Promise<string> {
  const { db, userId } = scope;
  const { videos, tracks } = playlist;
  const id = await createPlaylist(scope, { name: nameOf(playlist) });
  await db
    .insertInto('imported_playlists')
    .values({ playlist_id: id, user_id: userId, fingerprint: fingerprintOf(playlist) })
    .execute();
  for (let start = 0; start < videos.length; start += BATCH_SIZE) {
    const batch = videos.slice(start, start + BATCH_SIZE);
    await appendToPlaylist(scope, id, batch);
    onStored(batch.length);
  }
  if (tracks.length > 0) {
    const rows = tracks.map(({ title, artist, durationSec }) => [title, artist, durationSec]);
    await sql`
      insert into import_tracks (user_id, playlist_id, title, artist, duration_sec, state)
      select ${userId}, ${id}, value ->> 0, value ->> 1, value ->> 2, 'waiting'
      from jsonb_each(${JSON.stringify(rows)})
    `.execute(db);
    onStored(tracks.length);
  }
  return id;
}

/**
 * Ids arrive in no order, so every batch touches the whole of each index. Once those outgrow
 * SQLite's cache, every batch writes them all again, and the time grows with the square.
 */
async function withCacheFor(
  { db }: Scope,
  songs: number,
  store: () => Promise<void>,
): Promise<void> {
  if (songs <= BATCH_SIZE) return store();
  const { rows } = await sql<{ cache_size: number }>`select * from pragma_cache_size`.execute(db);
  // A negative size is in kibibytes.
  const usual = rows[0]?.cache_size ?? 0;
  const resize = (size: number): Promise<unknown> =>
    sql.raw(`pragma cache_size = ${size}`).execute(db);
  await resize(-Math.abs(usual) - Math.ceil(songs * KIBIBYTES_PER_SONG));
  await store().finally(() => resize(usual));
}

/** Stores all of an import in file order, with no network. */
export async function storeImport(
  scope: Scope,
  { playlists, creators, links }: ImportPlan,
  onStored: (count: number) => void = () => undefined,
): Promise<{ playlistIds: string[]; followed: number }> {
  const playlistIds: string[] = [];
  await withCacheFor(scope, songsIn(playlists), async () => {
    for (const playlist of playlists)
      playlistIds.push(await storePlaylist(scope, playlist, onStored));
  });
  if (links.length > 0) {
    await sql`
      insert or ignore into import_links (user_id, remote_id, name)
      select ${scope.userId}, value ->> 'playlistId', value ->> 'name'
      from json_each(${JSON.stringify(links)})
    `.execute(scope.db);
  }
  return { playlistIds, followed: creators.length > 0 ? await followCreators(scope, creators) : 0 };
}
