import type { Feature } from '@/core/feature';
import { RecommendationsScreen } from './RecommendationsScreen';
import { RecommendedShelf } from './RecommendedShelf';

declare module '@/core/navigation' {
  interface Routes {
    Recommendations: undefined;
  }
}

export const recommendations: Feature = {
  screens: {
    Recommendations: {
      component: RecommendationsScreen,
      path: 'recommendations',
      title: 'Recommendations',
    },
  },
  homeShelves: [{ order: 30, component: RecommendedShelf }],
};
