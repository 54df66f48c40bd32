import type { UnplayableReason } from '@/domain/failure';
import type { Video } from '@/domain/video';

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  next: (() => Promise<Page<Item>>) | null;
}

export type SearchScope = 'all' | 'songs';

export type Lookup = { video: Video } | { unplayable: UnplayableReason };

export interface CatalogueCapabilities {
  route: 'direct' | 'official';
  suggestions: boolean;
  /** How many ids `lookUp` takes in one request. */
  idsPerRequest: number;
}

/** Where the app learns about videos. Every method fails only with a `Failure`. */
export interface Catalogue {
  readonly capabilities: CatalogueCapabilities;
  /** Starts any slow set-up, because a call is likely soon. */
  warmUp(): void;
  searchVideos(query: string, scope: SearchScope): Promise<Page<Video>>;
  suggest(query: string): Promise<string[]>;
  /** An answer for every id. */
  lookUp(videoIds: readonly string[]): Promise<Map<string, Lookup>>;
}
