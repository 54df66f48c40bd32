import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, type ViewProps } from 'react-native';
import { Observable } from '@/domain/emitter';
import { ENTRANCE } from './theme';

const isReduced = new Observable(false);

/** Follows the phone's setting. The navigator calls it, so it is known before any entrance. */
export function useReducedMotion(): boolean {
  useEffect(() => {
    const set = (value: boolean): void => isReduced.set(value);
    void AccessibilityInfo.isReduceMotionEnabled().then(set);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', set);
    return () => listener.remove();
  }, []);
  return useSyncExternalStore(isReduced.subscribe, isReduced.get);
}

/** Fades in as it appears, and rises unless it is a backdrop. */
export function Entrance({
  rises = true,
  style,
  ...rest
}: ViewProps & { rises?: boolean }): ReactElement {
  const [shown] = useState(() => (isReduced.get() ? null : new Animated.Value(0)));
  useEffect(() => {
    if (!shown) return undefined;
    const entrance = Animated.timing(shown, {
      toValue: 1,
      duration: ENTRANCE.ms,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    entrance.start();
    return entrance.stop;
  }, [shown]);
  const [motion] = useState(() => {
    if (!shown) return null;
    const outputRange = [rises ? ENTRANCE.rise : 0, 0];
    const translateY = shown.interpolate({ inputRange: [0, 1], outputRange });
    return { opacity: shown, transform: [{ translateY }] };
  });
  return <Animated.View style={[style, motion]} {...rest} />;
}
