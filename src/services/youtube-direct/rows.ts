import { YTNodes, type Helpers, type Misc } from 'youtubei.js';
import { Failure } from '@/domain/failure';
import { parseClock } from '@/domain/time';
import { createVideo, isCreatorId, isVideoId, type Video } from '@/domain/video';

export function creatorIdsAmong(candidates: unknown[]): string[] {
  return [...new Set(candidates)].filter(
    (id): id is string => typeof id === 'string' && isCreatorId(id),
  );
}

/** A collaboration has no id of its own, only those of its collaborators. */
function authorIds(author: Misc.Author): string[] {
  return creatorIdsAmong([
    author.id,
    ...author.collaborators.map(
      (each) => each.renderer_context?.command_context?.on_tap?.payload?.browseId,
    ),
  ]);
}

function fromVideoRow(row: YTNodes.Video): Video {
  const durationSec = parseClock(row.duration.text ?? '');
  return createVideo({
    videoId: row.video_id,
    title: row.title.text,
    creatorIds: authorIds(row.author),
    creatorName: row.author.name === 'N/A' ? '' : row.author.name.replace(/\s+/g, ' '),
    durationSec,
    isLive: durationSec === null && !row.is_upcoming && row.is_live,
  });
}

function fromSongRow(row: YTNodes.MusicResponsiveListItem): Video {
  // An artist without a page is only text, before the first bullet.
  const [byline] = (row.flex_columns[1]?.title.text ?? '').split(' • ');
  return createVideo({
    videoId: row.id ?? '',
    title: row.title,
    creatorIds: creatorIdsAmong((row.artists ?? row.authors ?? []).map((each) => each.channel_id)),
    creatorName: byline,
    durationSec: row.duration?.seconds,
    thumbnailUrl: row.thumbnails[0]?.url,
    isSong: true,
  });
}

function toVideo(node: Helpers.YTNode): Video | null {
  if (node.is(YTNodes.Video)) return fromVideoRow(node);
  if (node.is(YTNodes.MusicResponsiveListItem)) return fromSongRow(node);
  return null;
}

/** The videos among a page's rows. Shelves, channels and the like are left out. */
export function readVideos(nodes: readonly Helpers.YTNode[]): Video[] {
  const rows = nodes.flatMap((node) => toVideo(node) ?? []);
  const videos = rows.filter((video) => isVideoId(video.videoId));
  if (rows.length > 0 && videos.length === 0) throw new Failure('unreadable');
  return videos;
}
