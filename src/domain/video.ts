export type VideoKind = 'song' | 'video' | 'longform';

export interface Video {
  videoId: string;
  /** Empty until looked up, for an imported video. */
  title: string;
  /** The uploader first, then collaborators. Empty while unknown. */
  creatorIds: string[];
  creatorName: string;
  /** Null while unknown, and for a live stream. */
  durationSec: number | null;
  /** Null where the picture is YouTube's standard one for the id. */
  thumbnailUrl: string | null;
  kind: VideoKind;
  isLive: boolean;
}

export interface Creator {
  creatorId: string;
  name: string;
  avatarUrl: string | null;
}

export const LONGFORM_AFTER_SEC = 1200;

export function isVideoId(text: string): boolean {
  return /^[\w-]{11}$/.test(text);
}

export function isCreatorId(text: string): boolean {
  return /^UC[\w-]{22}$/.test(text);
}

type VideoFacts = Pick<Video, 'videoId'> & Partial<Omit<Video, 'kind'>> & { isSong?: boolean };

/** Builds a video from whatever a source knows about it. */
export function createVideo(facts: VideoFacts): Video {
  const durationSec = facts.durationSec ? Math.round(facts.durationSec) : null;
  const creatorName = facts.creatorName ?? '';
  const isSong = facts.isSong || creatorName.endsWith(' - Topic');
  return {
    videoId: facts.videoId,
    title: facts.title ?? '',
    creatorIds: facts.creatorIds ?? [],
    creatorName,
    durationSec,
    thumbnailUrl: facts.thumbnailUrl ?? null,
    kind: (durationSec ?? 0) > LONGFORM_AFTER_SEC ? 'longform' : isSong ? 'song' : 'video',
    isLive: facts.isLive ?? false,
  };
}

/** Adds newly fetched facts to a video, without losing its collaborators or its cover. */
export function mergeVideo(known: Video, fetched: Video): Video {
  return createVideo({
    videoId: known.videoId,
    title: fetched.title || known.title,
    creatorIds: [...new Set([...fetched.creatorIds, ...known.creatorIds])],
    creatorName: known.creatorName || fetched.creatorName,
    durationSec: fetched.durationSec ?? known.durationSec,
    thumbnailUrl: known.thumbnailUrl ?? fetched.thumbnailUrl,
    isSong: known.kind === 'song' || fetched.kind === 'song',
    isLive: fetched.isLive,
  });
}

export function displayTitle(video: Pick<Video, 'title' | 'videoId'>): string {
  return video.title || `Video ${video.videoId}`;
}

export function artworkUrl(
  video: Pick<Video, 'videoId' | 'thumbnailUrl'>,
  size: 'small' | 'large' = 'small',
): string {
  // Album covers carry their size in the address.
  if (video.thumbnailUrl) {
    return size === 'large'
      ? video.thumbnailUrl.replace(/=w\d+-h\d+/, '=w720-h720')
      : video.thumbnailUrl;
  }
  // These two sizes exist for every video.
  return `https://i.ytimg.com/vi/${video.videoId}/${size === 'large' ? 'hq' : 'mq'}default.jpg`;
}
