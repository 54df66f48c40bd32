import { goTo } from '@/core/navigation';
import type { Unsubscribe } from '@/domain/emitter';
import type { PlaybackController } from '@/playback/controller';

export const SHORTCUTS: {
  keys: string[];
  label: string;
  run(playback: PlaybackController): void;
}[] = [
  { keys: ['Space', 'K'], label: 'Play or pause', run: (playback) => playback.toggle() },
  { keys: ['J'], label: 'Back 10 seconds', run: (playback) => playback.seekBy(-10) },
  { keys: ['L'], label: 'Forward 30 seconds', run: (playback) => playback.seekBy(30) },
  { keys: ['N'], label: 'Next', run: (playback) => playback.next() },
  { keys: ['P'], label: 'Previous', run: (playback) => playback.previous() },
  { keys: ['/'], label: 'Search', run: () => goTo('Search') },
];

/** For the web. Keys are left alone where they type text or press the focused control. */
export function listenForShortcuts(playback: PlaybackController): Unsubscribe {
  function onKeyDown(event: KeyboardEvent): void {
    const key = event.key === ' ' ? 'Space' : event.key?.toUpperCase();
    const shortcut = SHORTCUTS.find(({ keys }) => keys.includes(key));
    const taken = `input, textarea, [role=dialog]${key === 'Space' ? ', button, a, [role=radio], [role=switch], [role=checkbox]' : ''}`;
    if (
      !shortcut ||
      event.ctrlKey ||
      event.metaKey ||
      event.altKey ||
      (event.target as Element).closest(taken)
    )
      return;
    event.preventDefault();
    shortcut.run(playback);
  }
  // React Native's text fields and buttons stop key events from bubbling.
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}
