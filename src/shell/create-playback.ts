import { playbackSlice } from '@/core/playback-slice';
import { PlaybackController } from '@/playback/controller';
import type { Engine } from '@/playback/engine';
import { SegmentCache } from '@/services/sponsorblock/segment-cache';
import type { Wiring } from './wiring';

export function createPlayback(wiring: Wiring, engine: Engine): PlaybackController {
  const playback = new PlaybackController({
    ...wiring,
    engine,
    segments: new SegmentCache(wiring),
  });
  const publish = (): unknown =>
    wiring.redux.dispatch(playbackSlice.actions.published(playback.state.get()));
  playback.state.subscribe(publish);
  publish();
  return playback;
}
