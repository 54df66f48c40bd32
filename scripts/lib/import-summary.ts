import type { Track } from '@/domain/track';
import type { Found } from '@/features/import/readers/found';

type Summary =
  | { tracks: Pick<Track, 'title' | 'artist'>[] }
  | { playlists: { name: string | null; videoIds: string[] }[]; channelIds: string[] };

/** What was found in a file, without the details. */
export function summarize({ playlists, creators }: Found): Summary {
  const tracks = playlists.flatMap((playlist) => playlist.tracks);
  if (tracks.length > 0) return { tracks: tracks.map(({ title, artist }) => ({ title, artist })) };
  return {
    playlists: playlists.map(({ name, videos }) => ({
      name,
      videoIds: videos.map(({ videoId }) => videoId),
    })),
    channelIds: [...creators.keys()],
  };
}
