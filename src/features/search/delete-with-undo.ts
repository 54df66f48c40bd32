import type { UserStore } from '@/db/user-store';
import { countOf } from '@/domain/text';
import { showToast } from '@/ui/Toast';
import { deleteEntries, restoreEntries, type SearchEntry } from './history';

export async function deleteWithUndo(
  store: UserStore,
  entries: readonly SearchEntry[],
): Promise<void> {
  await store.write(deleteEntries, entries);
  showToast(`Deleted ${countOf(entries.length, 'search', 'searches')}`, {
    label: 'Undo',
    run: () => store.write(restoreEntries, entries),
  });
}
