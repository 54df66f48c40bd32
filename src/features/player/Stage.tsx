import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRedux } from '@/core/redux';
import { artworkUrl, type Video } from '@/domain/video';
import { VideoSurface } from '@/playback/engines/device-player';
import { Artwork } from '@/ui/Artwork';
import { radius } from '@/ui/theme';

/** The artwork, or the moving picture. */
export function Stage({ video }: { video: Video }): ReactElement {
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
  wide: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.key },
  cover: {
    width: '80%',
    maxWidth: 360,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.key,
  },
  screen: { overflow: 'hidden', backgroundColor: '#000000' },
});
