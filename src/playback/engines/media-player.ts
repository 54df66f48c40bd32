import type { VideoPlayer } from 'expo-video';

/** expo-video's player, with what this platform can do. */
export interface MediaPlayer {
  player: VideoPlayer;
  playsHls: boolean;
}
