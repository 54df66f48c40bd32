import * as v from 'valibot';
import { perSession, type Session } from '@/core/session';
import { defineSetting } from '@/db/settings';
import type { Unsubscribe } from '@/domain/emitter';
import { Failure } from '@/domain/failure';
import type { Video } from '@/domain/video';
import { moreLike, suitsRadio } from './more-like';

export const autoplaySetting = defineSetting('autoplay', v.boolean(), false);

/** Feeds the queue. It runs on the controller's calls alone, so it works with the screen off. */
class Station {
  private readonly session: Session;
  /** A radio goes on for as long as the item that it began with is in the queue. */
  private seedItemId: number | undefined;
  private isTuning = false;

  constructor(session: Session) {
    this.session = session;
  }

  connect(): Unsubscribe {
    const { playback } = this.session;
    playback.setContinuation((last, queued) => this.continueAfter(last, queued));
    return () => playback.setContinuation(null);
  }

  /** Plays the song, unless it is playing already, and then songs like it. */
  async start(seed: Video): Promise<void> {
    const { playback } = this.session;
    if (playback.state.get().video?.videoId === seed.videoId) playback.play();
    else playback.playAll([seed]);
    const { items } = playback.queue.get();
    const itemId = items.find(({ video }) => video.videoId === seed.videoId)?.id;
    this.seedItemId = itemId;
    this.isTuning = true;
    const isCurrent = (): boolean => this.seedItemId === itemId;
    const songs = await moreLike(
      this.session,
      seed,
      items.map(({ video }) => video),
    ).finally(() => {
      if (isCurrent()) this.isTuning = false;
    });
    if (!isCurrent() || !this.isOn()) return;
    if (songs.length === 0) throw new Failure('gone', { message: 'No similar songs found' });
    playback.playNext(songs);
  }

  private isOn(): boolean {
    return this.session.playback.queue.get().items.some(({ id }) => id === this.seedItemId);
  }

  private async continueAfter(last: Video, queued: readonly Video[]): Promise<Video[]> {
    const isWanted = this.isOn() ? !this.isTuning : this.session.settings.get(autoplaySetting);
    return isWanted && suitsRadio(last) ? moreLike(this.session, last, queued) : [];
  }
}

export const stationOf = perSession((session) => new Station(session));
