import { useEffect, useEffectEvent, useMemo } from 'react';
import type { Pages } from '@/core/use-pages';
import { isBanned } from '@/domain/bans';
import type { Video } from '@/domain/video';
import { useBannedIds } from './use-banned-ids';

/** On the official route each page spends one of the day's hundred searches. */
const MOST_EMPTY_PAGES = 3;

interface AllowedPages<Item> {
  videos: Item[];
  /** So many pages in a row had nothing to show that only the user asks for another. */
  hasGivenUp: boolean;
}

/** The rows of a remote list that are not banned. It fetches on when a page leaves none. */
export function useAllowedPages<Item extends Video>(pages: Pages<Item>): AllowedPages<Item> {
  const { items, pageStarts, isFetching } = pages;
  const bannedIds = useBannedIds();
  const { videos, emptyPages } = useMemo(() => {
    const videos = items?.filter((video) => !isBanned(video, bannedIds)) ?? [];
    const lastShown = items?.findLastIndex((video) => !isBanned(video, bannedIds)) ?? -1;
    return { videos, emptyPages: pageStarts.filter((start) => start > lastShown).length };
  }, [items, pageStarts, bannedIds]);

  const fetchOn = useEffectEvent(pages.loadMore);
  useEffect(() => {
    if (!isFetching && emptyPages > 0 && emptyPages < MOST_EMPTY_PAGES) fetchOn();
  }, [emptyPages, isFetching]);

  return { videos, hasGivenUp: emptyPages >= MOST_EMPTY_PAGES };
}
