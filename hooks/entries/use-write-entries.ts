import { useTranslation } from 'react-i18next';

import { useAttemptWriteWithResult } from '@/hooks/use-attempt-write';
import { useToast } from '@/hooks/use-toast';
import type { EntryWriteResult } from '@/services/entries/save-entry';

/** Like `useAttemptWrite`, and also shows the refusal to change an invoiced entry. */
export function useWriteEntries(): (write: () => EntryWriteResult) => boolean {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const attemptWriteWithResult = useAttemptWriteWithResult();

  return function writeEntries(write) {
    const result = attemptWriteWithResult(write);
    if (result !== null && result !== 'written')
      showToast({ message: t('entries.editor.refused'), tone: 'danger' });
    return result === 'written';
  };
}
