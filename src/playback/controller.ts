import { Observable, type Unsubscribe } from '@/domain/emitter';
import { clamp } from '@/domain/numbers';
import { mergeVideo, type Video } from '@/domain/video';
import type { Engine, EngineEvent, PlayerView } from './engine';
import { IDLE_PLAYER, NO_PROGRESS, type PlayerState, type Progress } from './state';

/** The one owner of playback. It runs on engine events alone, so it needs no screen and no timer. */
export class PlaybackController {
  readonly state: Observable<PlayerState>;
  readonly progress = new Observable<Progress>(NO_PROGRESS);
  private readonly engine: Engine;
  private readonly stopListening: Unsubscribe;
  private isLoaded = false;

  constructor({ engine }: { engine: Engine }) {
    this.engine = engine;
    this.state = new Observable<PlayerState>({ ...IDLE_PLAYER, capabilities: engine.capabilities });
    this.stopListening = engine.subscribe((event) => this.onEngineEvent(event));
  }

  playNow(video: Video, { startSec = 0 } = {}): void {
    this.update({ video, failure: null, status: 'buffering' });
    this.progress.set({ positionSec: startSec, durationSec: video.durationSec, bufferedSec: 0 });
    const { speed, view } = this.state.get();
    this.isLoaded = true;
    this.engine.load({ video, startSec, speed, view, play: true });
  }

  play(): void {
    const { video } = this.state.get();
    if (this.isLoaded) this.engine.play();
    else if (video) this.playNow(video, { startSec: this.progress.get().positionSec });
  }

  pause(): void {
    this.engine.pause();
  }

  toggle(): void {
    if (this.state.get().status === 'paused') this.play();
    else this.pause();
  }

  seek(seconds: number): void {
    const progress = this.progress.get();
    const positionSec = clamp(seconds, 0, progress.durationSec ?? Infinity);
    this.progress.set({ ...progress, positionSec });
    this.engine.seek(positionSec);
  }

  setView(view: PlayerView): void {
    this.update({ view });
    this.engine.setView(view);
  }

  close(): void {
    this.stopListening();
    this.engine.stop();
  }

  private onEngineEvent(event: EngineEvent): void {
    switch (event.type) {
      case 'details': {
        const { video } = this.state.get();
        return this.update({ video: video && mergeVideo(video, event.details.video) });
      }
      case 'status':
        return this.update({ status: event.status });
      case 'speed':
        return this.update({ speed: event.speed });
      case 'capabilities':
        return this.update({ capabilities: event.capabilities });
      case 'time': {
        const { positionSec, durationSec, bufferedSec } = event;
        return this.progress.set({ positionSec, durationSec, bufferedSec });
      }
      case 'ended':
        this.isLoaded = false;
        this.progress.set({ ...this.progress.get(), positionSec: 0 });
        return this.update({ status: 'paused' });
      case 'failed': {
        const { kind, message } = event.failure;
        this.isLoaded = false;
        return this.update({ status: 'paused', failure: { kind, message } });
      }
    }
  }

  private update(change: Partial<PlayerState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }
}
