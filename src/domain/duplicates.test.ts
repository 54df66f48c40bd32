import fc from 'fast-check';
import { findDuplicates, findDuplicatesAtOnce } from './duplicates';
import * as rules from './fingerprint';

type Row = [title: string, creatorName: string, durationSec?: number];

const list = (rows: Row[]) =>
  rows.map(([title, creatorName, durationSec], at) => ({
    videoId: `video${at}`,
    title,
    creatorIds: creatorName ? [`id of ${creatorName}`] : [],
    creatorName,
    durationSec: durationSec ?? null,
  }));

const SAME = [[[0, 1]]];
const PROBABLE = [[[0], [1]]];

test.each<[Row, Row]>([
  [
    ['Song X (Official Video)', 'Ada'],
    ['song x', 'Ada'],
  ],
  [
    ['Ada - Café [Lyrics]', 'Ada', 200],
    ['CAFE - Ada', 'Ada', 207],
  ],
  [
    ['青鳥「朝」（Official Audio）', '青鳥', 200],
    ['【MV】朝 / 青鳥', '青鳥', 204],
  ],
  [
    ['Стекло', 'Ада - Topic', 200],
    ['Стекло (Remastered)', 'Ада - Topic', 201],
  ],
  [
    ['Glass (Live)', 'Ada', 200],
    ['Glass [Live Version]', 'Ada', 200],
  ],
])('the same song: %j and %j', (a, b) => {
  expect(findDuplicatesAtOnce(list([a, b]))).toEqual(SAME);
});

test.each<[Row, Row]>([
  [
    ['Glass', 'Ada - Topic', 200],
    ['Ada & Bo - Glass (Lyrics)', 'Words', 203],
  ],
  [
    ['Glass - Ada', 'Words'],
    ['Ada - Glass', 'Verses'],
  ],
  [
    ['Ada - Glass (Audio)', 'Ada', 200],
    ['Ada - Glass (Video)', 'Ada', 235],
  ],
  [
    ['朝', 'Aotori - Topic', 200],
    ['青鳥 - 朝', 'Label', 200],
  ],
  [
    ['Glass', 'Ada'],
    ['Glass (feat. Bo)', 'Ada'],
  ],
  [
    ['Intro', 'Ada - Topic'],
    ['Intro', 'Ada - Topic'],
  ],
  [
    ['Glass', 'Release - Topic', 200],
    ['Glass', 'Release - Topic', 201],
  ],
])('for the user to decide: %j and %j', (a, b) => {
  expect(findDuplicatesAtOnce(list([a, b]))).toEqual(PROBABLE);
});

test.each<[Row, Row]>([
  [
    ['Glass', 'Ada', 200],
    ['Glass (Live)', 'Ada', 200],
  ],
  [
    ['Glass (Bo Remix)', 'Ada', 200],
    ['Glass (Cy Remix)', 'Ada', 200],
  ],
  [
    ['Glass', 'Ada - Topic', 200],
    ['Glass', 'Bo - Topic', 200],
  ],
  [
    ['Glass', 'Ada - Topic', 200],
    ['Glass', 'Ada - Topic', 230],
  ],
  [
    ['Ada - Glass (Cover)', 'Bo'],
    ['Ada - Glass (Cover)', 'Cy'],
  ],
  [
    ['Tales (Part 1)', 'Ada', 200],
    ['Tales (Part 2)', 'Ada', 200],
  ],
  [
    ['Quiz | Ada | Round 13', 'Ada', 200],
    ['Quiz | Ada | Round 17', 'Ada', 200],
  ],
  [
    ['Ada【Glass】', 'Label'],
    ['Ada【Stone】', 'Label'],
  ],
  [
    ['Ada - Mood', 'Words', 200],
    ['Ada - High', 'Words', 200],
  ],
  [
    ['Glass | The Film | Ada', 'Label', 200],
    ['Stone | The Film | Ada', 'Label', 200],
  ],
  [
    ['', ''],
    ['', ''],
  ],
  [
    ['[Private video]', 'Ada'],
    ['[Private video]', 'Ada'],
  ],
  [
    ['???', 'Ada'],
    ['!!!', 'Ada'],
  ],
])('different: %j and %j', (a, b) => {
  expect(findDuplicatesAtOnce(list([a, b]))).toEqual([]);
});

test('an equal id is the same song whatever its title', () => {
  const videos = list([
    ['', ''],
    ['Glass (Live)', 'Ada'],
  ]).map((row) => ({ ...row, videoId: 'one' }));
  expect(findDuplicatesAtOnce(videos)).toEqual(SAME);
});

test('a video of unknown length does not join two that disagree', () => {
  const videos = list([
    ['Glass', 'Ada - Topic'],
    ['Glass', 'Ada - Topic', 200],
    ['Glass', 'Ada - Topic', 400],
  ]);
  expect(findDuplicatesAtOnce(videos)).toEqual(SAME);
});

test('no place is in two groups, and copies are in list order', () => {
  const row = fc.tuple(
    fc.constantFrom('Glass', 'Ada - Glass', 'Glass - Ada', 'Glass (Live)', 'Stone'),
    fc.constantFrom('Ada', 'Ada - Topic', 'Words'),
    fc.constantFrom(undefined, 200, 210, 400),
  );
  fc.assert(
    fc.property(fc.array(row, { maxLength: 30 }), (rows) => {
      const groups = findDuplicatesAtOnce(list(rows)).flat();
      expect(new Set(groups.flat()).size).toBe(groups.flat().length);
      for (const copies of groups) expect(copies).toEqual([...copies].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});

test('comparisons grow in step with the list, even when every title is alike', () => {
  const compare = jest.spyOn(rules, 'isProbablySame');
  const steps = [
    ...findDuplicates(
      list(Array.from({ length: 2000 }, (_, at) => [`Ada - Glass (Room ${at})`, 'Ada'])),
    ),
  ];
  expect(compare.mock.calls.length).toBeGreaterThan(0);
  expect(compare.mock.calls.length).toBeLessThan(2000 * 50);
  expect(steps.length).toBeGreaterThan(5);
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
});
