import { fold } from '@/domain/text';
import { hasTimes, isTimedList, titleColumnOf, type VideoTable } from './csv-videos';
import { stemOf } from './found';
import { isTakeoutPlaylistId } from './ids';
import { bestColumn, type Row } from './table';

/** Takeout cuts file names at about this length. */
const CUT_LENGTH = 40;

/** A name with the signs that Takeout may have replaced in a file's name made alike. */
function keyOf(name: string): string {
  return name.normalize('NFC').replace(/[\s!-/:-@[-`{-~]/g, '_');
}

/** "Road trip-videos" less its last word, if that is "videos" in the language of the header. */
function withoutSuffix(stem: string, idLabel: string): string {
  const [, name, word = ''] = /^(.+)[\s-]([^\s(-]{2,})(?: ?\(\d+\))?$/.exec(stem) ?? [];
  const root = fold(word).slice(0, 4);
  const isSuffix =
    root === 'vide' ||
    (!/^id/.test(root) &&
      fold(idLabel)
        .split(/[\s-]/)
        .some((label) => label.slice(0, 4) === root || label === root.slice(0, -1)));
  return name && isSuffix ? name.replace(/ -$/, '') : stem;
}

/** The name of one of Takeout's playlist files. Null for any other table of videos. */
export function takeoutName(table: VideoTable, fileName: string): string | null {
  const stem = stemOf(fileName);
  if (!table.about) {
    const name = withoutSuffix(stem, table.header[table.column] ?? '');
    return isTimedList(table) || (name !== stem && hasTimes(table)) ? name : null;
  }
  const { header, row } = table.about;
  const labelled = titleColumnOf(header);
  // With a title the block has seven columns, in every language.
  const column = labelled < 0 && header.filter(Boolean).length === 7 ? 4 : labelled;
  return row[column] || row.find((cell) => keyOf(cell) === keyOf(stem)) || stem;
}

/** Whether Takeout could have named this file after this title. */
function isFileOf(stem: string, title: string): boolean {
  const [file, key] = [keyOf(stem), keyOf(title)];
  return (
    title !== '' &&
    (`_${file}_`.includes(`_${key}_`) || (file.length >= CUT_LENGTH && key.startsWith(file)))
  );
}

/** The titles in Takeout's playlists.csv: the column that the playlists' files are named after. */
export function titlesInIndex(rows: Row[], fileNames: string[]): string[] {
  const entries = rows.filter(([id = '']) => isTakeoutPlaylistId(id) || /^[A-Z]{2}$/.test(id));
  const stems = fileNames.map(stemOf);
  const column = bestColumn(entries, (cell) => stems.some((stem) => isFileOf(stem, cell)));
  return entries.flatMap((row) => row[column] || []);
}

/** The true title, with the signs and the end that the file's name has lost. */
export function titleOfFile(fileName: string, guess: string, titles: string[]): string {
  if (titles.includes(guess)) return guess;
  const stem = stemOf(fileName);
  const key = keyOf(guess);
  return (
    titles.find((title) => keyOf(title) === key) ??
    titles.filter((title) => isFileOf(stem, title)).sort((a, b) => b.length - a.length)[0] ??
    guess
  );
}
