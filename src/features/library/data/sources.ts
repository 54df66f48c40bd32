import { sql, type RawBuilder } from 'kysely';

/** An item's id in a playlist, or a video's id in Favorites. */
export type EntryKey = number | string;

/** A stored list, as pieces of SQL. Its rows are called `list`. */
export interface ListSource {
  /** Absent for Favorites. */
  playlistId?: string;
  table: RawBuilder<unknown>;
  key: RawBuilder<unknown>;
  /** The list's own order, which an index gives without a sort. */
  order: RawBuilder<unknown>;
  rowsOf(userId: string): RawBuilder<unknown>;
  /** Finds rows through the primary key. */
  withKeys(userId: string, keys: RawBuilder<unknown>): RawBuilder<unknown>;
  countOf(userId: string): RawBuilder<unknown>;
}

export function playlistSource(playlistId: string): ListSource {
  const ownedId = (userId: string): RawBuilder<unknown> =>
    sql`(select id from playlists where id = ${playlistId} and user_id = ${userId})`;
  return {
    playlistId,
    table: sql`${sql.table('playlist_items')} as list`,
    key: sql`list.id`,
    order: sql`list.position, list.id`,
    rowsOf: (userId) => sql`list.playlist_id = ${ownedId(userId)}`,
    withKeys: (_userId, keys) => sql`list.id in ${keys}`,
    countOf: (userId) =>
      sql`select item_count as count from playlist_totals where playlist_id = ${ownedId(userId)}`,
  };
}

export const FAVORITES_SOURCE: ListSource = {
  table: sql`${sql.table('favorites')} as list`,
  key: sql`list.video_id`,
  order: sql`list.added_at desc, list.video_id`,
  rowsOf: (userId) => sql`list.user_id = ${userId}`,
  withKeys: (userId, keys) => sql`list.user_id = ${userId} and list.video_id in ${keys}`,
  countOf: (userId) => sql`select count(*) as count from favorites where user_id = ${userId}`,
};
