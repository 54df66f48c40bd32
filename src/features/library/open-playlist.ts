import { goTo } from '@/core/navigation';
import { readAhead } from '@/core/read-ahead';
import type { Session } from '@/core/session';
import { listPlaylists } from './data/summaries';
import { firstEntries } from './use-entries';

export function openPlaylist({ store }: Session, id: string): void {
  const queries = [store.live(listPlaylists, { id }), firstEntries(store, id)];
  readAhead(queries, () => goTo('Playlist', { id }));
}
