import type { Feature } from '@/core/feature';

export const following: Feature = {};
