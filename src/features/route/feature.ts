import type { Feature } from '@/core/feature';

export const route: Feature = {};
