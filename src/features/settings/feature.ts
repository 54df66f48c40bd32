import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { Feature } from '@/core/feature';
import { goTo } from '@/core/navigation';
import { AppearanceSection } from './AppearanceSection';
import { SettingsScreen } from './SettingsScreen';

declare module '@/core/navigation' {
  interface Routes {
    Settings: undefined;
  }
}

export const settings: Feature = {
  screens: { Settings: { component: SettingsScreen, path: 'settings', title: 'Settings' } },
  destinations: [
    { order: 60, label: 'Settings', icon: SlidersHorizontal, open: () => goTo('Settings') },
  ],
  settingsSections: [{ order: 20, component: AppearanceSection }],
};
