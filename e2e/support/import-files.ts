import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';

// Files in other apps' formats, written from their layouts.

export interface ListedVideo {
  id: string;
  title?: string;
  seconds?: number;
  creators?: { id: string; name: string }[];
}

export interface Library {
  playlists: { name: string; videos: ListedVideo[] }[];
  creators?: { id: string; name: string }[];
}

export const watchUrl = (id: string) => `https://www.youtube.com/watch?v=${id}`;
export const channelUrl = (id: string) => `https://www.youtube.com/channel/${id}`;
export const ADDED = '2024-05-06T07:08:09+00:00';

export function csv(rows: (string | number)[][], { delimiter = ',', newline = '\n' } = {}) {
  const quote = (cell: string) =>
    /["\r\n]/.test(cell) || cell.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((row) => row.map(String).map(quote).join(delimiter) + newline).join('');
}

export function zip(files: Record<string, string | Uint8Array>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), { level });
}

export function takeoutPlaylistRows(videos: ListedVideo[]) {
  return [
    ['Video ID', 'Playlist Video Creation Timestamp'],
    ...videos.map(({ id }) => [id.startsWith('-') ? ` ${id}` : id, ADDED]),
  ];
}

export const TAKEOUT_ROOT = 'Takeout/YouTube and YouTube Music';

export function takeoutFiles({ playlists, creators = [] }: Library): Record<string, string> {
  return {
    [`${TAKEOUT_ROOT}/subscriptions/subscriptions.csv`]: csv([
      ['Channel Id', 'Channel Url', 'Channel Title'],
      ...creators.map(({ id, name }) => [id, channelUrl(id), name]),
    ]),
    [`${TAKEOUT_ROOT}/playlists/playlists.csv`]: csv([
      ['Playlist ID', 'Add new videos to top', 'Playlist Title (Original)', 'Playlist Visibility'],
      ...playlists.map(({ name }, at) => [
        `PL${String(at).padStart(32, '0')}`,
        'False',
        name,
        'Private',
      ]),
    ]),
    ...Object.fromEntries(
      playlists.map(({ name, videos }) => [
        `${TAKEOUT_ROOT}/playlists/${name.replace(/['"/\\:?*]/g, '_')}-videos.csv`,
        csv(takeoutPlaylistRows(videos)),
      ]),
    ),
    [`${TAKEOUT_ROOT}/history/watch-history.html`]: '<html></html>',
  };
}

/** An id that is an address stands for an item of another service. */
export function newPipeDatabase({
  playlists,
  creators = [],
  links = [],
}: Library & { links?: { id: string; name: string }[] }) {
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  const folder = mkdtempSync(path.join(tmpdir(), 'ad-free-music-newpipe-'));
  const file = path.join(folder, 'newpipe.db');
  const db = new DatabaseSync(file);
  db.exec(`PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF; BEGIN;
    CREATE TABLE subscriptions (uid INTEGER PRIMARY KEY, url, name);
    CREATE TABLE remote_playlists (uid INTEGER PRIMARY KEY, url, name);
    CREATE TABLE playlists (uid INTEGER PRIMARY KEY, name);
    CREATE TABLE streams (uid INTEGER PRIMARY KEY, url, title, duration, uploader, uploader_url);
    CREATE TABLE playlist_stream_join (playlist_id, stream_id, join_index);`);
  const insert = (table: string, ...values: (string | number | null)[]) =>
    Number(
      db.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?')})`).run(...values)
        .lastInsertRowid,
    );
  for (const { id, name } of creators) insert('subscriptions', null, channelUrl(id), name);
  for (const { id, name } of links)
    insert('remote_playlists', null, `https://www.youtube.com/playlist?list=${id}`, name);
  for (const { name, videos } of playlists) {
    const playlistId = insert('playlists', null, name);
    // Rows are written last first, since their order must come from join_index.
    for (const [index, { id, title = '', seconds = 0, creators: [by] = [] }] of [
      ...videos.entries(),
    ].reverse()) {
      const url = id.includes('/') ? id : watchUrl(id);
      const streamId = insert(
        'streams',
        null,
        url,
        title,
        seconds,
        by?.name ?? '',
        by ? channelUrl(by.id) : null,
      );
      insert('playlist_stream_join', playlistId, streamId, index);
    }
  }
  db.exec('COMMIT');
  db.close();
  const bytes = new Uint8Array(readFileSync(file));
  rmSync(folder, { recursive: true });
  return bytes;
}

export function ownExport(name: string, videos: ListedVideo[]) {
  const items = videos.map(({ id, title = '', creators = [] }) => ({
    videoId: id,
    title,
    creatorName: creators[0]?.name ?? '',
  }));
  return JSON.stringify({ name, exportedAt: ADDED, items });
}

export function exportify(tracks: { title: string; artist: string; seconds: number }[]) {
  return csv([
    ['Track URI', 'Track Name', 'Album Name', 'Artist Name(s)', 'Duration (ms)'],
    ...tracks.map(({ title, artist, seconds }, at) => [
      `spotify:track:${String(at).padStart(22, '0')}`,
      title,
      'Album',
      artist,
      seconds * 1000,
    ]),
  ]);
}
