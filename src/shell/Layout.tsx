import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRedux } from '@/core/redux';
import { MiniPlayer } from '@/features/player';
import { EmbedDock } from '@/features/route';
import { Boundary } from '@/ui/Boundary';
import { OverlayHost } from '@/ui/Overlay';
import { COLUMN_WIDTH, themedStyles } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';
import { useIsTyping } from '@/ui/use-keyboard';
import { Navigator } from './Navigator';
import { WindowBoundary } from './ScreenBoundary';

/** The screens, with what stays in place while they change. */
export function Layout({ isInside }: { isInside: boolean }): ReactElement {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const [isOnPlayer, setOnPlayer] = useState(false);
  const hasVideo = useRedux((state) => state.playback.video !== null);
  const isTyping = useIsTyping();
  const showsMiniPlayer = isInside && hasVideo && !isOnPlayer && !isTyping;
  return (
    // The keyboard covers the home bar, so the room kept for that goes under it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.window, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>
        <EmbedDock>
          <WindowBoundary>
            <OverlayHost>
              <View role="main" style={styles.fill}>
                <Navigator
                  isInside={isInside}
                  onRouteChange={(name) => setOnPlayer(name === 'Player')}
                />
                <ToastHost />
              </View>
              <View style={[{ paddingBottom: bottom }, showsMiniPlayer && styles.dock]}>
                {showsMiniPlayer && (
                  <Boundary>
                    <MiniPlayer />
                  </Boundary>
                )}
              </View>
            </OverlayHost>
          </WindowBoundary>
        </EmbedDock>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.ground },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    // Its edges show only in a wide window.
    boxShadow: `0 0 0 1px ${colors.line}`,
  },
  fill: { flex: 1 },
  dock: { backgroundColor: colors.panel },
}));
