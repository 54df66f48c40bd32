import { readSubscriptionTable } from './csv-subscriptions';
import { findVideoTable, isMusicLibrary, isTimedList, readVideoTable } from './csv-videos';
import { stemOf, type Found } from './found';
import { readJson } from './json';
import { parseTable, requireWhole } from './table';
import { takeoutName, titleOfFile, titlesInIndex } from './takeout-names';
import { decode, parseJson } from './text';

const OTHER_FOLDERS = /\/(?:history|comments|live chats|video metadata|channels|videos)\/[^/]*$/i;

export function isTakeoutPath(path: string): boolean {
  return /(?:^|\/)YouTube[^/]*\/[^/]+\//.test(path);
}

/** Folders have translated names, so any table may matter. JSON, such as the history, rarely does. */
export function mattersInTakeout(path: string): boolean {
  if (!isTakeoutPath(path) || OTHER_FOLDERS.test(path)) return false;
  const folder = path.split('/').at(-2)?.toLowerCase();
  const isOldJson =
    /\.json$/i.test(path) && (folder === 'playlists' || folder === stemOf(path).toLowerCase());
  return isOldJson || /\.csv$/i.test(path);
}

/** Playlists, the music library and subscriptions. Takeout's many other tables are passed over. */
export function readTakeout(entries: [path: string, bytes: Uint8Array][], found: Found): void {
  const files = entries.flatMap(([fileName, bytes]) => {
    const text = decode(bytes);
    const json = parseJson(text);
    if (json === undefined) {
      const table = parseTable(text);
      return [{ fileName, table, videos: findVideoTable(table.rows) }];
    }
    if (!Array.isArray(json) || json.length > 0) readJson(json, fileName, found);
    return [];
  });
  const listNames = files.flatMap(({ videos, fileName }) =>
    videos && isTimedList(videos) ? fileName : [],
  );
  const titles = files.flatMap(({ videos, table }) =>
    videos ? [] : titlesInIndex(table.rows, listNames),
  );

  for (const { fileName, table, videos } of files) {
    if (videos && (videos.about || isTimedList(videos) || isMusicLibrary(videos))) {
      const guess = takeoutName(videos, fileName);
      const name = guess && !videos.about ? titleOfFile(fileName, guess, titles) : guess;
      readVideoTable(videos, { name, fileName }, found);
    } else if (videos || !readSubscriptionTable(table.rows, found)) {
      continue;
    }
    requireWhole(table);
  }
}
