import type { Session } from '@/core/session';
import type { Operation } from '@/db/user-store';
import { showToast } from '@/ui/Toast';

/** Says what was stored, with an Undo that gives `done` to `undo`. */
export function offerUndo<Done>(
  { store }: Session,
  message: string,
  undo: Operation<[Done], void>,
  done: Done,
  { isLastChance = false } = {},
): void {
  showToast(message, { label: 'Undo', run: () => store.write(undo, done), isLastChance });
}
