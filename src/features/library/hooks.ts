import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSession } from '@/core/session';
import type { Operation, QueryState } from '@/db/user-store';

const TYPING_PAUSE_MS = 150;

/** Typed text once typing pauses, so that a long list is not searched at every letter. */
export function useSettledText(text: string): string {
  const trimmed = text.trim();
  const [settled, setSettled] = useState(trimmed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(trimmed), trimmed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [trimmed]);
  return settled;
}

/**
 * Like `useQuery`, but it rests while another screen covers this one, so that it never holds up
 * the reads of the one on top. Its last result stays until the next, also across new arguments.
 */
export function useQueryInFocus<Args extends unknown[], Result>(
  query: Operation<Args, Result>,
  ...args: Args
): QueryState<Result> {
  const { store } = useSession();
  const [state, setState] = useState(() => store.peek(query, ...args));
  const key = JSON.stringify(args);
  useFocusEffect(
    useCallback(() => {
      const live = store.live(query, ...(JSON.parse(key) as Args));
      if ('data' in live.get()) setState(live.get());
      return live.subscribe(() => setState(live.get()));
    }, [store, query, key]),
  );
  return state;
}
