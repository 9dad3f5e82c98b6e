import { useTranslation } from 'react-i18next';

import { useAttemptAction } from '@/hooks/use-attempt-action';
import { useToast } from '@/hooks/use-toast';

import { useAccountActions } from './use-account-actions';

/** Returns a function that signs out and shows the result. */
export function useAttemptSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { signOut } = useAccountActions();
  const { showToast } = useToast();
  const attemptAction = useAttemptAction();

  return () =>
    attemptAction(async () => {
      await signOut();
      showToast({ message: t('account.signOut.done') });
    });
}
