import { sql } from 'kysely';
import { newId } from '@/db/ids';
import { anyOf, removeItems, type RemovedItem } from '@/db/playlists';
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

export interface Item extends Facts {
  id: number;
  position: number;
}

/** One playlist, or all of them for null. */
export function readLists({ db, userId }: Scope, playlistId: string | null): Promise<List[]> {
  return db
    .selectFrom('playlists')
    .innerJoin('playlist_totals', 'playlist_id', 'id')
    .select(['id', 'name', 'item_count as size'])
    .where('user_id', '=', userId)
    .$if(playlistId !== null, (query) => query.where('id', '=', playlistId))
    .orderBy(sql`name collate nocase`)
    .execute();
}

export const PAGE_SIZE = 5000;

type Cells = [number, number, string, string, string, string, number | null];

/** A page of a playlist, in order. Rows cross from SQLite many times faster as one JSON text. */
export async function readItems({ db }: Scope, playlistId: string, after?: Item): Promise<Item[]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_array(
      id, position, video_id, title, creator_ids, creator_name, duration_sec)) as json
    from (
      select id, position, video_id, title, creator_ids, creator_name, duration_sec
      from playlist_items cross join videos using (user_id, video_id)
      where playlist_id = ${playlistId}
        ${after ? sql`and (position, id) > (${after.position}, ${after.id})` : sql``}
      order by position, id limit ${PAGE_SIZE}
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

/** Those of the items that still exist. */
export async function existingItems({ db }: Scope, itemIds: number[]): Promise<Set<number>> {
  const { json } = await db
    .selectFrom('playlist_items')
    .select(sql<string>`json_group_array(id)`.as('json'))
    .where('id', 'in', anyOf(itemIds))
    .executeTakeFirstOrThrow();
  return new Set(JSON.parse(json) as number[]);
}

export interface Choice {
  keepId: number;
  removeIds: number[];
}

/** A choice whose kept item has gone meanwhile is passed over, so the last copy always stays. */
export async function applyChoices(scope: Scope, choices: Choice[]): Promise<RemovedItem[]> {
  const kept = await existingItems(scope, choices.map(({ keepId }) => keepId));
  return removeItems(scope, choices.flatMap(({ keepId, removeIds }) => (kept.has(keepId) ? removeIds : [])));
}

/** For each video, the verdicts that it is in. */
export type Verdicts = ReadonlyMap<string, readonly string[]>;

export async function readVerdicts({ db, userId }: Scope): Promise<Verdicts> {
  const rows = await db.selectFrom('distinct_videos').selectAll().where('user_id', '=', userId).execute();
  const verdicts = new Map<string, string[]>();
  for (const row of rows) verdicts.set(row.video_id, [...(verdicts.get(row.video_id) ?? []), row.verdict_id]);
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
