import { openStore } from '@test/store';
import { createVideo } from '@/domain/video';
import { appendToPlaylist, createPlaylist, removeItems, restoreItems } from './playlists';
import { saveVideos } from './videos';

test('totals follow adding, a length learned later, removing and restoring', async () => {
  const store = await openStore();
  const totals = () =>
    store.read(({ db }) =>
      db.selectFrom('playlist_totals').select(['item_count', 'duration_sec']).executeTakeFirst(),
    );
  const [known, unknown] = [
    createVideo({ videoId: 'a', durationSec: 100 }),
    createVideo({ videoId: 'b' }),
  ];
  const id = await store.write(createPlaylist, { name: 'Night' });
  await store.write(appendToPlaylist, id, [known, unknown, unknown]);
  expect(await totals()).toEqual({ item_count: 3, duration_sec: 100 });
  await store.write(saveVideos, [{ ...unknown, durationSec: 30 }]);
  expect(await totals()).toEqual({ item_count: 3, duration_sec: 160 });
  const removed = await store.write(removeItems, [1, 2]);
  expect(await totals()).toEqual({ item_count: 1, duration_sec: 30 });
  await store.write(restoreItems, removed);
  expect(await totals()).toEqual({ item_count: 3, duration_sec: 160 });
});
