import { Observable } from '@/domain/emitter';
import type { OnProgress } from '@/domain/progress';
import type { Video } from '@/domain/video';
import type { QueueEdit } from './memory/saved-queue';
import { PAGE_SIZE, type PagedList } from './paged-list';
import { Lineup, type ListOptions } from './rules/lineup';
import { beginAs, currentItem, select, type QueueItem } from './rules/queue';

interface Dependencies {
  isWanted(item: QueueItem): boolean;
  random(): number;
  /** Puts another queue in place, and plays it. */
  replace(edit: QueueEdit): void;
  /** Changes the queue around the item that plays. */
  change(edit: QueueEdit): void;
}

/** Enough to go on with while the rest is read. */
const FIRST_PAGE_SIZE = 250;

/** Plays lists. A long one starts from its first page, and the rest joins the queue in one step. */
export class ListPlayer {
  /** True while the queue holds only a part of its list. */
  readonly isLoading = new Observable(false);
  private readonly owner: Dependencies;
  /** Made to that part, and to be made again on the whole. */
  private edits: QueueEdit[] | null = null;
  /** Only the list that was chosen last may begin. */
  private latest: Lineup | null = null;
  private isClosed = false;

  constructor(owner: Dependencies) {
    this.owner = owner;
  }

  playAll(videos: readonly Video[], options: ListOptions): void {
    const lineup = (this.latest = new Lineup(videos.length, options, this.owner.random));
    lineup.add(lineup.nextIndexes(videos.length).map((index) => videos[index]));
    const start = lineup.start(this.owner.isWanted);
    if (start) this.begin(lineup, start);
  }

  /** Resolves when the list is in the queue or was replaced, or with false if nothing played. */
  async playPaged(
    { length, read }: PagedList,
    options: ListOptions,
    onProgress: OnProgress,
  ): Promise<boolean> {
    const { isWanted, random, change } = this.owner;
    const lineup = (this.latest = new Lineup(length, options, random));
    lineup.add(await read(lineup.nextIndexes(FIRST_PAGE_SIZE)));
    let start = lineup.start(isWanted);
    while (!start && !lineup.isWhole && options.startIndex === undefined) {
      lineup.add(await read(lineup.nextIndexes(PAGE_SIZE)));
      start = lineup.start(isWanted);
    }
    if (!start) return false;
    const edits = this.begin(lineup, start);
    if (!edits) return true;
    try {
      while (!lineup.isWhole) {
        if (length > PAGE_SIZE) onProgress(lineup.shareRead);
        lineup.add(await read(lineup.nextIndexes(PAGE_SIZE)));
        if (this.edits !== edits) return true;
      }
      this.edits = null;
      const whole = lineup.queueFrom(start);
      change((part) => {
        const edited = edits.reduce((queue, edit) => edit(queue), { ...part, ...whole });
        const joined = select(edited, currentItem(part)?.id);
        // A shuffle that is made again falls differently, which would pass over unheard songs.
        return joined.isShuffled && joined.index !== part.index ? beginAs(joined, part) : joined;
      });
      return true;
    } finally {
      if (this.edits === edits || !this.edits) this.stopLoading();
    }
  }

  /** The owner passes on every edit of the queue. */
  note(edit: QueueEdit): void {
    this.edits?.push(edit);
  }

  close(): void {
    this.isClosed = true;
    this.stopLoading();
  }

  private stopLoading(): void {
    this.edits = null;
    this.isLoading.set(false);
  }

  private begin(lineup: Lineup, start: QueueItem): QueueEdit[] | null {
    if (this.isClosed || this.latest !== lineup) return null;
    this.latest = null;
    const part = lineup.queueFrom(start);
    this.edits = null;
    this.owner.replace((queue) => ({ ...queue, ...part }));
    this.isLoading.set(!lineup.isWhole);
    return (this.edits = lineup.isWhole ? null : []);
  }
}
