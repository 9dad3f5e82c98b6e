import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { getClient } from '@/db/clients';
import { applyVatStatusChange, type VatStatusChange } from '@/domain/invoice/rerating';
import { useVatStatusStore } from '@/store/vat-status-store';
import type { InvoiceDraft } from '@/types/invoice';

/** Calls `onChange` with the re-rated `draft` when the user saves another VAT status. */
export function useFollowVatStatus(
  draft: InvoiceDraft | null,
  onChange: (draft: InvoiceDraft) => void,
): void {
  const { database } = useDependencies();

  const handleChange = useEffectEvent((change: VatStatusChange) => {
    if (!draft) return;
    const client = getClient(database, draft.clientId);
    if (client) onChange(applyVatStatusChange(draft, change, client));
  });

  useEffect(
    () =>
      useVatStatusStore.subscribe(({ change }) => {
        if (change) handleChange(change);
      }),
    [],
  );
}
