import type { Session } from '@/core/session';
import { removeFavorites, restoreFavorites } from '@/db/favorites';
import { countOf } from '@/domain/text';
import { offerUndo } from './undo';

export async function removeFromFavorites(
  session: Session,
  videoIds: readonly string[],
): Promise<void> {
  const removed = await session.store.write(removeFavorites, videoIds);
  const what = removed.length === 1 ? '' : ` ${countOf(removed.length, 'song')}`;
  offerUndo(session, `Removed${what} from favorites`, restoreFavorites, removed);
}
