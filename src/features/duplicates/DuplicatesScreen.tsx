import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useObservable } from '@/core/hooks';
import type { ScreenProps } from '@/core/navigation';
import { useSession } from '@/core/session';
import { Observable } from '@/domain/emitter';
import { toFailure, type Failure } from '@/domain/failure';
import { Screen } from '@/ui/Screen';
import { FailureState } from '@/ui/states';
import { space, themedStyles } from '@/ui/theme';
import { checkPlaylists, type Report } from './check';
import { Findings } from './Findings';

const NOTHING_YET: Report = { lists: [], findings: [], isComplete: false };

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
  const [progress] = useState(() => new Observable(0));
  const [report, setReport] = useState(NOTHING_YET);
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => {
    const abort = new AbortController();
    checkPlaylists(store, playlistId, {
      signal: abort.signal,
      onProgress: (share) => progress.set(Math.round(share * 100)),
      onFound: setReport,
    }).then(
      (whole) => whole && setReport(whole),
      (error: unknown) => setFailure(toFailure(error)),
    );
    return () => abort.abort();
  }, [store, playlistId, progress]);

  if (failure) {
    return (
      <FailureState failure={failure} onRetry={failure.kind === 'gone' ? undefined : onRetry} />
    );
  }
  return (
    <>
      <ProgressLine percent={progress} isDone={report.isComplete} />
      <Findings report={report} />
    </>
  );
}

/** It keeps its room when done, so that nothing below it moves. */
function ProgressLine({
  percent,
  isDone,
}: {
  percent: Observable<number>;
  isDone: boolean;
}): ReactElement {
  const styles = useStyles();
  const now = useObservable(percent);
  if (isDone) return <View style={styles.line} />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Checking for duplicates"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={now}
      style={[styles.line, styles.track]}
    >
      <View style={[styles.done, { width: `${now}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { height: 4, marginHorizontal: space.lg, marginBottom: space.xs },
  track: { backgroundColor: colors.well },
  done: { height: 4, backgroundColor: colors.accentText },
}));
