import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import type { SyncNoticeOf } from '@/types/sync';

import { DismissButton } from './DismissButton';

interface LogoRejectedViewProps {
  notice: SyncNoticeOf<'logoRejected'>;
}

export function LogoRejectedView({ notice }: LogoRejectedViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('sync.noticeTitle')}
      footer={
        <>
          <Button label={t('sync.logoRejected.choose')} onPress={() => router.push('/logo')} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    >
      <EmptyState
        icon="image-outline"
        accentIcon="cloud-offline-outline"
        title={t('sync.logoRejected.title')}
        message={t('sync.logoRejected.message')}
      />
    </StackScreen>
  );
}
