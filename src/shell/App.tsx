import { useEffect, useState, type ReactElement } from 'react';
import { toFailure, type Failure } from '@/domain/failure';
import { FailureState } from '@/ui/states';
import { Root } from './Root';
import { startApp, type RunningApp } from './start';

// Outside React, so that playback outlives the screens when Android destroys the activity.
let starting: Promise<RunningApp> | undefined;

export function App(): ReactElement | null {
  const [app, setApp] = useState<RunningApp>();
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => {
    if (failure) return;
    starting ??= startApp();
    starting.then(setApp, (error: unknown) => {
      starting = undefined;
      setFailure(toFailure(error));
    });
  }, [failure]);

  if (failure) return <FailureState failure={failure} onRetry={() => setFailure(undefined)} />;
  return app ? <Root app={app} /> : null;
}
