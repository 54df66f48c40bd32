import type { Feature } from '@/core/feature';

declare module '@/core/navigation' {
  interface Routes {
    RemotePlaylist: { playlistId: string };
  }
}

export const links: Feature = {};
