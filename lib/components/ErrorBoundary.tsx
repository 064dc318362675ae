import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  failure?: { error: unknown };
}

/** Sessions and recordings run outside React, so they continue while this shows a render error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  override render(): ReactNode {
    const { failure } = this.state;
    if (!failure) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        error={failure.error}
        onRetry={() => this.setState({ failure: undefined })}
      />
    );
  }
}
