import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

/** Returns a function that runs `write` and returns whether it succeeded, showing a failure. */
export function useAttemptWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return function attemptWrite(write) {
    try {
      write();
      return true;
    } catch {
      showToast({ message: t('common.saveFailed'), tone: 'danger' });
      return false;
    }
  };
}
