import type { Feature } from '@/core/feature';

export const systemControls: Feature = {};
