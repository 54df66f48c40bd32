import { addPlaylist, itemIdsIn, song, songs, titlesIn } from '@test/library';
import { openStore } from '@test/store';
import { sql } from 'kysely';
import type { UserStore } from '@/db/user-store';
import {
  createFolder,
  deleteFolder,
  deletePlaylists,
  restoreFolder,
  restorePlaylists,
} from './organise';
import { listPlaylists } from './summaries';
import { transfer, undoTransfer } from './transfer';

async function everything(store: UserStore) {
  const tables = ['folders', 'playlists', 'playlist_items', 'playlist_totals', 'import_tracks'];
  const read = (table: string) =>
    store.read(({ db }) => sql`select * from ${sql.table(table)} order by 1`.execute(db));
  return (await Promise.all(tables.map(read))).map(({ rows }) => rows);
}

async function folderWithPlaylist() {
  const store = await openStore(() => 1000);
  const folderId = await store.write(createFolder, 'Moods');
  const id = await addPlaylist(store, 'Night', songs(3), folderId);
  await store.write(({ db, userId }) =>
    sql`insert into import_tracks (user_id, playlist_id, title, artist, state)
      values (${userId}, ${id}, '["1"]', '007', 'waiting')`.execute(db),
  );
  return { store, folderId, id, before: await everything(store) };
}

test.each([
  ['keep', [{ name: 'Night', folderId: null, count: 3 }]],
  ['delete', []],
] as const)('deleting a folder can %s its playlists, and undo is exact', async (choice, left) => {
  const { store, folderId, before } = await folderWithPlaylist();
  const removed = await store.write(deleteFolder, folderId, choice);
  expect(await store.read(listPlaylists)).toMatchObject(left);
  await store.write(restoreFolder, removed);
  expect(await everything(store)).toEqual(before);
});

test('a playlist whose folder has gone comes back loose', async () => {
  const { store, folderId, id } = await folderWithPlaylist();
  const removed = await store.write(deletePlaylists, [id]);
  await store.write(deleteFolder, folderId, 'keep');
  await store.write(restorePlaylists, removed);
  expect(await store.read(listPlaylists)).toMatchObject([{ id, folderId: null, count: 3 }]);
});

test('undoing a move to a new playlist leaves no trace', async () => {
  const { store, id, before } = await folderWithPlaylist();
  const [first] = await itemIdsIn(store, id);
  const done = await store.write(transfer, { name: 'Day' }, [song('Song 0')], [first]);
  expect(await titlesIn(store, done.playlistId)).toEqual(['Song 0']);
  expect(await titlesIn(store, id)).toEqual(['Song 1', 'Song 2']);
  await store.write(undoTransfer, done);
  expect(await everything(store)).toEqual(before);
});

test('a move that fails at its last step leaves the whole old state', async () => {
  const { store, id, before } = await folderWithPlaylist();
  await store.write(({ db }) =>
    sql`create trigger interrupt after delete on playlist_items
      begin select raise(abort, 'interrupted'); end`.execute(db),
  );
  const move = store.write(transfer, { name: 'Day' }, songs(3), await itemIdsIn(store, id));
  await expect(move).rejects.toThrow('interrupted');
  expect(await everything(store)).toEqual(before);
});
