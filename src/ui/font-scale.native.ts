import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the user has asked for text to be. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text by itself. */
export const scaleText: (style: StyleProp<TextStyle>, limit?: number) => StyleProp<TextStyle> = (
  style,
) => style;
