import { type ReactNode, useEffect } from 'react';

import { useProEngine } from '@/context/ProProvider';
import { useProStatus } from '@/hooks/pro/use-pro-status';

import { ActiveSubscription } from './ActiveSubscription';
import { ProOffer } from './ProOffer';

export function ProScreen(): ReactNode {
  const engine = useProEngine();
  const { isPro } = useProStatus();

  // The check at launch may have failed, and the price must be current.
  useEffect(() => {
    void engine.refresh();
  }, [engine]);

  return isPro ? <ActiveSubscription /> : <ProOffer />;
}
