import { useEffect, useRef, useState } from 'react';
import type { QueryState } from '@/db/user-store';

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

/** Keeps a query's last result on show while it is read with new arguments. */
export function useLastResult<Result>({ data, failure }: QueryState<Result>): QueryState<Result> {
  const last = useRef(data);
  useEffect(() => void (last.current = data ?? last.current), [data]);
  return { data: data ?? last.current, failure };
}
