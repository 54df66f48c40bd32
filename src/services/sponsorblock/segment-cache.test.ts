import { VIDEOS } from '@e2e/stand-ins/catalogue';
import { SEGMENTS_URL } from '@e2e/stand-ins/sponsorblock';
import { settle } from '@test/playback';
import { standIns } from '@test/stand-ins';
import { openStore } from '@test/store';
import { http, HttpResponse } from 'msw';
import { Http } from '@/services/http/http';
import { transport } from '@/services/http/transport';
import { SegmentCache } from './segment-cache';

const { id } = VIDEOS.sponsored;

async function open() {
  const time = { now: 1e12 };
  const clock = () => time.now;
  const store = await openStore(clock);
  return { time, newCache: () => new SegmentCache({ store, clock, http: new Http(transport) }) };
}

afterEach(() => jest.useRealTimers());

test('it asks by hash prefix, and the video id never leaves the device', async () => {
  const { newCache } = await open();
  expect(await newCache().get(id)).toMatchObject([
    { startSec: 30, endSec: 60, category: 'sponsor' },
    { category: 'selfpromo' },
    { category: 'outro' },
  ]);
  expect(standIns.requests[0].url.pathname).toMatch(/skipSegments\/[\da-f]{4}$/);
  expect(standIns.requests[0].url.href).not.toContain(id);
});

test.each([id, VIDEOS.song.id])(
  'the answer for %s lasts 24 hours, restarts too',
  async (videoId) => {
    const { time, newCache } = await open();
    const segments = await newCache().get(videoId);
    time.now += 24 * 3_600_000 - 1;
    const restarted = newCache();
    expect(await restarted.get(videoId)).toEqual(segments);
    expect(standIns.requests).toHaveLength(1);
    time.now += 1;
    await restarted.get(videoId);
    expect(standIns.requests).toHaveLength(2);
  },
);

test('other videos and malformed segments are left out', async () => {
  const good = { segment: [1, 2], category: 'intro', actionType: 'skip', videoDuration: 240 };
  const bad = [{ segment: [9, 3] }, { segment: 'x' }, { category: 'new' }, { actionType: 'mute' }];
  standIns.use(
    http.get(SEGMENTS_URL, () =>
      HttpResponse.json([
        { videoID: 'another', segments: [{ ...good, segment: [5, 6] }] },
        { videoID: id, segments: [...bad.map((change) => ({ ...good, ...change })), good] },
      ]),
    ),
  );
  const { newCache } = await open();
  expect(await newCache().get(id)).toEqual([
    { startSec: 1, endSec: 2, category: 'intro', videoDurationSec: 240 },
  ]);
});

test.each([
  ['an error', () => new HttpResponse(null, { status: 503 })],
  ['a page that is not JSON', () => HttpResponse.html('<html>')],
])('%s gives no segments, and is not remembered', async (_name, reply) => {
  standIns.use(http.get(SEGMENTS_URL, reply));
  const cache = (await open()).newCache();
  expect(await cache.get(id)).toEqual([]);
  standIns.reset();
  expect(await cache.get(id)).toHaveLength(3);
});

test('it gives up after 5 seconds', async () => {
  standIns.use(http.get(SEGMENTS_URL, () => new Promise<never>(() => undefined)));
  const cache = (await open()).newCache();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const answered = jest.fn();
  void cache.get(id).then(answered);
  while (standIns.requests.length === 0) await settle();
  await jest.advanceTimersByTimeAsync(4999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith([]);
});
