import type { Feature } from '@/core/feature';
import { GetStarted } from './GetStarted';
import { HomeScreen } from './HomeScreen';
import { PresetScreen } from './PresetScreen';
import { PresetShelf } from './PresetShelf';

declare module '@/core/navigation' {
  interface Routes {
    Preset: { id: string };
  }
}

export const home: Feature = {
  screens: {
    Home: { component: HomeScreen, path: '', title: 'Home' },
    Preset: { component: PresetScreen, path: 'preset/:id', title: 'Preset' },
  },
  homeShelves: [
    { order: 60, component: PresetShelf },
    { order: 70, component: GetStarted },
  ],
};
