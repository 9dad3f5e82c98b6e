import { useTranslation } from 'react-i18next';

import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useToast } from '@/hooks/use-toast';
import type { EntryWriteResult } from '@/services/entries/save-entry';

/** Like `useAttemptWrite`, and also shows the refusal to change an invoiced entry. */
export function useWriteEntries(): (write: () => EntryWriteResult) => boolean {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const attemptWrite = useAttemptWrite();

  return function writeEntries(write) {
    let isWritten = false;
    attemptWrite(() => {
      isWritten = write() === 'written';
      if (!isWritten) showToast({ message: t('entries.editor.refused'), tone: 'danger' });
    });
    return isWritten;
  };
}
