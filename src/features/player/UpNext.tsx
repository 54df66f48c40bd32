import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRedux } from '@/core/redux';
import { displayTitle } from '@/domain/video';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** The Player's last line. Toasts land here, where they cover no key. */
export function UpNext(): ReactElement {
  const { upNext, repeat } = useRedux((state) => state.playback);
  const line =
    repeat === 'one'
      ? 'This one repeats'
      : upNext
        ? `Up next: ${displayTitle(upNext)}`
        : 'Nothing follows in the queue';
  return (
    <View style={styles.line}>
      <Text variant="detail" tone="muted" numberOfLines={1} style={styles.text}>
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: '6.5%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  text: { textAlign: 'center' },
});
