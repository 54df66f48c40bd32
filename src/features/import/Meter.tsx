import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countOf } from '@/domain/text';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';

interface Props {
  label: string;
  done: number;
  total: number;
}

/** How many songs of a long job are done. */
export function Meter({ label, done, total }: Props): ReactElement {
  const styles = useStyles();
  const figures = `${countOf(done, 'of', 'of')} ${countOf(total, 'song')}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      aria-valuetext={figures}
      style={styles.meter}
    >
      <View style={styles.texts}>
        <Text variant="title" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Text variant="figure" tone="muted">
          {figures}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.lit, { width: `${(100 * done) / Math.max(total, 1)}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  meter: { gap: space.sm },
  texts: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radius.artwork, backgroundColor: colors.well },
  lit: { height: 6, borderRadius: radius.artwork, backgroundColor: colors.accentText },
}));
