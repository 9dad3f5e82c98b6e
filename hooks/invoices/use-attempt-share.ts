import { useTranslation } from 'react-i18next';

import { useDialog } from '@/hooks/use-dialog';
import { usePendingState } from '@/hooks/use-pending-state';
import { MissingLogoError } from '@/services/invoices/invoice-files';

interface ShareAttempt {
  isSharing: boolean;
  /** Offers a retry after each failure. Resolves to `null` when the user declines it. */
  attemptShare: <T>(share: () => Promise<T>) => Promise<T | null>;
}

export function useAttemptShare(): ShareAttempt {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const [isSharing, trackSharing] = usePendingState();

  function confirmRetry(error: unknown): Promise<boolean> {
    const isLogoMissing = error instanceof MissingLogoError;
    return confirm({
      title: t(isLogoMissing ? 'invoices.share.missingLogoTitle' : 'invoices.share.failedTitle'),
      message: t(isLogoMissing ? 'invoices.detail.missingLogo' : 'invoices.share.failedMessage'),
      confirmLabel: t('common.retry'),
      cancelLabel: t('invoices.share.later'),
    });
  }

  async function attemptShare<T>(share: () => Promise<T>): Promise<T | null> {
    try {
      return await trackSharing(share);
    } catch (error) {
      return (await confirmRetry(error)) ? attemptShare(share) : null;
    }
  }

  return { isSharing, attemptShare };
}
