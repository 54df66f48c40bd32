import { Misc, Parser, type Innertube, type RawNode } from 'youtubei.js';
import { Failure } from '@/domain/failure';
import { createVideo, type Video } from '@/domain/video';
import { readRows } from './pages';
import { creditOf, toVideo } from './rows';

function fromRawRow(raw: RawNode): Video | null {
  const node = Parser.parseItem(raw);
  const video = node && toVideo(node);
  // The library's row forgets collaborators, and bans need them.
  const byline = raw.playlistPanelVideoRenderer?.longBylineText;
  return video && createVideo({ ...video, ...(byline && creditOf(new Misc.Author(byline))) });
}

/** YouTube's mix for a video. Only the mix is parsed, not the watch page around it. */
export async function radio(youtube: Innertube, videoId: string): Promise<Video[]> {
  const { data } = await youtube.actions.execute('/next', { videoId, playlistId: `RD${videoId}` });
  const watchPage = (data.contents as RawNode | undefined)?.twoColumnWatchNextResults;
  if (!watchPage) throw new Failure('unreadable');
  // Talks and some songs have no mix.
  const rows: RawNode[] = watchPage.playlist?.playlist?.contents ?? [];
  return readRows(rows, fromRawRow).filter((video) => video.videoId !== videoId);
}
