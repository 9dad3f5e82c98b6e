import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useProEngine } from '@/context/pro-engine-context';
import { useDialog } from '@/hooks/use-dialog';
import { useToast } from '@/hooks/use-toast';

interface Purchase {
  purchase: () => Promise<void>;
  isPurchasing: boolean;
}

export function usePurchase(): Purchase {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const engine = useProEngine();
  const { showMessage } = useDialog();
  const { showToast } = useToast();
  const [isPurchasing, setIsPurchasing] = useState(false);

  async function purchase(): Promise<void> {
    setIsPurchasing(true);
    const outcome = await engine.purchase().catch(() => 'failed' as const);
    setIsPurchasing(false);

    if (outcome === 'purchased') haptics.notifySuccess();
    if (outcome === 'cancelled') showToast({ message: t('pro.purchase.cancelled') });
    if (outcome === 'failed' || outcome === 'unconfirmed') {
      await showMessage({
        title: t(`pro.purchase.${outcome}.title`),
        message: t(`pro.purchase.${outcome}.message`),
      });
    }
  }

  return { purchase, isPurchasing };
}
