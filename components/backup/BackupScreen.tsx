import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExplanationRow } from '@/components/ui/ExplanationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useRestoreBackup } from '@/hooks/backup/use-restore-backup';
import { useIsOnboarding } from '@/hooks/profile/use-onboarding';
import { useCloseScreen } from '@/hooks/use-close-screen';

import { LastBackupCard } from './LastBackupCard';
import { RestoreSheet } from './RestoreSheet';

const TOPICS = [
  { key: 'contents', icon: 'archive-outline' },
  { key: 'storage', icon: 'calendar-outline' },
  { key: 'security', icon: 'key-outline' },
] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  // A new device has nothing to back up yet, so it only offers to restore.
  const isOnboarding = useIsOnboarding();
  const creation = useCreateBackup();
  const restoration = useRestoreBackup();

  async function handleRestore(): Promise<void> {
    const isRestored = await restoration.confirmRestore();
    if (isRestored && isOnboarding) closeScreen();
  }

  function renderFooter(): ReactNode {
    if (creation.progress !== null) {
      const { progress, cancelBackup } = creation;
      return (
        <TaskProgress label={t('backup.creating')} progress={progress} onCancel={cancelBackup} />
      );
    }
    if (restoration.validationProgress !== null) {
      const { validationProgress, cancelRestore } = restoration;
      return (
        <TaskProgress
          label={t('backup.validating')}
          progress={validationProgress}
          onCancel={cancelRestore}
        />
      );
    }
    if (isOnboarding) {
      return (
        <Button
          icon="folder-open-outline"
          label={t('backup.restore')}
          onPress={restoration.pickBackup}
        />
      );
    }
    return (
      <Button icon="share-outline" label={t('backup.create')} onPress={creation.createBackup} />
    );
  }

  return (
    <StackScreen title={t('backup.title')} footer={renderFooter()}>
      {isOnboarding ? (
        <EmptyState
          icon="archive-outline"
          title={t('backup.newDevice.title')}
          message={t('backup.newDevice.message')}
        />
      ) : (
        <>
          <LastBackupCard />
          <RowGroup>
            {TOPICS.map(({ key, icon }) => (
              <ExplanationRow
                key={key}
                icon={icon}
                title={t(`backup.${key}.title`)}
                message={t(`backup.${key}.message`)}
              />
            ))}
          </RowGroup>
          <RowGroup>
            <ActionRow
              icon="folder-open-outline"
              label={t('backup.restore')}
              isBusy={creation.isCreating || restoration.validationProgress !== null}
              onPress={restoration.pickBackup}
            />
          </RowGroup>
        </>
      )}
      {restoration.summary && (
        <RestoreSheet
          summary={restoration.summary}
          progress={restoration.restoreProgress}
          onConfirm={handleRestore}
          onClose={restoration.cancelRestore}
        />
      )}
    </StackScreen>
  );
}
