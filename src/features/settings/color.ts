import { hsla, parseToHsla, toHex } from 'color2k';

/** Hue in degrees; saturation and lightness in per cent. */
export interface Hsl {
  hue: number;
  saturation: number;
  lightness: number;
}

export function hexToHsl(hex: string): Hsl {
  const [hue, saturation, lightness] = parseToHsla(hex);
  return { hue, saturation: saturation * 100, lightness: lightness * 100 };
}

export function hslToHex({ hue, saturation, lightness }: Hsl): string {
  return toHex(hsla(hue, saturation / 100, lightness / 100, 1));
}

/** Six hex digits, with or without the #, as the stored form. Null for anything else. */
export function parseHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toLowerCase()}` : null;
}
