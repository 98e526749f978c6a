import { Component, type ReactNode } from 'react';

import { StatusScreen } from './StatusScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Going back mounts the children afresh, which reloads everything from storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <StatusScreen
        title="Something went wrong"
        message="Your saved jobs and edges are safe."
        action={{ label: 'Back to Eaveline', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
