import type { Feature } from '@/core/feature';

export const duplicates: Feature = {};
