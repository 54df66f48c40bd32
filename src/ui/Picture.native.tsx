import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A decorative picture that covers its parent. */
export function Picture({ uri }: { uri: string }): ReactElement {
  return (
    // Memory only: pictures on disk would outlive a deleted account.
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function forgetPictures(): Promise<void> {
  await Image.clearMemoryCache();
}
