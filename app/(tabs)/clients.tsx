import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientEditor } from '@/components/clients/ClientEditor';
import { ClientEditorScreen } from '@/components/clients/ClientEditorScreen';
import { ClientListScreen } from '@/components/clients/ClientListScreen';
import { SplitView } from '@/components/ui/SplitView';

export default function ClientsRoute(): ReactNode {
  const { t } = useTranslation();

  return (
    <SplitView
      tab="clients"
      list={<ClientListScreen />}
      renderDetail={(id) =>
        id === 'new' ? <ClientEditor /> : <ClientEditorScreen clientId={id} />
      }
      placeholder={{
        icon: 'people-outline',
        title: t('clients.list.placeholderTitle'),
        message: t('clients.list.placeholderMessage'),
      }}
    />
  );
}
