/** The whole numbers from `from` up to `to - 1`. */
export function range(from: number, to: number): number[] {
  const numbers: number[] = [];
  for (let next = from; next < to; next++) numbers.push(next);
  return numbers;
}

/** The indexes of a list in a random order that begins with `first`. */
export function randomOrder(
  length: number,
  random: () => number,
  first = Math.floor(random() * length),
): number[] {
  const rest = range(0, length);
  const head = rest.splice(first, 1);
  for (let end = rest.length - 1; end > 0; end--) {
    const picked = Math.floor(random() * (end + 1));
    const index = rest[picked] as number;
    rest[picked] = rest[end] as number;
    rest[end] = index;
  }
  return head.concat(rest);
}
