import type { Feature } from '@/core/feature';

export const recentlyPlayed: Feature = {};
