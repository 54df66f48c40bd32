import { createVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MediaPlayer } from './media-player';

let shared: MediaPlayer | undefined;

export function devicePlayer(): MediaPlayer {
  shared ??= { player: createVideoPlayer(null), playsHls: true };
  return shared;
}

/** Shows the picture, filling its parent. */
export function VideoSurface(): ReactElement {
  return (
    <VideoView
      player={devicePlayer().player}
      nativeControls={false}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
