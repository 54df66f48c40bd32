import { useEffect, useState } from 'react';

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
