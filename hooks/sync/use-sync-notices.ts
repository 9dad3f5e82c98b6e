import { useQuery } from '@/hooks/use-query';
import { listNotices } from '@/services/sync/notices';
import type { SyncNotice } from '@/types/sync';

export function useSyncNotices(): SyncNotice[] {
  return useQuery(listNotices);
}
