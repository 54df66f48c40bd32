import type { Video } from './video';

/** A ban covers every video that the creator has a part in, collaborations included. */
export function isBanned(
  video: Pick<Video, 'creatorIds'>,
  bannedIds: ReadonlySet<string>,
): boolean {
  return video.creatorIds.some((creatorId) => bannedIds.has(creatorId));
}
