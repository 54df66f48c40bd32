import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useRedux } from '@/core/redux';
import { PlayerTool } from '@/features/player';
import { openOverlay } from '@/ui/Overlay';
import { TimerSheet } from './TimerSheet';
import { useCountdown } from './use-countdown';

export function TimerTool(): ReactElement {
  const isRunning = useRedux((state) => state.playback.timer !== null);
  const countdown = useCountdown();
  return (
    <PlayerTool
      label={isRunning ? 'Sleep timer, on' : 'Sleep timer'}
      caption={countdown ?? (isRunning ? 'At end' : 'Timer')}
      icon={Moon}
      isOn={isRunning}
      filled={isRunning}
      onPress={() =>
        void openOverlay({ title: 'Sleep timer', render: (close) => <TimerSheet close={close} /> })
      }
    />
  );
}
