import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { space, themedStyles } from './theme';

const STARTS_AFTER = 12;
const DELETES_AFTER = 96;

interface Props {
  onDelete(): void;
  children: ReactNode;
}

/** A row that is deleted by a swipe to either side. Offer the same in a menu, for those who cannot swipe. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const latest = useRef(onDelete);
  useEffect(() => {
    latest.current = onDelete;
  });

  const [responder] = useState(() => {
    function settle(): void {
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(STARTS_AFTER, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_event, { dx }) => offset.setValue(dx),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_event, { dx }) => {
        if (Math.abs(dx) > DELETES_AFTER) latest.current();
        settle();
      },
    });
  });

  return (
    <View style={styles.frame} {...responder.panHandlers}>
      {isSwiping && (
        <View style={styles.behind}>
          <Icon glyph={Trash} tone="ground" />
          <Icon glyph={Trash} tone="ground" />
        </View>
      )}
      {/* A browser sends a click when the mouse is let go, which would press the row. */}
      <Animated.View
        style={[styles.row, isSwiping && styles.held, { transform: [{ translateX: offset }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    userSelect: 'none',
    ...(Platform.OS === 'web' ? ({ touchAction: 'pan-y' } as object) : null),
  } as ViewStyle,
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    backgroundColor: colors.danger,
  },
  row: { backgroundColor: colors.ground },
  held: { pointerEvents: 'none' },
}));
