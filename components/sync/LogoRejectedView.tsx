import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { SyncNoticeOf } from '@/types/sync';

import { DismissButton } from './DismissButton';
import { NoticeLayout } from './NoticeLayout';

interface LogoRejectedViewProps {
  notice: SyncNoticeOf<'logoRejected'>;
}

export function LogoRejectedView({ notice }: LogoRejectedViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <NoticeLayout
      notice={notice}
      message={t('sync.logoRejected.message')}
      footer={
        <>
          <Button label={t('sync.logoRejected.choose')} onPress={() => router.push('/logo')} />
          <DismissButton noticeId={notice.id} />
        </>
      }
    />
  );
}
