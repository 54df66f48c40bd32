import Heart from 'lucide-react-native/icons/heart';
import type { Feature } from '@/core/feature';
import { goTo } from '@/core/navigation';
import { isFavorite } from '@/db/favorites';
import { FavoritesScreen } from '@/features/library';
import { favoriteAction } from './favorite-action';
import { FavoriteTool } from './FavoriteTool';

declare module '@/core/navigation' {
  interface Routes {
    Favorites: undefined;
  }
}

export const favorites: Feature = {
  screens: { Favorites: { component: FavoritesScreen, path: 'favorites', title: 'Favorites' } },
  destinations: [{ order: 40, label: 'Favorites', icon: Heart, open: () => goTo('Favorites') }],
  playerTools: [{ order: 10, component: FavoriteTool }],
  async videoActions(video, session) {
    const isOn = await session.store.read(isFavorite, video.videoId);
    return [{ order: 40, ...favoriteAction(session, video, isOn) }];
  },
};
