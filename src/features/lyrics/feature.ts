import type { Feature } from '@/core/feature';
import { LyricsScreen } from './LyricsScreen';
import { LyricsTool } from './LyricsTool';

declare module '@/core/navigation' {
  interface Routes {
    Lyrics: undefined;
  }
}

export const lyrics: Feature = {
  screens: { Lyrics: { component: LyricsScreen, path: 'lyrics', title: 'Lyrics' } },
  playerTools: [{ order: 50, component: LyricsTool }],
};
