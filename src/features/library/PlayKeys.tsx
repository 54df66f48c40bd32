import ListEnd from 'lucide-react-native/icons/list-end';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/ui/Button';
import { radius, space, themedStyles } from '@/ui/theme';
import { attempt } from '@/ui/Toast';

export interface Playable {
  play(options?: { shuffle?: boolean }): Promise<void>;
  queue(): Promise<void>;
}

type Key = 'play' | 'shuffle' | 'queue';

/** Play, Shuffle and Add all to queue. A long list takes a moment to read, and its key says so. */
export const PlayKeys = memo(function PlayKeys({ list }: { list: Playable }): ReactElement {
  const styles = useStyles();
  const [busy, setBusy] = useState<Key | null>(null);
  const press = (key: Key) => (): void => {
    setBusy(key);
    attempt(() =>
      (key === 'queue' ? list.queue() : list.play({ shuffle: key === 'shuffle' })).finally(() =>
        setBusy(null),
      ),
    );
  };
  return (
    <View style={styles.keys}>
      <Button
        label="Play"
        aria-label="Play all"
        kind="primary"
        icon={Play}
        busy={busy === 'play'}
        onPress={press('play')}
        style={styles.wide}
      />
      <Button
        label="Shuffle"
        icon={Shuffle}
        busy={busy === 'shuffle'}
        onPress={press('shuffle')}
        style={styles.wide}
      />
      <IconButton
        label="Add all to queue"
        icon={ListEnd}
        disabled={busy === 'queue'}
        onPress={press('queue')}
        style={styles.square}
      />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  keys: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
  square: {
    height: 'auto',
    borderRadius: radius.key,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
