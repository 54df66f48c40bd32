import type { Feature } from '@/core/feature';
import { PlayerScreen } from './PlayerScreen';

declare module '@/core/navigation' {
  interface Routes {
    Player: undefined;
  }
}

export const player: Feature = {
  screens: {
    Player: {
      component: PlayerScreen,
      path: 'player',
      title: 'Player',
      options: { animation: 'slide_from_bottom' },
    },
  },
};
