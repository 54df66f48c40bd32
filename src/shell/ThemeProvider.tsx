import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useRedux } from '@/core/redux';
import { createPalette } from '@/ui/palette';
import { PaletteContext } from '@/ui/theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme, accent } = useRedux((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const palette = useMemo(() => createPalette(scheme, accent), [scheme, accent]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      {children}
    </PaletteContext>
  );
}
