import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { ENTRANCE } from './theme';

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** Fades in as it appears, and rises unless it is a backdrop. */
export function Entrance({
  rises = true,
  style,
  ...rest
}: ViewProps & { rises?: boolean }): ReactElement {
  const motion = !useReducedMotion() && (rises ? styles.rise : styles.fade);
  return <View style={[style, motion]} {...rest} />;
}

const from = (start: object): ViewStyle =>
  ({
    animationKeyframes: [{ from: start }],
    animationDuration: `${ENTRANCE.ms}ms`,
    animationTimingFunction: 'ease-out',
  }) as ViewStyle;

const styles = StyleSheet.create({
  fade: from({ opacity: 0 }),
  rise: from({ opacity: 0, transform: `translateY(${ENTRANCE.rise}px)` }),
});
