import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationRow } from '@/components/more/ExplanationRow';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useCreateBackup } from '@/hooks/backup/use-create-backup';
import { useRestoreBackup } from '@/hooks/backup/use-restore-backup';
import { useToast } from '@/hooks/use-toast';

import { LastBackupCard } from './LastBackupCard';
import { RestoreSheet } from './RestoreSheet';

const TOPICS = [
  { key: 'contents', icon: 'archive-outline' },
  { key: 'storage', icon: 'calendar-outline' },
  { key: 'security', icon: 'key-outline' },
] as const;

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const creation = useCreateBackup();
  const restoration = useRestoreBackup();

  async function handleRestore(): Promise<void> {
    const isRestored = await restoration.confirmRestore();
    if (isRestored) showToast({ message: t('backup.restored'), tone: 'success' });
  }

  function renderFooter(): ReactNode {
    if (creation.progress !== null) {
      const { progress, cancelBackup } = creation;
      return (
        <TaskProgress label={t('backup.creating')} progress={progress} onCancel={cancelBackup} />
      );
    }
    if (restoration.progress !== null) {
      const { progress, cancelRestore } = restoration;
      return (
        <TaskProgress label={t('backup.validating')} progress={progress} onCancel={cancelRestore} />
      );
    }
    return (
      <Button icon="share-outline" label={t('backup.create')} onPress={creation.createBackup} />
    );
  }

  return (
    <StackScreen title={t('backup.title')} footer={renderFooter()}>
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
          isBusy={creation.isCreating || restoration.progress !== null}
          onPress={restoration.pickBackup}
        />
      </RowGroup>
      {restoration.summary && (
        <RestoreSheet
          summary={restoration.summary}
          isRestoring={restoration.isRestoring}
          onConfirm={handleRestore}
          onClose={restoration.cancelRestore}
        />
      )}
    </StackScreen>
  );
}
