import { sql } from 'kysely';
import {
  anyOf,
  appendToPlaylist,
  createPlaylist,
  removeItems,
  restoreItems,
  type RemovedItem,
} from '@/db/playlists';
import type { Scope } from '@/db/user-store';
import type { Video } from '@/domain/video';
import { deletePlaylists } from './organise';

/** The ids of the playlists that hold a video. */
export async function playlistsHolding({ db, userId }: Scope, videoId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('playlist_items')
    .select('playlist_id')
    .where('user_id', '=', userId)
    .where('video_id', '=', videoId)
    .execute();
  return rows.map((row) => row.playlist_id);
}

export async function notYetIn(
  { db, userId }: Scope,
  playlistId: string,
  videos: readonly Video[],
): Promise<Video[]> {
  // The plus makes SQLite look up each video, and not walk the playlist.
  const { rows } = await sql<{ video_id: string }>`
    select video_id from playlist_items
    where user_id = ${userId} and +playlist_id = ${playlistId}
      and video_id in ${anyOf(videos.map(({ videoId }) => videoId))}
  `.execute(db);
  const present = new Set(rows.map((row) => row.video_id));
  return videos.filter(({ videoId }) => !present.has(videoId));
}

/** A playlist, or the name for a new one. */
export interface Target {
  id?: string;
  name: string;
}

interface Transfer {
  playlistId: string;
  isNew: boolean;
  addedIds: number[];
  removed: RemovedItem[];
}

/** Adds videos to a playlist. For a move, `leaving` are the items that they came from. */
export async function transfer(
  scope: Scope,
  target: Target,
  videos: readonly Video[],
  leaving: readonly number[] = [],
): Promise<Transfer> {
  const playlistId = target.id ?? (await createPlaylist(scope, { name: target.name }));
  await appendToPlaylist(scope, playlistId, videos);
  const added = await scope.db
    .selectFrom('playlist_items')
    .select('id')
    .orderBy('id', 'desc')
    .limit(videos.length)
    .execute();
  return {
    playlistId,
    isNew: !target.id,
    addedIds: added.map(({ id }) => id),
    removed: await removeItems(scope, leaving),
  };
}

export async function undoTransfer(scope: Scope, done: Transfer): Promise<void> {
  if (done.isNew) await deletePlaylists(scope, [done.playlistId]);
  else await removeItems(scope, done.addedIds);
  await restoreItems(scope, done.removed);
}
