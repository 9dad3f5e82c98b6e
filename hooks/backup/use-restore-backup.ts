import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { BackupError } from '@/domain/backup/format';
import { useDialog } from '@/hooks/use-dialog';
import { useTask } from '@/hooks/use-task';
import { inspectBackup, type BackupSummary } from '@/services/backup/inspect-backup';
import { restoreBackup } from '@/services/backup/restore-backup';
import { yieldToUi } from '@/services/report-progress';
import type { PickedFile } from '@/types/platform';

export type { BackupSummary };

interface BackupRestoration {
  /** Lets the user pick a file and validates it. A valid one sets `summary`. */
  pickBackup: () => Promise<void>;
  /** The validation's progress, or `null` while none runs. */
  progress: number | null;
  summary: BackupSummary | null;
  /** Resolves to whether the picked backup was restored. It explains a failure itself. */
  confirmRestore: () => Promise<boolean>;
  cancelRestore: () => void;
  isRestoring: boolean;
}

export function useRestoreBackup(): BackupRestoration {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showMessage } = useDialog();
  const { progress, runTask, cancelTask } = useTask();
  const [backup, setBackup] = useState<{ file: PickedFile; summary: BackupSummary } | null>(null);
  const [isRestoring, setIsRestoring] = useState(false);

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
      const summary = await runTask((options) =>
        inspectBackup(dependencies.database, file, options),
      );
      if (summary) setBackup({ file, summary });
    } catch (error) {
      showFailure(error, 'unreadable');
    }
  }

  async function confirmRestore(): Promise<boolean> {
    if (!backup) return false;
    setIsRestoring(true);
    // The transaction blocks the JavaScript thread, so the busy state must render first.
    await yieldToUi();
    try {
      restoreBackup(dependencies, backup.file);
      dependencies.haptics.notifySuccess();
      return true;
    } catch (error) {
      showFailure(error, 'storage');
      return false;
    } finally {
      setIsRestoring(false);
      setBackup(null);
    }
  }

  function cancelRestore(): void {
    cancelTask();
    setBackup(null);
  }

  const summary = backup?.summary ?? null;
  return { pickBackup, progress, summary, confirmRestore, cancelRestore, isRestoring };
}
