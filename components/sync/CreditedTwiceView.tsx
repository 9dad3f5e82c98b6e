import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatEuro } from '@/domain/money';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import type { SyncNoticeOf } from '@/types/sync';

import { DismissButton } from './DismissButton';
import { DocumentRow } from './DocumentRow';
import { NoticeLayout } from './NoticeLayout';

interface CreditedTwiceViewProps {
  notice: SyncNoticeOf<'creditedTwice'>;
}

export function CreditedTwiceView({ notice }: CreditedTwiceViewProps): ReactNode {
  const { t } = useTranslation();
  const { invoice } = notice;
  const [first, surplus] = notice.creditNotes;
  const { createCorrectionConcept } = useNoticeActions();
  const attemptWrite = useAttemptWrite();

  function handleCorrect(): void {
    attemptWrite(() => router.replace(`/concept/${createCorrectionConcept(notice)}`));
  }

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.creditedTwice.message', {
        number: invoice.number,
        client: invoice.clientSnapshot.name,
        amount: formatEuro(invoice.totalCents),
      })}
      footer={
        <>
          <Button label={t('sync.creditedTwice.correct')} onPress={handleCorrect} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <RowGroup>
        <DocumentRow invoice={invoice} />
        <DocumentRow invoice={first} />
        <DocumentRow invoice={surplus} />
      </RowGroup>
      <Notice message={t('sync.creditedTwice.hint', { creditNumber: surplus.number })} />
    </NoticeLayout>
  );
}
