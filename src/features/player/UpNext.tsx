import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRedux } from '@/core/redux';
import { displayTitle } from '@/domain/video';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';

/** The Player's last line. Where there is room, it is tall enough that a toast on it covers no key. */
export function UpNext({ isShort }: { isShort: boolean }): ReactElement {
  const { upNext, repeat } = useRedux((state) => state.playback);
  const line =
    repeat === 'one'
      ? 'This one repeats'
      : upNext
        ? `Up next: ${displayTitle(upNext)}`
        : 'Nothing follows in the queue';
  return (
    <View style={[styles.line, !isShort && styles.tall]}>
      <Text variant="detail" tone="muted" numberOfLines={1} style={styles.text}>
        {line}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  tall: { minHeight: TOUCH_TARGET + space.md },
  text: { textAlign: 'center' },
});
