import type { Copy, Finding } from './check';
import type { Choice, ItemId, List, Verdicts } from './queries';

export interface Group {
  tier: 'same' | 'probable';
  list: List;
  /** What the user chooses between. A probable group shows each song's first copy. */
  options: Copy[][];
}

/** Splits options so that no part holds two videos that the user has told apart. */
function apart(options: Copy[][], verdicts: Verdicts): Copy[][][] {
  if (!options.some((copies) => copies.some(({ videoId }) => verdicts.has(videoId))))
    return [options];
  const parts: { options: Copy[][]; videoByVerdict: Map<string, string> }[] = [];
  for (const option of options) {
    const marks = option.flatMap(({ videoId }) =>
      (verdicts.get(videoId) ?? []).map((verdict) => ({ verdict, videoId })),
    );
    const fits = ({ videoByVerdict }: (typeof parts)[number]): boolean =>
      marks.every(({ verdict, videoId }) => (videoByVerdict.get(verdict) ?? videoId) === videoId);
    let part = parts.find(fits);
    if (!part) parts.push((part = { options: [], videoByVerdict: new Map() }));
    part.options.push(option);
    for (const { verdict, videoId } of marks) part.videoByVerdict.set(verdict, videoId);
  }
  return parts.map((part) => part.options);
}

/** What is left to decide, given the items that have gone and the user's verdicts. */
export function openGroups(
  findings: readonly Finding[],
  gone: ReadonlySet<ItemId>,
  verdicts: Verdicts,
): Record<Group['tier'], Group[]> {
  const same: Group[] = [];
  const probable: Group[] = [];
  for (const { list, songs } of findings) {
    const remaining: Copy[][] = [];
    for (const song of songs) {
      const copies = song.filter(({ id }) => !gone.has(id)).map((copy) => [copy]);
      for (const options of apart(copies, verdicts)) {
        if (options.length > 1) same.push({ tier: 'same', list, options });
        if (options.length > 0) remaining.push(options.flat());
      }
    }
    for (const options of apart(remaining, verdicts)) {
      if (options.length > 1) probable.push({ tier: 'probable', list, options });
    }
  }
  return { same, probable };
}

/** Keeps one of a group's options, and removes every copy of the others. */
export function keep({ options }: Group, index = 0): Choice {
  return {
    keepId: options[index]?.[0]?.id ?? 0,
    removeIds: options.flatMap((copies, at) => (at === index ? [] : copies.map(({ id }) => id))),
  };
}

/** Repeats of one video leave nothing to choose between. */
export function hasSeveralVideos({ options }: Group): boolean {
  return options.some((copies) => copies[0]?.videoId !== options[0]?.[0]?.videoId);
}

export function shownVideoIds({ options }: Group): string[] {
  return [...new Set(options.map((copies) => copies[0]?.videoId ?? ''))];
}
