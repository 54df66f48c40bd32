import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from './fonts';
import { usePalette } from './theme';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'danger' | 'ground';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const color = usePalette()[tone];
  return <NativeText style={[variants[variant], { color }, style]} {...rest} />;
}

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
