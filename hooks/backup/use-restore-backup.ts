import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { BackupError } from '@/domain/backup/format';
import { useDialog } from '@/hooks/use-dialog';
import { useTask } from '@/hooks/use-task';
import { useToast } from '@/hooks/use-toast';
import { inspectBackup, type BackupSummary } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { TaskCancelledError } from '@/services/report-progress';
import type { PickedFile } from '@/types/platform';
import type { TaskOptions } from '@/types/task';

export type { BackupSummary };

interface BackupRestoration {
  /** Lets the user pick a file and validates it. A valid one sets `summary`. */
  pickBackup: () => Promise<void>;
  /** From 0 to 1, or `null` while no file is being validated. */
  validationProgress: number | null;
  summary: BackupSummary | null;
  /** Resolves to whether the picked backup was restored. It reports the outcome itself. */
  confirmRestore: () => Promise<boolean>;
  cancelRestore: () => void;
  /** From 0 to 1, or `null` while no backup is being restored. */
  restoreProgress: number | null;
}

export function useRestoreBackup(): BackupRestoration {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showMessage } = useDialog();
  const { showToast } = useToast();
  const validation = useTask();
  const restoration = useTask();
  const [backup, setBackup] = useState<{ file: PickedFile; summary: BackupSummary } | null>(null);

  function showFailure(error: unknown, otherCause: 'unreadable' | 'storage'): void {
    const cause = error instanceof BackupError ? error.refusal : otherCause;
    void showMessage({
      title: t(`backup.restoreFailed.${cause}.title`),
      message: `${t(`backup.restoreFailed.${cause}.message`)} ${t('backup.nothingChanged')}`,
    });
  }

  async function pickBackup(): Promise<void> {
    try {
      const file = await dependencies.filePicker.pickFile();
      if (!file) return;
      const summary = await validation.runTask((options) =>
        inspectBackup(dependencies.database, file, options),
      );
      if (summary) setBackup({ file, summary });
    } catch (error) {
      showFailure(error, 'unreadable');
    }
  }

  async function restoreFile(file: PickedFile, options: TaskOptions): Promise<boolean> {
    try {
      await restoreBackup(dependencies, file, options);
      dependencies.haptics.notifySuccess();
      showToast({ message: t('backup.restored'), tone: 'success' });
      return true;
    } catch (error) {
      if (error instanceof TaskCancelledError) showToast({ message: t('backup.restoreCancelled') });
      else showFailure(error, 'storage');
      return false;
    } finally {
      setBackup(null);
    }
  }

  async function confirmRestore(): Promise<boolean> {
    if (!backup) return false;
    return (await restoration.runTask((options) => restoreFile(backup.file, options))) ?? false;
  }

  function cancelRestore(): void {
    validation.cancelTask();
    restoration.cancelTask();
    // During a restore the sheet keeps covering the app until the transaction has rolled back.
    if (restoration.progress === null) setBackup(null);
  }

  return {
    pickBackup,
    validationProgress: validation.progress,
    summary: backup?.summary ?? null,
    confirmRestore,
    cancelRestore,
    restoreProgress: restoration.progress,
  };
}
