import { createContext, useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Dots } from './Dots';
import { TOUCH_TARGET } from './theme';
import type { DragControls } from './use-row-drag';

export const DragRowContext = createContext<{
  item: unknown;
  index: number;
  controls: DragControls<unknown>;
} | null>(null);

const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };
const GRIP = <Dots shape="grip" />;

/** Moves the `ReorderList` row that it is in: by drag, by arrow key or by screen reader. */
export function DragHandle({ label }: { label: string }): ReactElement | null {
  const row = useContext(DragRowContext);
  if (!row) return null;
  const { item, index, controls } = row;

  function onKeyDown(event: KeyboardEvent): void {
    const by = KEY_STEPS[event.key];
    if (!by) return;
    event.preventDefault();
    controls.step(item, index, by);
  }

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={label}
      aria-valuenow={index + 1}
      aria-valuetext={`Position ${index + 1}`}
      accessibilityActions={[
        { name: 'decrement', label: 'Move up' },
        { name: 'increment', label: 'Move down' },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        controls.step(item, index, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...(Platform.OS === 'web' ? ({ onKeyDown } as object) : null)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        controls.start(item, index, nativeEvent.pageY);
        // Keeps the scroll view on Android from taking the gesture.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => controls.follow(nativeEvent.pageY)}
      onResponderRelease={controls.drop}
      onResponderTerminate={controls.cancel}
      style={styles.handle}
    >
      {GRIP}
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
    ...(Platform.OS === 'web' ? ({ touchAction: 'none', cursor: 'grab' } as object) : null),
  } as ViewStyle,
});
