import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSlot } from '@/core/feature';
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
  return (
    <Screen scrolls>
      <View style={styles.header}>
        <Wordmark />
      </View>
      <View role="navigation" style={styles.keys}>
        {destinations.map(({ label, icon, open }, index) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={open}
            style={[styles.key, index === 0 && styles.lit]}
          >
            <Icon glyph={icon} tone={index === 0 ? 'onAccent' : 'text'} />
            <Text variant="legend" tone={index === 0 ? 'onAccent' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {shelves.map(({ order, component: Shelf }) => (
        <Shelf key={order} />
      ))}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { minHeight: 64, justifyContent: 'center', paddingHorizontal: space.lg },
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
    minWidth: '32%',
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    backgroundColor: colors.panel,
  },
  lit: { backgroundColor: colors.accent },
}));
