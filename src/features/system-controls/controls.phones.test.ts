import { readFileSync } from 'node:fs';
import { VIDEOS } from '@e2e/stand-ins/catalogue';
import { nativePlayer, startHeadless } from '@test/app';
import { afterThisTest } from '@test/cleanup';
import { lockScreen, PlaybackState } from '@test/fakes/expo-media-control';
import { waitFor } from '@testing-library/react-native';
import { createVideo } from '@/domain/video';

const [first, second] = [VIDEOS.song, VIDEOS.secondSong].map(({ id, title }) =>
  createVideo({ videoId: id, title }),
);
const showing = (title: string, state: number) =>
  waitFor(() => expect(lockScreen).toMatchObject({ metadata: { title }, state }));

test('the lock screen shows what plays, and its buttons drive the queue', async () => {
  const { session, stop } = await startHeadless();
  expect(lockScreen.isEnabled).toBe(false);
  session.playback.playAll([first, second]);
  await showing(first.title, PlaybackState.PLAYING);
  expect(lockScreen.metadata).toMatchObject({
    artist: 'The Sine Waves',
    duration: 180,
    artwork: { uri: expect.stringContaining(first.videoId) },
  });

  lockScreen.press('nextTrack');
  await showing(second.title, PlaybackState.PLAYING);
  expect(nativePlayer().source?.uri).toContain(second.videoId);
  lockScreen.press('previousTrack');
  await showing(first.title, PlaybackState.PLAYING);

  lockScreen.press('seek', { position: 100 });
  lockScreen.press('pause');
  await showing(first.title, PlaybackState.PAUSED);
  expect(nativePlayer()).toMatchObject({ playing: false, currentTime: 100 });
  expect(lockScreen).toMatchObject({ position: 100, rate: 0 });

  lockScreen.press('play');
  await showing(first.title, PlaybackState.PLAYING);
  // A call, or headphones coming out, pauses the player itself.
  nativePlayer().pause();
  await showing(first.title, PlaybackState.PAUSED);

  await stop();
  expect(lockScreen.isEnabled).toBe(false);
});

test('artwork that comes late leaves neither an old song nor an old position', async () => {
  const { session } = await startHeadless();
  const slow = Promise.withResolvers<null>();
  const spy = jest
    .spyOn(lockScreen, 'fetchArtwork')
    .mockImplementation(async (uri) => uri.includes(first.videoId) && slow.promise);
  afterThisTest(() => spy.mockRestore());
  session.playback.playAll([first, second]);
  session.playback.next();
  await showing(second.title, PlaybackState.PLAYING);
  session.playback.seek(100);
  slow.resolve(null);
  await new Promise((resolve) => setImmediate(resolve));
  expect(lockScreen).toMatchObject({ metadata: { title: second.title }, position: 100, rate: 1 });
});

test("the headphones patch fits the installed expo-video's player builder, once", () => {
  const { addPauseOnDisconnect, PLAYER_SOURCE } = require('../../../config/pause-on-disconnect');
  const patched = addPauseOnDisconnect(readFileSync(PLAYER_SOURCE, 'utf8'));
  expect(patched).toMatch(
    /ExoPlayer\s+\.Builder\([^)]*\)\s+\.apply \{\s+setLooper\(\S+\)\s+setHandleAudioBecomingNoisy\(true\)/,
  );
  expect(addPauseOnDisconnect(patched)).toBe(patched);
  expect(() => addPauseOnDisconnect('class VideoPlayer')).toThrow(/has changed/);
});
