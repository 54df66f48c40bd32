/** Where a long video was left. */
export interface ResumePosition {
  positionSec: number;
  isFinished: boolean;
  updatedAt: number;
}

export const SAVE_EVERY_SEC = 15;

/** Stopping in the closing seconds counts as having heard it all. */
const FINISHED_WITHIN_SEC = 10;
const MINUTE_MS = 60_000;

export function isFinished(positionSec: number, durationSec: number | null): boolean {
  return durationSec !== null && positionSec >= durationSec - FINISHED_WITHIN_SEC;
}

/** How far to step back after a pause, so that the listener picks up the thread. */
export function rewindSec(pausedForMs: number): number {
  if (pausedForMs >= 60 * MINUTE_MS) return 10;
  return pausedForMs >= 5 * MINUTE_MS ? 5 : 0;
}
