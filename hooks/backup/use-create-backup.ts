import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { BackupError } from '@/domain/backup/format';
import { useDialog } from '@/hooks/use-dialog';
import { useTask } from '@/hooks/use-task';
import { createBackup, shareBackup } from '@/services/backup/create-backup';

interface BackupCreation {
  /** Writes and shares a backup, and resolves to whether it did. It explains a failure itself. */
  createBackup: () => Promise<boolean>;
  cancelBackup: () => void;
  isCreating: boolean;
  /** From 0 to 1, or `null` while no backup is being written. */
  progress: number | null;
}

function getFailureCause(error: unknown): 'tooLarge' | 'invalidData' | 'storage' {
  if (!(error instanceof BackupError)) return 'storage';
  return error.refusal === 'tooLarge' ? 'tooLarge' : 'invalidData';
}

export function useCreateBackup(): BackupCreation {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showMessage } = useDialog();
  const { progress, runTask, cancelTask } = useTask();

  async function createAndShareBackup(): Promise<boolean> {
    try {
      const file = await runTask((options) => createBackup(dependencies, options));
      if (file) await shareBackup(dependencies, file);
      return file !== null;
    } catch (error) {
      await showMessage({
        title: t('backup.createFailed.title'),
        message: t(`backup.createFailed.${getFailureCause(error)}`),
      });
      return false;
    }
  }

  return {
    createBackup: createAndShareBackup,
    cancelBackup: cancelTask,
    isCreating: progress !== null,
    progress,
  };
}
