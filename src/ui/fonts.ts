import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const family = (name: string): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Barlow_400Regular'),
  medium: family('Barlow_500Medium'),
  panel: family('BarlowSemiCondensed_600SemiBold'),
};

/** A browser swaps the fonts in when they arrive, so only a phone waits. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    Barlow_400Regular,
    Barlow_500Medium,
    BarlowSemiCondensed_600SemiBold,
  })
    // The system font will do.
    .catch(() => undefined);
  if (Platform.OS !== 'web') await loading;
}
