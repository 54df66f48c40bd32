import type { UserStore } from '@/db/user-store';
import { findDuplicates } from '@/domain/duplicates';
import { Failure } from '@/domain/failure';
import { PAGE_SIZE, readItems, readLists, type Item, type List } from './queries';

export interface Copy extends Item {
  /** Its place in the playlist when it was checked, from 1. */
  number: number;
}

/** Songs in one playlist that are probably one song, each with its copies. */
export interface Finding {
  list: List;
  songs: Copy[][];
}

export interface Report {
  lists: List[];
  findings: Finding[];
}

/** Work stops this often, so that the screen can draw and answer. */
const SLICE_MS = 80;
/** Reading from SQLite, against grouping. */
const READING_SHARE = 0.2;

/** Checks each list by itself: one song in two playlists is no fault. Null once aborted. */
export async function checkPlaylists(
  store: UserStore,
  playlistId: string | null,
  { signal, onProgress }: { signal: AbortSignal; onProgress(share: number): void },
): Promise<Report | null> {
  const lists = await store.read(readLists, playlistId);
  if (playlistId && lists.length === 0) {
    throw new Failure('gone', { message: 'This playlist no longer exists' });
  }
  const total = lists.reduce((sum, { size }) => sum + size, 0);
  const findings: Finding[] = [];
  let done = 0;
  let sliceStart = performance.now();
  async function pauseIfDue(list: List, share: number): Promise<void> {
    if (performance.now() - sliceStart < SLICE_MS) return;
    onProgress((done + share * list.size) / total);
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  }

  for (const list of lists.filter(({ size }) => size > 1)) {
    let items: Item[] = [];
    for (let isFull = true; isFull && !signal.aborted;) {
      const page = await store.read(readItems, list.id, items.at(-1));
      items = items.concat(page);
      isFull = page.length === PAGE_SIZE;
      await pauseIfDue(list, (READING_SHARE * items.length) / list.size);
    }
    const search = findDuplicates(items);
    let step = search.next();
    for (; !step.done; step = search.next()) {
      await pauseIfDue(list, READING_SHARE + (1 - READING_SHARE) * step.value);
      if (signal.aborted) return null;
    }
    const copyAt = (place: number): Copy => ({ ...(items[place] as Item), number: place + 1 });
    for (const family of step.value)
      findings.push({ list, songs: family.map((copies) => copies.map(copyAt)) });
    done += list.size;
  }
  return signal.aborted ? null : { lists, findings };
}
