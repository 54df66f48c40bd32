import { rankMatches, withoutKnown } from './track';
import { createVideo } from './video';

const track = { title: 'Glass', artist: 'Ada Vale', durationSec: 255 };
const video = (title: string, creatorName: string, durationSec: number | null) =>
  createVideo({ videoId: title + creatorName, title, creatorName, durationSec });

const WRONG = [
  video('Ada Vale - Glass', 'Loops', 8614),
  video('Ada Vale - Glass', 'Clips', 30),
  video('Ada Vale - Glass (REACTION)', 'Reactor', 255),
  video('Ada Vale - Glass reaction', 'Reactor', 255),
  video('Singer reacts to Ada Vale - Glass', 'Reactor', 255),
  video('Ada Vale - Glass (Live)', 'Ada Vale', 255),
  video('Ada Vale - Glass (Karaoke)', 'Sing Along', 255),
  video('Ada Vale - Glass Houses', 'Ada Vale', 255),
  video('Glass', 'Bo Reed - Topic', 255),
];

test('the original is picked over a long loop, a reaction and other versions', () => {
  const original = video('Ada Vale - Glass (Official Audio)', 'AdaValeVEVO', 255);
  expect(rankMatches(track, [...WRONG, original])).toEqual([original]);
});

test('with no original there is no match', () => {
  expect(rankMatches(track, WRONG)).toEqual([]);
});

test("the artist's own track comes before a lyrics upload, and that before a long video", () => {
  const own = video('Glass', 'Ada Vale - Topic', 256);
  const lyrics = video('Glass - Ada Vale (Lyrics)', 'Words', 255);
  const film = video('Ada Vale - Glass (Official Video)', 'Ada Vale', 300);
  expect(rankMatches(track, [film, lyrics, own])).toEqual([own, lyrics, film]);
});

test('a version matches only that version', () => {
  const remix = video('Ada Vale - Glass (Bo Remix)', 'Ada Vale', 255);
  const candidates = [video('Glass', 'Ada Vale - Topic', 255), remix];
  expect(rankMatches({ ...track, title: 'Glass - Bo Remix' }, candidates)).toEqual([remix]);
});

test('a track with no length still refuses an hour-long video', () => {
  expect(rankMatches({ ...track, durationSec: null }, WRONG.slice(0, 1))).toEqual([]);
});

test('known tracks are left out, and their other versions are not', () => {
  const live = { ...track, title: 'Glass (Live)' };
  const owned = [video('Glass - Ada Vale (Lyrics)', 'Words', 250)];
  expect(withoutKnown([track, live, { ...live }], owned)).toEqual([live]);
});
