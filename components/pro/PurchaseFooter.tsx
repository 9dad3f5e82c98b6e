import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FooterResult } from '@/components/ui/FooterResult';
import { Notice } from '@/components/ui/Notice';
import { useProEngine } from '@/context/ProProvider';
import { useProStatus } from '@/hooks/pro/use-pro-status';
import { usePurchase } from '@/hooks/pro/use-purchase';
import { useBillingStore } from '@/store/billing-store';

/** It offers no purchase without the store's price, or while a payment is pending. */
export function PurchaseFooter(): ReactNode {
  const { t } = useTranslation();
  const engine = useProEngine();
  const { hasLapsed } = useProStatus();
  const { status, isRefreshing } = useBillingStore();
  const { purchasePro, isPurchasing, isCancelled } = usePurchase();

  if (status?.isPending || !status?.displayPrice) {
    const priceLabel = isRefreshing ? t('pro.price.loading') : t('common.retry');
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={status?.isPending ? t('pro.pending.action') : priceLabel}
        isBusy={isRefreshing}
        onPress={() => engine.refresh()}
      />
    );
  }

  return (
    <>
      {isCancelled && <Notice message={t('pro.purchase.cancelled')} />}
      <FooterResult
        label={t('pro.price.label')}
        caption={t('pro.price.caption')}
        amount={status.displayPrice}
      />
      <Button
        icon="star"
        label={t(hasLapsed ? 'pro.purchase.renewAction' : 'pro.purchase.action')}
        isBusy={isPurchasing}
        onPress={purchasePro}
      />
    </>
  );
}
