import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/ProProvider';
import { describeServerError } from '@/hooks/account/describe-server-error';
import { useDialog } from '@/hooks/use-dialog';
import { usePendingState } from '@/hooks/use-pending-state';
import { useToast } from '@/hooks/use-toast';
import { submitPurchaseProof } from '@/services/account/purchase-proof';
import type { PurchaseProof } from '@/types/billing';

interface PurchaseRestoration {
  restorePurchase: () => Promise<void>;
  isRestoring: boolean;
}

/** Restores from the store and, if signed in, links the purchase to the account. */
export function useRestorePurchase(): PurchaseRestoration {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const engine = useProEngine();
  const { confirm, showMessage } = useDialog();
  const { showToast } = useToast();
  const [isRestoring, trackRestoring] = usePendingState();

  /** Resolves to `false` if the user leaves the purchase with another account. */
  async function linkPurchase(proof: PurchaseProof): Promise<boolean> {
    try {
      await submitPurchaseProof(dependencies, proof);
      return true;
    } catch (error) {
      if (getErrorCode(error) !== 'purchase_in_use') throw error;
    }
    const isConfirmed = await confirm({
      title: t('pro.transfer.title'),
      message: t('pro.transfer.message'),
      confirmLabel: t('pro.transfer.confirm'),
    });
    if (isConfirmed) await submitPurchaseProof(dependencies, proof, { confirmTransfer: true });
    return isConfirmed;
  }

  async function restoreAndLink(): Promise<void> {
    const status = await engine.restore().catch(() => 'failed' as const);
    if (status === 'failed' || !status?.proof) {
      const cause = status === 'failed' ? 'failed' : 'nothingFound';
      return showMessage({
        title: t(`pro.restore.${cause}.title`),
        message: t(`pro.restore.${cause}.message`),
      });
    }

    try {
      const isLinked = await linkPurchase(status.proof);
      if (isLinked) showToast({ message: t('pro.restore.done'), tone: 'success' });
    } catch (error) {
      await showMessage({
        title: t('pro.restore.linkFailed.title'),
        message: t('pro.restore.linkFailed.message', { cause: describeServerError(error) }),
      });
    }
  }

  return { restorePurchase: () => trackRestoring(restoreAndLink), isRestoring };
}
