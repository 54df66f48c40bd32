import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { defineSetting } from '@/db/settings';
import { DEFAULT_ACCENT } from '@/ui/palette';

export const themeSetting = defineSetting(
  'theme',
  v.picklist(['system', 'light', 'dark']),
  'system',
);
export const accentSetting = defineSetting(
  'accentColor',
  v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  DEFAULT_ACCENT,
);
export const pureBlackSetting = defineSetting('pureBlack', v.boolean(), false);

export const DEFAULT_THEME = {
  theme: themeSetting.initial,
  accent: accentSetting.initial,
  isPureBlack: pureBlackSetting.initial,
};

export const themeSlice = createSlice({
  name: 'theme',
  initialState: DEFAULT_THEME,
  reducers: {
    changed(state, { payload }: PayloadAction<Partial<typeof DEFAULT_THEME>>) {
      Object.assign(state, payload);
    },
  },
});
