import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAccountState } from '@/hooks/account/use-account-state';
import { useSyncNotices } from '@/hooks/sync/use-sync-notices';

import { describeNotice, getNoticeHref } from './describe-notice';

/** Shows the sync problem with the highest priority, if there is one. */
export function SyncNoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const { status } = useAccountState();
  const notices = useSyncNotices();
  const openAccount = (): void => router.push('/account');

  if (status === 'expired') {
    return (
      <Notice
        tone="warning"
        title={t('sync.banner.expired')}
        message={t('sync.banner.expiredMessage')}
        action={{ label: t('sync.banner.signIn'), onPress: openAccount }}
      />
    );
  }

  if (status === 'accountChoice' || status === 'profileChoice') {
    return (
      <Notice
        title={t('sync.banner.choice')}
        message={t(`sync.banner.${status}Message`)}
        action={{ label: t('sync.banner.choose'), onPress: openAccount }}
      />
    );
  }

  const [notice] = notices;
  if (!notice) return null;

  const isSingle = notices.length === 1;
  const { title, summary } = describeNotice(notice);
  return (
    <Notice
      tone="warning"
      title={isSingle ? title : t('sync.banner.several', { noticeCount: notices.length })}
      message={isSingle ? summary : t('sync.banner.severalMessage')}
      action={{
        label: t('sync.banner.view'),
        onPress: () => router.push(isSingle ? getNoticeHref(notice) : '/sync-notices'),
      }}
    />
  );
}
