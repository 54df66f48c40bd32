import type { Feature } from '@/core/feature';

export const favorites: Feature = {};
