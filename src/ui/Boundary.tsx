import { Component, type ReactNode } from 'react';

interface Props {
  /** Drawn in place of children that threw. Without it they are left out. */
  fallback?(retry: () => void): ReactNode;
  children: ReactNode;
}

/** Keeps a fault in one part from taking the app with it. React logs the error. */
export class Boundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasFailed ? fallback?.(() => this.setState({ hasFailed: false })) : children;
  }
}
