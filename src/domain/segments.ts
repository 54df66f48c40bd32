/** SponsorBlock's skippable categories, each with the words that follow "Skipped". */
export const SEGMENT_NAMES = {
  sponsor: 'sponsor',
  music_offtopic: 'non-music part',
  selfpromo: 'self-promotion',
  interaction: 'reminder',
  intro: 'intro',
  outro: 'outro',
  preview: 'preview',
  hook: 'greeting',
  filler: 'tangent',
} as const;

export type SegmentCategory = keyof typeof SEGMENT_NAMES;

export const SEGMENT_CATEGORIES = Object.keys(SEGMENT_NAMES) as SegmentCategory[];

export interface Segment {
  startSec: number;
  endSec: number;
  category: SegmentCategory;
  /** The video's length when the segment was submitted, where known. */
  videoDurationSec: number | null;
}
