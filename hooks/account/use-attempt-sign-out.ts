import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/hooks/sync/use-sign-out';
import { useToast } from '@/hooks/use-toast';

/** Returns a function that signs out and shows the result. */
export function useAttemptSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const signOut = useSignOut();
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
