import { countOf } from '@/domain/text';
import type { Backup } from './format';

export function describeTime(time: number | string): string {
  return new Date(time).toLocaleString(undefined, { dateStyle: 'medium', timeStyle: 'short' });
}

export function describeContents({ rows }: Backup): string {
  const count = (table: string, noun: string): string => countOf(rows[table]?.length ?? 0, noun);
  return `${count('playlists', 'playlist')} with ${count('playlist_items', 'song')}, ${count('favorites', 'favorite')}, ${count('bookmarks', 'bookmark')} and ${count('follows', 'followed creator')}`;
}
