import type { UserStore } from '@/db/user-store';
import { countOf } from '@/domain/text';
import { showToast } from '@/ui/Toast';
import { shownVideoIds, type Group } from './groups';
import { applyChoices, forgetVerdicts, markDistinct, undoChoices, type Choice } from './queries';

export async function removeDuplicates(store: UserStore, choices: Choice[]): Promise<void> {
  const removed = await store.write(applyChoices, choices);
  const count = removed.items.length + removed.favorites.length;
  // A second tap removes nothing, and must not take away the first one's Undo.
  if (count === 0) return;
  showToast(`Removed ${countOf(count, 'duplicate')}`, {
    label: 'Undo',
    run: () => store.write(undoChoices, removed),
  });
}

export async function dismissGroup(store: UserStore, group: Group): Promise<void> {
  const verdictId = await store.write(markDistinct, shownVideoIds(group));
  showToast('Marked as not duplicates', {
    label: 'Undo',
    run: () => store.write(forgetVerdicts, verdictId),
  });
}
