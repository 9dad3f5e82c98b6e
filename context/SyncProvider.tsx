import { createContext, type ReactNode, useContext, useEffect, useMemo } from 'react';

import { SyncEngine } from '@/services/sync/sync-engine';
import { useSyncStatusStore } from '@/store/sync-status-store';

import { useDependencies } from './DependenciesProvider';
import { subscribeToForeground } from './foreground';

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

  useEffect(() => engine.start(), [engine]);
  useEffect(() => subscribeToForeground(() => engine.reconnect()), [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider ancestor.');
  return engine;
}
