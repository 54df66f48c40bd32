import { useFeatures, type RowMarks } from '@/core/feature';
import { useRedux } from '@/core/redux';
import type { StoredVideo } from '@/db/videos';
import { failureMessage } from '@/domain/failure';
import type { Video } from '@/domain/video';

export function useRowMarks(
  video: Video & Partial<StoredVideo>,
): RowMarks & { isPlaying: boolean } {
  const isPlaying = useRedux(({ playback }) => playback.video?.videoId === video.videoId);
  const dimmedBecause = video.unplayable ? failureMessage(video.unplayable) : undefined;
  // The list of features never changes, so their hooks always run in the same order.
  const marks = useFeatures().map(({ useRowMarks: marksOf }) => marksOf?.(video));
  return Object.assign({ isPlaying, dimmedBecause }, ...marks);
}
