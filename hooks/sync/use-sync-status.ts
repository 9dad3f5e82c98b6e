import { useSyncEngine } from '@/context/SyncProvider';
import { countPendingChanges } from '@/db/pending-changes';
import { useQuery } from '@/hooks/use-query';
import { useSetting } from '@/hooks/use-setting';
import { useSyncStatusStore } from '@/store/sync-status-store';
import type { IsoTimestamp } from '@/types/records';
import type { SyncStatus } from '@/types/sync';

export interface SyncOverview extends SyncStatus {
  lastSyncAt: IsoTimestamp | null;
  pendingCount: number;
  /** Never rejects: `phase` tells how the run ended. */
  syncNow: () => Promise<void>;
}

export function useSyncStatus(): SyncOverview {
  const engine = useSyncEngine();
  const status = useSyncStatusStore();
  const [lastSyncAt] = useSetting('lastSyncAt');
  const pendingCount = useQuery(countPendingChanges);
  return { ...status, lastSyncAt, pendingCount, syncNow: () => engine.syncNow() };
}
