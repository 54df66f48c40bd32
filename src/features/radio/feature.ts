import type { Feature } from '@/core/feature';

export const radio: Feature = {};
