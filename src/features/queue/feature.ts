import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import type { Feature } from '@/core/feature';
import { showToast } from '@/ui/Toast';
import { announce } from './notices';
import { QueueScreen } from './QueueScreen';
import { QueueTool } from './QueueTool';

declare module '@/core/navigation' {
  interface Routes {
    Queue: undefined;
  }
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
  start: (session) => session.playback.notices.subscribe((notice) => announce(session, notice)),
};
