import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitView } from '@/components/ui/SplitView';

import { ClientEditor } from './ClientEditor';
import { ClientEditorScreen } from './ClientEditorScreen';
import { ClientListScreen } from './ClientListScreen';

function renderDetail(id: string): ReactNode {
  return id === 'new' ? <ClientEditor /> : <ClientEditorScreen clientId={id} />;
}

export function ClientsTab(): ReactNode {
  const { t } = useTranslation();

  return (
    <SplitView
      tab="clients"
      list={<ClientListScreen />}
      renderDetail={renderDetail}
      placeholder={{
        icon: 'people-outline',
        title: t('clients.list.placeholderTitle'),
        message: t('clients.list.placeholderMessage'),
      }}
    />
  );
}
