import type { ReactNode } from 'react';

import { ProEngineContext } from '@/context/pro-engine-context';
import { useStartProEngine } from '@/hooks/pro/use-start-pro-engine';

interface ProProviderProps {
  children: ReactNode;
}

/** Requires a SyncProvider ancestor. */
export function ProProvider({ children }: ProProviderProps): ReactNode {
  const engine = useStartProEngine();
  return <ProEngineContext value={engine}>{children}</ProEngineContext>;
}
