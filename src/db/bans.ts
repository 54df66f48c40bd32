import { isBanned } from '@/domain/bans';
import type { Video } from '@/domain/video';
import type { Scope } from './user-store';

export async function bannedCreatorIds({ db, userId }: Scope): Promise<Set<string>> {
  const rows = await db
    .selectFrom('bans')
    .select('creator_id')
    .where('user_id', '=', userId)
    .execute();
  return new Set(rows.map((row) => row.creator_id));
}

export async function withoutBanned<Item extends Video>(
  scope: Scope,
  videos: readonly Item[],
): Promise<Item[]> {
  const bannedIds = await bannedCreatorIds(scope);
  return videos.filter((video) => !isBanned(video, bannedIds));
}
