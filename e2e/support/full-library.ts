import { BACKUP_TABLES } from '../../src/features/backup/tables';
import {
  CREATORS,
  PLAYLISTS,
  VIDEOS,
  avatarOf,
  creator,
  video,
  isSong,
  ALL_VIDEOS,
  type StandInVideo,
} from '../stand-ins/catalogue';

const THEN = Date.UTC(2025, 0, 1);
const { song, thirdSong, collaboration, plainFile, podcast, audiobook } = VIDEOS;
const evenings = PLAYLISTS.long.videos;

export const BANNED = creator('Loud Mornings');
const unwanted = video('Wake up!', BANNED, 180);

const LISTS: [id: string, name: string, videos: StandInVideo[], folder?: string][] = [
  ['drive', 'Night drive', [evenings[2], collaboration, song, ...evenings.slice(3, 17), thirdSong]],
  ['focus', 'Deep focus', [...evenings.slice(14, 30), evenings[14]]],
  ['sunday', 'Sunday morning, with the windows open and the kettle on', evenings.slice(30)],
  ['run', 'Long run', [plainFile, ...evenings.slice(4, 10)], 'sport'],
  ['later', 'For later', []],
];
const HEARD = [
  { video_id: podcast.id, position_sec: 1130, note: 'The part about saturation' },
  { video_id: audiobook.id, position_sec: 900, note: '' },
].map((place, id) => ({ ...place, id: `mark-${id}`, is_finished: 0, updated_at: THEN }));

const ROWS: Record<string, Record<string, unknown>[]> = {
  videos: [...ALL_VIDEOS, unwanted].map((video) => ({
    video_id: video.id,
    title: video.title,
    creator_ids: video.creators.map(({ id }) => id).join(' '),
    creator_name: video.creators[0].name,
    duration_sec: video.seconds,
    kind: isSong(video) ? 'video' : 'longform',
    is_live: 0,
    search_text: video.title.toLowerCase(),
    fetched_at: Date.now(),
  })),
  creators: [...Object.values(CREATORS), BANNED].map((creator) => ({
    creator_id: creator.id,
    name: creator.name,
    avatar_url: avatarOf(creator),
  })),
  follows: [CREATORS.sine, CREATORS.pink, CREATORS.talk].map(({ id }) => ({
    creator_id: id,
    followed_at: THEN,
  })),
  bans: [{ creator_id: BANNED.id, banned_at: THEN }],
  folders: [{ id: 'sport', name: 'Sport', created_at: THEN }],
  playlists: LISTS.map(([id, name, , folder_id], at) => ({
    id,
    name,
    folder_id,
    created_at: THEN,
    updated_at: THEN - at,
  })),
  playlist_items: LISTS.flatMap(([playlist_id, , videos]) =>
    videos.map(({ id }, position) => ({ playlist_id, video_id: id, position, added_at: THEN })),
  ),
  favorites: [song, unwanted, ...evenings.slice(20, 25)].map(({ id }) => ({
    video_id: id,
    added_at: THEN,
  })),
  bookmarks: HEARD,
  resume_positions: HEARD,
  search_entries: [
    { id: 'pin', query: 'slow beats', query_key: 'slow beats', pinned: 1, last_used_at: THEN },
  ],
};

/** A backup file that puts something on every screen. */
export function fullLibrary() {
  const tables = BACKUP_TABLES.map(({ name, columns }) => [
    name,
    { columns, rows: (ROWS[name] ?? []).map((row) => columns.map((key) => row[key] ?? null)) },
  ]);
  return JSON.stringify({
    format: 'ad-free-music-backup',
    version: 1,
    exportedAt: new Date(THEN).toISOString(),
    tables: Object.fromEntries(tables),
  });
}
