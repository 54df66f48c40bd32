import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRedux } from '@/core/redux';
import { displayTitle } from '@/domain/video';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';

/** The Player's last line. Toasts land here, where they cover no key. */
export function UpNext(): ReactElement {
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  line: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
  text: { textAlign: 'center' },
}));
