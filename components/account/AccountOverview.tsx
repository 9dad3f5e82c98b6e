import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncNoticeBanner } from '@/components/sync/SyncNoticeBanner';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { ValueRow } from '@/components/ui/ValueRow';
import { useAttemptSignOut } from '@/hooks/account/use-attempt-sign-out';
import { useSyncStatus } from '@/hooks/sync/use-sync-status';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDialog } from '@/hooks/use-dialog';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SyncSection } from './SyncSection';

interface AccountOverviewProps {
  email: string;
  /** Adds a button that closes the screen. */
  isFromOnboarding: boolean;
}

export function AccountOverview({ email, isFromOnboarding }: AccountOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const sync = useSyncStatus();
  const signOut = useAttemptSignOut();
  const closeScreen = useCloseScreen();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);

  async function handleSignOut(): Promise<void> {
    const hasUnsyncedChanges = sync.pendingCount > 0 && sync.lastSyncAt !== null;
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t(hasUnsyncedChanges ? 'account.signOut.pendingMessage' : 'account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <StackScreen
      title={t('account.title')}
      footer={isFromOnboarding && <Button label={t('account.continue')} onPress={closeScreen} />}
    >
      <SyncNoticeBanner />
      <SyncSection sync={sync} />
      <SectionHeader title={t('account.section')} />
      <RowGroup>
        <ValueRow label={t('account.signedInAs')} value={email} />
        <ActionRow
          icon="log-out-outline"
          label={t('account.signOut.action')}
          onPress={handleSignOut}
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          tone="danger"
          icon="trash-outline"
          label={t('account.deletion.action')}
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && <DeleteAccountSheet onClose={() => setIsDeletionOpen(false)} />}
    </StackScreen>
  );
}
