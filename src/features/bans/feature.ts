import type { Feature } from '@/core/feature';

export const bans: Feature = {};
