import { ENGINE_CONTRACT } from '@test/engine-contract';
import { http } from 'msw';
import { VIDEOS } from './stand-ins/catalogue';
import { EMBED_LOADS, embedShows } from './stand-ins/embed';
import { ANY_STREAM } from './stand-ins/media';
import { embedRig, type Phone } from './support/embed-rig';
import { test as base, expect } from './support/test';

type Rig = Awaited<ReturnType<typeof embedRig>>;

const test = base.extend<{ phone: Phone; rig: Rig }>({
  phone: [{ os: 'android' }, { option: true }],
  // `app` fails a test on an uncaught error in the page.
  rig: async ({ app, standIns, phone }, provide) => {
    const rig = await embedRig(app.page, standIns, phone);
    await provide(rig);
    await rig.close();
  },
});

const { song, secondSong, thirdSong } = VIDEOS;
const positions = (rig: Rig) => rig.all('time').map((time) => time.positionSec);
const reaches = (rig: Rig, seconds: number) =>
  expect.poll(() => positions(rig).at(-1) ?? 0, { intervals: [100] }).toBeGreaterThan(seconds);
const status = (rig: Rig) => expect.poll(() => rig.all('status').at(-1)?.status);
const failures = (rig: Rig) => expect.poll(() => rig.all('failed').map((e) => e.failure.kind));

for (const [name, check] of Object.entries(ENGINE_CONTRACT)) {
  test(`contract: ${name}`, ({ rig }) => check(rig));
}

test.describe('with the messages of iOS', () => {
  test.use({ phone: { os: 'ios' } });
  test('commands reach the player and its events come back', async ({ rig }) => {
    rig.play(song, { startSec: 30 });
    await reaches(rig, 30);
    rig.engine.pause();
    await expect.poll(rig.output).toMatchObject({ isAudible: false });
  });
});

test('an ad’s clock is not reported, and a seek and the speed wait for its end', async ({
  rig,
  standIns,
}) => {
  standIns.use(embedShows(song.id, { adSeconds: 4 }));
  rig.play(song, { startSec: 40, speed: 1.5 });
  await status(rig).toBe('playing');
  rig.engine.seek(100);
  await reaches(rig, 100);
  expect(positions(rig).filter((seconds) => seconds !== 40 && seconds < 100)).toEqual([]);
  expect(rig.all('time').filter((time) => time.durationSec !== song.seconds)).toEqual([]);
  expect(await rig.output()).toMatchObject({ speed: 1.5 });
  expect(rig.all('ended')).toEqual([]);
});

test('after a seek, neither the old time nor an early keyframe is reported', async ({ rig }) => {
  rig.play(song);
  await reaches(rig, 0);
  const earlier = positions(rig).length;
  rig.engine.seek(61.5);
  await reaches(rig, 61.5);
  expect(Math.min(...positions(rig).slice(earlier))).toBe(61.5);
});

test('the speed reported is the real one', async ({ rig, page }) => {
  rig.play(song, { speed: 3 });
  await expect.poll(rig.output).toMatchObject({ isAudible: true, speed: 2 });
  expect(new Set(rig.all('speed').map(({ speed }) => speed))).toEqual(new Set([2]));
  await page.locator('video').evaluate((media: HTMLVideoElement) => (media.playbackRate = 0.5));
  await expect.poll(() => rig.all('speed').at(-1)?.speed).toBe(0.5);
});

test('the player’s own controls are followed', async ({ rig, page }) => {
  rig.play(song);
  await status(rig).toBe('playing');
  await page.locator('video').evaluate((media: HTMLVideoElement) => media.pause());
  await status(rig).toBe('paused');
  await page.locator('video').evaluate((media: HTMLVideoElement) => media.play());
  await status(rig).toBe('playing');
});

test('leaving the screen while the video loads still ends in silence', async ({
  rig,
  standIns,
}) => {
  const loading = Promise.withResolvers<undefined>();
  standIns.use(http.get(ANY_STREAM, () => loading.promise));
  rig.play(song, { startSec: 20 });
  await expect.poll(() => standIns.requestsTo(ANY_STREAM).length).toBe(1);
  rig.isOnScreen.set(false);
  await rig.tick();
  loading.resolve(undefined);
  await expect.poll(async () => (await rig.output()).positionSec).toBeGreaterThan(20);
  await expect.poll(rig.output).toMatchObject({ isAudible: false });
  await status(rig).toBe('paused');
});

test('a playback fault is tried once more', async ({ rig, standIns }) => {
  standIns.use(
    embedShows(song.id, { error: 5 }, { once: true }),
    embedShows(secondSong.id, { error: 5 }),
  );
  rig.play(song, { startSec: 10 });
  await reaches(rig, 10);
  rig.play(secondSong);
  await failures(rig).toEqual(['server']);
  expect(standIns.requestsTo(EMBED_LOADS)).toHaveLength(4);
});

test('without a connection it says so, and a later load gets a new page', async ({
  rig,
  standIns,
}) => {
  standIns.offline = true;
  rig.play(song);
  await failures(rig).toEqual(['offline']);
  standIns.offline = false;
  rig.play(song);
  await reaches(rig, 0);
});

test('a video that allows no tracking plays in the privacy-enhanced player', async ({
  rig,
  standIns,
}) => {
  rig.play(song);
  await reaches(rig, 0);
  rig.play(thirdSong, { startSec: 100 });
  await reaches(rig, 100);
  expect(standIns.requestsTo(EMBED_LOADS).map(({ url }) => url.searchParams.get('host'))).toEqual([
    'www.youtube.com',
    'www.youtube-nocookie.com',
  ]);
});
