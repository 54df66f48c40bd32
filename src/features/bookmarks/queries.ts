import { newId } from '@/db/ids';
import type { Scope } from '@/db/user-store';
import { isVideoOf, saveVideos, toVideo, VIDEO_COLUMNS, type StoredVideo } from '@/db/videos';
import type { Video } from '@/domain/video';

export interface Bookmark {
  video: Video;
  positionSec: number;
  note: string;
  updatedAt?: number;
}

const LONGEST_NOTE = 200;

export function checkNote(note: string): string | null {
  // SQLite counts characters, not UTF-16 units.
  const excess = [...note].length - LONGEST_NOTE;
  return excess > 0 ? `Use at most ${LONGEST_NOTE} characters (${excess} too many)` : null;
}

/** The newest first. With a video id, at most its one. */
export async function readBookmarks({ db, userId }: Scope, videoId?: string): Promise<Bookmark[]> {
  const rows = await db
    .selectFrom('bookmarks')
    .innerJoin('videos', (join) => join.on(isVideoOf('bookmarks')))
    .select(VIDEO_COLUMNS)
    .select(['position_sec', 'note', 'updated_at'])
    .where('bookmarks.user_id', '=', userId)
    .$if(videoId !== undefined, (query) => query.where('bookmarks.video_id', '=', videoId ?? ''))
    .orderBy('updated_at', 'desc')
    .execute();
  return rows.map((row) => ({
    video: toVideo(row),
    positionSec: row.position_sec,
    note: row.note,
    updatedAt: row.updated_at,
  }));
}

/** A video has one bookmark, so saving again moves it. */
export async function saveBookmark(scope: Scope, bookmark: Bookmark): Promise<void> {
  const { video, positionSec, note, updatedAt = scope.now } = bookmark;
  const values = { position_sec: Math.floor(positionSec), note, updated_at: updatedAt };
  await saveVideos(scope, [video]);
  await scope.db
    .insertInto('bookmarks')
    .values({ id: newId(), user_id: scope.userId, video_id: video.videoId, ...values })
    .onConflict((conflict) => conflict.columns(['user_id', 'video_id']).doUpdateSet(values))
    .execute();
}

export async function deleteBookmark({ db, userId }: Scope, videoId: string): Promise<void> {
  await db
    .deleteFrom('bookmarks')
    .where('user_id', '=', userId)
    .where('video_id', '=', videoId)
    .execute();
}

const SHELF_LENGTH = 12;
/** A video left sooner than this was only sampled. */
const BEGUN_AFTER_SEC = 10;

/** Long videos that were left part-way, the latest first. */
export async function readUnfinished({
  db,
  userId,
}: Scope): Promise<{ video: StoredVideo; positionSec: number }[]> {
  const rows = await db
    .selectFrom('resume_positions')
    .innerJoin('videos', (join) => join.on(isVideoOf('resume_positions')))
    .select(VIDEO_COLUMNS)
    .select('position_sec')
    .where('resume_positions.user_id', '=', userId)
    .where('is_finished', '=', 0)
    .where('position_sec', '>=', BEGUN_AFTER_SEC)
    .orderBy('updated_at', 'desc')
    .limit(SHELF_LENGTH)
    .execute();
  return rows.map((row) => ({ video: toVideo(row), positionSec: row.position_sec }));
}
