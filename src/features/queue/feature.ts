import type { Feature } from '@/core/feature';

export const queue: Feature = {};
