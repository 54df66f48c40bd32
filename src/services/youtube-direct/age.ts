const DAY_MS = 86_400_000;

/** Keyed by the letters that tell units apart, since YouTube also writes "3mo ago". */
const UNIT_MS: [prefix: string, ms: number][] = [
  ['s', 1000],
  ['mo', 30 * DAY_MS],
  ['m', 60_000],
  ['h', 3_600_000],
  ['d', DAY_MS],
  ['w', 7 * DAY_MS],
  ['y', 365 * DAY_MS],
];

/** "8 days ago" or "Streamed 2h ago" in milliseconds. */
export function parseAge(text: string): number | null {
  const [, count, unit] = /(\d+) ?([a-z]+) ago/.exec(text) ?? [];
  const [, ms] = UNIT_MS.find(([prefix]) => unit?.startsWith(prefix)) ?? [];
  return ms ? Number(count) * ms : null;
}
