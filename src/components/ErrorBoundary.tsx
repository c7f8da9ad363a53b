import {Component, type ReactNode} from 'react';

import {states} from '../constants/strings/common';
import {EmptyState} from './EmptyState';

/** Replaces a screen that threw while rendering with a way to start again. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasFailed: boolean}> {
  override state = {hasFailed: false};

  static getDerivedStateFromError(): {hasFailed: boolean} {
    return {hasFailed: true};
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const actions = [{label: states.tryAgain, onPress: () => this.setState({hasFailed: false})}];
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={states.crashTitle}
        message={states.crashMessage}
        actions={actions}
      />
    );
  }
}
