import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useQuery } from '@/core/hooks';
import { goTo } from '@/core/navigation';
import { useSession } from '@/core/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/states';
import { FAVORITES_SOURCE } from './data/sources';
import { summariseFavorites } from './data/summaries';
import { ListScreen } from './ListScreen';
import { exportAction } from './export-action';

export function FavoritesScreen(): ReactElement {
  const session = useSession();
  return (
    <ListScreen
      title=""
      icon={Heart}
      source={FAVORITES_SOURCE}
      summary={useQuery(summariseFavorites)}
      menu={() => [exportAction(session, FAVORITES_SOURCE, 'Favorites')]}
      empty={
        <EmptyState
          icon={Heart}
          title="No favorites yet"
          hint="Choose Favorite in the Player or in any song's menu."
        >
          <Button label="Find songs" kind="primary" onPress={() => goTo('Search')} />
        </EmptyState>
      }
    />
  );
}
