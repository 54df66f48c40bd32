import type { Session } from '@/core/session';
import { withoutBanned } from '@/db/bans';
import { rankMatches, trackKey, type Track } from '@/domain/track';
import type { Video } from '@/domain/video';
import type { SearchScope } from '@/services/catalogue/catalogue';
import { readMatch, saveMatch } from './match-cache';

async function search({ catalogue, store }: Session, track: Track): Promise<Video | null> {
  // The Data API allows 100 searches a day, so it gets one try.
  const scopes: SearchScope[] =
    catalogue.capabilities.route === 'official' ? ['all'] : ['songs', 'all'];
  for (const scope of scopes) {
    const { items } = await catalogue.searchVideos(`${track.artist} ${track.title}`, scope);
    const matches = rankMatches(track, items);
    // A banned upload is the last resort: an import keeps it, and recommendations hide it.
    const best = (await store.read(withoutBanned, matches))[0] ?? matches[0];
    if (best) return best;
  }
  return null;
}

/** The video that is this track, or null. Answers are cached, and failures are not. */
export async function matchTrack(session: Session, track: Track): Promise<Video | null> {
  const key = trackKey(track);
  const cached = await session.store.read(readMatch, key);
  if (cached !== undefined) return cached;
  const video = await search(session, track);
  await session.store.write(saveMatch, key, video);
  return video;
}
