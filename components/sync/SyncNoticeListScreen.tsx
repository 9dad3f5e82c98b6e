import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useSyncNotices } from '@/hooks/sync/use-sync-notices';

import { describeNotice, getNoticeHref } from './describe-notice';

export function SyncNoticeListScreen(): ReactNode {
  const { t } = useTranslation();
  const notices = useSyncNotices();

  if (notices.length === 0) {
    return (
      <StackScreen title={t('sync.title')}>
        <EmptyState
          icon="cloud-done-outline"
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('sync.title')}>
      <Text tone="secondary" className="px-1">
        {t('sync.intro')}
      </Text>
      <RowGroup>
        {notices.map((notice) => {
          const { icon, title, summary } = describeNotice(notice);
          return (
            <ListRow
              key={notice.id}
              leading={<IconTile icon={icon} variant="accent" />}
              title={title}
              subtitle={summary}
              maxLines={0}
              hasChevron
              onPress={() => router.push(getNoticeHref(notice))}
            />
          );
        })}
      </RowGroup>
    </StackScreen>
  );
}
