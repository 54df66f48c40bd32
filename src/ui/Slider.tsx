import { memo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';
import { clamp } from '@/domain/numbers';
import { themedStyles, TOUCH_TARGET } from './theme';

interface Props {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** How far an arrow key or a screen reader moves it. */
  step: number;
  describe(value: number): string;
  /** Called while dragging, then with null. */
  onDrag?(value: number | null): void;
  onChange(value: number): void;
  /** Drawn along the track. */
  children?: ReactNode;
}

const TICKS = Array.from({ length: 41 }, (_, index) => index % 5 === 0);
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

/** A tuning scale with a needle. */
export function Slider({
  label,
  value,
  min = 0,
  max,
  step,
  describe,
  onDrag,
  onChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const frame = useRef({ left: 0, width: 1 });
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;
  const share = `${max > min ? clamp((shown - min) / (max - min), 0, 1) * 100 : 0}%` as const;

  const valueAt = ({ nativeEvent }: GestureResponderEvent): number =>
    min + clamp((nativeEvent.pageX - frame.current.left) / frame.current.width, 0, 1) * (max - min);
  const nudge = (steps: number): void => onChange(clamp(value + steps * step, min, max));
  function drag(to: number | null): void {
    setDragged(to);
    onDrag?.(to);
  }
  function onKeyDown(event: KeyboardEvent): void {
    const steps = KEY_STEPS[event.key];
    if (!steps) return;
    event.preventDefault();
    nudge(steps);
  }

  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label={label}
      aria-valuemin={Math.floor(min)}
      aria-valuemax={Math.ceil(max)}
      aria-valuenow={Math.floor(shown)}
      aria-valuetext={describe(shown)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      {...(Platform.OS === 'web' ? ({ onKeyDown } as object) : null)}
      onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(valueAt(event));
        // Keeps a scroll view on Android from taking the gesture.
        return true;
      }}
      onResponderMove={(event) => drag(valueAt(event))}
      onResponderRelease={(event) => {
        onChange(valueAt(event));
        drag(null);
      }}
      onResponderTerminate={() => drag(null)}
      style={styles.slider}
    >
      <View style={styles.scale}>
        <Ticks />
        <View style={styles.track}>
          <View style={[styles.filled, { width: share }]} />
          {children}
        </View>
        <View style={[styles.needle, { left: share }]} />
      </View>
    </View>
  );
}

const Ticks = memo(function Ticks(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ticks}>
      {TICKS.map((isMajor, index) => (
        <View key={index} style={isMajor ? styles.majorTick : styles.tick} />
      ))}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  slider: { height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  scale: { gap: 4, pointerEvents: 'none' },
  ticks: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  tick: { width: 1, height: 5, backgroundColor: colors.line },
  majorTick: { width: 1, height: 10, backgroundColor: colors.muted },
  track: { height: 5, overflow: 'hidden', backgroundColor: colors.line },
  filled: { height: '100%', backgroundColor: colors.accentText },
  needle: {
    position: 'absolute',
    top: -5,
    bottom: -6,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.accentText,
  },
}));
