import Bookmark from 'lucide-react-native/icons/bookmark';
import { useSyncExternalStore } from 'react';
import type { Feature, RowMarks } from '@/core/feature';
import { goTo } from '@/core/navigation';
import { useSession } from '@/core/session';
import type { Video } from '@/domain/video';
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
  useRowMarks: useResumeMarks,
};
