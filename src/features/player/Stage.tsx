import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRedux } from '@/core/redux';
import { artworkUrl, type Video } from '@/domain/video';
import { VideoSurface } from '@/playback/engines/device-player';
import { Artwork } from '@/ui/Artwork';
import { radius, space } from '@/ui/theme';

/** The artwork, or the moving picture, in whatever room the keys leave. */
export function Stage({ video }: { video: Video }): ReactElement {
  return (
    <View style={styles.stage}>
      <View style={styles.room}>
        <Picture video={video} />
      </View>
    </View>
  );
}

function Picture({ video }: { video: Video }): ReactElement {
  const view = useRedux((state) => state.playback.view);
  // The player can draw to one surface only.
  const isFocused = useIsFocused();
  if (view === 'video')
    return <View style={[styles.wide, styles.screen]}>{isFocused && <VideoSurface />}</View>;
  return (
    <Artwork
      url={artworkUrl(video, 'large')}
      style={video.thumbnailUrl ? styles.cover : styles.wide}
    />
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 72 },
  room: {
    ...StyleSheet.absoluteFill,
    bottom: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wide: { width: '100%', maxHeight: '100%', aspectRatio: 16 / 9, borderRadius: radius.key },
  cover: {
    height: '100%',
    maxHeight: 360,
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: radius.key,
  },
  screen: { overflow: 'hidden', backgroundColor: '#000000' },
});
