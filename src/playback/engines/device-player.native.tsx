import { createVideoPlayer, isPictureInPictureSupported, VideoView } from 'expo-video';
import { createRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PlayerPair, type PlayerSlot } from './player-pair';

function createSlot(): PlayerSlot {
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

let players: PlayerPair | undefined;

export function devicePlayer(): PlayerPair {
  return (players ??= new PlayerPair(createSlot));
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
