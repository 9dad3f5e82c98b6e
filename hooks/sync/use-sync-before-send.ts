import { useCallback } from 'react';

import { useSyncEngine } from '@/context/SyncProvider';

/** Returns a function that tries a short sync. It never rejects, and returns at once offline. */
export function useSyncBeforeSend(): () => Promise<void> {
  const engine = useSyncEngine();
  return useCallback(() => engine.syncBeforeSend(), [engine]);
}
