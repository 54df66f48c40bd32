/** Where each batch of `size` starts among `count` items. The last may be smaller. */
export function startsOf(count: number, size: number): number[] {
  return Array.from({ length: Math.ceil(count / size) }, (_, at) => at * size);
}

export function batchesOf<Item>(items: readonly Item[], size: number): Item[][] {
  return startsOf(items.length, size).map((start) => items.slice(start, start + size));
}
