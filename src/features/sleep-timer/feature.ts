import type { Feature } from '@/core/feature';

export const sleepTimer: Feature = {};
