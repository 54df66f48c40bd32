import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '@/db/user-store';
import { toVideo, VIDEO_COLUMNS, type StoredVideo } from '@/db/videos';
import { fold } from '@/domain/text';

export const SEARCH_LIMIT = 200;

function wordsOf(text: string): string[] {
  return [...new Set(fold(text).split(/\s+/))].filter(Boolean).slice(0, 30);
}

/** Whether a name holds every typed word, whatever the case and accents. */
export function nameMatches(name: string, typed: string): boolean {
  const folded = fold(name);
  return wordsOf(typed).every((word) => folded.includes(word));
}

/** The same test on the title and creator of `videos`. `instr` has no wildcards to escape. */
export function videoMatches(typed: string): RawBuilder<boolean> {
  const tests = wordsOf(typed).map((word) => sql`instr(videos.search_text, ${word})`);
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

export interface Found {
  video: StoredVideo;
  playlistIds: string[];
  isFavorite: boolean;
}

/**
 * Songs in any playlist or in Favorites, each once, or null when nothing is typed. One more than
 * the limit says that there are more.
 */
export async function searchSongs({ db, userId }: Scope, typed: string): Promise<Found[] | null> {
  if (typed === '') return null;
  const ofVideo = sql`user_id = videos.user_id and video_id = videos.video_id`;
  const isFavorite = sql<number>`exists (select 1 from favorites where ${ofVideo})`;
  const rows = await db
    .selectFrom('videos')
    .select(VIDEO_COLUMNS)
    .select([
      isFavorite.as('is_favorite'),
      sql<string>`(
        select json_group_array(distinct playlist_id) from playlist_items where ${ofVideo}
      )`.as('playlist_ids'),
    ])
    // Reading the table in its own order is several times quicker than through the index.
    .where(sql`+user_id`, '=', userId)
    .where(videoMatches(typed))
    .where(sql<boolean>`(${isFavorite} or exists (select 1 from playlist_items where ${ofVideo}))`)
    .limit(SEARCH_LIMIT + 1)
    .execute();
  return rows.map((row) => ({
    video: toVideo(row),
    playlistIds: JSON.parse(row.playlist_ids) as string[],
    isFavorite: row.is_favorite === 1,
  }));
}
