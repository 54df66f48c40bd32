import { StatusBar } from 'expo-status-bar';
import { useContext, useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useRedux } from '@/core/redux';
import { SessionContext } from '@/core/session';
import { DEFAULT_THEME } from '@/core/theme-slice';
import { createPalette } from '@/ui/palette';
import { PaletteContext } from '@/ui/theme';
import { applyWindowTheme } from '@/ui/window-theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  // Welcome belongs to nobody, so it does not keep the last user's colours.
  const isInside = useContext(SessionContext) !== null;
  const { theme, accent, isPureBlack } = useRedux((state) =>
    isInside ? state.theme : DEFAULT_THEME,
  );
  const systemScheme = useColorScheme();
  const darkScheme = isPureBlack ? 'black' : 'dark';
  const scheme = (theme === 'system' ? systemScheme : theme) === 'dark' ? darkScheme : 'light';
  const palette = useMemo(() => createPalette(scheme, accent), [scheme, accent]);

  useLayoutEffect(
    () => applyWindowTheme({ theme, darkScheme, scheme }),
    [theme, darkScheme, scheme],
  );

  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      {children}
    </PaletteContext>
  );
}
