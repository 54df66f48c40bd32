import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '@/core/navigation';
import { useSession } from '@/core/session';
import { toFailure, type Failure } from '@/domain/failure';
import { Screen } from '@/ui/Screen';
import { Inset } from '@/ui/Section';
import { FailureState } from '@/ui/states';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { checkPlaylists, type Report } from './check';
import { Findings } from './Findings';

type State = { share: number } | { report: Report } | { failure: Failure };

export function DuplicatesScreen({ route }: ScreenProps<'Duplicates'>): ReactElement {
  const [tries, setTries] = useState(0);
  const playlistId = route.params?.playlistId ?? null;
  return (
    <Screen title="Duplicates">
      <Check
        key={`${playlistId} ${tries}`}
        playlistId={playlistId}
        onRetry={() => setTries(tries + 1)}
      />
    </Screen>
  );
}

function Check({
  playlistId,
  onRetry,
}: {
  playlistId: string | null;
  onRetry(): void;
}): ReactElement {
  const { store } = useSession();
  const [state, setState] = useState<State>({ share: 0 });
  useEffect(() => {
    const abort = new AbortController();
    checkPlaylists(store, playlistId, {
      signal: abort.signal,
      onProgress: (share) => setState({ share }),
    }).then(
      (report) => report && setState({ report }),
      (error: unknown) => setState({ failure: toFailure(error) }),
    );
    return () => abort.abort();
  }, [store, playlistId]);

  if ('report' in state) return <Findings report={state.report} />;
  if ('share' in state) return <Progress percent={Math.round(state.share * 100)} />;
  return (
    <FailureState
      failure={state.failure}
      onRetry={state.failure.kind === 'gone' ? undefined : onRetry}
    />
  );
}

function Progress({ percent }: { percent: number }): ReactElement {
  const styles = useStyles();
  return (
    <Inset>
      <Text tone="muted">Checking for duplicates…</Text>
      <View
        role="progressbar"
        aria-label="Checking for duplicates"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Inset>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 4, backgroundColor: colors.well },
  done: { height: 4, backgroundColor: colors.accentText },
}));
