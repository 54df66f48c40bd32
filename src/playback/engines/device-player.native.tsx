import { createVideoPlayer, isPictureInPictureSupported, VideoView } from 'expo-video';
import { createRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Decks, type Deck } from './media-player';

function createDeck(): Deck {
  const player = createVideoPlayer(null);
  // Android's default is false, whatever the documentation says.
  player.preservesPitch = true;
  player.audioMixingMode = 'doNotMix';
  player.staysActiveInBackground = true;
  return {
    player,
    replace: (source) =>
      player.replaceAsync(source && { uri: source.uri, contentType: source.contentType }),
  };
}

let decks: Decks | undefined;

export function devicePlayer(): Decks {
  return (decks ??= new Decks(createDeck));
}

const surface = createRef<VideoView>();

/** Shows the picture, filling its parent. */
export function VideoSurface(): ReactElement {
  const { active } = devicePlayer();
  const { player } = useSyncExternalStore(active.subscribe, active.get);
  return (
    <VideoView
      ref={surface}
      player={player}
      nativeControls={false}
      allowsPictureInPicture
      startsPictureInPictureAutomatically
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function canFloatPicture(): boolean {
  return surface.current !== null && isPictureInPictureSupported();
}

export async function floatPicture(): Promise<void> {
  await surface.current?.startPictureInPicture();
}
