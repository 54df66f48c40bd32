import { sql } from 'kysely';
import { withoutBanned } from '@/db/bans';
import { saveCreators } from '@/db/creators';
import type { Flag } from '@/db/schema';
import type { Scope } from '@/db/user-store';
import type { FailureKind } from '@/domain/failure';
import { settleDates } from '@/domain/feed';
import type { Creator, Video } from '@/domain/video';
import type { Upload } from '@/services/catalogue/catalogue';

declare module '@/db/schema' {
  interface Schema {
    feed_checks: {
      user_id: string;
      creator_id: string;
      checked_at: number;
      failure: FailureKind | null;
    };
    feed_items: {
      user_id: string;
      creator_id: string;
      video_id: string;
      published_at: number;
      is_dated: Flag;
      fetched_at: number;
      /** JSON. */
      video: string;
    };
  }
}

export interface DatedVideo extends Video {
  publishedAt: number | null;
}

export interface FeedVideo extends DatedVideo {
  isPlayed: boolean;
}

export interface FeedCheck {
  creatorId: string;
  name: string;
  /** Null before the first refresh. */
  checkedAt: number | null;
  failure: FailureKind | null;
}

/** The newest videos of followed creators, each once, with none from banned creators. */
export async function readFeed(
  scope: Scope,
  limit: number,
  hidesPlayed: boolean,
): Promise<FeedVideo[]> {
  // Collaborations are dropped after reading, so it may take more rows to fill the list.
  for (let take = limit + 10; ; take *= 4) {
    const rows = await newestRows(scope, take, hidesPlayed);
    const distinct = new Map(rows.map((video) => [video.videoId, video]));
    const videos = await withoutBanned(scope, [...distinct.values()]);
    if (videos.length >= limit || rows.length < take) return videos.slice(0, limit);
  }
}

async function newestRows(
  { db, userId }: Scope,
  take: number,
  hidesPlayed: boolean,
): Promise<FeedVideo[]> {
  // The cross join makes SQLite walk the index by date and stop at the limit.
  const { rows } = await sql<{ video: string; publishedAt: number | null; isPlayed: Flag }>`
    select feed_items.video, iif(is_dated, published_at, null) as publishedAt,
      played_at is not null as isPlayed
    from feed_items
    cross join follows using (user_id, creator_id)
    left join plays using (user_id, video_id)
    where feed_items.user_id = ${userId} ${hidesPlayed ? sql`and played_at is null` : sql``}
    order by published_at desc, feed_items.video_id desc limit ${take}
  `.execute(db);
  return rows.map(({ video, publishedAt, isPlayed }) => ({
    ...(JSON.parse(video) as Video),
    publishedAt,
    isPlayed: isPlayed === 1,
  }));
}

/** How each followed creator's last refresh went, the longest unchecked first. */
export async function readChecks({ db, userId }: Scope): Promise<FeedCheck[]> {
  const { rows } = await sql<FeedCheck>`
    select creator_id as creatorId, name, checked_at as checkedAt, failure
    from follows
    join creators using (user_id, creator_id)
    left join feed_checks using (user_id, creator_id)
    where user_id = ${userId}
    order by checked_at, followed_at desc, name collate nocase
  `.execute(db);
  return rows;
}

export async function saveChecks(
  { db, userId, now }: Scope,
  creatorIds: readonly string[],
  failure: FailureKind | null,
): Promise<void> {
  await sql`
    replace into feed_checks (user_id, creator_id, checked_at, failure)
    select ${userId}, value, ${now}, ${failure} from json_each(${JSON.stringify(creatorIds)})
  `.execute(db);
}

/** Replaces one creator's part of the feed. */
export async function saveUploads(
  scope: Scope,
  creator: Creator,
  uploads: readonly Upload[],
): Promise<void> {
  const { db, userId, now } = scope;
  const theirs = { user_id: userId, creator_id: creator.creatorId };
  const stored = await db
    .selectFrom('feed_items')
    .select(['video_id', 'published_at', 'is_dated'])
    .where((eb) => eb.and(theirs))
    .execute();
  const known = new Map(
    stored.map((row) => [
      row.video_id,
      { publishedAt: row.published_at, isDated: row.is_dated === 1 },
    ]),
  );
  const rows = settleDates(uploads, known, now).map(({ video, publishedAt, isDated }) => [
    video.videoId,
    Math.round(publishedAt),
    Number(isDated),
    JSON.stringify(video),
  ]);
  await db
    .deleteFrom('feed_items')
    .where((eb) => eb.and(theirs))
    .execute();
  await sql`
    insert or ignore into feed_items
      (user_id, creator_id, video_id, published_at, is_dated, fetched_at, video)
    select ${userId}, ${creator.creatorId}, value ->> 0, value ->> 1, value ->> 2, ${now}, value ->> 3
    from json_each(${JSON.stringify(rows)})
  `.execute(db);
  await saveCreators(scope, [creator]);
  await saveChecks(scope, [creator.creatorId], null);
}

/** Unfollowing leaves a creator's rows for Undo. They go here, with any fetched before `cutoff`. */
export async function pruneFeed({ db, userId }: Scope, cutoff: number): Promise<void> {
  const isUnfollowed = sql`creator_id not in (select creator_id from follows where user_id = ${userId})`;
  await sql`
    delete from feed_items where user_id = ${userId} and (${isUnfollowed} or fetched_at < ${cutoff})
  `.execute(db);
  await sql`delete from feed_checks where user_id = ${userId} and ${isUnfollowed}`.execute(db);
}
