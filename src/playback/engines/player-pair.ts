import type { VideoPlayer } from 'expo-video';
import { Observable } from '@/domain/emitter';

export interface MediaSource {
  uri: string;
  contentType: 'hls' | 'progressive';
  hasPicture: boolean;
  startSec: number;
}

/** One of expo-video's players, with this platform's way of loading it. */
export interface PlayerSlot {
  player: VideoPlayer;
  replace(source: MediaSource | null): Promise<void>;
}

/** Two players: one plays while the other buffers the next song. */
export class PlayerPair<One extends PlayerSlot = PlayerSlot> {
  readonly active: Observable<One>;
  spare: One;
  /** Loads what this platform's players need for their first stream. */
  readonly warmUp?: () => void;

  constructor(create: () => One, warmUp?: () => void) {
    this.warmUp = warmUp;
    this.active = new Observable(create());
    this.spare = create();
  }

  get player(): VideoPlayer {
    return this.active.get().player;
  }

  swap(): void {
    const next = this.spare;
    this.spare = this.active.get();
    this.active.set(next);
  }
}
