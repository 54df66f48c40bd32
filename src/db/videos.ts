import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { UnplayableReason } from '@/domain/failure';
import { fold } from '@/domain/text';
import type { Video } from '@/domain/video';
import type { Schema, TableName } from './schema';
import type { Scope } from './user-store';

export interface StoredVideo extends Video {
  unplayable: UnplayableReason | null;
}

/** The condition for joining `videos`. Each user has their own rows, so the id is not enough. */
export function isVideoOf(table: TableName): RawBuilder<boolean> {
  const other = sql.table(table);
  return sql<boolean>`videos.user_id = ${other}.user_id and videos.video_id = ${other}.video_id`;
}

/** Select these from a join with `videos`, and pass each row to `toVideo`. */
export const VIDEO_COLUMNS = [
  'videos.video_id',
  'videos.title',
  'videos.creator_ids',
  'videos.creator_name',
  'videos.duration_sec',
  'videos.thumbnail_url',
  'videos.kind',
  'videos.is_live',
  'videos.unplayable',
] as const;

type VideoRow = Omit<Selectable<Schema['videos']>, 'user_id' | 'search_text' | 'fetched_at'>;

export function toVideo(row: VideoRow): StoredVideo {
  return {
    videoId: row.video_id,
    title: row.title,
    creatorIds: row.creator_ids ? row.creator_ids.split(' ') : [],
    creatorName: row.creator_name,
    durationSec: row.duration_sec,
    thumbnailUrl: row.thumbnail_url,
    kind: row.kind,
    isLive: row.is_live === 1,
    unplayable: row.unplayable,
  };
}

/** Videos as the one parameter that stores them. Making it takes as long as storing it. */
export function packVideos(videos: readonly Video[]): string {
  const rows = videos.map((video) => [
    video.videoId,
    video.title,
    video.creatorIds.join(' '),
    video.creatorName,
    video.durationSec,
    video.thumbnailUrl,
    video.kind,
    Number(video.isLive),
    fold(`${video.title} ${video.creatorName}`),
  ]);
  return JSON.stringify(rows);
}

/**
 * Stores videos, so that other rows can refer to them. For one already stored, `fetched` details
 * (fresh from a catalogue) replace the old ones, and any others only fill gaps.
 */
export function saveVideos(
  scope: Scope,
  videos: readonly Video[],
  options?: { fetched?: boolean },
): Promise<void> {
  return savePackedVideos(scope, packVideos(videos), options);
}

export async function savePackedVideos(
  { db, userId, now }: Scope,
  packed: string,
  { fetched = false } = {},
): Promise<void> {
  const [first, second] = fetched ? [sql`excluded`, sql`videos`] : [sql`videos`, sql`excluded`];
  // One JSON parameter is far quicker than binding each value, and has no limit on rows.
  await sql`
    insert into videos (user_id, video_id, title, creator_ids, creator_name, duration_sec,
      thumbnail_url, kind, is_live, search_text, fetched_at)
    select ${userId}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
      value ->> 5, value ->> 6, value ->> 7, value ->> 8, ${fetched ? now : null}
    from jsonb_each(${packed}) where true
    on conflict do update set
      title = iif(${first}.title = '', ${second}.title, ${first}.title),
      search_text = iif(${first}.title = '', ${second}.search_text, ${first}.search_text),
      creator_name = iif(${first}.creator_name = '', ${second}.creator_name, ${first}.creator_name),
      creator_ids = iif(instr(${second}.creator_ids, ${first}.creator_ids), ${second}.creator_ids,
        ${first}.creator_ids),
      duration_sec = coalesce(${first}.duration_sec, ${second}.duration_sec),
      thumbnail_url = coalesce(${first}.thumbnail_url, ${second}.thumbnail_url),
      kind = iif(${first}.duration_sec is null or (${first}.kind = 'video' and ${second}.kind = 'song'),
        ${second}.kind, ${first}.kind),
      is_live = ${first}.is_live,
      unplayable = iif(excluded.fetched_at is null, videos.unplayable, null),
      fetched_at = coalesce(excluded.fetched_at, videos.fetched_at)
  `.execute(db);
}

export async function markUnplayable(
  { db, userId, now }: Scope,
  videoId: string,
  reason: UnplayableReason,
): Promise<void> {
  await db
    .updateTable('videos')
    .set({ unplayable: reason, fetched_at: now })
    .where('user_id', '=', userId)
    .where('video_id', '=', videoId)
    .execute();
}
