import { useProStatus } from '@/hooks/pro/use-pro-status';
import { useBillingStore } from '@/store/billing-store';

import type { SyncOverview } from './use-sync-status';

export type SyncCondition =
  | 'locked'
  /** This device's store grants Pro, but the server has not accepted that purchase. */
  | 'unlinked'
  | 'syncing'
  | 'offline'
  | 'failed'
  | 'waiting'
  | 'synced';

/** Combines the sync phase and the Pro status into the one state that the user sees. */
export function useSyncCondition({ phase, pendingCount, lastSyncAt }: SyncOverview): SyncCondition {
  const { isPro, isAccountPro } = useProStatus();
  const isRefreshing = useBillingStore((state) => state.isRefreshing);

  if (!isPro) return 'locked';
  if (phase === 'proRequired') {
    if (isRefreshing) return 'syncing';
    return isAccountPro ? 'waiting' : 'unlinked';
  }
  if (phase !== 'idle') return phase;
  return pendingCount > 0 || lastSyncAt === null ? 'waiting' : 'synced';
}
