import * as v from 'valibot';
import { isPlaylistId } from '@/domain/links';
import { createVideo, type Video } from '@/domain/video';
import { NOT_A_PLAYLIST, NOT_A_VIDEO, requireCount, type Found } from './found';
import { creatorIdsOf, videoIdOf } from './ids';
import { Detail, listAt, Seconds } from './json-fields';

const PlaylistSchema = v.object({
  /** Piped and LibreTube's export. */
  name: Detail,
  /** Invidious. */
  title: Detail,
  /** FreeTube. */
  playlistName: Detail,
  /** LibreTube's full backup. */
  playlist: v.fallback(v.object({ name: Detail }), { name: '' }),
  videos: v.array(v.unknown()),
});

/** FreeTube says author and lengthSeconds, where LibreTube says uploader and duration. */
const VideoSchema = v.object({
  videoId: Detail,
  url: Detail,
  title: Detail,
  author: Detail,
  authorId: Detail,
  lengthSeconds: Seconds,
  uploader: Detail,
  uploaderUrl: Detail,
  duration: Seconds,
});

const BookmarkSchema = v.object({ playlistId: Detail, playlistName: Detail });

function readVideo(entry: unknown, found: Found): Video[] {
  if (typeof entry === 'string') {
    const videoId = videoIdOf(entry);
    if (!videoId) found.leaveOut(entry, NOT_A_VIDEO);
    return videoId ? [createVideo({ videoId })] : [];
  }
  const facts = v.parse(VideoSchema, Object(entry));
  const videoId = videoIdOf(facts.videoId || facts.url);
  if (!videoId) {
    found.leaveOut(facts.title || facts.videoId || facts.url, NOT_A_VIDEO);
    return [];
  }
  return [
    createVideo({
      videoId,
      title: facts.title,
      creatorName: facts.author || facts.uploader,
      creatorIds: creatorIdsOf(facts.authorId || facts.uploaderUrl),
      durationSec: facts.lengthSeconds || facts.duration,
    }),
  ];
}

/** Playlists of Piped, LibreTube, Invidious and FreeTube: each is a name and a list of `videos`. */
export function readJsonPlaylists(
  record: Record<string, unknown>,
  fileName: string,
  found: Found,
): void {
  const entries =
    'playlistName' in record ? [record] : listAt(record, 'playlists', 'localPlaylists');
  entries.forEach((entry, index) => {
    const parsed = v.safeParse(PlaylistSchema, entry);
    if (!parsed.success) return found.leaveOut(`Playlist ${index + 1}`, 'It has no list of videos');
    const { name, title, playlistName, playlist, videos } = parsed.output;
    requireCount(videos.length, 'items');
    found.addPlaylist({
      name: name || title || playlistName || playlist.name,
      fileName,
      videos: videos.flatMap((video) => readVideo(video, found)),
    });
  });

  for (const entry of listAt(record, 'playlistBookmarks')) {
    const { playlistId, playlistName } = v.parse(BookmarkSchema, Object(entry));
    if (isPlaylistId(playlistId)) found.addLink(playlistId, playlistName);
    else found.leaveOut(playlistName, NOT_A_PLAYLIST);
  }
}
