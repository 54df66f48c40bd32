import type { Feature } from '@/core/feature';

export const speed: Feature = {};
