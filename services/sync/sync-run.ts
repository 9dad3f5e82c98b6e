import type { SessionContext } from '@/services/account/session';
import type { SyncProgress } from '@/types/sync';

/** The context of one push and pull. */
export interface SyncRun extends SessionContext {
  onProgress: (progress: SyncProgress) => void;
}
