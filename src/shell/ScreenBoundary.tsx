import { Component, type ReactNode } from 'react';
import { Failure } from '@/domain/failure';
import { Screen } from '@/ui/Screen';
import { FailureState } from '@/ui/states';

/** Keeps a fault in one screen from taking the app, and the music, with it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    const failure = new Failure('unexpected', { message: 'This screen could not be shown' });
    return (
      <Screen title="Problem" scrolls>
        <FailureState failure={failure} onRetry={() => this.setState({ hasFailed: false })} />
      </Screen>
    );
  }
}
