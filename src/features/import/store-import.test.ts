import { statements } from '@test/fakes/expo-sqlite';
import { storedPlaylists } from '@test/read-import';
import { openStore } from '@test/store';
import { sql } from 'kysely';
import type { Scope } from '@/db/user-store';
import { createVideo } from '@/domain/video';
import { alreadyImported, storeImport } from './store-import';

function playlistOf(ids: string[], name = 'Mix') {
  return {
    name,
    fileName: 'file',
    videos: ids.map((videoId) => createVideo({ videoId })),
    tracks: [],
  };
}

const cacheSize = async ({ db }: Scope) =>
  (await sql`select * from pragma_cache_size`.execute(db)).rows;

test('a long playlist keeps its order, reports progress and takes few statements', async () => {
  const store = await openStore();
  const ids = Array.from({ length: 25_000 }, (_, at) =>
    String((at * 7919) % 25_000).padStart(11, 'x'),
  );
  const usualCache = await store.read(cacheSize);
  const onStored = jest.fn();
  const before = statements.length;
  await store.write(
    storeImport,
    { playlists: [playlistOf(ids)], creators: [], links: [] },
    onStored,
  );
  expect(statements.length - before).toBeLessThan(30);
  expect(onStored.mock.calls.flat()).toEqual([10_000, 10_000, 5000]);
  expect(await store.read(storedPlaylists)).toEqual({ Mix: [ids] });
  expect(await store.read(cacheSize)).toEqual(usualCache);
});

test('a playlist is known again by its songs, until it is deleted', async () => {
  const store = await openStore();
  await store.write(storeImport, { playlists: [playlistOf(['a', 'b'])], creators: [], links: [] });
  const renamed = playlistOf(['a', 'b'], 'Mix (1)');
  expect(await store.read(alreadyImported, [renamed, playlistOf(['a', 'c'])])).toEqual([renamed]);
  await store.write(({ db }) => db.deleteFrom('playlists').execute());
  expect(await store.read(alreadyImported, [renamed])).toEqual([]);
});
