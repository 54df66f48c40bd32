import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '@/core/hooks';
import { useSession } from '@/core/session';
import { formatClock } from '@/domain/time';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';

export function SeekBar({ isLive }: { isLive: boolean }): ReactElement {
  const { playback } = useSession();
  const { positionSec, durationSec } = useObservable(playback.progress);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  if (isLive)
    return (
      <Text variant="legend" tone="danger" style={styles.live}>
        Live
      </Text>
    );
  const length = formatClock(durationSec ?? 0);
  return (
    <View>
      <Slider
        label="Seek bar"
        value={positionSec}
        max={durationSec ?? 0}
        step={5}
        describe={(seconds) => `${formatClock(seconds)} of ${length}`}
        onDrag={setDraggedSec}
        onChange={(seconds) => playback.seek(seconds)}
      />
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
  live: { textAlign: 'center', paddingVertical: 24 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
