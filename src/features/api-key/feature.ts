import type { Feature } from '@/core/feature';

export const apiKey: Feature = {};
