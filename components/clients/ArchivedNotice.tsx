import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClientRemoval } from '@/hooks/clients/use-client-removal';
import type { Client } from '@/types/records';

interface ArchivedNoticeProps {
  client: Client;
}

export function ArchivedNotice({ client }: ArchivedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { unarchiveClient } = useClientRemoval(client);

  return (
    <Notice
      icon="archive"
      title={t('clients.archive.noticeTitle')}
      message={t('clients.archive.noticeMessage')}
      action={{ label: t('clients.archive.restore'), onPress: unarchiveClient }}
    />
  );
}
