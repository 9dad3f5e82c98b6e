import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useResolveNotice } from '@/hooks/sync/use-resolve-notice';
import type { SyncNoticeOf } from '@/types/sync';

import { DismissButton } from './DismissButton';
import { DocumentRow } from './DocumentRow';
import { EntryChangeCard } from './EntryChangeCard';
import { HiddenEntryCount, MAX_SHOWN_ENTRY_COUNT } from './HiddenEntryCount';
import { NoticeLayout } from './NoticeLayout';

interface EntriesChangedViewProps {
  notice: SyncNoticeOf<'entriesChanged'>;
}

export function EntriesChangedView({ notice }: EntriesChangedViewProps): ReactNode {
  const { t } = useTranslation();
  const { invoice, changes } = notice;
  const { revertEntryChanges } = useNoticeActions();
  const resolveNotice = useResolveNotice();

  function handleRevert(): void {
    resolveNotice(() => revertEntryChanges(changes), t('sync.entriesChanged.reverted'));
  }

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.entriesChanged.message', { number: invoice.number })}
      footer={
        <>
          <Button label={t('sync.entriesChanged.revert')} onPress={handleRevert} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <RowGroup>
        <DocumentRow invoice={invoice} />
      </RowGroup>
      <Notice
        message={t('sync.entriesChanged.hint')}
        action={{
          label: t('sync.entriesChanged.credit'),
          onPress: () => router.push(`/invoice/${invoice.id}/credit-note`),
        }}
      />
      {changes.slice(0, MAX_SHOWN_ENTRY_COUNT).map((change) => (
        <EntryChangeCard key={change.current.id} change={change} />
      ))}
      <HiddenEntryCount entryCount={changes.length} />
    </NoticeLayout>
  );
}
