import type { FailureKind } from '@/domain/failure';
import type { Video } from '@/domain/video';
import type { EngineCapabilities, EngineStatus, PlayerView } from './engine';

/** What screens show of playback. It changes only when something happens. */
export interface PlayerState {
  video: Video | null;
  status: EngineStatus;
  view: PlayerView;
  speed: number;
  hasNext: boolean;
  failure: { kind: FailureKind; message: string } | null;
  capabilities: EngineCapabilities | null;
}

/** Changes several times a second, so it is kept apart from the rest. */
export interface Progress {
  positionSec: number;
  durationSec: number | null;
  bufferedSec: number;
}

export const IDLE_PLAYER: PlayerState = {
  video: null,
  status: 'paused',
  view: 'audio',
  speed: 1,
  hasNext: false,
  failure: null,
  capabilities: null,
};

export const NO_PROGRESS: Progress = { positionSec: 0, durationSec: null, bufferedSec: 0 };
