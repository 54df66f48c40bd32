import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useSession } from '@/core/session';
import { usePages } from '@/core/use-pages';
import type { Video } from '@/domain/video';
import { VideoPages } from '@/features/videos';
import type { SearchScope } from '@/services/catalogue/catalogue';
import { Inset } from '@/ui/Section';
import { Segments } from '@/ui/Segments';
import { EmptyState } from '@/ui/states';

const SCOPES = [
  { value: 'all', label: 'Videos' },
  { value: 'songs', label: 'Songs' },
] as const;

const idOf = (video: Video): string => video.videoId;

export function SearchResults({ query }: { query: string }): ReactElement {
  const { catalogue } = useSession();
  const [scope, setScope] = useState<SearchScope>('all');
  const pages = usePages(
    ['search', catalogue.capabilities.route, scope, query],
    () => catalogue.searchVideos(query, scope),
    idOf,
  );
  return (
    <>
      <Inset>
        <Segments label="Search for" options={SCOPES} value={scope} onChange={setScope} />
      </Inset>
      <VideoPages
        key={scope}
        pages={pages}
        empty={
          <EmptyState
            icon={SearchX}
            title="No results"
            hint="Check the spelling, or try fewer words."
          />
        }
      />
    </>
  );
}
