import type { Feature } from '@/core/feature';

export const library: Feature = {};
