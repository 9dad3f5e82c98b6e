import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExplanationRow } from '@/components/ui/ExplanationRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLogo } from '@/hooks/pro/use-logo';
import { useProStatus } from '@/hooks/pro/use-pro-status';

import { LogoFailureNotice } from './LogoFailureNotice';
import { LogoPreview } from './LogoPreview';

export function LogoScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPro, hasLapsed } = useProStatus();
  const { state, failure, isPicking, pickLogo, removeLogo } = useLogo();
  const title = t('pro.logo.title');

  if (!isPro) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="image-outline"
          accentIcon="lock-closed"
          title={t('pro.logo.locked.title')}
          message={t(hasLapsed ? 'pro.logo.locked.lapsedMessage' : 'pro.logo.locked.message')}
          action={{ label: t('pro.viewPro'), icon: 'star', onPress: () => router.push('/pro') }}
        />
      </StackScreen>
    );
  }

  // A profile that held only a logo would compete with the account's real one at first sync.
  if (state.status === 'noProfile') {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="business-outline"
          accentIcon="image"
          title={t('pro.logo.noProfile.title')}
          message={t('pro.logo.noProfile.message')}
          action={{ label: t('pro.logo.noProfile.action'), onPress: () => router.push('/profile') }}
        />
      </StackScreen>
    );
  }

  const hasLogo = state.status !== 'none';
  const footer = (
    <Button
      icon="images-outline"
      label={t(hasLogo ? 'pro.logo.replace' : 'pro.logo.choose')}
      isBusy={isPicking}
      onPress={pickLogo}
    />
  );

  return (
    <StackScreen title={title} footer={footer}>
      {failure && <LogoFailureNotice failure={failure} />}
      {state.status === 'downloading' && <Notice message={t('pro.logo.downloading')} />}
      <LogoPreview logo={state.status === 'present' ? state.logo : null} />
      <RowGroup>
        <ExplanationRow
          icon="image-outline"
          title={t('pro.logo.format.title')}
          message={t('pro.logo.format.message')}
        />
        <ExplanationRow
          icon="document-text-outline"
          title={t('pro.logo.scope.title')}
          message={t('pro.logo.scope.message')}
        />
      </RowGroup>
      {hasLogo && (
        <RowGroup>
          <ActionRow
            tone="danger"
            icon="trash-outline"
            label={t('pro.logo.remove')}
            onPress={removeLogo}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
