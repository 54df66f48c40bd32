import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import { groundOf, type WindowTheme } from './palette';

/** Themes what the system draws: the keyboard, pickers, and the window behind a transition. */
export function applyWindowTheme({ theme, scheme }: WindowTheme): void {
  Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
  // Android refuses while the app has no activity, and then there is no window to colour.
  setBackgroundColorAsync(groundOf(scheme)).catch(() => undefined);
}
