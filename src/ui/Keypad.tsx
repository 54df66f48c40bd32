import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { useFontScale } from './font-scale';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'role'> {
  keys: readonly { label: string; icon: Glyph; isLit?: boolean; onPress(): void }[];
}

/** One panel of keys: three to a row, six in a wide window, and fewer as the text grows. */
export function Keypad({ keys, role }: Props): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const room = useWindowDimensions().width / fontScale;
  const flexBasis = room > 700 ? '16%' : room < 310 ? '48%' : '32%';
  return (
    <View role={role} style={styles.panel}>
      {keys.map(({ label, icon, isLit, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.key, { flexBasis, minWidth: 86 * fontScale }, isLit && styles.lit]}
        >
          <Icon glyph={icon} tone={isLit ? 'onAccent' : 'text'} />
          <Text variant="legend" tone={isLit ? 'onAccent' : 'text'} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The gaps show the line colour.
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    marginHorizontal: space.lg,
    overflow: 'hidden',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.line,
  },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 11,
    backgroundColor: colors.panel,
  },
  lit: { backgroundColor: colors.accent },
  label: { textAlign: 'center' },
}));
