import type { ReactElement } from 'react';
import { Platform, Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { scaleText } from './font-scale';
import { fonts } from './fonts';
import { themedStyles } from './theme';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'danger' | 'ground';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

const LARGEST_SCALE: Partial<Record<keyof typeof variants, number>> = {
  display: 1.4,
  heading: 1.6,
};

/** Takes no room. Without it a page's text runs one line's last word into the next one's first. */
const WORD_BREAK = Platform.OS === 'web' ? ' ' : null;

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const tones = useTones();
  // Headings are large already. Doubled, a word would not fit a line.
  const limit = rest.maxFontSizeMultiplier ?? LARGEST_SCALE[variant];
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={limit}
        style={scaleText(
          [variants[variant], styles.shrinks, tones[tone], style],
          rest.allowFontScaling === false ? 1 : limit,
        )}
        {...rest}
      />
      {WORD_BREAK}
    </>
  );
}

// In a browser's row, text would otherwise be at least as wide as its longest word.
const styles = StyleSheet.create({ shrinks: { minWidth: 0 } });

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accentText: { color: colors.accentText },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  ground: { color: colors.ground },
}));

const variants = StyleSheet.create({
  display: { fontFamily: fonts.panel, fontSize: 30, lineHeight: 35 },
  heading: { fontFamily: fonts.panel, fontSize: 21, lineHeight: 26 },
  legend: {
    fontFamily: fonts.panel,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  key: { fontFamily: fonts.panel, fontSize: 17, lineHeight: 22, letterSpacing: 0.3 },
  title: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  figure: { fontFamily: fonts.panel, fontSize: 14, lineHeight: 18, fontVariant: ['tabular-nums'] },
});
