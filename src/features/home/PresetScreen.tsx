import Play from 'lucide-react-native/icons/play';
import SearchX from 'lucide-react-native/icons/search-x';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/core/navigation';
import { useSession } from '@/core/session';
import { usePages } from '@/core/use-pages';
import { Failure } from '@/domain/failure';
import type { Video } from '@/domain/video';
import { playList } from '@/features/queue';
import { VideoPages } from '@/features/videos';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Inset } from '@/ui/Section';
import { EmptyState, FailureState } from '@/ui/states';
import { radius, space } from '@/ui/theme';
import { attempt } from '@/ui/Toast';
import { PresetArt } from './PresetArt';
import { PRESETS, type Preset } from './presets';

const idOf = (video: Video): string => video.videoId;

export function PresetScreen({ route }: ScreenProps<'Preset'>): ReactElement {
  const preset = PRESETS.find(({ id }) => id === route.params.id);
  return (
    <Screen title={preset?.name ?? 'Preset'}>
      {preset ? <PresetSongs preset={preset} /> : <FailureState failure={new Failure('gone')} />}
    </Screen>
  );
}

function PresetSongs({ preset }: { preset: Preset }): ReactElement {
  const session = useSession();
  const { catalogue } = session;
  const pages = usePages(
    ['preset', catalogue.capabilities.route, preset.id],
    () => catalogue.searchVideos(preset.query, 'songs'),
    idOf,
  );
  const play = (shuffle: boolean): void =>
    attempt(() => playList(session, pages.items ?? [], { shuffle }));
  return (
    <VideoPages
      pages={pages}
      header={
        <Inset>
          <View style={[styles.art, { backgroundColor: preset.ground }]}>
            <PresetArt preset={preset} height={64} />
          </View>
          <View style={styles.keys}>
            <Button
              label="Play all"
              kind="primary"
              icon={Play}
              style={styles.key}
              onPress={() => play(false)}
            />
            <Button label="Shuffle" icon={Shuffle} style={styles.key} onPress={() => play(true)} />
          </View>
        </Inset>
      }
      empty={<EmptyState icon={SearchX} title="No songs found" hint="Try another preset." />}
    />
  );
}

const styles = StyleSheet.create({
  art: { paddingVertical: space.xl, borderRadius: radius.artwork },
  keys: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  key: { flex: 1 },
});
