import { readSubscriptionTable } from './csv-subscriptions';
import {
  findVideoTable,
  isMusicLibrary,
  isTimedList,
  readVideoTable,
  type VideoTable,
} from './csv-videos';
import { stemOf, type Found } from './found';
import { readJson } from './json';
import { parseTable, requireWhole, type Table } from './table';
import { takeoutName, titleOfFile, titlesInIndex } from './takeout-names';
import { toText } from './text';
import type { Entry } from './unzip';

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

interface TableFile {
  fileName: string;
  table: Table;
  videos: VideoTable | null;
}

/** JSON is read at once. A table's name may be in another table, so it has to wait. */
async function openEntry([fileName, bytes]: Entry, found: Found): Promise<TableFile[]> {
  const { progress } = found;
  const { text, json } = await progress.stage(0.2, () => toText(bytes, progress));
  if (json === undefined) {
    const table = await progress.stage(0.9, () => parseTable(text, progress));
    return [
      {
        fileName,
        table,
        videos: await progress.stage(1, () => findVideoTable(table.rows, progress)),
      },
    ];
  }
  if (!Array.isArray(json) || json.length > 0) await readJson(json, fileName, found);
  return [];
}

/** Playlists, the music library and subscriptions. Takeout's many other tables are passed over. */
export async function readTakeout(entries: Entry[], found: Found): Promise<void> {
  const { progress } = found;
  const files: TableFile[] = [];
  await progress.stage(0.6, () =>
    progress.stages(entries, async (entry) => files.push(...(await openEntry(entry, found)))),
  );
  const listNames = files.flatMap(({ videos, fileName }) =>
    videos && isTimedList(videos) ? fileName : [],
  );
  const titles = files.flatMap(({ videos, table }) =>
    videos ? [] : titlesInIndex(table.rows, listNames),
  );

  await progress.stages(files, async ({ fileName, table, videos }) => {
    if (videos && (videos.about || isTimedList(videos) || isMusicLibrary(videos))) {
      const guess = takeoutName(videos, fileName);
      const name = guess && !videos.about ? titleOfFile(fileName, guess, titles) : guess;
      await readVideoTable(videos, { name, fileName }, found);
    } else if (videos || !(await readSubscriptionTable(table.rows, found))) {
      return;
    }
    requireWhole(table);
  });
}
