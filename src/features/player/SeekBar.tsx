import { useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/core/session';
import { formatClock } from '@/domain/time';
import { useFontScale } from '@/ui/font-scale';
import { Slider } from '@/ui/Slider';
import { Text } from '@/ui/Text';
import { TOUCH_TARGET } from '@/ui/theme';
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
  // Both sides are as wide as the length needs, so that the keys between them hold still.
  const side = {
    flexGrow: 1,
    flexBasis: Math.max(TOUCH_TARGET, length.length * 7.5 * useFontScale()),
  };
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
        <Text aria-hidden variant="figure" tone="accentText" style={side}>
          {formatClock(draggedSec ?? positionSec)}
        </Text>
        <View style={styles.between}>{children}</View>
        <Text aria-hidden variant="figure" tone="muted" style={[side, styles.end]}>
          {length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'flex-start' },
  // In the measures of the transport's keys, so that its children stand over Previous and Next.
  between: {
    flexGrow: 2,
    flexShrink: 1,
    flexBasis: 180,
    maxWidth: 262,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  end: { textAlign: 'right' },
});
