import { Batcher } from './batcher';

test('the first item goes at once, later ones after a rest, and the last without one', async () => {
  jest.useFakeTimers();
  const batches: number[][] = [];
  const batcher = new Batcher<number>(1000, async (batch) => void batches.push(batch));
  for (const item of [1, 2, 3]) batcher.add(item);
  await jest.advanceTimersByTimeAsync(999);
  expect(batches).toEqual([[1]]);
  await jest.advanceTimersByTimeAsync(1);
  batcher.add(4);
  await batcher.finish();
  expect(batches).toEqual([[1], [2, 3], [4]]);
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});
