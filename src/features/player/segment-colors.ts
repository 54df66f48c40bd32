import type { SegmentCategory } from '@/domain/segments';

/** SponsorBlock's own, which its users know. They are the same in every theme. */
export const SEGMENT_COLORS: Record<SegmentCategory, string> = {
  sponsor: '#00d400',
  selfpromo: '#ffff00',
  interaction: '#cc00ff',
  intro: '#00ffff',
  outro: '#0202ed',
  preview: '#008fd6',
  hook: '#395699',
  filler: '#7300ff',
  music_offtopic: '#ff9900',
};
