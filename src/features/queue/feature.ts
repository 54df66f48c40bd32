import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import type { Feature } from '@/core/feature';
import { displayTitle } from '@/domain/video';
import type { Notice } from '@/playback/controller';
import { showToast } from '@/ui/Toast';
import { QueueScreen } from './QueueScreen';
import { QueueTool } from './QueueTool';

declare module '@/core/navigation' {
  interface Routes {
    Queue: undefined;
  }
}

function announce(notice: Notice): void {
  if (notice.type === 'replaced') showToast('Queue replaced', { label: 'Undo', run: notice.undo });
  else if (notice.type === 'passed-over')
    showToast(`Skipped “${displayTitle(notice.video)}”. ${notice.failure.message}`);
  else if (notice.type === 'not-saved')
    showToast(`The queue and position were not saved. ${notice.failure.message}`);
}

export const queue: Feature = {
  screens: { Queue: { component: QueueScreen, path: 'queue', title: 'Queue' } },
  playerTools: [{ order: 60, component: QueueTool }],
  videoActions: (video, { playback }) => [
    {
      order: 10,
      label: 'Play next',
      icon: ListStart,
      run: () => showToast('Playing next', { label: 'Undo', run: playback.playNext([video]) }),
    },
    {
      order: 20,
      label: 'Add to queue',
      icon: ListEnd,
      run: () => showToast('Added to queue', { label: 'Undo', run: playback.enqueue([video]) }),
    },
  ],
  start: ({ playback }) => playback.notices.subscribe(announce),
};
