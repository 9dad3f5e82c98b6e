import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { useAccountState } from '@/hooks/account/use-account-state';
import { useProStatus } from '@/hooks/pro/use-pro-status';

import { MoreRow } from './MoreRow';

export function ProRows(): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useProStatus();
  const account = useAccountState();

  function getAccountSubtitle(): string {
    if (account.status === 'signedOut') return t('settings.account.subtitle');
    return account.status === 'expired' ? t('settings.account.expired') : account.email;
  }

  return (
    <RowGroup>
      <MoreRow
        name="logo"
        target={isPro ? 'logo' : 'pro'}
        icon="image"
        title={t('settings.logo.title')}
        subtitle={t('settings.logo.subtitle')}
        isLocked={!isPro}
      />
      {/* It opens without Pro too: signing in, signing out and deleting an account are free. */}
      <MoreRow
        name="account"
        icon="sync"
        title={t('settings.account.title')}
        subtitle={getAccountSubtitle()}
        isLocked={!isPro}
      />
      <MoreRow
        name="pro"
        icon="star"
        title={t('settings.pro.title')}
        subtitle={t(isPro ? 'settings.pro.active' : 'settings.pro.subtitle')}
      />
    </RowGroup>
  );
}
