import { VIDEOS } from '@e2e/stand-ins/catalogue';
import { DEEZER_URL, deezerError, trackRow } from '@e2e/stand-ins/deezer';
import { standIns } from '@test/stand-ins';
import { http, HttpResponse } from 'msw';
import { Http } from '../http/http';
import { Deezer } from './deezer';

const client = (clock = () => 0) => new Deezer(new Http({ fetch, address: String }), clock);
const answer = (reply: () => Response, options?: { once: boolean }) =>
  standIns.use(http.get(`${DEEZER_URL}/*`, reply, options));

test('an artist is the best-known one of exactly that name', async () => {
  const data = [
    { id: 1, name: 'Ada & Bo Tribute', nb_fan: 900 },
    { id: 2, name: 'Ada & Bo', nb_fan: 3 },
    { id: 3, name: 'ADA & BÖ', nb_fan: 70 },
  ];
  answer(() => HttpResponse.json({ data }));
  expect(await client().findArtist('Ada & Bo')).toMatchObject({ id: 3 });
  expect(standIns.requests[0]?.url.searchParams.get('q')).toBe('Ada & Bo');
  expect(await client().findArtist('Ada')).toBeUndefined();
});

test('a row of an unknown shape is dropped alone', async () => {
  const bare = { id: 1, title: 'Glass', artist: { name: 'Ada' } };
  answer(() => HttpResponse.json({ data: [{ title: 7 }, trackRow(VIDEOS.song), bare] }));
  expect(await client().chart()).toMatchObject([
    { title: 'Night Drive', artist: 'The Sine Waves', durationSec: 180 },
    { title: 'Glass', durationSec: null, coverUrl: null },
  ]);
});

test.each([
  ['throttled', () => deezerError(4)],
  ['server', () => deezerError(500)],
  ['server', () => new HttpResponse(null, { status: 403 })],
  ['unreadable', () => HttpResponse.json({ data: [{}] })],
  ['unreadable', () => HttpResponse.text('<html>')],
])('a failure is %s, and is not kept', async (kind, reply) => {
  const deezer = client();
  answer(reply, { once: true });
  await expect(deezer.chart()).rejects.toMatchObject({ kind });
  expect(await deezer.chart()).not.toEqual([]);
});

test('a reply is kept for an hour', async () => {
  let now = 0;
  const deezer = client(() => now);
  await Promise.all([deezer.chart(), deezer.chart()]);
  expect(standIns.requests).toHaveLength(1);
  now = 3601_000;
  await deezer.chart();
  expect(standIns.requests).toHaveLength(2);
});
