const GAP = 2 ** 20;
/** Once neighbours must move too, they leave room for many more moves. */
const ROOMY_GAP = 2 ** 12;

/** The position of an item in a queue that is laid out afresh. */
export function positionAt(index: number): number {
  return (index + 1) * GAP;
}

/**
 * Gives `items[from]` up to `items[to - 1]` whole, rising positions between those of their
 * neighbours. Others keep theirs unless there is no room, so a move changes one stored row.
 * It replaces entries of `items`, which must be the caller's own copy.
 */
export function place<Item extends { position: number }>(
  items: Item[],
  from = 0,
  to = items.length,
): Item[] {
  for (let reach = 0; ; reach = reach * 2 || 1) {
    const start = Math.max(0, from - reach);
    const end = Math.min(items.length, to + reach);
    const slots = end - start + 1;
    const before = items[start - 1]?.position;
    const after = items[end]?.position;
    const low = before ?? (after === undefined ? 0 : after - slots * GAP);
    const step = after === undefined ? GAP : Math.floor((after - low) / slots);
    if (step < (reach === 0 ? 1 : ROOMY_GAP)) continue;
    for (let index = start; index < end; index++)
      items[index] = { ...(items[index] as Item), position: low + (index - start + 1) * step };
    return items;
  }
}
