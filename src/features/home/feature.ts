import type { Feature } from '@/core/feature';
import { HomeScreen } from './HomeScreen';

export const home: Feature = {
  screens: { Home: { component: HomeScreen, path: '', title: 'Home' } },
};
