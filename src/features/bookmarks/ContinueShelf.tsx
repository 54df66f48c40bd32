import type { ReactElement } from 'react';
import { useQuery } from '@/core/hooks';
import { isBanned } from '@/domain/bans';
import { useBannedIds, VideoCard, VideoShelf } from '@/features/videos';
import { Section } from '@/ui/Section';
import { readUnfinished } from './queries';

export function ContinueShelf(): ReactElement | null {
  const bannedIds = useBannedIds();
  const unfinished = useQuery(readUnfinished).data?.filter(
    ({ video }) => !isBanned(video, bannedIds),
  );
  if (!unfinished?.length) return null;
  return (
    <Section title="Continue listening">
      <VideoShelf>
        {unfinished.map(({ video, positionSec }) => (
          <VideoCard
            key={video.videoId}
            video={video}
            detail={
              video.durationSec
                ? `${Math.ceil((video.durationSec - positionSec) / 60)} min left`
                : undefined
            }
          />
        ))}
      </VideoShelf>
    </Section>
  );
}
