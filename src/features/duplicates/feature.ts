import type { Feature } from '@/core/feature';

declare module '@/core/navigation' {
  interface Routes {
    /** Checks the whole library where no playlist is given. */
    Duplicates: { playlistId?: string } | undefined;
  }
}

export const duplicates: Feature = {};
