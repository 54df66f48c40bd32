import { YTNodes, type Helpers, type Innertube, type YT, type YTMusic } from 'youtubei.js';
import type { Video } from '@/domain/video';
import type { Page } from '@/services/catalogue/catalogue';
import { fetchPage } from './pages';
import { toVideo } from './rows';

export async function search<Item>(
  youtube: Innertube,
  query: string,
  type: 'video' | 'channel' | 'playlist',
  read: (node: Helpers.YTNode) => Item | null,
): Promise<Page<Item>> {
  const { page } = await fetchPage<YT.Search, YT.Search, Item>(
    () => youtube.search(query, { type }),
    (reply) => reply.results,
    read,
  );
  return page;
}

type MoreSongs = Awaited<ReturnType<YTMusic.Search['getContinuation']>>;

function songRows(reply: YTMusic.Search | MoreSongs): Helpers.YTNode[] {
  if (!('songs' in reply)) return reply.contents?.contents ?? [];
  return (reply.contents ?? []).flatMap((section): Helpers.YTNode[] =>
    section.is(YTNodes.MusicShelf, YTNodes.ItemSection) ? section.contents : [],
  );
}

export async function searchSongs(youtube: Innertube, query: string): Promise<Page<Video>> {
  const { page } = await fetchPage<MoreSongs, YTMusic.Search, Video>(
    () => youtube.music.search(query, { type: 'song' }),
    songRows,
    toVideo,
  );
  return page;
}
