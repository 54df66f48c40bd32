import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

/** The font size in the browser's settings, as a multiple of the usual 16. */
const FONT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export function useFontScale(): number {
  return FONT_SCALE;
}

/** Sizes are in pixels, which a browser leaves as they are. */
export function scaleText(style: StyleProp<TextStyle>, limit = Infinity): StyleProp<TextStyle> {
  const scale = Math.min(FONT_SCALE, limit);
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}
