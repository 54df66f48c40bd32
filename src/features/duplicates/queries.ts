import { sql, type RawBuilder } from 'kysely';
import { removeFavorites, restoreFavorites, type RemovedFavorite } from '@/db/favorites';
import { newId } from '@/db/ids';
import { removeItems, restoreItems, type RemovedItem } from '@/db/playlists';
import type { Scope } from '@/db/user-store';
import type { Facts } from '@/domain/fingerprint';

declare module '@/db/schema' {
  interface Schema {
    /** The videos of one verdict are, the user says, not duplicates of each other. */
    distinct_videos: { user_id: string; verdict_id: string; video_id: string };
  }
}

export interface List {
  id: string;
  name: string;
  size: number;
}

/** A playlist item's id, or a favorite's video id. */
export type ItemId = number | string;

export interface Item extends Facts {
  id: ItemId;
  position: number;
}

const FAVORITES = 'favorites';

/** One playlist, or for null all of them and Favorites. */
export async function readLists({ db, userId }: Scope, playlistId: string | null): Promise<List[]> {
  const playlists = await db
    .selectFrom('playlists')
    .innerJoin('playlist_totals', 'playlist_id', 'id')
    .select(['id', 'name', 'item_count as size'])
    .where('user_id', '=', userId)
    .$if(playlistId !== null, (query) => query.where('id', '=', playlistId))
    .orderBy(sql`name collate nocase`)
    .execute();
  if (playlistId !== null) return playlists;
  const { size } = await db
    .selectFrom('favorites')
    .select(({ fn }) => fn.countAll<number>().as('size'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return size > 0 ? [...playlists, { id: FAVORITES, name: 'Favorites', size }] : playlists;
}

export const PAGE_SIZE = 5000;

type Cells = [ItemId, number, string, string, string, string, number | null];

function itemsOf({ userId }: Scope, listId: string): RawBuilder<unknown> {
  return listId === FAVORITES
    ? sql`select video_id as id, -added_at as position, user_id, video_id from favorites where user_id = ${userId}`
    : sql`select id, position, user_id, video_id from playlist_items where playlist_id = ${listId}`;
}

/** Rows cross from SQLite many times faster as one JSON text. */
async function selectItems(
  { db }: Scope,
  items: RawBuilder<unknown>,
  clauses: RawBuilder<unknown>,
): Promise<Item[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_array(
      id, position, video_id, title, creator_ids, creator_name, duration_sec)) as json
    from (
      select id, position, video_id, title, creator_ids, creator_name, duration_sec
      from (${items}) cross join videos using (user_id, video_id) ${clauses}
    )
  `.execute(db);
  return (JSON.parse(rows[0]?.json ?? '[]') as Cells[]).map((cells) => ({
    id: cells[0],
    position: cells[1],
    videoId: cells[2],
    title: cells[3],
    creatorIds: cells[4] ? cells[4].split(' ') : [],
    creatorName: cells[5],
    durationSec: cells[6],
  }));
}

/** A page of a list, in order. */
export function readItems(scope: Scope, listId: string, after?: Item): Promise<Item[]> {
  const rest = after ? sql`where (position, id) > (${after.position}, ${after.id})` : sql``;
  const clauses = sql`${rest} order by position, id limit ${PAGE_SIZE}`;
  return selectItems(scope, itemsOf(scope, listId), clauses);
}

/** The items whose video is in the list more than once. Their positions count up from 1. */
export function readRepeats(scope: Scope, listId: string): Promise<Item[]> {
  const all = itemsOf(scope, listId);
  const repeated = sql`
    select * from (
      select id, row_number() over (order by position, id) as position, user_id, video_id
      from (${all})
    ) where video_id in (select video_id from (${all}) group by video_id having count(*) > 1)`;
  return selectItems(scope, repeated, sql`order by position`);
}

const isInPlaylist = (id: ItemId): id is number => typeof id === 'number';
const isFavorite = (id: ItemId): id is string => typeof id === 'string';

export const NONE_GONE: ReadonlySet<ItemId> = new Set();

/** Those of the items that no longer exist. */
export async function goneItems(
  { db, userId }: Scope,
  ids: ItemId[],
): Promise<ReadonlySet<ItemId>> {
  if (ids.length === 0) return NONE_GONE;
  const { rows } = await sql<{ json: string }>`
    select json_group_array(value) as json from json_each(${JSON.stringify(ids)}) as wanted
    where not iif(wanted.type = 'text',
      exists (select 1 from favorites where user_id = ${userId} and video_id = wanted.value),
      exists (select 1 from playlist_items where playlist_items.id = wanted.value))
  `.execute(db);
  const gone = JSON.parse(rows[0]?.json ?? '[]') as ItemId[];
  return gone.length > 0 ? new Set(gone) : NONE_GONE;
}

export interface Choice {
  keepId: ItemId;
  removeIds: ItemId[];
}

interface Removed {
  items: RemovedItem[];
  favorites: RemovedFavorite[];
}

/** A choice whose kept item has gone meanwhile is passed over, so the last copy always stays. */
export async function applyChoices(scope: Scope, choices: Choice[]): Promise<Removed> {
  const gone = await goneItems(
    scope,
    choices.map(({ keepId }) => keepId),
  );
  const ids = choices.flatMap(({ keepId, removeIds }) => (gone.has(keepId) ? [] : removeIds));
  return {
    items: await removeItems(scope, ids.filter(isInPlaylist)),
    favorites: await removeFavorites(scope, ids.filter(isFavorite)),
  };
}

export async function undoChoices(scope: Scope, { items, favorites }: Removed): Promise<void> {
  await restoreItems(scope, items);
  await restoreFavorites(scope, favorites);
}

/** For each video, the verdicts that it is in. */
export type Verdicts = ReadonlyMap<string, readonly string[]>;

export async function readVerdicts({ db, userId }: Scope): Promise<Verdicts> {
  const rows = await db
    .selectFrom('distinct_videos')
    .selectAll()
    .where('user_id', '=', userId)
    .execute();
  const verdicts = new Map<string, string[]>();
  for (const row of rows)
    verdicts.set(row.video_id, [...(verdicts.get(row.video_id) ?? []), row.verdict_id]);
  return verdicts;
}

/** Returns the id of the verdict, for `forgetVerdicts`. */
export async function markDistinct({ db, userId }: Scope, videoIds: string[]): Promise<string> {
  const id = newId();
  await sql`
    insert into distinct_videos (user_id, verdict_id, video_id)
    select distinct ${userId}, ${id}, value from json_each(${JSON.stringify(videoIds)})
  `.execute(db);
  return id;
}

/** One verdict, or all of them. */
export async function forgetVerdicts({ db, userId }: Scope, id?: string): Promise<void> {
  await db
    .deleteFrom('distinct_videos')
    .where('user_id', '=', userId)
    .$if(id !== undefined, (query) => query.where('verdict_id', '=', id ?? ''))
    .execute();
}
