import type { Feature } from '@/core/feature';
import { bannedCreatorIds } from '@/db/bans';
import { isBanned } from '@/domain/bans';
import { useBannedIds } from '@/features/videos';

const BANNED = { dimmedBecause: 'Banned creator' };
const UNMARKED = {};

export const bans: Feature = {
  useRowMarks: (video) => (isBanned(video, useBannedIds()) ? BANNED : UNMARKED),
  // Held open, so that a list never shows a banned row while the bans are being read.
  start: ({ store }) => store.live(bannedCreatorIds).subscribe(() => undefined),
};
