import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/dates';
import { usePeriodEnd } from '@/hooks/pro/use-period-end';
import { useProStatus } from '@/hooks/pro/use-pro-status';
import { useRestorePurchase } from '@/hooks/pro/use-restore-purchase';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useBillingStore } from '@/store/billing-store';

import { DEVICE_STORE } from './device-store';
import { ProHero } from './ProHero';
import { SubscriptionTerms } from './SubscriptionTerms';

export function ActiveSubscription(): ReactNode {
  const { t } = useTranslation();
  const { isStorePro } = useProStatus();
  const periodEnd = usePeriodEnd();
  const managementUrl = useBillingStore((state) => state.status?.managementUrl);
  const { restorePurchase, isRestoring } = useRestorePurchase();
  const openUrl = useOpenUrl();
  const store = t(`pro.stores.${DEVICE_STORE}`);

  return (
    <StackScreen title={t('pro.title')}>
      <ProHero
        isActive
        title={t('pro.hero.activeTitle')}
        message={isStorePro ? t('pro.hero.throughStore', { store }) : t('pro.hero.throughAccount')}
        caption={periodEnd ? t('pro.hero.periodEnd', { date: formatDate(periodEnd) }) : undefined}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="image" />}
          title={t('pro.logo.title')}
          subtitle={t('pro.setUp.logo')}
          hasChevron
          onPress={() => router.push('/logo')}
        />
        <ListRow
          leading={<IconTile icon="sync" />}
          title={t('account.title')}
          subtitle={t('pro.setUp.sync')}
          hasChevron
          onPress={() => router.push('/account')}
        />
      </RowGroup>
      <RowGroup>
        {isStorePro && !!managementUrl && (
          <ActionRow
            icon="open-outline"
            label={t('pro.manage')}
            onPress={() => openUrl(managementUrl)}
          />
        )}
        <ActionRow
          icon="refresh"
          label={t('pro.restore.action')}
          isBusy={isRestoring}
          onPress={restorePurchase}
        />
      </RowGroup>
      {isStorePro ? (
        <SubscriptionTerms />
      ) : (
        <Text variant="caption" tone="secondary" className="px-1">
          {t('pro.manageElsewhere')}
        </Text>
      )}
    </StackScreen>
  );
}
