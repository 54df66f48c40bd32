import { readFileSync, writeFileSync } from 'node:fs';
import { press, renderApp, startHeadless } from '@test/app';
import { filesUnder, setDiskFull, willPickFolder } from '@test/fakes/expo-file-system';
import { databasePath } from '@test/fakes/expo-sqlite';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { sql } from 'kysely';
import { Platform } from 'react-native';
import { themeSetting } from '@/core/theme-slice';
import { appendToPlaylist, createPlaylist } from '@/db/playlists';
import { Settings } from '@/db/settings';
import type { Scope } from '@/db/user-store';
import { createVideo } from '@/domain/video';
import { vault } from '@/services/vault/device-vault';
import { offerRestore } from './actions';
import { exportBackup } from './format';
import { recoverFromSnapshots } from './recover';
import { snapshotIfDue } from './schedule';
import { eraseSnapshots, listSnapshots, readSnapshot } from './snapshots';

const DAY_MS = 24 * 3600_000;

async function addPlaylist(scope: Scope, name: string) {
  await appendToPlaylist(scope, await createPlaylist(scope, { name }), [
    createVideo({ videoId: 'aaaaaaaaaaa', title: 'A' }),
  ]);
}

const names = async ({ db }: Scope) =>
  (await db.selectFrom('playlists').select('name').execute()).map(({ name }) => name);

test('one snapshot a day is taken of a library that holds something, and five are kept', async () => {
  const { session } = await startHeadless();
  let now = Date.now();
  session.clock = () => now;
  await snapshotIfDue(session);
  expect(await listSnapshots()).toEqual([]);

  await session.store.write(addPlaylist, 'Night');
  for (let halfDays = 0; halfDays < 16; halfDays++, now += DAY_MS / 2) await snapshotIfDue(session);
  expect((await listSnapshots()).map(({ takenAt }) => (now - takenAt) / DAY_MS)).toEqual([
    1, 2, 3, 4, 5,
  ]);

  await eraseSnapshots(session.store.userId);
  expect(filesUnder(Paths.document)).toEqual([]);
});

test('a full disk is named, and leaves the earlier snapshot whole', async () => {
  const { session } = await startHeadless();
  await session.store.write(addPlaylist, 'Night');
  await snapshotIfDue(session);
  session.clock = () => Date.now() + 2 * DAY_MS;
  setDiskFull();
  await expect(snapshotIfDue(session)).rejects.toMatchObject({ kind: 'disk-full' });
  const snapshots = await listSnapshots();
  expect(snapshots).toHaveLength(1);
  expect(await readSnapshot(snapshots[0])).toContain('Night');
});

test('Replace takes a snapshot first, which brings the old library back', async () => {
  const { session } = await renderApp();
  const empty = await session.store.read(exportBackup);
  await act(() => session.store.write(addPlaylist, 'Night'));
  await act(() => void offerRestore(session, empty));
  await press('Replace');
  await screen.findByText('Backup restored');
  expect(await session.store.read(names)).toEqual([]);

  await press('Settings');
  await press('Backup and restore');
  await press(/From before a replace/);
  await press('Merge');
  await screen.findByText('Backup restored');
  expect(await session.store.read(names)).toEqual(['Night']);
});

test('a restore shows at once on screens, in settings and in resume points', async () => {
  const { session } = await renderApp();
  const { store, settings, playback } = session;
  const empty = await store.read(exportBackup);
  await act(async () => {
    await store.write(addPlaylist, 'Night');
    await settings.set(themeSetting, 'dark');
    await playback.resumePositions.save(createVideo({ videoId: 'talk', durationSec: 5000 }), 1843);
  });
  await screen.findByText('Night');
  await act(() => void offerRestore(session, empty));
  await press('Replace');
  await screen.findByText('Backup restored');
  // The toast can be drawn before the shelf has been read again.
  await waitFor(() => expect(screen.queryAllByText('Night').length).toBe(0));
  expect(settings.get(themeSetting)).toBe('system');
  expect(playback.resumePositions.get('talk')).toBeUndefined();
});

test('only Android offers a folder, and snapshots then go there too', async () => {
  const { session } = await renderApp();
  await act(() => session.store.write(addPlaylist, 'Night'));
  await press('Settings');
  await press('Backup and restore');
  expect(screen.queryAllByRole('switch', { name: 'Also save to a folder' })).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
  if (Platform.OS !== 'android') return;

  const folder = willPickFolder();
  await press('Also save to a folder', 'switch');
  await screen.findByText('Tap to restore');
  expect(await folder.list()[0].text()).toContain('Night');
});

describe.each([
  ['overwritten', 'damaged-library', (bytes: Buffer) => bytes.fill('x', 0, 2000)],
  [
    'from a newer version',
    'newer-library',
    (bytes: Buffer) => (bytes.writeUInt32BE(999, 60), bytes),
  ],
])('a database that is %s', (_name, kind, spoil) => {
  test('is left untouched, and the last snapshot comes back for the same user', async () => {
    const first = await startHeadless();
    await first.session.store.write(addPlaylist, 'Night');
    await snapshotIfDue(first.session);
    await first.stop();
    const file = databasePath('library.db');
    const spoiled = spoil(readFileSync(file));
    writeFileSync(file, spoiled);

    await expect(startHeadless()).rejects.toMatchObject({ kind });
    await recoverFromSnapshots(Date.now());
    const { session } = await startHeadless({ asGuest: false });
    expect(session.store.userId).toBe(first.session.store.userId);
    expect(await session.store.read(names)).toEqual(['Night']);
    expect(readFileSync(file).equals(spoiled)).toBe(true);
  });
});

test('recovery passes over a snapshot with a bad row', async () => {
  const first = await startHeadless();
  const { store } = first.session;
  await store.write(addPlaylist, 'Night');
  await snapshotIfDue(first.session);
  await store.write(addPlaylist, 'Day');
  const spoiled = (await store.read(exportBackup)).replace('["aaaaaaaaaaa"', '["other"');
  await vault.write(`${store.userId}.${Date.now() + DAY_MS}.daily.json`, spoiled);
  await first.stop();
  await recoverFromSnapshots(Date.now());
  const { session } = await startHeadless({ asGuest: false });
  expect(await session.store.read(names)).toEqual(['Night']);
});

test('a fault outside the file is not damage, and a failed recovery leaves it in use', async () => {
  const first = await startHeadless();
  await first.session.store.write(addPlaylist, 'Night');
  await snapshotIfDue(first.session);
  await first.session.store.write(addPlaylist, 'Since');
  await first.stop();
  jest.spyOn(Settings, 'load').mockRejectedValueOnce(new TypeError('A passing fault'));
  await expect(startHeadless()).rejects.toMatchObject({ kind: 'unexpected' });
  jest.spyOn(vault, 'read').mockRejectedValueOnce(new Error('A passing fault'));
  await expect(recoverFromSnapshots(Date.now())).rejects.toThrow('A passing fault');
  const { session } = await startHeadless({ asGuest: false });
  expect((await session.store.read(names)).sort()).toEqual(['Night', 'Since']);
});

test('an emptied file is not taken for a first start', async () => {
  const first = await startHeadless();
  await first.session.store.write(addPlaylist, 'Night');
  await snapshotIfDue(first.session);
  await first.stop();
  writeFileSync(databasePath('library.db'), '');
  await expect(startHeadless()).rejects.toMatchObject({ kind: 'damaged-library' });
});

test('the database is copied before a migration, and a failed one changes nothing', async () => {
  const first = await startHeadless();
  await first.session.store.read(({ db }) => sql`pragma user_version = 1`.execute(db));
  await first.stop();
  const before = readFileSync(databasePath('library.db'));
  await expect(startHeadless()).rejects.toThrow(/already exists/);
  expect(readFileSync(databasePath('library-before-migration.db')).equals(before)).toBe(true);
  expect(readFileSync(databasePath('library.db')).equals(before)).toBe(true);
});
