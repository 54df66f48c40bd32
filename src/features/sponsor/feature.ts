import type { Feature } from '@/core/feature';
import { SEGMENT_NAMES } from '@/domain/segments';
import { showToast } from '@/ui/Toast';
import { SponsorSection } from './SponsorSection';

export const sponsor: Feature = {
  settingsSections: [{ group: 'Skip segments', order: 40, component: SponsorSection }],
  start: ({ playback }) =>
    playback.notices.subscribe((notice) => {
      if (notice.type !== 'skipped') return;
      showToast(`Skipped ${SEGMENT_NAMES[notice.category]}`, { label: 'Undo', run: notice.undo });
    }),
};
