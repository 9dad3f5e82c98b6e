import { useMemo } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { createCorrectionConcept, revertEntryChanges } from '@/services/sync/corrections';
import { dismissNotice, retryRejectedRecord } from '@/services/sync/notices';
import { renumberConcept, renumberInvoice } from '@/services/sync/renumbering';
import type { EntryChange, SyncNoticeOf } from '@/types/sync';
import type { TypedRecord } from '@/types/sync-record';

export interface NoticeActions {
  dismissNotice: (noticeId: string) => void;
  renumberInvoice: (invoiceId: string) => boolean;
  renumberConcept: (conceptId: string) => void;
  revertEntryChanges: (changes: EntryChange[]) => void;
  createCorrectionConcept: (notice: SyncNoticeOf<'creditedTwice'>) => string;
  retryRejectedRecord: (rejected: TypedRecord) => void;
}

export function useNoticeActions(): NoticeActions {
  const context = useDependencies();
  return useMemo(
    () => ({
      dismissNotice: (noticeId) => dismissNotice(context.database, noticeId),
      renumberInvoice: (invoiceId) => renumberInvoice(context, invoiceId),
      renumberConcept: (conceptId) => renumberConcept(context, conceptId),
      revertEntryChanges: (changes) => revertEntryChanges(context, changes),
      createCorrectionConcept: (notice) => createCorrectionConcept(context, notice),
      retryRejectedRecord: (rejected) => retryRejectedRecord(context.database, rejected),
    }),
    [context],
  );
}
