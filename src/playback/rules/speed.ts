import { clamp } from '@/domain/numbers';
import type { Video } from '@/domain/video';

export const MIN_SPEED = 0.25;
export const MAX_SPEED = 3;
export const SPEED_STEP = 0.05;

export function nearestSpeed(speed: number): number {
  const stepsInOne = 1 / SPEED_STEP;
  return clamp(Math.round(speed * stepsInOne) / stepsInOne, MIN_SPEED, MAX_SPEED);
}

/** The uploader's saved speed, or else a collaborator's, or else 1. */
export function creatorSpeed(video: Video, saved: ReadonlyMap<string, number>): number {
  return video.creatorIds.map((id) => saved.get(id)).find(Boolean) ?? 1;
}
