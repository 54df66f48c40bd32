import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Pages } from '@/core/use-pages';
import type { Video } from '@/domain/video';
import { FailureBanner, FailureState, SkeletonRows } from '@/ui/states';
import { VideoRow } from './VideoRow';

interface Props {
  pages: Pages<Video>;
  header?: ReactElement;
  empty: ReactElement;
}

/** A remote list of videos, which loads more as it is scrolled. */
export function VideoPages({ pages, header, empty }: Props): ReactElement {
  const { items, failure, hasMore, loadMore, retry } = pages;
  if (!items)
    return failure ? <FailureState failure={failure} onRetry={retry} /> : <SkeletonRows />;
  return (
    <FlashList
      data={items}
      keyExtractor={(video) => video.videoId}
      renderItem={({ item }) => <VideoRow video={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header}
      ListEmptyComponent={hasMore ? null : empty}
      ListFooterComponent={
        failure ? (
          <FailureBanner failure={failure} onRetry={retry} />
        ) : hasMore ? (
          <SkeletonRows count={2} />
        ) : null
      }
    />
  );
}
