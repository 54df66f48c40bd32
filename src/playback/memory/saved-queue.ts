import type { Scope, UserStore } from '@/db/user-store';
import { Observable } from '@/domain/emitter';
import { currentItem, EMPTY_QUEUE, select, type Queue, type QueueItem } from '../rules/queue';
import { Mirror } from './mirror';
import { readHead, readItems, writeQueue, type QueueHead } from './queue-tables';

export type QueueEdit = (queue: Queue) => Queue;

interface Dependencies {
  store: UserStore;
  /** Whether playback has begun, which a restore must leave alone. */
  isInUse(): boolean;
  /** The queue changed because the stored one was read. */
  onRestored(head: QueueHead | null): void;
  onSaveFailed(error: unknown): void;
}

type Reader = <Result>(query: (scope: Scope) => Promise<Result>) => Promise<Result>;

/** Screens get their turn at the database between pages. */
const PAGE_SIZE = 1000;

async function readAround(read: Reader, { queue }: QueueHead): Promise<Queue> {
  const current = currentItem(queue);
  const items: QueueItem[] = [];
  for (let hasMore = true; hasMore;) {
    const from = (items.at(-1)?.position ?? -Number.MAX_SAFE_INTEGER) + 1;
    const page = await read((scope) => readItems(scope, from, PAGE_SIZE));
    for (const item of page) items.push(item.position === current?.position ? current : item);
    hasMore = page.length === PAGE_SIZE;
  }
  return select({ ...queue, items, index: items.length > 0 ? 0 : -1 }, current?.id);
}

/** The queue in memory, saved behind each edit and read back in the background at start-up. */
export class SavedQueue {
  readonly queue = new Observable<Queue>(EMPTY_QUEUE);
  readonly isRestoring = new Observable(true);
  private readonly owner: Dependencies;
  private readonly mirror: Mirror;
  /** Edits made during a restore, to be made again on the whole queue. */
  private restoring: { edits: QueueEdit[]; head?: QueueHead | null } | null = null;
  private stored: readonly QueueItem[] | null = null;
  private positionSec = 0;
  private isWaitingItsTurn = false;

  constructor(owner: Dependencies) {
    this.owner = owner;
    this.mirror = new Mirror(owner.store, ['queue_items', 'queue_state'], () => {
      this.stored = null;
      if (owner.isInUse() && !this.restoring) this.save();
      else void this.restore();
    });
    void this.restore();
  }

  edit(edit: QueueEdit): void {
    this.restoring?.edits.push(edit);
    this.queue.set(edit(this.queue.get()));
    this.save();
  }

  savePosition(positionSec: number): void {
    if (positionSec === this.positionSec) return;
    this.positionSec = positionSec;
    this.save();
  }

  close(): void {
    const { restoring } = this;
    this.restoring = null;
    this.mirror.close();
    if (!restoring || (restoring.edits.length === 0 && !this.owner.isInUse())) return;
    // The database closes after this write, so the rest of the queue is read inside it.
    this.write(async (scope) => {
      const head = restoring.head ?? (await readHead(scope));
      const whole = head ? await readAround((query) => query(scope), head) : EMPTY_QUEUE;
      await writeQueue(scope, whole.items, this.replay(restoring.edits, whole), this.positionSec);
    });
  }

  private async restore(): Promise<void> {
    const { store, isInUse, onRestored } = this.owner;
    const restoring: typeof this.restoring = { edits: this.restoring?.edits ?? [] };
    this.restoring = restoring;
    this.isRestoring.set(true);
    let whole = EMPTY_QUEUE;
    try {
      const head = (restoring.head = await store.read(readHead));
      if (this.restoring !== restoring) return;
      if (head && restoring.edits.length === 0 && !isInUse()) {
        this.positionSec = head.positionSec;
        this.queue.set(head.queue);
        onRestored(head);
      }
      if (head) whole = await readAround((query) => store.read(query), head);
      if (this.restoring === restoring) this.stored = head && whole.items;
    } catch {
      // What cannot be read stays stored until the user makes a new queue.
    }
    if (this.restoring !== restoring) return;
    this.queue.set(this.replay(restoring.edits, whole));
    this.restoring = null;
    this.isRestoring.set(false);
    onRestored(restoring.head ?? null);
    if (restoring.edits.length > 0) this.save();
  }

  private replay(edits: readonly QueueEdit[], whole: Queue): Queue {
    const queue = edits.reduce((edited, edit) => edit(edited), whole);
    return this.owner.isInUse() ? select(queue, currentItem(this.queue.get())?.id) : queue;
  }

  private save(): void {
    // A write that has not begun will see this change too.
    if (this.restoring || this.isWaitingItsTurn) return;
    this.isWaitingItsTurn = true;
    this.write(async (scope) => {
      this.isWaitingItsTurn = false;
      if (this.restoring) return;
      const { stored } = this;
      const queue = this.queue.get();
      this.stored = null;
      await writeQueue(scope, stored, queue, this.positionSec);
      this.stored = queue.items;
    });
  }

  private write(action: (scope: Scope) => Promise<void>): void {
    this.mirror.write(action).catch((error: unknown) => {
      this.isWaitingItsTurn = false;
      this.stored = null;
      this.owner.onSaveFailed(error);
    });
  }
}
