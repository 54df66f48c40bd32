import type { Feature } from '@/core/feature';
import { WelcomeScreen } from './WelcomeScreen';

declare module '@/core/navigation' {
  interface Routes {
    Welcome: undefined;
  }
}

export const account: Feature = {
  screens: {
    Welcome: { component: WelcomeScreen, path: 'welcome', title: 'Welcome', when: 'outside' },
  },
};
