import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Disc3 from 'lucide-react-native/icons/disc-3';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSlot } from '@/core/feature';
import { goTo } from '@/core/navigation';
import { useRedux } from '@/core/redux';
import { useSession } from '@/core/session';
import { displayTitle } from '@/domain/video';
import { useVideoMenu } from '@/features/videos';
import { Button, IconButton } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { EmptyState, FailureBanner } from '@/ui/states';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { JumpRow } from './JumpRow';
import { SeekBar } from './SeekBar';
import { Stage } from './Stage';
import { TimerReturn } from './TimerReturn';
import { Transport } from './Transport';
import { UpNext } from './UpNext';

const VIEWS = [
  { value: 'audio', label: 'Audio' },
  { value: 'video', label: 'Video' },
] as const;

export function PlayerScreen(): ReactElement {
  const { playback } = useSession();
  const { video, view, failure, capabilities } = useRedux((state) => state.playback);
  const tools = useSlot('playerTools');
  const openMenu = useVideoMenu();

  if (!video) {
    return (
      <Screen title="Player" backIcon={ChevronDown}>
        <EmptyState icon={Disc3} title="Nothing is playing">
          <Button label="Search" kind="primary" onPress={() => goTo('Search')} />
        </EmptyState>
      </Screen>
    );
  }

  // YouTube's own player is docked above every screen.
  const hasStage = capabilities?.route !== 'official';
  return (
    <Screen
      scrolls
      backIcon={ChevronDown}
      title={
        hasStage && capabilities?.audioView ? (
          <View style={styles.views}>
            <Segments
              label="View"
              options={VIEWS}
              value={view}
              onChange={(next) => playback.setView(next)}
            />
          </View>
        ) : (
          'Now playing'
        )
      }
      actions={
        <IconButton label="More actions" icon={EllipsisVertical} onPress={() => openMenu(video)} />
      }
    >
      {hasStage && (
        <View style={styles.stage}>
          <Stage video={video} />
        </View>
      )}
      {failure && <FailureBanner failure={failure} onRetry={() => playback.play()} />}
      <View style={styles.panel}>
        <TimerReturn />
        <View>
          <Text role="heading" variant="display" numberOfLines={2} style={styles.title}>
            {displayTitle(video)}
          </Text>
          <Text tone="muted" numberOfLines={1}>
            {video.creatorName}
          </Text>
        </View>
        {video.isLive ? (
          <Text variant="legend" tone="danger" style={styles.live}>
            Live
          </Text>
        ) : (
          <View>
            <SeekBar />
            <JumpRow />
          </View>
        )}
        <Transport />
        <View style={styles.keys}>
          {tools.map(({ order, component: Tool }) => (
            <Tool key={order} video={video} />
          ))}
        </View>
        <UpNext />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { width: 190, maxWidth: '100%', alignSelf: 'center' },
  stage: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  panel: { gap: space.sm, paddingHorizontal: space.xl },
  live: { textAlign: 'center', paddingVertical: space.xl },
  title: { fontSize: 26, lineHeight: 31 },
  // Wider than the panel, so that six keys fit one row on the smallest phones.
  keys: {
    marginHorizontal: -space.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
