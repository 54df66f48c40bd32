import { VIDEOS } from '@e2e/stand-ins/catalogue';
import { nativePlayer, press, renderApp } from '@test/app';
import { openStore } from '@test/store';
import { act, screen, waitFor } from '@testing-library/react-native';
import { banCreator } from '@/db/bans';
import { playedAmong, recentPlays, recordPlay, restorePlays } from '@/db/plays';
import { createVideo } from '@/domain/video';

test('a song is remembered at its first sound, cleared with Undo, and not while switched off', async () => {
  const { session } = await renderApp();
  const remembered = async () => (await session.store.read(recentPlays)).map((v) => v.videoId);
  async function play({ id, title }: typeof VIDEOS.song) {
    await act(() => session.playback.playNow(createVideo({ videoId: id, title })));
    await waitFor(() => expect(session.playback.state.get().status).toBe('playing'));
    await act(() => nativePlayer().advance(1));
  }
  await play(VIDEOS.song);
  await press('See all: Recently played');
  await press('Clear');
  await screen.findByText('Nothing played yet');
  await press('Undo');
  await screen.findByTestId('video-row');

  await press('Back');
  await press('Settings');
  await press('Save recently played', 'switch');
  await play(VIDEOS.secondSong);
  await press('Back');
  expect(await remembered()).toEqual([VIDEOS.song.id]);
  expect(screen.queryByText('Recently played')).toBeNull();
});

test('the latest 200 are listed once each, without banned ones, and 10,000 stay marked', async () => {
  const store = await openStore(() => 20_000);
  const song = (n: number) => createVideo({ videoId: `v${n}`, creatorIds: [`c${n}`] });
  await store.write(
    restorePlays,
    Array.from({ length: 10_000 }, (_, n) => ({
      user_id: store.userId,
      video_id: `v${n}`,
      played_at: n,
      video: JSON.stringify(song(n)),
    })),
  );
  for (const n of [10_000, 9998]) await store.write(recordPlay, song(n));
  await store.write(banCreator, { creatorId: 'c9999', name: 'Banned', avatarUrl: null });
  const listed = (await store.read(recentPlays)).map(({ videoId }) => videoId);
  expect(listed.slice(0, 3)).toEqual(['v9998', 'v10000', 'v9997']);
  expect(listed).toHaveLength(199);
  expect(await store.read(playedAmong, ['v0', 'v1'])).toEqual(new Set(['v1']));
});
