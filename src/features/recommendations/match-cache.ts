import type { Scope } from '@/db/user-store';
import { saveVideos, toVideo, VIDEO_COLUMNS } from '@/db/videos';
import type { Video } from '@/domain/video';

declare module '@/db/schema' {
  interface Schema {
    /** A cache. `video_id` is null where the search found no match. */
    track_matches: {
      user_id: string;
      track_key: string;
      video_id: string | null;
      matched_at: number;
    };
  }
}

/** A new release may reach YouTube a little later. */
const MISS_LASTS_MS = 24 * 3600_000;

/** The video, null for a recent miss, or undefined where it is worth searching. */
export async function readMatch(
  { db, userId, now }: Scope,
  key: string,
): Promise<Video | null | undefined> {
  const match = await db
    .selectFrom('track_matches')
    .select(['video_id', 'matched_at'])
    .where('user_id', '=', userId)
    .where('track_key', '=', key)
    .executeTakeFirst();
  if (!match) return undefined;
  if (!match.video_id) return now - match.matched_at < MISS_LASTS_MS ? null : undefined;
  const row = await db
    .selectFrom('videos')
    .select(VIDEO_COLUMNS)
    .where('user_id', '=', userId)
    .where('video_id', '=', match.video_id)
    .where('unplayable', 'is', null)
    .executeTakeFirst();
  return row && toVideo(row);
}

export async function saveMatch(scope: Scope, key: string, video: Video | null): Promise<void> {
  if (video) await saveVideos(scope, [video], { fetched: true });
  await scope.db
    .replaceInto('track_matches')
    .values({
      user_id: scope.userId,
      track_key: key,
      video_id: video?.videoId ?? null,
      matched_at: scope.now,
    })
    .execute();
}
