export interface BackupTable {
  name: string;
  columns: readonly string[];
  /** The order of rows in the file. No two of a user's rows may have the same values here. */
  orderBy: string;
  /** The index that gives that order does not begin with the user. */
  isOrderedAcrossUsers?: boolean;
  /** Which of the user's rows belong in a backup, if not all. */
  only?: string;
  /** Details that other rows refer to, caches included. A restore adds to them and removes none. */
  isReferenceData?: boolean;
  /** In a merge, of two rows for one video, the one with the higher value here wins. */
  newerBy?: string;
}

const usedBy = (table: string, key: string, users: string[]): string =>
  users
    .map(
      (user) =>
        `exists (select 1 from ${user} where user_id = ${table}.user_id and ${key} = ${table}.${key})`,
    )
    .join(' or ');

/** What a backup holds, with each table after those that it refers to. */
export const BACKUP_TABLES: readonly BackupTable[] = [
  { name: 'settings', columns: ['key', 'value'], orderBy: 'key' },
  {
    name: 'videos',
    columns: [
      'video_id',
      'title',
      'creator_ids',
      'creator_name',
      'duration_sec',
      'thumbnail_url',
      'kind',
      'is_live',
      'search_text',
      'unplayable',
      'fetched_at',
    ],
    orderBy: 'video_id',
    only: usedBy('videos', 'video_id', [
      'playlist_items',
      'favorites',
      'bookmarks',
      'resume_positions',
    ]),
    isReferenceData: true,
  },
  {
    name: 'creators',
    columns: ['creator_id', 'name', 'avatar_url'],
    orderBy: 'creator_id',
    only: usedBy('creators', 'creator_id', ['follows', 'bans', 'creator_speeds']),
    isReferenceData: true,
  },
  { name: 'follows', columns: ['creator_id', 'followed_at'], orderBy: 'creator_id' },
  { name: 'bans', columns: ['creator_id', 'banned_at'], orderBy: 'creator_id' },
  { name: 'creator_speeds', columns: ['creator_id', 'speed'], orderBy: 'creator_id' },
  { name: 'folders', columns: ['id', 'name', 'created_at'], orderBy: 'rowid' },
  {
    name: 'playlists',
    columns: ['id', 'folder_id', 'name', 'created_at', 'updated_at'],
    orderBy: 'rowid',
  },
  {
    name: 'playlist_items',
    columns: ['playlist_id', 'video_id', 'position', 'added_at'],
    orderBy: 'playlist_id, position, id',
    isOrderedAcrossUsers: true,
  },
  { name: 'favorites', columns: ['video_id', 'added_at'], orderBy: 'video_id' },
  {
    name: 'bookmarks',
    columns: ['id', 'video_id', 'position_sec', 'note', 'updated_at'],
    orderBy: 'video_id',
    newerBy: 'updated_at',
  },
  { name: 'distinct_videos', columns: ['verdict_id', 'video_id'], orderBy: 'verdict_id, video_id' },
  {
    name: 'resume_positions',
    columns: ['video_id', 'position_sec', 'is_finished', 'updated_at'],
    orderBy: 'video_id',
    newerBy: 'updated_at',
  },
  { name: 'imported_playlists', columns: ['playlist_id', 'fingerprint'], orderBy: 'playlist_id' },
  {
    name: 'import_tracks',
    columns: ['playlist_id', 'title', 'artist', 'duration_sec', 'state'],
    orderBy: 'id',
    isOrderedAcrossUsers: true,
  },
  { name: 'import_links', columns: ['remote_id', 'name'], orderBy: 'remote_id' },
  // Other searches would outlive their deletion in a snapshot.
  {
    name: 'search_entries',
    columns: ['id', 'query', 'query_key', 'pinned', 'last_used_at'],
    orderBy: 'query_key',
    only: 'pinned = 1',
  },
];
