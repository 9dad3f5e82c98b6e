import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useProStatus } from '@/hooks/pro/use-pro-status';
import { useBillingStore } from '@/store/billing-store';

import { DEVICE_STORE } from './device-store';

export function OfferNotices(): ReactNode {
  const { t } = useTranslation();
  const { hasLapsed } = useProStatus();
  const { status, isRefreshing } = useBillingStore();
  const store = t(`pro.stores.${DEVICE_STORE}`);

  if (status?.isPending) {
    return (
      <Notice
        icon="hourglass"
        title={t('pro.pending.title')}
        message={t('pro.pending.message', { store })}
      />
    );
  }

  return (
    <>
      {hasLapsed && (
        <Notice tone="warning" title={t('pro.lapsed.title')} message={t('pro.lapsed.message')} />
      )}
      {!status?.displayPrice && !isRefreshing && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title={t('pro.unreachable.title', { store })}
          message={t('pro.unreachable.message')}
        />
      )}
    </>
  );
}
