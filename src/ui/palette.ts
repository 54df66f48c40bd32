import { getContrast, mix, toHex } from 'color2k';

export type Scheme = 'light' | 'dark';

export const DEFAULT_ACCENT = '#ffb020';

const NEUTRALS = {
  light: {
    ground: '#eceef0',
    panel: '#f9fafb',
    well: '#dde0e4',
    line: '#c6cad0',
    text: '#15181b',
    muted: '#50575f',
    danger: '#a8221a',
  },
  dark: {
    ground: '#131517',
    panel: '#1d2023',
    well: '#292d31',
    line: '#363b40',
    text: '#eef0f2',
    muted: '#a3aab2',
    danger: '#ff8f85',
  },
};

export type Palette = (typeof NEUTRALS)[Scheme] & {
  accent: string;
  onAccent: string;
  /** The accent, moved toward the text colour until it can be read on every surface. */
  accentText: string;
  scrim: string;
};

const AA_CONTRAST = 4.5;

export function createPalette(scheme: Scheme, accent: string): Palette {
  const neutrals = NEUTRALS[scheme];
  const extreme = scheme === 'light' ? '#000000' : '#ffffff';
  let accentText = accent;
  // The well is the surface nearest to the text colour.
  for (let share = 0.02; getContrast(accentText, neutrals.well) < AA_CONTRAST; share += 0.02) {
    accentText = toHex(mix(accent, extreme, share));
  }
  const onAccent =
    getContrast(accent, '#000000') >= getContrast(accent, '#ffffff') ? '#000000' : '#ffffff';
  return { ...neutrals, accent, onAccent, accentText, scrim: 'rgba(0, 0, 0, 0.55)' };
}
