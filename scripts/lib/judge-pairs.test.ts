import { readFileSync } from 'node:fs';
import path from 'node:path';
import { judgePairs, type Verdict } from './judge-pairs';

const row = (videoId: string, title: string, creatorName: string | null) => ({
  videoId,
  title,
  creatorId: creatorName,
  creatorName,
  durationSec: null,
});

test('each pair gets a verdict, in order', () => {
  const a = row('a', 'Ada - Glass', 'Ada');
  const others = [
    row('b', 'Glass', 'Ada'),
    row('c', 'Ada - Glass', null),
    row('d', 'Stone', 'Ada'),
  ];
  expect(judgePairs(JSON.stringify(others.map((b) => ({ a, b }))))).toEqual([
    'same',
    'probable',
    'different',
  ]);
});

test('a file of another shape is refused', () => {
  expect(() => judgePairs('[{"a": {}}]')).toThrow(/videoId/);
});

const folder = process.env.TEST_DATA_DIR;

(folder ? test : test.skip)('both tiers meet their targets on the model-labelled pairs', () => {
  const json = readFileSync(path.join(folder ?? '', 'duplicate-pairs.json'), 'utf8');
  const isSame = (JSON.parse(json) as { label: string }[]).map(({ label }) => label === 'same');
  const verdicts = judgePairs(json);
  function score(...tiers: Verdict[]) {
    const flagged = isSame.filter((_, at) => tiers.includes(verdicts[at] as Verdict));
    const right = flagged.filter(Boolean).length;
    return { precision: right / flagged.length, recall: right / isSame.filter(Boolean).length };
  }
  expect(score('same').precision).toBeGreaterThanOrEqual(0.98);
  expect(score('same', 'probable').precision).toBeGreaterThanOrEqual(0.93);
  expect(score('same', 'probable').recall).toBeGreaterThanOrEqual(0.75);
});
