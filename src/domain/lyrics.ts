export interface LyricLine {
  atSec: number;
  /** Empty for a break in the singing. */
  text: string;
}

export type Lyrics =
  | { kind: 'synced'; lines: LyricLine[] }
  | { kind: 'plain'; text: string }
  | { kind: 'instrumental' }
  | { kind: 'none' };

const STAMP = /\[(\d+):(\d\d?)(?:[.:](\d{1,3}))?\]/g;
const WORD_STAMP = /<\d+:\d\d(?:\.\d+)?>/g;

/** Reads LRC text. A line may carry several times, and lines with none are passed over. */
export function parseLrc(lrc: string): LyricLine[] {
  const offsetSec = Number(/^\[offset: *([+-]?\d+)\]/im.exec(lrc)?.[1] ?? 0) / 1000;
  return lrc
    .split(/\r\n?|\n/)
    .flatMap((line) => {
      const text = line.replace(STAMP, '').replace(WORD_STAMP, '').replace(/\s+/g, ' ').trim();
      return [...line.matchAll(STAMP)].map(([, minutes, seconds, fraction = '0']) => ({
        atSec: Math.max(0, Number(minutes) * 60 + Number(`${seconds}.${fraction}`) - offsetSec),
        text,
      }));
    })
    .sort((a, b) => a.atSec - b.atSec);
}

/** The position comes a few times a second, and a seek can land just short of its aim. */
const LEAD_SEC = 0.25;

/** The index of the line being sung, or -1 before the first. */
export function lineAt(lines: readonly LyricLine[], positionSec: number): number {
  return lines.findLastIndex(({ atSec }) => atSec <= positionSec + LEAD_SEC);
}
