import type { Creator } from './video';

/** An imported creator can be known by id alone. */
export function displayCreator(creator: Pick<Creator, 'name' | 'creatorId'>): string {
  return creator.name || `Creator ${creator.creatorId}`;
}
