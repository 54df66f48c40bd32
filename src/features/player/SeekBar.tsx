import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import { formatClock } from '@/domain/time';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { SeekMarks } from './SeekMarks';

/** Its children sit between the two times. */
export function SeekBar({ children }: { children: ReactNode }): ReactElement {
  const { playback } = useSession();
  const { subscribe, get } = playback.progress;
  // In quarters of a second, so that the fast ticks before a segment draw nothing more.
  const positionSec = useSyncExternalStore(subscribe, () => Math.floor(get().positionSec * 4) / 4);
  const durationSec = useSyncExternalStore(subscribe, () => get().durationSec ?? 0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const length = formatClock(durationSec);
  return (
    <View>
      <Slider
        label="Seek bar"
        value={positionSec}
        max={durationSec}
        step={5}
        describe={(seconds) => `${formatClock(seconds)} of ${length}`}
        onDrag={setDraggedSec}
        onChange={(seconds) => playback.seek(seconds)}
      >
        {durationSec > 0 && <SeekMarks durationSec={durationSec} />}
      </Slider>
      <View style={styles.times}>
        <Text aria-hidden variant="figure" tone="accentText" style={styles.time}>
          {formatClock(draggedSec ?? positionSec)}
        </Text>
        {children}
        <Text aria-hidden variant="figure" tone="muted" style={[styles.time, styles.end]}>
          {length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 0 },
  end: { textAlign: 'right' },
});
