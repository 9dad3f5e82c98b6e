import { useEffect, useEffectEvent } from 'react';

import { useSyncEngine } from '@/context/SyncProvider';

/** Calls `handler` after each 403. Sync resumes by itself when `accountProUntil` changes. */
export function useOnProRequired(handler: () => void): void {
  const engine = useSyncEngine();
  const handleProRequired = useEffectEvent(handler);
  useEffect(() => engine.subscribeToProRequired(() => handleProRequired()), [engine]);
}
