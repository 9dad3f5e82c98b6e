import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useCreditNotes, useNextNumber } from '@/hooks/sync/use-notice-queries';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import type { SyncNoticeOf } from '@/types/sync';

import { DocumentRow } from './DocumentRow';
import { NoticeLayout } from './NoticeLayout';
import { NumberChangeCard } from './NumberChangeCard';

interface NumberConflictViewProps {
  notice: SyncNoticeOf<'numberConflict'>;
  onRenumbered: (invoiceId: string) => void;
}

/** It cannot be dismissed: the account cannot store the invoice until its number is free. */
export function NumberConflictView({ notice, onRenumbered }: NumberConflictViewProps): ReactNode {
  const { t } = useTranslation();
  const { invoice } = notice;
  const { renumberInvoice } = useNoticeActions();
  const attemptWrite = useAttemptWrite();
  const nextNumber = useNextNumber(invoice.year);
  const hasCreditNote = useCreditNotes(invoice.id).length > 0;
  const hint = t('sync.numberConflict.hint', {
    number: invoice.number,
    client: invoice.clientSnapshot.name,
  });

  function handleConfirm(): void {
    attemptWrite(() => {
      if (renumberInvoice(invoice.id)) onRenumbered(invoice.id);
    });
  }

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.numberConflict.message')}
      footer={
        <Button
          icon="share-outline"
          label={t('sync.numberConflict.confirm')}
          onPress={handleConfirm}
        />
      }
    >
      <NumberChangeCard oldNumber={invoice.number} newNumber={nextNumber} />
      <RowGroup>
        <DocumentRow invoice={invoice} />
      </RowGroup>
      <Notice
        message={hasCreditNote ? `${hint} ${t('sync.numberConflict.creditNoteHint')}` : hint}
      />
    </NoticeLayout>
  );
}
