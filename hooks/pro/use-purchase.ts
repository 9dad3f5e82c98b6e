import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/ProProvider';
import { useDialog } from '@/hooks/use-dialog';
import { usePendingState } from '@/hooks/use-pending-state';

interface Purchase {
  purchasePro: () => Promise<void>;
  isPurchasing: boolean;
  isCancelled: boolean;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const engine = useProEngine();
  const { showMessage } = useDialog();
  const [isCancelled, setIsCancelled] = useState(false);
  const [isPurchasing, trackPurchasing] = usePendingState();

  async function purchasePro(): Promise<void> {
    setIsCancelled(false);
    const outcome = await trackPurchasing(() => engine.purchase()).catch(() => 'failed' as const);

    if (outcome === 'purchased') haptics.notifySuccess();
    if (outcome === 'cancelled') setIsCancelled(true);
    if (outcome === 'failed' || outcome === 'unconfirmed') {
      await showMessage({
        title: t(`pro.purchase.${outcome}.title`),
        message: t(`pro.purchase.${outcome}.message`),
      });
    }
  }

  return { purchasePro, isPurchasing, isCancelled };
}
