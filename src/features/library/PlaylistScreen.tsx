import ListMusic from 'lucide-react-native/icons/list-music';
import { useMemo, type ReactElement } from 'react';
import { useQuery } from '@/core/hooks';
import { goTo, type ScreenProps } from '@/core/navigation';
import { useSession } from '@/core/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/states';
import { playlistSource } from './data/sources';
import { listPlaylists } from './data/summaries';
import { Gone } from './Gone';
import { ListScreen } from './ListScreen';
import { playlistActions } from './playlist-actions';

export function PlaylistScreen({ route, navigation }: ScreenProps<'Playlist'>): ReactElement {
  const { id } = route.params;
  const session = useSession();
  const source = useMemo(() => playlistSource(id), [id]);
  const { data, failure } = useQuery(listPlaylists, { id });
  const playlist = data?.[0];
  if (data && !playlist) return <Gone title="Playlist" />;
  return (
    <ListScreen
      title="Playlist"
      source={source}
      summary={{ data: playlist, failure }}
      menu={() => (playlist ? playlistActions(session, playlist, () => navigation.goBack()) : [])}
      empty={
        <EmptyState
          icon={ListMusic}
          title="No songs yet"
          hint="Choose Add to playlist in any song's menu."
        >
          <Button label="Find songs" kind="primary" onPress={() => goTo('Search')} />
        </EmptyState>
      }
    />
  );
}
