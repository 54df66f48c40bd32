import { Emitter, Observable, type Unsubscribe } from '@/domain/emitter';
import { clamp } from '@/domain/numbers';
import { mergeVideo, type Video } from '@/domain/video';
import type { Engine, EngineEvent, PlayerView } from './engine';
import { IDLE_PLAYER, NO_PROGRESS, type PlayerState, type Progress } from './state';

export interface QueueItem {
  id: number;
  video: Video;
}

export interface ListOptions {
  startIndex?: number;
  shuffle?: boolean;
  sourcePlaylistId?: string;
}

export type Continuation = (last: Video, queued: Video[]) => Promise<Video[]>;

/** The one owner of playback. It runs on engine events alone, so it needs no screen and no timer. */
export class PlaybackController {
  readonly state: Observable<PlayerState>;
  readonly progress = new Observable<Progress>(NO_PROGRESS);
  readonly queue = new Observable<{ items: readonly QueueItem[] }>({ items: [] });
  /** The first sound of each item. */
  readonly started = new Emitter<Video>();
  private index = -1;
  private lastId = 0;
  private hasStarted = false;
  private continuation: Continuation | null = null;
  private readonly engine: Engine;
  private readonly stopListening: Unsubscribe;
  private isLoaded = false;

  constructor({ engine }: { engine: Engine }) {
    this.engine = engine;
    this.state = new Observable<PlayerState>({ ...IDLE_PLAYER, capabilities: engine.capabilities });
    this.stopListening = engine.subscribe((event) => this.onEngineEvent(event));
  }

  playNow(video: Video, { startSec = 0 }: { startSec?: number } = {}): void {
    this.insert(this.index + 1, [video]);
    this.playAt(this.index + 1, startSec);
  }

  playAll(videos: readonly Video[], { startIndex = 0 }: ListOptions = {}): void {
    this.queue.set({ items: [] });
    this.insert(0, videos);
    this.playAt(startIndex);
  }

  playNext(videos: readonly Video[]): void {
    this.insert(this.index + 1, videos);
  }

  enqueue(videos: readonly Video[], _options: Pick<ListOptions, 'sourcePlaylistId'> = {}): void {
    this.insert(this.queue.get().items.length, videos);
  }

  next(): void {
    this.playAt(this.index + 1);
  }

  previous(): void {
    this.playAt(this.index - 1);
  }

  /** Asked for more when the last item of the queue starts. */
  setContinuation(continuation: Continuation | null): void {
    this.continuation = continuation;
  }

  private insert(at: number, videos: readonly Video[]): void {
    const { items } = this.queue.get();
    const added = videos.map((video) => ({ id: ++this.lastId, video }));
    this.queue.set({ items: items.slice(0, at).concat(added, items.slice(at)) });
    this.update({ hasNext: this.index + 1 < this.queue.get().items.length });
  }

  private onSound(video: Video): void {
    this.hasStarted = true;
    this.started.emit(video);
    if (this.state.get().hasNext) return;
    const queued = this.queue.get().items.map((item) => item.video);
    this.continuation?.(video, queued).then(
      (videos) => this.enqueue(videos),
      () => undefined,
    );
  }

  private playAt(index: number, startSec = 0): void {
    const { items } = this.queue.get();
    const video = items[index]?.video;
    if (!video) return;
    this.index = index;
    this.hasStarted = false;
    this.update({ video, failure: null, status: 'buffering', hasNext: index + 1 < items.length });
    this.progress.set({ positionSec: startSec, durationSec: video.durationSec, bufferedSec: 0 });
    const { speed, view } = this.state.get();
    this.isLoaded = true;
    this.engine.load({ video, startSec, speed, view, play: true });
  }

  play(): void {
    const { video } = this.state.get();
    if (this.isLoaded) this.engine.play();
    else if (video) this.playAt(this.index, this.progress.get().positionSec);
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
      case 'status': {
        const { video } = this.state.get();
        if (video && event.status === 'playing' && !this.hasStarted) this.onSound(video);
        return this.update({ status: event.status });
      }
      case 'speed':
        return this.update({ speed: event.speed });
      case 'capabilities':
        return this.update({ capabilities: event.capabilities });
      case 'time': {
        const { positionSec, durationSec, bufferedSec } = event;
        return this.progress.set({ positionSec, durationSec, bufferedSec });
      }
      case 'ended':
        if (this.state.get().hasNext) return this.next();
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
