import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSyncExternalStore } from 'react';
import type { Feature, RowMarks } from '@/core/feature';
import { goTo } from '@/core/navigation';
import { useSession } from '@/core/session';
import type { Video } from '@/domain/video';
import { showToast } from '@/ui/Toast';
import { BookmarksScreen } from './BookmarksScreen';
import { BookmarkTool } from './BookmarkTool';
import { ContinueShelf } from './ContinueShelf';

declare module '@/core/navigation' {
  interface Routes {
    Bookmarks: undefined;
  }
}

function useResumeMarks({ videoId, durationSec }: Video): RowMarks {
  const { resumePositions } = useSession().playback;
  const saved = useSyncExternalStore(resumePositions.subscribe, () => resumePositions.get(videoId));
  if (!saved || !durationSec) return {};
  if (saved.isFinished) return { isPlayed: true, progress: 1 };
  return { progress: Math.min(1, saved.positionSec / durationSec) };
}

export const bookmarks: Feature = {
  screens: { Bookmarks: { component: BookmarksScreen, path: 'bookmarks', title: 'Bookmarks' } },
  destinations: [{ order: 50, label: 'Bookmarks', icon: Bookmark, open: () => goTo('Bookmarks') }],
  homeShelves: [{ order: 10, component: ContinueShelf }],
  playerTools: [{ order: 40, component: BookmarkTool }],
  videoActions(video, { playback: { resumePositions } }) {
    const saved = resumePositions.get(video.videoId);
    const { durationSec } = video;
    if (!saved || saved.isFinished || !durationSec) return [];
    const undo = (): Promise<void> => resumePositions.save(video, saved.positionSec);
    const run = async (): Promise<void> => {
      await resumePositions.save(video, durationSec);
      showToast('Marked as played', { label: 'Undo', run: undo });
    };
    return [{ order: 45, label: 'Mark as played', icon: CircleCheck, run }];
  },
  useRowMarks: useResumeMarks,
};
