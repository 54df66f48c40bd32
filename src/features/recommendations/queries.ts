import { sql } from 'kysely';
import { bannedCreatorIds, withoutBanned } from '@/db/bans';
import type { Scope } from '@/db/user-store';
import { toVideo, VIDEO_COLUMNS } from '@/db/videos';
import { isBanned } from '@/domain/bans';
import { fold } from '@/domain/text';
import { channelKey, readChannel } from '@/domain/title-names';
import { artistKeys, parseTrack, trackKey, type Track } from '@/domain/track';
import type { Video } from '@/domain/video';

const RECENT = 60;

/** The songs last added to a playlist or to Favorites, the newest first. */
export async function recentSongs(scope: Scope): Promise<Video[]> {
  const { db, userId } = scope;
  const recent = sql<{ video_id: string; added_at: number; id: number }>`(
    select * from (
      select video_id, added_at, id from playlist_items where +user_id = ${userId}
      order by id desc limit ${RECENT})
    union all select * from (
      select video_id, added_at, 0 from favorites where user_id = ${userId}
      order by added_at desc limit ${RECENT})
  )`;
  const rows = await db
    .selectFrom(recent.as('recent'))
    .crossJoin('videos')
    .select(VIDEO_COLUMNS)
    .whereRef('videos.video_id', '=', 'recent.video_id')
    .where('videos.user_id', '=', userId)
    .where('videos.kind', '!=', 'longform')
    .where('videos.title', '!=', '')
    .orderBy('recent.added_at', 'desc')
    .orderBy('recent.id', 'desc')
    .execute();
  return withoutBanned(scope, rows.map(toVideo));
}

/** Songs in a playlist or in Favorites whose title or creator holds one of these names. */
export async function ownedSongsBy({ db, userId }: Scope, artists: string[]): Promise<Video[]> {
  // A VEVO channel runs the name's words together.
  const names = [...new Set(artists.map(fold).flatMap((name) => [name, name.replaceAll(' ', '')]))];
  const rows = await db
    .selectFrom('videos')
    .select(VIDEO_COLUMNS)
    .where('user_id', '=', userId)
    .where(({ or }) => or(names.map((name) => sql<boolean>`instr(search_text, ${name})`)))
    .where(
      sql<boolean>`(
        exists (select 1 from playlist_items where user_id = ${userId} and video_id = videos.video_id)
        or exists (select 1 from favorites where user_id = ${userId} and video_id = videos.video_id))`,
    )
    .execute();
  return rows.map(toVideo);
}

/** Deezer knows no channel ids, so a ban reaches a track by its artist's name, or by its match. */
export async function trackBans(scope: Scope): Promise<{ covers(track: Track): boolean }> {
  const { db, userId } = scope;
  const creators = await db
    .selectFrom('bans')
    .innerJoin('creators', (join) =>
      join.onRef('creators.creator_id', '=', 'bans.creator_id').on('creators.user_id', '=', userId),
    )
    .select('name')
    .where('bans.user_id', '=', userId)
    .execute();
  if (creators.length === 0) return { covers: () => false };
  const matches = await db
    .selectFrom('track_matches')
    .crossJoin('videos')
    .select(['track_key', 'creator_ids'])
    .whereRef('videos.video_id', '=', 'track_matches.video_id')
    .where('track_matches.user_id', '=', userId)
    .where('videos.user_id', '=', userId)
    .execute();
  const bannedIds = await bannedCreatorIds(scope);
  const names = new Set(creators.map(({ name }) => channelKey(readChannel(name))));
  const tracks = new Set(
    matches
      .filter((match) => isBanned({ creatorIds: match.creator_ids.split(' ') }, bannedIds))
      .map((match) => match.track_key),
  );
  return {
    covers: (track) =>
      tracks.has(trackKey(track)) || artistKeys(parseTrack(track)).some((key) => names.has(key)),
  };
}
