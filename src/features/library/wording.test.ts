import { byName, describeTotals } from './wording';

test.each([
  [0, 0, '0 songs'],
  [1, 4, '1 song · 1 min'],
  [20, 3590, '20 songs · 1 h'],
  [50_000, 9_000_300, '50,000 songs · 2,500 h 5 min'],
])('%i items of %i s read "%s"', (count, durationSec, expected) => {
  expect(describeTotals({ count, durationSec })).toBe(expected);
});

test('names sort without regard to case or accents, and numbers by value', () => {
  const sorted = byName(['Mix 10', 'Zoo', 'été', 'mix 2', 'Day'].map((name) => ({ name })));
  expect(sorted.map(({ name }) => name)).toEqual(['Day', 'été', 'mix 2', 'Mix 10', 'Zoo']);
});
