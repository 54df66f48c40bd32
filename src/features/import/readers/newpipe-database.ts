import * as v from 'valibot';
import { batchesOf } from '@/domain/batches';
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
import { Detail } from './json-fields';
import { secondsOf, textOf } from './text';

/** The part of expo-sqlite's database that reading needs. */
interface ForeignDatabase {
  getAllAsync(source: string): Promise<unknown[]>;
  closeAsync(): Promise<void>;
}

export type OpenSqlite = (bytes: Uint8Array) => Promise<ForeignDatabase>;

const NamedSchema = v.object({ name: Detail, url: Detail, uid: v.optional(v.number(), 0) });
const JsonSchema = v.tuple([v.object({ json: v.string() })]);

const STREAM_COLUMNS = ['url', 'title', 'uploader', 'uploader_url', 'duration'];
const PAGE_SIZE = 4000;

/** One JSON text crosses from SQLite far more quickly than rows do. */
async function listOf<Item>(db: ForeignDatabase, item: string, rows: string): Promise<Item[]> {
  const reply = await db.getAllAsync(`SELECT json_group_array(${item}) json FROM ${rows}`);
  return JSON.parse(v.parse(JsonSchema, reply)[0].json) as Item[];
}

function readVideo(
  [url, title, uploader, uploaderUrl, duration]: unknown[],
  found: Found,
): Video | null {
  const videoId = linkedVideoId(textOf(url));
  if (!videoId) {
    found.leaveOut(textOf(title) || textOf(url), NOT_A_VIDEO);
    return null;
  }
  return createVideo({
    videoId,
    title: textOf(title),
    creatorName: textOf(uploader),
    creatorIds: creatorIdsOf(textOf(uploaderUrl)),
    durationSec: secondsOf(duration),
  });
}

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
  // Older versions have no uploader_url.
  const present = await all(NamedSchema, 'PRAGMA table_info(streams)');
  const columns = STREAM_COLUMNS.map((column) =>
    present.some(({ name }) => name === column) ? column : 'NULL',
  );
  const order = await listOf<number>(
    db,
    'id',
    '(SELECT rowid id FROM playlist_stream_join ORDER BY playlist_id, join_index)',
  );
  const readPage = (ids: number[]): Promise<unknown[][]> =>
    listOf(
      db,
      `json_array(item.playlist_id, ${columns.join()})`,
      `json_each('[${ids.join()}]') page CROSS JOIN playlist_stream_join item ON item.rowid = page.value
       LEFT JOIN streams ON streams.uid = item.stream_id`,
    );
  await found.progress.stages(batchesOf(order, PAGE_SIZE), async (ids) =>
    found.progress.each(await readPage(ids), ([playlistId, ...stream]) => {
      if (typeof playlistId !== 'number') throw new Error('An item is in no playlist');
      const video = readVideo(stream, found);
      if (video) videosOf.get(playlistId)?.push(video);
    }),
  );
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
