import { create } from 'zustand';

import type { VatStatusChange } from '@/domain/invoice/rerating';

/** Carries a saved change of VAT status to the drafts that open screens hold in memory. */
export const useVatStatusStore = create<{ change: VatStatusChange | null }>(() => ({
  change: null,
}));

export function announceVatStatusChange(change: VatStatusChange): void {
  useVatStatusStore.setState({ change });
}
