import type { Track } from '@/domain/track';
import type { Found } from './found';
import { bestColumn, blockAround, describeRow, type Block, type Row } from './table';
import { secondsOf } from './text';

const TRACK_URI = /^spotify:(?:track|local|episode):|^https:\/\/open\.spotify\.com\/track\//;
const TITLE_LABEL = /^(?:track|song)[ _]?(?:name|title)$/i;
const ARTIST_LABEL = /^artists?(?:[ _]?name)?(?:s|\(s\))?$/i;

function labelled(header: Row, label: RegExp, otherwise: number): number {
  const column = header.findIndex((cell) => label.test(cell));
  return column < 0 ? otherwise : column;
}

function findBlock(rows: Row[], uriColumn: number): Block | null {
  const at = rows.findIndex(
    (row) => labelled(row, TITLE_LABEL, -1) >= 0 && labelled(row, ARTIST_LABEL, -1) >= 0,
  );
  const header = rows[at];
  if (header) return blockAround(rows.slice(at), labelled(header, TITLE_LABEL, 0), 1);
  if (uriColumn < 0) return null;
  return blockAround(
    rows,
    uriColumn,
    rows.findIndex((row) => TRACK_URI.test(row[uriColumn] ?? '')),
  );
}

/** Exportify's two layouts. One translates its header, so the Spotify URIs give the columns too. */
export async function readTrackTable(
  rows: Row[],
  fileName: string,
  found: Found,
): Promise<boolean> {
  const uriColumn = bestColumn(rows, (cell) => TRACK_URI.test(cell));
  const block = findBlock(rows, uriColumn);
  if (!block || block.header.length === 1) return false;
  const { header, body } = block;
  const artistUriColumn = bestColumn(body, (cell) => cell.startsWith('spotify:artist:'));
  const titleColumn = labelled(header, TITLE_LABEL, uriColumn + 1);
  const artistColumn = labelled(
    header,
    ARTIST_LABEL,
    artistUriColumn < 0 ? uriColumn + 3 : artistUriColumn + 1,
  );
  const lengthColumn = labelled(header, /\(ms\)|[ _]ms$/i, -1);

  const tracks = await found.progress.collect(body, (row): Track | null => {
    const [title, artists] = [row[titleColumn], row[artistColumn]];
    if (!title || !artists || [title, artists].some((cell) => cell.startsWith('spotify:'))) {
      found.leaveOut(describeRow(row), 'It has no title or no artist');
      return null;
    }
    // The layout with artist URIs joins names with commas, and escapes those inside a name.
    const artist = artistUriColumn < 0 ? artists.replace(/; ?/g, ', ') : artists;
    // A whole number, however a spreadsheet has grouped its digits.
    const milliseconds = Number(row[lengthColumn]?.replace(/[.,]\d\d?$|\D/g, ''));
    const durationSec = secondsOf(milliseconds / 1000);
    return { title, artist: artist.replaceAll('\\,', ','), durationSec };
  });
  found.addPlaylist({ fileName, tracks });
  return true;
}
