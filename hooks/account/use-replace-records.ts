import { useTranslation } from 'react-i18next';

import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';
import { setEntryFilter } from '@/store/entry-filter-store';
import { clearSelections } from '@/store/selection-store';

import { useAccountActions } from './use-account-actions';

/** Returns a function that offers a backup, then replaces the local records with the account's. */
export function useReplaceRecords(createBackup: () => Promise<boolean>): () => Promise<void> {
  const { t } = useTranslation();
  const { replaceWithAccount } = useAccountActions();
  const { choose, confirm } = useDialog();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  async function confirmReplacement(): Promise<boolean> {
    const choice = await choose({
      title: t('account.switch.backupTitle'),
      message: t('account.switch.backupMessage'),
      options: [
        { value: 'backup', label: t('account.switch.backup'), variant: 'primary' },
        { value: 'replace', label: t('account.switch.skipBackup'), variant: 'danger' },
      ],
    });
    if (choice !== 'backup') return choice === 'replace';
    if (!(await createBackup())) return false;

    // The share sheet does not report whether the user saved the file.
    return confirm({
      title: t('account.switch.savedTitle'),
      message: t('account.switch.savedMessage'),
      confirmLabel: t('account.switch.savedConfirm'),
      isDestructive: true,
    });
  }

  return async function replaceRecords() {
    if (!(await confirmReplacement()) || !attemptWrite(replaceWithAccount)) return;
    clearSelections();
    setEntryFilter(null);
    showToast({ message: t('account.switch.replaced') });
  };
}
