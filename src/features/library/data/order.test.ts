import { addPlaylist, itemIdsIn, rowsWritten, songs } from '@test/library';
import { openStore } from '@test/store';
import fc from 'fast-check';
import { keepOrder, moveItem, moveToEnd, setPositions } from './order';

async function playlistOf(count: number) {
  const store = await openStore();
  const id = await addPlaylist(store, 'Night', songs(count));
  const order = await itemIdsIn(store, id);
  /** Moves an item in the store and in `order`, and counts the rows written. */
  function move(from: number, to: number) {
    const [item] = order.splice(from, 1);
    order.splice(to, 0, item);
    return rowsWritten(store, () => store.write(moveItem, id, item, to));
  }
  return { store, id, order, move };
}

test('in 50,000 items, a move anywhere writes one row', async () => {
  const { store, id, order, move } = await playlistOf(50_000);
  const written = [await move(3, 40_000), await move(49_999, 0), await move(0, 49_999)];
  expect(written).toEqual([1, 1, 1]);
  expect(await itemIdsIn(store, id)).toEqual(order);
});

test('moving into one gap again and again shifts a few neighbours, never the list', async () => {
  const { store, id, order, move } = await playlistOf(1000);
  const written = [];
  for (let round = 0; round < 100; round++) written.push(await move(999, 1));
  expect(await itemIdsIn(store, id)).toEqual(order);
  expect(written.filter((rows) => rows === 1).length).toBeGreaterThanOrEqual(90);
  expect(Math.max(...written)).toBeLessThanOrEqual(128);
});

test.each([0, 1])('any moves keep the order when positions start %i apart', async (step) => {
  const { store, id, order, move } = await playlistOf(12);
  await store.write(setPositions, JSON.stringify(order.map((item, index) => [item, index * step])));
  const last = await store.read(({ db }) =>
    db
      .selectFrom('playlist_items')
      .select('position')
      .orderBy('position', 'desc')
      .executeTakeFirst(),
  );
  expect(last).toEqual({ position: 11 * step });
  for (const [from, to] of fc.sample(fc.tuple(fc.nat(11), fc.nat(11)), { seed: 3, numRuns: 80 })) {
    await move(from, to);
    expect(await itemIdsIn(store, id)).toEqual(order);
  }
});

test('several items go to the top or the bottom in their order, writing only their rows', async () => {
  const { store, id, order } = await playlistOf(5);
  const [a, b, c, d, e] = order;
  expect(await rowsWritten(store, () => store.write(moveToEnd, id, [c, e], 'top'))).toBe(2);
  expect(await itemIdsIn(store, id)).toEqual([c, e, a, b, d]);
  await store.write(moveToEnd, id, [c, a], 'bottom');
  expect(await itemIdsIn(store, id)).toEqual([e, b, d, c, a]);
});

test('a kept order can be undone', async () => {
  const { store, id, order } = await playlistOf(5);
  const before = await store.write(keepOrder, order.toReversed());
  expect(await itemIdsIn(store, id)).toEqual(order.toReversed());
  await store.write(setPositions, before);
  expect(await itemIdsIn(store, id)).toEqual(order);
});
