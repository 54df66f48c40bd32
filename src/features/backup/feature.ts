import type { Feature } from '@/core/feature';

export const backup: Feature = {};
