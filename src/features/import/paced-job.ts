/** Milliseconds until the next step, or null to sleep until woken. */
type Step = () => Promise<number | null>;

/** Background work done a step at a time, never two at once. */
export class PacedJob {
  private readonly step: Step;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAt = Infinity;
  private isStepping = false;
  private wokenMeanwhile: number | null = null;
  isStopped = false;

  constructor(step: Step) {
    this.step = step;
  }

  /** Runs a step after this delay at the latest. */
  wake(delayMs: number): void {
    if (this.isStepping) {
      this.wokenMeanwhile = Math.min(delayMs, this.wokenMeanwhile ?? Infinity);
    } else if (!this.isStopped && Date.now() + delayMs < this.dueAt) {
      clearTimeout(this.timer);
      this.dueAt = Date.now() + delayMs;
      this.timer = setTimeout(() => void this.run(), delayMs);
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    this.dueAt = Infinity;
    this.isStepping = true;
    // Nobody is waiting for this work, so after a failed read or write it sleeps until woken.
    const next = await this.step().catch(() => null);
    const woken = this.wokenMeanwhile;
    this.isStepping = false;
    this.wokenMeanwhile = null;
    for (const delayMs of [next, woken]) if (delayMs !== null) this.wake(delayMs);
  }
}
