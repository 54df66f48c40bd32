import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import { formatClock } from '@/domain/time';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { SeekMarks } from './SeekMarks';

export function SeekBar(): ReactElement {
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
      <View style={styles.times} aria-hidden>
        <Text variant="figure" tone="accentText">
          {formatClock(draggedSec ?? positionSec)}
        </Text>
        <Text variant="figure" tone="muted">
          {length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
