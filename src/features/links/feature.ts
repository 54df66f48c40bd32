import type { Feature } from '@/core/feature';

export const links: Feature = {};
