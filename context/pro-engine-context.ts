import { createContext, useContext } from 'react';

import type { ProEngine } from '@/services/pro/pro-engine';

export const ProEngineContext = createContext<ProEngine | null>(null);

export function useProEngine(): ProEngine {
  const engine = useContext(ProEngineContext);
  if (!engine) throw new Error('useProEngine needs a ProProvider above it.');
  return engine;
}
