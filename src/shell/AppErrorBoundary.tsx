import { Component, type ReactNode } from 'react';

import type { Logger } from '../services/interfaces/device';
import { FailureScreen } from './FailureScreen';

interface AppErrorBoundaryProps {
  logger: Logger;
  children: ReactNode;
}

export class AppErrorBoundary extends Component<AppErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logger.logError('Rendering failed', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <FailureScreen failureType="crash" onRetry={() => this.setState({ hasError: false })} />;
  }
}
