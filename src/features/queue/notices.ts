import { perSession, type Session } from '@/core/session';
import { Observable } from '@/domain/emitter';
import { displayTitle } from '@/domain/video';
import type { Notice, Undo } from '@/playback/sequencer';
import { showToast } from '@/ui/Toast';

/** Brings back the hand-built queue that a list replaced. A toast alone is too easy to miss. */
export const earlierQueue = perSession(() => new Observable<Undo | null>(null));

export function announce(session: Session, notice: Notice): void {
  if (notice.type === 'replaced') {
    const undo = (): void => {
      earlierQueue(session).set(null);
      notice.undo();
    };
    earlierQueue(session).set(undo);
    showToast('Queue replaced', { label: 'Undo', run: undo });
  } else if (notice.type === 'passed-over')
    showToast(`Skipped “${displayTitle(notice.video)}”. ${notice.failure.message}`);
  else if (notice.type === 'not-saved')
    showToast(`The queue and position were not saved. ${notice.failure.message}`);
}
