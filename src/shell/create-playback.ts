import { playbackSlice } from '@/core/playback-slice';
import { PlaybackController } from '@/playback/controller';
import type { Engine } from '@/playback/engine';
import type { Wiring } from './wiring';

export function createPlayback({ redux }: Wiring, engine: Engine): PlaybackController {
  const playback = new PlaybackController({ engine });
  const publish = (): unknown =>
    redux.dispatch(playbackSlice.actions.published(playback.state.get()));
  playback.state.subscribe(publish);
  publish();
  return playback;
}
