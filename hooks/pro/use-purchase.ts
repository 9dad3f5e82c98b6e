import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/ProProvider';
import { useDialog } from '@/hooks/use-dialog';

interface Purchase {
  purchase: () => Promise<void>;
  isPurchasing: boolean;
  isCancelled: boolean;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const engine = useProEngine();
  const { showMessage } = useDialog();
  const [isCancelled, setIsCancelled] = useState(false);
  const [isPurchasing, setIsPurchasing] = useState(false);

  async function purchase(): Promise<void> {
    setIsCancelled(false);
    setIsPurchasing(true);
    const outcome = await engine.purchase().catch(() => 'failed' as const);
    setIsPurchasing(false);

    if (outcome === 'purchased') haptics.notifySuccess();
    if (outcome === 'cancelled') setIsCancelled(true);
    if (outcome === 'failed' || outcome === 'unconfirmed') {
      await showMessage({
        title: t(`pro.purchase.${outcome}.title`),
        message: t(`pro.purchase.${outcome}.message`),
      });
    }
  }

  return { purchase, isPurchasing, isCancelled };
}
