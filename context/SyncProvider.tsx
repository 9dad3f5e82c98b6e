import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import { SyncEngine } from '@/services/sync/sync-engine';
import { useSyncStatusStore } from '@/store/sync-status';

import { useDependencies } from './DependenciesProvider';

const SyncContext = createContext<SyncEngine | null>(null);

interface SyncProviderProps {
  children: ReactNode;
}

export function SyncProvider({ children }: SyncProviderProps): ReactNode {
  const dependencies = useDependencies();
  const engine = useMemo(
    () => new SyncEngine(dependencies, (status) => useSyncStatusStore.setState(status)),
    [dependencies],
  );

  useEffect(() => {
    const stopEngine = engine.start();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') engine.reconnect();
    });
    return () => {
      subscription.remove();
      stopEngine();
    };
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine needs a SyncProvider above it.');
  return engine;
}
