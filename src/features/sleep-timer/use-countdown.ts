import { useEffect, useReducer } from 'react';
import { useRedux } from '@/core/redux';
import { useSession } from '@/core/session';
import { formatClock } from '@/domain/time';

/** The time left as a clock, or null unless a timer is counting down. */
export function useCountdown(): string | null {
  const { clock, playback } = useSession();
  const timer = useRedux((state) => state.playback.timer);
  const endsAt = timer?.mode === 'minutes' ? timer.endsAt : null;
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (endsAt === null) return undefined;
    const interval = setInterval(() => {
      // A paused player may send no ticks, and a timer that has run out must not stay on show.
      playback.timer.check();
      redraw();
    }, 1000);
    return () => clearInterval(interval);
  }, [endsAt, playback]);
  return endsAt === null ? null : formatClock(Math.ceil((endsAt - clock()) / 1000));
}
