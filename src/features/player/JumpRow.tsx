import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { ChapterKey } from './Chapters';

/** Moves within the item: back, forward, or by chapter. */
export function JumpRow(): ReactElement {
  return (
    <View style={styles.row}>
      <JumpKey seconds={-10} />
      <View style={styles.chapter}>
        <ChapterKey />
      </View>
      <JumpKey seconds={30} />
    </View>
  );
}

function JumpKey({ seconds }: { seconds: number }): ReactElement {
  const { playback } = useSession();
  const length = Math.abs(seconds);
  return (
    <Touchable
      aria-label={`${seconds < 0 ? 'Back' : 'Forward'} ${length} seconds`}
      onPress={() => playback.seekBy(seconds)}
      style={styles.key}
    >
      <Icon glyph={seconds < 0 ? RotateCcw : RotateCw} size={30} tone="muted" />
      <Text variant="figure" allowFontScaling={false} style={styles.length}>
        {length}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chapter: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  key: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  length: { position: 'absolute', fontSize: 11 },
});
