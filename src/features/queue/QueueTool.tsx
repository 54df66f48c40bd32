import ListMusic from 'lucide-react-native/icons/list-music';
import type { ReactElement } from 'react';
import { goTo } from '@/core/navigation';
import { PlayerTool } from '@/features/player';

export function QueueTool(): ReactElement {
  return <PlayerTool label="Queue" icon={ListMusic} onPress={() => goTo('Queue')} />;
}
