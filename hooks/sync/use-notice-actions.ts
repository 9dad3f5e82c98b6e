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
  const dependencies = useDependencies();
  return useMemo(
    () => ({
      dismissNotice: (noticeId) => dismissNotice(dependencies.database, noticeId),
      renumberInvoice: (invoiceId) => renumberInvoice(dependencies, invoiceId),
      renumberConcept: (conceptId) => renumberConcept(dependencies, conceptId),
      revertEntryChanges: (changes) => revertEntryChanges(dependencies, changes),
      createCorrectionConcept: (notice) => createCorrectionConcept(dependencies, notice),
      retryRejectedRecord: (rejected) => retryRejectedRecord(dependencies.database, rejected),
    }),
    [dependencies],
  );
}
