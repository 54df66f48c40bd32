import { parseClock } from './time';

export interface Chapter {
  startSec: number;
  title: string;
}

const TIME = /(?<![\d:])\d{1,3}(?::[0-5]\d){1,2}(?![\d:])/g;
const STAMP = new RegExp(`[([]?${TIME.source}[)\\]]?`, 'g');
const SEPARATORS = /^[\s\-–—:|•·.]+|[\s\-–—:|•·]+$/g;
const LONGEST_LINE = 300;

/** The first run of lines whose times start at 0:00 and rise. One line alone is not a list. */
export function parseChapters(description: string, durationSec: number | null): Chapter[] {
  const chapters: Chapter[] = [];
  for (const fullLine of description.split('\n')) {
    const line = fullLine.slice(0, LONGEST_LINE);
    const startSec = parseClock(line.match(TIME)?.[0] ?? '');
    if (startSec === null || startSec >= (durationSec ?? Infinity)) continue;
    const last = chapters.at(-1);
    if (last && startSec <= last.startSec) break;
    if (!last && startSec !== 0) continue;
    const title = line.replace(STAMP, ' ').replace(/\s+/g, ' ').replace(SEPARATORS, '');
    chapters.push({ startSec, title: title || `Chapter ${chapters.length + 1}` });
  }
  return chapters.length > 1 ? chapters : [];
}

export function chapterAt(chapters: readonly Chapter[], positionSec: number): Chapter | undefined {
  return chapters.findLast(({ startSec }) => startSec <= positionSec);
}
