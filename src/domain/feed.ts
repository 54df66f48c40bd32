import { countOf } from './text';
import type { Video } from './video';

const VIDEOS_PER_CREATOR = 20;

interface Dated {
  publishedAt: number;
  /** False where YouTube gave no date, so `publishedAt` only holds the video's place. */
  isDated: boolean;
}

/**
 * Dates a creator's newest uploads. "8 days ago" names another moment each time it is read, so a
 * video keeps the date that it was first given, until an exact one comes.
 */
export function settleDates(
  uploads: readonly { video: Video; publishedAt: number | null; isExactDate: boolean }[],
  known: ReadonlyMap<string, Dated>,
  now: number,
): (Dated & { video: Video })[] {
  let above = now + 1;
  return uploads.slice(0, VIDEOS_PER_CREATOR).map(({ video, publishedAt, isExactDate }) => {
    const earlier = known.get(video.videoId);
    const dated =
      isExactDate && publishedAt !== null
        ? { publishedAt, isDated: true }
        : earlier && (earlier.isDated || publishedAt === null)
          ? earlier
          : // Uploads that share one label keep the creator's own order.
            { publishedAt: Math.min(publishedAt ?? now, above - 1), isDated: publishedAt !== null };
    above = dated.publishedAt;
    return { video, publishedAt: dated.publishedAt, isDated: dated.isDated };
  });
}

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const UNITS = [
  { name: 'year', ms: 365 * DAY_MS, from: 1 },
  { name: 'month', ms: 30 * DAY_MS, from: 1 },
  { name: 'week', ms: 7 * DAY_MS, from: 2 },
  { name: 'day', ms: DAY_MS, from: 1 },
  { name: 'hour', ms: 60 * MINUTE_MS, from: 1 },
  { name: 'minute', ms: MINUTE_MS, from: 1 },
];

/** "8 days ago", in the steps that YouTube uses. */
export function formatAge(ageMs: number): string {
  const unit = UNITS.find(({ ms, from }) => ageMs >= ms * from);
  return unit ? `${countOf(Math.floor(ageMs / unit.ms), unit.name)} ago` : 'Just now';
}
