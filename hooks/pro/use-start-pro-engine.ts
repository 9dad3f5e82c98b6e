import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from '@/context/DependenciesProvider';
import { useOnProRequired } from '@/hooks/sync/use-on-pro-required';
import { ProEngine } from '@/services/pro/pro-engine';
import { useBillingStore } from '@/store/billing-store';

export function useStartProEngine(): ProEngine {
  const dependencies = useDependencies();
  const engine = useMemo(
    () => new ProEngine(dependencies, (state) => useBillingStore.setState(state)),
    [dependencies],
  );
  useOnProRequired(() => void engine.refresh());

  useEffect(() => {
    const stopEngine = engine.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') engine.recheck();
    });
    return () => {
      subscription.remove();
      stopEngine();
    };
  }, [engine]);

  return engine;
}
