import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSession } from '@/core/session';
import { displayTitle, type Video } from '@/domain/video';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Thumbnail } from './Thumbnail';
import { useRowMarks } from './use-row-marks';
import { useVideoMenu } from './use-video-menu';

const CARD_WIDTH = 156;

/** A short row of cards that runs past the edge of the screen. */
export function VideoShelf({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.shelf}
    >
      {children}
    </ScrollView>
  );
}

export function VideoCard({ video, detail }: { video: Video; detail?: string }): ReactElement {
  const { playback } = useSession();
  const openMenu = useVideoMenu();
  const { isPlaying, dimmedBecause, progress } = useRowMarks(video);
  const play = (): void => playback.playNow(video);
  return (
    <Touchable
      aria-label={`Play ${displayTitle(video)}`}
      onPress={play}
      onLongPress={() => openMenu(video, { play })}
      style={styles.card}
    >
      <Thumbnail
        video={video}
        width={CARD_WIDTH}
        progress={progress}
        isDimmed={Boolean(dimmedBecause)}
      />
      <Text
        variant="title"
        numberOfLines={2}
        tone={isPlaying ? 'accentText' : 'text'}
        style={styles.title}
      >
        {displayTitle(video)}
      </Text>
      <Text variant="detail" tone="muted" numberOfLines={1}>
        {dimmedBecause ?? detail ?? video.creatorName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: space.md, paddingHorizontal: space.lg },
  card: { width: CARD_WIDTH },
  title: { marginTop: space.sm },
});
