import type { Feature } from '@/core/feature';

export const about: Feature = {};
