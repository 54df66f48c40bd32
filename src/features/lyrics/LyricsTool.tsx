import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import type { Video } from '@/domain/video';
import { PlayerTool } from '@/features/player';
import { canHaveLyrics } from './load-lyrics';

export function LyricsTool({ video }: { video: Video }): ReactElement | null {
  if (!canHaveLyrics(video)) return null;
  return <PlayerTool label="Lyrics" icon={MicVocal} onPress={() => goTo('Lyrics')} />;
}
