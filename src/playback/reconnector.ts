import type { Observable, Unsubscribe } from '@/domain/emitter';
import type { Clock } from '@/domain/time';
import type { Connection } from '@/services/network/network';

/** Music that starts by itself after longer than this would startle. */
const LONGEST_WAIT_MS = 30 * 60_000;

/**
 * A signal can fade and return with no word from the device, so these pauses are tried too. With
 * the screen off on Android they do not run, and only a change of network helps.
 */
const PAUSES_SEC = [15, 30, 60, 120, 300];
/** A failure this soon after a try is that try's. */
const SAME_OUTAGE_MS = 60_000;

/** Carries on with playback that the network stopped, once there is a network again. */
export class Reconnector {
  private readonly stopWatching: Unsubscribe;
  private readonly connection: Observable<Connection>;
  private readonly clock: Clock;
  private readonly retry: () => void;
  private waitingSince: number | null = null;
  private hasNewNetwork = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private tries = 0;
  private triedAt = -Infinity;

  constructor(connection: Observable<Connection>, clock: Clock, retry: () => void) {
    this.clock = clock;
    this.retry = retry;
    this.connection = connection;
    this.stopWatching = connection.subscribe((kind) => {
      this.hasNewNetwork = kind !== 'none';
      if (this.hasNewNetwork) this.tryAgain();
    });
  }

  /** A request can fail after the network is already back, so this may retry at once. */
  wait(): void {
    this.cancel();
    this.waitingSince = this.clock();
    if (this.hasNewNetwork) return this.tryAgain();
    if (this.waitingSince - this.triedAt > SAME_OUTAGE_MS) this.tries = 0;
    const pauseSec = PAUSES_SEC[this.tries++];
    if (pauseSec) this.timer = setTimeout(() => this.tryAgain(), pauseSec * 1000);
  }

  cancel(): void {
    this.waitingSince = null;
    clearTimeout(this.timer);
  }

  close(): void {
    this.cancel();
    this.stopWatching();
  }

  private tryAgain(): void {
    if (this.waitingSince === null || this.connection.get() === 'none') return;
    if (this.clock() - this.waitingSince > LONGEST_WAIT_MS) return;
    this.hasNewNetwork = false;
    this.triedAt = this.clock();
    this.cancel();
    this.retry();
  }
}
