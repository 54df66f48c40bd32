import { sql, type Generated } from 'kysely';
import { withCacheFor } from '@/db/cache';
import { followCreators } from '@/db/follows';
import { addPackedItems, createPlaylist } from '@/db/playlists';
import type { Scope } from '@/db/user-store';
import type { Creator } from '@/domain/video';
import { packingOf } from './packing';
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

export function nameOf({ name, fileName }: FoundPlaylist): string {
  return name ?? stemOf(fileName);
}

export function sizeOf({ videos, tracks }: FoundPlaylist): number {
  return videos.length + tracks.length;
}

export function songsIn(playlists: readonly FoundPlaylist[]): number {
  return playlists.reduce((sum, playlist) => sum + sizeOf(playlist), 0);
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
  return known.size === 0
    ? []
    : playlists.filter((playlist) => known.has(packingOf(playlist).fingerprint()));
}

async function storePlaylist(
  scope: Scope,
  playlist: FoundPlaylist,
  onStored: (count: number) => void,
): Promise<string> {
  const { db, userId } = scope;
  const { videos, tracks, fingerprint } = packingOf(playlist);
  const id = await createPlaylist(scope, { name: nameOf(playlist) });
  await db
    .insertInto('imported_playlists')
    .values({ playlist_id: id, user_id: userId, fingerprint: fingerprint() })
    .execute();
  for (const { size, pack } of videos) {
    await addPackedItems(scope, id, pack());
    onStored(size);
  }
  for (const { size, pack } of tracks) {
    await sql`
      insert into import_tracks (user_id, playlist_id, title, artist, duration_sec, state)
      select ${userId}, ${id}, value ->> 0, value ->> 1, value ->> 2, 'waiting'
      from jsonb_each(${pack()})
    `.execute(db);
    onStored(size);
  }
  return id;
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
