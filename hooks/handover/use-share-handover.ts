import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import type { Period } from '@/domain/dates';
import { useDialog } from '@/hooks/use-dialog';
import { useTask } from '@/hooks/use-task';
import { createHandover, type Handover, type Omission } from '@/services/handover/create-handover';

export type { Omission };

interface HandoverSharing {
  /** Shares the ZIP at once, unless it has `omissions`: those wait for `shareIncomplete`. */
  shareHandover: (period: Period) => Promise<void>;
  progress: number | null;
  omissions: Omission[];
  shareIncomplete: () => Promise<void>;
  cancelHandover: () => void;
}

export function useShareHandover(): HandoverSharing {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const { showMessage } = useDialog();
  const { progress, runTask, cancelTask } = useTask();
  const [incompleteHandover, setIncompleteHandover] = useState<Handover | null>(null);

  function showFailure(): Promise<void> {
    return showMessage({
      title: t('handover.failed.title'),
      message: t('handover.failed.message'),
    });
  }

  async function shareHandover(period: Period): Promise<void> {
    try {
      const handover = await runTask((options) => createHandover(dependencies, period, options));
      if (!handover) return;
      if (handover.omissions.length > 0) setIncompleteHandover(handover);
      else await dependencies.shareSheet.shareFile(handover.file);
    } catch {
      await showFailure();
    }
  }

  async function shareIncomplete(): Promise<void> {
    if (!incompleteHandover) return;
    setIncompleteHandover(null);
    await dependencies.shareSheet.shareFile(incompleteHandover.file).catch(showFailure);
  }

  function cancelHandover(): void {
    cancelTask();
    setIncompleteHandover(null);
    if (incompleteHandover) dependencies.files.deleteExport(incompleteHandover.file);
  }

  const omissions = incompleteHandover?.omissions ?? [];
  return { shareHandover, progress, omissions, shareIncomplete, cancelHandover };
}
