import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/use-layout';
import type { SyncNotice } from '@/types/sync';

import { describeNotice } from './describe-notice';

interface NoticeLayoutProps {
  notice: SyncNotice;
  /** What happened. */
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function NoticeLayout({ notice, message, footer, children }: NoticeLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { icon, title } = describeNotice(notice);

  return (
    <StackScreen title={t('sync.noticeTitle')} footer={footer}>
      <View className="gap-2 px-1 pb-1">
        <View className="flex-row items-center gap-3">
          {!isLargeText && <IconTile icon={icon} variant="accent" />}
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text tone="secondary">{message}</Text>
      </View>
      {children}
    </StackScreen>
  );
}
