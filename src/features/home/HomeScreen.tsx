import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSlot } from '@/core/feature';
import { useObservable } from '@/core/hooks';
import { useSession } from '@/core/session';
import { Boundary } from '@/ui/Boundary';
import { Icon } from '@/ui/Icon';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { Wordmark } from '@/ui/Wordmark';

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const destinations = useSlot('destinations');
  const shelves = useSlot('homeShelves');
  const isOffline = useObservable(useSession().connection) === 'none';
  // Three keys to a row, or two where large text would not fit.
  const flexBasis = useWindowDimensions().fontScale > 1.2 ? '48%' : '32%';
  return (
    <Screen scrolls>
      <View style={styles.header}>
        <Wordmark />
        {isOffline && (
          <View style={styles.offline}>
            <Icon glyph={WifiOff} size={16} tone="muted" />
            <Text variant="legend" tone="muted">
              Offline
            </Text>
          </View>
        )}
      </View>
      <View role="navigation" style={styles.keys}>
        {destinations.map(({ label, icon, open }, index) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={open}
            style={[styles.key, { flexBasis }, index === 0 && styles.lit]}
          >
            <Icon glyph={icon} tone={index === 0 ? 'onAccent' : 'text'} />
            <Text variant="legend" tone={index === 0 ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {shelves.map(({ order, component: Shelf }) => (
        <Boundary key={order}>
          <Shelf />
        </Boundary>
      ))}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
  },
  offline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The gaps show the line colour, as between the keys of one panel.
  keys: {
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
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    backgroundColor: colors.panel,
  },
  lit: { backgroundColor: colors.accent },
}));
