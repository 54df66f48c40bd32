import type { Feature } from '@/core/feature';
import { ApiKeySection } from './ApiKeySection';
import { keepStoredDataFresh } from './refresh';

export const apiKey: Feature = {
  settingsSections: [{ order: 65, component: ApiKeySection }],
  start: keepStoredDataFresh,
};
