import type { Unsubscribe } from '@/domain/emitter';

/** Nothing can be shared to a page. Links are pasted into Search. */
export function watchIncoming(): Unsubscribe {
  return () => undefined;
}
