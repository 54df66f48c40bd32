import type { Observable, Unsubscribe } from '@/domain/emitter';
import type { Clock } from '@/domain/time';
import type { Connection } from '@/services/network/network';

/** Music that starts by itself after longer than this would startle. */
const LONGEST_WAIT_MS = 30 * 60_000;

/** Carries on with playback that the network stopped, once there is a network again. */
export class Reconnector {
  readonly close: Unsubscribe;
  private readonly clock: Clock;
  private readonly retry: () => void;
  private waitingSince: number | null = null;
  private hasNewNetwork = false;

  constructor(connection: Observable<Connection>, clock: Clock, retry: () => void) {
    this.clock = clock;
    this.retry = retry;
    this.close = connection.subscribe((kind) => {
      const { waitingSince } = this;
      this.hasNewNetwork = kind !== 'none';
      if (waitingSince !== null && clock() - waitingSince <= LONGEST_WAIT_MS) this.wait();
    });
  }

  /** A request can fail after the network is already back, so this may retry at once. */
  wait(): void {
    this.waitingSince ??= this.clock();
    if (!this.hasNewNetwork) return;
    this.hasNewNetwork = false;
    this.cancel();
    this.retry();
  }

  cancel(): void {
    this.waitingSince = null;
  }
}
