import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { usePendingState } from '@/hooks/use-pending-state';
import { useToast } from '@/hooks/use-toast';

import { describeServerError } from './describe-server-error';
import { useAccountActions } from './use-account-actions';

interface AccountDeletion {
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
  failureMessage: string | null;
}

export function useDeleteAccount(): AccountDeletion {
  const { t } = useTranslation();
  const actions = useAccountActions();
  const { showToast } = useToast();
  const [isDeleting, trackDeleting] = usePendingState();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function deleteAccount(): Promise<void> {
    setFailureMessage(null);
    try {
      await trackDeleting(actions.deleteAccount);
      showToast({ message: t('account.deletion.done'), tone: 'success' });
    } catch (error) {
      // A 401 replaces the calling screen with the sign-in form, so only a toast stays visible.
      if (getErrorCode(error) === 'invalid_token') {
        showToast({ message: t('account.deletion.signInFirst'), tone: 'danger' });
      } else setFailureMessage(describeServerError(error));
    }
  }

  return { deleteAccount, isDeleting, failureMessage };
}
