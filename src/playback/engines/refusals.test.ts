import { Refusals } from './refusals';

const MINUTE = 60_000;

function afterRefusals(...refusals: [videoId: string, minute: number][]) {
  const time = { now: 0 };
  const counted = new Refusals(() => time.now);
  for (const [videoId, minute] of refusals) {
    time.now = minute * MINUTE;
    counted.add(videoId);
  }
  return { time, counted };
}

test('three refused videos bring half an hour of rest', () => {
  const { time, counted } = afterRefusals(['a', 0], ['b', 4], ['c', 8]);
  time.now = 37 * MINUTE;
  expect(counted.isResting).toBe(true);
  time.now = 38 * MINUTE;
  expect(counted.isResting).toBe(false);
});

test('one video refused three times, or three far apart, do not', () => {
  expect(afterRefusals(['a', 0], ['a', 1], ['a', 2]).counted.isResting).toBe(false);
  expect(afterRefusals(['a', 0], ['b', 20], ['c', 40]).counted.isResting).toBe(false);
});
