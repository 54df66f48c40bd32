import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useRedux } from '@/core/redux';
import { useSession } from '@/core/session';
import { Icon } from '@/ui/Icon';
import { radius, themedStyles, TOUCH_TARGET, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export function PlayButton({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { playback } = useSession();
  const status = useRedux((state) => state.playback.status);
  const tone = isLarge ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={status === 'paused' ? 'Play' : 'Pause'}
      onPress={() => playback.toggle()}
      style={[styles.button, isLarge && styles.knob]}
    >
      {status === 'buffering' ? (
        <ActivityIndicator
          aria-label="Buffering"
          color={colors[tone]}
          size={isLarge ? 'large' : 'small'}
        />
      ) : (
        <Icon
          glyph={status === 'paused' ? Play : Pause}
          size={isLarge ? 32 : 24}
          tone={tone}
          filled
        />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 84,
    height: 84,
    borderRadius: radius.round,
    borderWidth: 5,
    borderColor: colors.well,
    backgroundColor: colors.accent,
  },
}));
