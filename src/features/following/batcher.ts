/** Hands over the first item at once, and those that follow in batches, with a rest between. */
export class Batcher<Item> {
  private readonly restMs: number;
  private readonly take: (batch: Item[]) => Promise<void>;
  private readonly waiting: Item[] = [];
  private working: Promise<void> | null = null;
  private endRest: (() => void) | undefined;
  private isFinishing = false;

  /** `take` must not fail. */
  constructor(restMs: number, take: (batch: Item[]) => Promise<void>) {
    this.restMs = restMs;
    this.take = take;
  }

  add(item: Item): void {
    this.waiting.push(item);
    this.working ??= this.work();
  }

  /** Resolves once everything has been taken, with no more rests. */
  async finish(): Promise<void> {
    this.isFinishing = true;
    this.endRest?.();
    await this.working;
  }

  private async work(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.take(this.waiting.splice(0));
      if (!this.isFinishing) await this.rest();
    }
    this.working = null;
  }

  private rest(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, this.restMs);
      this.endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }
}
