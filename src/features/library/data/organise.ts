import { sql, type Selectable } from 'kysely';
import { newId } from '@/db/ids';
import { anyOf, restoreItems, type RemovedItem } from '@/db/playlists';
import type { Schema } from '@/db/schema';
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
  items: RemovedItem[];
}

export async function deletePlaylists(
  scope: Scope,
  ids: readonly string[],
): Promise<RemovedPlaylists> {
  const { db, userId } = scope;
  const items = await db
    .selectFrom('playlist_items')
    .select(['id', 'playlist_id', 'video_id', 'position', 'added_at'])
    .where('playlist_id', 'in', anyOf(ids))
    .execute();
  const playlists = await db
    .deleteFrom('playlists')
    .where('user_id', '=', userId)
    .where('id', 'in', anyOf(ids))
    .returningAll()
    .execute();
  return { playlists, items };
}

/** A playlist whose folder has gone since comes back loose. */
export async function restorePlaylists(
  scope: Scope,
  { playlists, items }: RemovedPlaylists,
): Promise<void> {
  await sql`
    insert into playlists (id, user_id, folder_id, name, created_at, updated_at)
    select value ->> 'id', ${scope.userId}, (select id from folders where id = value ->> 'folder_id'),
      value ->> 'name', value ->> 'created_at', value ->> 'updated_at'
    from json_each(${JSON.stringify(playlists)})
  `.execute(scope.db);
  await restoreItems(scope, items);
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
