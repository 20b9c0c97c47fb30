import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../hooks/useServices';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { ScreenLayout } from '../ui/ScreenLayout';
import { FailureScreen } from './FailureScreen';

interface LoadGateProps {
  /** Must keep its identity between renders. */
  loadData: () => Promise<unknown>;
  children?: ReactNode;
}

/** Renders `children` after `loadData` succeeds. A failed read offers a retry, never empty data. */
export function LoadGate({ loadData, children }: LoadGateProps) {
  const { logger } = useServices();
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (loadStatus !== 'loading') return;
    loadData().then(
      () => setLoadStatus('loaded'),
      (error: unknown) => {
        logger.logError('Loading local data failed', error);
        setLoadStatus('failed');
      },
    );
  }, [loadStatus, loadData, logger]);

  if (loadStatus === 'loaded') return children;
  if (loadStatus === 'failed') {
    return <FailureScreen failureType="load" onRetry={() => setLoadStatus('loading')} />;
  }
  return (
    <ScreenLayout>
      <LoadingIndicator />
    </ScreenLayout>
  );
}
