import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { MIGRATIONS } from '@/db/migrations';
import { openDatabase } from '@/db/open';
import { exportBackup } from '@/features/backup/format';
import { press, renderApp } from './app';
import { willPick } from './fakes/expo-document-picker';
import { setNetwork } from './fakes/expo-network';
import { databasePath } from './fakes/expo-sqlite';
import { readTables } from './stored-data';

// One file for each format that has been released. They are never edited or removed.
const fixtures = (pattern: RegExp) =>
  readdirSync('test/fixtures')
    .filter((name) => pattern.test(name))
    .map((name) => `test/fixtures/${name}`);

async function openAndClose() {
  await (await openDatabase()).close();
  return readTables(databasePath('library.db'));
}

async function expectTheLibraryOnScreen() {
  await press('Bookmarks');
  await screen.findByRole('button', { name: 'Resume at 30:43, On “hiss”' });
  await press('Back');
  await press('Following');
  await press('Creators', 'radio');
  await screen.findByText('The Sine Waves');
  await press('Back');
  await press('Library');
  await press(/^Evenings, 1 playlist/);
  await press(/^Night 🌙 夜, 4 songs/);
  const titles = ['Carrier Tone', 'Night Drive', 'Crossfade', 'Carrier Tone'];
  await waitFor(() =>
    expect(
      screen.getAllByRole('slider', { name: /^Reorder / }).map(({ props }) => props['aria-label']),
    ).toEqual(titles.map((title) => expect.stringContaining(title))),
  );
}

beforeEach(() => setNetwork('NONE'));

test('the current schema has a fixture, so a released migration cannot be edited', async () => {
  const shapeOf = (tables: ReturnType<typeof readTables>) =>
    tables.map(({ definitions }) => definitions);
  expect(shapeOf(await openAndClose())).toEqual(
    shapeOf(readTables(`test/fixtures/library-${MIGRATIONS.length}.db`)),
  );
});

test.each(fixtures(/^library-\d+\.db$/))('%s opens whole', async (file) => {
  copyFileSync(file, databasePath('library.db'));
  const opened = await openAndClose();
  for (const { name, rows } of readTables(file)) {
    expect(rows).not.toEqual([]);
    expect(opened.find((table) => table.name === name)).toMatchObject({ name, rows });
  }

  await renderApp({ asGuest: false });
  await screen.findByRole('button', { name: /^Open player, Episode 12/ });
  await expectTheLibraryOnScreen();
});

test.each(fixtures(/^backup-\d+\.json$/))('%s is restored whole', async (file) => {
  const text = readFileSync(file, 'utf8');
  const { session } = await renderApp();
  willPick('backup.json', text);
  await press('Settings');
  await press('Backup and restore');
  await press('Restore from a file');
  await press('Replace');
  await screen.findByText('Backup restored');

  const { tables } = JSON.parse(text) as { tables: Record<string, { rows: unknown[] }> };
  expect(Object.keys(tables).filter((name) => tables[name].rows.length === 0)).toEqual([]);
  expect(JSON.parse(await session.store.read(exportBackup)).tables).toMatchObject(tables);
  await press('Back');
  await press('Back');
  await expectTheLibraryOnScreen();
});
