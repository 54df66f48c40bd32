import { press, renderApp } from '@test/app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPlaylist } from '@/db/playlists';
import { showToast } from '@/ui/Toast';
import { createFolder } from './data/organise';
import { readContents } from './data/summaries';

test('deletions can still be undone after other toasts have covered them', async () => {
  const { store } = (await renderApp()).session;
  await act(() => store.write(createPlaylist, { name: 'Night' }));
  await act(() => store.write(createFolder, 'Empty'));
  const before = await store.read(readContents);
  await press('Library');
  for (const [name, kind] of [
    ['Night', 'playlist'],
    ['Empty', 'folder'],
  ]) {
    await press(`Actions for ${name}`);
    await press(`Delete ${kind}`);
    await screen.findByText(`Deleted ${name}`);
  }
  await screen.findByText('No playlists yet');
  await act(() => showToast('Added to queue'));
  await act(() => showToast('Skipped sponsor', { label: 'Undo', run: () => undefined }));

  for (const message of ['Skipped sponsor', 'Deleted Empty', 'Deleted Night']) {
    await screen.findByText(message);
    await press('Undo');
  }
  await waitFor(async () => expect(await store.read(readContents)).toEqual(before));
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
