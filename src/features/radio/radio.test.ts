import { CREATORS, VIDEOS, type StandInVideo } from '@e2e/stand-ins/catalogue';
import { API_KEY } from '@e2e/stand-ins/data-api';
import { nativePlayer, startHeadless } from '@test/app';
import { standIns } from '@test/stand-ins';
import { waitFor } from '@testing-library/react-native';
import type { Session } from '@/core/session';
import { banCreator } from '@/db/bans';
import { createVideo } from '@/domain/video';
import { routeSetting } from '@/services/catalogue/route';
import { saveApiKey } from '@/services/youtube-api/api-key';
import { moreLike } from './more-like';
import { autoplaySetting, stationOf } from './station';

const asVideo = ({ id, title, creators, seconds }: StandInVideo) =>
  createVideo({
    videoId: id,
    title,
    creatorIds: creators.map((each) => each.id),
    creatorName: creators[0]?.name,
    durationSec: seconds,
  });
const song = asVideo(VIDEOS.song);
const queued = ({ playback }: Session) => playback.queue.get().items.map(({ video }) => video);
const playing = ({ playback }: Session) => playback.state.get().video?.videoId;
const ban = ({ store }: Session, { id, name }: typeof CREATORS.sine) =>
  store.write(banCreator, { creatorId: id, name, avatarUrl: null });

async function expectSound({ playback }: Session) {
  await waitFor(() => expect(playback.state.get().status).toBe('playing'), { timeout: 10_000 });
}

test('a radio fills the queue, and goes on past its last song without repeats', async () => {
  const { session } = await startHeadless();
  await stationOf(session).start(song);
  const first = session.playback.queue.get().items;
  expect(first.length).toBeGreaterThan(10);
  expect(playing(session)).toBe(song.videoId);
  session.playback.playItem(first.at(-1)?.id ?? 0);
  await waitFor(() => expect(queued(session).length).toBeGreaterThan(first.length), {
    timeout: 10_000,
  });
  expect(new Set(queued(session).map(({ videoId }) => videoId)).size).toBe(queued(session).length);
});

test('a radio from the playing song does not restart it', async () => {
  const { session } = await startHeadless();
  session.playback.playNow(song);
  await expectSound(session);
  nativePlayer().advance(30);
  await stationOf(session).start(song);
  expect(session.playback.progress.get().positionSec).toBeCloseTo(30);
  expect(session.playback.state.get().hasNext).toBe(true);
});

test('a radio that answers after another queue began adds nothing', async () => {
  const { session } = await startHeadless();
  const starting = stationOf(session).start(song);
  session.playback.playAll([asVideo(VIDEOS.podcast)]);
  await starting;
  expect(queued(session)).toHaveLength(1);
});

test('bans hold for songs that the radio picks, and for those it has queued', async () => {
  const { session } = await startHeadless();
  const creators = () => queued(session).flatMap(({ creatorIds }) => creatorIds);
  await ban(session, CREATORS.lowPass);
  await stationOf(session).start(song);
  expect(creators()).not.toContain(CREATORS.lowPass.id);
  expect(creators()).toContain(CREATORS.pink.id);
  await ban(session, CREATORS.pink);
  await session.store.read(async () => undefined);
  const reached: string[] = [];
  for (const { playback } = session; playback.state.get().hasNext; playback.next())
    reached.push(...(playback.state.get().upNext?.creatorIds ?? []));
  expect(reached).not.toEqual([]);
  expect(reached).not.toContain(CREATORS.pink.id);
});

test('another upload of a queued song is a repeat too', async () => {
  const { session } = await startHeadless();
  const lyrics = createVideo({
    videoId: 'lyrics',
    title: 'The Sine Waves - Carrier Tone (Lyrics)',
  });
  const ids = (await moreLike(session, song, [lyrics, song])).map(({ videoId }) => videoId);
  expect(ids).toContain(VIDEOS.thirdSong.id);
  expect(ids).not.toContain(VIDEOS.secondSong.id);
});

test.each([
  ['goes on after a song', true, VIDEOS.song, true],
  ['is off until it is chosen', false, VIDEOS.song, false],
  ['never follows a longform item', true, VIDEOS.podcast, false],
])('with no screen, autoplay %s', async (_name, isChosen, last, goesOn) => {
  const { session } = await startHeadless();
  if (isChosen) await session.settings.set(autoplaySetting, true);
  session.playback.playNow(asVideo(last), { startSec: last.seconds - 5 });
  await expectSound(session);
  nativePlayer().advance(6);
  await waitFor(
    () => expect(session.playback.state.get().status).toBe(goesOn ? 'playing' : 'paused'),
    { timeout: 10_000 },
  );
  await waitFor(() => expect(playing(session) !== last.id).toBe(goesOn));
  expect(queued(session).length > 1).toBe(goesOn);
});

test('the official route draws on Deezer, at one search a song', async () => {
  const { session } = await startHeadless();
  await saveApiKey(session.http, session.store.userId, API_KEY);
  await session.settings.set(routeSetting, 'official');
  const second = await moreLike(session, song, [song]);
  const third = await moreLike(session, song, [song, ...second]);
  expect([...second, ...third].map(({ videoId }) => videoId)).toEqual([
    VIDEOS.secondSong.id,
    VIDEOS.thirdSong.id,
  ]);
  expect(standIns.requestsTo(/v3\/search/)).toHaveLength(2);
  expect(standIns.requestsTo(/youtubei/)).toEqual([]);
});

test('the sleep timer wins over a radio', async () => {
  const { session } = await startHeadless();
  await stationOf(session).start(song);
  await expectSound(session);
  session.playback.timer.start('endOfItem');
  nativePlayer().advance(VIDEOS.song.seconds + 1);
  await waitFor(() => expect(playing(session)).not.toBe(song.videoId));
  expect(session.playback.state.get().status).toBe('paused');
  expect(nativePlayer().playing).toBe(false);
});
