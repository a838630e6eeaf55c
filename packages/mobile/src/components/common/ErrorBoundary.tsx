// Replaces a tree that failed to render with an offer to restart it. The store
// and the services live outside React, so they are unaffected.

import { Component, type ReactNode } from 'react';

import { RestartPrompt } from './RestartPrompt';

interface Props {
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RestartPrompt onRestart={() => this.setState({ hasError: false })} />
    );
  }
}
