import type { Feature } from '@/core/feature';
import { AboutScreen } from './AboutScreen';
import { AboutSection } from './AboutSection';
import { PrivacyScreen } from './PrivacyScreen';

declare module '@/core/navigation' {
  interface Routes {
    About: undefined;
    Privacy: undefined;
  }
}

export const about: Feature = {
  screens: {
    About: { component: AboutScreen, path: 'about', title: 'About' },
    Privacy: { component: PrivacyScreen, path: 'privacy', title: 'Privacy', when: 'always' },
  },
  settingsSections: [{ group: 'Help', order: 90, component: AboutSection }],
};
