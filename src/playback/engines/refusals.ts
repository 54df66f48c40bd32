import type { Clock } from '@/domain/time';

const REFUSALS_BEFORE_REST = 3;
const REST_MS = 30 * 60_000;

/** Decides when YouTube has refused so often that the direct route should rest. */
export class Refusals {
  private readonly clock: Clock;
  /** By video, so that retrying one bad video does not count against the route. */
  private readonly refusedAt = new Map<string, number>();
  private restsUntil = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get isResting(): boolean {
    return this.clock() < this.restsUntil;
  }

  add(videoId: string): void {
    const now = this.clock();
    this.refusedAt.set(videoId, now);
    for (const [id, at] of this.refusedAt) if (now - at >= REST_MS) this.refusedAt.delete(id);
    if (this.refusedAt.size >= REFUSALS_BEFORE_REST) this.restsUntil = now + REST_MS;
  }

  forget(): void {
    this.refusedAt.clear();
    this.restsUntil = 0;
  }
}
