import { sql } from 'kysely';
import type { Creator } from '@/domain/video';
import type { Scope } from './user-store';

/** Stores creators, so that other rows can refer to them. Unknown details leave known ones alone. */
export async function saveCreators(
  { db, userId }: Scope,
  creators: readonly Creator[],
): Promise<void> {
  const rows = creators.map(({ creatorId, name, avatarUrl }) => [creatorId, name, avatarUrl]);
  await sql`
    insert into creators (user_id, creator_id, name, avatar_url)
    select ${userId}, value ->> 0, value ->> 1, value ->> 2
    from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set
      name = iif(excluded.name = '', creators.name, excluded.name),
      avatar_url = coalesce(excluded.avatar_url, creators.avatar_url)
  `.execute(db);
}
