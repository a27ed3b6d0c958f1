import { getDevice } from '@/device/current';
import { Component, Suspense, type ReactNode } from 'react';
import { ErrorState, LoadingState } from '../common';

/** Reports a render error and offers a retry. It also shows a spinner while a lazy child loads. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    getDevice().crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return <Suspense fallback={<LoadingState />}>{this.props.children}</Suspense>;
    return (
      <ErrorState
        title="This could not be shown"
        message="Your saved work is safe on this device."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
