import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/use-toast';

import { useAccountActions } from './use-account-actions';

/** Returns a function that signs out and shows the result. */
export function useAttemptSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useAccountActions();
  const { showToast } = useToast();

  return async function attemptSignOut() {
    try {
      await signOut();
      showToast({ message: t('account.signOut.done') });
    } catch {
      showToast({ message: t('common.actionFailed'), tone: 'danger' });
    }
  };
}
