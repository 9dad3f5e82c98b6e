import { useTranslation } from 'react-i18next';

import { useToast } from './use-toast';

type AttemptAction = (action: () => Promise<unknown>, failureMessage?: string) => Promise<void>;

/** Returns a function that awaits `action` and shows a toast if it rejects. */
export function useAttemptAction(): AttemptAction {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return async function attemptAction(action, failureMessage = t('common.actionFailed')) {
    try {
      await action();
    } catch {
      showToast({ message: failureMessage, tone: 'danger' });
    }
  };
}
