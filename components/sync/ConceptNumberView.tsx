import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { getYear } from '@/domain/dates';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useNextNumber } from '@/hooks/sync/use-notice-queries';
import { useResolveNotice } from '@/hooks/sync/use-resolve-notice';
import type { SyncNoticeOf } from '@/types/sync';

import { getTypedNumber } from './describe-notice';
import { DismissButton } from './DismissButton';
import { NoticeLayout } from './NoticeLayout';
import { NumberChangeCard } from './NumberChangeCard';

interface ConceptNumberViewProps {
  notice: SyncNoticeOf<'conceptNumberConflict'>;
}

export function ConceptNumberView({ notice }: ConceptNumberViewProps): ReactNode {
  const { t } = useTranslation();
  const { concept } = notice;
  const { renumberConcept } = useNoticeActions();
  const resolveNotice = useResolveNotice();
  const nextNumber = useNextNumber(getYear(concept.invoiceDate));

  function handleConfirm(): void {
    resolveNotice(() => renumberConcept(concept.id), t('sync.conceptNumberConflict.done'));
  }

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.conceptNumberConflict.message')}
      footer={
        <>
          <Button label={t('sync.conceptNumberConflict.confirm')} onPress={handleConfirm} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <NumberChangeCard oldNumber={getTypedNumber(concept)} newNumber={nextNumber} />
      <RowGroup>
        <ActionRow
          icon="create-outline"
          label={t('sync.conceptNumberConflict.open')}
          onPress={() => router.push(`/concept/${concept.id}`)}
        />
      </RowGroup>
    </NoticeLayout>
  );
}
