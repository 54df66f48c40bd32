import { startHeadless } from '@test/app';
import { createGuest } from '@/db/users';
import {
  deleteEntries,
  listHistory,
  MOST_ENTRIES,
  recordSearch,
  restoreEntries,
  saveHistorySetting,
  setPinned,
} from './history';

async function start() {
  const { app, session } = await startHeadless();
  const entries = () => session.store.read(listHistory);
  return {
    app,
    session,
    entries,
    queries: async () => (await entries()).map(({ query }) => query),
    async search(...queries: string[]) {
      for (const query of queries) await recordSearch(session, query);
    },
    async pin(query: string) {
      await session.store.write(
        setPinned,
        (await entries()).find((each) => each.query === query)?.id ?? '',
        true,
      );
    },
  };
}

test('a query has one entry whatever its case, spacing or encoding, and keeps its pin', async () => {
  const { search, pin, queries } = await start();
  await search('Édith Piaf', 'Кино');
  await pin('Édith Piaf');
  await search(' e\u0301dith   PIAF ', 'rock', 'КИНО');
  expect(await queries()).toEqual(['édith PIAF', 'КИНО', 'rock']);
});

test('past 200 entries the oldest unpinned go, and the pinned stay', async () => {
  const { search, pin, queries } = await start();
  await search('oldest');
  await pin('oldest');
  await search(...Array.from({ length: 205 }, (_, index) => `query ${index}`));
  const kept = await queries();
  expect(kept).toHaveLength(MOST_ENTRIES);
  expect([kept[0], kept[1], kept.at(-1)]).toEqual(['oldest', 'query 204', 'query 6']);
});

test('with saving off, a search commits nothing, not even a new time for an old entry', async () => {
  const { session, search, queries } = await start();
  await search('jazz', 'rock');
  await session.settings.set(saveHistorySetting, false);
  const commits = jest.fn();
  session.database.commits.subscribe(commits);
  await search('lofi', 'jazz');
  expect(commits).not.toHaveBeenCalled();
  expect(await queries()).toEqual(['rock', 'jazz']);
});

test('undoing a delete puts entries back in place, without doubling one searched for since', async () => {
  const { session, search, entries, queries } = await start();
  await search('a', 'b', 'c');
  const deleted = (await entries()).slice(1);
  await session.store.write(deleteEntries, deleted);
  await search('A');
  await session.store.write(restoreEntries, deleted);
  expect(await queries()).toEqual(['A', 'c', 'b']);
});

test('each user has their own history', async () => {
  const { app, session, search } = await start();
  await search('mine');
  await session.switchUser(await session.database.write((db) => createGuest(db, 0)));
  expect(await app.session.get()?.store.read(listHistory)).toEqual([]);
});
