import { createStandIns } from '@e2e/stand-ins';

/** The outside services of the running test. Overrides and the log are reset after each. */
export const standIns = createStandIns();

export function standInFetch(input: RequestInfo | URL, init?: RequestInit) {
  return standIns.fetch(new Request(input, init));
}
