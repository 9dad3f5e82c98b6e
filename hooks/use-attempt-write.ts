import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

type AttemptWrite = (write: () => void, failureMessage?: string) => boolean;
type AttemptWriteWithResult = <T>(write: () => T, failureMessage?: string) => T | null;

/** Returns a function that returns the result of `write`, or shows a toast and returns `null`. */
export function useAttemptWriteWithResult(): AttemptWriteWithResult {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return function attemptWriteWithResult(write, failureMessage = t('common.saveFailed')) {
    try {
      return write();
    } catch {
      showToast({ message: failureMessage, tone: 'danger' });
      return null;
    }
  };
}

/** Returns a function that runs `write` and returns whether it succeeded, showing a failure. */
export function useAttemptWrite(): AttemptWrite {
  const attemptWriteWithResult = useAttemptWriteWithResult();

  return function attemptWrite(write, failureMessage) {
    const result = attemptWriteWithResult(() => {
      write();
      return 'written';
    }, failureMessage);
    return result !== null;
  };
}
