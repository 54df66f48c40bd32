import { perSession, type Session } from '@/core/session';
import { parseTitle } from '@/domain/title';
import { splitNames } from '@/domain/title-names';
import type { Video } from '@/domain/video';
import { Deezer, type DeezerArtist, type DeezerTrack } from '@/services/deezer/deezer';

export const deezerOf = perSession(({ http, clock }) => new Deezer(http, clock));

/** Names to look a video's artist up by, the likeliest first. "A & B" may be one band or two. */
export function artistNames(video: Pick<Video, 'title' | 'creatorName'>): string[] {
  const { artist, aliases, song, isOrderSure } = parseTitle(video);
  const names = [artist, splitNames(artist)[0], aliases[0], isOrderSure ? '' : song];
  return [...new Set(names)].filter((name): name is string => Boolean(name));
}

export async function findArtist(
  deezer: Deezer,
  names: string[],
): Promise<DeezerArtist | undefined> {
  for (const name of names) {
    const artist = await deezer.findArtist(name);
    if (artist) return artist;
  }
  return undefined;
}

/** Tracks by a video's artist and others like them. Empty for an artist that Deezer lacks. */
export async function tracksLike(session: Session, video: Video): Promise<DeezerTrack[]> {
  const deezer = deezerOf(session);
  const artist = await findArtist(deezer, artistNames(video));
  return artist ? deezer.radio(artist) : [];
}
