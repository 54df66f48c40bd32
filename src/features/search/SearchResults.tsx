import type { ReactElement } from 'react';
import { useSession } from '@/core/session';
import type { Creator, Video } from '@/domain/video';
import { CatalogueFailure } from '@/features/links';
import { VideoPages } from '@/features/videos';
import type { PlaylistSummary, SearchScope } from '@/services/catalogue/catalogue';
import { Inset } from '@/ui/Section';
import { Segments } from '@/ui/Segments';
import { CreatorResult, NoResults, PlaylistResult } from './result-rows';
import { ResultPages } from './ResultPages';
import { useSearch } from './use-search';

const CATEGORIES = [
  { value: 'all', label: 'Videos' },
  { value: 'songs', label: 'Songs' },
  { value: 'creators', label: 'Creators' },
  { value: 'playlists', label: 'Playlists' },
] as const;

export type Category = (typeof CATEGORIES)[number]['value'];

interface Props {
  query: string;
  category: Category;
  onCategory(category: Category): void;
}

export function SearchResults({ query, category, onCategory }: Props): ReactElement {
  return (
    <>
      <Inset>
        <Segments label="Search for" options={CATEGORIES} value={category} onChange={onCategory} />
      </Inset>
      {category === 'creators' ? (
        <Creators key={query} query={query} />
      ) : category === 'playlists' ? (
        <Playlists key={query} query={query} />
      ) : (
        <Videos key={`${category} ${query}`} query={query} scope={category} />
      )}
    </>
  );
}

const videoIdOf = ({ videoId }: Video): string => videoId;
const creatorIdOf = ({ creatorId }: Creator): string => creatorId;
const playlistIdOf = ({ playlistId }: PlaylistSummary): string => playlistId;

function Videos({ query, scope }: { query: string; scope: SearchScope }): ReactElement {
  const { catalogue } = useSession();
  const pages = useSearch(scope, query, () => catalogue.searchVideos(query, scope), videoIdOf);
  if (!pages.items && pages.failure)
    return <CatalogueFailure failure={pages.failure} onRetry={pages.retry} />;
  return <VideoPages pages={pages} empty={<NoResults />} />;
}

function Creators({ query }: { query: string }): ReactElement {
  const { catalogue } = useSession();
  const pages = useSearch('creators', query, () => catalogue.searchCreators(query), creatorIdOf);
  return (
    <ResultPages
      pages={pages}
      idOf={creatorIdOf}
      creatorIdsOf={({ creatorId }) => [creatorId]}
      renderRow={(creator) => <CreatorResult creator={creator} />}
    />
  );
}

function Playlists({ query }: { query: string }): ReactElement {
  const { catalogue } = useSession();
  const pages = useSearch('playlists', query, () => catalogue.searchPlaylists(query), playlistIdOf);
  return (
    <ResultPages
      pages={pages}
      idOf={playlistIdOf}
      creatorIdsOf={({ creatorIds }) => creatorIds}
      renderRow={(playlist) => <PlaylistResult playlist={playlist} />}
    />
  );
}
