import type { Video } from '@/domain/video';

export interface Stream {
  url: string;
  container: 'hls' | 'file';
  hasPicture: boolean;
}

export interface StreamChoice {
  picture: boolean;
  quality: 'high' | 'low';
}

/** What a player reply says about a video, beyond what a list row does. */
export interface VideoDetails {
  video: Video;
  description: string;
  /** How far above YouTube's reference level the sound is. */
  loudnessDb: number | null;
}

export interface ResolvedVideo extends VideoDetails {
  expiresInSec: number;
  stream(choice: StreamChoice): Promise<Stream>;
}

export interface StreamResolver {
  /** Fails with the reason why a video cannot be played, or `refused`. */
  resolve(videoId: string): Promise<ResolvedVideo>;
}
