import Repeat from 'lucide-react-native/icons/repeat';
import Repeat1 from 'lucide-react-native/icons/repeat-1';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRedux } from '@/core/redux';
import { useSession } from '@/core/session';
import { IconButton } from '@/ui/Button';
import type { Glyph } from '@/ui/Icon';
import { themedStyles } from '@/ui/theme';
import { PlayButton } from './PlayButton';

const REPEAT_AFTER = { off: 'all', all: 'one', one: 'off' } as const;

/** The Player's main row of keys. */
export function Transport(): ReactElement {
  const styles = useStyles();
  const { playback } = useSession();
  return (
    <View style={styles.row}>
      <ShuffleKey />
      <IconButton
        label="Previous"
        icon={SkipBack}
        size={28}
        filled
        onPress={() => playback.previous()}
      />
      <PlayButton isLarge />
      <NextKey size={28} />
      <RepeatKey />
    </View>
  );
}

export function NextKey({ size }: { size?: number }): ReactElement {
  const { playback } = useSession();
  const hasNext = useRedux((state) => state.playback.hasNext);
  return (
    <IconButton
      label="Next"
      icon={SkipForward}
      size={size}
      filled
      disabled={!hasNext}
      onPress={() => playback.next()}
    />
  );
}

export function ShuffleKey(): ReactElement {
  const { playback } = useSession();
  const isOn = useRedux((state) => state.playback.isShuffled);
  return (
    <ModeKey
      label={`Shuffle ${isOn ? 'on' : 'off'}`}
      icon={Shuffle}
      isOn={isOn}
      onPress={() => playback.setShuffle(!isOn)}
    />
  );
}

export function RepeatKey(): ReactElement {
  const { playback } = useSession();
  const repeat = useRedux((state) => state.playback.repeat);
  return (
    <ModeKey
      label={`Repeat ${repeat}`}
      icon={repeat === 'one' ? Repeat1 : Repeat}
      isOn={repeat !== 'off'}
      onPress={() => playback.setRepeat(REPEAT_AFTER[repeat])}
    />
  );
}

interface ModeKeyProps {
  label: string;
  icon: Glyph;
  isOn: boolean;
  onPress(): void;
}

/** The lamp shows that it is on to someone who cannot tell the colours apart. */
function ModeKey({ isOn, ...rest }: ModeKeyProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <IconButton tone={isOn ? 'accentText' : 'muted'} {...rest} />
      {isOn && <View style={styles.lamp} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  lamp: {
    position: 'absolute',
    bottom: 4,
    alignSelf: 'center',
    width: 16,
    height: 3,
    borderRadius: 1,
    backgroundColor: colors.accentText,
    pointerEvents: 'none',
  },
}));
