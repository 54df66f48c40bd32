import type { Feature } from '@/core/feature';

export const recommendations: Feature = {};
