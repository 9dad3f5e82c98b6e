import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useAccountState } from '@/hooks/account/use-account-state';
import { useRestorePurchase } from '@/hooks/pro/use-restore-purchase';

import { OfferNotices } from './OfferNotices';
import { ProHero } from './ProHero';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscriptionTerms } from './SubscriptionTerms';

const BENEFITS = [
  { key: 'logo', icon: 'image' },
  { key: 'sync', icon: 'sync' },
  { key: 'copy', icon: 'cloud-done' },
] as const;

export function ProOffer(): ReactNode {
  const { t } = useTranslation();
  const { status } = useAccountState();
  const { restorePurchase, isRestoring } = useRestorePurchase();

  return (
    <StackScreen title={t('pro.title')} footer={<PurchaseFooter />}>
      <OfferNotices />
      <ProHero title={t('pro.hero.offerTitle')} message={t('pro.hero.offerMessage')} />
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`pro.benefits.${key}.title`)}
            subtitle={t(`pro.benefits.${key}.message`)}
            maxLines={0}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="refresh"
          label={t('pro.restore.action')}
          isBusy={isRestoring}
          onPress={restorePurchase}
        />
        {(status === 'signedOut' || status === 'expired') && (
          <ActionRow
            icon="log-in-outline"
            label={t('pro.signIn')}
            onPress={() => router.push('/account')}
          />
        )}
      </RowGroup>
      <Text variant="caption" tone="secondary" className="px-1 text-center">
        {t('pro.otherPlatform')}
      </Text>
      <SubscriptionTerms />
    </StackScreen>
  );
}
