import { useNavigation } from '@react-navigation/native';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import { countOf } from '@/domain/text';
import { artworkUrl, type Video } from '@/domain/video';
import { saveAsPlaylist } from '@/features/library';
import { playList, queueList } from '@/features/queue';
import type { RemotePlaylist } from '@/services/catalogue/catalogue';
import { Artwork } from '@/ui/Artwork';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { attempt } from '@/ui/Toast';
import { everyVideo } from './whole-playlist';

interface Props {
  playlist: RemotePlaylist;
  /** Those that have been fetched. */
  videos: readonly Video[];
  hasMore: boolean;
  onPlay(): void;
}

export function RemotePlaylistHeader({ playlist, videos, hasMore, onPlay }: Props): ReactElement {
  const session = useSession();
  const navigation = useNavigation();
  const [fetched, setFetched] = useState<number | null>(null);
  const [cover] = videos;

  function withEveryVideo(use: (all: Video[]) => unknown): void {
    attempt(async () => {
      const all = await everyVideo(playlist.page, setFetched).finally(() => setFetched(null));
      if (navigation.isFocused()) await use(all);
    });
  }

  const count = `${hasMore ? 'Over ' : ''}${countOf(videos.length, 'video')}`;
  const key = { disabled: fetched !== null, style: styles.key };
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Artwork url={cover ? artworkUrl(cover) : null} style={styles.cover} />
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={3}>
            {playlist.title}
          </Text>
          <Text aria-live="polite" variant="detail" tone="muted">
            {fetched === null ? count : `Fetching the rest: ${countOf(fetched, 'video')} so far`}
          </Text>
        </View>
      </View>
      {cover && (
        <View style={styles.keys}>
          <Button label="Play all" kind="primary" icon={Play} onPress={onPlay} {...key} />
          <Button
            label="Shuffle"
            icon={Shuffle}
            onPress={() => withEveryVideo((all) => playList(session, all, { shuffle: true }))}
            {...key}
          />
          <Button
            label="Save to Library"
            icon={ListPlus}
            onPress={() => withEveryVideo((all) => saveAsPlaylist(session, all, playlist.title))}
            {...key}
          />
          <Button
            label="Add all to queue"
            icon={ListEnd}
            onPress={() => withEveryVideo((all) => queueList(session, all))}
            {...key}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  cover: { width: 96, height: 96 },
  texts: { flex: 1, gap: space.xs },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: { flexGrow: 1, flexBasis: '40%' },
});
