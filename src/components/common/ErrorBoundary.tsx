import { Component, type ReactNode } from 'react';
import { logFailure } from '@/services/failureLog';

interface Props {
  /** For the log, in fixed words such as "showing a screen". */
  during: string;
  /** Without one, what failed is left out. */
  fallback?: (retry: () => void) => ReactNode;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    logFailure(this.props.during, error);
  }

  override render(): ReactNode {
    return this.state.failed
      ? this.props.fallback?.(() => this.setState({ failed: false }))
      : this.props.children;
  }
}
