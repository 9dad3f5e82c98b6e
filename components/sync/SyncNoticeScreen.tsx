import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useShareInvoice } from '@/hooks/invoices/use-share-invoice';
import { useSyncNotices } from '@/hooks/sync/use-sync-notices';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { BilledTwiceView } from './BilledTwiceView';
import { ConceptNumberView } from './ConceptNumberView';
import { CreditedTwiceView } from './CreditedTwiceView';
import { EntriesChangedView } from './EntriesChangedView';
import { LogoRejectedView } from './LogoRejectedView';
import { NumberConflictView } from './NumberConflictView';
import { RecordRejectedView } from './RecordRejectedView';
import { RenumberedView } from './RenumberedView';

interface SyncNoticeScreenProps {
  noticeId: string;
}

export function SyncNoticeScreen({ noticeId }: SyncNoticeScreenProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { shareInvoice } = useShareInvoice();
  const [renumberedId, setRenumberedId] = useState<string | null>(null);
  const notice = useSyncNotices().find(({ id }) => id === noticeId);

  function handleRenumbered(invoiceId: string): void {
    setRenumberedId(invoiceId);
    void shareInvoice(invoiceId);
  }

  switch (notice?.kind) {
    case 'numberConflict':
      return <NumberConflictView notice={notice} onRenumbered={handleRenumbered} />;
    case 'conceptNumberConflict':
      return <ConceptNumberView notice={notice} />;
    case 'billedTwice':
      return <BilledTwiceView notice={notice} />;
    case 'creditedTwice':
      return <CreditedTwiceView notice={notice} />;
    case 'entriesChanged':
      return <EntriesChangedView notice={notice} />;
    case 'recordRejected':
      return <RecordRejectedView notice={notice} />;
    case 'logoRejected':
      return <LogoRejectedView notice={notice} />;
  }

  if (renumberedId) return <RenumberedView invoiceId={renumberedId} onShare={shareInvoice} />;

  return (
    <StackScreen title={t('sync.noticeTitle')}>
      <EmptyState
        icon="cloud-done-outline"
        title={t('sync.resolved.title')}
        message={t('sync.resolved.message')}
        action={{ label: t('common.done'), onPress: closeScreen }}
      />
    </StackScreen>
  );
}
