import Play from 'lucide-react-native/icons/play';
import { inOrder, useFeatures } from '@/core/feature';
import { useSession } from '@/core/session';
import { displayTitle, type Video } from '@/domain/video';
import { showActions, type SheetAction } from '@/ui/dialogs';
import { attempt } from '@/ui/Toast';

/** Play next, Add to queue and Add to playlist are keys at the head of the sheet. */
const LAST_KEY = 30;

interface MenuOptions {
  /** Without it the sheet has no Play. */
  play?(): void;
  /** Actions of the list that the video is in, such as removing it. They replace any of the same name. */
  extra?: readonly SheetAction[];
}

/** Opens the one action sheet, with what every feature offers for the video. */
export function useVideoMenu(): (video: Video, options?: MenuOptions) => void {
  const session = useSession();
  const features = useFeatures();
  return (video, { play, extra = [] } = {}) =>
    attempt(async () => {
      const offered = await Promise.all(
        features.map((feature) => feature.videoActions?.(video, session) ?? []),
      );
      const ordered = inOrder(offered.flat()).filter(
        ({ label }) => !extra.some((own) => own.label === label),
      );
      showActions({
        title: displayTitle(video),
        subtitle: video.creatorName,
        keys: ordered.filter(({ order }) => order <= LAST_KEY),
        actions: [
          ...(play ? [{ label: 'Play', icon: Play, run: play }] : []),
          ...extra,
          ...ordered.filter(({ order }) => order > LAST_KEY),
        ],
      });
    });
}
