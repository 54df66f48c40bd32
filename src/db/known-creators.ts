import { sql } from 'kysely';
import type { Creator } from '@/domain/video';
import type { Scope } from './user-store';

/** A stored creator, with what the user has decided about them. */
export interface KnownCreator extends Creator {
  isFollowed: boolean;
  isBanned: boolean;
  speed: number | null;
}

type Row = Creator & { followedAt: number | null; bannedAt: number | null; speed: number | null };

/** The followed creators, the banned ones, or those with the given ids, by name. */
export async function knownCreators(
  { db, userId }: Scope,
  which: 'followed' | 'banned' | readonly string[],
): Promise<KnownCreator[]> {
  const condition =
    which === 'followed'
      ? sql`followed_at is not null`
      : which === 'banned'
        ? sql`banned_at is not null`
        : sql`creator_id in (select value from json_each(${JSON.stringify(which)}))`;
  const { rows } = await sql<Row>`
    select creator_id as creatorId, name, avatar_url as avatarUrl, speed,
      followed_at as followedAt, banned_at as bannedAt
    from creators
    left join follows using (user_id, creator_id)
    left join bans using (user_id, creator_id)
    left join creator_speeds using (user_id, creator_id)
    where user_id = ${userId} and ${condition}
    order by name collate nocase
  `.execute(db);
  return rows.map(({ followedAt, bannedAt, ...creator }) => ({
    ...creator,
    isFollowed: followedAt !== null,
    isBanned: bannedAt !== null,
  }));
}
