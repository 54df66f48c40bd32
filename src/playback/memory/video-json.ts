import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '@/db/user-store';
import { toVideo, VIDEO_COLUMNS, type StoredVideo } from '@/db/videos';

type Row = Parameters<typeof toVideo>[0];

type Cells = [
  Row['video_id'] | null,
  Row['title'],
  Row['creator_ids'],
  Row['creator_name'],
  Row['duration_sec'],
  Row['thumbnail_url'],
  Row['kind'],
  Row['is_live'],
  Row['unplayable'],
];

const COLUMNS = sql.raw(VIDEO_COLUMNS.join(', '));

/**
 * Selects `extra`, and the video where the join with `videos` finds one, in no certain order.
 * Rows cross from SQLite many times faster as one JSON text.
 */
export async function selectVideos<Extra>(
  { db }: Scope,
  extra: RawBuilder<unknown>,
  clauses: RawBuilder<unknown>,
): Promise<[Extra, StoredVideo | undefined][]> {
  const { rows } = await sql<{ json: string }>`
    select json_group_array(json_array(${COLUMNS}, ${extra})) as json ${clauses}
  `.execute(db);
  return (JSON.parse(rows[0]?.json ?? '[]') as [...Cells, Extra][]).map((cells) => [
    cells[9],
    cells[0] === null
      ? undefined
      : toVideo({
          video_id: cells[0],
          title: cells[1],
          creator_ids: cells[2],
          creator_name: cells[3],
          duration_sec: cells[4],
          thumbnail_url: cells[5],
          kind: cells[6],
          is_live: cells[7],
          unplayable: cells[8],
        }),
  ]);
}
