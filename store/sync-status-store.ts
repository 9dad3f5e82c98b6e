import { create } from 'zustand';

import type { SyncStatus } from '@/types/sync';

export const useSyncStatusStore = create<SyncStatus>(() => ({ phase: 'idle', progress: null }));
