import type { Feature } from '@/core/feature';

declare module '@/core/navigation' {
  interface Routes {
    Library: undefined;
    Playlist: { id: string };
  }
}

export const library: Feature = {};
