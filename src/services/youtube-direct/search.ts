import type { Helpers, Innertube } from 'youtubei.js';
import { toFailure } from '@/domain/failure';
import type { Video } from '@/domain/video';
import type { Page } from '@/services/catalogue/catalogue';
import { readVideos } from './rows';

interface Continuable<Next> {
  has_continuation: boolean;
  getContinuation(): Promise<Next>;
}

function toPage<Next extends Continuable<Next>>(
  reply: Continuable<Next>,
  rows: readonly Helpers.YTNode[],
  rowsOf: (next: Next) => readonly Helpers.YTNode[],
): Page<Video> {
  async function next(): Promise<Page<Video>> {
    try {
      const following = await reply.getContinuation();
      return toPage(following, rowsOf(following), rowsOf);
    } catch (error) {
      // YouTube offers a page past the end, and the library throws on it.
      if (/No contents found/.test(String(error))) return { items: [], next: null };
      throw toFailure(error, 'unreadable');
    }
  }
  return { items: readVideos(rows), next: reply.has_continuation ? next : null };
}

export async function searchVideos(youtube: Innertube, query: string): Promise<Page<Video>> {
  const reply = await youtube.search(query, { type: 'video' });
  return toPage(reply, reply.results, (next) => next.results);
}

export async function searchSongs(youtube: Innertube, query: string): Promise<Page<Video>> {
  const reply = await youtube.music.search(query, { type: 'song' });
  return toPage(reply, reply.songs?.contents ?? [], (next) => next.contents?.contents ?? []);
}
