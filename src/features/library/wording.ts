import { countOf, fold } from '@/domain/text';
import { displayTitle, type Video } from '@/domain/video';
import type { Totals } from './data/summaries';

/** "12 songs · 48 min", or "2,000 songs · 131 h 5 min". */
export function describeTotals({ count, durationSec }: Totals): string {
  const songs = countOf(count, 'song');
  if (durationSec === 0) return songs;
  const minutes = Math.max(1, Math.round(durationSec / 60));
  const hours = minutes >= 60 && countOf(Math.floor(minutes / 60), 'h', 'h');
  const rest = minutes % 60 > 0 && `${minutes % 60} min`;
  return `${songs} · ${[hours, rest].filter(Boolean).join(' ')}`;
}

/** A title for one video, and a count for more. */
export function describeVideos(videos: readonly Video[]): string {
  const [only] = videos;
  return only && videos.length === 1 ? displayTitle(only) : countOf(videos.length, 'song');
}

/** In alphabetical order, whatever the case and accents, with "Mix 2" before "Mix 10". */
export function byName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: fold(item.name).replace(/\d+/g, (n) => n.padStart(12, '0')) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
