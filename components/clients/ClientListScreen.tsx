import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { useClientOverviews } from '@/hooks/clients/use-client-queries';
import { useSplitView } from '@/hooks/use-split-view';

import { ClientList } from './ClientList';

export function ClientListScreen(): ReactNode {
  const { t } = useTranslation();
  const { openDetail } = useSplitView();
  const overviews = useClientOverviews();
  const isEmpty = overviews.length === 0;

  function handleAdd(): void {
    openDetail('new', '/client/new');
  }

  return (
    <TabScreen
      title={t('common.tabs.clients')}
      isScrollable={isEmpty}
      action={
        <IconButton
          variant="primary"
          icon="add"
          accessibilityLabel={t('clients.newClient')}
          onPress={handleAdd}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="people-outline"
          accentIcon="add"
          title={t('clients.list.emptyTitle')}
          message={t('clients.list.emptyMessage')}
          action={{ label: t('clients.add'), icon: 'add', onPress: handleAdd }}
        />
      ) : (
        <ClientList overviews={overviews} />
      )}
    </TabScreen>
  );
}
