import * as v from 'valibot';
import { parseLink } from '@/domain/links';
import { createVideo, type Video } from '@/domain/video';
import {
  NOT_A_PLAYLIST,
  NOT_A_VIDEO,
  Refusal,
  requireCount,
  requireSize,
  type Found,
} from './found';
import { creatorIdOf, creatorIdsOf, linkedVideoId } from './ids';
import { Detail, Seconds } from './json-fields';

/** The part of expo-sqlite's database that reading needs. */
interface ForeignDatabase {
  getAllAsync(source: string): Promise<unknown[]>;
  closeAsync(): Promise<void>;
}

export type OpenSqlite = (bytes: Uint8Array) => Promise<ForeignDatabase>;

const NamedSchema = v.object({ name: Detail, url: Detail, uid: v.optional(v.number(), 0) });
const StreamSchema = v.object({
  playlist_id: v.number(),
  url: Detail,
  title: Detail,
  uploader: Detail,
  uploader_url: Detail,
  duration: Seconds,
});

async function readTables(db: ForeignDatabase, found: Found): Promise<void> {
  const all = async <Row>(schema: v.GenericSchema<unknown, Row>, source: string): Promise<Row[]> =>
    v.parse(v.array(schema), await db.getAllAsync(source));

  const [check] = await all(v.object({ quick_check: v.string() }), 'PRAGMA quick_check(1)');
  if (check?.quick_check !== 'ok') throw new Error(check?.quick_check);
  const tables = await all(NamedSchema, "SELECT name FROM sqlite_master WHERE type = 'table'");
  const has = (table: string): boolean => tables.some(({ name }) => name === table);
  if (!['subscriptions', 'playlists', 'playlist_stream_join', 'streams'].every(has)) {
    throw new Refusal('foreign', "It is a database, but not NewPipe's.");
  }
  const [size] = await all(
    v.object({ n: v.number() }),
    'SELECT count(*) n FROM playlist_stream_join',
  );
  requireCount(size?.n ?? 0, 'items');

  const playlists = await all(NamedSchema, 'SELECT uid, name FROM playlists ORDER BY uid');
  const videosOf = new Map(playlists.map(({ uid }): [number, Video[]] => [uid, []]));
  // Older versions have no uploader_url, so no column is named.
  const streams = await all(
    StreamSchema,
    `SELECT item.playlist_id, streams.* FROM playlist_stream_join item
     LEFT JOIN streams ON streams.uid = item.stream_id ORDER BY item.playlist_id, item.join_index`,
  );
  for (const { playlist_id, url, title, uploader, uploader_url, duration } of streams) {
    const videoId = linkedVideoId(url);
    const details = { title, creatorName: uploader, creatorIds: creatorIdsOf(uploader_url) };
    if (!videoId) found.leaveOut(title || url, NOT_A_VIDEO);
    else
      videosOf.get(playlist_id)?.push(createVideo({ videoId, ...details, durationSec: duration }));
  }
  for (const { uid, name } of playlists) {
    found.addPlaylist({ name, fileName: 'NewPipe', videos: videosOf.get(uid) });
  }

  for (const { url, name } of await all(NamedSchema, 'SELECT url, name FROM subscriptions')) {
    found.addCreator(creatorIdOf(url), name);
  }
  if (!has('remote_playlists')) return;
  for (const { url, name } of await all(NamedSchema, 'SELECT url, name FROM remote_playlists')) {
    const link = parseLink(url);
    if (link?.kind === 'playlist') found.addLink(link.playlistId, name);
    else found.leaveOut(name, NOT_A_PLAYLIST);
  }
}

/** `newpipe.db`, of any version since local playlists. `bytes` is changed. */
export async function readNewPipeDatabase(
  bytes: Uint8Array,
  openSqlite: OpenSqlite,
  found: Found,
): Promise<void> {
  requireSize(bytes.length, 'unpackedBytes');
  // These two bytes ask for a write-ahead log, which a database in memory cannot have.
  bytes.fill(1, 18, 20);
  try {
    const db = await openSqlite(bytes);
    await readTables(db, found).finally(() => db.closeAsync());
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal('damaged', 'Its database is damaged or cut short.', error);
  }
}
