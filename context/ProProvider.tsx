import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';

import { ProEngine } from '@/services/pro/pro-engine';
import { useBillingStore } from '@/store/billing-store';

import { useDependencies } from './DependenciesProvider';
import { subscribeToForeground } from './foreground';
import { useSyncEngine } from './SyncProvider';

const ProContext = createContext<ProEngine | null>(null);

interface ProProviderProps {
  children: ReactNode;
}

/** Requires a SyncProvider ancestor. */
export function ProProvider({ children }: ProProviderProps): ReactNode {
  const dependencies = useDependencies();
  const syncEngine = useSyncEngine();
  const engine = useMemo(
    () => new ProEngine(dependencies, (state) => useBillingStore.setState(state)),
    [dependencies],
  );

  // After a 403, sync resumes once the refresh has changed `accountProUntil`.
  useEffect(
    () => syncEngine.subscribeToProRequired(() => void engine.refresh()),
    [syncEngine, engine],
  );
  useEffect(() => engine.start(), [engine]);
  useEffect(() => subscribeToForeground(() => engine.recheck()), [engine]);

  return <ProContext value={engine}>{children}</ProContext>;
}

export function useProEngine(): ProEngine {
  const engine = useContext(ProContext);
  if (!engine) throw new Error('useProEngine requires a ProProvider ancestor.');
  return engine;
}
