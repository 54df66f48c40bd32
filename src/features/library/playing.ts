import type { Session } from '@/core/session';
import type { Video } from '@/domain/video';
import type { ListOptions } from '@/playback/controller';

export function playList(session: Session, videos: readonly Video[], options: ListOptions): void {
  session.playback.playAll(videos, options);
}

export function queueList(session: Session, videos: readonly Video[], options: ListOptions): void {
  session.playback.enqueue(videos, options);
}
