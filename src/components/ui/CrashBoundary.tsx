import { Component, type PropsWithChildren } from 'react';
import { Screen } from './Screen';
import { LoadErrorMessage } from './StateMessage';

interface CrashBoundaryProps extends PropsWithChildren {
  reportError: (error: Error) => void;
}

/** Reports a render error and offers to mount its children again. */
export class CrashBoundary extends Component<CrashBoundaryProps> {
  override state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override componentDidCatch(error: Error) {
    this.props.reportError(error);
  }

  override render() {
    if (!this.state.error) return this.props.children;
    return (
      <Screen>
        <LoadErrorMessage error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Screen>
    );
  }
}
