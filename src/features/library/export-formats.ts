import { videoLink } from '@/domain/links';
import { displayTitle, type Video } from '@/domain/video';

interface Exported {
  name: string;
  videos: readonly Video[];
  now: number;
}

interface Format {
  label: string;
  mimeType: string;
  write(list: Exported): string;
}

/** A spreadsheet would run a cell that starts with one of these as a formula. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function csvRow(cells: string[]): string {
  return cells
    .map((cell) => `"${FORMULA_START.test(cell) ? "'" : ''}${cell.replaceAll('"', '""')}"`)
    .join(',');
}

/** A line break in a title would start an entry of its own. */
function oneLine(text: string): string {
  return text.replace(/[\r\n\u0085\u2028\u2029]+/g, ' ');
}

/** By file extension. */
export const EXPORT_FORMATS = {
  json: {
    label: 'JSON, for this app',
    mimeType: 'application/json',
    write: ({ name, videos, now }) =>
      JSON.stringify({
        name,
        exportedAt: new Date(now).toISOString(),
        items: videos.map(({ videoId, title, creatorName }) => ({ videoId, title, creatorName })),
      }),
  },
  csv: {
    label: 'CSV, for spreadsheets',
    mimeType: 'text/csv',
    write({ videos }) {
      const rows = videos.map(({ title, creatorName, durationSec, videoId }) =>
        csvRow([title, creatorName, String(durationSec ?? ''), videoLink(videoId)]),
      );
      // Without the byte order mark, Excel does not read it as UTF-8.
      return `\ufeff${[csvRow(['Title', 'Creator', 'Seconds', 'URL']), ...rows].join('\r\n')}\r\n`;
    },
  },
  m3u: {
    label: 'M3U, for other players',
    mimeType: 'audio/x-mpegurl',
    write({ name, videos }) {
      const entries = videos.map((video) => {
        const label = [video.creatorName, displayTitle(video)].filter(Boolean).join(' - ');
        return `#EXTINF:${video.durationSec ?? -1},${oneLine(label)}\n${videoLink(video.videoId)}\n`;
      });
      return `#EXTM3U\n#PLAYLIST:${oneLine(name)}\n${entries.join('')}`;
    },
  },
} satisfies Record<string, Format>;
