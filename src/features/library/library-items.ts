import * as v from 'valibot';
import { defineSetting } from '@/db/settings';
import { nameMatches, SEARCH_LIMIT, type Found } from './data/search';
import type { Contents, Folder, PlaylistSummary, Totals } from './data/summaries';
import { byName } from './wording';

export const orderSetting = defineSetting('libraryOrder', v.picklist(['name', 'recent']), 'name');

export type LibraryOrder = typeof orderSetting.initial;

export type LibraryItem =
  | { type: 'legend'; key: string }
  | { type: 'folder'; key: string; folder: Folder; playlists: PlaylistSummary[] }
  | { type: 'playlist'; key: string; playlist: PlaylistSummary }
  | { type: 'song'; key: string; found: Found; playlists: PlaylistSummary[] };

/** Playlists are read with the most recently changed first. */
export function inLibraryOrder({ folders, playlists }: Contents, order: LibraryOrder): Contents {
  return { folders: byName(folders), playlists: order === 'name' ? byName(playlists) : playlists };
}

export function playlistsIn({ playlists }: Contents, folderId: string | null): PlaylistSummary[] {
  return playlists.filter((playlist) => playlist.folderId === folderId);
}

export function sumTotals(playlists: readonly Totals[]): Totals {
  return {
    count: playlists.reduce((sum, { count }) => sum + count, 0),
    durationSec: playlists.reduce((sum, { durationSec }) => sum + durationSec, 0),
  };
}

export function playlistItems(playlists: readonly PlaylistSummary[]): LibraryItem[] {
  return playlists.map((playlist) => ({ type: 'playlist', key: playlist.id, playlist }));
}

function folderItems(contents: Contents, folders: readonly Folder[]): LibraryItem[] {
  return folders.map((folder) => ({
    type: 'folder',
    key: folder.id,
    folder,
    playlists: playlistsIn(contents, folder.id),
  }));
}

function group(legend: string, items: LibraryItem[]): LibraryItem[] {
  return items.length > 0 ? [{ type: 'legend', key: legend }, ...items] : [];
}

export function topItems(contents: Contents): LibraryItem[] {
  return [
    ...group('Folders', folderItems(contents, contents.folders)),
    ...group('Playlists', playlistItems(playlistsIn(contents, null))),
  ];
}

export function foundItems(contents: Contents, typed: string, songs: Found[]): LibraryItem[] {
  const matches = ({ name }: { name: string }): boolean => nameMatches(name, typed);
  const byId = new Map(contents.playlists.map((playlist) => [playlist.id, playlist]));
  const songItems = songs.slice(0, SEARCH_LIMIT).map((found): LibraryItem => ({
    type: 'song',
    key: found.video.videoId,
    found,
    playlists: found.playlistIds.flatMap((id) => byId.get(id) ?? []),
  }));
  return [
    ...group('Folders', folderItems(contents, contents.folders.filter(matches))),
    ...group('Playlists', playlistItems(contents.playlists.filter(matches))),
    ...group(songs.length > SEARCH_LIMIT ? `First ${SEARCH_LIMIT} songs` : 'Songs', songItems),
  ];
}
