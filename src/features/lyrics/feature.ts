import type { Feature } from '@/core/feature';

export const lyrics: Feature = {};
