import type { Feature } from '@/core/feature';

export const bookmarks: Feature = {};
