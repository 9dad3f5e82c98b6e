import { create } from 'zustand';

import type { StoreState } from '@/types/billing';

export const useBillingStore = create<StoreState>(() => ({ status: null, isRefreshing: true }));
