import { sql, type Selectable } from 'kysely';
import { newId } from '@/db/ids';
import { anyOf } from '@/db/playlists';
import type { Schema, TableName } from '@/db/schema';
import type { Scope } from '@/db/user-store';
import { fitName, type NamedKind } from '@/domain/library-names';

export async function createFolder({ db, userId, now }: Scope, name: string): Promise<string> {
  const id = newId();
  await db
    .insertInto('folders')
    .values({ id, user_id: userId, name: fitName('folder', name), created_at: now })
    .execute();
  return id;
}

export async function rename(
  { db, userId, now }: Scope,
  kind: NamedKind,
  id: string,
  name: string,
): Promise<void> {
  await db
    .updateTable(`${kind}s`)
    .set({ name: fitName(kind, name), ...(kind === 'playlist' && { updated_at: now }) })
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function moveToFolder(
  { db, userId }: Scope,
  playlistIds: readonly string[],
  folderId: string | null,
): Promise<void> {
  await db
    .updateTable('playlists')
    .set({ folder_id: folderId })
    .where('user_id', '=', userId)
    .where('id', 'in', anyOf(playlistIds))
    .execute();
}

interface RemovedPlaylists {
  playlists: Selectable<Schema['playlists']>[];
  /** The rows that went with them, each table's as one JSON array of arrays. */
  dependents: { table: string; columns: string[]; rows: string }[];
}

/** Items, and whatever else the schema deletes with a playlist, such as an unfinished import. */
async function readDependents(
  { db }: Scope,
  ids: readonly string[],
): Promise<RemovedPlaylists['dependents']> {
  const tables = await sql<{ name: string; link: string; columns: string }>`
    select name, keys."from" as link,
      (select group_concat(name) from pragma_table_info(sqlite_schema.name)) as columns
    from sqlite_schema, pragma_foreign_key_list(sqlite_schema.name) as keys
    where type = 'table' and keys."table" = 'playlists' and keys.on_delete = 'CASCADE'
      and name != 'playlist_totals'
  `.execute(db);
  const dependents = [];
  for (const { name: table, link, columns: names } of tables.rows) {
    const columns = names.split(',');
    const { rows } = await sql<{ json: string }>`
      select json_group_array(json_array(${sql.join(columns.map((name) => sql.id(name)))})) as json
      from ${sql.table(table)} where ${sql.id(link)} in ${anyOf(ids)}
    `.execute(db);
    dependents.push({ table, columns, rows: rows[0]?.json ?? '[]' });
  }
  return dependents;
}

export async function deletePlaylists(
  scope: Scope,
  ids: readonly string[],
): Promise<RemovedPlaylists> {
  const dependents = await readDependents(scope, ids);
  const playlists = await scope.db
    .deleteFrom('playlists')
    .where('user_id', '=', scope.userId)
    .where('id', 'in', anyOf(ids))
    .returningAll()
    .execute();
  return { playlists, dependents };
}

/** A playlist whose folder has gone since comes back loose. */
export async function restorePlaylists(
  { db, userId }: Scope,
  { playlists, dependents }: RemovedPlaylists,
): Promise<void> {
  await sql`
    insert into playlists (id, user_id, folder_id, name, created_at, updated_at)
    select value ->> 'id', ${userId},
      (select folders.id from folders where folders.id = value ->> 'folder_id'),
      value ->> 'name', value ->> 'created_at', value ->> 'updated_at'
    from json_each(${JSON.stringify(playlists)})
  `.execute(db);
  for (const { table, columns, rows } of dependents) {
    const values = columns.map((_name, index) => sql`value ->> ${sql.lit(index)}`);
    await db
      .insertInto(table as TableName)
      .columns(columns as never[])
      .expression(sql`select ${sql.join(values)} from jsonb_each(${rows})`)
      .execute();
  }
}

interface RemovedFolder {
  folder: Selectable<Schema['folders']>;
  playlistIds: string[];
  contents: RemovedPlaylists;
}

export async function deleteFolder(
  scope: Scope,
  id: string,
  playlists: 'delete' | 'keep',
): Promise<RemovedFolder> {
  const { db, userId } = scope;
  const inside = await db
    .selectFrom('playlists')
    .select('id')
    .where('folder_id', '=', id)
    .execute();
  const playlistIds = inside.map((playlist) => playlist.id);
  const contents = await deletePlaylists(scope, playlists === 'delete' ? playlistIds : []);
  const folder = await db
    .deleteFrom('folders')
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { folder, playlistIds, contents };
}

export async function restoreFolder(
  scope: Scope,
  { folder, playlistIds, contents }: RemovedFolder,
): Promise<void> {
  await scope.db.insertInto('folders').values(folder).execute();
  await restorePlaylists(scope, contents);
  await moveToFolder(scope, playlistIds, folder.id);
}
