import { sql, type Selectable } from 'kysely';
import * as v from 'valibot';
import type { Session } from '@/core/session';
import { newId } from '@/db/ids';
import type { Schema } from '@/db/schema';
import { defineSetting } from '@/db/settings';
import type { Scope } from '@/db/user-store';

export const MOST_ENTRIES = 200;

export const saveHistorySetting = defineSetting('saveSearchHistory', v.boolean(), true);

export type SearchEntry = Selectable<Schema['search_entries']>;

export function tidyQuery(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Pinned first, then the most recent. */
export function listHistory({ db, userId }: Scope): Promise<SearchEntry[]> {
  return db
    .selectFrom('search_entries')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('pinned', 'desc')
    .orderBy('last_used_at', 'desc')
    .execute();
}

async function trim({ db, userId }: Scope): Promise<void> {
  await sql`
    delete from search_entries where pinned = 0 and id in (
      select id from search_entries where user_id = ${userId}
      order by pinned desc, last_used_at desc limit -1 offset ${MOST_ENTRIES}
    )
  `.execute(db);
}

async function saveEntry(scope: Scope, query: string): Promise<void> {
  const { db, userId, now } = scope;
  // Later than every other entry, even if the clock has been set back.
  const usedAt = sql<number>`max(${now}, coalesce((select max(last_used_at) + 1 from search_entries where user_id = ${userId}), 0))`;
  await db
    .insertInto('search_entries')
    .values({
      id: newId(),
      user_id: userId,
      query,
      query_key: query.toLowerCase(),
      pinned: 0,
      last_used_at: usedAt,
    })
    .onConflict((same) =>
      same.columns(['user_id', 'query_key']).doUpdateSet({ query, last_used_at: usedAt }),
    )
    .execute();
  await trim(scope);
}

/** The one place where a query is written, and only while the user allows it. */
export async function recordSearch({ store, settings }: Session, query: string): Promise<void> {
  if (settings.get(saveHistorySetting)) await store.write(saveEntry, tidyQuery(query));
}

export async function setPinned(
  { db, userId }: Scope,
  id: string,
  isPinned: boolean,
): Promise<void> {
  await db
    .updateTable('search_entries')
    .set({ pinned: isPinned ? 1 : 0 })
    .where('user_id', '=', userId)
    .where('id', '=', id)
    .execute();
}

export async function deleteEntries(
  { db, userId }: Scope,
  entries: readonly SearchEntry[],
): Promise<void> {
  await db
    .deleteFrom('search_entries')
    .where('user_id', '=', userId)
    .where(
      'id',
      'in',
      entries.map(({ id }) => id),
    )
    .execute();
}

/** A query that was searched for again since keeps its newer entry. */
export async function restoreEntries(scope: Scope, entries: readonly SearchEntry[]): Promise<void> {
  await scope.db
    .insertInto('search_entries')
    .values(entries)
    .onConflict((same) => same.doNothing())
    .execute();
  await trim(scope);
}
