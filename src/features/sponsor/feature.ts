import type { Feature } from '@/core/feature';

export const sponsor: Feature = {};
