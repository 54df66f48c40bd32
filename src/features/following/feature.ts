import type { Feature } from '@/core/feature';

declare module '@/core/navigation' {
  interface Routes {
    Creator: { creatorId: string };
  }
}

export const following: Feature = {};
