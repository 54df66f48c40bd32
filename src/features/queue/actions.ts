import type { Session } from '@/core/session';
import { bannedCreatorIds, withoutBanned } from '@/db/bans';
import { isBanned } from '@/domain/bans';
import { countOf } from '@/domain/text';
import type { Video } from '@/domain/video';
import type { ListOptions } from '@/playback/controller';
import { showToast } from '@/ui/Toast';

const ALL_BANNED = 'These are all from banned creators';

/** Plays a list in place of the queue. Banned videos are left out, except the one tapped. */
export async function playList(
  { store, playback }: Session,
  videos: readonly Video[],
  options: ListOptions = {},
): Promise<void> {
  const bannedIds = await store.read(bannedCreatorIds);
  const allowed: Video[] = [];
  let startIndex: number | undefined;
  videos.forEach((video, index) => {
    if (index === options.startIndex) startIndex = allowed.length;
    else if (isBanned(video, bannedIds)) return;
    allowed.push(video);
  });
  if (allowed.length > 0) playback.playAll(allowed, { ...options, startIndex });
  else if (videos.length > 0) showToast(ALL_BANNED);
}

/** Adds a list to the queue without its banned videos, and offers Undo. */
export async function queueList(
  { store, playback }: Session,
  videos: readonly Video[],
  options: Pick<ListOptions, 'sourcePlaylistId'> = {},
): Promise<void> {
  if (videos.length === 0) return;
  const allowed = await store.read(withoutBanned, videos);
  if (allowed.length === 0) return showToast(ALL_BANNED);
  const undo = playback.enqueue(allowed, { ...options, origin: 'listed' });
  showToast(`Added ${countOf(allowed.length, 'song')} to the queue`, { label: 'Undo', run: undo });
}
