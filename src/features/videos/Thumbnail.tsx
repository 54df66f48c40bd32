import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { formatClock } from '@/domain/time';
import { artworkUrl, type Video } from '@/domain/video';
import { Artwork } from '@/ui/Artwork';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

interface Props {
  video: Video;
  /** Gives its width. */
  style: StyleProp<ViewStyle>;
  progress?: number;
  isDimmed?: boolean;
  isPlayed?: boolean;
}

export function badgeOf({ isLive, durationSec }: Video): string | false {
  return isLive ? 'LIVE' : durationSec !== null && formatClock(durationSec);
}

export function Thumbnail({ video, style, progress, isDimmed, isPlayed }: Props): ReactElement {
  const styles = useStyles();
  const badge = badgeOf(video);
  return (
    <Artwork url={artworkUrl(video)} style={[styles.picture, style, isDimmed && styles.dimmed]}>
      {isPlayed && (
        <View style={styles.veil}>
          <Text variant="legend" maxFontSizeMultiplier={1.3} style={styles.played}>
            Played
          </Text>
        </View>
      )}
      {badge && !isDimmed && (
        <Text
          variant="figure"
          maxFontSizeMultiplier={1.3}
          style={[styles.badge, video.isLive && styles.live]}
        >
          {badge}
        </Text>
      )}
      {progress ? (
        <View style={styles.track}>
          <View style={[styles.heard, { width: `${progress * 100}%` }]} />
        </View>
      ) : null}
    </Artwork>
  );
}

// Badges sit on pictures, so they are the same in every theme.
const useStyles = themedStyles((colors) => ({
  picture: { aspectRatio: 16 / 9 },
  dimmed: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 4,
    paddingHorizontal: 4,
    borderRadius: 2,
    fontSize: 12,
    lineHeight: 16,
    color: '#ffffff',
    backgroundColor: '#131517',
  },
  veil: { flex: 1, paddingHorizontal: 6, paddingTop: 3, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  played: { fontSize: 12, color: '#ffffff' },
  live: { backgroundColor: '#c4261d' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.scrim,
  },
  heard: { height: 3, backgroundColor: colors.accent },
}));
