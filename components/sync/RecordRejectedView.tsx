import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useNoticeActions } from '@/hooks/sync/use-notice-actions';
import { useResolveNotice } from '@/hooks/sync/use-resolve-notice';
import type { SyncNoticeOf } from '@/types/sync';

import { describeRecord } from './describe-record';
import { DismissButton } from './DismissButton';
import { NoticeLayout } from './NoticeLayout';

interface RecordRejectedViewProps {
  notice: SyncNoticeOf<'recordRejected'>;
}

export function RecordRejectedView({ notice }: RecordRejectedViewProps): ReactNode {
  const { t } = useTranslation();
  const { rejected } = notice;
  const { retryRejectedRecord } = useNoticeActions();
  const resolveNotice = useResolveNotice();
  const { icon, name, href } = describeRecord(rejected);
  const isDeleted = 'deleted' in rejected.record && rejected.record.deleted;
  const openRecord = href && !isDeleted ? () => router.push(href) : undefined;
  const isEditable = openRecord !== undefined && rejected.type !== 'invoice';

  function handleRetry(): void {
    resolveNotice(() => retryRejectedRecord(rejected), t('sync.recordRejected.retrying'));
  }

  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.recordRejected.message')}
      footer={
        <>
          <Button label={t('common.retry')} onPress={handleRetry} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} variant="neutral" />}
          title={t(`sync.recordRejected.types.${rejected.type}`)}
          subtitle={name}
          badge={isDeleted ? { label: t('sync.entriesChanged.deleted') } : undefined}
          hasChevron={openRecord !== undefined}
          onPress={openRecord}
        />
      </RowGroup>
      <Notice
        message={t(isEditable ? 'sync.recordRejected.hint' : 'sync.recordRejected.lockedHint')}
      />
    </NoticeLayout>
  );
}
