import { useQuery } from '@/core/hooks';
import { bannedCreatorIds } from '@/db/bans';

const NOBODY: ReadonlySet<string> = new Set();

/** Follows each ban as it is made. The bans feature keeps the query open, so it is ready at once. */
export function useBannedIds(): ReadonlySet<string> {
  return useQuery(bannedCreatorIds).data ?? NOBODY;
}
